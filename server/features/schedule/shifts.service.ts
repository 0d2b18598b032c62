import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  scheduleRoutes,
  Shift,
} from '../../../core/contract/schedule.contract';
import { MINUTE_MS, toIso } from '../../../core/rules/durations';
import { wallTimeOf } from '../../../core/rules/workdays';
import { mapPage } from '../../services/database/paging';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { lockEmployee } from '../people';
import { requireOpenSite } from '../sites';
import {
  insertShift,
  LONGEST_SHIFT_MS,
  selectShiftPage,
  selectShiftsDuring,
  selectVisibleShift,
  type ListedShift,
} from './shifts.queries';

function toShift({ now }: Caller, row: ListedShift): Shift {
  return {
    id: row.id,
    siteId: row.siteId,
    siteName: row.siteName,
    userId: row.userId,
    userName: row.userName,
    start: toIso(row.startAt),
    end: toIso(row.endAt),
    repeatWeekly: row.seriesId !== null,
    templateId: row.templateId,
    status: now > row.startAt + 30 * MINUTE_MS ? 'missed' : 'scheduled',
  };
}

export async function getShift(caller: Caller, id: string): Promise<Shift> {
  return toShift(caller, found(await selectVisibleShift(caller, id)));
}

export async function listShifts(
  caller: Caller,
  filter: QueryOf<typeof scheduleRoutes.listShifts>,
): Promise<Page<Shift>> {
  return mapPage(await selectShiftPage(caller, filter), row =>
    toShift(caller, row),
  );
}

export async function createShift(
  caller: Caller,
  id: string,
  shift: BodyOf<typeof scheduleRoutes.createShift>,
): Promise<Shift> {
  const { siteId, userId, templateId = null } = shift;
  const start = Date.parse(shift.start);
  const end = Date.parse(shift.end);
  if (end <= start) {
    throw new Refusal('end_before_start', { field: 'end' });
  }
  if (end - start > LONGEST_SHIFT_MS) {
    throw new Refusal('shift_too_long', { field: 'end' });
  }
  const { name } = await lockEmployee(caller, userId);
  await requireOpenSite(caller, siteId);
  const [clash] = await selectShiftsDuring(caller, userId, { start, end });
  if (clash) {
    throw new Refusal('shift_overlap', {
      name,
      date: wallTimeOf(clash.startAt, caller.company.timezone).date,
    });
  }
  await insertShift(caller, {
    id,
    companyId: caller.companyId,
    siteId,
    userId,
    startAt: start,
    endAt: end,
    templateId,
    seriesId: null,
  });
  markChanged(caller, { ...managers, userIds: [userId] }, 'shifts', 'time');
  return getShift(caller, id);
}

import type { Paging } from '../../../core/contract/fields';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  scheduleRoutes,
  Shift,
  ShiftDetail,
  WorkdayShift,
} from '../../../core/contract/schedule.contract';
import { toIso, type Span } from '../../../core/rules/durations';
import {
  LONGEST_SHIFT_MS,
  shiftStatusOf,
} from '../../../core/rules/shift-status';
import { spanOfWorkdays, workdayOf } from '../../../core/rules/workdays';
import { mapPage } from '../../services/database/paging';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { weekdaysOf } from './repeats';
import {
  selectDetailedShift,
  selectShiftPage,
  selectShiftsDuring,
  type ListedShift,
  type ShiftFilter,
} from './shifts.queries';

export function toShift({ now }: CompanyScope, row: ListedShift): Shift {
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
    status: shiftStatusOf(row.startAt, row.attendance, now),
  };
}

export async function getShift(
  caller: Caller,
  id: string,
): Promise<ShiftDetail> {
  const stored = await selectDetailedShift(caller, id);
  const maySee = caller.role === 'manager' || stored?.userId === caller.userId;
  const row = found(maySee ? stored : undefined);
  const { coverShiftId, coverName } = row;
  return {
    ...toShift(caller, row),
    siteAddress: row.siteAddress,
    templateName: row.templateName,
    weekdays: weekdaysOf(row),
    cover:
      coverShiftId && coverName
        ? { shiftId: coverShiftId, userName: coverName }
        : null,
  };
}

async function listByWorkday(
  caller: Caller,
  filter: ShiftFilter,
  paging: Paging,
): Promise<Page<WorkdayShift>> {
  return mapPage(await selectShiftPage(caller, filter, paging), row => ({
    ...toShift(caller, row),
    workday: workdayOf(row.startAt, caller.company),
  }));
}

export async function listShifts(
  caller: Caller,
  query: QueryOf<typeof scheduleRoutes.listShifts>,
): Promise<Page<WorkdayShift>> {
  const userId = caller.role === 'manager' ? query.userId : caller.userId;
  if (query.userId && query.userId !== userId) {
    return { items: [], nextCursor: null };
  }
  const starting = spanOfWorkdays(query, caller.company);
  return listByWorkday(
    caller,
    { starting, userId, siteId: query.siteId },
    query,
  );
}

export function listMyShifts(
  caller: Caller,
  paging: Paging,
): Promise<Page<WorkdayShift>> {
  const { userId, now } = caller;
  const starting = {
    start: now - LONGEST_SHIFT_MS,
    end: Number.MAX_SAFE_INTEGER,
  };
  return listByWorkday(caller, { starting, userId, endingAfter: now }, paging);
}

/** A person's shifts that overlap the span, and one more if it is named. Earliest first. */
export async function shiftsOfPerson(
  scope: CompanyScope,
  userId: string,
  span: Span,
  alsoShiftId?: string | null,
): Promise<Shift[]> {
  const rows = await selectShiftsDuring(scope, userId, span);
  if (alsoShiftId && !rows.some(({ id }) => id === alsoShiftId)) {
    const other = await selectDetailedShift(scope, alsoShiftId);
    rows.push(...(other ? [other] : []));
  }
  return rows
    .sort((a, b) => a.startAt - b.startAt)
    .map(row => toShift(scope, row));
}

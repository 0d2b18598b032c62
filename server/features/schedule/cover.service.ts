import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  FreeCleaner,
  scheduleRoutes,
  ShiftDetail,
} from '../../../core/contract/schedule.contract';
import type { Hours } from '../../../core/contract/timesheets.contract';
import { addDays, firstDayOfWeek } from '../../../core/rules/dates';
import { MINUTE_MS, SECOND_MS } from '../../../core/rules/durations';
import {
  premiumSeconds,
  splitOvertime,
  sumHours,
  totalSeconds,
} from '../../../core/rules/hours/overtime';
import { spanOfWorkdays, workdayOf } from '../../../core/rules/workdays';
import { announce } from '../../services/happenings';
import { found, type Caller } from '../../services/work';
import { withSpan } from './repeats';
import { selectFreeRoster } from './roster.queries';
import type { ShiftRow } from './schedule.tables';
import { getShift } from './shift-reads.service';
import { insertCover } from './shift-writes.queries';
import { selectDetailedShift, selectShiftsStarting } from './shifts.queries';
import { addShift, lockShift, requireOffRecord } from './shifts.service';

function thisMinute({ now }: Caller): number {
  return now - (now % MINUTE_MS);
}

/** What these shifts of one week add up to, each counted on the workday that it starts in. */
function plannedHours(
  { company }: Caller,
  shifts: readonly Pick<ShiftRow, 'startAt' | 'endAt'>[],
): Hours {
  const byDate = new Map<string, number>();
  for (const { startAt, endAt } of shifts) {
    const date = workdayOf(startAt, company);
    const seconds = Math.round((endAt - startAt) / SECOND_MS);
    byDate.set(date, (byDate.get(date) ?? 0) + seconds);
  }
  const days = [...byDate].sort().map(([date, seconds]) => ({ date, seconds }));
  return sumHours(splitOvertime(days, company));
}

export async function listFreeCleaners(
  caller: Caller,
  shiftId: string,
  filter: QueryOf<typeof scheduleRoutes.listFreeCleaners>,
): Promise<Page<FreeCleaner>> {
  const { company } = caller;
  const shift = found(await selectDetailedShift(caller, shiftId));
  const left = {
    start: Math.max(shift.startAt, thisMinute(caller)),
    end: shift.endAt,
  };
  const { pinned, items, nextCursor } = await selectFreeRoster(
    caller,
    shift,
    left,
    filter,
  );
  // Managers can cover too, but cleaners are asked first.
  const roster = [
    ...pinned,
    ...items.filter(({ role }) => role === 'staff'),
    ...items.filter(({ role }) => role !== 'staff'),
  ];
  const from = firstDayOfWeek(
    workdayOf(shift.startAt, company),
    company.weekStartsOn,
  );
  const thatWeek = await selectShiftsStarting(
    caller,
    roster.map(({ id }) => id),
    spanOfWorkdays({ from, to: addDays(from, 6) }, company),
  );
  const cover = left.start < left.end ? [withSpan({}, left)] : [];
  return {
    items: roster.map(({ id, name, phone }, at) => {
      const own = thatWeek.filter(({ userId }) => userId === id);
      const planned = plannedHours(caller, own);
      const covering = plannedHours(caller, [...own, ...cover]);
      return {
        userId: id,
        name,
        phone,
        knowsSite: at < pinned.length,
        weekSeconds: totalSeconds(planned),
        addsOvertime: premiumSeconds(covering) > premiumSeconds(planned),
      };
    }),
    nextCursor,
  };
}

export async function coverShift(
  caller: Caller,
  shiftId: string,
  id: string,
  { userId, start }: BodyOf<typeof scheduleRoutes.coverShift>,
): Promise<ShiftDetail> {
  const shift = await lockShift(caller, shiftId);
  requireOffRecord(shift);
  if (caller.now < shift.startAt) {
    throw new Refusal('shift_not_started');
  }
  if (userId === shift.userId) {
    throw new Refusal('same_employee', { field: 'userId' });
  }
  const startAt = Math.max(
    shift.startAt,
    start ? Date.parse(start) : thisMinute(caller),
  );
  if (startAt >= shift.endAt) {
    throw new Refusal('shift_over');
  }
  await addShift(caller, {
    ...shift,
    id,
    userId,
    startAt,
    seriesId: null,
    repeatDate: null,
  });
  await insertCover(caller, shiftId, id);
  await announce(caller, 'shiftCovered', { shiftId, coverShiftId: id });
  return getShift(caller, id);
}

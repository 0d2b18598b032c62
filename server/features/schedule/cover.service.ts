import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  FreeCleaner,
  scheduleRoutes,
  ShiftDetail,
} from '../../../core/contract/schedule.contract';
import { addDays, firstDayOfWeek } from '../../../core/rules/dates';
import { MINUTE_MS, SECOND_MS } from '../../../core/rules/durations';
import { spanOfWorkdays, workdayOf } from '../../../core/rules/workdays';
import { announce } from '../../services/happenings';
import { found, type Caller } from '../../services/work';
import { selectFreeRoster } from './roster.queries';
import { getShift } from './shift-reads.service';
import { insertCover } from './shift-writes.queries';
import { selectDetailedShift, selectShiftsStarting } from './shifts.queries';
import { addShift, lockShift, requireOffRecord } from './shifts.service';

function thisMinute({ now }: Caller): number {
  return now - (now % MINUTE_MS);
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
  return {
    items: roster.map(({ id, name, phone }, at) => ({
      userId: id,
      name,
      phone,
      knowsSite: at < pinned.length,
      weekSeconds: thatWeek
        .filter(({ userId }) => userId === id)
        .reduce(
          (sum, row) => sum + Math.round((row.endAt - row.startAt) / SECOND_MS),
          0,
        ),
    })),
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

import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  EmployeeWeek,
  scheduleRoutes,
} from '../../../core/contract/schedule.contract';
import { addDays, daysOfWeek } from '../../../core/rules/dates';
import { spanOfWorkdays, workdayStart } from '../../../core/rules/workdays';
import type { Caller } from '../../services/work';
import { selectWeekRoster } from './roster.queries';
import { toShift } from './shift-reads.service';
import { selectShiftsStarting } from './shifts.queries';

export async function getWeekGrid(
  caller: Caller,
  filter: QueryOf<typeof scheduleRoutes.getWeekGrid>,
): Promise<Page<EmployeeWeek>> {
  const { from, siteId } = filter;
  const week = spanOfWorkdays({ from, to: addDays(from, 6) }, caller.company);
  const days = daysOfWeek(from).map(date => ({
    date,
    start: workdayStart(date, caller.company),
  }));
  const { pinned, items, nextCursor } = await selectWeekRoster(
    caller,
    week,
    filter,
  );
  const roster = [...pinned, ...items];
  const shifts = await selectShiftsStarting(
    caller,
    roster.map(({ id }) => id),
    week,
  );
  return {
    items: roster.map(({ id, name }, at) => ({
      userId: id,
      name,
      active: at >= pinned.length,
      shifts: shifts
        .filter(row => row.userId === id && (!siteId || row.siteId === siteId))
        .map(row => ({
          ...toShift(caller, row),
          workday:
            days.findLast(({ start }) => start <= row.startAt)?.date ?? from,
        })),
    })),
    nextCursor,
  };
}

import type { Paging } from '../../../core/contract/fields';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { Page } from '../../../core/contract/route';
import type {
  OvertimeWarning,
  SiteHours,
} from '../../../core/contract/timesheets.contract';
import { addDays, firstDayOfWeek } from '../../../core/rules/dates';
import {
  clip,
  secondsIn,
  workedSeconds,
} from '../../../core/rules/entries/entry';
import {
  premiumSeconds,
  sumHours,
  totalSeconds,
} from '../../../core/rules/hours/overtime';
import type { Stint } from '../../../core/rules/hours/pay-calendar';
import { shiftStatusOf } from '../../../core/rules/shift-status';
import { workdayOf } from '../../../core/rules/workdays';
import { pageSizeOf } from '../../services/database/paging';
import { createPacer } from '../../services/pacing';
import type { Caller } from '../../services/work';
import { flagOverdueEntries } from '../timeclock';
import {
  groupBy,
  readCalendar,
  stintsOf,
  workOutHours,
  type SheetCalendar,
} from './sheet-calendar';
import {
  selectActiveEmployees,
  selectBusySitePage,
  selectSheetEntries,
  selectShiftsAt,
  selectShiftsOf,
  selectSiteEntries,
  type DateRange,
  type Employee,
  type PlannedShift,
  type SheetEntry,
} from './sheets.queries';

export async function listSiteHours(
  caller: Caller,
  filter: DateRange & Paging,
): Promise<Page<SiteHours>> {
  const calendar = await readCalendar(caller, filter);
  const { items: sites, nextCursor } = await selectBusySitePage(
    caller,
    calendar,
    filter,
  );
  if (sites.length === 0) {
    return { items: [], nextCursor };
  }
  const ids = sites.map(({ id }) => id);
  const entriesAt = groupBy(
    await selectSiteEntries(caller, ids, calendar),
    'siteId',
  );
  const shiftsAt = groupBy(
    await selectShiftsAt(caller, ids, calendar),
    'siteId',
  );
  const items = sites.map(({ id, name }) => ({
    siteId: id,
    siteName: name,
    workedSeconds: stintsOf(entriesAt(id)).reduce(
      (sum, stint) => sum + workedSeconds(stint, stint.breaks, calendar),
      0,
    ),
    scheduledSeconds: shiftsAt(id).reduce(
      (sum, shift) => sum + secondsIn(clip(shift, calendar)),
      0,
    ),
  }));
  return { items, nextCursor };
}

function warningFor(
  { now, company }: Caller,
  week: SheetCalendar,
  employee: Employee,
  entries: SheetEntry[],
  shifts: PlannedShift[],
): OvertimeWarning[] {
  const running = entries.find(({ standing }) => standing === 'running');
  const worked: Stint[] = [
    ...stintsOf(entries),
    ...(running
      ? [
          {
            start: running.listedAt,
            end: Math.max(now, running.listedAt),
            breaks: [],
          },
        ]
      : []),
  ];
  const remaining = shifts
    .filter(
      ({ start, siteId }) =>
        shiftStatusOf(start, 'none', now) === 'scheduled' ||
        running?.siteId === siteId,
    )
    .map(shift => ({
      ...clip(shift, { start: now, end: week.end }),
      breaks: [],
    }));
  const soFar = workOutHours(worked, week, company);
  const forecast = workOutHours([...worked, ...remaining], week, company);
  const premiumOf = (days: typeof soFar): number =>
    premiumSeconds(sumHours(days));
  const crossing = forecast.find(
    day =>
      premiumOf([day]) >
      premiumOf(soFar.filter(({ date }) => date === day.date)),
  );
  if (!crossing) {
    return [];
  }
  return [
    {
      userId: employee.id,
      userName: employee.name,
      workedSeconds: totalSeconds(sumHours(soFar)),
      remainingSeconds: remaining.reduce(
        (sum, stint) => sum + secondsIn(stint),
        0,
      ),
      addedOvertimeSeconds: premiumOf(forecast) - premiumOf(soFar),
      crossesOn: crossing.date,
    },
  ];
}

/** A warning cannot be told from an index, so the cursor is a place in the list of employees. */
export async function listOvertimeWarnings(
  caller: Caller,
  paging: Paging,
): Promise<Page<OvertimeWarning>> {
  const { cursor = '0' } = paging;
  if (!/^\d{0,9}$/.test(cursor)) {
    throw new Refusal('bad_cursor', { field: 'cursor' });
  }
  await flagOverdueEntries(caller);
  const from = firstDayOfWeek(
    workdayOf(caller.now, caller.company),
    caller.company.weekStartsOn,
  );
  const week = await readCalendar(caller, { from, to: addDays(from, 6) });
  const employees = await selectActiveEmployees(caller);
  const items: OvertimeWarning[] = [];
  const rest = createPacer();
  for (
    let first = Number(cursor);
    first < employees.length;
    first += limits.largestPage
  ) {
    const some = employees.slice(first, first + limits.largestPage);
    const ids = some.map(({ id }) => id);
    const entriesOf = groupBy(
      await selectSheetEntries(caller, ids, week),
      'userId',
    );
    const shiftsOf = groupBy(
      await selectShiftsOf(caller, ids, {
        start: caller.now,
        end: week.end,
      }),
      'userId',
    );
    for (const [offset, employee] of some.entries()) {
      const warnings = warningFor(
        caller,
        week,
        employee,
        entriesOf(employee.id),
        shiftsOf(employee.id),
      );
      if (warnings.length > 0 && items.length === pageSizeOf(paging)) {
        return { items, nextCursor: String(first + offset) };
      }
      items.push(...warnings);
    }
    await rest();
  }
  return { items, nextCursor: null };
}

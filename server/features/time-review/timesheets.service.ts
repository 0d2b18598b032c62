import type { Paging } from '../../../core/contract/fields';
import { limits } from '../../../core/contract/limits';
import type { Page } from '../../../core/contract/route';
import type {
  Timesheet,
  TimesheetDay,
  WorkdayHours,
} from '../../../core/contract/timesheets.contract';
import type { Span } from '../../../core/rules/durations';
import {
  clip,
  secondsIn,
  workedSeconds,
} from '../../../core/rules/entries/entry';
import { sumHours, totalSeconds } from '../../../core/rules/hours/overtime';
import {
  daysUnder,
  spanOfDays,
  type PayDay,
} from '../../../core/rules/hours/pay-calendar';
import { createPacer } from '../../services/pacing';
import type { Caller, CompanyScope } from '../../services/work';
import {
  breaksOf,
  flagOverdueEntries,
  lateForOf,
  unpackFlags,
  whoseTime,
} from '../timeclock';
import { extentOfRow } from './entry-cases';
import {
  groupBy,
  readCalendar,
  stintsOf,
  workOutHours,
  type SheetCalendar,
} from './sheet-calendar';
import {
  selectAdjustmentsPaid,
  selectEmployeePage,
  selectLockedDays,
  selectSheetEntries,
  type DateRange,
  type Employee,
  type ListedAdjustment,
  type SheetEntry,
} from './sheets.queries';

/** About how many days of one person's time are read at once. */
const PERSON_DAYS_PER_READ = 400;

export interface SheetFilter extends DateRange {
  userId?: string;
}

/** The part of an entry that falls on one workday. */
export interface SheetLine extends Span {
  day: PayDay;
  entry: SheetEntry;
  breakSeconds: number;
  seconds: number;
}

/** The one source of a person's figures for the screen, the CSV files and the PDF. */
export interface Sheet {
  timesheet: Timesheet;
  lines: SheetLine[];
  adjustments: ListedAdjustment[];
}

function linesOf(entry: SheetEntry, days: readonly PayDay[]): SheetLine[] {
  const extent = extentOfRow(entry);
  const breaks = breaksOf(entry);
  const lateFor = lateForOf(entry);
  // What turned up after a lock is not part of it: it is paid as an adjustment.
  const belongsOn = ({ lock }: PayDay): boolean =>
    !lock ||
    (lateFor
      ? !lateFor.includes(lock.id)
      : !unpackFlags(entry.flags).includes('locked_period'));
  return daysUnder(extent, days)
    .filter(belongsOn)
    .map(day => {
      const part = clip(extent, day);
      const worked = workedSeconds(extent, breaks, day);
      return {
        ...part,
        day,
        entry,
        breakSeconds: secondsIn(part) - worked,
        seconds: entry.standing === 'counted' ? worked : 0,
      };
    });
}

interface PersonalRecords {
  entries: SheetEntry[];
  lockedDays: WorkdayHours[];
  adjustments: ListedAdjustment[];
}

function toSheet(
  scope: CompanyScope,
  calendar: SheetCalendar,
  employee: Employee,
  { entries, lockedDays, adjustments }: PersonalRecords,
): Sheet {
  const lines = entries
    .flatMap(entry => linesOf(entry, calendar.days))
    .sort((a, b) => a.start - b.start);
  const linesOn = groupBy(
    lines.filter(({ entry }) => entry.status !== 'void'),
    'day',
  );
  const openHoursOn = groupBy(
    workOutHours(stintsOf(entries), calendar, scope.company),
    'date',
  );
  const lockedHoursOn = groupBy(lockedDays, 'date');
  const days = calendar.days.flatMap((day): TimesheetDay[] => {
    const { date, lock } = day;
    const [hours] = lock ? lockedHoursOn(date) : openHoursOn(date);
    const entryIds = linesOn(day).map(({ entry }) => entry.id);
    return hours || entryIds.length > 0
      ? [
          {
            ...(hours ?? { date, ...sumHours([]), premiums: {} }),
            locked: Boolean(lock),
            entryIds,
          },
        ]
      : [];
  });
  const totals = sumHours([...days, ...adjustments]);
  const unapproved = lines.filter(
    ({ day, entry }) =>
      !day.lock && entry.status !== 'approved' && entry.status !== 'void',
  );
  const timesheet = {
    userId: employee.id,
    userName: employee.name,
    payrollId: employee.payrollId,
    ...totals,
    totalSeconds: totalSeconds(totals),
    days,
    adjustments: adjustments.map(row => {
      const { id, date, entryId, periodFrom, periodTo } = row;
      return { id, date, entryId, periodFrom, periodTo, ...sumHours([row]) };
    }),
    unapprovedCount: new Set(unapproved.map(({ entry }) => entry)).size,
  };
  return { timesheet, lines, adjustments };
}

/** False for someone whose only entries are void, or came too late for a lock. */
export function hasTime({ days, adjustments }: Timesheet): boolean {
  return days.length + adjustments.length > 0;
}

/** A few people at a time, so that memory stays flat however long the range. */
async function* sheetsOf(
  scope: CompanyScope,
  calendar: SheetCalendar,
  employees: readonly Employee[],
): AsyncGenerator<Sheet> {
  const lockIds = [
    ...new Set(calendar.days.flatMap(({ lock }) => lock?.id ?? [])),
  ];
  const perRead = Math.ceil(
    PERSON_DAYS_PER_READ / calendar.daysWithLeadIn.length,
  );
  for (let at = 0; at < employees.length; at += perRead) {
    const some = employees.slice(at, at + perRead);
    const ids = some.map(({ id }) => id);
    const entriesOf = groupBy(
      await selectSheetEntries(scope, ids, spanOfDays(calendar.daysWithLeadIn)),
      'userId',
    );
    const lockedOf = groupBy(
      await selectLockedDays(scope, lockIds, ids),
      'userId',
    );
    const adjustmentsOf = groupBy(
      await selectAdjustmentsPaid(scope, ids, calendar),
      'userId',
    );
    for (const employee of some) {
      yield toSheet(scope, calendar, employee, {
        entries: entriesOf(employee.id),
        lockedDays: lockedOf(employee.id).flatMap(({ days }) => days),
        adjustments: adjustmentsOf(employee.id),
      });
    }
  }
}

/** Every sheet in the range, by name. */
export async function* allSheets(
  scope: CompanyScope,
  calendar: SheetCalendar,
  userId?: string,
): AsyncGenerator<Sheet> {
  let cursor: string | undefined;
  do {
    const page = await selectEmployeePage(scope, calendar, {
      userId,
      cursor,
      limit: String(limits.largestPage),
    });
    yield* sheetsOf(scope, calendar, page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Checks the request at once, and then gives the sheets slowly enough to leave room for other requests. */
export async function streamSheets(
  caller: Caller,
  filter: SheetFilter,
  rest = createPacer(),
): Promise<AsyncGenerator<Sheet>> {
  const userId = whoseTime(caller, filter.userId);
  const calendar = await readCalendar(caller, filter);
  await flagOverdueEntries(caller);
  async function* paced(): AsyncGenerator<Sheet> {
    for await (const sheet of allSheets(caller, calendar, userId)) {
      yield sheet;
      await rest();
    }
  }
  return paced();
}

export async function listTimesheets(
  caller: Caller,
  filter: SheetFilter & Paging & { search?: string },
): Promise<Page<Timesheet>> {
  const userId = whoseTime(caller, filter.userId);
  const calendar = await readCalendar(caller, filter);
  const { items: employees, nextCursor } = await selectEmployeePage(
    caller,
    calendar,
    { ...filter, userId },
  );
  const items: Timesheet[] = [];
  for await (const { timesheet } of sheetsOf(caller, calendar, employees)) {
    if (userId || hasTime(timesheet)) {
      items.push(timesheet);
    }
  }
  return { items, nextCursor };
}

import type { WorkdayHours } from '../../../core/contract/timesheets.contract';
import { addDays } from '../../../core/rules/dates';
import { DAY_MS, type Span } from '../../../core/rules/durations';
import {
  splitOvertime,
  type OvertimeRules,
} from '../../../core/rules/hours/overtime';
import {
  payDays,
  spanOfDays,
  workedDays,
  type PayDay,
  type Stint,
} from '../../../core/rules/hours/pay-calendar';
import {
  requireBoundedRange,
  spanOfWorkdays,
} from '../../../core/rules/workdays';
import type { CompanyScope } from '../../services/work';
import { breaksOf, selectLocks, widen } from '../timeclock';
import type { DateRange, SheetEntry } from './sheets.queries';

const LEAD_IN_DAYS = 6;

/** The workdays of a range, and its bounds as instants. */
export interface SheetCalendar extends DateRange, Span {
  days: PayDay[];
  /** With the days before, since overtime depends on the whole of the first week. */
  daysWithLeadIn: PayDay[];
}

export async function readCalendar(
  scope: CompanyScope,
  { from, to }: DateRange,
): Promise<SheetCalendar> {
  requireBoundedRange(from, to);
  const locks = await selectLocks(
    scope,
    widen(
      spanOfWorkdays({ from, to }, scope.company),
      (LEAD_IN_DAYS + 3) * DAY_MS,
    ),
  );
  const daysWithLeadIn = payDays(
    { from: addDays(from, -LEAD_IN_DAYS), to },
    scope.company,
    locks,
  );
  const days = daysWithLeadIn.slice(LEAD_IN_DAYS);
  return { from, to, ...spanOfDays(days), days, daysWithLeadIn };
}

export function stintsOf(
  entries: readonly Pick<
    SheetEntry,
    'listedAt' | 'endAt' | 'breaks' | 'standing'
  >[],
): Stint[] {
  return entries
    .filter(({ standing }) => standing === 'counted')
    .map(entry => ({
      start: entry.listedAt,
      end: entry.endAt ?? entry.listedAt,
      breaks: breaksOf(entry),
    }));
}

/** One person's hours on the calendar's days, worked out from their time as it is now. */
export function workOutHours(
  stints: readonly Stint[],
  calendar: SheetCalendar,
  rules: OvertimeRules,
): WorkdayHours[] {
  return splitOvertime(
    workedDays(stints, calendar.daysWithLeadIn),
    rules,
  ).filter(({ date }) => date >= calendar.from);
}

export function groupBy<Row, Key extends keyof Row>(
  rows: readonly Row[],
  key: Key,
): (value: Row[Key]) => Row[] {
  const groups = new Map<Row[Key], Row[]>();
  for (const row of rows) {
    const group = groups.get(row[key]) ?? [];
    groups.set(row[key], group);
    group.push(row);
  }
  return value => groups.get(value) ?? [];
}

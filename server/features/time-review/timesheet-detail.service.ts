import type {
  TimesheetDetail,
  TimesheetLine,
  TimesheetTotals,
} from '../../../core/contract/timesheets.contract';
import { addDays, firstDayOfWeek } from '../../../core/rules/dates';
import { toIso } from '../../../core/rules/durations';
import { sumHours, totalSeconds } from '../../../core/rules/hours/overtime';
import { found, type Caller } from '../../services/work';
import { selectSiteNames } from '../sites';
import { extentOfRow } from './entry-cases';
import { type DateRange } from './sheets.queries';
import {
  hasTime,
  streamSheets,
  type Sheet,
  type SheetLine,
} from './timesheets.service';

async function sheetOf(
  caller: Caller,
  userId: string,
  range: DateRange,
): Promise<Sheet> {
  const sheets = await streamSheets(caller, { ...range, userId });
  return found<Sheet>((await sheets.next()).value);
}

function toLine(
  { day, entry, start, end, breakSeconds, seconds }: SheetLine,
  siteNames: Map<string, string>,
): TimesheetLine {
  const whole = extentOfRow(entry);
  return {
    entryId: entry.id,
    date: day.date,
    siteName: siteNames.get(entry.siteId) ?? '',
    start: entry.startAt === null ? null : toIso(start),
    end: entry.endAt === null ? null : toIso(end),
    breakSeconds,
    seconds,
    status: entry.status,
    travel: entry.travel === 'paid_here',
    split: start > whole.start || end < whole.end,
  };
}

export async function getTimesheet(
  caller: Caller,
  userId: string,
  range: DateRange,
): Promise<TimesheetDetail> {
  const { timesheet, lines } = await sheetOf(caller, userId, range);
  const weekStart = firstDayOfWeek(range.from, caller.company.weekStartsOn);
  const earlier =
    weekStart < range.from
      ? await sheetOf(caller, userId, {
          from: weekStart,
          to: addDays(range.from, -1),
        })
      : undefined;
  const siteNames = await selectSiteNames(caller);
  return {
    ...timesheet,
    lines: lines
      .filter(({ entry }) => entry.status !== 'void')
      .map(line => toLine(line, siteNames)),
    earlierInWeekSeconds: totalSeconds(sumHours(earlier?.timesheet.days ?? [])),
  };
}

export async function getTimesheetTotals(
  caller: Caller,
  range: DateRange,
): Promise<TimesheetTotals> {
  const totals = {
    ...sumHours([]),
    employeeCount: 0,
    adjustmentSeconds: 0,
    withoutPayrollIdCount: 0,
  };
  for await (const { timesheet } of await streamSheets(caller, range)) {
    if (hasTime(timesheet)) {
      Object.assign(totals, sumHours([totals, timesheet]));
      totals.employeeCount += 1;
      totals.adjustmentSeconds += totalSeconds(sumHours(timesheet.adjustments));
      totals.withoutPayrollIdCount += timesheet.payrollId ? 0 : 1;
    }
  }
  return totals;
}

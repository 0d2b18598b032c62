import type { Hours } from '../../../core/contract/timesheets.contract';
import { clockDuration } from '../../../core/rules/durations';
import { totalSeconds } from '../../../core/rules/hours/overtime';
import { localStampOf } from '../../../core/rules/workdays';
import type { SheetWording } from './timesheet-pdf.wording';
import type { Sheet } from './timesheets.service';

export interface TableContext {
  words: SheetWording;
  timezone: string;
  siteNames: Map<string, string>;
}

function unlessZero(seconds: number): string {
  return seconds === 0 ? '' : clockDuration(seconds);
}

function ratesOf(hours: Hours): number[] {
  return [hours.regularSeconds, hours.overtimeSeconds, hours.doubleSeconds];
}

/** The cells of a printed timesheet. A day's split by rate stands on its last line, and the totals come last. */
export function timesheetTable(
  { timesheet, lines }: Sheet,
  { words, timezone, siteNames }: TableContext,
): string[][] {
  const shown = lines.filter(({ entry }) => entry.status !== 'void');
  const hoursOn = new Map(timesheet.days.map(day => [day.date, day]));
  const timeOf = (at: number): string => localStampOf(at, timezone).slice(11);
  const entryRows = shown.map(
    ({ day, entry, start, end, breakSeconds, seconds }, at) => {
      const site = siteNames.get(entry.siteId) ?? '';
      const hours =
        shown[at + 1]?.day === day ? undefined : hoursOn.get(day.date);
      return [
        `${day.date}${entry.status === 'approved' ? '' : ' *'}`,
        entry.travel === 'paid_here' ? `${words.travel} ${site}` : site,
        entry.startAt === null ? '' : timeOf(start),
        entry.endAt === null ? '' : timeOf(end),
        unlessZero(breakSeconds),
        clockDuration(seconds),
        ...(hours ? ratesOf(hours).map(unlessZero) : []),
      ];
    },
  );
  const adjustmentRows = timesheet.adjustments.map(adjustment => [
    adjustment.date,
    `${words.adjustment} ${adjustment.periodFrom} ${words.to} ${adjustment.periodTo}`,
    '',
    '',
    '',
    clockDuration(totalSeconds(adjustment)),
    ...ratesOf(adjustment).map(unlessZero),
  ]);
  return [
    ...entryRows,
    ...adjustmentRows,
    [
      words.total,
      '',
      '',
      '',
      '',
      ...[timesheet.totalSeconds, ...ratesOf(timesheet)].map(clockDuration),
    ],
  ];
}

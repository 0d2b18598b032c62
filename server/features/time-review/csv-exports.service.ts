import type { QueryOf } from '../../../core/contract/route';
import type {
  Timesheet,
  timesheetsRoutes,
} from '../../../core/contract/timesheets.contract';
import { totalSeconds } from '../../../core/rules/hours/overtime';
import { localStampOf } from '../../../core/rules/workdays';
import { csvStream, type CsvRow } from '../../services/csv/csv-stream';
import type { Download } from '../../services/endpoint';
import type { Caller } from '../../services/work';
import { unpackFlags } from '../timeclock';
import { selectSiteNames } from '../sites';
import { changeActions, selectEventsOf } from './history.queries';
import { type ListedAdjustment } from './sheets.queries';
import {
  hasTime,
  streamSheets,
  type Sheet,
  type SheetFilter,
  type SheetLine,
} from './timesheets.service';

type DetailFilter = QueryOf<typeof timesheetsRoutes.exportTimeEntriesCsv>;

const SUMMARY_HEADER = [
  'Employee',
  'Payroll id',
  'From',
  'To',
  ...['Regular', 'Overtime', 'Double time', 'Total', 'Adjustment'].flatMap(
    name => [`${name} hours`, `${name} seconds`],
  ),
  'Unapproved entries',
  'Employee id',
];

const DETAIL_HEADER = [
  'Employee',
  'Payroll id',
  'Workday',
  'Site',
  'Type',
  'Start',
  'End',
  'Break seconds',
  'Hours',
  'Seconds',
  'Status',
  'Inside fence',
  'Flags',
  'Reason',
  'Entry id',
];

function hoursAndSeconds(seconds: number): [string | number, number] {
  const hours = (Math.round(Math.abs(seconds) / 36) / 100).toFixed(2);
  return [seconds < 0 ? -Number(hours) : hours, seconds];
}

function summaryRow(sheet: Timesheet, { from, to }: SheetFilter): CsvRow {
  const adjusted = sheet.adjustments.reduce(
    (sum, adjustment) => sum + totalSeconds(adjustment),
    0,
  );
  const amounts = [
    sheet.regularSeconds,
    sheet.overtimeSeconds,
    sheet.doubleSeconds,
    sheet.totalSeconds,
    adjusted,
  ];
  return [
    sheet.userName,
    sheet.payrollId,
    from,
    to,
    ...amounts.flatMap(hoursAndSeconds),
    sheet.unapprovedCount,
    sheet.userId,
  ];
}

export async function exportTimesheetsCsv(
  caller: Caller,
  filter: SheetFilter,
): Promise<Download> {
  const sheets = await streamSheets(caller, filter);
  async function* rows(): AsyncGenerator<CsvRow[]> {
    for await (const { timesheet } of sheets) {
      if (filter.userId || hasTime(timesheet)) {
        yield [summaryRow(timesheet, filter)];
      }
    }
  }
  return {
    content: csvStream(SUMMARY_HEADER, rows()),
    fileName: `timesheets-${filter.from}-to-${filter.to}.csv`,
  };
}

/** The reason for each entry's latest change. */
async function reasonsFor(
  caller: Caller,
  lines: readonly SheetLine[],
): Promise<Map<string, string | null>> {
  const changedIds = lines
    .filter(({ entry }) => entry.edited || entry.status === 'void')
    .map(({ entry }) => entry.id);
  const events = await selectEventsOf(caller, changedIds);
  return new Map(
    events
      .filter(({ action }) => changeActions.includes(action))
      .map(({ entryId, reason }) => [entryId, reason]),
  );
}

async function detailRows(
  caller: Caller,
  sheet: Sheet,
  filter: DetailFilter,
  siteNames: Map<string, string>,
): Promise<CsvRow[]> {
  const { userName, payrollId } = sheet.timesheet;
  const isWanted = (siteId: string, status: string): boolean =>
    siteId === (filter.siteId ?? siteId) &&
    status === (filter.status ?? status);
  const lines = sheet.lines.filter(({ entry }) =>
    isWanted(entry.siteId, entry.status),
  );
  const reasons = await reasonsFor(caller, lines);
  const stamp = (at: number): string =>
    localStampOf(at, caller.company.timezone);
  const lineRow = ({
    day,
    entry,
    start,
    end,
    breakSeconds,
    seconds,
  }: SheetLine): CsvRow => [
    userName,
    payrollId,
    day.date,
    siteNames.get(entry.siteId) ?? null,
    entry.travel === 'paid_here' ? 'travel' : 'work',
    entry.startAt === null ? null : stamp(start),
    entry.endAt === null ? null : stamp(end),
    breakSeconds,
    ...hoursAndSeconds(seconds),
    entry.status,
    entry.insideFence === null ? null : entry.insideFence ? 'yes' : 'no',
    unpackFlags(entry.flags).join(' '),
    reasons.get(entry.id) ?? null,
    entry.id,
  ];
  const adjustmentRow = (row: ListedAdjustment): CsvRow => [
    userName,
    payrollId,
    row.date,
    siteNames.get(row.siteId) ?? null,
    'adjustment',
    null,
    null,
    0,
    ...hoursAndSeconds(totalSeconds(row)),
    'approved',
    null,
    null,
    `Adjustment for ${row.periodFrom} to ${row.periodTo}`,
    row.entryId,
  ];
  return [
    ...lines.map(lineRow),
    ...sheet.adjustments
      .filter(({ siteId }) => isWanted(siteId, 'approved'))
      .map(adjustmentRow),
  ];
}

export async function exportTimeEntriesCsv(
  caller: Caller,
  filter: DetailFilter,
): Promise<Download> {
  const sheets = await streamSheets(caller, filter);
  const siteNames = await selectSiteNames(caller);
  async function* rows(): AsyncGenerator<CsvRow[]> {
    for await (const sheet of sheets) {
      yield await detailRows(caller, sheet, filter, siteNames);
    }
  }
  return {
    content: csvStream(DETAIL_HEADER, rows()),
    fileName: `time-entries-${filter.from}-to-${filter.to}.csv`,
  };
}

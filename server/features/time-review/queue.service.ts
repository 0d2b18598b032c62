import type { Paging } from '../../../core/contract/fields';
import { Refusal } from '../../../core/contract/refusal';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  ExpectedShift,
  ManagerToday,
  ReviewCounts,
  ReviewItem,
  timeReviewRoutes,
} from '../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../core/contract/timeclock.contract';
import { MINUTE_MS } from '../../../core/rules/durations';
import {
  LONGEST_SHIFT_MS,
  MISSED_AFTER_MS,
  shiftStatusOf,
} from '../../../core/rules/shift-status';
import { timeFlags } from '../../../core/rules/time-flags';
import { mapPage, pageSizeOf, readPage } from '../../services/database/paging';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { flagOverdueEntries, toInterval, toTimeEntry } from '../timeclock';
import { buildCases } from './entry-cases';
import {
  clearShift,
  countShifts,
  insertDismissal,
  missedShifts,
  named,
  selectShift,
  unattendedShifts,
  type NamedShift,
  type ShiftQuery,
} from './missed-shifts.queries';
import {
  countBySeverity,
  countOnSite,
  selectOnSitePage,
  selectReviewPage,
  type ReviewFilter,
} from './review.queries';

type QueueFilter = QueryOf<typeof timeReviewRoutes.listReviewQueue>;

/** Marks a cursor that is past the entries and among the missed shifts, which come last. */
const AMONG_SHIFTS = 'shifts.';

function toExpectedShift({
  id,
  userId,
  userName,
  siteId,
  siteName,
  startAt,
  endAt,
}: NamedShift): ExpectedShift {
  return {
    id,
    userId,
    userName,
    siteId,
    siteName,
    ...toInterval({ start: startAt, end: endAt }),
  };
}

async function readShifts(
  shifts: ShiftQuery,
  paging: Paging,
): Promise<Page<ExpectedShift>> {
  const page = await readPage(named(shifts), paging, {
    by: { startAt: 'integer', id: 'text' },
  });
  return mapPage(page, toExpectedShift);
}

async function entryItems(
  caller: Caller,
  filter: QueueFilter,
): Promise<Page<ReviewItem>> {
  const severity =
    filter.kind && timeFlags.findIndex(flag => flag === filter.kind);
  const { items, nextCursor } = await selectReviewPage(
    caller,
    filter,
    severity,
  );
  const cases = await buildCases(caller, items);
  return {
    items: cases.map(({ row, ...item }) => ({
      id: row.id,
      kind: found(timeFlags[row.severity ?? -1]),
      ...item,
    })),
    nextCursor,
  };
}

async function shiftItems(
  caller: Caller,
  filter: ReviewFilter,
  room: number,
  cursor?: string,
): Promise<Page<ReviewItem>> {
  const paging = { cursor, limit: String(Math.max(room, 1)) };
  const { items, nextCursor } = await readShifts(
    missedShifts(caller, filter),
    paging,
  );
  if (room === 0) {
    return { items: [], nextCursor: items.length > 0 ? AMONG_SHIFTS : null };
  }
  return {
    items: items.map(shift => ({ id: shift.id, kind: 'missed_shift', shift })),
    nextCursor: nextCursor && AMONG_SHIFTS + nextCursor,
  };
}

export async function listReviewQueue(
  caller: Caller,
  filter: QueueFilter,
): Promise<Page<ReviewItem>> {
  const { cursor = '', kind } = filter;
  const size = pageSizeOf(filter);
  if (kind === 'missed_shift' || cursor.startsWith(AMONG_SHIFTS)) {
    return shiftItems(caller, filter, size, cursor.replace(AMONG_SHIFTS, ''));
  }
  await flagOverdueEntries(caller);
  const entries = await entryItems(caller, filter);
  if (entries.nextCursor || kind) {
    return entries;
  }
  const shifts = await shiftItems(caller, filter, size - entries.items.length);
  return { ...shifts, items: [...entries.items, ...shifts.items] };
}

export async function getReviewCounts(
  caller: Caller,
  filter: ReviewFilter,
): Promise<ReviewCounts> {
  await flagOverdueEntries(caller);
  const byKind: ReviewCounts['byKind'] = {};
  for (const { severity, count } of await countBySeverity(caller, filter)) {
    byKind[found(timeFlags[severity ?? -1])] = count;
  }
  const missed = await countShifts(missedShifts(caller, filter));
  if (missed > 0) {
    byKind.missed_shift = missed;
  }
  return {
    byKind,
    total: Object.values(byKind).reduce((sum, count) => sum + count, 0),
  };
}

export async function dismissMissedShift(
  caller: Caller,
  shiftId: string,
  reason?: string,
): Promise<ExpectedShift> {
  const shift = found(await selectShift(caller, shiftId));
  if (
    shift.attended ||
    shiftStatusOf(shift.startAt, 'none', caller.now) !== 'missed'
  ) {
    throw new Refusal('shift_not_missed');
  }
  await insertDismissal(caller, shiftId, reason ?? null);
  await clearShift(caller, { shiftId });
  markChanged(caller, managers, 'time');
  return toExpectedShift(shift);
}

export async function listOnSite(
  caller: Caller,
  paging: Paging,
): Promise<Page<TimeEntry>> {
  return mapPage(await selectOnSitePage(caller, paging), row =>
    toTimeEntry(caller, row),
  );
}

/** Shifts under way with no clock-in. Their cleaner is late after the grace period, and missing later. */
function absences(
  caller: Caller,
): Record<'all' | 'late' | 'missing', ShiftQuery> {
  const { now, company } = caller;
  const underWay = (start: number, end: number): ShiftQuery =>
    unattendedShifts(caller, { start, end }).where('endAt', '>', now);
  const earliest = now - LONGEST_SHIFT_MS;
  const missedBefore = now - MISSED_AFTER_MS;
  const lateBefore = now - company.graceMinutes * MINUTE_MS;
  return {
    all: underWay(earliest, Math.max(missedBefore, lateBefore)),
    late: underWay(missedBefore, lateBefore),
    missing: underWay(earliest, missedBefore),
  };
}

export function listAbsences(
  caller: Caller,
  paging: Paging,
): Promise<Page<ExpectedShift>> {
  return readShifts(absences(caller).all, paging);
}

export async function getManagerToday(caller: Caller): Promise<ManagerToday> {
  const review = await getReviewCounts(caller, {});
  const { late, missing } = absences(caller);
  return {
    onSiteCount: await countOnSite(caller),
    lateCount: await countShifts(late),
    missingCount: await countShifts(missing),
    reviewCount: review.total,
    onSite: (await listOnSite(caller, {})).items,
    late: (await readShifts(late, {})).items,
    missing: (await readShifts(missing, {})).items,
  };
}

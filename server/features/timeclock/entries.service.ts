import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type {
  Interval,
  TimeEntry,
} from '../../../core/contract/timeclock.contract';
import { toIso, type Span } from '../../../core/rules/durations';
import { CLOCK_TOLERANCE_MS } from '../../../core/rules/entries/punch-time';
import { EARLIEST_ARRIVAL_MS } from '../../../core/rules/shift-match';
import { offsetAt, workdayOf } from '../../../core/rules/workdays';
import { mapPage } from '../../services/database/paging';
import {
  commitEach,
  type Caller,
  type CompanyFacts,
  type CompanyScope,
} from '../../services/work';
import { lockUser } from '../people';
import type { ShiftsChanged } from '../schedule';
import { joinedShift } from './decide-punch';
import {
  selectEntryPage,
  selectOverdueEntries,
  unsettledEntries,
  type EntryFilter,
  type ListedEntry,
} from './entries.queries';
import { breaksOf } from './entry-rows';
import { unpackFlags } from './flag-bits';
import type { EntryRow } from './timeclock.tables';
import { instantSpan, readTimeline, revise } from './timeline';
import { selectJoinableShifts } from './timeline.queries';

export function toInterval({ start, end }: Span): Interval {
  return { start: toIso(start), end: toIso(end) };
}

export function toTimeEntry(
  { company }: CompanyScope,
  row: ListedEntry,
): TimeEntry {
  const { listedAt, endAt, shiftStartAt, shiftEndAt } = row;
  return {
    id: row.id,
    userId: row.userId,
    userName: row.userName,
    siteId: row.siteId,
    siteName: row.siteName,
    shiftId: row.shiftId,
    scheduled:
      shiftStartAt && shiftEndAt
        ? toInterval({ start: shiftStartAt, end: shiftEndAt })
        : null,
    workday: workdayOf(listedAt, company),
    start: toIso(row.startAt),
    end: toIso(endAt),
    breaks: breaksOf(row).map(toInterval),
    seconds: row.seconds,
    insideFence: row.insideFence === null ? null : row.insideFence === 1,
    flags: unpackFlags(row.flags),
    status: row.status,
    held: row.standing === 'held',
    running: row.running === 1,
    edited: row.edited === 1,
    travel: row.travel === 'paid_here',
    clocksChanged:
      endAt !== null &&
      offsetAt(listedAt, company.timezone) !==
        offsetAt(endAt, company.timezone),
    version: row.version,
  };
}

/** Judges these entries again, after the clock, a lock or a setting has moved. */
export async function rejudge(
  scope: CompanyScope,
  entries: readonly Pick<EntryRow, 'userId' | 'listedAt'>[],
): Promise<void> {
  const spans = new Map<string, Span>();
  for (const { userId, listedAt } of entries) {
    const { start, end } = spans.get(userId) ?? instantSpan(listedAt);
    spans.set(userId, {
      start: Math.min(start, listedAt),
      end: Math.max(end, listedAt),
    });
  }
  await commitEach(scope, spans, async (writing, [userId, span]) => {
    await lockUser(writing, userId);
    await revise(writing, await readTimeline(writing, userId, span));
  });
}

/** Flags entries that have been open for 16 hours. Every read calls it first, so none waits for due work. */
export async function flagOverdueEntries(scope: CompanyScope): Promise<void> {
  await rejudge(scope, await selectOverdueEntries(scope));
}

/** A new grace period applies to all time that is not yet approved. */
export async function applyGracePeriod(
  scope: CompanyScope,
  { before }: { before: CompanyFacts },
): Promise<void> {
  if (before.graceMinutes !== scope.company.graceMinutes) {
    await rejudge(scope, await unsettledEntries(scope).execute());
  }
}

async function rejoinShiftsOf(
  scope: CompanyScope,
  userId: string,
  starts: Span,
): Promise<void> {
  await lockUser(scope, userId);
  const timeline = await readTimeline(scope, userId, starts);
  const shifts = await selectJoinableShifts(scope, [userId], starts);
  const rejoined = timeline.entries.flatMap(entry => {
    const at = entry.in?.at ?? -1;
    const mayJoin =
      at >= starts.start && at <= starts.end && entry.travel !== 'paid_here';
    return mayJoin
      ? [{ ...entry, shift: joinedShift({ siteId: entry.siteId, at }, shifts) }]
      : [];
  });
  if (rejoined.length > 0) {
    await revise(scope, timeline, rejoined);
  }
}

/** A shift entered after the "in", as a cover often is, still gets its entry. */
export async function rejoinShifts(
  scope: CompanyScope,
  { userIds, span }: ShiftsChanged,
): Promise<void> {
  const starts = {
    start: span.start - EARLIEST_ARRIVAL_MS,
    end: Math.min(span.end, scope.now + CLOCK_TOLERANCE_MS),
  };
  for (const userId of starts.start <= starts.end ? userIds : []) {
    await rejoinShiftsOf(scope, userId, starts);
  }
}

export async function listTimeEntries(
  caller: Caller,
  filter: EntryFilter & Paging,
): Promise<Page<TimeEntry>> {
  await flagOverdueEntries(caller);
  return mapPage(await selectEntryPage(caller, filter), row =>
    toTimeEntry(caller, row),
  );
}

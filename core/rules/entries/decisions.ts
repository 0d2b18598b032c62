import { Refusal } from '../../contract/refusal';
import type { ClaimKind, ClaimStatus } from '../../contract/timeclock.contract';
import { overlaps, type Span } from '../durations';
import type { Lock } from '../hours/pay-calendar';
import { clip, extentOf, secondsIn, type Entry } from './entry';
import { liesInFuture } from './punch-time';
import { locksMissed } from './settle';
import type { Ends } from './typed-ends';

/** Entries that count, or are running, over some of the same time as `entry`. */
export function entriesInTheWay(
  entry: Entry,
  others: readonly Entry[],
  now: number,
): Entry[] {
  const reachOf = (each: Entry): Span => {
    const { start, end } = extentOf(each);
    return {
      start,
      end: each.running && !each.out ? Math.max(start, now) : end,
    };
  };
  return others.filter(
    other =>
      other.id !== entry.id &&
      (other.standing === 'counted' || other.standing === 'running') &&
      overlaps(reachOf(entry), reachOf(other)),
  );
}

export function requireFittingBreaks(entry: Entry): void {
  if (entry.breaks.length > 0 && !(entry.in && entry.out)) {
    throw new Refusal('entry_incomplete');
  }
  const extent = extentOf(entry);
  let earliest = extent.start;
  for (const { start, end } of entry.breaks) {
    if (end <= start) {
      throw new Refusal('end_before_start', { field: 'breaks' });
    }
    if (start < earliest || end > extent.end) {
      throw new Refusal('break_misplaced', { field: 'breaks' });
    }
    earliest = end;
  }
}

function partInside(lock: Span, entry: Entry | undefined): string {
  if (!entry || entry.decision === 'void' || !overlaps(lock, extentOf(entry))) {
    return '';
  }
  const breaks = entry.breaks
    .map(pause => clip(pause, lock))
    .filter(pause => secondsIn(pause) > 0);
  return JSON.stringify([entry.siteId, clip(extentOf(entry), lock), breaks]);
}

/** Refuses a change to what a lock has counted. Time that turned up too late for it may change. */
export function requireLocksUntouched(
  before: Entry | undefined,
  after: Entry,
  locks: readonly Lock[],
): void {
  const missed = before ? locksMissed(before, locks) : [];
  const touched = locks.find(
    lock =>
      !missed.includes(lock) &&
      partInside(lock, before) !== partInside(lock, after),
  );
  if (touched) {
    throw new Refusal('period_locked', { from: touched.from, to: touched.to });
  }
}

/** What new ends would add to an entry inside a lock that cannot count it any more. */
export function timeAddedInLocks(
  entry: Entry,
  typed: Ends,
  locks: readonly Lock[],
): Record<keyof Ends, Span | undefined> {
  const { start, end } = extentOf(entry);
  const missed = locksMissed(entry, locks);
  const ifLocked = (added: Span): Span | undefined =>
    added.start < added.end &&
    locks.some(lock => !missed.includes(lock) && overlaps(lock, added))
      ? added
      : undefined;
  return {
    start: ifLocked({ start: typed.start ?? start, end: start }),
    end: ifLocked({ start: end, end: typed.end ?? end }),
  };
}

export function approved(
  entry: Entry,
  locks: readonly Lock[],
  now: number,
): Entry {
  if (entry.decision === 'void') {
    throw new Refusal('entry_void');
  }
  if (!entry.in || !entry.out) {
    throw new Refusal('entry_incomplete');
  }
  if (liesInFuture(entry.out.at, now)) {
    throw new Refusal('time_in_future', { field: 'end' });
  }
  const lateFor = new Set([
    ...(entry.lateFor ?? []),
    ...locksMissed(entry, locks).map(({ id }) => id),
  ]);
  return {
    ...entry,
    decision: 'approved',
    pinned: true,
    questioned: false,
    lateFor: [...lateFor],
  };
}

interface AskedFor {
  kind: ClaimKind;
  startAt: number | null;
  endAt: number | null;
}

/** How a claim fared, now that its entry is approved or void. `added` is time entered beside it. */
export function outcomeOfClaim(
  { kind, startAt, endAt }: AskedFor,
  entry: Entry,
  correctedSince: boolean,
  added: readonly Span[],
): ClaimStatus {
  if (entry.decision === 'void') {
    return kind === 'dispute' ? 'adjusted' : 'declined';
  }
  if (kind === 'dispute' && !correctedSince && added.length === 0) {
    return 'declined';
  }
  const paid = [extentOf(entry), ...added];
  const start = Math.min(...paid.map(span => span.start));
  const end = Math.max(...paid.map(span => span.end));
  return (startAt ?? start) === start && (endAt ?? end) === end
    ? 'accepted'
    : 'adjusted';
}

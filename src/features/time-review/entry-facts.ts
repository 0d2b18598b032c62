import type { EntryCase } from '../../../core/contract/time-review.contract';
import type {
  Interval,
  TimeClaim,
  TimeEntry,
} from '../../../core/contract/timeclock.contract';
import { secondsIn } from '../../../core/rules/entries/entry';

/** An entry with its evidence, as both the queue and the entry's screen have it. */
export type ReviewedEntry = TimeEntry & EntryCase;

export function secondsBetween(start: string, end: string): number {
  return Math.max(
    0,
    secondsIn({ start: Date.parse(start), end: Date.parse(end) }),
  );
}

export function paidSeconds(
  { start, end }: Interval,
  breaks: readonly Interval[],
): number {
  return breaks.reduce(
    (paid, pause) => paid - secondsBetween(pause.start, pause.end),
    secondsBetween(start, end),
  );
}

export function scheduledSeconds({ scheduled }: TimeEntry): number | null {
  return scheduled && secondsBetween(scheduled.start, scheduled.end);
}

export function pendingClaims({ claims }: EntryCase): TimeClaim[] {
  return claims.filter(({ status }) => status === 'pending');
}

function isApprovable({ status, start, end }: TimeEntry): boolean {
  return (status === 'ready' || status === 'needs_review') && !!start && !!end;
}

/** The counted time that holds this entry back. */
export function rivalsOf(entry: ReviewedEntry): TimeEntry[] {
  return entry.held && entry.flags.includes('overlap')
    ? entry.overlapping.filter(({ held, status }) => !held && status !== 'void')
    : [];
}

/** Selecting it from a list could pay something that needs a closer look. */
export function suitsBulkApproval(entry: TimeEntry): boolean {
  return isApprovable(entry) && !entry.held && !entry.flags.includes('claim');
}

/** Its likely fix gives the employee what they asked for. */
export function acceptsClaim(entry: ReviewedEntry): boolean {
  const { fix } = entry;
  return fix?.kind === 'correct'
    ? fix.basis === 'claim'
    : fix?.kind === 'approve' &&
        !entry.edited &&
        pendingClaims(entry).length > 0;
}

/** Approving it as it stands can succeed, is not already its likely fix, and turns down no claim. */
export function offersPlainApproval(entry: ReviewedEntry): boolean {
  const { fix } = entry;
  return (
    isApprovable(entry) &&
    pendingClaims(entry).length === 0 &&
    (!fix || fix.kind === 'correct')
  );
}

/** After a correction: a lock held it, so the new time was entered beside it. */
export function keptItsEnds(
  entry: TimeEntry,
  { start, end }: Partial<Interval>,
): boolean {
  return (!!start && start !== entry.start) || (!!end && end !== entry.end);
}

export function addsTime(
  entry: TimeEntry,
  { start, end }: Partial<Interval>,
): boolean {
  return (
    (!!start && (!entry.start || start < entry.start)) ||
    (!!end && (!entry.end || end > entry.end))
  );
}

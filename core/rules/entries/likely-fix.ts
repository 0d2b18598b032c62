import type {
  LikelyFix,
  ProposedEnd,
} from '../../contract/time-review.contract';
import type { TimeClaim, TimeEntry } from '../../contract/timeclock.contract';
import { liesInFuture } from './punch-time';

interface Clues {
  claims: readonly TimeClaim[];
  proposedEnd: ProposedEnd | null;
  /** For an "out" with no "in": when the shift that it seems to close began. */
  scheduledStart: string | null;
}

function fixFromClaim(
  entry: TimeEntry,
  { start, end }: TimeClaim,
): LikelyFix | undefined {
  const differences = {
    ...(start && start !== entry.start && { start }),
    ...(end && end !== entry.end && { end }),
  };
  const completes = (entry.start ?? start) && (entry.end ?? end);
  return completes && Object.keys(differences).length > 0
    ? { kind: 'correct', basis: 'claim', ...differences }
    : undefined;
}

/** What a manager most likely wants to do with an entry that needs review. */
export function likelyFix(
  entry: TimeEntry,
  { claims, proposedEnd, scheduledStart }: Clues,
  now: number,
): LikelyFix | null {
  const { flags, start, end } = entry;
  if (entry.status !== 'needs_review' || entry.running) {
    return null;
  }
  const claim = claims.filter(({ status }) => status === 'pending').at(-1);
  // Once a manager has typed other times, theirs are the likelier ones.
  const claimed =
    claim &&
    (claim.kind === 'dispute' || !entry.edited) &&
    fixFromClaim(entry, claim);
  if (claimed) {
    return claimed;
  }
  if (
    entry.held &&
    (flags.includes('overlap') ||
      liesInFuture(Date.parse(end ?? start ?? ''), now))
  ) {
    return { kind: 'void' };
  }
  if (!start) {
    return scheduledStart
      ? { kind: 'correct', start: scheduledStart, basis: 'scheduled_start' }
      : null;
  }
  if (
    !end ||
    (entry.held && flags.includes('over_16h') && !claim && !entry.edited)
  ) {
    return proposedEnd && { kind: 'correct', ...proposedEnd };
  }
  return claim?.kind === 'dispute' && !entry.edited
    ? null
    : { kind: 'approve' };
}

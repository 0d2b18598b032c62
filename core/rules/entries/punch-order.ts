import type { RefusalCode } from '../../contract/refusals';
import type { Span } from '../durations';
import { marksOf, type Entry, type Mark } from './entry';
import { isHeldPunch } from './settle';

export function entryHolding(
  markId: string,
  entries: readonly Entry[],
): Entry | undefined {
  return entries.find(
    entry => entry.in?.id === markId || entry.out?.id === markId,
  );
}

interface Outcome {
  /** The person's entries as of now, without the punch and with it. */
  before: readonly Entry[];
  after: readonly Entry[];
  locks: readonly Span[];
}

/** Why a live punch breaks the order of "in" and "out", if it does. A held punch blocks nothing. */
export function orderBrokenBy(
  mark: Mark,
  { before, after, locks }: Outcome,
): RefusalCode | undefined {
  const isSound = (other: Mark | null | undefined): boolean =>
    Boolean(other && !isHeldPunch(other, locks));
  const running = before.find(entry => entry.running);
  const entry = entryHolding(mark.id, after);

  if (mark.type === 'in') {
    if (isSound(running?.in)) {
      return 'already_clocked_in';
    }
    const precedesOthers = before.some(
      other =>
        other.decision !== 'void' &&
        marksOf(other).some(end => end.at > mark.at && isSound(end)),
    );
    return precedesOthers ? 'punch_out_of_order' : undefined;
  }

  const closed = entry?.in && entryHolding(entry.in.id, before);
  if (
    closed &&
    !closed.abandoned &&
    !isSound(closed.out) &&
    (closed.running || !entry.flags.includes('overlap'))
  ) {
    return undefined;
  }
  if (!running) {
    return 'not_clocked_in';
  }
  return running.siteId === entry?.siteId
    ? 'punch_out_of_order'
    : 'clocked_in_elsewhere';
}

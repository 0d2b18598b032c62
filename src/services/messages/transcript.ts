import type { Message } from '../../../core/contract/messages.contract';

/** The stretch of one thread that a device holds. */
export interface Transcript {
  /** By `seq`. A message that came ahead of missed ones leaves a gap until the catch-up. */
  messages: readonly Message[];
  /** Every change to these messages up to this revision is in them. */
  rev: number;
  lastSeq: number;
}

/** Adds messages with a `seq` in the range. The later revision of each wins. */
export function merged(
  held: readonly Message[],
  arrivals: readonly Message[],
  from = 0,
  to = Infinity,
): readonly Message[] {
  const bySeq = new Map(held.map(message => [message.seq, message]));
  let hasChanged = false;
  for (const message of arrivals) {
    const { seq, rev } = message;
    if (seq >= from && seq <= to && rev > (bySeq.get(seq)?.rev ?? 0)) {
      bySeq.set(seq, message);
      hasChanged = true;
    }
  }
  return hasChanged ? [...bySeq.values()].sort((a, b) => a.seq - b.seq) : held;
}

export function firstSeqOf({ messages }: Transcript): number {
  return messages[0]?.seq ?? 1;
}

/** The last `seq` before any gap. */
export function endOf({ messages }: Transcript): number {
  const gap = messages.findIndex(
    ({ seq }, at) => messages[at + 1]?.seq !== seq + 1,
  );
  return messages[gap]?.seq ?? 0;
}

/** A window around a search hit grows only by messages that touch its end. */
export function withArrival(
  held: Transcript,
  message: Message,
  isWindow: boolean,
): Transcript {
  const isFirstOfMany = held.messages.length === 0 && message.seq > 1;
  const to = isWindow || isFirstOfMany ? endOf(held) + 1 : Infinity;
  return {
    messages: merged(held.messages, [message], firstSeqOf(held), to),
    rev: message.rev === held.rev + 1 ? message.rev : held.rev,
    lastSeq: Math.max(held.lastSeq, message.seq),
  };
}

import type { Message } from '../../contract/messages.contract';
import type { Thread, ThreadMember } from '../../contract/threads.contract';
import { MINUTE_MS } from '../durations';

const CHANGE_WINDOW_MS = 15 * MINUTE_MS;

export function isWithinChangeWindow(
  { sentAt }: Pick<Message, 'sentAt'>,
  now: number,
): boolean {
  return now - Date.parse(sentAt) <= CHANGE_WINDOW_MS;
}

export function mayDelete(
  message: Message,
  userId: string,
  now: number,
): boolean {
  return (
    message.senderId === userId &&
    !message.deletedAt &&
    !message.workUpdate &&
    isWithinChangeWindow(message, now)
  );
}

export function mayEdit(
  message: Message,
  userId: string,
  now: number,
): boolean {
  return mayDelete(message, userId, now) && !message.phrase;
}

/** Tells one wording of a notice from the next, since an acknowledgement is of one. */
export function wordedAtOf({
  editedAt,
  sentAt,
}: Pick<Message, 'editedAt' | 'sentAt'>): string {
  return editedAt ?? sentAt;
}

/** The other members who were there when a message was sent and have read it, or who acknowledged it. */
export function readersOf(
  { seq, senderId, notice }: Pick<Message, 'seq' | 'senderId' | 'notice'>,
  { members }: Pick<Thread, 'members'>,
): ThreadMember[] {
  return members.filter(
    ({ id, readSeq, joinedSeq }) =>
      id !== senderId &&
      ((readSeq >= seq && joinedSeq < seq) ||
        notice?.acknowledgements.some(({ userId }) => userId === id)),
  );
}

export interface AcknowledgementTally {
  given: (ThreadMember & { at: string })[];
  missing: ThreadMember[];
}

/** Every manager is in a crew or company thread, and is not whom its notices are for. */
export function tallyAcknowledgements(
  { senderId, notice }: Pick<Message, 'senderId' | 'notice'>,
  { kind, members }: Pick<Thread, 'kind' | 'members'>,
): AcknowledgementTally {
  const tally: AcknowledgementTally = { given: [], missing: [] };
  const asksManagers = kind === 'direct' || kind === 'group';
  for (const member of notice?.asksAcknowledgement ? members : []) {
    const given = notice?.acknowledgements.find(
      ({ userId }) => userId === member.id,
    );
    if (given) {
      tally.given.push({ ...member, at: given.at });
    } else if (
      member.id !== senderId &&
      (asksManagers || member.role !== 'manager')
    ) {
      tally.missing.push(member);
    }
  }
  return tally;
}

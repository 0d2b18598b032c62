import type { Message } from '../../../core/contract/messages.contract';
import type { Me } from '../../../core/contract/people.contract';
import { toIso } from '../../../core/rules/durations';
import { contentOf, wordedAtOf } from '../../../core/rules/messages';
import type { Failure } from '../api/api-error';
import type { QueuedAcknowledgement, QueuedMessage } from './sending';
import { lastingIdOf, type Addressed } from './stand-ins';

/** One that is waiting or failed has `seq` 0. */
export interface ShownMessage extends Message {
  delivery: 'waiting' | 'failed' | 'sent';
  failure: Failure | null;
}

// The same message gives the same object, so that its row is not drawn again.
const shown = new WeakMap<Message | QueuedMessage, ShownMessage>();

function once(
  source: Message | QueuedMessage,
  make: () => ShownMessage,
): ShownMessage {
  const message = shown.get(source) ?? make();
  shown.set(source, message);
  return message;
}

function asQueued(item: QueuedMessage, me: Me): ShownMessage {
  const [photo] = item.photos;
  return {
    ...contentOf(item.body, me.language),
    id: item.id,
    threadId: item.display.threadId,
    seq: 0,
    rev: 0,
    senderId: me.id,
    senderName: me.name,
    senderRole: me.role,
    sentAt: toIso(item.createdAt),
    photoSize: photo ? { width: photo.width, height: photo.height } : null,
    replyTo: item.display.replyTo,
    delivery: item.refusal ? 'failed' : 'waiting',
    failure: item.refusal,
  };
}

function asStored(
  message: Message,
  queued: readonly QueuedAcknowledgement[],
  { id: userId }: Me,
): ShownMessage {
  const sent = once(message, () => ({
    ...message,
    delivery: 'sent',
    failure: null,
  }));
  const { notice } = message;
  const given = notice && queuedAcknowledgementOf(message, queued);
  if (!given || notice.acknowledgements.some(one => one.userId === userId)) {
    return sent;
  }
  const own = { userId, at: toIso(given.createdAt) };
  return {
    ...sent,
    notice: { ...notice, acknowledgements: [...notice.acknowledgements, own] },
  };
}

export function queuedAcknowledgementOf(
  notice: Message,
  queued: readonly QueuedAcknowledgement[],
): QueuedAcknowledgement | undefined {
  const wordedAt = wordedAtOf(notice);
  return queued.find(
    ({ display, body, refusal }) =>
      display.messageId === notice.id &&
      (body?.wordedAt ?? wordedAt) === wordedAt &&
      !refusal,
  );
}

/** Those written in a thread, or in its stand-in. */
export function queuedIn(
  thread: Addressed,
  queued: readonly QueuedMessage[],
): QueuedMessage[] {
  const ids = [thread.id, lastingIdOf(thread)];
  return queued.filter(({ display }) => ids.includes(display.threadId));
}

/** What the server has, then what still waits. A lost reply leaves a message in both. */
export function shownMessages(
  stored: readonly Message[],
  queued: readonly QueuedMessage[],
  acknowledgements: readonly QueuedAcknowledgement[],
  me: Me,
): ShownMessage[] {
  return [
    ...stored.map(message => asStored(message, acknowledgements, me)),
    ...queued
      .filter(item => !stored.some(({ id }) => id === item.id))
      .map(item => once(item, () => asQueued(item, me))),
  ];
}

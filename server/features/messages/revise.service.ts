import type {
  Message,
  messagesRoutes,
} from '../../../core/contract/messages.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { toIso } from '../../../core/rules/durations';
import {
  isWithinChangeWindow,
  mayDelete,
  mayEdit,
  plainMessage,
  quoteOf,
  wordedAtOf,
} from '../../../core/rules/messages';
import { emit, markChanged } from '../../services/events/audience';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { detachPhotos } from '../photos';
import { toMessage, toMessageRow } from './message-row';
import {
  selectMessage,
  selectReplies,
  updateMessage,
} from './messages.queries';
import type { ThreadRow } from './messages.tables';
import { idsOf } from './seating.service';
import { selectAudience } from './seats.queries';
import { PHOTO_HOLDER } from './send.service';
import { deleteStems } from './stems.queries';
import { enterThread } from './thread-view.service';
import { lockThread, updateThread } from './threads.queries';

interface Held {
  thread: ThreadRow;
  message: Message;
}

async function lockMessage(caller: Caller, id: string): Promise<Held> {
  const { threadId } = found(await selectMessage(caller, id));
  const thread = await enterThread(caller, threadId);
  return { thread, message: toMessage(found(await selectMessage(caller, id))) };
}

function requireChangeable(
  { userId, now }: Caller,
  message: Message,
  mayChange: typeof mayEdit,
): void {
  if (message.senderId !== userId) {
    throw new Refusal('not_your_message');
  }
  if (!isWithinChangeWindow(message, now)) {
    throw new Refusal('message_too_old');
  }
  if (!mayChange(message, userId, now)) {
    throw new Refusal('message_not_editable');
  }
}

/** Stores each changed message under the thread's next `rev`, and tells everyone. */
async function revise(
  scope: CompanyScope,
  { thread, message }: Held,
  changes: Partial<Message>,
  replies: Message[] = [],
): Promise<Message> {
  const revised = { ...message, ...changes, rev: thread.rev + 1 };
  const requoted = replies.map((reply, at) => ({
    ...reply,
    replyTo: quoteOf(revised),
    rev: revised.rev + at + 1,
  }));
  const seats = await selectAudience(scope, { threadId: thread.id });
  const audience = { userIds: idsOf(seats) };
  for (const changed of [revised, ...requoted]) {
    await updateMessage(scope, toMessageRow(changed));
    emit(scope, audience, { type: 'message.changed', message: changed });
  }
  await updateThread(scope, thread.id, { rev: revised.rev + requoted.length });
  return revised;
}

/** A change of wording also reaches the search index, quotes of it and clock-in. */
async function reword(
  scope: CompanyScope,
  held: Held,
  changes: Partial<Message>,
): Promise<Message> {
  const { thread, message } = held;
  const replies = (await selectReplies(scope, message)).map(toMessage);
  const revised = await revise(scope, held, changes, replies);
  await deleteStems(scope, thread, toMessageRow(message));
  if (message.notice?.asksAcknowledgement) {
    const seats = await selectAudience(scope, { threadId: thread.id });
    markChanged(scope, { userIds: idsOf(seats) }, 'notices');
  }
  return revised;
}

async function erase(scope: CompanyScope, held: Held): Promise<Message> {
  const { id, photoUrl } = held.message;
  if (photoUrl) {
    await detachPhotos(scope, [photoUrl], { kind: PHOTO_HOLDER, holderId: id });
  }
  return reword(scope, held, {
    ...plainMessage,
    text: '',
    deletedAt: toIso(scope.now),
  });
}

export async function editMessage(
  caller: Caller,
  id: string,
  { text, spanishText }: BodyOf<typeof messagesRoutes.editMessage>,
): Promise<Message> {
  const held = await lockMessage(caller, id);
  const { notice, photoUrl } = held.message;
  requireChangeable(caller, held.message, mayEdit);
  if (!text && !photoUrl) {
    throw new Refusal('empty_message', { field: 'text' });
  }
  const spanish = spanishText === undefined ? notice?.spanishText : spanishText;
  if (
    text === held.message.text &&
    (!notice || spanish === notice.spanishText)
  ) {
    return held.message;
  }
  return reword(caller, held, {
    text,
    editedAt: toIso(caller.now),
    notice: notice && {
      ...notice,
      spanishText: spanish ?? null,
      acknowledgements: [],
    },
  });
}

export async function deleteMessage(
  caller: Caller,
  id: string,
): Promise<Message> {
  const held = await lockMessage(caller, id);
  const { deletedAt, senderId } = held.message;
  if (deletedAt && senderId === caller.userId) {
    return held.message;
  }
  requireChangeable(caller, held.message, mayDelete);
  return erase(caller, held);
}

/** For an update that has stopped being true. Its photo goes with it. */
export async function withdrawWorkUpdate(
  scope: CompanyScope,
  id: string,
): Promise<void> {
  const { threadId } = found(await selectMessage(scope, id));
  const thread = found(await lockThread(scope, threadId));
  const message = toMessage(found(await selectMessage(scope, id)));
  await erase(scope, { thread, message });
}

export async function acknowledgeNotice(
  caller: Caller,
  id: string,
  wordedAt?: string,
): Promise<Message> {
  const { userId, now } = caller;
  const held = await lockMessage(caller, id);
  const { notice, deletedAt } = held.message;
  // An acknowledgement made offline can arrive after the notice was withdrawn or reworded.
  const isOutdated =
    deletedAt ||
    (wordedAt && toIso(Date.parse(wordedAt)) !== wordedAtOf(held.message));
  if (isOutdated || notice?.acknowledgements.some(a => a.userId === userId)) {
    return held.message;
  }
  if (!notice?.asksAcknowledgement) {
    throw new Refusal('nothing_to_acknowledge');
  }
  markChanged(caller, { userIds: [userId] }, 'notices');
  const given = { userId, at: toIso(now) };
  return revise(caller, held, {
    notice: {
      ...notice,
      acknowledgements: [...notice.acknowledgements, given],
    },
  });
}

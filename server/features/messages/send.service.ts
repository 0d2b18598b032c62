import { randomUUID } from 'node:crypto';
import type {
  Message,
  messagesRoutes,
  WorkUpdate,
} from '../../../core/contract/messages.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Role } from '../../../core/contract/route';
import { toIso } from '../../../core/rules/durations';
import {
  answersClient,
  closureOf,
  contentOf,
  plainMessage,
  quoteOf,
  wordingOf,
  writtenAtOf,
  type MessageContent,
} from '../../../core/rules/messages';
import { toBit } from '../../services/database/tables';
import { emit, markChanged } from '../../services/events/audience';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { attachPhotos, sharePhotos } from '../photos';
import { alertMembers, MAIL_AFTER_MS, readerOf } from './alerts.service';
import { toMessage, toMessageRow } from './message-row';
import {
  insertMessage,
  selectMessage,
  selectPhotoSize,
} from './messages.queries';
import type { ThreadRow } from './messages.tables';
import { idsOf } from './seating.service';
import {
  noteArrival,
  selectAddressees,
  updateSeats,
  type Addressee,
} from './seats.queries';
import { publishThread } from './thread-view.service';
import { advanceThread, selectThread } from './threads.queries';

export const PHOTO_HOLDER = 'message';

interface Sender {
  id: string;
  name: string;
  role: Role;
}

/** A message's place at the end of its thread. It is given up if the transaction fails. */
interface Slot {
  sender: Sender;
  thread: ThreadRow;
  addressees: Addressee[];
}

async function takeSlot(
  scope: CompanyScope,
  threadId: string,
  sender: Sender,
  workUpdate: WorkUpdate | null = null,
): Promise<Slot> {
  const { companyId, now } = scope;
  const isFromClient = toBit(sender.role === 'client');
  const isAnswer = toBit(
    answersClient({ senderRole: sender.role, workUpdate }),
  );
  await advanceThread(scope, {
    id: threadId,
    companyId,
    now,
    isFromClient,
    isAnswer,
  });
  await noteArrival(scope, {
    threadId,
    companyId,
    senderId: sender.id,
    mailAfterMs: MAIL_AFTER_MS,
  });
  const [[thread], addressees] = await Promise.all([
    selectThread(scope, { id: threadId, companyId }),
    selectAddressees(scope, { threadId }),
  ]);
  return { sender, thread: found(thread), addressees };
}

async function fillSlot(
  scope: CompanyScope,
  { sender, thread, addressees }: Slot,
  content: Partial<MessageContent> & Pick<Message, 'id' | 'text'>,
): Promise<Message> {
  const message: Message = {
    ...plainMessage,
    ...content,
    threadId: thread.id,
    seq: thread.lastSeq,
    rev: thread.rev,
    senderId: sender.id,
    senderName: sender.name,
    senderRole: sender.role,
    sentAt: toIso(thread.lastMessageAt),
    photoSize: content.photoUrl
      ? await selectPhotoSize(scope, content.photoUrl)
      : null,
  };
  const row = toMessageRow(message);
  await insertMessage(scope, row);
  // The sender's copy is only a receipt, so it goes last.
  const ids = idsOf(addressees);
  const audience = {
    userIds: [
      ...ids.filter(id => id !== sender.id),
      ...ids.filter(id => id === sender.id),
    ],
  };
  emit(scope, audience, { type: 'message.new', message });
  if (row.asksAcknowledgement && thread.kind === 'crew') {
    markChanged(scope, audience, 'notices');
  }
  await alertMembers(scope, thread, message, addressees);
  return message;
}

async function quoteFrom(
  caller: Caller,
  threadId: string,
  id: string,
): Promise<Message['replyTo']> {
  const row = await selectMessage(caller, id);
  return quoteOf(
    toMessage(found(row?.threadId === threadId ? row : null, 'replyToId')),
  );
}

export async function sendMessage(
  caller: Caller,
  id: string,
  threadId: string,
  body: BodyOf<typeof messagesRoutes.sendMessage>,
): Promise<Message> {
  const { userId, name, role, company } = caller;
  const slot = await takeSlot(caller, threadId, { id: userId, name, role });
  const seat = found(slot.addressees.find(one => one.userId === userId));
  const members = slot.addressees.filter(
    one => one === seat || one.standing === 'member',
  );
  const content = contentOf(body, caller.language);
  const closure = closureOf(
    members,
    slot.thread.kind,
    company.staffClientThreads,
  );
  if (closure) {
    throw new Refusal(closure);
  }
  if (content.notice && role !== 'manager') {
    throw new Refusal('forbidden');
  }
  if (!content.text && !content.photoUrl) {
    throw new Refusal('empty_message', { field: 'text' });
  }
  if (content.photoUrl) {
    const holder = { kind: PHOTO_HOLDER, holderId: id };
    await attachPhotos(caller, [content.photoUrl], holder);
  }
  const message = await fillSlot(caller, slot, {
    ...content,
    id,
    writtenAt: writtenAtOf(body, caller.now),
    replyTo: body.replyToId
      ? await quoteFrom(caller, threadId, body.replyToId)
      : null,
  });
  if (seat.standing === 'reader') {
    await updateSeats(caller, threadId, [userId], { standing: 'member' });
    await publishThread(caller, slot.thread);
  }
  return message;
}

interface WorkUpdatePost {
  /** The message that the work answers. */
  replyToId: string;
  /** Need not be in the thread. */
  sender: Sender;
  update: WorkUpdate;
  photoUrl?: string | null;
}

/** Tells a thread how the work that one of its messages asked for stands. */
export async function postWorkUpdate(
  scope: CompanyScope,
  { replyToId, sender, update: workUpdate, photoUrl = null }: WorkUpdatePost,
): Promise<Message> {
  const { threadId } = found(await selectMessage(scope, replyToId));
  const slot = await takeSlot(scope, threadId, sender, workUpdate);
  // Read again under the lock, in case it was being edited or deleted.
  const request = toMessage(found(await selectMessage(scope, replyToId)));
  const id = randomUUID();
  if (photoUrl) {
    await sharePhotos(scope, [photoUrl], { kind: PHOTO_HOLDER, holderId: id });
  }
  if (workUpdate.status === 'done') {
    // A client who reads only email has had the thread's one mail, which said "Scheduled".
    const clients = slot.addressees.filter(({ role }) => role === 'client');
    await updateSeats(scope, threadId, idsOf(clients), {
      mailDueAt: scope.now + MAIL_AFTER_MS,
    });
  }
  return fillSlot(scope, slot, {
    id,
    text: wordingOf(
      { text: '', phrase: null, workUpdate },
      readerOf(scope, 'en'),
    ),
    photoUrl,
    workUpdate,
    replyTo: quoteOf(request),
  });
}

import { number } from 'yup';
import { quickPhrases, type QuickPhrase } from '../rules/messages/phrases';
import {
  choice,
  digits,
  filledText,
  flag,
  instant,
  newId,
  paging,
  photoUrl,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import type { RefusalDetails } from './refusal';
import { replies, route, type Page, type Role } from './route';
import { threadsRoutes, type Thread } from './threads.contract';

/** The message that another one answers. It follows that message's edits and deletion. */
export interface Quote {
  id: string;
  seq: number;
  senderId: string;
  senderName: string;
  /** Its first lines. */
  text: string;
  phrase: QuickPhrase | null;
  hasPhoto: boolean;
  isDeleted: boolean;
}

export interface Acknowledgement {
  userId: string;
  at: string;
}

export interface Notice {
  spanishText: string | null;
  asksAcknowledgement: boolean;
  /** Editing the notice empties this, since what people agreed to has changed. */
  acknowledgements: Acknowledgement[];
}

/** Where the work that answers a client's message stands. The server writes these. */
export interface WorkUpdate {
  status: 'scheduled' | 'done' | 'carried_over' | 'cancelled';
  /** When the shift starts, or when the work was done. Null while no shift is planned. */
  at: string | null;
  /** Where the work is, such as an area's name. */
  place: string;
}

export interface Message {
  id: string;
  threadId: string;
  /** 1, 2, 3… within the thread. */
  seq: number;
  /** The thread's revision at which this message last changed. */
  rev: number;
  senderId: string;
  senderName: string;
  senderRole: Role;
  /** In the sender's language. `wordingOf` gives it in a reader's. */
  text: string;
  photoUrl: string | null;
  photoSize: { width: number; height: number } | null;
  phrase: QuickPhrase | null;
  urgent: boolean;
  replyTo: Quote | null;
  notice: Notice | null;
  workUpdate: WorkUpdate | null;
  sentAt: string;
  /** Only for one that waited on a phone for over 10 minutes. */
  writtenAt: string | null;
  editedAt: string | null;
  /** A deleted message keeps its place and nothing else. */
  deletedAt: string | null;
}

export interface MessagePage extends Page<Message> {
  /** The thread's revision and last `seq` just before the page was read. */
  rev: number;
  lastSeq: number;
}

export interface SearchHit {
  message: Message;
  thread: Thread;
}

export interface PendingNotice {
  siteId: string;
  message: Message;
}

export type MessageFrame =
  | { type: 'message.new'; message: Message }
  /** Edited, deleted or acknowledged. */
  | { type: 'message.changed'; message: Message }
  | {
      type: 'message.rejected';
      id: string | null;
      /** What the same request would have got over HTTP. */
      status: number;
      code: string;
      message: string;
      details?: RefusalDetails;
    }
  | { type: 'thread.updated'; thread: Thread }
  /** The reader may no longer see this thread. */
  | { type: 'thread.removed'; threadId: string }
  | { type: 'read'; threadId: string; userId: string; seq: number }
  | { type: 'typing'; threadId: string; userId: string; name: string };

const newMessage = {
  id: newId(),
  text: text(limits.noteLength),
  photoUrl: photoUrl().nullable(),
  phrase: choice(quickPhrases),
  urgent: flag(),
  replyToId: reference(),
  // Both are by the phone's clock, so only the wait between them is believed.
  writtenAt: instant(),
  sentAt: instant(),
  queued: flag(),
  notice: shape({
    spanishText: filledText(limits.noteLength),
    asksAcknowledgement: flag(),
  }).optional(),
};

/** What an app may send over the socket, by `type`. */
export const appFrames = {
  'message.send': shape({
    ...newMessage,
    id: newId().required(),
    threadId: reference().required(),
  }),
  typing: shape({ threadId: reference().required() }),
};

export const messagesRoutes = {
  ...threadsRoutes,
  listMessages: route({
    method: 'GET',
    path: '/threads/:id/messages',
    summary:
      'Messages, oldest first: those `after` or `before` a seq, those changed after a rev, or else the newest. The cursor goes on in the same direction.',
    access: 'signedIn',
    query: shape({
      ...paging,
      after: digits(),
      before: digits(),
      changedAfter: digits(),
    }),
    reply: replies<MessagePage>(),
  }),
  sendMessage: route({
    method: 'POST',
    path: '/threads/:id/messages',
    summary:
      'Send text, a photo or a quick phrase. Only a manager can send a notice. A manager who was only reading the thread joins it.',
    access: 'signedIn',
    body: shape(newMessage),
    reply: replies<Message>(),
    status: 201,
  }),
  sendToAddress: route({
    method: 'POST',
    path: '/messages',
    summary:
      "Send `to` one person, a site's crew or, for a client, the company. It starts that thread if need be.",
    access: 'signedIn',
    body: shape({
      ...newMessage,
      to: shape({
        userId: reference(),
        siteId: reference(),
        company: flag(),
      }).required(),
    }),
    reply: replies<Message>(),
    status: 201,
  }),
  markRead: route({
    method: 'POST',
    path: '/threads/:id/read',
    summary: "Move the caller's read position forward.",
    access: 'signedIn',
    body: shape({ seq: number().integer().min(0).max(2e9).required() }),
    reply: replies<Thread>(),
  }),
  searchMessages: route({
    method: 'GET',
    path: '/messages',
    summary:
      "Messages in the caller's threads with words that start as those typed do, ignoring case and accents. Newest first.",
    access: 'signedIn',
    query: shape({
      ...paging,
      search: filledText().required(),
      threadId: reference(),
    }),
    reply: replies<Page<SearchHit>>(),
  }),
  editMessage: route({
    method: 'PATCH',
    path: '/messages/:id',
    summary: "Reword one's own message, within 15 minutes.",
    access: 'signedIn',
    body: shape({
      text: text(limits.noteLength).defined(),
      spanishText: filledText(limits.noteLength).nullable(),
    }),
    reply: replies<Message>(),
  }),
  deleteMessage: route({
    method: 'DELETE',
    path: '/messages/:id',
    summary: "Delete one's own message, within 15 minutes. A marker stays.",
    access: 'signedIn',
    reply: replies<Message>(),
  }),
  acknowledgeNotice: route({
    method: 'POST',
    path: '/messages/:id/acknowledge',
    summary:
      'Acknowledge a notice. Doing so again changes nothing, and nor does doing so with the `wordedAt` of an earlier wording.',
    access: 'signedIn',
    body: shape({ wordedAt: instant() }),
    reply: replies<Message>(),
  }),
  listPendingNotices: route({
    method: 'GET',
    path: '/notices/pending',
    summary:
      "Notices of the last 90 days, in the caller's crew threads, that they have not acknowledged. Newest first.",
    access: 'employee',
    query: shape({ ...paging, siteId: reference() }),
    reply: replies<Page<PendingNotice>>(),
  }),
};

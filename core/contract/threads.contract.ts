import { array } from 'yup';
import {
  choice,
  filledText,
  flag,
  newId,
  paging,
  reference,
  shape,
  text,
} from './fields';
import type { Message } from './messages.contract';
import { replies, route, type Page, type Role } from './route';

export const MOST_GROUP_MEMBERS = 200;

/**
 * `company` is one client with every manager. `crew` is every manager with
 * the people scheduled at one site. The server keeps the members of both.
 */
export type ThreadKind = 'direct' | 'group' | 'company' | 'crew';

export const threadFilters = ['unread', 'waiting', 'clients', 'crew'] as const;
export type ThreadFilter = (typeof threadFilters)[number];

/** Why nothing can be sent in a thread. Each is also the code of the refusal. */
export type ThreadClosure = 'nobody_else_here' | 'needs_manager';

export interface ThreadMember {
  id: string;
  name: string;
  role: Role;
  readSeq: number;
  /** Messages up to this one were sent before they joined. */
  joinedSeq: number;
}

/** Names a thread of which there can be only one, whether or not it has been started. */
export type ThreadAddress =
  { userId: string } | { siteId: string } | { company: true };

/** A thread as one person sees it. */
export interface Thread {
  id: string;
  companyId: string;
  kind: ThreadKind;
  /** Null for a group, and for a thread that is between other people. */
  address: ThreadAddress | null;
  /** A group's name or a crew's site. `titleOf` names any thread. */
  name: string | null;
  siteId: string | null;
  /** Set when a client is or was in the thread. Every manager can then read it. */
  customerId: string | null;
  customerName: string | null;
  memberIds: string[];
  members: ThreadMember[];
  /** Someone whom a direct or company thread was with, and who has gone. */
  formerNames: string[];
  lastMessage: Message | null;
  /** When the thread was started, until it has a message. */
  lastMessageAt: string;
  /** When a client wrote the first message that nobody has answered. */
  waitingSince: string | null;
  closure: ThreadClosure | null;
  /** False for a manager who reads a client's thread without being in it. */
  isMember: boolean;
  mayLeave: boolean;
  /** Whether the viewer may rename it and add people. */
  mayEdit: boolean;
  /** Whether the viewer may remove other people. */
  mayRemoveMembers: boolean;
  muted: boolean;
  readSeq: number;
  unreadCount: number;
}

export interface ThreadCounts {
  /** Unread messages, leaving out muted threads. */
  unread: number;
  /** Threads in which a client waits for a reply. Always 0 for a client. */
  waiting: number;
}

export interface Recipient {
  id: string;
  name: string;
  role: Role;
  customerId: string | null;
  customerName: string | null;
}

export interface Crew {
  siteId: string;
  name: string;
}

const memberIds = array(reference().required()).min(1).max(MOST_GROUP_MEMBERS);

export const threadsRoutes = {
  listThreads: route({
    method: 'GET',
    path: '/threads',
    summary:
      "The caller's threads, latest first. A manager also gets every thread with a client.",
    access: 'signedIn',
    query: shape({ ...paging, filter: choice(threadFilters) }),
    reply: replies<Page<Thread>>(),
  }),
  countThreads: route({
    method: 'GET',
    path: '/threads/counts',
    summary: 'Unread messages, and clients waiting for a reply.',
    access: 'signedIn',
    reply: replies<ThreadCounts>(),
  }),
  listRecipients: route({
    method: 'GET',
    path: '/threads/recipients',
    summary: 'Those whom the caller may write to, by name.',
    access: 'signedIn',
    query: shape({ ...paging, search: text() }),
    reply: replies<Page<Recipient>>(),
  }),
  listCrews: route({
    method: 'GET',
    path: '/threads/crews',
    summary: 'The sites whose crew the caller may write to, by name.',
    access: 'employee',
    query: shape({ ...paging, search: text() }),
    reply: replies<Page<Crew>>(),
  }),
  startThread: route({
    method: 'POST',
    path: '/threads',
    summary:
      "Start a thread with `memberIds` (one person and no name make it direct), with a site's crew, or, for a client, with the company. One that exists already answers 200.",
    access: 'signedIn',
    body: shape({
      id: newId(),
      memberIds,
      name: filledText(),
      siteId: reference(),
      toCompany: flag(),
    }),
    reply: replies<Thread>(),
    status: 201,
  }),
  getThread: route({
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread.',
    access: 'signedIn',
    reply: replies<Thread>(),
  }),
  editThread: route({
    method: 'PATCH',
    path: '/threads/:id',
    summary: 'Rename a group, or mute a thread for oneself.',
    access: 'signedIn',
    body: shape({ name: filledText().nullable(), muted: flag() }),
    reply: replies<Thread>(),
  }),
  addThreadMembers: route({
    method: 'POST',
    path: '/threads/:id/members',
    summary: 'Add people to a group. They can read its history.',
    access: 'signedIn',
    body: shape({ memberIds: memberIds.required() }),
    reply: replies<Thread>(),
  }),
  removeThreadMember: route({
    method: 'DELETE',
    path: '/threads/:id/members/:userId',
    summary:
      'Leave a thread, or, as a manager or the person who started a group, remove someone from it.',
    access: 'signedIn',
    reply: replies<void>(),
    status: 204,
  }),
  joinThread: route({
    method: 'POST',
    path: '/threads/:id/join',
    summary: 'Join a thread that holds a client.',
    access: 'manager',
    reply: replies<Thread>(),
  }),
  markAnswered: route({
    method: 'POST',
    path: '/threads/:id/answered',
    summary:
      'Take a thread off the waiting list without writing, as after a thank-you or a phone call.',
    access: 'manager',
    reply: replies<Thread>(),
  }),
};

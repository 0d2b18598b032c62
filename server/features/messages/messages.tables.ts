import type { Role } from '../../../core/contract/route';
import type { ThreadKind } from '../../../core/contract/threads.contract';
import type { Bit } from '../../services/database/tables';

/** Every write to a thread, its seats or its messages takes this row's lock first. */
export interface ThreadRow {
  id: string;
  companyId: string;
  kind: ThreadKind;
  /** What makes a direct, company or crew thread the only one of its kind. */
  uniqueKey: string | null;
  name: string | null;
  siteId: string | null;
  customerId: string | null;
  startedBy: string;
  /** Stands for the thread in `messageStems`, in a sixth of an id's space. */
  searchKey: number;
  lastSeq: number;
  rev: number;
  lastMessageAt: number;
  waitingSince: number | null;
}

/** In `mailDueAt`: the mail has gone, and no other follows until the thread is read. */
export const ALREADY_MAILED = 0;

/** One person's place in one thread. */
export interface SeatRow {
  threadId: string;
  userId: string;
  /**
   * A `reader` is a manager who sees a client's thread without being in it.
   * A `former` seat gives no access, and only keeps a party's name on the thread.
   */
  standing: 'member' | 'reader' | 'former';
  /** One of the people whom a direct or company thread is between. */
  isParty: Bit;
  muted: Bit;
  joinedSeq: number;
  readSeq: number;
  unreadCount: number;
  /** The thread's, copied so that one index gives a person's list in order. */
  lastMessageAt: number;
  mailDueAt: number | null;
}

export interface MessageRow {
  id: string;
  threadId: string;
  seq: number;
  rev: number;
  senderId: string;
  senderName: string;
  senderRole: Role;
  text: string;
  /** Its words in every language, folded, each after a space. */
  searchText: string;
  /** JSON of the fields that a plain message lacks. */
  extras: string | null;
  replyToSeq: number | null;
  asksAcknowledgement: Bit;
  /** Its words may still be missing from `messageStems`. */
  unindexed: Bit;
  sentAt: number;
}

export interface StemRow {
  companyKey: number;
  searchKey: number;
  stem: string;
  sentAt: number;
  seq: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    threads: ThreadRow;
    seats: SeatRow;
    messages: MessageRow;
    messageStems: StemRow;
  }
}

import type {
  Message,
  MessagePage,
  messagesRoutes,
  PendingNotice,
} from '../../../core/contract/messages.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { Thread } from '../../../core/contract/threads.contract';
import { DAY_MS } from '../../../core/rules/durations';
import { mapPage, pageSizeOf } from '../../services/database/paging';
import { emit } from '../../services/events/audience';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { toMessage } from './message-row';
import {
  countUnread,
  selectAfter,
  selectBefore,
  selectChangedAfter,
  selectMessage,
  selectPendingNotices,
} from './messages.queries';
import { idsOf } from './seating.service';
import { selectAudience, updateSeats } from './seats.queries';
import { enterThread, getThread } from './thread-view.service';
import { selectSeatedThread, selectThread } from './threads.queries';

const NOTICE_WAITS_MS = 90 * DAY_MS;

export async function listMessages(
  caller: Caller,
  threadId: string,
  query: QueryOf<typeof messagesRoutes.listMessages>,
): Promise<MessagePage> {
  const { after, before, changedAfter, cursor } = query;
  if ([after, before, changedAfter].filter(Boolean).length > 1) {
    throw new Refusal('one_direction_only');
  }
  if (cursor && !/^\d{1,9}$/.test(cursor)) {
    throw new Refusal('bad_cursor', { field: 'cursor' });
  }
  const { rev, lastSeq } = found(await selectSeatedThread(caller, threadId));
  const size = pageSizeOf(query);
  const from = Number(cursor || after || before || changedAfter || lastSeq + 1);
  const select = changedAfter
    ? selectChangedAfter
    : after
      ? selectAfter
      : selectBefore;
  const rows = await select(caller, { threadId, from, size: size + 1 });
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows
      .slice(0, size)
      .sort((a, b) => a.seq - b.seq)
      .map(toMessage),
    nextCursor: last ? String(changedAfter ? last.rev : last.seq) : null,
    rev,
    lastSeq,
  };
}

export interface MessageInContext {
  message: Message;
  /** The customer whose thread it is in, if any. */
  customerId: string | null;
}

export async function findMessage(
  caller: Caller,
  id: string,
): Promise<MessageInContext | undefined> {
  const row = await selectMessage(caller, id);
  const thread = row && (await selectSeatedThread(caller, row.threadId));
  return thread && { message: toMessage(row), customerId: thread.customerId };
}

export async function readMessage(
  caller: Caller,
  id: string,
): Promise<MessageInContext> {
  return found(await findMessage(caller, id));
}

/** Whose thread a message is in now. A contact who changes customer takes some threads along. */
export async function customerIdOfMessage(
  scope: CompanyScope,
  messageId: string,
): Promise<string | null> {
  const { threadId: id } = found(await selectMessage(scope, messageId));
  const [thread] = await selectThread(scope, {
    id,
    companyId: scope.companyId,
  });
  return found(thread).customerId;
}

export async function markRead(
  caller: Caller,
  threadId: string,
  claimedSeq: number,
): Promise<Thread> {
  const { userId } = caller;
  const seated = await enterThread(caller, threadId);
  const seq = Math.min(claimedSeq, seated.lastSeq);
  if (seq > seated.readSeq) {
    const unreadCount = await countUnread(caller, { ...seated, readSeq: seq });
    await updateSeats(caller, threadId, [userId], {
      readSeq: seq,
      unreadCount,
      mailDueAt: unreadCount > 0 ? seated.mailDueAt : null,
    });
    const userIds =
      seated.standing === 'member'
        ? idsOf(await selectAudience(caller, { threadId }))
        : [userId];
    emit(caller, { userIds }, { type: 'read', threadId, userId, seq });
  }
  return getThread(caller, threadId);
}

export async function relayTyping(
  caller: Caller,
  threadId: string,
): Promise<void> {
  const { userId, name } = caller;
  const seats = await selectAudience(caller, { threadId });
  const own = found(seats.find(seat => seat.userId === userId));
  if (own.standing === 'member') {
    const userIds = idsOf(seats.filter(seat => seat !== own));
    emit(caller, { userIds }, { type: 'typing', threadId, userId, name });
  }
}

export async function listPendingNotices(
  caller: Caller,
  query: QueryOf<typeof messagesRoutes.listPendingNotices>,
): Promise<Page<PendingNotice>> {
  if (caller.role === 'manager') {
    return { items: [], nextCursor: null };
  }
  return mapPage(
    await selectPendingNotices(caller, query, caller.now - NOTICE_WAITS_MS),
    row => ({ siteId: row.siteId, message: toMessage(row) }),
  );
}

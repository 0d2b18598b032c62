import { sql, type SelectQueryBuilder } from 'kysely';
import type { messagesRoutes } from '../../../core/contract/messages.contract';
import { idOfPhoto } from '../../../core/contract/photos.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope, Work } from '../../services/work';
import type { MessageRow, SeatRow } from './messages.tables';

type ReadPosition = Pick<SeatRow, 'threadId' | 'userId' | 'readSeq'>;

export const insertMessage = preparedWrite((db, row: MessageRow) =>
  db.insertInto('messages').values(row),
);

export async function updateMessage(
  { db }: CompanyScope,
  { id, ...row }: MessageRow,
): Promise<void> {
  await db.updateTable('messages').set(row).where('id', '=', id).execute();
}

export function selectMessage(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<MessageRow | undefined> {
  return db
    .selectFrom('messages')
    .innerJoin('threads', 'threads.id', 'messages.threadId')
    .selectAll('messages')
    .where('messages.id', '=', id)
    .where('threads.companyId', '=', companyId)
    .executeTakeFirst();
}

export function selectLastMessages(
  { db }: CompanyScope,
  threadIds: readonly string[],
): Promise<MessageRow[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where(
      'id',
      'in',
      db
        .selectFrom('threads')
        .where('threads.id', 'in', threadIds)
        .select(eb =>
          eb
            .selectFrom('messages as last')
            .select('last.id')
            .whereRef('last.threadId', '=', 'threads.id')
            .whereRef('last.seq', '=', 'threads.lastSeq')
            .as('id'),
        ),
    )
    .execute();
}

export function selectPhotoSize(
  { db }: CompanyScope,
  url: string,
): Promise<{ width: number; height: number }> {
  return db
    .selectFrom('photos')
    .select(['width', 'height'])
    .where('id', '=', idOfPhoto(url))
    .executeTakeFirstOrThrow();
}

export interface Stretch {
  threadId: string;
  /** Not itself included. */
  from: number;
  size: number;
}

function stretchBy(
  column: 'seq' | 'rev',
  direction: 'asc' | 'desc',
): (work: Work, stretch: Stretch) => Promise<MessageRow[]> {
  return prepared((db, { threadId, from, size }: Stretch) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where('threadId', '=', threadId)
      .where(column, direction === 'asc' ? '>' : '<', from)
      .orderBy(column, direction)
      .limit(size),
  );
}

export const selectAfter = stretchBy('seq', 'asc');
export const selectBefore = stretchBy('seq', 'desc');
export const selectChangedAfter = stretchBy('rev', 'asc');

export function selectReplies(
  { db }: CompanyScope,
  { threadId, seq }: Pick<MessageRow, 'threadId' | 'seq'>,
): Promise<MessageRow[]> {
  return db
    .selectFrom('messages')
    .selectAll()
    .where('threadId', '=', threadId)
    .where('seq', '>', seq)
    .where('replyToSeq', '=', seq)
    .orderBy('seq')
    .execute();
}

function unreadMessages(
  { db }: CompanyScope,
  { threadId, userId, readSeq }: ReadPosition,
): SelectQueryBuilder<Tables, 'messages', object> {
  return db
    .selectFrom('messages')
    .where('threadId', '=', threadId)
    .where('seq', '>', readSeq)
    .where('senderId', '!=', userId);
}

export async function countUnread(
  scope: CompanyScope,
  position: ReadPosition,
): Promise<number> {
  const { total } = await unreadMessages(scope, position)
    .select(sql<number>`count(*)`.as('total'))
    .executeTakeFirstOrThrow();
  return total;
}

export function selectFirstUnread(
  scope: CompanyScope,
  position: ReadPosition,
  most: number,
): Promise<MessageRow[]> {
  return unreadMessages(scope, position)
    .selectAll()
    .orderBy('seq')
    .limit(most)
    .execute();
}

export function selectPendingNotices(
  { db, userId }: Caller,
  { siteId, ...paging }: QueryOf<typeof messagesRoutes.listPendingNotices>,
  since: number,
): Promise<Page<MessageRow & { siteId: string }>> {
  const notices = db
    .selectFrom('seats')
    .innerJoin('threads', 'threads.id', 'seats.threadId')
    .innerJoin('messages', 'messages.threadId', 'threads.id')
    .selectAll('messages')
    .select(eb => eb.ref('threads.siteId').$notNull().as('siteId'))
    .where('seats.userId', '=', userId)
    .where('threads.kind', '=', 'crew')
    .where('messages.asksAcknowledgement', '>', sql.lit(0))
    .where('messages.sentAt', '>=', since)
    .where('messages.senderId', '!=', userId)
    .where('messages.extras', 'not like', `%"userId":"${userId}"%`);
  return readPage(
    siteId ? notices.where('threads.siteId', '=', siteId) : notices,
    paging,
    {
      by: { 'messages.sentAt': 'integer', 'messages.id': 'text' },
      direction: 'desc',
    },
  );
}

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  ThreadCounts,
  threadsRoutes,
} from '../../../core/contract/threads.contract';
import { readPage } from '../../services/database/paging';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { Db, Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { SeatRow, ThreadRow } from './messages.tables';

export type SeatedThread = ThreadRow & SeatRow;

interface ThreadKey {
  id: string;
  companyId: string;
}

function seatedThreads(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'seats' | 'threads', SeatedThread> {
  return db
    .selectFrom('seats')
    .innerJoin('threads', 'threads.id', 'seats.threadId')
    .selectAll(['threads', 'seats'])
    .where('seats.userId', '=', userId)
    .where('seats.standing', '!=', 'former');
}

const oneSeatedThread = prepared(
  (db, { id, userId }: { id: string; userId: string }) =>
    seatedThreads(db, userId).where('seats.threadId', '=', id),
);

/** The thread with the caller's seat in it, if they may see it. */
export async function selectSeatedThread(
  caller: Caller,
  id: string,
): Promise<SeatedThread | undefined> {
  return (await oneSeatedThread(caller, { id, userId: caller.userId }))[0];
}

export function selectSeatedThreads(
  { db, userId }: Caller,
  ids: readonly string[],
): Promise<SeatedThread[]> {
  return seatedThreads(db, userId).where('seats.threadId', 'in', ids).execute();
}

export function selectThreadPage(
  { db, userId }: Caller,
  { filter, ...paging }: QueryOf<typeof threadsRoutes.listThreads>,
): Promise<Page<SeatedThread>> {
  const all = seatedThreads(db, userId);
  const filtered = {
    all: () => all,
    unread: () => all.where('seats.unreadCount', '>', 0),
    clients: () => all.where('threads.customerId', 'is not', null),
    crew: () => all.where('threads.customerId', 'is', null),
    waiting: () => all.where('threads.waitingSince', 'is not', null),
  };
  return readPage(filtered[filter ?? 'all'](), paging, {
    by: { 'seats.lastMessageAt': 'integer', 'seats.threadId': 'text' },
    direction: 'desc',
  });
}

const counts = prepared(
  (db, { userId, companyId }: { userId: string; companyId: string }) =>
    db.selectNoFrom(eb => [
      eb
        .selectFrom('seats')
        .where('userId', '=', userId)
        .where('standing', '!=', 'former')
        .where('muted', '=', 0)
        .select(sql<number>`coalesce(sum("unreadCount"), 0)`.as('total'))
        .as('unread'),
      eb
        .selectFrom('threads')
        .innerJoin('seats', 'seats.threadId', 'threads.id')
        .where('threads.companyId', '=', companyId)
        .where('threads.waitingSince', '>', sql.lit(0))
        .where('seats.userId', '=', userId)
        .where('seats.standing', '!=', 'former')
        .select(sql<number>`count(*)`.as('total'))
        .as('waiting'),
    ]),
);

export async function selectCounts(caller: Caller): Promise<ThreadCounts> {
  const { userId, companyId, role } = caller;
  const [row] = await counts(caller, { userId, companyId });
  return {
    unread: row?.unread ?? 0,
    waiting: role === 'client' ? 0 : (row?.waiting ?? 0),
  };
}

export const selectThread = prepared((db, { id, companyId }: ThreadKey) =>
  db
    .selectFrom('threads')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId),
);

const touchThread = prepared((db, { id, companyId }: ThreadKey) =>
  db
    .updateTable('threads')
    .set(eb => ({ rev: eb.ref('rev') }))
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .returningAll(),
);

export async function lockThread(
  scope: CompanyScope,
  id: string,
): Promise<ThreadRow | undefined> {
  return (await touchThread(scope, { id, companyId: scope.companyId }))[0];
}

/** Locks the thread and takes its next `seq` and `rev` for a new message. */
export const advanceThread = preparedWrite(
  (
    db,
    args: ThreadKey & { now: number; isFromClient: number; isAnswer: number },
  ) => {
    // A server whose clock lags must not date a message before the last one.
    const sentAt = sql<number>`case when "lastMessageAt" > ${args.now} then "lastMessageAt" else ${args.now} end`;
    return db
      .updateTable('threads')
      .set({
        lastSeq: sql`"lastSeq" + 1`,
        rev: sql`"rev" + 1`,
        lastMessageAt: sentAt,
        waitingSince: sql`case when ${args.isFromClient} = 1 then coalesce("waitingSince", ${sentAt}) when ${args.isAnswer} = 0 then "waitingSince" end`,
      })
      .where('id', '=', args.id)
      .where('companyId', '=', args.companyId);
  },
);

/** False when a thread with that unique key exists already. */
export async function insertThread(
  { db }: CompanyScope,
  row: ThreadRow,
): Promise<boolean> {
  const inserted = await db
    .insertInto('threads')
    .values(row)
    .onConflict(conflict => conflict.column('uniqueKey').doNothing())
    .returning('id')
    .execute();
  return inserted.length > 0;
}

export function lockThreadByKey(
  { db, companyId }: CompanyScope,
  uniqueKey: string,
): Promise<ThreadRow | undefined> {
  return db
    .updateTable('threads')
    .set(eb => ({ rev: eb.ref('rev') }))
    .where('uniqueKey', '=', uniqueKey)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirst();
}

export function updateThread(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<ThreadRow>,
): Promise<ThreadRow> {
  return db
    .updateTable('threads')
    .set(changes)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function selectCrewSiteIds({
  db,
  companyId,
}: CompanyScope): Promise<string[]> {
  const crews = await db
    .selectFrom('threads')
    .select('siteId')
    .where('companyId', '=', companyId)
    .where('kind', '=', 'crew')
    .execute();
  return crews.flatMap(({ siteId }) => siteId ?? []);
}

export async function selectCustomerNames(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const customers = ids.length
    ? await db
        .selectFrom('customers')
        .select(['id', 'name'])
        .where('companyId', '=', companyId)
        .where('id', 'in', ids)
        .execute()
    : [];
  return new Map(customers.map(({ id, name }) => [id, name]));
}

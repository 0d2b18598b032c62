import { sql, type RawBuilder } from 'kysely';
import type { Caller, CompanyScope } from '../../services/work';
import type { MessageRow, StemRow, ThreadRow } from './messages.tables';
import { stemsOf, stemToLookUp } from './stems';

const SAMPLED_PAGES = 5;

export async function insertStems(
  { db }: CompanyScope,
  { searchKey }: ThreadRow,
  { searchText, sentAt, seq }: MessageRow,
): Promise<void> {
  const stems = stemsOf(searchText);
  if (stems.length === 0) {
    return;
  }
  // Padded to a power of two, so that a dozen prepared statements serve every length.
  const slots = Array.from(
    { length: 2 ** Math.ceil(Math.log2(stems.length)) },
    (_, at) => stems[at] ?? null,
  );
  await sql`
    insert into "messageStems" ("searchKey", "stem", "sentAt", "seq")
    select ${searchKey}, "column1", ${sentAt}, ${seq}
    from (values (${sql.join(slots, sql`), (`)})) as "stems"
    where "column1" is not null
    on conflict do nothing`.execute(db);
}

export async function deleteStems(
  { db }: CompanyScope,
  { searchKey }: ThreadRow,
  { searchText, sentAt, seq }: MessageRow,
): Promise<void> {
  const stems = stemsOf(searchText);
  if (stems.length > 0) {
    await db
      .deleteFrom('messageStems')
      .where('searchKey', '=', searchKey)
      .where('stem', 'in', stems)
      .where('sentAt', '=', sentAt)
      .where('seq', '=', seq)
      .execute();
  }
}

/** Hits are ordered by these three, descending. */
export type HitPosition = Omit<StemRow, 'stem'>;

export interface Search {
  /** Folded, and at least one. */
  words: string[];
  threadId?: string;
  before?: HitPosition;
  size: number;
}

interface ThreadWithHits {
  id: string;
  searchKey: number;
  newestHitAt: number;
}

/** One thread's hits, newest first, read straight off the index. */
function hitsIn(
  thread: { id: unknown; searchKey: unknown },
  { words, before }: Search,
  since: number,
): RawBuilder<unknown> {
  const longest = words.reduce((a, b) => (b.length > a.length ? b : a));
  const stem = stemToLookUp(longest);
  const unproven = words
    .filter(word => word !== stem)
    .map(word => sql`"searchText" like ${`% ${word}%`}`);
  const conditions = [
    sql`"hit"."searchKey" = ${thread.searchKey} and "hit"."stem" = ${stem} and "hit"."sentAt" >= ${since}`,
    before &&
      sql`"hit"."sentAt" <= ${before.sentAt} and ("hit"."sentAt", "hit"."searchKey", "hit"."seq") < (${before.sentAt}, ${before.searchKey}, ${before.seq})`,
    unproven.length > 0 &&
      sql`(select ${sql.join(unproven, sql` and `)} from "messages" where "threadId" = ${thread.id} and "seq" = "hit"."seq")`,
  ].filter(Boolean);
  return sql`from "messageStems" as "hit" where ${sql.join(conditions, sql` and `)}
    order by "hit"."sentAt" desc, "hit"."seq" desc`;
}

interface Recency {
  /** Only so many of the caller's latest threads. */
  latest: number;
  activeSince: number;
}

/** The threads with the newest hits. One without any has `newestHitAt` 0. */
function rankThreads(
  { db, userId }: Caller,
  search: Search,
  { latest, activeSince }: Recency,
): Promise<ThreadWithHits[]> {
  const thread = {
    id: sql.ref('own.id'),
    searchKey: sql.ref('own.searchKey'),
  };
  const newestHitAt = sql<number>`coalesce((select "hit"."sentAt" ${hitsIn(thread, search, 0)} limit 1), 0)`;
  const own = db
    .selectFrom('seats')
    .innerJoin('threads', 'threads.id', 'seats.threadId')
    .select(['threads.id', 'threads.searchKey'])
    .where('seats.userId', '=', userId)
    .where('seats.standing', '!=', 'former')
    .where('seats.lastMessageAt', '>=', activeSince)
    .$if(search.threadId !== undefined, seats =>
      seats.where('seats.threadId', '=', search.threadId ?? ''),
    )
    .orderBy('seats.lastMessageAt', 'desc')
    .limit(latest);
  return db
    .selectFrom(own.as('own'))
    .select(['own.id', 'own.searchKey', newestHitAt.as('newestHitAt')])
    .orderBy('newestHitAt', 'desc')
    .orderBy('own.searchKey', 'desc')
    .limit(search.size)
    .execute();
}

/** Once the latest threads fill a page, any that went quiet before its last hit can be skipped. */
async function selectThreadsWithHits(
  caller: Caller,
  search: Search,
): Promise<ThreadWithHits[]> {
  const sample = await rankThreads(caller, search, {
    latest: SAMPLED_PAGES * search.size,
    activeSince: 0,
  });
  const last = sample[search.size - 1];
  const threads = last
    ? await rankThreads(caller, search, {
        latest: Number.MAX_SAFE_INTEGER,
        activeSince: last.newestHitAt,
      })
    : sample;
  return threads.filter(({ newestHitAt }) => newestHitAt > 0);
}

/**
 * Looks up each thread's newest hit, then merges only the threads that can
 * reach the page. The cost follows the caller's threads, not their history.
 */
export async function selectHits(
  caller: Caller,
  search: Search,
): Promise<MessageRow[]> {
  const threads = await selectThreadsWithHits(caller, search);
  if (threads.length === 0) {
    return [];
  }
  const since = threads[search.size - 1]?.newestHitAt ?? 0;
  const perThread = threads.map(
    (thread, rank) => sql`select * from (
      select cast(${thread.id} as text) as "threadId", "hit".* ${hitsIn(thread, search, since)}
      limit ${search.size - rank}) as "top"`,
  );
  const { rows } = await sql<MessageRow>`
    select "messages".* from (
      select * from (${sql.join(perThread, sql` union all `)}) as "merged"
      order by "sentAt" desc, "searchKey" desc, "seq" desc limit ${search.size}
    ) as "page" cross join "messages"
    where "messages"."threadId" = "page"."threadId" and "messages"."seq" = "page"."seq"
    order by "page"."sentAt" desc, "page"."searchKey" desc, "page"."seq" desc`.execute(
    caller.db,
  );
  return rows;
}

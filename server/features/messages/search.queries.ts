import { sql, type RawBuilder } from 'kysely';
import type { Caller } from '../../services/work';
import type { MessageRow, StemRow } from './messages.tables';
import { companyKeyOf, stemToLookUp } from './stems';

/** A stem with this many hits is common, and is counted no further. */
const COMMON_STEM_HITS = 1_000;

/** Hits are ordered by these three, descending. */
export type HitPosition = Pick<StemRow, 'sentAt' | 'searchKey' | 'seq'>;

export interface Search {
  /** Folded, and at least one. */
  words: string[];
  threadId?: string;
  before?: HitPosition;
  size: number;
}

interface StemSearch extends Search {
  stem: string;
}

/** Which rows of the index to walk, and the id of the thread that a row is in. */
interface Reach {
  rows: RawBuilder<unknown>;
  threadId: unknown;
}

/** Of the words' stems, the one that leaves the fewest candidates to check. */
async function rarestStem(
  { db, companyId }: Caller,
  words: string[],
): Promise<string> {
  const [first = '', ...others] = new Set(words.map(stemToLookUp));
  if (others.length === 0) {
    return first;
  }
  const counts = [first, ...others].map(
    stem => sql`select cast(${stem} as text) as "stem", count(*) as "hits" from (
      select 1 from "messageStems" where "companyKey" = ${companyKeyOf(companyId)} and "stem" = ${stem}
      limit ${COMMON_STEM_HITS}) as "sample"`,
  );
  const { rows } = await sql<{ stem: string }>`
    ${sql.join(counts, sql` union all `)} order by "hits" limit 1`.execute(db);
  return rows[0]?.stem ?? first;
}

/** Hits, newest first, read straight off an index. */
function hitsIn(
  { rows, threadId }: Reach,
  { stem, words, before }: StemSearch,
): RawBuilder<unknown> {
  const unproven = words
    .filter(word => word !== stem)
    .map(word => sql`"searchText" like ${`% ${word}%`}`);
  const conditions = [
    sql`${rows} and "hit"."stem" = ${stem}`,
    before &&
      sql`"hit"."sentAt" <= ${before.sentAt} and ("hit"."sentAt", "hit"."searchKey", "hit"."seq") < (${before.sentAt}, ${before.searchKey}, ${before.seq})`,
    unproven.length > 0 &&
      sql`(select ${sql.join(unproven, sql` and `)} from "messages" where "threadId" = ${threadId} and "seq" = "hit"."seq")`,
  ].filter(Boolean);
  return sql`from "messageStems" as "hit" where ${sql.join(conditions, sql` and `)}
    order by "hit"."sentAt" desc, "hit"."searchKey" desc, "hit"."seq" desc`;
}

function topHits(
  reach: Reach,
  search: StemSearch,
  count: number,
): RawBuilder<unknown> {
  return sql`select * from (
    select cast(${reach.threadId} as text) as "threadId", "hit".* ${hitsIn(reach, search)}
    limit ${count}) as "top"`;
}

/** For someone who sees a large share of the threads: the company's hits, less those of other threads. */
function acrossCompany(
  { companyId, userId }: Caller,
  search: StemSearch,
): RawBuilder<unknown>[] {
  const threadId = sql`(select "id" from "threads" where "searchKey" = "hit"."searchKey" and (
    select "standing" from "seats" where "threadId" = "threads"."id" and "userId" = ${userId}) != 'former')`;
  const rows = sql`"hit"."companyKey" = ${companyKeyOf(companyId)} and ${threadId} is not null`;
  return [topHits({ rows, threadId }, search, search.size)];
}

/** For someone with a few threads: looks up each one's newest hit, and keeps those that can reach the page. */
async function threadByThread(
  { db, userId }: Caller,
  search: StemSearch,
): Promise<RawBuilder<unknown>[]> {
  const within = (threadId: unknown, searchKey: unknown): Reach => ({
    rows: sql`"hit"."searchKey" = ${searchKey}`,
    threadId,
  });
  const own = within(sql.ref('threads.id'), sql.ref('threads.searchKey'));
  const newestHitAt = sql<number>`coalesce((select "hit"."sentAt" ${hitsIn(own, search)} limit 1), 0)`;
  const threads = await db
    .selectFrom('seats')
    .innerJoin('threads', 'threads.id', 'seats.threadId')
    .select(['threads.id', 'threads.searchKey', newestHitAt.as('newestHitAt')])
    .where('seats.userId', '=', userId)
    .where('seats.standing', '!=', 'former')
    .where(eb => eb.and({ 'seats.threadId': search.threadId }))
    .orderBy('newestHitAt', 'desc')
    .orderBy('threads.searchKey', 'desc')
    .limit(search.size)
    .execute();
  return threads
    .filter(thread => thread.newestHitAt > 0)
    .map(({ id, searchKey }, rank) =>
      topHits(within(id, searchKey), search, search.size - rank),
    );
}

/** The newest matches in the caller's threads, at a cost that does not follow their history. */
export async function selectHits(
  caller: Caller,
  asked: Search,
): Promise<MessageRow[]> {
  const search = { ...asked, stem: await rarestStem(caller, asked.words) };
  const candidates =
    caller.role === 'manager' && search.threadId === undefined
      ? acrossCompany(caller, search)
      : await threadByThread(caller, search);
  if (candidates.length === 0) {
    return [];
  }
  const { rows } = await sql<MessageRow>`
    select "messages".* from (
      select * from (${sql.join(candidates, sql` union all `)}) as "merged"
      order by "sentAt" desc, "searchKey" desc, "seq" desc limit ${search.size}
    ) as "page" cross join "messages"
    where "messages"."threadId" = "page"."threadId" and "messages"."seq" = "page"."seq"
    order by "page"."sentAt" desc, "page"."searchKey" desc, "page"."seq" desc`.execute(
    caller.db,
  );
  return rows;
}

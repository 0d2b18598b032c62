import { sql } from 'kysely';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { CompanyScope, Work } from '../../services/work';
import type { MessageRow, StemRow, ThreadRow } from './messages.tables';
import { stemsOf, type IndexedPart, type ThreadKeys } from './stems';

export const selectUnindexed = prepared((db, { most }: { most: number }) =>
  db
    .selectFrom('messages')
    .select('id')
    .where('unindexed', '>', sql.lit(0))
    .limit(most),
);

/** Locks these messages, and gives those that nobody else has indexed meanwhile. */
export function markIndexed(
  { db }: Work,
  ids: readonly string[],
): Promise<(IndexedPart & ThreadKeys)[]> {
  return db
    .updateTable('messages')
    .set({ unindexed: 0 })
    .where('id', 'in', ids)
    .where('unindexed', '=', 1)
    .returning(['searchText', 'sentAt', 'seq'])
    .returning(({ selectFrom }) => {
      const thread = selectFrom('threads').whereRef(
        'threads.id',
        '=',
        'messages.threadId',
      );
      return [
        thread.select('companyId').$asScalar().as('companyId'),
        thread.select('searchKey').$asScalar().as('searchKey'),
      ];
    })
    .execute();
}

export const insertStems = preparedWrite((db, { rows }: { rows: StemRow[] }) =>
  db
    .insertInto('messageStems')
    .values(rows)
    .onConflict(conflict => conflict.doNothing()),
);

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

import { sql, SqliteAdapter, type SqlBool } from 'kysely';
import {
  companyTable,
  index,
  optionalReference,
  primary,
  reference,
  required,
  type Schema,
} from './columns';

/** Holds only the rows in which `marker` is above zero, so most writes skip it. */
async function sparseIndex(
  db: Schema,
  table: string,
  columns: string[],
  marker: string,
): Promise<void> {
  await db.schema
    .createIndex(`${table}_with_${marker}`)
    .on(table)
    .columns(columns)
    .where(sql<SqlBool>`${sql.ref(marker)} > 0`)
    .execute();
}

export async function up(db: Schema): Promise<void> {
  // Otherwise SQLite keeps each row twice: in the table and in its key's index.
  const storedInKeyOrder =
    db.getExecutor().adapter instanceof SqliteAdapter
      ? sql`without rowid`
      : sql``;

  await companyTable(db, 'threads')
    .addColumn('kind', 'text', required)
    .addColumn('uniqueKey', 'text')
    .addColumn('name', 'text')
    .addColumn('siteId', 'text', optionalReference('sites'))
    .addColumn('customerId', 'text', optionalReference('customers'))
    .addColumn('startedBy', 'text', reference('users'))
    .addColumn('searchKey', 'bigint', required)
    .addColumn('lastSeq', 'integer', required)
    .addColumn('rev', 'integer', required)
    .addColumn('lastMessageAt', 'bigint', required)
    .addColumn('waitingSince', 'bigint')
    .execute();
  await index(db, 'threads', ['uniqueKey'], 'unique');
  await index(db, 'threads', ['companyId', 'kind']);
  await index(db, 'threads', ['searchKey'], 'unique');
  await sparseIndex(db, 'threads', ['companyId'], 'waitingSince');

  await db.schema
    .createTable('seats')
    .addColumn('threadId', 'text', reference('threads'))
    .addColumn('userId', 'text', reference('users'))
    .addColumn('standing', 'text', required)
    .addColumn('isParty', 'integer', required)
    .addColumn('muted', 'integer', required)
    .addColumn('joinedSeq', 'integer', required)
    .addColumn('readSeq', 'integer', required)
    .addColumn('unreadCount', 'integer', required)
    .addColumn('lastMessageAt', 'bigint', required)
    .addColumn('mailDueAt', 'bigint')
    .addPrimaryKeyConstraint('seats_key', ['threadId', 'userId'])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await index(db, 'seats', ['userId', 'lastMessageAt', 'threadId']);
  await sparseIndex(db, 'seats', ['mailDueAt'], 'mailDueAt');

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', primary)
    .addColumn('threadId', 'text', reference('threads'))
    .addColumn('seq', 'integer', required)
    .addColumn('rev', 'integer', required)
    .addColumn('senderId', 'text', reference('users'))
    .addColumn('senderName', 'text', required)
    .addColumn('senderRole', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('extras', 'text')
    .addColumn('replyToSeq', 'integer')
    .addColumn('asksAcknowledgement', 'integer', required)
    .addColumn('unindexed', 'integer', required)
    .addColumn('sentAt', 'bigint', required)
    .execute();
  await index(db, 'messages', ['threadId', 'seq'], 'unique');
  await index(db, 'messages', ['threadId', 'rev'], 'unique');
  await sparseIndex(
    db,
    'messages',
    ['threadId', 'sentAt'],
    'asksAcknowledgement',
  );
  await sparseIndex(db, 'messages', ['unindexed'], 'unindexed');

  await db.schema
    .createTable('messageStems')
    .addColumn('searchKey', 'bigint', required)
    .addColumn('stem', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('seq', 'integer', required)
    .addColumn('companyKey', 'integer', required)
    .addPrimaryKeyConstraint('messageStems_key', [
      'searchKey',
      'stem',
      'sentAt',
      'seq',
    ])
    .modifyEnd(storedInKeyOrder)
    .execute();
  await index(db, 'messageStems', [
    'companyKey',
    'stem',
    'sentAt',
    'searchKey',
    'seq',
  ]);
}

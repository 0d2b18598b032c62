import { companyTable, index, primary, required, type Schema } from './columns';

export async function up(db: Schema): Promise<void> {
  await db.schema
    .createTable('receipts')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('recordId', 'text')
    .execute();

  await db.schema
    .createTable('dueJobs')
    .addColumn('name', 'text', primary)
    .addColumn('nextRunAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('mails')
    .addColumn('id', 'text', primary)
    .addColumn('toAddress', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('nextAttemptAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'mails', ['nextAttemptAt']);

  await companyTable(db, 'auditEntries')
    .addColumn('actorId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('subjectId', 'text', required)
    .addColumn('at', 'bigint', required)
    .execute();
}

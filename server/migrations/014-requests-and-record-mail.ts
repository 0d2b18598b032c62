import type { Schema } from './columns';

export async function up(db: Schema): Promise<void> {
  for (const column of ['textEs', 'requestPhotoUrl']) {
    await db.schema
      .alterTable('oneOffItems')
      .addColumn(column, 'text')
      .execute();
  }
  await db.schema
    .createIndex('serviceLogs_mail_due')
    .on('serviceLogs')
    .columns(['companyId', 'mailDueAt'])
    .where('mailDueAt', 'is not', null)
    .execute();
}

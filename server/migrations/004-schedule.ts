import {
  companyTable,
  index,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'shifts')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('userId', 'text', reference('users'))
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('templateId', 'text')
    .addColumn('seriesId', 'text')
    .execute();
  await index(db, 'shifts', ['companyId', 'startAt', 'id']);
  await index(db, 'shifts', ['userId', 'startAt', 'siteId']);
  await index(db, 'shifts', ['siteId', 'startAt', 'userId']);
}

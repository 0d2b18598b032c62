import {
  companyTable,
  index,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'prospects')
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('archived', 'integer', required)
    .addColumn('bidStatus', 'text')
    .addColumn('monthlyPrice', 'text')
    .execute();
  await index(db, 'prospects', ['companyId', 'archived', 'sortName', 'id']);
  await index(db, 'prospects', [
    'companyId',
    'bidStatus',
    'archived',
    'sortName',
    'id',
  ]);

  await companyTable(db, 'walkthroughs')
    .addColumn('prospectId', 'text', reference('prospects'))
    .addColumn('areas', 'text', required)
    .addColumn('photoUrls', 'text', required)
    .addColumn('notes', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'walkthroughs', ['companyId', 'createdAt', 'id']);
  await index(db, 'walkthroughs', [
    'companyId',
    'prospectId',
    'createdAt',
    'id',
  ]);

  await companyTable(db, 'bids')
    .addColumn('prospectId', 'text', reference('prospects'))
    .addColumn('walkthroughId', 'text', reference('walkthroughs'))
    .addColumn('areas', 'text', required)
    .addColumn('ratePerSqft', 'text', required)
    .addColumn('monthlyPrice', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await index(db, 'bids', ['companyId', 'createdAt', 'id']);
  await index(db, 'bids', ['companyId', 'prospectId', 'createdAt', 'id']);
  await index(db, 'bids', ['walkthroughId', 'companyId', 'createdAt', 'id']);
}

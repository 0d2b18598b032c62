import {
  companyTable,
  index,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'sites')
    .addColumn('customerId', 'text', reference('customers'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('radiusM', 'integer', required)
    .addColumn('archived', 'integer', required)
    .addColumn('sop', 'text', required)
    .execute();
  await index(db, 'sites', ['companyId', 'archived', 'sortName', 'id']);
  await index(db, 'sites', ['customerId']);
}

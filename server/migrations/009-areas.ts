import {
  companyTable,
  index,
  primary,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'areas')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('sqft', 'integer')
    .addColumn('qrCode', 'text', required)
    .addColumn('codeHash', 'text', required)
    .addColumn('removed', 'integer', required)
    .execute();
  await index(db, 'areas', ['siteId', 'removed', 'sortName', 'id']);
  await index(db, 'areas', ['companyId', 'removed', 'sortName', 'id']);
  await index(db, 'areas', ['codeHash'], 'unique');

  await db.schema
    .createTable('retiredCodes')
    .addColumn('codeHash', 'text', primary)
    .addColumn('areaId', 'text', reference('areas'))
    .addColumn('retiredAt', 'bigint', required)
    .execute();
}

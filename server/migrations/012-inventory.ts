import {
  companyTable,
  index,
  optionalReference,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'supplyItems')
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('unit', 'text', required)
    .addColumn('unitCost', 'text', required)
    .addColumn('archived', 'integer', required)
    .execute();
  await index(db, 'supplyItems', ['companyId', 'archived', 'sortName', 'id']);

  await companyTable(db, 'supplyOrders')
    .addColumn('number', 'integer', required)
    .addColumn('status', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('placedAt', 'bigint')
    .addColumn('receivedAt', 'bigint')
    .execute();
  await index(db, 'supplyOrders', ['companyId', 'number'], 'unique');
  await index(db, 'supplyOrders', ['companyId', 'status', 'number']);

  await db.schema
    .createTable('orderLines')
    .addColumn('orderId', 'text', reference('supplyOrders'))
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('itemId', 'text', reference('supplyItems'))
    .addColumn('thousandths', 'bigint', required)
    .addColumn('receivedThousandths', 'bigint')
    .addColumn('fixedCost', 'text')
    .addPrimaryKeyConstraint('orderLines_key', ['orderId', 'siteId', 'itemId'])
    .execute();

  await companyTable(db, 'supplyRequests')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('itemId', 'text', reference('supplyItems'))
    .addColumn('thousandths', 'bigint', required)
    .addColumn('requestedBy', 'text', reference('users'))
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('orderId', 'text', optionalReference('supplyOrders'))
    .addColumn('removed', 'integer', required)
    .execute();
  for (const filter of [[], ['status'], ['siteId'], ['requestedBy']]) {
    const columns = ['companyId', ...filter, 'requestedAt', 'id'];
    await index(db, 'supplyRequests', columns);
  }
  await index(db, 'supplyRequests', ['orderId']);

  await db.schema
    .createTable('stock')
    .addColumn('companyId', 'text', required)
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('itemId', 'text', reference('supplyItems'))
    .addColumn('thousandths', 'bigint', required)
    .addPrimaryKeyConstraint('stock_key', ['companyId', 'siteId', 'itemId'])
    .execute();

  await companyTable(db, 'reconciliations')
    .addColumn('number', 'integer', required)
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('countedBy', 'text', reference('users'))
    .addColumn('countedAt', 'bigint', required)
    .addColumn('undone', 'integer', required)
    .execute();
  await index(db, 'reconciliations', ['companyId', 'number'], 'unique');
  await index(db, 'reconciliations', ['companyId', 'siteId', 'number']);

  await db.schema
    .createTable('countLines')
    .addColumn('countId', 'text', reference('reconciliations'))
    .addColumn('itemId', 'text', reference('supplyItems'))
    .addColumn('expectedThousandths', 'bigint', required)
    .addColumn('countedThousandths', 'bigint', required)
    .addPrimaryKeyConstraint('countLines_key', ['countId', 'itemId'])
    .execute();
}

import {
  companyTable,
  index,
  optionalReference,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'serviceLogs')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('customerId', 'text', reference('customers'))
    .addColumn('areaId', 'text', optionalReference('areas'))
    .addColumn('areaName', 'text')
    .addColumn('userId', 'text', required)
    .addColumn('crew', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('typeEs', 'text')
    .addColumn('note', 'text', required)
    .addColumn('photoUrls', 'text', required)
    .addColumn('photoCount', 'integer', required)
    .addColumn('performedAt', 'bigint', required)
    .addColumn('stampedAt', 'bigint', required)
    .addColumn('visit', 'text')
    .addColumn('itemsDone', 'integer', required)
    .addColumn('itemsDue', 'integer', required)
    .addColumn('heldIn', 'text')
    .addColumn('mailDueAt', 'bigint')
    .execute();
  for (const column of ['companyId', 'siteId', 'userId', 'heldIn']) {
    await index(db, 'serviceLogs', [column, 'performedAt', 'id']);
  }

  await companyTable(db, 'logAnnotations')
    .addColumn('logId', 'text', reference('serviceLogs'))
    .addColumn('position', 'integer', required)
    .addColumn('userId', 'text', reference('users'))
    .addColumn('userName', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('visibleToClient', 'integer', required)
    .addColumn('stampedAt', 'bigint', required)
    .execute();
  await index(db, 'logAnnotations', ['logId', 'position']);

  await companyTable(db, 'serviceTypes')
    .addColumn('name', 'text', required)
    .addColumn('nameEs', 'text')
    .addColumn('sortName', 'text', required)
    .addColumn('removed', 'integer', required)
    .execute();
  await index(db, 'serviceTypes', ['companyId', 'sortName']);

  await companyTable(db, 'complaints')
    .addColumn('messageId', 'text', required)
    .addColumn('managerId', 'text', reference('users'))
    .addColumn('place', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('at', 'bigint')
    .addColumn('photoUrl', 'text')
    .addColumn('updateId', 'text')
    .execute();
  await index(db, 'complaints', ['messageId']);
}

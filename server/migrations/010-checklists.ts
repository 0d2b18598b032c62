import {
  companyTable,
  index,
  optionalReference,
  primary,
  reference,
  required,
  type Schema,
} from './columns';

async function createTemplates(db: Schema): Promise<void> {
  await companyTable(db, 'templates')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('isDefault', 'integer', required)
    .addColumn('removed', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('versionId', 'text', required)
    .addColumn('itemCount', 'integer', required)
    .addColumn('dueCounts', 'text', required)
    .execute();
  await index(db, 'templates', ['siteId', 'removed', 'sortName', 'id']);
  await index(db, 'templates', ['companyId', 'removed', 'sortName', 'id']);

  await companyTable(db, 'templateVersions')
    .addColumn('templateId', 'text', reference('templates'))
    .addColumn('number', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('replacedAt', 'bigint')
    .addColumn('items', 'text', required)
    .execute();
  await index(db, 'templateVersions', ['templateId', 'number'], 'unique');
}

async function createVisits(db: Schema): Promise<void> {
  await companyTable(db, 'visits')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('templateId', 'text', optionalReference('templates'))
    .addColumn('templateName', 'text')
    .addColumn('versionId', 'text')
    .addColumn('byDefault', 'integer', required)
    .addColumn('workday', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('startedAt', 'bigint', required)
    .addColumn('endedAt', 'bigint')
    .addColumn('lastActivityAt', 'bigint')
    .addColumn('total', 'integer', required)
    .addColumn('done', 'integer', required)
    .addColumn('skipped', 'integer', required)
    .addColumn('damagedLabels', 'integer', required)
    .addColumn('fastScans', 'integer', required)
    .execute();
  await index(db, 'visits', ['companyId', 'startAt', 'id']);
  await index(db, 'visits', ['companyId', 'siteId', 'startAt', 'id']);
  await db.schema
    .createIndex('visits_open')
    .on('visits')
    .columns(['companyId', 'endedAt'])
    .where('endedAt', 'is', null)
    .execute();

  await db.schema
    .createTable('visitShifts')
    .addColumn('shiftId', 'text', primary)
    .addColumn('visitId', 'text', reference('visits'))
    .addColumn('userId', 'text', reference('users'))
    .execute();
  await index(db, 'visitShifts', ['visitId']);

  await db.schema
    .createTable('visitItems')
    .addColumn('visitId', 'text', reference('visits'))
    .addColumn('itemId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('textEs', 'text')
    .addColumn('instructions', 'text')
    .addColumn('areaId', 'text')
    .addColumn('qrRequired', 'integer', required)
    .addColumn('photoRequired', 'integer', required)
    .addColumn('oneOff', 'integer', required)
    .addColumn('runId', 'text')
    .addColumn('outcome', 'text')
    .addColumn('doneAt', 'bigint')
    .addPrimaryKeyConstraint('visitItems_key', ['visitId', 'itemId'])
    .execute();
  await index(db, 'visitItems', ['areaId', 'doneAt']);
}

async function createWork(db: Schema): Promise<void> {
  await companyTable(db, 'checklistRuns')
    .addColumn('visitId', 'text', reference('visits'))
    .addColumn('siteId', 'text', required)
    .addColumn('shiftId', 'text', required)
    .addColumn('itemId', 'text', required)
    .addColumn('userId', 'text', reference('users'))
    .addColumn('outcome', 'text', required)
    .addColumn('doneAt', 'bigint', required)
    .addColumn('receivedAt', 'bigint', required)
    .addColumn('undoneAt', 'bigint')
    .addColumn('scannedCode', 'text')
    .addColumn('scannedAt', 'bigint')
    .addColumn('reason', 'text')
    .addColumn('photoUrl', 'text')
    .addColumn('labelPhotoUrl', 'text')
    .execute();
  await index(db, 'checklistRuns', ['visitId', 'itemId']);
  await index(db, 'checklistRuns', ['userId', 'doneAt']);

  await companyTable(db, 'visitScans')
    .addColumn('visitId', 'text', reference('visits'))
    .addColumn('siteId', 'text', required)
    .addColumn('areaId', 'text', reference('areas'))
    .addColumn('userId', 'text', reference('users'))
    .addColumn('scannedAt', 'bigint', required)
    .addColumn('deviceTime', 'bigint', required)
    .execute();
  await index(
    db,
    'visitScans',
    ['visitId', 'userId', 'areaId', 'deviceTime'],
    'unique',
  );
  await index(db, 'visitScans', ['userId', 'scannedAt']);

  await companyTable(db, 'oneOffItems')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('areaId', 'text', optionalReference('areas'))
    .addColumn('text', 'text', required)
    .addColumn('instructions', 'text')
    .addColumn('photoRequired', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('state', 'text', required)
    .addColumn('visitId', 'text', optionalReference('visits'))
    .execute();
  await index(db, 'oneOffItems', ['siteId', 'state']);
}

export async function up(db: Schema): Promise<void> {
  await createTemplates(db);
  await createVisits(db);
  await createWork(db);
}

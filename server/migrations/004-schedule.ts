import {
  companyTable,
  index,
  primary,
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
    .addColumn('repeatDate', 'text')
    .execute();
  await index(db, 'shifts', ['companyId', 'startAt', 'id']);
  await index(db, 'shifts', ['userId', 'startAt', 'siteId']);
  await index(db, 'shifts', ['siteId', 'startAt', 'userId']);
  await index(db, 'shifts', ['seriesId', 'repeatDate']);

  await companyTable(db, 'shiftSeries')
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('userId', 'text', reference('users'))
    .addColumn('templateId', 'text')
    .addColumn('weekdays', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('startTime', 'text', required)
    .addColumn('wallMinutes', 'integer', required)
    .addColumn('plannedThrough', 'text', required)
    .addColumn('ongoing', 'integer', required)
    .execute();
  await index(db, 'shiftSeries', ['companyId', 'ongoing', 'plannedThrough']);
  await index(db, 'shiftSeries', ['userId']);
  await index(db, 'shiftSeries', ['siteId']);

  await db.schema
    .createTable('shiftCovers')
    .addColumn('shiftId', 'text', primary)
    .addColumn('coverShiftId', 'text', required)
    .execute();
  await index(db, 'shiftCovers', ['coverShiftId']);

  await db.schema
    .createTable('shiftAlerts')
    .addColumn('shiftId', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addPrimaryKeyConstraint('shiftAlerts_key', [
      'shiftId',
      'kind',
      'userId',
      'startAt',
    ])
    .execute();

  await db.schema
    .createTable('phoneReminders')
    .addColumn('sessionId', 'text', required)
    .addColumn('shiftId', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addPrimaryKeyConstraint('phoneReminders_key', ['shiftId', 'sessionId'])
    .execute();
  await index(db, 'phoneReminders', ['sessionId']);
}

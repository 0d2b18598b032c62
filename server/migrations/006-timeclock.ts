import { sql } from 'kysely';
import {
  companyTable,
  index,
  reference,
  required,
  type Schema,
} from './columns';

async function createPunches(db: Schema): Promise<void> {
  await companyTable(db, 'punches')
    .addColumn('userId', 'text', required)
    .addColumn('siteId', 'text', required)
    .addColumn('entryId', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('origin', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('deviceTime', 'bigint', required)
    .addColumn('serverTime', 'bigint', required)
    .addColumn('flags', 'integer', required)
    .addColumn('deviceId', 'text')
    .addColumn('lat', 'double precision')
    .addColumn('lng', 'double precision')
    .addColumn('accuracyM', 'double precision')
    .addColumn('fenceLat', 'double precision')
    .addColumn('fenceLng', 'double precision')
    .addColumn('fenceRadiusM', 'integer')
    .addColumn('managerId', 'text')
    .addColumn('reason', 'text')
    .execute();
  await index(db, 'punches', ['companyId', 'at', 'id']);
  await index(db, 'punches', ['userId', 'at', 'id']);
  await index(db, 'punches', ['siteId', 'at', 'id']);
  await index(db, 'punches', ['entryId']);
  await db.schema
    .createIndex('punches_by_phone')
    .on('punches')
    .columns(['deviceId', 'at'])
    .where('deviceId', 'is not', null)
    .execute();
}

async function createEntries(db: Schema): Promise<void> {
  await companyTable(db, 'timeEntries')
    .addColumn('userId', 'text', required)
    .addColumn('siteId', 'text', required)
    .addColumn('shiftId', 'text')
    .addColumn('shiftStartAt', 'bigint')
    .addColumn('shiftEndAt', 'bigint')
    .addColumn('inPunchId', 'text')
    .addColumn('outPunchId', 'text')
    .addColumn('startAt', 'bigint')
    .addColumn('endAt', 'bigint')
    .addColumn('listedAt', 'bigint', required)
    .addColumn('breaks', 'text')
    .addColumn('pinned', 'integer', required)
    .addColumn('edited', 'integer', required)
    .addColumn('abandoned', 'integer', required)
    .addColumn('questioned', 'integer', required)
    .addColumn('sharedPhone', 'integer', required)
    .addColumn('travel', 'text')
    .addColumn('decision', 'text')
    .addColumn('lateFor', 'text')
    .addColumn('status', 'text', required)
    .addColumn('standing', 'text', required)
    .addColumn('running', 'integer', required)
    .addColumn('flags', 'integer', required)
    .addColumn('severity', 'integer')
    .addColumn('insideFence', 'integer')
    .addColumn('seconds', 'integer', required)
    .addColumn('version', 'integer', required)
    .execute();
  await index(db, 'timeEntries', ['companyId', 'listedAt', 'id']);
  await index(db, 'timeEntries', ['userId', 'listedAt', 'id']);
  await index(db, 'timeEntries', ['siteId', 'listedAt', 'id']);
  await sql`create index "timeEntries_by_status" on "timeEntries" (("companyId" || status), "listedAt", id)`.execute(
    db,
  );
  await index(db, 'timeEntries', ['shiftId']);
  await db.schema
    .createIndex('timeEntries_running')
    .on('timeEntries')
    .columns(['companyId', 'running', 'listedAt'])
    .where('running', '=', sql.lit(1))
    .execute();
  await db.schema
    .createIndex('timeEntries_to_review')
    .on('timeEntries')
    .columns(['companyId', 'severity', 'listedAt', 'id'])
    .where('severity', 'is not', null)
    .execute();
}

async function createClaims(db: Schema): Promise<void> {
  await companyTable(db, 'timeClaims')
    .addColumn('userId', 'text', reference('users'))
    .addColumn('siteId', 'text', reference('sites'))
    .addColumn('punchId', 'text', reference('punches'))
    .addColumn('kind', 'text', required)
    .addColumn('reason', 'text', required)
    .addColumn('startAt', 'bigint')
    .addColumn('endAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('status', 'text', required)
    .addColumn('answer', 'text')
    .addColumn('answeredBy', 'text')
    .addColumn('answeredAt', 'bigint')
    .execute();
  await index(db, 'timeClaims', ['companyId', 'createdAt', 'id']);
  await index(db, 'timeClaims', ['companyId', 'userId', 'createdAt', 'id']);
  await index(db, 'timeClaims', ['punchId']);
}

async function createPayPeriods(db: Schema): Promise<void> {
  await companyTable(db, 'payPeriods')
    .addColumn('fromDate', 'text', required)
    .addColumn('toDate', 'text', required)
    .addColumn('startAt', 'bigint', required)
    .addColumn('endAt', 'bigint', required)
    .addColumn('timezone', 'text', required)
    .addColumn('dayStartsAt', 'text', required)
    .addColumn('weekStartsOn', 'integer', required)
    .addColumn('overtimeRule', 'text', required)
    .addColumn('employeeCount', 'integer', required)
    .addColumn('regularSeconds', 'bigint', required)
    .addColumn('overtimeSeconds', 'bigint', required)
    .addColumn('doubleSeconds', 'bigint', required)
    .addColumn('lockedAt', 'bigint', required)
    .addColumn('lockedBy', 'text', reference('users'))
    .addColumn('reopenedAt', 'bigint')
    .addColumn('reopenedBy', 'text')
    .addColumn('reopenReason', 'text')
    .execute();
  await index(db, 'payPeriods', ['companyId', 'endAt']);
}

export async function up(db: Schema): Promise<void> {
  await createPunches(db);
  await createEntries(db);
  await createClaims(db);
  await createPayPeriods(db);
}

import {
  companyTable,
  index,
  primary,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await companyTable(db, 'timeEvents')
    .addColumn('userId', 'text', reference('users'))
    .addColumn('entryId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('step', 'integer', required)
    .addColumn('actorId', 'text', reference('users'))
    .addColumn('reason', 'text')
    .addColumn('before', 'text')
    .addColumn('after', 'text')
    .execute();
  await index(db, 'timeEvents', ['entryId']);
  await index(db, 'timeEvents', ['userId', 'at', 'step', 'id']);

  await db.schema
    .createTable('lockedSheets')
    .addColumn('periodId', 'text', reference('payPeriods'))
    .addColumn('userId', 'text', reference('users'))
    .addColumn('days', 'text', required)
    .addPrimaryKeyConstraint('lockedSheets_key', ['periodId', 'userId'])
    .execute();

  await companyTable(db, 'payAdjustments')
    .addColumn('userId', 'text', reference('users'))
    .addColumn('periodId', 'text', reference('payPeriods'))
    .addColumn('entryId', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('regularSeconds', 'integer', required)
    .addColumn('overtimeSeconds', 'integer', required)
    .addColumn('doubleSeconds', 'integer', required)
    .execute();
  await index(db, 'payAdjustments', ['userId', 'date']);
  await index(db, 'payAdjustments', ['periodId']);

  await db.schema
    .createTable('dismissedShifts')
    .addColumn('shiftId', 'text', primary)
    .addColumn('actorId', 'text', reference('users'))
    .addColumn('at', 'bigint', required)
    .addColumn('reason', 'text')
    .execute();

  await db.schema
    .alterTable('shifts')
    .addColumn('clearedAt', 'bigint')
    .execute();
  await db.schema
    .createIndex('shifts_not_cleared')
    .on('shifts')
    .columns(['companyId', 'clearedAt', 'startAt', 'id'])
    .where('clearedAt', 'is', null)
    .execute();
}

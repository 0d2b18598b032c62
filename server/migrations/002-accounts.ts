import {
  companyTable,
  index,
  optionalReference,
  primary,
  reference,
  required,
  type Schema,
} from './columns';

export async function up(db: Schema): Promise<void> {
  await db.schema
    .createTable('companies')
    .addColumn('id', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('subscriptionStatus', 'text', required)
    .addColumn('timezone', 'text', required)
    .addColumn('weekStartsOn', 'integer', required)
    .addColumn('dayStartsAt', 'text', required)
    .addColumn('overtimeRule', 'text', required)
    .addColumn('graceMinutes', 'integer', required)
    .addColumn('staffClientThreads', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('setupLinks')
    .addColumn('id', 'text', primary)
    .execute();

  await companyTable(db, 'customers')
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('billingEmail', 'text')
    .addColumn('archived', 'integer', required)
    .execute();
  await index(db, 'customers', ['companyId', 'archived', 'sortName', 'id']);

  await companyTable(db, 'users')
    .addColumn('role', 'text', required)
    .addColumn('isAdmin', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('customerId', 'text', optionalReference('customers'))
    .addColumn('active', 'integer', required)
    .addColumn('language', 'text', required)
    .addColumn('payrollId', 'text')
    .addColumn('mutedAlerts', 'text', required)
    .addColumn('lockedAt', 'bigint')
    .execute();
  await index(db, 'users', ['email'], 'unique');
  await index(db, 'users', ['companyId', 'active', 'sortName', 'id']);
  await index(db, 'users', ['companyId', 'role', 'active', 'sortName', 'id']);
  await index(db, 'users', ['customerId']);

  await db.schema
    .createTable('sessions')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', reference('users'))
    .addColumn('lastUsedAt', 'bigint', required)
    .addColumn('deactivatedAt', 'bigint')
    .execute();
  await index(db, 'sessions', ['userId']);

  await db.schema
    .createTable('socketTokens')
    .addColumn('id', 'text', primary)
    .addColumn('sessionId', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await db.schema
    .createTable('signInCodes')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', reference('users'))
    .addColumn('codeDigest', 'text')
    .addColumn('wrongTries', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(db, 'signInCodes', ['userId']);

  await db.schema
    .createTable('wrongCodes')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', reference('users'))
    .addColumn('at', 'bigint', required)
    .execute();
  await index(db, 'wrongCodes', ['userId', 'at']);
}

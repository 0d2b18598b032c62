import { prepared } from '../../services/database/prepared';
import type { Tables } from '../../services/database/tables';
import type { Work } from '../../services/work';
import type { UserRow } from '../people';
import type { SessionRow } from './auth.tables';

/** A session with all that the guard needs of its person and company. */
export interface Identity
  extends
    SessionRow,
    Pick<UserRow, 'companyId' | 'role' | 'isAdmin' | 'customerId' | 'language'>,
    Omit<Tables['companies'], 'id' | 'createdAt'> {
  userName: string;
}

export const selectIdentities = prepared<{ ids: string[] }, Identity>(
  (db, { ids }) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .innerJoin('companies', 'companies.id', 'users.companyId')
      .selectAll('sessions')
      .select([
        'users.companyId',
        'users.role',
        'users.isAdmin',
        'users.customerId',
        'users.language',
        'users.name as userName',
      ])
      .select([
        'companies.name',
        'subscriptionStatus',
        'timezone',
        'weekStartsOn',
        'dayStartsAt',
        'overtimeRule',
        'graceMinutes',
        'staffClientThreads',
      ])
      .where('sessions.id', 'in', ids),
);

export async function insertSession(
  { db }: Work,
  row: SessionRow,
): Promise<void> {
  await db.insertInto('sessions').values(row).execute();
}

export async function markSessionUsed(
  { db, now }: Work,
  id: string,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ lastUsedAt: now })
    .where('id', '=', id)
    .execute();
}

export async function markSessionsDeactivated(
  { db, now }: Work,
  userId: string,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ deactivatedAt: now })
    .where('userId', '=', userId)
    .where('deactivatedAt', 'is', null)
    .execute();
}

export async function deleteSession({ db }: Work, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteSessionsOf(
  { db }: Work,
  userId: string,
): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function insertSocketToken(
  { db }: Work,
  row: Tables['socketTokens'],
): Promise<void> {
  await db.insertInto('socketTokens').values(row).execute();
}

export function takeSocketToken(
  { db, now }: Work,
  id: string,
): Promise<{ sessionId: string } | undefined> {
  return db
    .deleteFrom('socketTokens')
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .returning('sessionId')
    .executeTakeFirst();
}

export async function deleteLapsedTokens(
  { db, now }: Work,
  unusedSince: number,
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<', unusedSince)
    .execute();
  await db.deleteFrom('socketTokens').where('expiresAt', '<', now).execute();
}

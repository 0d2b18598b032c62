import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../core/rules/durations';
import type { Work } from '../../services/work';
import type { SignInCodeRow } from './auth.tables';

export function selectLiveCodes(
  { db, now }: Work,
  userId: string,
): Promise<SignInCodeRow[]> {
  return db
    .selectFrom('signInCodes')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
}

/** Ends the person's earlier codes, and leaves their links. */
export async function insertCode(
  { db }: Work,
  row: SignInCodeRow,
): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set({ codeDigest: null })
    .where('userId', '=', row.userId)
    .execute();
  await db.insertInto('signInCodes').values(row).execute();
}

export function takeLink(
  { db, now }: Work,
  id: string,
): Promise<{ userId: string } | undefined> {
  return db
    .deleteFrom('signInCodes')
    .where('id', '=', id)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst();
}

export async function deleteCodes({ db }: Work, userId: string): Promise<void> {
  await db.deleteFrom('signInCodes').where('userId', '=', userId).execute();
}

export async function recordWrongTry(
  { db, now }: Work,
  { id, userId, wrongTries }: SignInCodeRow,
): Promise<void> {
  await db
    .updateTable('signInCodes')
    .set({ wrongTries: wrongTries + 1 })
    .where('id', '=', id)
    .execute();
  await db
    .insertInto('wrongCodes')
    .values({ id: randomUUID(), userId, at: now })
    .execute();
}

export async function countWrongTriesToday(
  { db, now }: Work,
  userId: string,
): Promise<number> {
  const tries = await db
    .selectFrom('wrongCodes')
    .select('id')
    .where('userId', '=', userId)
    .where('at', '>', now - DAY_MS)
    .execute();
  return tries.length;
}

export async function deleteWrongTries(
  { db }: Work,
  userId: string,
): Promise<void> {
  await db.deleteFrom('wrongCodes').where('userId', '=', userId).execute();
}

export async function deleteExpiredCodes({ db, now }: Work): Promise<void> {
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('wrongCodes')
    .where('at', '<', now - DAY_MS)
    .execute();
}

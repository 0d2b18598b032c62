import type { CompanyScope } from '../../services/work';
import type { OneOffRow } from './checklists.tables';

export function selectOneOff(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<OneOffRow | undefined> {
  return db
    .selectFrom('oneOffItems')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

/** Oldest first. */
export function selectOneOffsAt(
  { db }: CompanyScope,
  siteIds: readonly string[],
  state: OneOffRow['state'],
): Promise<OneOffRow[]> {
  return db
    .selectFrom('oneOffItems')
    .selectAll()
    .where('siteId', 'in', siteIds)
    .where('state', '=', state)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function insertOneOff(
  { db }: CompanyScope,
  row: OneOffRow,
): Promise<void> {
  await db.insertInto('oneOffItems').values(row).execute();
}

export async function updateOneOff(
  { db }: CompanyScope,
  id: string,
  changes: Pick<OneOffRow, 'state' | 'visitId'>,
): Promise<void> {
  await db
    .updateTable('oneOffItems')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

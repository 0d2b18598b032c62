import { prepared } from '../../services/database/prepared';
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

/** Of items that are known to be the company's. */
export async function selectRequestPhotos(
  { db }: CompanyScope,
  ids: readonly string[],
): Promise<Map<string, string | null>> {
  const rows = ids.length
    ? await db
        .selectFrom('oneOffItems')
        .select(['id', 'requestPhotoUrl'])
        .where('id', 'in', ids)
        .execute()
    : [];
  return new Map(rows.map(row => [row.id, row.requestPhotoUrl]));
}

const oneOffsAt = prepared(
  (db, args: { siteIds: readonly string[]; state: OneOffRow['state'] }) =>
    db
      .selectFrom('oneOffItems')
      .selectAll()
      .where('siteId', 'in', args.siteIds)
      .where('state', '=', args.state)
      .orderBy('createdAt')
      .orderBy('id'),
);

/** Oldest first. */
export function selectOneOffsAt(
  scope: CompanyScope,
  siteIds: readonly string[],
  state: OneOffRow['state'],
): Promise<OneOffRow[]> {
  return oneOffsAt(scope, { siteIds, state });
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

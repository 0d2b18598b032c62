import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { ComplaintRow } from './service-logs.tables';

export interface ComplaintWithItem extends ComplaintRow {
  siteId: string;
  areaId: string | null;
  text: string;
  textEs: string | null;
  visitId: string | null;
}

function complaints({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<
  Tables & { item: Tables['oneOffItems'] },
  'complaints' | 'item',
  ComplaintWithItem
> {
  return db
    .selectFrom('complaints')
    .innerJoin('oneOffItems as item', 'item.id', 'complaints.id')
    .selectAll('complaints')
    .select([
      'item.siteId',
      'item.areaId',
      'item.text',
      'item.textEs',
      'item.visitId',
    ])
    .where('complaints.companyId', '=', companyId)
    .orderBy('item.createdAt');
}

/** Oldest first. */
export function selectComplaints(
  scope: CompanyScope,
  key: 'id' | 'messageId',
  value: string,
): Promise<ComplaintWithItem[]> {
  return complaints(scope).where(`complaints.${key}`, '=', value).execute();
}

export function selectUndoneComplaints(
  scope: CompanyScope,
  siteId: string,
): Promise<ComplaintWithItem[]> {
  return complaints(scope)
    .where('item.siteId', '=', siteId)
    .where('item.state', 'in', ['waiting', 'assigned'])
    .execute();
}

/** Those that are on no checklist yet. */
export function selectWaitingComplaints(
  scope: CompanyScope,
  siteId?: string,
): Promise<ComplaintWithItem[]> {
  const { db, companyId } = scope;
  const everySite = db
    .selectFrom('sites')
    .select('sites.id')
    .where('sites.companyId', '=', companyId);
  return complaints(scope)
    .where('item.siteId', 'in', siteId ? [siteId] : everySite)
    .where('item.state', '=', 'waiting')
    .execute();
}

export async function insertComplaint(
  { db }: CompanyScope,
  row: ComplaintRow,
): Promise<void> {
  await db.insertInto('complaints').values(row).execute();
}

export async function updateComplaint(
  { db }: CompanyScope,
  id: string,
  changes: Partial<ComplaintRow>,
): Promise<void> {
  await db
    .updateTable('complaints')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

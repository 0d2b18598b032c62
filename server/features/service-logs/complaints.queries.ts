import type { CompanyScope } from '../../services/work';
import type { ComplaintRow } from './service-logs.tables';

export interface ComplaintWithItem extends ComplaintRow {
  siteId: string;
  areaId: string | null;
  text: string;
  visitId: string | null;
}

/** Oldest first. */
export function selectComplaints(
  { db, companyId }: CompanyScope,
  key: 'id' | 'messageId',
  value: string,
): Promise<ComplaintWithItem[]> {
  return db
    .selectFrom('complaints')
    .innerJoin('oneOffItems as item', 'item.id', 'complaints.id')
    .selectAll('complaints')
    .select(['item.siteId', 'item.areaId', 'item.text', 'item.visitId'])
    .where(`complaints.${key}`, '=', value)
    .where('complaints.companyId', '=', companyId)
    .orderBy('item.createdAt')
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

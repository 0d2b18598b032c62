import type { CompanyScope } from '../../services/work';
import type { ServiceTypeRow } from './service-logs.tables';

/** By name, with the removed ones. */
export function selectTypes({
  db,
  companyId,
}: CompanyScope): Promise<ServiceTypeRow[]> {
  return db
    .selectFrom('serviceTypes')
    .selectAll()
    .where('companyId', '=', companyId)
    .orderBy('sortName')
    .execute();
}

export async function insertTypes(
  { db }: CompanyScope,
  rows: ServiceTypeRow[],
): Promise<void> {
  await db.insertInto('serviceTypes').values(rows).execute();
}

export async function updateType(
  { db }: CompanyScope,
  row: ServiceTypeRow,
): Promise<void> {
  await db
    .updateTable('serviceTypes')
    .set(row)
    .where('id', '=', row.id)
    .execute();
}

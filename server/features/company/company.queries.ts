import type { CompanyScope, Work } from '../../services/work';
import type { CompanyRow } from './company.tables';

export async function insertCompany(
  { db }: Work,
  row: CompanyRow,
): Promise<void> {
  await db.insertInto('companies').values(row).execute();
}

export async function updateCompany(
  { db, companyId }: CompanyScope,
  changes: Partial<CompanyRow>,
): Promise<void> {
  await db
    .updateTable('companies')
    .set({ ...changes, id: companyId })
    .where('id', '=', companyId)
    .execute();
}

export async function anyCompanyExists({ db }: Work): Promise<boolean> {
  return (
    (await db.selectFrom('companies').select('id').limit(1).execute()).length >
    0
  );
}

export async function insertSetupLink({ db }: Work, id: string): Promise<void> {
  await db.insertInto('setupLinks').values({ id }).execute();
}

export async function takeSetupLinks({ db }: Work): Promise<string[]> {
  const links = await db.deleteFrom('setupLinks').returning('id').execute();
  return links.map(({ id }) => id);
}

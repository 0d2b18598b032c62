import type { Tables } from './database/tables';
import { found, type CompanyFacts, type CompanyScope, type Work } from './work';

type StoredFacts = Omit<Tables['companies'], 'id' | 'createdAt'>;

export function companyFactsOf(row: StoredFacts): CompanyFacts {
  return {
    name: row.name,
    subscriptionStatus: row.subscriptionStatus,
    timezone: row.timezone,
    weekStartsOn: row.weekStartsOn,
    dayStartsAt: row.dayStartsAt,
    overtimeRule: row.overtimeRule,
    graceMinutes: row.graceMinutes,
    staffClientThreads: row.staffClientThreads === 1,
  };
}

function scopeOf(work: Work, row: Tables['companies']): CompanyScope {
  return { ...work, companyId: row.id, company: companyFactsOf(row) };
}

/** For commands and due work, which act on a company with no caller. */
export async function enterCompany(
  work: Work,
  companyId: string,
): Promise<CompanyScope> {
  const row = await work.db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', companyId)
    .executeTakeFirst();
  return scopeOf(work, found(row));
}

export async function enterEveryCompany(work: Work): Promise<CompanyScope[]> {
  const rows = await work.db
    .selectFrom('companies')
    .selectAll()
    .orderBy('createdAt')
    .execute();
  return rows.map(row => scopeOf(work, row));
}

/** Runs due work for each company whose subscription is active. One that fails holds up no other. */
export async function forEachActiveCompany(
  work: Work,
  run: (scope: CompanyScope) => Promise<void>,
): Promise<void> {
  const faults: unknown[] = [];
  for (const scope of await enterEveryCompany(work)) {
    if (scope.company.subscriptionStatus === 'active') {
      await run(scope).catch((error: unknown) => faults.push(error));
    }
  }
  if (faults.length > 0) {
    throw faults[0];
  }
}

/** Makes other transactions that lock the company wait for this one. */
export async function lockCompany({
  db,
  companyId,
}: CompanyScope): Promise<void> {
  await db
    .updateTable('companies')
    .set(eb => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', companyId)
    .execute();
}

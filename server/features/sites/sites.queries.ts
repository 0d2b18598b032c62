import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { sitesRoutes } from '../../../core/contract/sites.contract';
import { readPage } from '../../services/database/paging';
import { prepared } from '../../services/database/prepared';
import { matchesSearch } from '../../services/database/search';
import { toBit, type Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import { siteIdsWorkedBy } from '../people';
import type { SiteRow } from './sites.tables';

/** Without the SOP, which can be long. */
export type SiteFacts = Omit<SiteRow, 'sop' | 'searchText' | 'companyId'>;

export interface ListedSite extends SiteFacts {
  customerName: string;
}

const FACTS = [
  'sites.id',
  'sites.customerId',
  'sites.name',
  'sites.sortName',
  'sites.address',
  'sites.lat',
  'sites.lng',
  'sites.radiusM',
  'sites.archived',
] as const;

function visibleSites(
  caller: Caller,
): SelectQueryBuilder<Tables, 'sites' | 'customers', ListedSite> {
  const sites = caller.db
    .selectFrom('sites')
    .innerJoin('customers', 'customers.id', 'sites.customerId')
    .where('sites.companyId', '=', caller.companyId)
    .select([...FACTS, 'customers.name as customerName']);
  return caller.role === 'client'
    ? sites.where('sites.customerId', '=', caller.customerId)
    : sites;
}

export function selectVisibleSite(
  caller: Caller,
  id: string,
): Promise<(ListedSite & { sop: string }) | undefined> {
  return visibleSites(caller)
    .select('sites.sop')
    .where('sites.id', '=', id)
    .executeTakeFirst();
}

export function selectSitePage(
  caller: Caller,
  filter: QueryOf<typeof sitesRoutes.listSites>,
): Promise<Page<ListedSite>> {
  let sites = visibleSites(caller)
    .where('sites.archived', '=', toBit(filter.archived === 'true'))
    .where(matchesSearch('sites.searchText', filter.search));
  if (filter.customerId) {
    sites = sites.where('sites.customerId', '=', filter.customerId);
  }
  if (filter.userId) {
    sites = sites.where(
      'sites.id',
      'in',
      siteIdsWorkedBy(caller, filter.userId),
    );
  }
  return readPage(sites, filter, {
    by: { 'sites.sortName': 'text', 'sites.id': 'text' },
  });
}

const siteById = prepared(
  (db, { id, companyId }: { id: string; companyId: string }) =>
    db
      .selectFrom('sites')
      .select(FACTS)
      .where('id', '=', id)
      .where('companyId', '=', companyId),
);

export async function selectSite(
  scope: CompanyScope,
  id: string,
): Promise<SiteFacts | undefined> {
  const [site] = await siteById(scope, { id, companyId: scope.companyId });
  return site;
}

export function selectOpenSitesOf(
  { db, companyId }: CompanyScope,
  customerId: string,
): Promise<SiteFacts[]> {
  return db
    .selectFrom('sites')
    .select(FACTS)
    .where('companyId', '=', companyId)
    .where('customerId', '=', customerId)
    .where('archived', '=', 0)
    .execute();
}

/** By id: of these sites, or with none given, of all. */
export async function selectSiteNames(
  { db, companyId }: CompanyScope,
  ids?: readonly string[],
): Promise<Map<string, string>> {
  const sites = db.selectFrom('sites').select(['id', 'name']);
  const rows = await (
    ids
      ? sites.where('id', 'in', [...new Set(ids)])
      : sites.where('companyId', '=', companyId)
  ).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

export async function insertSite(
  { db }: CompanyScope,
  row: SiteRow,
): Promise<void> {
  await db.insertInto('sites').values(row).execute();
}

export async function updateSite(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<SiteRow>,
): Promise<void> {
  await db
    .updateTable('sites')
    .set(changes)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

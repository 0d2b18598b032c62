import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import {
  DEFAULT_RADIUS_M,
  type Site,
  type SiteListing,
  type sitesRoutes,
} from '../../../core/contract/sites.contract';
import { mapPage } from '../../services/database/paging';
import { searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import { employees, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { selectCustomer, worksAt } from '../people';
import {
  insertSite,
  selectOpenSitesOf,
  selectSite,
  selectSitePage,
  selectVisibleSite,
  updateSite,
  type ListedSite,
  type SiteFacts,
} from './sites.queries';

declare module '../../services/happenings' {
  interface Happenings {
    siteChanged: { before: SiteFacts; after: SiteFacts };
    siteArchived: { siteId: string };
  }
}

type SiteChanges = BodyOf<typeof sitesRoutes.editSite>;

function toListing({
  id,
  customerId,
  customerName,
  name,
  address,
  archived,
}: ListedSite): SiteListing {
  return {
    id,
    customerId,
    customerName,
    name,
    address,
    archived: archived === 1,
  };
}

function toSite(row: ListedSite, sop?: string): Site {
  return {
    ...toListing(row),
    lat: row.lat,
    lng: row.lng,
    radiusM: row.radiusM,
    sop,
  };
}

async function requireOpenCustomer(
  scope: CompanyScope,
  customerId: string,
): Promise<void> {
  if (found(await selectCustomer(scope, customerId), 'customerId').archived) {
    throw new Refusal('customer_archived', { field: 'customerId' });
  }
}

/** A site of this company that new work can be put on. */
export async function requireOpenSite(
  scope: CompanyScope,
  id: string,
): Promise<SiteFacts> {
  const site = found(await selectSite(scope, id), 'siteId');
  if (site.archived) {
    throw new Refusal('site_archived', { field: 'siteId' });
  }
  return site;
}

export async function getWholeSite(caller: Caller, id: string): Promise<Site> {
  const row = found(await selectVisibleSite(caller, id));
  return toSite(row, row.sop);
}

export async function getSite(
  caller: Caller,
  id: string,
): Promise<Site | SiteListing> {
  const row = found(await selectVisibleSite(caller, id));
  if (caller.role === 'client') {
    return toListing(row);
  }
  const mayReadSop =
    caller.role === 'manager' || (await worksAt(caller, caller.userId, id));
  return toSite(row, mayReadSop ? row.sop : undefined);
}

export async function listSites(
  caller: Caller,
  filter: QueryOf<typeof sitesRoutes.listSites>,
): Promise<Page<Site | SiteListing>> {
  // Where someone else works comes from their shifts, which only managers see.
  if (
    filter.userId &&
    filter.userId !== caller.userId &&
    caller.role !== 'manager'
  ) {
    throw new Refusal('forbidden');
  }
  return mapPage(await selectSitePage(caller, filter), row =>
    caller.role === 'client' ? toListing(row) : toSite(row),
  );
}

export async function createSite(
  caller: Caller,
  id: string,
  site: BodyOf<typeof sitesRoutes.createSite>,
): Promise<Site> {
  await requireOpenCustomer(caller, site.customerId);
  await insertSite(caller, {
    ...site,
    ...searchable(site.name, site.address),
    id,
    companyId: caller.companyId,
    radiusM: site.radiusM ?? DEFAULT_RADIUS_M,
    sop: site.sop ?? '',
    archived: 0,
  });
  markChanged(caller, { ...employees, customerId: site.customerId }, 'sites');
  return getWholeSite(caller, id);
}

async function changeSite(
  scope: CompanyScope,
  before: SiteFacts,
  changes: SiteChanges,
): Promise<void> {
  const { name = before.name, address = before.address } = changes;
  await updateSite(scope, before.id, {
    ...changes,
    ...searchable(name, address),
    archived: toBit(changes.archived),
  });
  const after = found(await selectSite(scope, before.id));
  if (!after.archived || after.customerId !== before.customerId) {
    await requireOpenCustomer(scope, after.customerId);
  }
  await announce(scope, 'siteChanged', { before, after });
  if (after.archived && !before.archived) {
    await announce(scope, 'siteArchived', { siteId: after.id });
  }
  markChanged(
    scope,
    { ...employees, customerId: after.customerId },
    'sites',
    'shifts',
    'time',
  );
}

export async function editSite(
  caller: Caller,
  id: string,
  changes: SiteChanges,
): Promise<Site> {
  const before = found(await selectSite(caller, id));
  if (changes.customerId) {
    found(await selectCustomer(caller, changes.customerId), 'customerId');
  }
  await changeSite(caller, before, changes);
  return getWholeSite(caller, id);
}

export async function archiveSitesOf(
  scope: CompanyScope,
  { customerId }: { customerId: string },
): Promise<void> {
  for (const site of await selectOpenSitesOf(scope, customerId)) {
    await changeSite(scope, site, { archived: true });
  }
}

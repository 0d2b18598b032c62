import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { suppliesRoutes } from '../../../core/contract/supplies.contract';
import { readPage } from '../../services/database/paging';
import type { Bit, Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { RequestRow } from './inventory.tables';
import { ITEM_NAMES } from './items.queries';

export interface NamedRequest extends RequestRow {
  siteName: string;
  siteArchived: Bit;
  itemName: string;
  itemArchived: Bit;
  unit: string;
  requestedByName: string;
  receivedThousandths: number | null;
}

function namedRequests({
  db,
}: Caller): SelectQueryBuilder<Tables, 'supplyRequests', NamedRequest> {
  return db
    .selectFrom('supplyRequests')
    .innerJoin('sites', 'sites.id', 'supplyRequests.siteId')
    .innerJoin('supplyItems', 'supplyItems.id', 'supplyRequests.itemId')
    .innerJoin('users', 'users.id', 'supplyRequests.requestedBy')
    .leftJoin('orderLines', join =>
      join
        .onRef('orderLines.orderId', '=', 'supplyRequests.orderId')
        .onRef('orderLines.siteId', '=', 'supplyRequests.siteId')
        .onRef('orderLines.itemId', '=', 'supplyRequests.itemId'),
    )
    .selectAll('supplyRequests')
    .select([
      ...ITEM_NAMES,
      'supplyItems.archived as itemArchived',
      'sites.name as siteName',
      'sites.archived as siteArchived',
      'users.name as requestedByName',
      'orderLines.receivedThousandths',
    ]) as SelectQueryBuilder<Tables, 'supplyRequests', NamedRequest>;
}

/** Filtered here, because SQLite would walk the company's whole index for the ids. */
export async function selectRequests(
  caller: Caller,
  ids: readonly string[],
): Promise<NamedRequest[]> {
  const rows = await namedRequests(caller)
    .where('supplyRequests.id', 'in', ids)
    .execute();
  return rows.filter(
    ({ companyId, requestedBy }) =>
      companyId === caller.companyId &&
      (caller.role === 'manager' || requestedBy === caller.userId),
  );
}

export function selectRequestPage(
  caller: Caller,
  filter: QueryOf<typeof suppliesRoutes.listSupplyRequests>,
): Promise<Page<NamedRequest>> {
  let requests = namedRequests(caller)
    .where('supplyRequests.companyId', '=', caller.companyId)
    .where('supplyRequests.removed', '=', 0);
  if (caller.role !== 'manager') {
    requests = requests.where('requestedBy', '=', caller.userId);
  }
  if (filter.status) {
    requests = requests.where('supplyRequests.status', '=', filter.status);
  }
  if (filter.siteId) {
    requests = requests.where('supplyRequests.siteId', '=', filter.siteId);
  }
  return readPage(requests, filter, {
    by: {
      'supplyRequests.requestedAt': 'integer',
      'supplyRequests.id': 'text',
    },
    direction: 'desc',
  });
}

export function selectRequestsOn(
  { db }: CompanyScope,
  orderId: string,
): Promise<RequestRow[]> {
  return db
    .selectFrom('supplyRequests')
    .selectAll()
    .where('orderId', '=', orderId)
    .execute();
}

export async function insertRequest(
  { db }: CompanyScope,
  row: RequestRow,
): Promise<void> {
  await db.insertInto('supplyRequests').values(row).execute();
}

/** Takes rows, so that only what was read within the caller's scope can change. */
export async function updateRequests(
  { db }: CompanyScope,
  rows: readonly RequestRow[],
  changes: Partial<RequestRow>,
): Promise<void> {
  const ids = rows.map(({ id }) => id);
  if (ids.length > 0) {
    await db
      .updateTable('supplyRequests')
      .set(changes)
      .where('id', 'in', ids)
      .execute();
  }
}

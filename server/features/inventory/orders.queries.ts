import type { stockRoutes } from '../../../core/contract/inventory.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { NamedItem } from '../../../core/contract/supplies.contract';
import { readPage } from '../../services/database/paging';
import type { CompanyScope } from '../../services/work';
import type { OrderLineRow, OrderRow } from './inventory.tables';
import { ITEM_NAMES } from './items.queries';

export interface NamedOrderLine extends OrderLineRow, NamedItem {
  siteName: string;
  unitCost: string;
}

export function selectOrder(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<OrderRow | undefined> {
  return db
    .selectFrom('supplyOrders')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

export function selectOrderPage(
  { db, companyId }: CompanyScope,
  filter: QueryOf<typeof stockRoutes.listSupplyOrders>,
): Promise<Page<OrderRow>> {
  let orders = db
    .selectFrom('supplyOrders')
    .selectAll()
    .where('companyId', '=', companyId);
  if (filter.status) {
    orders = orders.where('status', '=', filter.status);
  }
  return readPage(orders, filter, {
    by: { number: 'integer' },
    direction: 'desc',
  });
}

export function selectOrderLines(
  { db }: CompanyScope,
  orders: readonly OrderRow[],
): Promise<NamedOrderLine[]> {
  return db
    .selectFrom('orderLines')
    .innerJoin('sites', 'sites.id', 'orderLines.siteId')
    .innerJoin('supplyItems', 'supplyItems.id', 'orderLines.itemId')
    .selectAll('orderLines')
    .select([...ITEM_NAMES, 'sites.name as siteName'])
    .select(({ fn }) => fn.coalesce('fixedCost', 'unitCost').as('unitCost'))
    .where('orderId', 'in', ['', ...orders.map(({ id }) => id)])
    .orderBy('sites.sortName')
    .orderBy('sites.id')
    .orderBy('supplyItems.sortName')
    .orderBy('supplyItems.id')
    .execute();
}

export async function upsertOrder(
  { db }: CompanyScope,
  order: OrderRow,
  lines: readonly OrderLineRow[],
): Promise<void> {
  await db
    .insertInto('supplyOrders')
    .values(order)
    .onConflict(conflict => conflict.column('id').doUpdateSet(order))
    .execute();
  await db.deleteFrom('orderLines').where('orderId', '=', order.id).execute();
  await db
    .insertInto('orderLines')
    .values(
      lines.map(line => ({
        orderId: order.id,
        siteId: line.siteId,
        itemId: line.itemId,
        thousandths: line.thousandths,
        receivedThousandths: line.receivedThousandths,
        fixedCost: line.fixedCost,
      })),
    )
    .execute();
}

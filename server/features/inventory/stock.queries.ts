import type { stockRoutes } from '../../../core/contract/inventory.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { NamedItem } from '../../../core/contract/supplies.contract';
import type { ShelfAmount } from '../../../core/rules/stock';
import { readPage } from '../../services/database/paging';
import type { CompanyScope } from '../../services/work';
import { ITEM_NAMES } from './items.queries';

/** An archived item stays listed until none of it is left. */
export function selectStockPage(
  { db, companyId }: CompanyScope,
  filter: QueryOf<typeof stockRoutes.listStock>,
): Promise<Page<ShelfAmount & NamedItem>> {
  let stock = db
    .selectFrom('stock')
    .innerJoin('supplyItems', 'supplyItems.id', 'stock.itemId')
    .selectAll('stock')
    .select([...ITEM_NAMES, 'supplyItems.sortName'])
    .where('stock.companyId', '=', companyId)
    .where(eb => eb('archived', '=', 0).or('thousandths', '>', 0));
  if (filter.siteId) {
    stock = stock.where('stock.siteId', '=', filter.siteId);
  }
  return readPage(stock, filter, {
    by: {
      'stock.siteId': 'text',
      'supplyItems.sortName': 'text',
      'stock.itemId': 'text',
    },
  });
}

/** Thousandths by item id. */
export async function selectLevels(
  { db, companyId }: CompanyScope,
  siteId: string,
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('stock')
    .select(['itemId', 'thousandths'])
    .where('companyId', '=', companyId)
    .where('siteId', '=', siteId)
    .execute();
  return new Map(rows.map(row => [row.itemId, row.thousandths]));
}

/** The only way that stock changes. A move may be negative. */
export async function moveStock(
  { db, companyId }: CompanyScope,
  moves: readonly ShelfAmount[],
): Promise<void> {
  await db
    .insertInto('stock')
    .values(
      moves.map(({ siteId, itemId, thousandths }) => ({
        companyId,
        siteId,
        itemId,
        thousandths,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['companyId', 'siteId', 'itemId']).doUpdateSet(eb => ({
        thousandths: eb(
          'stock.thousandths',
          '+',
          eb.ref('excluded.thousandths'),
        ),
      })),
    )
    .execute();
}

/** Safe only while the company is locked. */
export async function selectNextNumber(
  { db, companyId }: CompanyScope,
  table: 'supplyOrders' | 'reconciliations',
): Promise<number> {
  const last = await db
    .selectFrom(table)
    .select('number')
    .where('companyId', '=', companyId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (last?.number ?? 0) + 1;
}

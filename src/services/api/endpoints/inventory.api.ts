import { stockRoutes as routes } from '../../../../core/contract/inventory.contract';
import {
  suppliesRoutes,
  type NamedItem,
} from '../../../../core/contract/supplies.contract';
import { pagedRead, read, write } from '../builders';
import { callApi } from '../calls';
import { readEveryPage } from '../every-page';

export const inventoryApi = {
  orders: pagedRead('inventory', routes.listSupplyOrders),
  order: read('inventory', routes.getSupplyOrder),
  createOrder: write(routes.createSupplyOrder, ['inventory']),
  editOrder: write(routes.editSupplyOrder, ['inventory']),
  placeOrder: write(routes.placeSupplyOrder, ['inventory']),
  cancelOrder: write(routes.cancelSupplyOrder, ['inventory']),
  receiveOrder: write(routes.receiveSupplyOrder, ['inventory']),
  undoReceipt: write(routes.undoSupplyReceipt, ['inventory']),
  stock: pagedRead('inventory', routes.listStock),
  counts: pagedRead('inventory', routes.listReconciliations),
  count: read('inventory', routes.getReconciliation),
  createCount: write(routes.createReconciliation, ['inventory']),
  undoCount: write(routes.undoReconciliation, ['inventory']),
};

export interface SheetLine extends NamedItem {
  expected: number;
}

/** What a site holds, then every other current item at zero. */
export async function fetchCountSheet(siteId: string): Promise<SheetLine[]> {
  const [stock, items] = await Promise.all([
    readEveryPage(paging =>
      callApi(routes.listStock, { query: { ...paging, siteId } }),
    ),
    readEveryPage(query => callApi(suppliesRoutes.listSupplyItems, { query })),
  ]);
  const stocked = new Set(stock.map(({ itemId }) => itemId));
  return [
    ...stock.map(({ itemId, itemName, unit, qty }) => ({
      itemId,
      itemName,
      unit,
      expected: qty,
    })),
    ...items
      .filter(({ id }) => !stocked.has(id))
      .map(({ id, name, unit }) => ({
        itemId: id,
        itemName: name,
        unit,
        expected: 0,
      })),
  ];
}

import Big from 'big.js';
import type {
  OrderLine,
  stockRoutes,
  SupplyOrder,
} from '../../../core/contract/inventory.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { toIso } from '../../../core/rules/durations';
import { fromThousandths } from '../../../core/rules/stock';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import type { OrderRow } from './inventory.tables';
import {
  selectOrder,
  selectOrderLines,
  selectOrderPage,
  type NamedOrderLine,
} from './orders.queries';

function toLine(row: NamedOrderLine): OrderLine {
  const received = row.receivedThousandths;
  return {
    siteId: row.siteId,
    siteName: row.siteName,
    itemId: row.itemId,
    itemName: row.itemName,
    unit: row.unit,
    qty: fromThousandths(row.thousandths),
    receivedQty: received === null ? null : fromThousandths(received),
    unitCost: row.unitCost,
  };
}

function totalOf(lines: readonly OrderLine[]): string {
  return lines
    .reduce(
      (sum, { unitCost, receivedQty, qty }) =>
        sum.plus(new Big(unitCost).times(receivedQty ?? qty)),
      new Big(0),
    )
    .toFixed(2, Big.roundHalfUp);
}

function toOrder(
  { id, number, status, createdAt, placedAt, receivedAt }: OrderRow,
  allLines: readonly NamedOrderLine[],
): SupplyOrder {
  const lines = allLines.filter(({ orderId }) => orderId === id).map(toLine);
  return {
    id,
    number,
    status,
    lines,
    total: totalOf(lines),
    createdAt: toIso(createdAt),
    placedAt: placedAt === null ? null : toIso(placedAt),
    receivedAt: receivedAt === null ? null : toIso(receivedAt),
  };
}

export async function getOrder(
  caller: Caller,
  id: string,
): Promise<SupplyOrder> {
  const order = found(await selectOrder(caller, id));
  return toOrder(order, await selectOrderLines(caller, [order]));
}

export async function listOrders(
  caller: Caller,
  filter: QueryOf<typeof stockRoutes.listSupplyOrders>,
): Promise<Page<SupplyOrder>> {
  const page = await selectOrderPage(caller, filter);
  const lines = await selectOrderLines(caller, page.items);
  return mapPage(page, order => toOrder(order, lines));
}

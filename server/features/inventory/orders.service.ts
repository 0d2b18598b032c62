import {
  isOrderOpen,
  type stockRoutes,
  type SupplyOrder,
} from '../../../core/contract/inventory.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import { shelfKey, sumByShelf, toThousandths } from '../../../core/rules/stock';
import { lockCompany } from '../../services/company-scope';
import { found, type Caller } from '../../services/work';
import { selectShelvesCountedSince } from './counts.queries';
import { requireDistinctLines } from './distinct-lines';
import type { OrderRow } from './inventory.tables';
import { getOrder } from './order-reads.service';
import {
  selectOrder,
  selectOrderLines,
  upsertOrder,
  type NamedOrderLine,
} from './orders.queries';
import { markInventoryChanged } from './request-alerts';
import {
  selectRequestsOn,
  updateRequests,
  type NamedRequest,
} from './requests.queries';
import { takeRequests } from './requests.service';
import { moveStock, selectNextNumber } from './stock.queries';

type GivenLines = BodyOf<typeof stockRoutes.editSupplyOrder>['lines'];

interface OpenOrder {
  order: OrderRow;
  lines: NamedOrderLine[];
}

function requireOrderable(request: NamedRequest): void {
  if (request.status !== 'approved') {
    throw new Refusal('request_not_approved', { name: request.itemName });
  }
  if (request.itemArchived || request.siteArchived) {
    const name = request.itemArchived ? request.itemName : request.siteName;
    throw new Refusal('supply_archived', { name });
  }
}

export async function createOrder(
  caller: Caller,
  id: string,
  requestIds: readonly string[],
): Promise<SupplyOrder> {
  const requests = await takeRequests(caller, requestIds);
  requests.forEach(requireOrderable);
  await upsertOrder(
    caller,
    {
      id,
      companyId: caller.companyId,
      number: await selectNextNumber(caller, 'supplyOrders'),
      status: 'draft',
      createdAt: caller.now,
      placedAt: null,
      receivedAt: null,
    },
    sumByShelf(requests).map(line => ({
      ...line,
      orderId: id,
      receivedThousandths: null,
      fixedCost: null,
    })),
  );
  await updateRequests(caller, requests, { status: 'ordered', orderId: id });
  return getOrder(caller, id);
}

async function takeOpenOrder(caller: Caller, id: string): Promise<OpenOrder> {
  await lockCompany(caller);
  const order = found(await selectOrder(caller, id));
  if (!isOrderOpen(order.status)) {
    throw new Refusal(
      order.status === 'received' ? 'order_received' : 'order_cancelled',
    );
  }
  return { order, lines: await selectOrderLines(caller, [order]) };
}

async function saveOrder(
  caller: Caller,
  { order, lines }: OpenOrder,
): Promise<SupplyOrder> {
  const isDraft = order.status === 'draft';
  await upsertOrder(
    caller,
    order,
    lines.map(line => ({ ...line, fixedCost: isDraft ? null : line.unitCost })),
  );
  markInventoryChanged(caller, await selectRequestsOn(caller, order.id));
  return getOrder(caller, order.id);
}

/** A line's thousandths: as given, or else as it was ordered. */
function readAmounts(
  lines: readonly NamedOrderLine[],
  given: GivenLines,
): (line: NamedOrderLine) => number {
  requireDistinctLines(given.map(shelfKey));
  const onOrder = new Set(lines.map(shelfKey));
  const stray = given.findIndex(line => !onOrder.has(shelfKey(line)));
  if (stray >= 0) {
    throw new Refusal('line_not_on_order', { field: `lines[${stray}].itemId` });
  }
  const amounts = new Map(
    given.map(line => [shelfKey(line), toThousandths(line.qty)]),
  );
  return line => amounts.get(shelfKey(line)) ?? line.thousandths;
}

export async function editOrder(
  caller: Caller,
  id: string,
  given: GivenLines,
): Promise<SupplyOrder> {
  const { order, lines } = await takeOpenOrder(caller, id);
  const amountOf = readAmounts(lines, given);
  return saveOrder(caller, {
    order,
    lines: lines.map(line => ({ ...line, thousandths: amountOf(line) })),
  });
}

export async function placeOrder(
  caller: Caller,
  id: string,
): Promise<SupplyOrder> {
  const { order, lines } = await takeOpenOrder(caller, id);
  const placedAt = order.placedAt ?? caller.now;
  return saveOrder(caller, {
    order: { ...order, status: 'placed', placedAt },
    lines,
  });
}

export async function cancelOrder(
  caller: Caller,
  id: string,
): Promise<SupplyOrder> {
  const { order, lines } = await takeOpenOrder(caller, id);
  const cancelled = await saveOrder(caller, {
    order: { ...order, status: 'cancelled' },
    lines,
  });
  await updateRequests(caller, await selectRequestsOn(caller, id), {
    status: 'approved',
    orderId: null,
  });
  return cancelled;
}

export async function receiveOrder(
  caller: Caller,
  id: string,
  given: GivenLines = [],
): Promise<SupplyOrder> {
  const { order, lines } = await takeOpenOrder(caller, id);
  const amountOf = readAmounts(lines, given);
  await moveStock(
    caller,
    lines.map(line => ({ ...line, thousandths: amountOf(line) })),
  );
  return saveOrder(caller, {
    order: { ...order, status: 'received', receivedAt: caller.now },
    lines: lines.map(line => ({
      ...line,
      receivedThousandths: amountOf(line),
    })),
  });
}

/** A later count has already set the stock right, and taking the delivery out again would spoil it. */
async function requireUncounted(
  caller: Caller,
  lines: readonly NamedOrderLine[],
  since: number,
): Promise<void> {
  const siteIds = lines.map(({ siteId }) => siteId);
  const counted = new Set(
    (await selectShelvesCountedSince(caller, siteIds, since)).map(shelfKey),
  );
  const line = lines.find(
    each => each.receivedThousandths !== 0 && counted.has(shelfKey(each)),
  );
  if (line) {
    const { itemName, siteName } = line;
    throw new Refusal('receipt_counted', { itemName, siteName });
  }
}

export async function undoReceipt(
  caller: Caller,
  id: string,
): Promise<SupplyOrder> {
  await lockCompany(caller);
  const order = found(await selectOrder(caller, id));
  if (order.receivedAt === null) {
    return getOrder(caller, id);
  }
  const lines = await selectOrderLines(caller, [order]);
  await requireUncounted(caller, lines, order.receivedAt);
  await moveStock(
    caller,
    lines.map(line => ({
      ...line,
      thousandths: -(line.receivedThousandths ?? 0),
    })),
  );
  const status = order.placedAt === null ? 'draft' : 'placed';
  return saveOrder(caller, {
    order: { ...order, status, receivedAt: null },
    lines: lines.map(line => ({ ...line, receivedThousandths: null })),
  });
}

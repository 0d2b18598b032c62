import { array } from 'yup';
import { choice, newId, paging, reference, shape } from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';
import {
  quantity,
  requestIds,
  suppliesRoutes,
  type NamedItem,
} from './supplies.contract';

export const orderStatuses = [
  'draft',
  'placed',
  'received',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export interface OrderLine extends NamedItem {
  siteId: string;
  siteName: string;
  qty: number;
  receivedQty: number | null;
  /** The item's own while the order is a draft, and fixed after that. */
  unitCost: string;
}

export interface SupplyOrder {
  id: string;
  /** 1, 2, 3… within the company. */
  number: number;
  status: OrderStatus;
  lines: OrderLine[];
  /** Of what came, once the order is received. */
  total: string;
  createdAt: string;
  placedAt: string | null;
  receivedAt: string | null;
}

export interface Stock extends NamedItem {
  siteId: string;
  qty: number;
}

export interface CountLine extends NamedItem {
  expected: number;
  counted: number;
  variance: number;
}

export interface Reconciliation {
  id: string;
  siteId: string;
  siteName: string;
  countedAt: string;
  countedByName: string;
  undone: boolean;
  lines: CountLine[];
}

/** The `lines` in the details of a `stock_moved` refusal. */
export type MovedLines = Pick<CountLine, 'itemId' | 'expected'>[];

const LARGEST_AMOUNT = 1_000_000_000;

const amount = quantity().min(0).max(LARGEST_AMOUNT).required();
const orderLines = array(
  shape({
    siteId: reference().required(),
    itemId: reference().required(),
    qty: amount,
  }).required(),
).max(limits.listItems);

export const stockRoutes = {
  listSupplyOrders: route({
    method: 'GET',
    path: '/supply-orders',
    summary: 'Orders, newest first.',
    access: 'manager',
    query: shape({ ...paging, status: choice(orderStatuses) }),
    reply: replies<Page<SupplyOrder>>(),
  }),
  getSupplyOrder: route({
    method: 'GET',
    path: '/supply-orders/:id',
    summary: 'One order.',
    access: 'manager',
    reply: replies<SupplyOrder>(),
  }),
  createSupplyOrder: route({
    method: 'POST',
    path: '/supply-orders',
    summary: 'Merge approved requests into a draft, summed by site and item.',
    access: 'manager',
    body: shape({ id: newId(), requestIds }),
    reply: replies<SupplyOrder>(),
    status: 201,
  }),
  editSupplyOrder: route({
    method: 'PATCH',
    path: '/supply-orders/:id',
    summary: 'Correct the quantities of a draft or placed order.',
    access: 'manager',
    body: shape({ lines: orderLines.required() }),
    reply: replies<SupplyOrder>(),
  }),
  placeSupplyOrder: route({
    method: 'POST',
    path: '/supply-orders/:id/place',
    summary: 'Note that a draft was sent to the supplier.',
    access: 'manager',
    reply: replies<SupplyOrder>(),
  }),
  cancelSupplyOrder: route({
    method: 'POST',
    path: '/supply-orders/:id/cancel',
    summary: 'Cancel a draft or placed order. Its requests return to approved.',
    access: 'manager',
    reply: replies<SupplyOrder>(),
  }),
  receiveSupplyOrder: route({
    method: 'POST',
    path: '/supply-orders/:id/receive',
    summary:
      'Add an order to stock, once. A line that `lines` leaves out came as ordered.',
    access: 'manager',
    body: shape({ lines: orderLines }),
    reply: replies<SupplyOrder>(),
  }),
  undoSupplyReceipt: route({
    method: 'POST',
    path: '/supply-orders/:id/undo-receipt',
    summary:
      'Take what was received back out of stock, unless any of it was counted since. The order is open again.',
    access: 'manager',
    reply: replies<SupplyOrder>(),
  }),
  listStock: route({
    method: 'GET',
    path: '/stock',
    summary: 'What was received or counted at each site, by item name.',
    access: 'manager',
    query: shape({ ...paging, siteId: reference() }),
    reply: replies<Page<Stock>>(),
  }),
  listReconciliations: route({
    method: 'GET',
    path: '/reconciliations',
    summary: 'Counts, newest first.',
    access: 'manager',
    query: shape({ ...paging, siteId: reference() }),
    reply: replies<Page<Reconciliation>>(),
  }),
  getReconciliation: route({
    method: 'GET',
    path: '/reconciliations/:id',
    summary: 'One count.',
    access: 'manager',
    reply: replies<Reconciliation>(),
  }),
  createReconciliation: route({
    method: 'POST',
    path: '/reconciliations',
    summary:
      'Set stock to what was counted. 409 if any `expected` is no longer the stock.',
    access: 'manager',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      lines: array(
        shape({
          itemId: reference().required(),
          counted: amount,
          expected: quantity(),
        }).required(),
      )
        .min(1)
        .max(limits.listItems)
        .required(),
    }),
    reply: replies<Reconciliation>(),
    status: 201,
  }),
  undoReconciliation: route({
    method: 'POST',
    path: '/reconciliations/:id/undo',
    summary:
      "Take the variances of a site's latest count back out of stock. The count stays listed.",
    access: 'manager',
    reply: replies<Reconciliation>(),
  }),
};

export const inventoryRoutes = { ...suppliesRoutes, ...stockRoutes };

export function isOrderOpen(status: OrderStatus): boolean {
  return status === 'draft' || status === 'placed';
}

import { array, number, type NumberSchema } from 'yup';
import { isExactQuantity, QUANTITY_PLACES } from '../rules/stock';
import {
  choice,
  decimal,
  filledText,
  flag,
  newId,
  paging,
  queryFlag,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';

export interface SupplyItem {
  id: string;
  companyId: string;
  name: string;
  unit: string;
  /** Only managers get it. */
  unitCost?: string;
  archived: boolean;
}

export const requestStatuses = [
  'pending',
  'approved',
  'ordered',
  'rejected',
] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export interface NamedItem {
  itemId: string;
  itemName: string;
  unit: string;
}

export interface SupplyRequest extends NamedItem {
  id: string;
  siteId: string;
  siteName: string;
  qty: number;
  requestedBy: string;
  requestedByName: string;
  requestedAt: string;
  status: RequestStatus;
  /** Why it was rejected. */
  reason: string | null;
  orderId: string | null;
  /** Its order was received, with some of this item for this site. */
  delivered: boolean;
  removed: boolean;
}

const LARGEST_REQUEST = 1_000_000;

export function quantity(): NumberSchema<number | undefined> {
  return number().test({
    name: 'not_a_decimal',
    params: { places: QUANTITY_PLACES },
    skipAbsent: true,
    test: value => isExactQuantity(value ?? 0),
  });
}

const unit = filledText(30);
const unitCost = decimal(4);
const askedQuantity = quantity().moreThan(0).max(LARGEST_REQUEST);

export const requestIds = array(reference().required())
  .min(1)
  .max(limits.listItems)
  .required();

/** The half of inventory that cleaners use too. */
export const suppliesRoutes = {
  listSupplyItems: route({
    method: 'GET',
    path: '/supply-items',
    summary: 'Items by name. Staff get them without costs.',
    access: 'employee',
    query: shape({ ...paging, search: text(), archived: queryFlag() }),
    reply: replies<Page<SupplyItem>>(),
  }),
  createSupplyItem: route({
    method: 'POST',
    path: '/supply-items',
    summary: 'Add an item that can be requested and counted.',
    access: 'manager',
    body: shape({
      id: newId(),
      name: filledText().required(),
      unit: unit.required(),
      unitCost: unitCost.required(),
    }),
    reply: replies<SupplyItem>(),
    status: 201,
  }),
  editSupplyItem: route({
    method: 'PATCH',
    path: '/supply-items/:id',
    summary:
      'Correct, archive or restore an item. Placed orders keep their costs.',
    access: 'manager',
    body: shape({ name: filledText(), unit, unitCost, archived: flag() }),
    reply: replies<SupplyItem>(),
  }),
  listSupplyRequests: route({
    method: 'GET',
    path: '/supply-requests',
    summary: 'Requests, newest first. Staff get their own.',
    access: 'employee',
    query: shape({
      ...paging,
      status: choice(requestStatuses),
      siteId: reference(),
    }),
    reply: replies<Page<SupplyRequest>>(),
  }),
  getSupplyRequest: route({
    method: 'GET',
    path: '/supply-requests/:id',
    summary: 'One request, even if it was removed.',
    access: 'employee',
    reply: replies<SupplyRequest>(),
  }),
  createSupplyRequest: route({
    method: 'POST',
    path: '/supply-requests',
    summary: 'Ask for an item at a site.',
    access: 'employee',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      itemId: reference().required(),
      qty: askedQuantity.required(),
    }),
    reply: replies<SupplyRequest>(),
    status: 201,
  }),
  editSupplyRequest: route({
    method: 'PATCH',
    path: '/supply-requests/:id',
    summary:
      'Correct a request: its author while it is pending, a manager until it is ordered.',
    access: 'employee',
    body: shape({
      siteId: reference(),
      itemId: reference(),
      qty: askedQuantity,
    }),
    reply: replies<SupplyRequest>(),
  }),
  removeSupplyRequest: route({
    method: 'DELETE',
    path: '/supply-requests/:id',
    summary: 'Withdraw a request, for as long as it could be corrected.',
    access: 'employee',
    reply: replies<SupplyRequest>(),
  }),
  approveSupplyRequest: route({
    method: 'POST',
    path: '/supply-requests/:id/approve',
    summary: 'Approve a request. A rejection can be turned this way too.',
    access: 'manager',
    reply: replies<SupplyRequest>(),
  }),
  approveSupplyRequests: route({
    method: 'POST',
    path: '/supply-requests/approve',
    summary: 'Approve several requests: all of them or none.',
    access: 'manager',
    body: shape({ requestIds }),
    reply: replies<{ items: SupplyRequest[] }>(),
  }),
  rejectSupplyRequest: route({
    method: 'POST',
    path: '/supply-requests/:id/reject',
    summary: 'Reject a request that is not on an order.',
    access: 'manager',
    body: shape({ reason: text(limits.noteLength) }),
    reply: replies<SupplyRequest>(),
  }),
};

/** Whether the caller may still correct or withdraw a request that they can see. */
export function mayChangeRequest(
  status: RequestStatus,
  isManager: boolean,
): boolean {
  return isManager ? status !== 'ordered' : status === 'pending';
}

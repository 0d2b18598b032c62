import { inventoryRoutes as routes } from '../../../core/contract/inventory.contract';
import { serve, serveCreate } from '../../services/endpoint';
import { createItem, editItem, getItem, listItems } from './items.service';
import { getOrder, listOrders } from './order-reads.service';
import {
  cancelOrder,
  createOrder,
  editOrder,
  placeOrder,
  receiveOrder,
  undoReceipt,
} from './orders.service';
import {
  answerRequest,
  answerRequests,
  createRequest,
  editRequest,
  getRequest,
  listRequests,
  removeRequest,
} from './requests.service';
import {
  createCount,
  getCount,
  listCounts,
  listStock,
  undoCount,
} from './stock.service';

export const inventoryEndpoints = [
  serve(routes.listSupplyItems, (caller, { query }) =>
    listItems(caller, query),
  ),
  serveCreate(
    routes.createSupplyItem,
    (caller, { id, body }) => createItem(caller, id, body),
    getItem,
  ),
  serve(routes.editSupplyItem, (caller, { params, body }) =>
    editItem(caller, params.id, body),
  ),

  serve(routes.listSupplyRequests, (caller, { query }) =>
    listRequests(caller, query),
  ),
  serve(routes.getSupplyRequest, (caller, { params }) =>
    getRequest(caller, params.id),
  ),
  serveCreate(
    routes.createSupplyRequest,
    (caller, { id, body }) => createRequest(caller, id, body),
    getRequest,
  ),
  serve(routes.editSupplyRequest, (caller, { params, body }) =>
    editRequest(caller, params.id, body),
  ),
  serve(routes.removeSupplyRequest, (caller, { params }) =>
    removeRequest(caller, params.id),
  ),
  serve(routes.approveSupplyRequest, (caller, { params }) =>
    answerRequest(caller, params.id, 'approved'),
  ),
  serve(routes.approveSupplyRequests, async (caller, { body }) => ({
    items: await answerRequests(caller, body.requestIds, 'approved'),
  })),
  serve(routes.rejectSupplyRequest, (caller, { params, body }) =>
    answerRequest(caller, params.id, 'rejected', body.reason),
  ),

  serve(routes.listSupplyOrders, (caller, { query }) =>
    listOrders(caller, query),
  ),
  serve(routes.getSupplyOrder, (caller, { params }) =>
    getOrder(caller, params.id),
  ),
  serveCreate(
    routes.createSupplyOrder,
    (caller, { id, body }) => createOrder(caller, id, body.requestIds),
    getOrder,
  ),
  serve(routes.editSupplyOrder, (caller, { params, body }) =>
    editOrder(caller, params.id, body.lines),
  ),
  serve(routes.placeSupplyOrder, (caller, { params }) =>
    placeOrder(caller, params.id),
  ),
  serve(routes.cancelSupplyOrder, (caller, { params }) =>
    cancelOrder(caller, params.id),
  ),
  serve(routes.receiveSupplyOrder, (caller, { params, body }) =>
    receiveOrder(caller, params.id, body.lines),
  ),
  serve(routes.undoSupplyReceipt, (caller, { params }) =>
    undoReceipt(caller, params.id),
  ),

  serve(routes.listStock, (caller, { query }) => listStock(caller, query)),
  serve(routes.listReconciliations, (caller, { query }) =>
    listCounts(caller, query),
  ),
  serve(routes.getReconciliation, (caller, { params }) =>
    getCount(caller, params.id),
  ),
  serveCreate(
    routes.createReconciliation,
    (caller, { id, body }) => createCount(caller, id, body),
    getCount,
  ),
  serve(routes.undoReconciliation, (caller, { params }) =>
    undoCount(caller, params.id),
  ),
];

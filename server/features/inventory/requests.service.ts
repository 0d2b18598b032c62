import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import {
  mayChangeRequest,
  type suppliesRoutes,
  type SupplyRequest,
} from '../../../core/contract/supplies.contract';
import { toIso } from '../../../core/rules/durations';
import { fromThousandths, toThousandths } from '../../../core/rules/stock';
import { lockCompany } from '../../services/company-scope';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import { requireOpenSite } from '../sites';
import { requireCurrentItem } from './items.service';
import {
  markInventoryChanged,
  tellAnswer,
  type Answer,
} from './request-alerts';
import {
  insertRequest,
  selectRequestPage,
  selectRequests,
  updateRequests,
  type NamedRequest,
} from './requests.queries';

function toRequest(row: NamedRequest): SupplyRequest {
  return {
    id: row.id,
    siteId: row.siteId,
    siteName: row.siteName,
    itemId: row.itemId,
    itemName: row.itemName,
    unit: row.unit,
    qty: fromThousandths(row.thousandths),
    requestedBy: row.requestedBy,
    requestedByName: row.requestedByName,
    requestedAt: toIso(row.requestedAt),
    status: row.status,
    reason: row.reason,
    orderId: row.orderId,
    delivered: (row.receivedThousandths ?? 0) > 0,
    removed: row.removed === 1,
  };
}

/** Each of these requests once, none of them withdrawn or ordered, and locked until the commit. */
export async function takeRequests(
  caller: Caller,
  ids: readonly string[],
): Promise<NamedRequest[]> {
  await lockCompany(caller);
  const rows = await selectRequests(caller, ids);
  if (rows.length < new Set(ids).size) {
    throw new Refusal('not_found');
  }
  for (const { removed, status, itemName: name } of rows) {
    if (removed) {
      throw new Refusal('request_removed', { name });
    }
    if (status === 'ordered') {
      throw new Refusal('request_ordered', { name });
    }
    if (!mayChangeRequest(status, caller.role === 'manager')) {
      throw new Refusal('request_answered');
    }
  }
  markInventoryChanged(caller, rows);
  return rows;
}

export async function getRequest(
  caller: Caller,
  id: string,
): Promise<SupplyRequest> {
  return toRequest(found((await selectRequests(caller, [id]))[0]));
}

export async function listRequests(
  caller: Caller,
  filter: QueryOf<typeof suppliesRoutes.listSupplyRequests>,
): Promise<Page<SupplyRequest>> {
  return mapPage(await selectRequestPage(caller, filter), toRequest);
}

export async function createRequest(
  caller: Caller,
  id: string,
  { siteId, itemId, qty }: BodyOf<typeof suppliesRoutes.createSupplyRequest>,
): Promise<SupplyRequest> {
  await requireOpenSite(caller, siteId);
  await requireCurrentItem(caller, itemId);
  const requestedBy = caller.userId;
  await insertRequest(caller, {
    id,
    companyId: caller.companyId,
    siteId,
    itemId,
    thousandths: toThousandths(qty),
    requestedBy,
    requestedAt: caller.now,
    status: 'pending',
    reason: null,
    orderId: null,
    removed: 0,
  });
  markInventoryChanged(caller, [{ requestedBy }]);
  return getRequest(caller, id);
}

export async function editRequest(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof suppliesRoutes.editSupplyRequest>,
): Promise<SupplyRequest> {
  const before = found((await takeRequests(caller, [id]))[0]);
  const { siteId = before.siteId, itemId = before.itemId, qty } = changes;
  await requireOpenSite(caller, siteId);
  await requireCurrentItem(caller, itemId);
  const thousandths = qty === undefined ? undefined : toThousandths(qty);
  await updateRequests(caller, [before], { siteId, itemId, thousandths });
  return getRequest(caller, id);
}

export async function removeRequest(
  caller: Caller,
  id: string,
): Promise<SupplyRequest> {
  const request = await getRequest(caller, id);
  if (!request.removed) {
    const rows = await takeRequests(caller, [id]);
    await updateRequests(caller, rows, { removed: 1 });
  }
  return { ...request, removed: true };
}

export async function answerRequests(
  caller: Caller,
  ids: readonly string[],
  answer: Answer,
  reason: string | null = null,
): Promise<SupplyRequest[]> {
  const rows = await takeRequests(caller, ids);
  const changes = { status: answer, reason: reason || null };
  await updateRequests(caller, rows, changes);
  const turned = rows.filter(({ status }) => status !== answer);
  await tellAnswer(caller, turned, answer, changes.reason);
  return rows.map(row => toRequest({ ...row, ...changes }));
}

export async function answerRequest(
  caller: Caller,
  id: string,
  answer: Answer,
  reason?: string,
): Promise<SupplyRequest> {
  return found((await answerRequests(caller, [id], answer, reason))[0]);
}

import {
  inventoryRoutes as routes,
  type Reconciliation,
  type SupplyOrder,
} from '../../core/contract/inventory.contract';
import type { BodyOf } from '../../core/contract/route';
import type {
  SupplyItem,
  SupplyRequest,
} from '../../core/contract/supplies.contract';
import type { TestCompany } from './test-company';

type CountedLine = BodyOf<typeof routes.createReconciliation>['lines'][number];

/** One item of a company. Everything happens at the company's own site unless another is given. */
export interface TestSupply {
  item: SupplyItem;
  /** Made by `staff`. */
  request(qty: number, siteId?: string): Promise<SupplyRequest>;
  /** A draft, from one approved request. */
  order(qty: number, siteId?: string): Promise<SupplyOrder>;
  deliver(qty: number, siteId?: string): Promise<SupplyOrder>;
  count(
    line: Omit<CountedLine, 'itemId'>,
    siteId?: string,
  ): Promise<Reconciliation>;
  level(siteId?: string): Promise<number | undefined>;
}

export async function approveAndMerge(
  { manager }: TestCompany,
  requests: readonly SupplyRequest[],
): Promise<SupplyOrder> {
  const body = { requestIds: requests.map(({ id }) => id) };
  await manager.call(routes.approveSupplyRequests, { body });
  return manager.call(routes.createSupplyOrder, { body });
}

export async function addSupply(
  company: TestCompany,
  details?: Partial<BodyOf<typeof routes.createSupplyItem>>,
): Promise<TestSupply> {
  const { manager, staff, site } = company;
  const item = await manager.call(routes.createSupplyItem, {
    body: { name: 'Paper towels', unit: 'case', unitCost: '24.50', ...details },
  });
  const itemId = item.id;
  const request: TestSupply['request'] = (qty, siteId = site.id) =>
    staff.call(routes.createSupplyRequest, { body: { siteId, itemId, qty } });
  const order: TestSupply['order'] = async (qty, siteId) =>
    approveAndMerge(company, [await request(qty, siteId)]);
  return {
    item,
    request,
    order,
    deliver: async (qty, siteId) =>
      manager.call(routes.receiveSupplyOrder, {
        params: { id: (await order(qty, siteId)).id },
        body: {},
      }),
    count: (line, siteId = site.id) =>
      manager.call(routes.createReconciliation, {
        body: { siteId, lines: [{ itemId, ...line }] },
      }),
    level: async (siteId = site.id) => {
      const stock = await manager.call(routes.listStock, { query: { siteId } });
      return stock.items.find(row => row.itemId === itemId)?.qty;
    },
  };
}

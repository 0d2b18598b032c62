import { inventoryRoutes as routes } from '../../../core/contract/inventory.contract';
import type { Route } from '../../../core/contract/route';
import { probe, type Probe } from '../probe';
import { addSupply, type TestSupply } from '../test-inventory';

const on =
  (make: (supply: TestSupply) => Promise<{ id: string }>) =>
  (route: Route, body?: object): Probe =>
    probe(route, async company => ({
      params: { id: (await make(await addSupply(company))).id },
      body,
    }));

const onItem = on(async ({ item }) => item);
const onRequest = on(supply => supply.request(5));
const onOrder = on(supply => supply.order(5));
const onCount = on(supply => supply.count({ counted: 5 }));

const listing = (route: Route): Probe =>
  probe(route, async company => {
    const supply = await addSupply(company);
    await supply.deliver(5);
    await supply.count({ counted: 4 });
    return {};
  });

export const inventoryProbes: Probe[] = [
  listing(routes.listSupplyItems),
  listing(routes.listSupplyRequests),
  listing(routes.listSupplyOrders),
  listing(routes.listStock),
  listing(routes.listReconciliations),
  probe(routes.createSupplyItem, () => ({
    body: { name: 'Soap', unit: 'jug', unitCost: '9' },
  })),
  onItem(routes.editSupplyItem, { unitCost: '9' }),
  probe(routes.createSupplyRequest, async company => {
    const { item } = await addSupply(company);
    return { body: { siteId: company.site.id, itemId: item.id, qty: 5 } };
  }),
  onRequest(routes.getSupplyRequest),
  onRequest(routes.editSupplyRequest, { qty: 6 }),
  onRequest(routes.removeSupplyRequest),
  onRequest(routes.approveSupplyRequest),
  onRequest(routes.rejectSupplyRequest),
  ...[routes.approveSupplyRequests, routes.createSupplyOrder].map(route =>
    probe(route, async company => {
      const { id } = await (await addSupply(company)).request(5);
      await company.admin.call(routes.approveSupplyRequest, { params: { id } });
      return { body: { requestIds: [id] } };
    }),
  ),
  onOrder(routes.getSupplyOrder),
  onOrder(routes.editSupplyOrder, { lines: [] }),
  onOrder(routes.placeSupplyOrder),
  onOrder(routes.cancelSupplyOrder),
  onOrder(routes.receiveSupplyOrder),
  on(supply => supply.deliver(5))(routes.undoSupplyReceipt),
  probe(routes.createReconciliation, async company => {
    const { item } = await addSupply(company);
    const lines = [{ itemId: item.id, counted: 5 }];
    return { body: { siteId: company.site.id, lines } };
  }),
  onCount(routes.getReconciliation),
  onCount(routes.undoReconciliation),
];

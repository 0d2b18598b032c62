import { randomUUID } from 'node:crypto';
import { inventoryRoutes as routes } from '../../../core/contract/inventory.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { addSupply, approveAndMerge } from '../../testing/test-inventory';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';

let server, company, manager, staff, towels;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  company = await server.newCompany();
  ({ manager, staff } = company);
  towels = await addSupply(company);
});

const on = ({ id }, body?) => ({ params: { id }, body });
const listed = async (person, route, query = {}) =>
  (await person.call(route, { query })).items;
const codeOf = async attempt => (await attempt).body.code;
const asking = qty => ({
  siteId: company.site.id,
  itemId: towels.item.id,
  qty,
});

test('staff see no costs, and only their own requests', async () => {
  const colleague = await company.addPerson('staff');
  const request = await towels.request(5);

  expect(await listed(manager, routes.listSupplyItems)).toMatchObject([
    { unitCost: '24.50' },
  ]);
  const seen = [
    await listed(staff, routes.listSupplyItems),
    await listed(staff, routes.listSupplyRequests),
  ];
  expect(seen).toMatchObject([[{ name: 'Paper towels' }], [{ qty: 5 }]]);
  expect(JSON.stringify(seen)).not.toMatch(/cost|24\.5/i);

  expect(await listed(colleague, routes.listSupplyRequests)).toEqual([]);
  for (const call of [
    colleague.attempt(routes.getSupplyRequest, on(request)),
    colleague.attempt(routes.editSupplyRequest, on(request, { qty: 1 })),
    colleague.attempt(routes.removeSupplyRequest, on(request)),
  ]) {
    expect((await call).status).toBe(404);
  }
});

test.each([
  [0, 'not_above'],
  [-1, 'not_above'],
  [0.0005, 'not_a_decimal'],
  [1_000_001, 'too_large'],
  ['5', 'not_a_number'],
])('a quantity of %p is refused as %s', async (qty, code) => {
  expect(
    await staff.attempt(routes.createSupplyRequest, { body: asking(qty) }),
  ).toMatchObject({ status: 422, body: { code, details: { field: 'qty' } } });
});

test('a resend makes no second request, even after the first was withdrawn', async () => {
  const body = { ...asking(1.005), id: randomUUID() };
  const send = () => staff.attempt(routes.createSupplyRequest, { body });
  expect(await send()).toMatchObject({ status: 201, body: { qty: 1.005 } });
  await staff.call(routes.removeSupplyRequest, on(body));
  expect(await send()).toMatchObject({ status: 200, body: { removed: true } });
  expect(await listed(manager, routes.listSupplyRequests)).toEqual([]);
  expect(
    await codeOf(manager.attempt(routes.approveSupplyRequest, on(body))),
  ).toBe('request_removed');
});

test('its author corrects a request until it is answered, and a manager until it is ordered', async () => {
  const request = await towels.request(5);
  const edit = (person, qty) =>
    person.attempt(routes.editSupplyRequest, on(request, { qty }));
  expect((await edit(staff, 6)).body.qty).toBe(6);
  await manager.call(routes.approveSupplyRequest, on(request));
  expect(await codeOf(edit(staff, 60))).toBe('request_answered');
  expect((await edit(manager, 4)).body.qty).toBe(4);

  expect((await approveAndMerge(company, [request])).lines).toMatchObject([
    { qty: 4 },
  ]);
  expect(await codeOf(edit(manager, 3))).toBe('request_ordered');
  for (const route of [
    routes.rejectSupplyRequest,
    routes.removeSupplyRequest,
  ]) {
    expect(await codeOf(manager.attempt(route, on(request)))).toBe(
      'request_ordered',
    );
  }
});

test('each new answer reaches the cleaner once, in their language', async () => {
  const maria = await company.addPerson('staff', { language: 'es' });
  const request = await maria.call(routes.createSupplyRequest, {
    body: asking(5),
  });
  const socket = await openSocket(maria);
  await manager.call(
    routes.rejectSupplyRequest,
    on(request, { reason: 'Hay en el sótano' }),
  );
  await manager.call(routes.approveSupplyRequest, on(request));
  await manager.call(routes.approveSupplyRequest, on(request));

  expect((await socket.next('alert')).alert).toMatchObject({
    title: 'Se rechazó tu solicitud de insumos',
    body: 'Paper towels · 5 cases · Acme Tower · Hay en el sótano',
    path: 'inventory',
  });
  expect((await socket.next('alert')).alert.title).toMatch(/aprobó/);
  await socket.settle();
  expect(socket.frames.filter(({ type }) => type === 'alert')).toEqual([]);
  expect(await listed(maria, routes.listSupplyRequests)).toMatchObject([
    { status: 'approved', reason: null },
  ]);
});

test('an archived item or site takes no new work and keeps its history', async () => {
  await towels.deliver(2);
  const waiting = await towels.request(5);
  const archive = archived =>
    manager.call(routes.editSupplyItem, on(towels.item, { archived }));
  await archive(true);

  expect(await listed(staff, routes.listSupplyItems)).toEqual([]);
  expect(
    await codeOf(
      staff.attempt(routes.createSupplyRequest, { body: asking(1) }),
    ),
  ).toBe('supply_archived');
  await expect(approveAndMerge(company, [waiting])).rejects.toThrow(
    'Paper towels is archived',
  );
  expect(await towels.level()).toBe(2);
  await towels.count({ counted: 0 });
  expect(await towels.level()).toBeUndefined();

  await archive(false);
  await manager.call(
    sitesRoutes.editSite,
    on(company.site, { archived: true }),
  );
  await expect(approveAndMerge(company, [waiting])).rejects.toThrow(
    'Acme Tower is archived',
  );
  expect(await listed(manager, routes.listSupplyOrders)).toMatchObject([
    { lines: [{ itemName: 'Paper towels', siteName: 'Acme Tower' }] },
  ]);
});

test('an item is listed once for each unit, with a tidy cost', async () => {
  await expect(
    addSupply(company, { name: ' PAPER towels', unit: 'Case' }),
  ).rejects.toThrow('supply_name_taken');
  await addSupply(company, { unit: 'roll', unitCost: '02' });
  await addSupply(company, { name: 'Bags', unitCost: '0.0350' });
  const costs = (await listed(manager, routes.listSupplyItems)).map(
    ({ unitCost }) => unitCost,
  );
  expect(costs.sort()).toEqual(['0.035', '2.00', '24.50']);
  expect(
    await listed(manager, routes.listSupplyItems, { search: 'bag' }),
  ).toHaveLength(1);
});

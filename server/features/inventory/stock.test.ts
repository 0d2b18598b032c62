import Big from 'big.js';
import fc from 'fast-check';
import { inventoryRoutes as routes } from '../../../core/contract/inventory.contract';
import { addSupply, approveAndMerge } from '../../testing/test-inventory';
import { startTestServer } from '../../testing/test-server';

let server, company, manager, towels;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  company = await server.newCompany();
  ({ manager } = company);
  towels = await addSupply(company);
});

const act = (route, { id }, body?) =>
  manager.attempt(route, { params: { id }, body });
const requestNow = async request =>
  (await act(routes.getSupplyRequest, request)).body;
const merge = (...requests) =>
  manager.attempt(routes.createSupplyOrder, {
    body: { requestIds: requests.map(({ id }) => id) },
  });
const submitCount = (...lines) =>
  manager.attempt(routes.createReconciliation, {
    body: { siteId: company.site.id, lines },
  });
const statusesOf = async attempts =>
  (await Promise.all(attempts)).map(({ status }) => status).sort();

test('only approved requests merge, summed by site and item, and a cancelled order frees them', async () => {
  const annex = await company.addSite({ name: 'Annex' });
  const requests = [
    await towels.request(0.1),
    await towels.request(0.2),
    await towels.request(4, annex.id),
  ];
  await act(routes.approveSupplyRequest, requests[0]);
  expect((await merge(...requests)).body.code).toBe('request_not_approved');
  expect((await requestNow(requests[0])).status).toBe('approved');

  const order = await approveAndMerge(company, [...requests, requests[0]]);
  expect(order).toMatchObject({
    number: 1,
    status: 'draft',
    total: '105.35',
    lines: [
      { siteName: 'Acme Tower', qty: 0.3 },
      { siteName: 'Annex', qty: 4 },
    ],
  });
  expect((await requestNow(requests[2])).status).toBe('ordered');

  await act(routes.cancelSupplyOrder, order);
  expect(await requestNow(requests[2])).toMatchObject({
    status: 'approved',
    orderId: null,
  });
  expect((await act(routes.receiveSupplyOrder, order)).body.code).toBe(
    'order_cancelled',
  );
  expect((await merge(...requests)).body.number).toBe(2);
});

test('of simultaneous merges, receipts and counts, one each takes effect', async () => {
  const request = await towels.request(5);
  await act(routes.approveSupplyRequest, request);
  expect(await statusesOf([merge(request), merge(request)])).toEqual([
    201, 422,
  ]);

  const order = { id: (await requestNow(request)).orderId };
  const receive = () => act(routes.receiveSupplyOrder, order);
  expect(await statusesOf([receive(), receive(), receive()])).toEqual([
    200, 422, 422,
  ]);
  expect(await towels.level()).toBe(5);
  expect((await act(routes.cancelSupplyOrder, order)).body.code).toBe(
    'order_received',
  );

  const count = () =>
    submitCount({ itemId: towels.item.id, counted: 3, expected: 5 });
  expect(await statusesOf([count(), count()])).toEqual([201, 409]);
  expect(await towels.level()).toBe(3);
});

test('an order is received with the quantities that came, at the costs it was placed with', async () => {
  const soap = await addSupply(company, { name: 'Soap', unitCost: '1' });
  const bags = await addSupply(company, { name: 'Bags', unitCost: '1' });
  const requests = [
    await bags.request(9),
    await towels.request(5),
    await soap.request(2),
  ];
  const order = await approveAndMerge(company, requests);
  const line = ({ item }, qty) => ({
    siteId: company.site.id,
    itemId: item.id,
    qty,
  });
  await act(routes.editSupplyOrder, order, { lines: [line(soap, 3)] });
  await act(routes.editSupplyItem, soap.item, { unitCost: '10' });
  await act(routes.placeSupplyOrder, order);
  await act(routes.editSupplyItem, soap.item, { unitCost: '99' });

  const receive = async (...lines) =>
    (await act(routes.receiveSupplyOrder, order, { lines })).body;
  const stray = await addSupply(company, { name: 'Mop' });
  expect((await receive(line(stray, 1))).code).toBe('line_not_on_order');
  expect((await receive(line(soap, 1), line(soap, 2))).code).toBe(
    'line_repeated',
  );
  expect(await receive(line(towels, 4), line(bags, 0))).toMatchObject({
    status: 'received',
    total: '128.00',
    lines: [
      { qty: 9, receivedQty: 0 },
      { qty: 5, receivedQty: 4 },
      { qty: 3, receivedQty: 3 },
    ],
  });
  expect([await towels.level(), await soap.level()]).toEqual([4, 3]);
  expect(await Promise.all(requests.map(requestNow))).toMatchObject([
    { delivered: false },
    { delivered: true },
    { delivered: true },
  ]);
});

test('a wrong receipt is undone, once, and the order received again', async () => {
  const order = await towels.order(5);
  await act(routes.placeSupplyOrder, order);
  await towels.count({ counted: 2 });
  server.clock.advance(1_000);
  const receive = qty =>
    act(routes.receiveSupplyOrder, order, {
      lines: [{ siteId: company.site.id, itemId: towels.item.id, qty }],
    });
  await receive(50);

  const undo = () => act(routes.undoSupplyReceipt, order);
  await Promise.all([undo(), undo()]);
  expect((await act(routes.getSupplyOrder, order)).body).toMatchObject({
    status: 'placed',
    receivedAt: null,
    total: '122.50',
  });
  expect(await towels.level()).toBe(2);
  await receive(5);
  expect(await towels.level()).toBe(7);
});

test('a receipt stands while a later count of its item does', async () => {
  const order = await towels.deliver(50);
  const count = await towels.count({ counted: 5 });
  expect((await act(routes.undoSupplyReceipt, order)).body.code).toBe(
    'receipt_counted',
  );
  expect(await towels.level()).toBe(5);
  await act(routes.undoReconciliation, count);
  expect((await act(routes.undoSupplyReceipt, order)).body.status).toBe(
    'draft',
  );
  expect(await towels.level()).toBe(0);
});

test('a count opened at 20 is asked again against 25 when 5 arrive meanwhile', async () => {
  const itemId = towels.item.id;
  await towels.deliver(20);
  await towels.deliver(5);
  expect(
    await submitCount({ itemId, counted: 17, expected: 20 }),
  ).toMatchObject({
    status: 409,
    body: {
      code: 'stock_moved',
      details: { lines: [{ itemId, expected: 25 }] },
    },
  });
  expect(await towels.level()).toBe(25);
  expect(
    (await towels.count({ counted: 22, expected: 25 })).lines,
  ).toMatchObject([{ variance: -3 }]);
});

test('stock of 0.1 plus 0.2 received is 0.3, and counting 0.3 shows no variance', async () => {
  await towels.count({ counted: 0.1 });
  await towels.deliver(0.2);
  expect(await towels.level()).toBe(0.3);
  expect(
    (await towels.count({ counted: 0.3, expected: 0.3 })).lines,
  ).toMatchObject([{ expected: 0.3, variance: 0 }]);
});

test('a count leaves other items alone, and only the latest can be undone', async () => {
  const soap = await addSupply(company, { name: 'Soap' });
  await soap.deliver(7);
  const first = await towels.count({ counted: 20 });
  const typo = await towels.count({ counted: 170 });
  await towels.deliver(5);

  expect((await act(routes.undoReconciliation, first)).body.code).toBe(
    'count_superseded',
  );
  await act(routes.undoReconciliation, typo);
  await act(routes.undoReconciliation, typo);
  expect([await towels.level(), await soap.level()]).toEqual([25, 7]);
  expect(
    (await manager.call(routes.listReconciliations, { query: {} })).items,
  ).toMatchObject([{ undone: true }, { undone: false }]);
});

test.each([
  'listSupplyRequests',
  'listSupplyOrders',
  'listStock',
  'listReconciliations',
])('%s pages through every row, with no query per row', async name => {
  for (const item of ['Soap', 'Bags', 'Mop']) {
    const supply = await addSupply(company, { name: item });
    await supply.deliver(1);
    await supply.count({ counted: 2 });
  }
  const list = query => manager.call(routes[name], { query });
  const first = await list({ limit: '2' });
  const rest = await list({ cursor: first.nextCursor });
  expect([...first.items, ...rest.items]).toEqual((await list({})).items);
  expect(rest.items).toHaveLength(1);
  expect(await server.queriesOf(() => list({}))).toHaveLength(
    (await server.queriesOf(() => list({ limit: '1' }))).length,
  );
});

test('after any run of deliveries, cancellations, counts and undoing, stock is what exact arithmetic says', async () => {
  const step = fc.record({
    kind: fc.constantFrom('deliver', 'cancel', 'count', 'undo'),
    at: fc.constantFrom(0, 1),
    qty: fc.integer({ min: 1, max: 999_999_999 }).map(n => n / 1000),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 6, maxLength: 14 }),
      async steps => {
        const shelves = [await company.addSite(), await company.addSite()].map(
          ({ id }) => ({ id, level: new Big(0), counts: [] }),
        );
        for (const { kind, at, qty } of steps) {
          const shelf = shelves[at];
          if (kind === 'deliver') {
            await towels.deliver(qty, shelf.id);
            shelf.level = shelf.level.plus(qty);
          } else if (kind === 'cancel') {
            await act(
              routes.cancelSupplyOrder,
              await towels.order(qty, shelf.id),
            );
          } else if (kind === 'count') {
            const expected = shelf.level.toNumber();
            shelf.counts.push(
              await towels.count({ counted: qty, expected }, shelf.id),
            );
            shelf.level = new Big(qty);
          } else if (shelf.counts.length > 0) {
            const count = shelf.counts.pop();
            await act(routes.undoReconciliation, count);
            shelf.level = shelf.level.minus(count.lines[0].variance);
          }
        }
        for (const { id, level } of shelves) {
          expect((await towels.level(id)) ?? 0).toBe(level.toNumber());
          expect(level.gte(0)).toBe(true);
        }
      },
    ),
    { seed: 6, numRuns: 12 },
  );
});

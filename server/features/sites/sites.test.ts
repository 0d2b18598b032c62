import { sitesRoutes as routes } from '../../../core/contract/sites.contract';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
  server.clock.set('2027-02-08T12:00:00Z');
});
beforeEach(async () => {
  co = await server.newCompany();
});
afterAll(() => server.close());

const read = (person, { id }) =>
  person.attempt(routes.getSite, { params: { id } });
const edit = body =>
  co.manager.attempt(routes.editSite, { params: { id: co.site.id }, body });

test('a radius is 150 m unless given, and from 50 to 500', async () => {
  expect(co.site.radiusM).toBe(150);
  const answers = await Promise.all(
    [49, 50, 500, 501, 99.5].map(radiusM => edit({ radiusM })),
  );
  expect(answers.map(({ body }) => body.code)).toEqual([
    'too_small',
    undefined,
    undefined,
    'too_large',
    'not_whole',
  ]);
});

test('a cleaner sees every fence, and the SOP only where they work', async () => {
  await edit({ sop: 'Alarm 4412' });
  expect((await read(co.staff, co.site)).body).toEqual({
    ...co.site,
    sop: undefined,
  });
  await co.addShift('2027-02-09T00:00:00Z', '2027-02-09T04:00:00Z');
  expect((await read(co.staff, co.site)).body.sop).toBe('Alarm 4412');
  expect(
    (
      await co.staff.attempt(routes.listSites, {
        query: { userId: co.manager.id },
      })
    ).status,
  ).toBe(403);
});

test('a client sees the name and address of their own sites only', async () => {
  const other = await co.addSite({ customerId: (await co.addCustomer()).id });
  const { id, customerId, customerName, name, address } = co.site;
  const listing = {
    id,
    customerId,
    customerName,
    name,
    address,
    archived: false,
  };
  expect((await co.client.call(routes.listSites, { query: {} })).items).toEqual(
    [listing],
  );
  expect((await read(co.client, co.site)).body).toEqual(listing);
  expect((await read(co.client, other)).status).toBe(404);
});

test('an archived site leaves the list, takes no shifts and can be restored', async () => {
  const listed = async query =>
    (await co.manager.call(routes.listSites, { query })).items.length;
  await edit({ archived: true });
  expect([await listed({}), await listed({ archived: 'true' })]).toEqual([
    0, 1,
  ]);
  await expect(
    co.addShift('2027-02-09T00:00:00Z', '2027-02-09T04:00:00Z'),
  ).rejects.toThrow('site_archived');
  await edit({ archived: false });
  expect(await listed({})).toBe(1);
});

test("a change reaches the company's screens and no one else's", async () => {
  const [ours, theirs] = [
    await openSocket(co.staff),
    await openSocket((await server.newEmptyCompany()).admin),
  ];
  await edit({ name: 'Acme Annex' });
  expect((await ours.next('changed')).topics).toContain('sites');
  await theirs.settle();
  expect(theirs.frames).toEqual([]);
});

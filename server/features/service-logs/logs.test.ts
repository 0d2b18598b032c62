import { randomUUID } from 'node:crypto';
import { areasRoutes } from '../../../core/contract/areas.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { addArea } from '../../testing/test-checklists';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import { chicago, chicagoIso, punchAt } from '../../testing/test-time';

let server, company, admin, staff, client, site;

const log = (more = {}, person = admin) =>
  person.attempt(routes.createServiceLog, {
    body: { siteId: site.id, type: 'Floor care', ...more },
  });
const typesSeenBy = async (person, query = {}) =>
  (await person.call(routes.listServiceLogs, { query })).items.map(
    ({ type }) => type,
  );
const statusOf = async (person, route, { id }) =>
  (await person.attempt(route, { params: { id }, query: {} })).status;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-08 18:00'));
  company = await server.newCompany();
  ({ admin, staff, client, site } = company);
});

test('a cleaner with no shift at a site can log there only for time on the clock', async () => {
  expect((await log({}, staff)).body.code).toBe('log_off_site');
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  await punchAt(server, staff, 'out', site, chicago('02-08 20:00'));
  server.clock.set(chicago('02-09 07:00'));
  expect((await log({}, staff)).body.code).toBe('log_off_site');

  const late = { id: randomUUID(), performedAt: chicagoIso('02-08 19:00') };
  const first = await log(late, staff);
  expect(first).toMatchObject({
    status: 201,
    body: {
      ...late,
      stampedAt: chicagoIso('02-09 07:00'),
      crew: ['Sam Cleaner'],
      typeEs: 'Cuidado de pisos',
    },
  });
  server.clock.set(chicago('02-09 08:00'));
  expect(await log({ ...late, queued: true }, staff)).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect(await typesSeenBy(staff, { userId: staff.id })).toHaveLength(1);
});

test("a phone's wrong clock is corrected, and nothing is performed after its stamp", async () => {
  const slow = await log({
    performedAt: chicagoIso('02-08 14:30'),
    sentAt: chicagoIso('02-08 15:00'),
  });
  expect(slow.body.performedAt).toBe(chicagoIso('02-08 17:30'));
  const ahead = await log({ performedAt: chicagoIso('02-09 18:00') });
  expect(ahead.body.performedAt).toBe(chicagoIso('02-08 18:00'));
  expect((await log({ stampedAt: chicagoIso('02-01 18:00') })).status).toBe(
    422,
  );
});

test("a fifth photo, another's photo and another site's area are refused, and a removed area is not", async () => {
  const { url } = await staff.uploadPhoto(await plainJpeg());
  expect((await log({ photoUrls: Array(5).fill(url) })).body).toMatchObject({
    code: 'too_many',
    message: expect.stringContaining('at most 4'),
  });
  expect((await log({ photoUrls: [url] })).status).toBe(404);
  const elsewhere = await addArea(
    company,
    'Hall',
    (await company.addSite()).id,
  );
  expect((await log({ areaId: elsewhere.id })).body.code).toBe(
    'area_of_other_site',
  );
  const { id } = await addArea(company, 'Lobby');
  await admin.call(areasRoutes.removeArea, { params: { id } });
  expect((await log({ areaId: id })).body.areaName).toBe('Lobby');
});

test('each role sees the logs, photos and PDFs of its own sites only', async () => {
  const customerId = (await company.addCustomer()).id;
  const other = await company.addSite({ customerId });
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'));
  const photo = await admin.uploadPhoto(await plainJpeg());
  const { body: theirs } = await log({
    siteId: other.id,
    type: 'Theirs',
    photoUrls: [photo.url],
  });
  server.clock.set(chicago('02-08 19:00'));
  const { body: ours } = await log({ type: 'Ours' });

  expect(await typesSeenBy(company.manager)).toEqual(['Ours', 'Theirs']);
  for (const person of [staff, client]) {
    expect(await typesSeenBy(person)).toEqual(['Ours']);
    expect(await typesSeenBy(person, { siteId: other.id })).toEqual([]);
    expect(await typesSeenBy(person, { userId: admin.id })).toEqual(['Ours']);
    expect(await statusOf(person, routes.printServiceLog, ours)).toBe(200);
    expect(await statusOf(person, routes.getServiceLog, theirs)).toBe(404);
    expect(await statusOf(person, routes.printServiceLog, theirs)).toBe(404);
    expect(await statusOf(person, photosRoutes.getPhoto, photo)).toBe(404);
  }
  const contact = await company.addPerson('client', { customerId });
  expect(await statusOf(contact, photosRoutes.getPhoto, photo)).toBe(200);
  expect((await client.call(routes.getServiceSummary)).photos).toBe(0);
  expect((await contact.call(routes.getServiceSummary)).photos).toBe(1);

  await admin.call(sitesRoutes.editSite, {
    params: { id: other.id },
    body: { archived: true },
  });
  expect(await typesSeenBy(contact)).toEqual([]);
  expect(await typesSeenBy(admin, { siteId: other.id })).toEqual(['Theirs']);
});

test("dates are the company's workdays, and a page costs the same queries however long", async () => {
  const queriesOfPage = async () =>
    (await server.queriesOf(() => typesSeenBy(client))).length;
  await log({ type: 'a', performedAt: chicagoIso('02-06 23:59') });
  await queriesOfPage();
  const forOne = await queriesOfPage();
  await log({ type: 'b', performedAt: chicagoIso('02-07 00:00') });
  await log({ type: 'c', performedAt: chicagoIso('02-07 23:59') });
  await log({ type: 'd', performedAt: chicagoIso('02-08 00:00') });
  const day = { from: '2027-02-07', to: '2027-02-07' };
  expect(await typesSeenBy(client, day)).toEqual(['c', 'b']);
  expect(await queriesOfPage()).toBe(forOne);

  const { nextCursor: cursor } = await client.call(routes.listServiceLogs, {
    query: { limit: '3' },
  });
  expect(await typesSeenBy(client, { cursor })).toEqual(['a']);
});

test('annotations keep their order, and a client gets only those marked for them', async () => {
  const params = { id: (await log()).body.id };
  const internal = { id: randomUUID(), text: 'Bill this as an extra' };
  for (const body of [
    internal,
    { text: 'Dry by 7', visibleToClient: true },
    internal,
  ]) {
    await admin.call(routes.annotateServiceLog, { params, body });
  }
  const notesOf = ({ annotations }) => annotations.map(({ text }) => text);
  expect(notesOf(await admin.call(routes.getServiceLog, { params }))).toEqual([
    'Bill this as an extra',
    'Dry by 7',
  ]);
  const { items } = await client.call(routes.listServiceLogs, { query: {} });
  expect(items.map(notesOf)).toEqual([['Dry by 7']]);
});

test('the PDF holds each photo, and a long note runs on to more pages', async () => {
  const photoUrls = [];
  for (let count = 0; count < 3; count += 1) {
    photoUrls.push((await admin.uploadPhoto(await plainJpeg())).url);
  }
  const { body } = await log({ photoUrls, note: 'Waxed.\n'.repeat(80) });
  const { body: pdf, headers } = await client.attempt(routes.printServiceLog, {
    params: { id: body.id },
  });
  const source = Buffer.from(pdf).toString('latin1');
  expect(source.match(/\/DCTDecode/g)).toHaveLength(3);
  expect(source.match(/\/Type \/Page\n/g).length).toBeGreaterThan(1);
  expect(headers.get('content-disposition')).toContain(
    'acme-tower-2027-02-08.pdf',
  );
});

test('managers keep the list of types, and logs keep the name they were given', async () => {
  const names = async () =>
    (await staff.call(routes.listServiceTypes)).items.map(({ name }) => name);
  expect(await names()).toContain('Floor care');
  const add = name =>
    admin.attempt(routes.createServiceType, { body: { name } });
  expect((await add(' floor CARE ')).body.code).toBe('service_type_taken');

  const params = { id: (await add('Grout')).body.id };
  await log({ type: 'Grout' });
  await admin.call(routes.editServiceType, { params, body: { name: 'Tile' } });
  expect(await names()).toContain('Tile');
  for (const { id } of (await admin.call(routes.listServiceTypes)).items) {
    await admin.call(routes.removeServiceType, { params: { id } });
  }
  await company.addPerson('staff');
  expect(await names()).toEqual([]);
  expect(await typesSeenBy(client)).toEqual(['Grout']);
});

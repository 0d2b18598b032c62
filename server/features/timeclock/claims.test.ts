import { randomUUID } from 'node:crypto';
import { timeclockRoutes as routes } from '../../../core/contract/timeclock.contract';
import { startTestServer } from '../../testing/test-server';
import {
  chicago,
  chicagoIso,
  punchAt,
  punchBody,
  workAt,
} from '../../testing/test-time';

let server, company, staff, site;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-08 18:00'));
  company = await server.newCompany();
  ({ staff, site } = company);
});

const claim = (kind, details?, person = staff) =>
  person.attempt(routes.createTimeClaim, {
    body: { id: randomUUID(), kind, reason: 'My phone died', ...details },
  });
const entries = async () =>
  (await staff.call(routes.listTimeEntries, { query: {} })).items.reverse();
const held = {
  status: 'needs_review',
  seconds: 0,
  flags: expect.arrayContaining(['claim']),
};

test.each([[chicagoIso('02-08 22:00')], [undefined]])(
  '"I forgot to clock out" at %s frees the next shift',
  async end => {
    const { entryId } = await punchAt(
      server,
      staff,
      'in',
      site,
      chicago('02-08 18:00'),
    );
    server.clock.set(chicago('02-09 06:00'));
    expect(await claim('forgot_out', { end })).toMatchObject({
      status: 201,
      body: { entryId, status: 'pending' },
    });
    await workAt(server, staff, site, '02-09 06:00', '02-09 08:00');
    expect(await entries()).toMatchObject([
      { ...held, end: end ?? null },
      { seconds: 7200 },
    ]);
  },
);

test('a claimed "in" takes its place in the order', async () => {
  const { body } = await claim('no_location', {
    siteId: site.id,
    start: chicagoIso('02-08 18:00'),
  });
  expect(body.entryId).toBe(body.id);
  const second = await staff.attempt(routes.createPunch, {
    body: punchBody('in', site, chicago('02-08 18:01')),
  });
  expect(second.body.code).toBe('already_clocked_in');
  await punchAt(server, staff, 'out', site, chicago('02-08 22:00'));
  expect(await entries()).toMatchObject([
    {
      ...held,
      start: chicagoIso('02-08 18:00'),
      end: chicagoIso('02-08 22:00'),
    },
  ]);
});

test('a claim for no location, with no time, is the punch that comes next', async () => {
  await claim('no_location', { siteId: site.id });
  server.clock.set(chicago('02-08 22:00'));
  await claim('no_location');
  expect(await entries()).toMatchObject([
    { ...held, end: chicagoIso('02-08 22:00'), insideFence: null },
  ]);
});

test('a dispute sends an entry to review and leaves its hours alone', async () => {
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'));
  const entryId = await workAt(
    server,
    staff,
    site,
    '02-08 18:00',
    '02-08 22:00',
  );
  expect((await claim('dispute', { entryId }, company.manager)).status).toBe(
    404,
  );
  await claim('dispute', { entryId, start: chicagoIso('02-08 17:00') });
  expect(await entries()).toMatchObject([
    { status: 'needs_review', flags: ['claim'], seconds: 4 * 3600 },
  ]);
});

test('a claim sent twice is filed once', async () => {
  const worked = {
    id: randomUUID(),
    siteId: site.id,
    start: chicagoIso('02-07 18:00'),
    end: chicagoIso('02-07 22:00'),
  };
  expect((await claim('not_punched', worked)).status).toBe(201);
  expect((await claim('not_punched', { ...worked, queued: true })).status).toBe(
    200,
  );
  expect(await entries()).toMatchObject([held]);
});

test.each([
  ['not_punched', { start: '02-07 18:00' }, 'required'],
  [
    'not_punched',
    { start: '02-07 18:00', end: '02-07 17:00' },
    'end_before_start',
  ],
  [
    'not_punched',
    { start: '02-06 18:00', end: '02-07 18:01' },
    'entry_too_long',
  ],
  [
    'not_punched',
    { start: '02-08 17:00', end: '02-08 19:00' },
    'time_in_future',
  ],
  ['forgot_out', {}, 'not_clocked_in'],
  ['dispute', {}, 'required'],
])('%s with %j is refused as %s', async (kind, times, code) => {
  const ends = Object.fromEntries(
    Object.entries(times).map(([name, time]) => [name, chicagoIso(time)]),
  );
  expect(await claim(kind, { siteId: site.id, ...ends })).toMatchObject({
    status: 422,
    body: { code },
  });
  expect(await entries()).toEqual([]);
});

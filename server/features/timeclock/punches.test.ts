import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { timeclockRoutes as routes } from '../../../core/contract/timeclock.contract';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';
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

const send = (type, time, details?, person = staff) =>
  person.attempt(routes.createPunch, {
    body: punchBody(type, site, chicago(time), details),
  });
const live = (type, time, details?) =>
  punchAt(server, staff, type, site, chicago(time), details);
const queued = (type, time, details?) =>
  send(type, time, { queued: true, ...details });
const listOf = async (route, query = {}) =>
  (await company.manager.call(route, { query })).items;
const entries = async (query?) =>
  (await listOf(routes.listTimeEntries, query)).reverse();
const FAR = { lat: 41.888094 };

describe('a live punch', () => {
  test('inside the fence joins the shift, and the manager hears of it', async () => {
    const shift = await company.addShift(
      chicago('02-08 18:00'),
      chicago('02-08 22:00'),
    );
    const socket = await openSocket(company.manager);
    expect(await send('in', '02-08 18:00', { lat: 41.88036 })).toMatchObject({
      status: 201,
      body: {
        insideFence: true,
        distanceM: 40,
        shiftId: shift.id,
        flags: [],
        source: 'device',
        held: false,
      },
    });
    expect((await socket.next('changed')).topics).toContain('time');
    expect(await entries()).toMatchObject([
      {
        status: 'open',
        end: null,
        seconds: 0,
        userName: 'Sam Cleaner',
        siteName: 'Acme Tower',
      },
    ]);
  });

  test.each([
    [FAR, { code: 'outside_fence', details: { distanceM: 900 } }],
    [{ accuracyM: 101 }, { code: 'weak_fix' }],
    [{ type: 'out' }, { code: 'not_clocked_in' }],
    [
      {
        deviceTime: chicagoIso('02-08 20:00'),
        sentAt: chicagoIso('02-08 18:00'),
      },
      { code: 'time_in_future' },
    ],
  ])('with %j is refused, and nothing is saved', async (details, body) => {
    expect(await send('in', '02-08 18:00', details)).toMatchObject({
      status: 422,
      body,
    });
    expect(await listOf(routes.listPunches)).toEqual([]);
  });

  test('over midnight makes one entry on the shift that it began in', async () => {
    const monday = await company.addShift(
      chicago('02-08 22:00'),
      chicago('02-09 06:00'),
    );
    await company.addShift(chicago('02-09 14:00'), chicago('02-09 18:00'));
    await workAt(server, staff, site, '02-08 22:05', '02-09 06:10');
    expect(
      await entries({ from: '2027-02-08', to: '2027-02-08' }),
    ).toMatchObject([
      {
        shiftId: monday.id,
        seconds: 8 * 3600 + 300,
        workday: '2027-02-08',
        status: 'ready',
        insideFence: true,
      },
    ]);
    expect(await entries({ from: '2027-02-09' })).toEqual([]);
  });

  test('wins once when several are sent at the same moment', async () => {
    const answers = await Promise.all(
      [1, 2, 3].map(() => send('in', '02-08 18:00')),
    );
    expect(
      answers.map(({ status, body }) => body.code ?? status).sort(),
    ).toEqual([201, 'already_clocked_in', 'already_clocked_in']);
    expect(await listOf(routes.listPunches)).toHaveLength(1);
  });

  test('resent after a lost reply is the same punch, and its id serves no other', async () => {
    const first = await live('in', '02-08 18:00');
    server.clock.set(chicago('02-08 19:00'));
    const again = { id: first.id, sentAt: chicagoIso('02-08 19:00') };
    expect(await queued('in', '02-08 18:00', again)).toMatchObject({
      status: 200,
      body: first,
    });
    await live('out', '02-08 22:00');
    expect(await send('in', '02-08 18:00', { id: first.id })).toMatchObject({
      status: 200,
      body: { serverTime: first.serverTime },
    });
    expect((await send('in', '02-08 22:00', { id: first.id })).status).toBe(
      409,
    );
    expect(await listOf(routes.listPunches)).toHaveLength(2);
  });

  test.each([
    ['18:15:00', [], '18:15:00'],
    ['18:14:59', ['clock_wrong'], '18:25:00'],
    ['18:35:01', ['clock_wrong'], '18:25:00'],
  ])(
    'made at %s and received at 18:25 has flags %j and counts from %s',
    async (made, flags, counted) => {
      await company.addShift(chicago('02-08 18:15'), chicago('02-08 22:00'));
      server.clock.set(chicago('02-08 18:25'));
      expect((await send('in', `02-08 ${made}`)).body).toMatchObject({
        flags,
        deviceTime: chicagoIso(`02-08 ${made}`),
        countedTime: chicagoIso(`02-08 ${counted}`),
      });
    },
  );

  test('keeps the fence as it stood', async () => {
    await live('in', '02-08 18:00');
    await company.admin.call(sitesRoutes.editSite, {
      params: { id: site.id },
      body: { lat: 42, radiusM: 50 },
    });
    expect(await listOf(routes.listPunches)).toMatchObject([
      { fence: { lat: 41.88, radiusM: 150 }, insideFence: true },
    ]);
  });

  test('refused in the middle of a crew spoils no other', async () => {
    const crew = await Promise.all(
      Array.from({ length: 12 }, () => company.addPerson('staff')),
    );
    const answers = await Promise.all(
      crew.map((person, at) =>
        send('in', '02-08 18:00', at === 5 ? FAR : {}, person),
      ),
    );
    expect(answers.map(({ status }) => status)).toEqual(
      crew.map((_, at) => (at === 5 ? 422 : 201)),
    );
    expect(await entries()).toHaveLength(11);
  });
});

test('a forgotten clock-out is flagged after 16 hours, pays nothing and blocks nothing', async () => {
  await live('in', '02-08 18:00');
  server.clock.set(chicago('02-09 09:59:59'));
  expect(await entries({ status: 'open' })).toHaveLength(1);
  server.clock.set(chicago('02-09 10:00'));
  expect((await entries({ status: 'needs_review' }))[0].flags).toContain(
    'over_16h',
  );
  await workAt(server, staff, site, '02-09 18:00', '02-09 22:00');
  expect(await entries()).toMatchObject([
    { end: null, seconds: 0, held: true },
    { seconds: 4 * 3600 },
  ]);
});

test.each(['02-09', '02-11', '02-20'])(
  'an "in" that nothing has flagged yet does not block one on %s',
  async day => {
    await live('in', '02-08 18:00');
    server.clock.set(chicago(`${day} 19:00`));
    expect((await send('in', `${day} 19:00`)).status).toBe(201);
    expect(await entries()).toMatchObject([
      { running: false },
      { running: true },
    ]);
  },
);

describe('a queued punch', () => {
  test('keeps both times, and its hours count', async () => {
    server.clock.set(chicago('02-08 23:00'));
    await queued('in', '02-08 18:00', { sentAt: chicagoIso('02-08 23:00') });
    expect((await queued('out', '02-08 22:00')).body).toMatchObject({
      deviceTime: chicagoIso('02-08 22:00'),
      serverTime: chicagoIso('02-08 23:00'),
      flags: ['late_sync'],
    });
    expect(await entries()).toMatchObject([
      { seconds: 4 * 3600, status: 'needs_review', held: false },
    ]);
  });

  test('finds its partner whichever arrives first', async () => {
    server.clock.set(chicago('02-08 23:00'));
    expect((await queued('out', '02-08 22:00')).body).toMatchObject({
      held: true,
      flags: ['missing_in', 'late_sync'],
    });
    const { body: start } = await queued('in', '02-08 18:00');
    expect(await entries()).toMatchObject([
      { id: start.id, seconds: 4 * 3600 },
    ]);
    expect(await listOf(routes.listPunches)).toMatchObject([
      { entryId: start.id, held: false },
      { entryId: start.id },
    ]);
  });

  test.each([
    ['outside_fence', '02-08 17:00', FAR],
    ['future', '02-08 23:30', {}],
  ])('is held as %s, and blocks no live punch', async (flag, time, details) => {
    const held = await queued('in', time, details);
    expect(held).toMatchObject({
      status: 201,
      body: { held: true, flags: expect.arrayContaining([flag]) },
    });
    await workAt(server, staff, site, '02-08 18:00', '02-08 22:00');
    expect((await entries()).map(({ seconds }) => seconds).sort()).toEqual([
      0,
      4 * 3600,
    ]);
  });

  test('inside time that counts is held and takes none of it', async () => {
    await workAt(server, staff, site, '02-08 18:00', '02-08 22:00');
    await queued('in', '02-08 21:00');
    server.clock.set(chicago('02-08 23:00'));
    await queued('out', '02-08 23:00');
    expect(await entries()).toMatchObject([
      { seconds: 4 * 3600 },
      { seconds: 0, flags: expect.arrayContaining(['overlap']) },
    ]);
  });

  test('from before a deactivation is held, and no other gets in', async () => {
    await company.admin.call(peopleRoutes.editUser, {
      params: { id: staff.id },
      body: { active: false },
    });
    server.clock.set(chicago('02-08 19:00'));
    expect((await queued('in', '02-08 17:00')).body).toMatchObject({
      held: true,
      flags: expect.arrayContaining(['deactivated']),
    });
    expect((await queued('out', '02-08 18:30')).status).toBe(401);
    expect((await send('out', '02-08 19:00')).status).toBe(401);
  });
});

describe('flags that do not stop the hours', () => {
  const flagsOfEntries = async () =>
    (await entries()).map(({ flags }) => flags);

  test('lateness is measured against the grace period', async () => {
    await company.admin.call(companyRoutes.editCompany, {
      body: { graceMinutes: 5 },
    });
    for (const day of ['02-08', '02-09']) {
      await company.addShift(chicago(`${day} 18:00`), chicago(`${day} 22:00`));
    }
    await workAt(server, staff, site, '02-08 18:05', '02-08 21:55');
    await workAt(server, staff, site, '02-09 18:06', '02-09 21:54');
    expect(await flagsOfEntries()).toEqual([[], ['late_in', 'early_out']]);
    await company.admin.call(companyRoutes.editCompany, {
      body: { graceMinutes: 6 },
    });
    expect(await flagsOfEntries()).toEqual([[], []]);
  });

  test('a mocked location and a trip that nobody could make', async () => {
    const distant = await company.addSite({ lat: 42.3 });
    await workAt(server, staff, site, '02-08 18:00', '02-08 20:00');
    await punchAt(server, staff, 'in', distant, chicago('02-08 20:05'), {
      mocked: true,
    });
    expect((await flagsOfEntries())[1]).toEqual([
      'mocked',
      'impossible_travel',
      'unscheduled',
    ]);
  });

  test('one phone punching for two people flags both', async () => {
    await live('in', '02-08 18:00', { deviceId: 'phone' });
    await punchAt(
      server,
      await company.addPerson('staff'),
      'in',
      site,
      chicago('02-08 18:01'),
      { deviceId: 'phone' },
    );
    await punchAt(
      server,
      await company.addPerson('staff'),
      'in',
      site,
      chicago('02-08 23:00'),
      { deviceId: 'phone' },
    );
    expect(
      (await flagsOfEntries()).map(flags => flags.includes('shared_device')),
    ).toEqual([true, true, false]);
  });
});

test.each([
  ['03-13', '03-14', 7],
  ['11-06', '11-07', 9],
])(
  '22:00 to 06:00 from %s to %s is %d hours, and says that the clocks changed',
  async (evening, morning, hours) => {
    server.clock.set(chicago(`${evening} 12:00`));
    ({ staff, site } = company = await server.newCompany());
    await workAt(server, staff, site, `${evening} 22:00`, `${morning} 06:00`);
    expect(await entries()).toMatchObject([
      { seconds: hours * 3600, clocksChanged: true },
    ]);
  },
);

test('staff read only their own time', async () => {
  await punchAt(server, company.manager, 'in', site, chicago('02-08 18:00'));
  for (const route of [
    routes.listPunches,
    routes.listTimeEntries,
    routes.listTimeClaims,
  ]) {
    expect((await staff.call(route, { query: {} })).items).toEqual([]);
    expect(
      (await staff.attempt(route, { query: { userId: company.manager.id } }))
        .status,
    ).toBe(403);
  }
});

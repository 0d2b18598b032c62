import { scheduleRoutes } from '../../../core/contract/schedule.contract';
import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { when } from '../../services/happenings';
import { startTestServer } from '../../testing/test-server';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  punchBody,
  workAt,
} from '../../testing/test-time';

let server, company, manager, staff, site;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-01 12:00'));
  company = await server.newCompany();
  ({ manager, staff, site } = company);
});

const shiftOn = (day, details?) =>
  company.addShift(chicago(`${day} 18:00`), chicago(`${day} 22:00`), details);
const queue = (query = {}) => manager.call(routes.listReviewQueue, { query });

async function haveAMessyWeek() {
  for (const day of ['02-01', '02-02', '02-03', '02-04', '02-05', '02-06']) {
    await shiftOn(day);
  }
  await workAt(server, staff, site, '02-01 18:30', '02-01 22:00');
  await workAt(server, staff, site, '02-02 18:00', '02-02 22:00');
  server.clock.set(chicago('02-03 22:00'));
  await staff.call(timeclockRoutes.createPunch, {
    body: punchBody('out', site, chicago('02-03 22:00'), { queued: true }),
  });
  await punchAt(server, staff, 'in', site, chicago('02-05 18:00'));
  server.clock.set(chicago('02-07 09:00'));
}

test('the queue is worst first, and each likely fix settles its item', async () => {
  await haveAMessyWeek();
  const { items } = await queue();
  expect(items).toMatchObject([
    {
      kind: 'over_16h',
      fix: { kind: 'correct', end: iso('02-05 22:00'), basis: 'scheduled_end' },
    },
    {
      kind: 'missing_in',
      fix: {
        kind: 'correct',
        start: iso('02-03 18:00'),
        basis: 'scheduled_start',
      },
    },
    { kind: 'late_in', fix: { kind: 'approve' } },
    ...['02-03', '02-04', '02-06'].map(day => ({
      kind: 'missed_shift',
      shift: { start: iso(`${day} 18:00`), userName: 'Sam Cleaner' },
    })),
  ]);
  expect(await manager.call(routes.getReviewCounts, { query: {} })).toEqual({
    total: 6,
    byKind: { over_16h: 1, missing_in: 1, late_in: 1, missed_shift: 3 },
  });

  for (const { id, entry, fix } of items.slice(0, 3)) {
    const body = { version: entry.version, reason: 'As scheduled' };
    await (fix.kind === 'approve'
      ? manager.call(routes.approveTimeEntry, { params: { id }, body })
      : manager.call(routes.correctTimeEntry, {
          params: { id },
          body: { ...body, start: fix.start, end: fix.end, approve: true },
        }));
  }
  await manager.call(routes.dismissMissedShift, {
    params: { id: items[4].id },
    body: {},
  });
  await server.runDueWork();
  expect((await queue()).items).toMatchObject([{ id: items[5].id }]);
});

test.each(['1', '2', '3'])(
  'pages of %s hold the whole queue once',
  async limit => {
    await haveAMessyWeek();
    const ids = [];
    let cursor;
    do {
      const page = await queue({ limit, cursor });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(ids).toEqual((await queue()).items.map(({ id }) => id));
  },
);

test('impossible travel says where the person was just before', async () => {
  const distant = await company.addSite({ lat: 42.33 });
  await workAt(server, staff, site, '02-01 13:00', '02-01 14:00');
  await workAt(server, staff, site, '02-01 18:00', '02-01 20:00');
  await workAt(server, staff, distant, '02-01 20:05', '02-01 21:00');
  const { items } = await queue();
  expect(items.map(({ kind, previousStop }) => [kind, previousStop])).toEqual([
    [
      'impossible_travel',
      { siteName: 'Acme Tower', at: iso('02-01 20:00'), distanceM: 50_038 },
    ],
    ['unscheduled', null],
    ['unscheduled', null],
  ]);
});

test('a longer queue takes no more queries', async () => {
  const forget = async day => {
    await punchAt(server, staff, 'in', site, chicago(`${day} 18:00`));
    server.clock.advance(20 * 3_600_000);
    await queue();
  };
  await forget('02-01');
  const few = await server.queriesOf(queue);
  for (const day of ['02-02', '02-03', '02-04']) {
    await forget(day);
  }
  expect(await server.queriesOf(queue)).toHaveLength(few.length);
});

test("a forgotten clock-out's proposed end is the last activity there, when there is any", async () => {
  await shiftOn('02-01');
  await punchAt(server, staff, 'in', site, chicago('02-01 18:00'));
  await workAt(server, staff, site, '02-02 18:00', '02-02 22:00');
  const witness = when('lastActivitySought', async (_, { searches }) => {
    ['02-01 21:40', '02-01 19:00', '02-02 19:00'].forEach(time =>
      searches[0].report(chicago(time), 'scan'),
    );
  });
  const { platform } = server;
  const { features } = platform;
  platform.features = [...features, { endpoints: [], reactions: [witness] }];
  const { items } = await queue().finally(() => (platform.features = features));
  expect(items[0].proposedEnd).toEqual({
    end: iso('02-01 21:40'),
    basis: 'scan',
  });
});

test('Today moves a cleaner from late to missing, until they come or are covered', async () => {
  const colleague = await company.addPerson('staff');
  await shiftOn('02-01');
  const noShow = await shiftOn('02-01', { userId: colleague.id });
  const countsAt = async time => {
    server.clock.set(chicago(`02-01 ${time}`));
    const today = await manager.call(routes.getManagerToday);
    expect(
      [today.onSite, today.late, today.missing].map(list => list.length),
    ).toEqual([today.onSiteCount, today.lateCount, today.missingCount]);
    return [
      today.onSiteCount,
      today.lateCount,
      today.missingCount,
      today.reviewCount,
    ];
  };
  expect(await countsAt('18:10')).toEqual([0, 0, 0, 0]);
  expect(await countsAt('18:11')).toEqual([0, 2, 0, 0]);
  expect(await countsAt('18:31')).toEqual([0, 0, 2, 2]);
  await punchAt(server, staff, 'in', site, chicago('02-01 18:32'));
  await manager.call(scheduleRoutes.coverShift, {
    params: { id: noShow.id },
    body: { userId: manager.id },
  });
  expect(await countsAt('18:33')).toEqual([1, 0, 0, 0]);
});

test("at 01:00 a cleaner's clock shows last night's shift, with what is needed offline", async () => {
  const monday = await company.addShift(
    chicago('02-01 22:00'),
    chicago('02-02 06:00'),
  );
  const tuesday = await company.addShift(
    chicago('02-02 14:00'),
    chicago('02-02 18:00'),
  );
  const { entryId } = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-01 22:05'),
  );
  const clockAt = time => {
    server.clock.set(chicago(time));
    return staff.call(timeclockRoutes.getClockState);
  };
  expect(await clockAt('02-02 01:00')).toMatchObject({
    openEntry: { id: entryId, shiftId: monday.id },
    forgottenEntry: null,
    shifts: [{ id: monday.id, status: 'in_progress' }, { id: tuesday.id }],
    sites: [{ id: site.id, radiusM: 150, sop: '' }],
  });
  expect(await clockAt('02-02 14:05')).toMatchObject({
    openEntry: null,
    forgottenEntry: { id: entryId },
    shifts: [{ id: tuesday.id }],
  });
});

test('everyone on site can be paged through, flagged or not', async () => {
  const rosa = await company.addPerson('staff', { name: 'Rosa Díaz' });
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'));
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  await punchAt(server, rosa, 'in', site, chicago('02-08 18:05'));
  const page = (cursor?: string) =>
    manager.call(routes.listOnSite, { query: { limit: '1', cursor } });
  const first = await page();
  expect([first, await page(first.nextCursor)]).toMatchObject([
    { items: [{ userId: rosa.id, flags: ['unscheduled'] }] },
    { items: [{ userId: staff.id, flags: [] }], nextCursor: null },
  ]);
});

test('everyone who is late or missing can be paged through, the missing first', async () => {
  const shifts = [];
  for (const start of ['18:00', '18:45', '18:55']) {
    const { id: userId } = await company.addPerson('staff');
    shifts.push(
      await company.addShift(
        chicago(`02-01 ${start}`),
        chicago('02-01 22:00'),
        { userId },
      ),
    );
  }
  server.clock.set(chicago('02-01 19:00'));
  const page = (cursor?: string) =>
    manager.call(routes.listAbsences, { query: { limit: '1', cursor } });
  const first = await page();
  expect([first, await page(first.nextCursor)]).toMatchObject([
    { items: [{ id: shifts[0].id }] },
    { items: [{ id: shifts[1].id }], nextCursor: null },
  ]);
});

test('a missed shift stays in the queue until it is decided, and returns if it is moved and missed again', async () => {
  const { id } = await shiftOn('02-01');
  const params = { id };
  server.clock.set(chicago('04-01 09:00'));
  await server.runDueWork();
  expect((await queue()).items).toMatchObject([{ id }]);

  await manager.call(routes.dismissMissedShift, { params, body: {} });
  await manager.call(scheduleRoutes.editShift, {
    params,
    body: { start: iso('04-01 18:00'), end: iso('04-01 22:00') },
  });
  expect((await queue()).items).toEqual([]);
  server.clock.set(chicago('04-01 19:00'));
  expect((await queue()).items).toMatchObject([{ id }]);
});

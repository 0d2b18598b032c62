import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  workAt,
} from '../../testing/test-time';
import {
  server,
  company,
  admin,
  staff,
  site,
  days,
  WEEK_1,
  WEEK_2,
  work,
  workDays,
  hoursIn,
  lock,
  startServer,
  newCompanyOnFirstOfMarch,
} from './testing/payroll-office';

beforeAll(startServer);
afterAll(() => server.close());
beforeEach(newCompanyOnFirstOfMarch);

const HOUR = 3600;
const readiness = query => admin.call(routes.getLockReadiness, { query });
const detail = (reader, id, query) =>
  reader.attempt(routes.getTimesheet, { params: { id }, query });

test('readiness names what blocks a lock, with a night that began before the period', async () => {
  const night = await work('01-31 22:00', 4, { approve: false });
  await work('01-31 10:00', 1, { approve: false });
  await work('02-02 18:00', 4, { approve: false });
  await work('02-03 18:00', 4);
  await punchAt(server, staff, 'in', site, chicago('02-07 22:00'));
  expect(await readiness(WEEK_1)).toMatchObject({
    ended: false,
    locks: [],
    unsettled: { open: 1, needs_review: 0, ready: 2 },
    unsettledFrom: '2027-01-31',
    readyFromBefore: [{ id: night.id, version: night.version }],
  });
  server.clock.set(chicago('02-09 09:00'));
  expect(await readiness(WEEK_1)).toMatchObject({
    ended: true,
    unsettled: { open: 0, needs_review: 1, ready: 2 },
  });
});

test('readiness names the locks in the way, and late time that awaits the next period', async () => {
  const { id } = (await lock(WEEK_1)).body;
  await work('02-02 18:00', 4, { asAdjustment: true, approve: false });
  expect((await readiness(days('02-05', '02-14'))).locks).toEqual([
    { id, ...WEEK_1 },
  ]);
  expect(await readiness(WEEK_2)).toMatchObject({ locks: [], lateCount: 1 });
});

test("totals are the sum of everyone's sheets and adjustments, and equal the lock's", async () => {
  await lock(WEEK_1);
  await work('02-02 18:00', 2, { asAdjustment: true });
  await workDays(8, [11, 11, 11, 11]);
  const zoe = await company.addPerson('staff', {
    name: 'Zoë Muñoz',
    payrollId: '7',
  });
  await work('02-08 18:00', 3, { userId: zoe.id });
  const hours = {
    regularSeconds: 45 * HOUR,
    overtimeSeconds: 4 * HOUR,
    doubleSeconds: 0,
    employeeCount: 2,
  };
  expect(
    await admin.call(routes.getTimesheetTotals, { query: WEEK_2 }),
  ).toEqual({
    ...hours,
    adjustmentSeconds: 2 * HOUR,
    withoutPayrollIdCount: 1,
  });
  expect((await lock(WEEK_2)).body).toMatchObject(hours);
  const { items } = await admin.call(routes.listTimesheets, {
    query: { ...WEEK_2, search: 'munoz' },
  });
  expect(items).toMatchObject([{ userId: zoe.id }]);
});

test("one person's sheet shows the lines of each day, and the hours earlier in its week", async () => {
  await workDays(1, [13, 13, 12]);
  await work('02-04 22:00', 4);
  expect(
    (await detail(staff, staff.id, days('02-04', '02-07'))).body,
  ).toMatchObject({
    earlierInWeekSeconds: 38 * HOUR,
    regularSeconds: 2 * HOUR,
    overtimeSeconds: 2 * HOUR,
    lines: [
      {
        date: '2027-02-04',
        end: iso('02-05 00:00'),
        seconds: 2 * HOUR,
        split: true,
      },
      {
        date: '2027-02-05',
        end: iso('02-05 02:00'),
        siteName: 'Acme Tower',
        split: true,
      },
    ],
  });
  expect((await detail(staff, admin.id, WEEK_1)).status).toBe(403);
});

test("travel is decided for many trips at once, leaving a manager's own", async () => {
  const { manager } = company;
  const other = await company.addSite();
  const trips = [];
  for (const [person, day] of [
    [staff, '02-01'],
    [staff, '02-02'],
    [manager, '02-03'],
    [staff, '02-04'],
    [staff, '02-08'],
  ]) {
    await workAt(server, person, site, `${day} 17:00`, `${day} 18:00`);
    trips.push(
      await workAt(server, person, other, `${day} 18:30`, `${day} 19:30`),
    );
  }
  const decide = body => manager.call(routes.decideTravelOffers, { body });
  expect((await readiness(WEEK_1)).travel).toEqual({
    count: 4,
    seconds: 2 * HOUR,
  });
  expect(await decide({ pay: false, entryIds: [trips[0]] })).toEqual({
    decided: 1,
    skipped: [],
  });
  expect(
    await decide({ pay: true, entryIds: trips.slice(1, 4) }),
  ).toMatchObject({
    decided: 2,
    skipped: [{ id: trips[2], code: 'own_time' }],
  });
  expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
    [7, 0, 0],
    [2, 0, 0],
  ]);
});

test('a manager is not offered their own time to approve, and is told that it blocks the lock', async () => {
  const { manager } = company;
  await work('02-02 18:00', 4, { approve: false });
  await work('02-02 18:00', 4, { approve: false, userId: manager.id });
  const approvable = async (reader, filter = {}) =>
    (
      await reader.call(routes.getEntryTotals, {
        query: { ...WEEK_1, ...filter },
      })
    ).approvable;
  expect([
    await approvable(admin),
    await approvable(manager),
    await approvable(manager, { userId: manager.id }),
    await approvable(staff),
  ]).toEqual([2, 1, 0, 0]);
  expect(
    await manager.call(routes.approveTimeEntries, { body: { filter: WEEK_1 } }),
  ).toEqual({ approved: 1, skipped: [] });
  expect(
    await manager.call(routes.getLockReadiness, { query: WEEK_1 }),
  ).toMatchObject({ unsettled: { ready: 1 }, ownReady: 1 });
});

test('readiness counts the period’s missed shifts until they are decided', async () => {
  const { id } = await company.addShift(
    chicago('02-02 18:00'),
    chicago('02-02 22:00'),
  );
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'));
  expect(await readiness(WEEK_1)).toMatchObject({ missedCount: 1 });
  await admin.call(routes.dismissMissedShift, { params: { id }, body: {} });
  expect(await readiness(WEEK_1)).toMatchObject({ missedCount: 0 });
});

test('readiness names the days left out since the last lock', async () => {
  expect((await readiness(WEEK_2)).skipped).toBeNull();
  await lock(WEEK_1);
  expect((await readiness(WEEK_2)).skipped).toBeNull();
  expect((await readiness(days('02-10', '02-16'))).skipped).toEqual(
    days('02-08', '02-09'),
  );
});

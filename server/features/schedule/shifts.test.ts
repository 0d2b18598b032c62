import { peopleRoutes } from '../../../core/contract/people.contract';
import { companyRoutes } from '../../../core/contract/company.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import type { TestCompany } from '../../testing/test-company';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { allShifts, local, onWall, punchAt } from './testing/schedule-scene';

let server: TestServer;
let co: TestCompany;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(local('2027-02-08 12:00'));
  co = await server.newCompany();
});

const add = (start, end, details = {}) =>
  co.addShift(local(start), local(end), details);

const statusOf = async ({ id }) =>
  (await co.admin.call(routes.getShift, { params: { id } })).status;
const attempt = (start, end, details = {}) =>
  co.admin.attempt(routes.createShift, {
    body: {
      siteId: co.site.id,
      userId: co.staff.id,
      start: local(start),
      end: local(end),
      ...details,
    },
  });

describe('a shift', () => {
  test('ends after it starts, and lasts at most 16 elapsed hours', async () => {
    expect(
      (await attempt('2027-02-09 18:00', '2027-02-09 18:00')).body,
    ).toMatchObject({ code: 'end_before_start', details: { field: 'end' } });
    expect(
      (await attempt('2027-02-09 06:00', '2027-02-09 22:01')).body.code,
    ).toBe('shift_too_long');
    expect((await attempt('2027-02-09 06:00', '2027-02-09 22:00')).status).toBe(
      201,
    );
    expect((await attempt('2027-03-13 18:00', '2027-03-14 11:00')).status).toBe(
      201,
    );
    expect(
      (await attempt('2027-11-06 18:00', '2027-11-07 10:00')).body.code,
    ).toBe('shift_too_long');
  });

  test('may touch another, or coincide with a colleague’s, but not overlap its person’s', async () => {
    await add('2027-02-09 22:00', '2027-02-10 06:00');
    expect((await attempt('2027-02-10 06:00', '2027-02-10 08:00')).status).toBe(
      201,
    );
    expect(
      (
        await attempt('2027-02-09 22:00', '2027-02-10 06:00', {
          userId: co.manager.id,
        })
      ).status,
    ).toBe(201);
    expect(await attempt('2027-02-10 05:00', '2027-02-10 05:30')).toMatchObject(
      {
        status: 422,
        body: {
          message: 'This overlaps another shift for Sam Cleaner on 2027-02-09.',
        },
      },
    );
    expect(await allShifts(co.staff)).toHaveLength(2);
  });

  test('is saved once when several managers add it at the same moment', async () => {
    const replies = await Promise.all(
      [1, 2, 3, 4].map(() => attempt('2027-02-09 18:00', '2027-02-09 20:00')),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      201, 422, 422, 422,
    ]);
  });

  test('cannot take the id of another, or go to a client', async () => {
    const { id } = await add('2027-02-09 18:00', '2027-02-09 20:00');
    expect(
      (await attempt('2027-02-10 18:00', '2027-02-10 20:00', { id })).status,
    ).toBe(409);
    expect(
      (
        await attempt('2027-02-10 18:00', '2027-02-10 20:00', {
          userId: co.client.id,
        })
      ).body.code,
    ).toBe('not_an_employee');
  });

  test('takes its status from the clock and the punches', async () => {
    const shift = await add('2027-02-08 18:00', '2027-02-08 23:00');
    server.clock.set(local('2027-02-08 18:30'));
    expect(await statusOf(shift)).toBe('scheduled');
    server.clock.advance(1);
    expect(await statusOf(shift)).toBe('missed');
    await punchAt(server, co, 'in', '2027-02-08 18:45');
    expect(await statusOf(shift)).toBe('in_progress');
    await punchAt(server, co, 'out', '2027-02-08 20:00');
    expect(await statusOf(shift)).toBe('done');
    await punchAt(server, co, 'in', '2027-02-08 20:30');
    expect(await statusOf(shift)).toBe('in_progress');
  });

  test('is never rewritten once worked', async () => {
    const { id } = await add('2027-02-08 18:00', '2027-02-08 23:00');
    await punchAt(server, co, 'in', '2027-02-08 17:50');
    const edit = await co.admin.attempt(routes.editShift, {
      params: { id },
      body: { userId: co.manager.id },
    });
    const removal = await co.admin.attempt(routes.deleteShift, {
      params: { id },
      query: {},
    });
    expect([edit.body.code, removal.body.code]).toEqual([
      'shift_worked',
      'shift_worked',
    ]);
  });

  test('is seen by its own cleaner and no other', async () => {
    const { id } = await add('2027-02-09 18:00', '2027-02-09 20:00');
    const other = await co.addPerson('staff');
    expect(
      (await other.attempt(routes.getShift, { params: { id } })).status,
    ).toBe(404);
    expect(await allShifts(other)).toEqual([]);
    expect(await allShifts(other, { userId: co.staff.id })).toEqual([]);
    expect(await allShifts(co.staff)).toMatchObject([{ id }]);
  });

  test('stays among its cleaner’s coming shifts until it ends', async () => {
    await add('2027-02-08 22:00', '2027-02-09 06:00');
    const mine = async () =>
      (await co.staff.call(routes.listMyShifts, { query: {} })).items;
    server.clock.set(local('2027-02-09 01:00'));
    expect(await mine()).toMatchObject([{ workday: '2027-02-08' }]);
    server.clock.set(local('2027-02-09 06:00'));
    expect(await mine()).toEqual([]);
  });
});

describe('the week grid', () => {
  const grid = (query = {}) =>
    co.admin.call(routes.getWeekGrid, {
      query: { from: '2027-02-08', ...query },
    });
  const names = page => page.items.map(({ name }) => name);

  test('pages by employee, and lists a shift under the workday that it starts in', async () => {
    await co.admin.call(companyRoutes.editCompany, {
      body: { dayStartsAt: '12:00' },
    });
    await add('2027-02-08 05:00', '2027-02-08 09:00');
    await add('2027-02-10 02:00', '2027-02-10 06:00');
    await add('2027-02-15 02:00', '2027-02-15 06:00');
    const first = await grid({ limit: '2' });
    const second = await grid({ limit: '2', cursor: first.nextCursor });
    expect([names(first), names(second)]).toEqual([
      ['Alex Admin', 'Morgan Manager'],
      ['Sam Cleaner'],
    ]);
    expect(second.items[0]!.shifts.map(({ workday }) => workday)).toEqual([
      '2027-02-09',
      '2027-02-14',
    ]);
  });

  test('narrows to a name or a site', async () => {
    const { id: siteId } = await co.addSite();
    await add('2027-02-09 18:00', '2027-02-09 20:00', {
      siteId,
      userId: co.manager.id,
    });
    await add('2027-02-10 18:00', '2027-02-10 20:00', {
      userId: co.manager.id,
    });
    expect(names(await grid({ search: 'sam' }))).toEqual(['Sam Cleaner']);
    expect((await grid({ siteId })).items).toMatchObject([
      { name: 'Morgan Manager', shifts: [{ siteId }] },
    ]);
  });

  test('puts first someone who has left, in the weeks where they have shifts', async () => {
    await add('2027-02-09 18:00', '2027-02-09 20:00');
    await co.admin.call(peopleRoutes.editUser, {
      params: { id: co.staff.id },
      body: { active: false },
    });
    expect((await grid()).items[0]).toMatchObject({
      name: 'Sam Cleaner',
      active: false,
    });
    expect(names(await grid({ from: '2027-02-15' }))).not.toContain(
      'Sam Cleaner',
    );
  });

  test('takes as many queries for many people as for few', async () => {
    const few = await server.queriesOf(grid);
    for (const day of ['09', '10', '11']) {
      const { id: userId } = await co.addPerson('staff');
      await add(`2027-02-${day} 18:00`, `2027-02-${day} 20:00`, { userId });
    }
    expect(await server.queriesOf(grid)).toHaveLength(few.length);
  });
});

describe('when a person or a site goes', () => {
  const handOver = toUserId =>
    co.admin.attempt(routes.handOverShifts, {
      params: { id: co.staff.id },
      body: { toUserId },
    });
  beforeEach(() =>
    add('2027-02-02 18:00', '2027-02-02 20:00', { repeatWeekly: true }),
  );

  test('a deactivated person’s shifts wait for the hand-over, and their repeat carries on', async () => {
    await co.admin.call(peopleRoutes.editUser, {
      params: { id: co.staff.id },
      body: { active: false },
    });
    expect(
      await co.admin.call(routes.countFutureShifts, {
        params: { id: co.staff.id },
      }),
    ).toEqual({ count: 55 });
    expect((await handOver(co.manager.id)).body).toEqual({ count: 55 });
    expect(await allShifts(co.admin, { userId: co.staff.id })).toMatchObject([
      { workday: '2027-02-02' },
    ]);
    server.clock.set(local('2027-03-08 12:00'));
    await server.runDueWork();
    expect(await allShifts(co.admin, { userId: co.manager.id })).toHaveLength(
      59,
    );
  });

  test('a hand-over that overlaps names the date and moves nothing', async () => {
    await add('2027-04-06 19:00', '2027-04-06 21:00', {
      userId: co.manager.id,
    });
    expect((await handOver(co.manager.id)).body.details).toEqual({
      name: 'Morgan Manager',
      date: '2027-04-06',
    });
    expect(await allShifts(co.staff)).toHaveLength(56);
  });

  test.each([
    ['handing over to nobody', () => handOver(null)],
    [
      'archiving the site',
      () =>
        co.admin.call(sitesRoutes.editSite, {
          params: { id: co.site.id },
          body: { archived: true },
        }),
    ],
    [
      'archiving the customer',
      () =>
        co.admin.call(peopleRoutes.editCustomer, {
          params: { id: co.customer.id },
          body: { archived: true },
        }),
    ],
  ])('%s ends the shifts for good and keeps the history', async (_, end) => {
    await punchAt(server, co, 'in', '2027-02-09 17:45');
    await end();
    server.clock.set(local('2027-03-08 12:00'));
    await server.runDueWork();
    expect(
      (await allShifts(co.admin)).map(({ start }) => onWall(start)),
    ).toEqual(['2027-02-02 18:00', '2027-02-09 18:00']);
  });
});

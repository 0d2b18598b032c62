import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { chicago, chicagoIso as iso, punchBody } from '../../testing/test-time';
import {
  company,
  admin,
  staff,
  site,
  days,
  WEEK_1,
  WEEK_2,
  reason,
  setRules,
  entryBody,
  work,
  workDays,
  sheet,
  inHours,
  hoursIn,
  download,
  lock,
  reopen,
  startServer,
  newCompanyOnFirstOfMarch,
  server,
} from './testing/payroll-office';

beforeAll(startServer);
afterAll(() => server.close());
beforeEach(newCompanyOnFirstOfMarch);

describe('a pay period', () => {
  async function punchLate(start, end) {
    const send = (type, time) =>
      staff.call(timeclockRoutes.createPunch, {
        body: punchBody(type, site, chicago(time), { queued: true }),
      });
    await send('in', start);
    return send('out', end);
  }
  const decide = (route, id, body = {}) =>
    admin.attempt(route, { params: { id }, body: { reason, ...body } });

  test('locks only when it has ended, is settled and is not locked already', async () => {
    const { id } = await work('01-31 22:00', 4, { approve: false });
    expect((await lock(days('02-22', '03-01'))).body.code).toBe(
      'period_not_ended',
    );
    expect((await lock(WEEK_1)).body).toMatchObject({
      code: 'period_unsettled',
      details: { count: 1 },
    });
    await decide(routes.approveTimeEntry, id);
    expect(await lock(WEEK_1)).toMatchObject({
      status: 201,
      body: {
        start: iso('02-01 00:00'),
        end: iso('02-08 00:00'),
        regularSeconds: 7200,
        employeeCount: 1,
      },
    });
    expect((await lock(days('02-07', '02-14'))).body.code).toBe(
      'period_locked',
    );
  });

  test('refuses edits inside it, and allows them to the open part of a night that crosses its end', async () => {
    const { id } = await work('02-07 22:00', 8);
    await lock(WEEK_1);
    const refused = await Promise.all([
      admin.attempt(routes.addTimeEntry, { body: entryBody('02-03 18:00', 4) }),
      decide(routes.correctTimeEntry, id, { start: iso('02-07 21:00') }),
      decide(routes.voidTimeEntry, id),
    ]);
    expect(refused.map(({ body }) => body.code)).toEqual(
      Array(3).fill('period_locked'),
    );
    expect(
      (await decide(routes.correctTimeEntry, id, { end: iso('02-08 07:00') }))
        .body,
    ).toMatchObject({ status: 'ready', locked: true });
    expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
      [2, 0, 0],
      [7, 0, 0],
    ]);
  });

  test('keeps its totals and its seconds when the settings change', async () => {
    await workDays(1, [10, 10, 10, 10, 10]);
    await work('02-07 22:00', 8);
    await lock(WEEK_1);
    await setRules({
      dayStartsAt: '12:00',
      overtimeRule: 'none',
      timezone: 'America/Los_Angeles',
    });
    expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
      [40, 12, 0],
      [6, 0, 0],
    ]);
    expect((await lock(WEEK_2)).body.start).toBe(iso('02-08 00:00'));
  });

  test('pays late time, with its overtime, as an adjustment in the next open period', async () => {
    await workDays(2, [10, 10, 10, 8]);
    await lock(WEEK_1);
    const exported = async () =>
      (await download(routes.exportTimeEntriesCsv, WEEK_1)) +
      (await download(routes.exportTimesheetsCsv, WEEK_1));
    const before = await exported();
    const { entryId, held, flags } = await punchLate(
      '02-01 18:00',
      '02-01 23:00',
    );
    expect([held, flags[0], await hoursIn(WEEK_2)]).toEqual([
      true,
      'locked_period',
      [0, 0, 0],
    ]);

    await work('02-03 18:00', 1, {
      userId: company.manager.id,
      asAdjustment: true,
    });
    expect(await exported()).toBe(before);

    await decide(routes.approveTimeEntry, entryId);
    expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
      [38, 0, 0],
      [2, 3, 0],
    ]);
    expect(await exported()).toBe(before);
    expect(await download(routes.exportTimeEntriesCsv, WEEK_2)).toMatch(
      /adjustment,,,0,5.00,18000,approved,,,Adjustment for 2027-02-01 to 2027-02-07/,
    );

    await decide(routes.correctTimeEntry, entryId, {
      end: iso('02-01 22:00'),
      approve: true,
    });
    expect((await sheet(WEEK_2)).adjustments.map(inHours)).toEqual([[2, 2, 0]]);
    await lock(WEEK_2);
    await decide(routes.voidTimeEntry, entryId);
    expect([
      await hoursIn(WEEK_2),
      await hoursIn(days('02-15', '02-21')),
    ]).toEqual([
      [2, 2, 0],
      [-2, -2, 0],
    ]);
  });

  test('pays an accepted dispute as an adjustment, and leaves its own entry as it was', async () => {
    await workDays(1, [12, 12, 11]);
    const { id } = await work('02-04 18:00', 4);
    await lock(WEEK_1);
    const before = await download(routes.exportTimesheetsCsv, WEEK_1);
    const ends = { start: iso('02-04 17:30'), end: iso('02-04 23:30') };
    await staff.call(timeclockRoutes.createTimeClaim, {
      body: { kind: 'dispute', entryId: id, reason: 'I stayed on', ...ends },
    });
    const correct = async body =>
      (await decide(routes.correctTimeEntry, id, { approve: true, ...body }))
        .body;

    expect((await correct(ends)).code).toBe('period_locked');
    const shortened = { ...ends, end: iso('02-04 21:00'), asAdjustment: true };
    expect((await correct(shortened)).code).toBe('period_locked');
    expect(await hoursIn(WEEK_2)).toEqual([0, 0, 0]);

    expect(await correct({ ...ends, asAdjustment: true })).toMatchObject({
      start: iso('02-04 18:00'),
      end: iso('02-04 22:00'),
      status: 'approved',
      claims: [{ status: 'accepted', answer: reason }],
    });
    expect((await correct({ ...ends, asAdjustment: true })).code).toBe(
      'entry_overlap',
    );
    expect(await hoursIn(WEEK_2)).toEqual([1, 1, 0]);
    expect(await download(routes.exportTimesheetsCsv, WEEK_1)).toBe(before);
  });

  test('pays the start of a night whose clock-in was missing at the lock as an adjustment', async () => {
    const { entryId } = await staff.call(timeclockRoutes.createPunch, {
      body: punchBody('out', site, chicago('02-08 06:00'), { queued: true }),
    });
    await lock(WEEK_1);
    await decide(routes.correctTimeEntry, entryId, {
      start: iso('02-07 22:00'),
      approve: true,
      asAdjustment: true,
    });
    expect((await sheet(WEEK_2)).adjustments.map(inHours)).toEqual([[2, 0, 0]]);
    expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
      [0, 0, 0],
      [8, 0, 0],
    ]);
  });

  test('pays overtime that late time causes in a later lock of the same week', async () => {
    await workDays(2, [10, 10, 10, 10]);
    await lock(days('02-01', '02-03'));
    await lock(days('02-04', '02-07'));
    await work('02-01 18:00', 3, { asAdjustment: true });
    expect(await hoursIn(WEEK_2)).toEqual([0, 3, 0]);
  });

  test('takes its adjustments back when reopened, so nothing is paid twice', async () => {
    const first = (await lock(WEEK_1)).body;
    await work('02-01 18:00', 3, { asAdjustment: true });
    await punchLate('02-02 18:00', '02-02 20:00');
    const second = (await lock(WEEK_2)).body;
    expect(second.regularSeconds).toBe(3 * 3600);
    expect((await reopen(first.id)).body.code).toBe('adjustment_locked');
    await reopen(second.id);
    expect((await reopen(first.id)).body).toMatchObject({
      status: 'reopened',
      reopenReason: reason,
      reopenedByName: 'Alex Admin',
    });
    expect([await hoursIn(WEEK_1), await hoursIn(WEEK_2)]).toEqual([
      [5, 0, 0],
      [0, 0, 0],
    ]);
  });

  test('and a late punch that race leave no time counted outside its totals', async () => {
    const [locking] = await Promise.all([
      lock(WEEK_1),
      punchLate('02-02 18:00', '02-02 20:00'),
    ]);
    const { items } = await admin.call(timeclockRoutes.listTimeEntries, {
      query: {},
    });
    expect(items[0].seconds).toBe(locking.status === 201 ? 0 : 7200);
  });
});

import { companyRoutes } from '../../../core/contract/company.contract';
import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { startTestServer } from '../../testing/test-server';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  punchBody,
} from '../../testing/test-time';

let server, company, admin, staff, site;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('03-01 12:00'));
  company = await server.newCompany();
  ({ admin, staff, site } = company);
});

const days = (from, to) => ({ from: `2027-${from}`, to: `2027-${to}` });
const WEEK_1 = days('02-01', '02-07');
const WEEK_2 = days('02-08', '02-14');
const reason = 'From the log';
const setRules = body => admin.call(companyRoutes.editCompany, { body });

function entryBody(start, hours, details?) {
  const end = new Date(chicago(start) + hours * 3_600_000).toISOString();
  return {
    userId: staff.id,
    siteId: site.id,
    start: iso(start),
    end,
    reason,
    approve: true,
    ...details,
  };
}
const work = (start, hours, details?) =>
  admin.call(routes.addTimeEntry, { body: entryBody(start, hours, details) });

async function workDays(firstDay, hoursEach, time = '06:00') {
  for (const [offset, hours] of hoursEach.entries()) {
    await work(
      `02-${String(firstDay + offset).padStart(2, '0')} ${time}`,
      hours,
    );
  }
}

const sheet = async range =>
  (
    await admin.call(routes.listTimesheets, {
      query: { ...range, userId: staff.id },
    })
  ).items[0];
const inHours = ({ regularSeconds, overtimeSeconds, doubleSeconds }) =>
  [regularSeconds, overtimeSeconds, doubleSeconds].map(
    seconds => seconds / 3600,
  );
const hoursIn = async range => inHours(await sheet(range));
const download = async (route, query) =>
  (await admin.call(route, { query })).toString();
const lock = range => admin.attempt(routes.lockPayPeriod, { body: range });
const reopen = id =>
  admin.attempt(routes.reopenPayPeriod, { params: { id }, body: { reason } });

describe('hours', () => {
  test('weeks are not averaged, and part of a week keeps its overtime', async () => {
    await workDays(1, [10, 10, 10]);
    await workDays(8, [10, 10, 10, 10, 10]);
    expect(await hoursIn(days('02-01', '02-14'))).toEqual([70, 10, 0]);
    expect((await sheet(days('02-12', '02-12'))).days).toMatchObject([
      { overtimeSeconds: 36_000, premiums: { over_40_in_week: 36_000 } },
    ]);
  });

  test('a night is split at the start of the workday, wherever the company puts it', async () => {
    await setRules({ weekStartsOn: 7 });
    await workDays(3, [10, 10, 10, 10], '22:00');
    const weeks = () =>
      Promise.all(
        [days('01-31', '02-06'), days('02-07', '02-13')].map(hoursIn),
      );
    expect(await weeks()).toEqual([
      [32, 0, 0],
      [8, 0, 0],
    ]);
    await setRules({ dayStartsAt: '12:00' });
    expect(await weeks()).toEqual([
      [40, 0, 0],
      [0, 0, 0],
    ]);
  });

  test('California pays by the day', async () => {
    await setRules({ overtimeRule: 'california' });
    await workDays(1, [10, 8, 13, 8, 8]);
    expect(await hoursIn(WEEK_1)).toEqual([40, 6, 1]);
  });

  test('a range of over 366 days is refused', async () => {
    for (const route of [
      routes.listTimesheets,
      routes.exportTimesheetsCsv,
      routes.exportTimesheetsPdf,
      routes.exportTimeEntriesCsv,
    ]) {
      expect(
        (
          await admin.attempt(route, {
            query: { from: '2026-01-01', to: '2027-01-02' },
          })
        ).body.code,
      ).toBe('range_too_long');
    }
  });

  test("a site's hours stand beside its schedule", async () => {
    await company.addSite({ name: 'Idle' });
    await company.addShift(chicago('02-07 20:00'), chicago('02-08 02:00'));
    await work('02-07 21:00', 5);
    expect(
      (await admin.call(routes.listSiteHours, { query: WEEK_1 })).items,
    ).toEqual([
      {
        siteId: site.id,
        siteName: 'Acme Tower',
        workedSeconds: 3 * 3600,
        scheduledSeconds: 4 * 3600,
      },
    ]);
  });

  test('remaining shifts that cross into overtime raise a warning', async () => {
    await workDays(1, [12, 12]);
    for (const day of ['02-03', '02-04']) {
      await company.addShift(chicago(`${day} 08:00`), chicago(`${day} 16:00`));
    }
    await punchAt(server, staff, 'in', site, chicago('02-03 08:00'));
    server.clock.set(chicago('02-03 10:00'));
    const warnings = async () =>
      (await admin.call(routes.listOvertimeWarnings, { query: {} })).items;
    expect(await warnings()).toEqual([]);
    await company.addShift(chicago('02-05 08:00'), chicago('02-05 11:00'));
    expect(await warnings()).toMatchObject([
      {
        userId: staff.id,
        workedSeconds: 26 * 3600,
        addedOvertimeSeconds: 3 * 3600,
        crossesOn: '2027-02-05',
      },
    ]);
  });
});

describe('exports', () => {
  test('three times 20 minutes is exactly an hour', async () => {
    await workDays(1, [1 / 3, 1 / 3, 1 / 3]);
    expect(
      (await download(routes.exportTimesheetsCsv, WEEK_1)).split('\r\n')[1],
    ).toBe(
      `Sam Cleaner,,2027-02-01,2027-02-07,1.00,3600,0.00,0,0.00,0,1.00,3600,0.00,0,0,${staff.id}`,
    );
  });

  test('accents survive, and a reason stays text in one row', async () => {
    const zoe = await company.addPerson('staff', {
      name: 'Zoë Muñoz',
      payrollId: '=7',
    });
    const { id } = await work('02-01 18:00', 4, {
      userId: zoe.id,
      reason: '- forgot, again\nsorry',
    });
    const [header, ...rows] = (
      await download(routes.exportTimeEntriesCsv, WEEK_1)
    ).split('\r\n');
    expect(header).toMatch(/^\uFEFFEmployee,/);
    expect(rows).toEqual([
      `Zoë Muñoz,'=7,2027-02-01,Acme Tower,work,2027-02-01 18:00:00,2027-02-01 22:00:00,0,4.00,14400,approved,,,"'- forgot, again\nsorry",${id}`,
      '',
    ]);
  });

  test('the detail adds up to the summary, whatever the milliseconds', async () => {
    await work('01-31 22:00:07.900', 7.77777);
    await work('02-07 21:00:00.300', 8.123456, {
      breaks: [{ start: iso('02-07 23:45:10.500'), end: iso('02-08 00:15') }],
    });
    const rows = (await download(routes.exportTimeEntriesCsv, WEEK_1))
      .trim()
      .split('\r\n')
      .slice(1);
    expect(rows.map(row => Number(row.split(',')[9]))).toEqual([20_807, 9_910]);
    expect((await sheet(WEEK_1)).totalSeconds).toBe(30_717);
  });

  test('the PDF has a page for each person, and one when there is nobody', async () => {
    const pages = async () =>
      (await download(routes.exportTimesheetsPdf, WEEK_1)).match(
        /\/Type \/Page\n/g,
      ).length;
    expect(await pages()).toBe(1);
    await work('02-01 18:00', 4);
    await work('02-01 18:00', 4, { userId: company.manager.id });
    expect(await pages()).toBe(2);
    expect(await download(routes.exportTimesheetsPdf, WEEK_1)).toMatch(
      /%%EOF\s*$/,
    );
  });
});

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

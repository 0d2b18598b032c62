import { scheduleRoutes } from '../../../core/contract/schedule.contract';
import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { chicago, chicagoIso as iso, punchAt } from '../../testing/test-time';
import {
  server,
  company,
  admin,
  staff,
  site,
  days,
  WEEK_1,
  setRules,
  work,
  workDays,
  sheet,
  hoursIn,
  download,
  startServer,
  newCompanyOnFirstOfMarch,
} from './testing/payroll-office';

beforeAll(startServer);
afterAll(() => server.close());
beforeEach(newCompanyOnFirstOfMarch);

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

  test('a shift that was covered is scheduled once', async () => {
    const { id } = await company.addShift(
      chicago('02-02 18:00'),
      chicago('02-02 22:00'),
    );
    server.clock.set(chicago('02-02 18:40'));
    await admin.call(scheduleRoutes.coverShift, {
      params: { id },
      body: { userId: company.manager.id },
    });
    expect(
      (await admin.call(routes.listSiteHours, { query: WEEK_1 })).items,
    ).toMatchObject([{ scheduledSeconds: 4 * 3600 }]);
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

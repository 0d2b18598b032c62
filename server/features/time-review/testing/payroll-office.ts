import { companyRoutes } from '../../../../core/contract/company.contract';
import { timeReviewRoutes as routes } from '../../../../core/contract/time-review.contract';
import { startTestServer } from '../../../testing/test-server';
import { chicago, chicagoIso as iso } from '../../../testing/test-time';

// A test file that imports this gets a server, and a new company on 1 March for each test.
export let server, company, admin, staff, site;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('03-01 12:00'));
  company = await server.newCompany();
  ({ admin, staff, site } = company);
});

export const days = (from, to) => ({ from: `2027-${from}`, to: `2027-${to}` });
export const WEEK_1 = days('02-01', '02-07');
export const WEEK_2 = days('02-08', '02-14');
export const reason = 'From the log';
export const setRules = body => admin.call(companyRoutes.editCompany, { body });

export function entryBody(start, hours, details?) {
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
export const work = (start, hours, details?) =>
  admin.call(routes.addTimeEntry, { body: entryBody(start, hours, details) });

export async function workDays(firstDay, hoursEach, time = '06:00') {
  for (const [offset, hours] of hoursEach.entries()) {
    await work(
      `02-${String(firstDay + offset).padStart(2, '0')} ${time}`,
      hours,
    );
  }
}

export const sheet = async range =>
  (
    await admin.call(routes.listTimesheets, {
      query: { ...range, userId: staff.id },
    })
  ).items[0];
export const inHours = ({ regularSeconds, overtimeSeconds, doubleSeconds }) =>
  [regularSeconds, overtimeSeconds, doubleSeconds].map(
    seconds => seconds / 3600,
  );
export const hoursIn = async range => inHours(await sheet(range));
export const download = async (route, query) =>
  (await admin.call(route, { query })).toString();
export const lock = range =>
  admin.attempt(routes.lockPayPeriod, { body: range });
export const reopen = id =>
  admin.attempt(routes.reopenPayPeriod, { params: { id }, body: { reason } });

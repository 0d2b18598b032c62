import { companyRoutes } from '../../../../core/contract/company.contract';
import type { BodyOf } from '../../../../core/contract/route';
import { timeReviewRoutes as routes } from '../../../../core/contract/time-review.contract';
import type { Hours } from '../../../../core/contract/timesheets.contract';
import { HOUR_MS, toIso } from '../../../../core/rules/durations';
import type { PayRange } from '../../../../core/rules/hours/pay-ranges';
import type { TestCompany } from '../../../testing/test-company';
import { startTestServer, type TestServer } from '../../../testing/test-server';
import { chicago, chicagoIso } from '../../../testing/test-time';

type EntryBody = BodyOf<typeof routes.addTimeEntry>;

export let server: TestServer;
export let company: TestCompany;
export let admin: TestCompany['admin'];
export let staff: TestCompany['staff'];
export let site: TestCompany['site'];

export async function startServer() {
  server = await startTestServer();
}

export async function newCompanyOnFirstOfMarch() {
  server.clock.set(chicago('03-01 12:00'));
  company = await server.newCompany();
  ({ admin, staff, site } = company);
}

export const days = (from: string, to: string) => ({
  from: `2027-${from}`,
  to: `2027-${to}`,
});
export const WEEK_1 = days('02-01', '02-07');
export const WEEK_2 = days('02-08', '02-14');
export const reason = 'From the log';
export const setRules = (body: BodyOf<typeof companyRoutes.editCompany>) =>
  admin.call(companyRoutes.editCompany, { body });

export function entryBody(
  start: string,
  hours: number,
  details?: Partial<EntryBody>,
): EntryBody {
  return {
    userId: staff.id,
    siteId: site.id,
    start: chicagoIso(start),
    end: toIso(chicago(start) + hours * HOUR_MS),
    reason,
    approve: true,
    ...details,
  };
}

export const work = (...entry: Parameters<typeof entryBody>) =>
  admin.call(routes.addTimeEntry, { body: entryBody(...entry) });

export async function workDays(
  firstDay: number,
  hoursEach: number[],
  time = '06:00',
) {
  for (const [offset, hours] of hoursEach.entries()) {
    await work(
      `02-${String(firstDay + offset).padStart(2, '0')} ${time}`,
      hours,
    );
  }
}

export const sheet = async (range: PayRange) =>
  (
    await admin.call(routes.listTimesheets, {
      query: { ...range, userId: staff.id },
    })
  ).items[0]!;
export const inHours = (hours: Hours) =>
  [hours.regularSeconds, hours.overtimeSeconds, hours.doubleSeconds].map(
    seconds => seconds / 3600,
  );
export const hoursIn = async (range: PayRange) => inHours(await sheet(range));
export const download = async (
  route: typeof routes.exportTimesheetsCsv,
  query: PayRange,
) => String(await admin.call(route, { query }));
export const lock = (range: PayRange) =>
  admin.attempt(routes.lockPayPeriod, { body: range });
export const reopen = (id: string) =>
  admin.attempt(routes.reopenPayPeriod, { params: { id }, body: { reason } });

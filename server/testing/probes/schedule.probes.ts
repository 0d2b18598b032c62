import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { probe, PROBE_TIME, type Probe } from '../probe';
import type { TestCompany } from '../test-company';

const start = '2027-02-09T18:00:00-06:00';
const end = '2027-02-09T22:00:00-06:00';

async function tomorrowsShift({
  addShift,
}: TestCompany): Promise<{ params: { id: string } }> {
  return { params: { id: (await addShift(start, end)).id } };
}

export const scheduleProbes: Probe[] = [
  probe(routes.listShifts, async ({ addShift, staff }) => {
    await addShift(start, end);
    return {
      query: { userId: staff.id, from: '2027-02-08', to: '2027-02-14' },
    };
  }),
  probe(routes.listMyShifts, async ({ addShift, staff }) => {
    await addShift(start, end);
    return { as: staff };
  }),
  probe(routes.getWeekGrid, async ({ addShift, site }) => {
    await addShift(start, end);
    return { query: { from: '2027-02-08', siteId: site.id } };
  }),
  probe(routes.getShift, tomorrowsShift),
  probe(routes.createShift, ({ site, staff }) => ({
    body: { siteId: site.id, userId: staff.id, start, end },
  })),
  probe(routes.editShift, async company => ({
    ...(await tomorrowsShift(company)),
    body: { userId: company.manager.id },
  })),
  probe(routes.deleteShift, tomorrowsShift),
  probe(routes.listFreeCleaners, tomorrowsShift),
  probe(routes.coverShift, async ({ addShift, manager }) => ({
    params: {
      id: (await addShift(PROBE_TIME - HOUR_MS, PROBE_TIME + HOUR_MS)).id,
    },
    body: { userId: manager.id },
  })),
  probe(routes.countFutureShifts, ({ staff }) => ({
    params: { id: staff.id },
  })),
  probe(routes.handOverShifts, async ({ addShift, staff, manager }) => {
    await addShift(start, end);
    return { params: { id: staff.id }, body: { toUserId: manager.id } };
  }),
  probe(routes.reportPhoneReminders, ({ staff }) => ({
    as: staff,
    body: { shifts: [] },
  })),
];

import { scheduleRoutes as routes } from '../../../core/contract/schedule.contract';
import { probe, type Probe } from '../probe';

const start = '2027-02-09T18:00:00-06:00';
const end = '2027-02-09T22:00:00-06:00';

export const scheduleProbes: Probe[] = [
  probe(routes.listShifts, async ({ addShift, staff }) => {
    await addShift(start, end);
    return {
      query: { userId: staff.id, from: '2027-02-08', to: '2027-02-14' },
    };
  }),
  probe(routes.getShift, async ({ addShift }) => ({
    params: { id: (await addShift(start, end)).id },
  })),
  probe(routes.createShift, ({ site, staff }) => ({
    body: { siteId: site.id, userId: staff.id, start, end },
  })),
];

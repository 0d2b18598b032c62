import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { probe, PROBE_TIME, type Probe } from '../probe';
import type { TestCompany } from '../test-company';
import type { TestServer } from '../test-server';
import { chicago, chicagoIso, workAt } from '../test-time';

const week = { from: '2027-02-01', to: '2027-02-07' };
const reason = 'As agreed';

/** An evening at two sites, half an hour apart. Gives the second entry's id. */
async function workEvening(
  { staff, site, addSite }: TestCompany,
  server: TestServer,
): Promise<string> {
  const second = await addSite();
  await workAt(server, staff, site, '02-02 17:00', '02-02 19:00');
  const id = await workAt(server, staff, second, '02-02 19:30', '02-02 22:00');
  server.clock.set(PROBE_TIME);
  return id;
}

function readingWith(query?: object): Probe['prepare'] {
  return async (company, server) => {
    await workEvening(company, server);
    return { query: query && { ...query, userId: company.staff.id } };
  };
}

const readingWeek: Probe['prepare'] = async (company, server) => {
  await workEvening(company, server);
  return { query: week };
};

function onEntry(body?: object): Probe['prepare'] {
  return async (company, server) => ({
    params: { id: await workEvening(company, server) },
    body,
  });
}

export const timeReviewProbes: Probe[] = [
  probe(routes.getManagerToday, readingWith()),
  probe(routes.listOnSite, readingWith()),
  probe(routes.listAbsences, async ({ addShift }) => {
    await addShift(PROBE_TIME - HOUR_MS, PROBE_TIME + HOUR_MS);
    return {};
  }),
  probe(routes.listReviewQueue, readingWith({})),
  probe(routes.getReviewCounts, readingWith({})),
  probe(routes.dismissMissedShift, async ({ addShift }) => ({
    params: {
      id: (await addShift(chicago('02-07 18:00'), chicago('02-07 22:00'))).id,
    },
    body: { reason },
  })),
  probe(routes.getEntryTotals, readingWith(week)),
  probe(routes.getTimeEntry, onEntry()),
  probe(routes.addTimeEntry, ({ staff, site }) => ({
    body: {
      userId: staff.id,
      siteId: site.id,
      start: chicagoIso('02-07 18:00'),
      end: chicagoIso('02-07 22:00'),
      reason,
    },
  })),
  probe(
    routes.correctTimeEntry,
    onEntry({ end: chicagoIso('02-02 23:00'), reason }),
  ),
  probe(routes.approveTimeEntry, onEntry({})),
  probe(routes.voidTimeEntry, onEntry({ reason })),
  probe(routes.approveTimeEntries, async (company, server) => ({
    body: { entries: [{ id: await workEvening(company, server) }] },
  })),
  probe(routes.listTimeChanges, async (company, server) => {
    await company.admin.call(routes.voidTimeEntry, {
      params: { id: await workEvening(company, server) },
      body: { reason },
    });
    return { query: { userId: company.staff.id } };
  }),
  probe(routes.listTravelOffers, readingWith(week)),
  probe(routes.decideTravel, onEntry({ pay: true })),
  probe(routes.listTimesheets, readingWith(week)),
  probe(routes.getTimesheet, async (company, server) => {
    await workEvening(company, server);
    return { params: { id: company.staff.id }, query: week };
  }),
  probe(routes.getTimesheetTotals, readingWeek),
  probe(routes.getLockReadiness, readingWeek),
  probe(routes.decideTravelOffers, async (company, server) => ({
    body: {
      pay: true,
      entryIds: [await workEvening(company, server)],
    },
  })),
  probe(routes.listSiteHours, readingWeek),
  probe(routes.listOvertimeWarnings),
  probe(routes.exportTimesheetsCsv, readingWith(week)),
  probe(routes.exportTimesheetsPdf, readingWith(week)),
  probe(routes.exportTimeEntriesCsv, readingWith(week)),
  probe(routes.listPayPeriods, async ({ admin }) => {
    await admin.call(routes.lockPayPeriod, { body: week });
    return {};
  }),
  probe(routes.lockPayPeriod, () => ({ body: week })),
  probe(routes.reopenPayPeriod, async ({ admin }) => ({
    params: { id: (await admin.call(routes.lockPayPeriod, { body: week })).id },
    body: { reason },
  })),
];

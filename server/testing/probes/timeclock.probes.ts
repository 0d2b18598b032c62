import { timeclockRoutes as routes } from '../../../core/contract/timeclock.contract';
import { probe, PROBE_TIME, type Probe } from '../probe';
import { chicagoIso, punchAt, punchBody } from '../test-time';

const afterClockingIn: Probe['prepare'] = async ({ staff, site }, server) => {
  await punchAt(server, staff, 'in', site, PROBE_TIME);
  return { query: { userId: staff.id } };
};

export const timeclockProbes: Probe[] = [
  probe(routes.getClockState),
  probe(routes.createPunch, ({ staff, site }) => ({
    as: staff,
    body: punchBody('in', site, PROBE_TIME),
  })),
  probe(routes.listPunches, afterClockingIn),
  probe(routes.listTimeEntries, afterClockingIn),
  probe(routes.createTimeClaim, ({ staff, site }) => ({
    as: staff,
    body: {
      kind: 'not_punched',
      reason: 'Flat battery',
      siteId: site.id,
      start: chicagoIso('02-07 18:00'),
      end: chicagoIso('02-07 22:00'),
    },
  })),
  probe(routes.createTimeClaim, async ({ staff, site }, server) => {
    const { entryId } = await punchAt(server, staff, 'in', site, PROBE_TIME);
    return {
      as: staff,
      body: { kind: 'dispute', reason: 'I came earlier', entryId },
    };
  }),
  probe(routes.listTimeClaims, async ({ staff, site }) => {
    await staff.call(routes.createTimeClaim, {
      body: { kind: 'no_location', reason: 'No signal', siteId: site.id },
    });
    return { query: { userId: staff.id } };
  }),
];

import { companyRoutes } from '../../core/contract/company.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import type { Site } from '../../core/contract/sites.contract';
import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import type { Person } from '../../server/client/signed-in-user';
import type { TestCompany } from '../../server/testing/test-company';
import type { TestServer } from '../../server/testing/test-server';
import {
  chicago,
  chicagoIso,
  punchAt,
  punchBody,
  workAt,
} from '../../server/testing/test-time';

export const FORTNIGHT = { from: '2027-02-01', to: '2027-02-14' };
export const MONDAY_AFTER = chicago('02-15 09:00');

/** Sends a pair of punches that waited on the phone, at the server's present time. */
export async function sendQueued(
  person: Person,
  site: Site,
  [start, end]: [string, string],
  place = {},
): Promise<void> {
  for (const [type, time] of [
    ['in', start],
    ['out', end],
  ] as const) {
    await person.call(timeclockRoutes.createPunch, {
      body: punchBody(type, site, chicago(time), { queued: true, ...place }),
    });
  }
}

/** Two cleaners' fortnight under California's rule, with five entries for a manager to decide. */
export async function workMessyFortnight(
  server: TestServer,
): Promise<TestCompany & { zoe: Person }> {
  server.clock.set(chicago('01-31 12:00'));
  const company = await server.newCompany();
  const { admin, staff: sam, site: tower } = company;
  await admin.call(companyRoutes.editCompany, {
    body: { overtimeRule: 'california' },
  });
  await admin.call(peopleRoutes.editUser, {
    params: { id: sam.id },
    body: { payrollId: 'E-100' },
  });
  const zoe = await company.addPerson('staff', {
    name: 'Zoë Muñoz',
    payrollId: 'E-200',
  });
  const clinic = await company.addSite({ name: 'Lakeside Clinic' });

  const plan = (
    who: Person,
    site: Site,
    start: string,
    end: string,
  ): Promise<unknown> =>
    company.addShift(chicago(start), chicago(end), {
      userId: who.id,
      siteId: site.id,
    });
  async function work(...shift: Parameters<typeof plan>): Promise<void> {
    await plan(...shift);
    await workAt(server, ...shift);
  }

  await work(sam, tower, '01-31 22:00', '02-01 02:00');
  await work(sam, tower, '02-01 10:00', '02-01 18:00');

  // Sam forgets to clock out.
  await plan(sam, tower, '02-02 10:00', '02-02 18:00');
  await punchAt(server, sam, 'in', tower, chicago('02-02 10:00'));

  // Zoë takes half an hour between two sites.
  await work(zoe, tower, '02-02 17:00', '02-02 19:00');
  await work(zoe, clinic, '02-02 19:30', '02-02 22:00');

  await work(sam, tower, '02-03 06:00', '02-03 19:00');
  await work(sam, tower, '02-04 08:00', '02-04 16:00');

  // With no signal, her phone places her 900 m away.
  await plan(zoe, clinic, '02-04 18:00', '02-04 21:00');
  server.clock.set(chicago('02-04 21:05'));
  await sendQueued(zoe, clinic, ['02-04 18:00', '02-04 21:00'], {
    lat: 41.888094,
  });

  await work(sam, tower, '02-05 08:00', '02-05 16:00');
  await plan(sam, tower, '02-08 18:00', '02-08 22:00');
  await workAt(server, sam, tower, '02-08 18:00', '02-08 22:00:30');

  // A manager enters her evening by hand, and then its punches turn up.
  await plan(zoe, clinic, '02-09 18:00', '02-09 22:00');
  server.clock.set(chicago('02-10 09:00'));
  await admin.call(timeReviewRoutes.addTimeEntry, {
    body: {
      userId: zoe.id,
      siteId: clinic.id,
      start: chicagoIso('02-09 18:00'),
      end: chicagoIso('02-09 22:00'),
      reason: '- phone died, again\nconfirmed by the guard',
      approve: true,
    },
  });
  await sendQueued(zoe, clinic, ['02-09 18:05', '02-09 21:55']);

  // She could not punch at all, and the next day she is late.
  server.clock.set(chicago('02-10 21:00'));
  await zoe.call(timeclockRoutes.createTimeClaim, {
    body: {
      kind: 'not_punched',
      siteId: clinic.id,
      start: chicagoIso('02-10 18:00'),
      end: chicagoIso('02-10 20:20'),
      reason: 'I left my phone at home.',
    },
  });
  await plan(zoe, clinic, '02-11 18:00', '02-11 22:00');
  await workAt(server, zoe, clinic, '02-11 18:25', '02-11 22:00');

  await work(sam, tower, '02-14 22:00', '02-15 02:00');
  server.clock.set(MONDAY_AFTER);
  return { ...company, zoe };
}

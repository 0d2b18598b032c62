import { randomUUID } from 'node:crypto';
import type { BodyOf } from '../../core/contract/route';
import type { Site } from '../../core/contract/sites.contract';
import {
  timeclockRoutes,
  type Punch,
  type PunchType,
} from '../../core/contract/timeclock.contract';
import { toIso } from '../../core/rules/durations';
import { instantAt } from '../../core/rules/workdays';
import type { Person } from '../client/signed-in-user';
import type { TestServer } from './test-server';

type PunchBody = BodyOf<typeof timeclockRoutes.createPunch>;

/** A wall time in Chicago in 2027, written `02-08 18:00` or `02-08 18:00:30`. */
export function chicago(time: string): number {
  return instantAt(
    `2027-${time.slice(0, 5)}`,
    time.slice(6),
    'America/Chicago',
  );
}

export function chicagoIso(time: string): string {
  return toIso(chicago(time));
}

export function punchBody(
  type: PunchType,
  site: Site,
  at: number,
  details?: Partial<PunchBody>,
): PunchBody {
  return {
    id: randomUUID(),
    type,
    siteId: site.id,
    deviceTime: toIso(at),
    lat: site.lat,
    lng: site.lng,
    accuracyM: 10,
    ...details,
  };
}

/** Moves the clock to `at` and punches live at the site's pin. */
export function punchAt(
  server: TestServer,
  person: Person,
  ...punch: Parameters<typeof punchBody>
): Promise<Punch> {
  server.clock.set(punch[2]);
  return person.call(timeclockRoutes.createPunch, {
    body: punchBody(...punch),
  });
}

/** Clocks in and out, at times written as for `chicago`. Gives the entry's id. */
export async function workAt(
  server: TestServer,
  person: Person,
  site: Site,
  start: string,
  end: string,
): Promise<string> {
  await punchAt(server, person, 'in', site, chicago(start));
  return (await punchAt(server, person, 'out', site, chicago(end))).entryId;
}

import { randomUUID } from 'node:crypto';
import type { QueryOf } from '../../../../core/contract/route';
import {
  scheduleRoutes,
  type WorkdayShift,
} from '../../../../core/contract/schedule.contract';
import {
  timeclockRoutes,
  type PunchType,
} from '../../../../core/contract/timeclock.contract';
import { toIso } from '../../../../core/rules/durations';
import { instantAt, wallTimeOf } from '../../../../core/rules/workdays';
import type { Person } from '../../../client/signed-in-user';
import type { TestCompany } from '../../../testing/test-company';
import type { TestServer } from '../../../testing/test-server';

const ZONE = 'America/Chicago';

/** `2027-02-08 18:00` in Chicago, as an ISO instant. */
export function local(dateAndTime: string): string {
  return toIso(
    instantAt(dateAndTime.slice(0, 10), dateAndTime.slice(11), ZONE),
  );
}

export function onWall(instant: string): string {
  const { date, time } = wallTimeOf(Date.parse(instant), ZONE);
  return `${date} ${time}`;
}

export async function allShifts(
  person: Person,
  filter: QueryOf<typeof scheduleRoutes.listShifts> = {},
): Promise<WorkdayShift[]> {
  const shifts: WorkdayShift[] = [];
  let cursor: string | undefined;
  do {
    const query = { ...filter, limit: '200', cursor };
    const page = await person.call(scheduleRoutes.listShifts, { query });
    shifts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return shifts;
}

/** Moves the clock, and the company's cleaner punches at its site. */
export async function punchAt(
  server: TestServer,
  { staff, site }: TestCompany,
  type: PunchType,
  dateAndTime: string,
): Promise<void> {
  const deviceTime = local(dateAndTime);
  const { lat, lng, id: siteId } = site;
  server.clock.set(deviceTime);
  await staff.call(timeclockRoutes.createPunch, {
    body: {
      id: randomUUID(),
      type,
      siteId,
      deviceTime,
      lat,
      lng,
      accuracyM: 10,
    },
  });
}

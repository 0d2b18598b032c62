import { scheduleRoutes } from '../../../core/contract/schedule.contract';
import type { Site } from '../../../core/contract/sites.contract';
import { weekdayOf } from '../../../core/rules/dates';
import {
  HOUR_MS,
  MINUTE_MS,
  overlaps,
  toIso,
  type Span,
} from '../../../core/rules/durations';
import { wallTimeOf } from '../../../core/rules/workdays';
import type { Person } from '../../client/signed-in-user';
import { DEMO_TIMEZONE } from '../demo-cast';
import type { DemoScript } from '../demo-stage';

const WEEKNIGHTS = [1, 2, 3, 4, 5];

export const scheduleDemo: DemoScript = async stage => {
  const { admin, cleaners, sites, now } = stage;
  const add = async (
    person: Person,
    site: Site,
    { start, end }: Span,
  ): Promise<void> => {
    const body = {
      userId: person.id,
      siteId: site.id,
      start: toIso(start),
      end: toIso(end),
    };
    stage.shifts.push(await admin.call(scheduleRoutes.createShift, { body }));
  };

  // Whatever the hour, the visitor has a shift to clock in to and a colleague already at work.
  const thisMinute = now - (now % MINUTE_MS);
  const tonight = {
    start: thisMinute - 4 * HOUR_MS,
    end: thisMinute + 8 * HOUR_MS,
  };
  await add(cleaners.maria, sites.tower, {
    start: thisMinute,
    end: thisMinute + 4 * HOUR_MS,
  });
  await add(cleaners.luis, sites.tower, {
    start: thisMinute - HOUR_MS,
    end: thisMinute + 3 * HOUR_MS,
  });

  const routes: [Person, Site, string, number, number[]][] = [
    [cleaners.maria, sites.tower, '18:00', 6, WEEKNIGHTS],
    [cleaners.luis, sites.tower, '18:00', 6, WEEKNIGHTS],
    [cleaners.zoe, sites.riverside, '22:00', 8, [1, 2, 3, 4, 5, 6]],
    [cleaners.darnell, sites.clinic, '19:00', 3, WEEKNIGHTS],
    [cleaners.darnell, sites.dental, '22:30', 2, WEEKNIGHTS],
    [cleaners.agnieszka, sites.lawOffice, '20:00', 4, WEEKNIGHTS],
    [cleaners.linh, sites.riverside, '05:00', 4, [1, 3, 5]],
    [cleaners.samuel, sites.clinic, '17:00', 5, [6, 7]],
    [cleaners.rosa, sites.lawOffice, '09:00', 4, [2, 6]],
  ];
  for (let day = -14; day <= 14; day += 1) {
    for (const [person, site, time, hours, weekdays] of routes) {
      const start = stage.localTime(day, time);
      const span = { start, end: start + hours * HOUR_MS };
      const isDue = weekdays.includes(
        weekdayOf(wallTimeOf(start, DEMO_TIMEZONE).date),
      );
      if (isDue && !(site === sites.tower && overlaps(span, tonight))) {
        await add(person, site, span);
      }
    }
  }
};

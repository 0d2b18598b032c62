import { scheduleRoutes } from '../../../core/contract/schedule.contract';
import type { Site } from '../../../core/contract/sites.contract';
import { addDays } from '../../../core/rules/dates';
import {
  HOUR_MS,
  MINUTE_MS,
  overlaps,
  toIso,
  type Span,
} from '../../../core/rules/durations';
import { datesOn, spanOn } from '../../../core/rules/shift-repeat';
import { wallTimeOf } from '../../../core/rules/workdays';
import type { Person } from '../../client/signed-in-user';
import { DEMO_TIMEZONE } from '../demo-cast';
import type { DemoScript, DemoStage } from '../demo-stage';

const WEEKNIGHTS = [1, 2, 3, 4, 5];
const DAYS_EACH_WAY = 14;

async function readShifts(
  { admin }: DemoStage,
  to: string,
): Promise<DemoStage['shifts']> {
  const shifts: DemoStage['shifts'] = [];
  let cursor: string | undefined;
  do {
    const page = await admin.call(scheduleRoutes.listShifts, {
      query: { to, cursor, limit: '200' },
    });
    shifts.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return shifts;
}

export const scheduleDemo: DemoScript = async stage => {
  const { admin, cleaners, sites, now } = stage;
  const today = wallTimeOf(now, DEMO_TIMEZONE).date;
  const [first, last] = [
    addDays(today, -DAYS_EACH_WAY),
    addDays(today, DAYS_EACH_WAY),
  ];
  const add = (
    person: Person,
    site: Site,
    { start, end }: Span,
    weekdays?: number[],
  ): Promise<unknown> =>
    admin.call(scheduleRoutes.createShift, {
      body: {
        userId: person.id,
        siteId: site.id,
        start: toIso(start),
        end: toIso(end),
        repeatWeekly: !!weekdays,
        weekdays,
      },
    });

  const repeats: [Person, Site, string, number, number[]][] = [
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
  for (const [person, site, startTime, hours, weekdays] of repeats) {
    const [date = first] = datesOn(weekdays, first, today);
    const span = spanOn(date, {
      timezone: DEMO_TIMEZONE,
      startTime,
      wallMinutes: hours * 60,
    });
    await add(person, site, span, weekdays);
  }

  // Whatever the hour, the visitor has a shift to clock in to and a colleague already at work.
  const thisMinute = now - (now % MINUTE_MS);
  const hoursFromNow = (start: number, end: number): Span => ({
    start: thisMinute + start * HOUR_MS,
    end: thisMinute + end * HOUR_MS,
  });
  for (const { id, siteId, start, end } of await readShifts(stage, last)) {
    const span = { start: Date.parse(start), end: Date.parse(end) };
    if (siteId === sites.tower.id && overlaps(span, hoursFromNow(-4, 8))) {
      await admin.call(scheduleRoutes.deleteShift, {
        params: { id },
        query: {},
      });
    }
  }
  await add(cleaners.maria, sites.tower, hoursFromNow(0, 4));
  await add(cleaners.luis, sites.tower, hoursFromNow(-1, 3));
  stage.shifts.push(...(await readShifts(stage, last)));
};

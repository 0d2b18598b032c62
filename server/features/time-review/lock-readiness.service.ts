import { limits } from '../../../core/contract/limits';
import type { LockReadiness } from '../../../core/contract/timesheets.contract';
import { addDays } from '../../../core/rules/dates';
import { workdayOf } from '../../../core/rules/workdays';
import type { Caller } from '../../services/work';
import { flagOverdueEntries, selectLocks } from '../timeclock';
import { countShifts, missedShifts } from './missed-shifts.queries';
import {
  countLateEntriesBefore,
  selectUnsettledEntries,
} from './pay-periods.queries';
import { mayDecideFor } from './review-desk';
import { readCalendar } from './sheet-calendar';
import type { DateRange } from './sheets.queries';
import { allTravelOffers } from './travel.service';

async function sumTravel(
  caller: Caller,
  range: DateRange,
): Promise<LockReadiness['travel']> {
  const travel = { count: 0, seconds: 0 };
  for await (const { seconds } of allTravelOffers(caller, range)) {
    travel.count += 1;
    travel.seconds += seconds;
  }
  return travel;
}

async function daysSkipped(
  caller: Caller,
  range: DateRange,
  start: number,
): Promise<DateRange | null> {
  const earlier = await selectLocks(caller, { start: 0, end: start });
  const last = earlier
    .map(({ to }) => to)
    .sort()
    .at(-1);
  const to = addDays(range.from, -1);
  return last && last < to ? { from: addDays(last, 1), to } : null;
}

export async function getLockReadiness(
  caller: Caller,
  range: DateRange,
): Promise<LockReadiness> {
  const calendar = await readCalendar(caller, range);
  await flagOverdueEntries(caller);
  const entries = await selectUnsettledEntries(caller, calendar);
  const countOf = (status: string): number =>
    entries.filter(entry => entry.status === status).length;
  const earliest = entries.reduce(
    (first, { listedAt }) => Math.min(first, listedAt),
    calendar.start,
  );
  const approvable = entries.filter(
    ({ status, userId }) => status === 'ready' && mayDecideFor(caller, userId),
  );
  const locks = new Set(calendar.days.flatMap(({ lock }) => lock ?? []));
  return {
    ended: calendar.end <= caller.now,
    locks: [...locks].map(({ id, from, to }) => ({ id, from, to })),
    skipped: await daysSkipped(caller, range, calendar.start),
    unsettled: {
      open: countOf('open'),
      needs_review: countOf('needs_review'),
      ready: countOf('ready'),
    },
    ownReady: countOf('ready') - approvable.length,
    unsettledFrom: workdayOf(earliest, caller.company),
    readyFromBefore: approvable
      .filter(({ listedAt }) => listedAt < calendar.start)
      .slice(0, limits.listItems)
      .map(({ id, version }) => ({ id, version })),
    travel: await sumTravel(caller, range),
    lateCount: await countLateEntriesBefore(caller, calendar.start),
    missedCount: await countShifts(
      missedShifts(caller, {})
        .where('startAt', '>=', calendar.start)
        .where('startAt', '<', calendar.end),
    ),
  };
}

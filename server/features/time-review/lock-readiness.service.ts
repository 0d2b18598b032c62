import { limits } from '../../../core/contract/limits';
import type { LockReadiness } from '../../../core/contract/timesheets.contract';
import { workdayOf } from '../../../core/rules/workdays';
import type { Caller } from '../../services/work';
import { flagOverdueEntries } from '../timeclock';
import {
  countLateEntriesBefore,
  selectUnsettledEntries,
} from './pay-periods.queries';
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
  const locks = new Set(calendar.days.flatMap(({ lock }) => lock ?? []));
  return {
    ended: calendar.end <= caller.now,
    locks: [...locks].map(({ id, from, to }) => ({ id, from, to })),
    unsettled: {
      open: countOf('open'),
      needs_review: countOf('needs_review'),
      ready: countOf('ready'),
    },
    unsettledFrom: workdayOf(earliest, caller.company),
    readyFromBefore: entries
      .filter(
        ({ status, listedAt }) =>
          status === 'ready' && listedAt < calendar.start,
      )
      .slice(0, limits.listItems)
      .map(({ id, version }) => ({ id, version })),
    travel: await sumTravel(caller, range),
    lateCount: await countLateEntriesBefore(caller, calendar.start),
  };
}

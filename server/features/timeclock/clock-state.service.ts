import { hasFence } from '../../../core/contract/sites.contract';
import type { ClockState } from '../../../core/contract/timeclock.contract';
import { DAY_MS, toIso } from '../../../core/rules/durations';
import { LONGEST_ORDINARY_MS } from '../../../core/rules/entries/entry';
import type { Caller } from '../../services/work';
import { shiftsOfPerson } from '../schedule';
import { getSite } from '../sites';
import { selectLatestEntries, type ListedEntry } from './entries.queries';
import { flagOverdueEntries, toTimeEntry } from './entries.service';
import { unpackFlags } from './flag-bits';

const DAYS_AHEAD = 8;
/** Enough to see past a few held punches. */
const ENTRIES_READ = 10;

function wasLeftOpen({ endAt, flags }: ListedEntry): boolean {
  return endAt === null && unpackFlags(flags).includes('over_16h');
}

export async function getClockState(caller: Caller): Promise<ClockState> {
  const { now, userId } = caller;
  await flagOverdueEntries(caller);
  const entries = await selectLatestEntries(caller, ENTRIES_READ);
  const open = entries.find(({ running }) => running);
  const latest = entries.find(
    ({ startAt }) => startAt !== null && startAt <= now,
  );
  const isForgotten = latest?.endAt === null && !latest.abandoned && !open;
  const forgotten = isForgotten ? latest : entries.find(wasLeftOpen);
  const last = entries.find(
    ({ startAt, endAt }) =>
      startAt && endAt && endAt > now - LONGEST_ORDINARY_MS,
  );

  const shifts = await shiftsOfPerson(
    caller,
    userId,
    { start: now, end: now + DAYS_AHEAD * DAY_MS },
    open?.shiftId ?? undefined,
  );
  const siteIds = new Set(
    [open, forgotten, last, ...shifts].flatMap(each => each?.siteId ?? []),
  );
  const sites = await Promise.all([...siteIds].map(id => getSite(caller, id)));
  const describe = (row: ListedEntry | undefined): ClockState['openEntry'] =>
    row ? toTimeEntry(caller, row) : null;
  return {
    serverTime: toIso(now),
    openEntry: describe(open),
    forgottenEntry: describe(forgotten),
    lastEntry: describe(last),
    shifts,
    sites: sites.filter(hasFence),
  };
}

import type { PreviousStop } from '../../../core/contract/time-review.contract';
import type { Punch } from '../../../core/contract/timeclock.contract';
import { LONGEST_ENTRY_MS } from '../../../core/rules/entries/entry';
import { distanceBetween, type Position } from '../../../core/rules/geofence';
import type { Caller } from '../../services/work';
import {
  selectPunchesOf,
  toPunch,
  unpackFlags,
  type ListedEntry,
} from '../timeclock';
import { selectEntriesIn } from './review.queries';

type LocatedPunch = Punch & Position;

function isLocated(punch: Punch): punch is LocatedPunch {
  return punch.lat !== null && punch.lng !== null && !punch.replaced;
}

/** For entries flagged as impossible travel: where each person had punched just before. */
export async function findPreviousStops(
  caller: Caller,
  rows: readonly ListedEntry[],
): Promise<Map<string, PreviousStop>> {
  const stops = new Map<string, PreviousStop>();
  const arrivals = rows.filter(({ flags }) =>
    unpackFlags(flags).includes('impossible_travel'),
  );
  if (arrivals.length === 0) {
    return stops;
  }
  const earlier = await selectEntriesIn(
    caller,
    arrivals.map(({ userId, listedAt }) => ({
      userId,
      start: listedAt - LONGEST_ENTRY_MS,
      end: listedAt,
    })),
  );
  const trips = arrivals.flatMap(to => {
    const from = earlier.findLast(
      ({ userId, listedAt }) => userId === to.userId && listedAt < to.listedAt,
    );
    return from ? [{ from, to }] : [];
  });
  const ids = [...arrivals, ...trips.map(({ from }) => from)].map(
    ({ id }) => id,
  );
  const punches = (await selectPunchesOf(caller, ids))
    .map(toPunch)
    .filter(isLocated);
  for (const { from, to } of trips) {
    const departure = punches.findLast(({ entryId }) => entryId === from.id);
    const arrival = punches.find(({ entryId }) => entryId === to.id);
    if (departure && arrival) {
      stops.set(to.id, {
        siteName: from.siteName,
        at: departure.countedTime,
        distanceM: Math.round(distanceBetween(departure, arrival)),
      });
    }
  }
  return stops;
}

import { HOUR_MS } from '../durations';
import { distanceBetween } from '../geofence';
import type { TimeFlag } from '../time-flags';
import type { Entry, Mark } from './entry';

const FASTEST_METRES_PER_HOUR = 130_000;
/** Two fixes can be this far apart without anyone having moved. */
const POSITION_DOUBT_M = 500;

function isImpossibleTrip(from: Mark, to: Mark): boolean {
  if (!from.position || !to.position || to.at < from.at) {
    return false;
  }
  const reach = ((to.at - from.at) / HOUR_MS) * FASTEST_METRES_PER_HOUR;
  return distanceBetween(from.position, to.position) > reach + POSITION_DOUBT_M;
}

function scheduleFlags(
  entry: Entry,
  timeline: readonly Entry[],
  graceMs: number,
): TimeFlag[] {
  const { shift, in: start, out: end } = entry;
  if (!shift) {
    return start && start.origin !== 'manager' ? ['unscheduled'] : [];
  }
  // Clocking out for a break and in again is neither early nor late.
  const sittings = timeline.filter(other => other.shift?.id === shift.id);
  const flags: TimeFlag[] = [];
  if (
    sittings[0] === entry &&
    start &&
    start.origin !== 'manager' &&
    start.at > shift.start + graceMs
  ) {
    flags.push('late_in');
  }
  if (
    sittings.at(-1) === entry &&
    end &&
    end.origin !== 'manager' &&
    end.at < shift.end - graceMs
  ) {
    flags.push('early_out');
  }
  return flags;
}

/** Flags that ask for a look without stopping the time from counting. `timeline` is in order of start. */
export function advisoriesOf(
  entry: Entry,
  timeline: readonly Entry[],
  graceMs: number,
): TimeFlag[] {
  const flags = scheduleFlags(entry, timeline, graceMs);
  const previous = timeline[timeline.indexOf(entry) - 1];
  const departure = previous?.out ?? previous?.in;
  if (
    previous?.siteId !== entry.siteId &&
    departure &&
    entry.in &&
    isImpossibleTrip(departure, entry.in)
  ) {
    flags.push('impossible_travel');
  }
  if (entry.questioned) {
    flags.push('claim');
  }
  if (entry.sharedPhone) {
    flags.push('shared_device');
  }
  return flags;
}

import type { ClockState, TimeEntry } from '../../contract/timeclock.contract';
import { clockCorrection } from '../entries/punch-time';

/** As much of a time entry as a phone can work out by itself. */
export interface Stint extends Pick<
  TimeEntry,
  'id' | 'siteId' | 'siteName' | 'shiftId' | 'end' | 'held'
> {
  start: string;
}

/** What a phone keeps of the server's clock state. */
export interface ClockSnapshot extends Pick<ClockState, 'shifts' | 'sites'> {
  open: Stint | null;
  forgotten: Stint | null;
  last: Stint | null;
  /** What the server would add to this phone's times. Zero unless its clock is wrong. */
  correctionMs: number;
}

/** When the phone asked for the state and when it had it, by its own clock. */
interface RoundTrip {
  askedAt: number;
  answeredAt: number;
}

function stintOf(entry: TimeEntry | null): Stint | null {
  return entry?.start ? { ...entry, start: entry.start } : null;
}

export function snapshotOf(
  state: ClockState,
  { askedAt, answeredAt }: RoundTrip,
): ClockSnapshot {
  const serverTime = Date.parse(state.serverTime);
  // A phone that slept through the reply does not have a wrong clock.
  const phoneTime = Math.min(Math.max(serverTime, askedAt), answeredAt);
  return {
    shifts: state.shifts,
    sites: state.sites,
    open: stintOf(state.openEntry),
    forgotten: stintOf(state.forgottenEntry),
    last: stintOf(state.lastEntry),
    correctionMs: clockCorrection(phoneTime, serverTime),
  };
}

import { DateTime, IANAZone } from 'luxon';
import type { CompanySettings } from '../contract/company.contract';
import { limits } from '../contract/limits';
import { Refusal } from '../contract/refusal';
import { DAY_MS, MINUTE_MS, type Span } from './durations';
import { addDays } from './dates';

export type WorkdayRules = Pick<CompanySettings, 'timezone' | 'dayStartsAt'>;

const MOST_REMEMBERED = 5_000;

/** Asking `Intl` about a time zone is slow, and lists ask the same thing for every row. */
function remembering<Key>(
  work: (key: Key, zone: string) => number,
): (key: Key, zone: string) => number {
  const zones = new Map<string, Map<Key, number>>();
  return (key, zone) => {
    let answers = zones.get(zone);
    if (!answers || answers.size >= MOST_REMEMBERED) {
      zones.set(zone, (answers = new Map()));
    }
    let answer = answers.get(key);
    if (answer === undefined) {
      answers.set(key, (answer = work(key, zone)));
    }
    return answer;
  };
}

function exactOffset(instant: number, zone: string): number {
  return IANAZone.create(zone).offset(instant) * MINUTE_MS;
}

const offsetAtStartOfDay = remembering((day: number, zone) =>
  exactOffset(day * DAY_MS, zone),
);

function readingsOf(local: string, zone: string): number[] {
  return DateTime.fromISO(local, { zone })
    .getPossibleOffsets()
    .map(reading => reading.toMillis())
    .sort((a, b) => a - b);
}

// Left to itself, Luxon reads a repeated time by the season in which it is asked.
const instantOfLocal = remembering((local: string, zone) =>
  Math.min(...readingsOf(local, zone)),
);

/** How far a zone's clocks are ahead of UTC, in milliseconds. */
export function offsetAt(instant: number, zone: string): number {
  const day = Math.floor(instant / DAY_MS);
  const offset = offsetAtStartOfDay(day, zone);
  return offset === offsetAtStartOfDay(day + 1, zone)
    ? offset
    : exactOffset(instant, zone);
}

/** The local date and time of an instant, as `2027-01-31 18:00:00`. */
export function localStampOf(instant: number, zone: string): string {
  const local = new Date(instant + offsetAt(instant, zone)).toISOString();
  return `${local.slice(0, 10)} ${local.slice(11, 19)}`;
}

/** The instant of a local date and `HH:mm`. A time that the clocks skip moves forward, and one that they repeat is the first. */
export function instantAt(date: string, time: string, zone: string): number {
  return instantOfLocal(`${date}T${time}`, zone);
}

/** Like `instantAt`, with both instants of a time that the clocks repeat. */
export function instantsAt(date: string, time: string, zone: string): number[] {
  return readingsOf(`${date}T${time}`, zone);
}

/** The local date and `HH:mm` of an instant. */
export function wallTimeOf(
  instant: number,
  zone: string,
): { date: string; time: string } {
  const local = localStampOf(instant, zone);
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}

export function workdayStart(date: string, rules: WorkdayRules): number {
  return instantAt(date, rules.dayStartsAt, rules.timezone);
}

/** A workday is named after the date on which it begins. */
export function workdayOf(instant: number, rules: WorkdayRules): string {
  const { date } = wallTimeOf(instant, rules.timezone);
  return instant < workdayStart(date, rules) ? addDays(date, -1) : date;
}

/** The instants from one workday to another, both included. A missing end is open. */
export function spanOfWorkdays(
  { from, to }: { from?: string; to?: string },
  rules: WorkdayRules,
): Span {
  if (from && to && to < from) {
    throw new Refusal('end_before_start', { field: 'to' });
  }
  return {
    start: from ? workdayStart(from, rules) : 0,
    end: to ? workdayStart(addDays(to, 1), rules) : Number.MAX_SAFE_INTEGER,
  };
}

export function requireBoundedRange(from: string, to: string): void {
  if ((Date.parse(to) - Date.parse(from)) / DAY_MS >= limits.rangeDays) {
    throw new Refusal('range_too_long', { field: 'to', max: limits.rangeDays });
  }
}

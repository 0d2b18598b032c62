import { Refusal } from '../contract/refusal';
import { addDays, weekdayOf } from './dates';
import { MINUTE_MS, type Span } from './durations';
import { LONGEST_SHIFT_MS } from './shift-status';
import { instantAt, wallTimeOf } from './workdays';

/** A shift's hours as the clock on the wall shows them, whatever the date. */
export interface WallHours {
  timezone: string;
  startTime: string;
  wallMinutes: number;
}

export function requireShiftSpan({ start, end }: Span): void {
  if (end <= start) {
    throw new Refusal('end_before_start', { field: 'end' });
  }
  if (end - start > LONGEST_SHIFT_MS) {
    throw new Refusal('shift_too_long', { field: 'end' });
  }
}

/** Read as if in UTC, wall times subtract with no clock change between them. */
function onSteadyClock({ date, time }: { date: string; time: string }): number {
  return Date.parse(`${date}T${time}Z`);
}

export function wallHoursOf({ start, end }: Span, timezone: string): WallHours {
  const from = wallTimeOf(start, timezone);
  const onWall = onSteadyClock(wallTimeOf(end, timezone)) - onSteadyClock(from);
  return {
    timezone,
    startTime: from.time,
    wallMinutes: Math.ceil((onWall > 0 ? onWall : end - start) / MINUTE_MS),
  };
}

/** Both ends keep their wall time, unless a clock change would leave no shift or one too long. */
export function spanOn(date: string, hours: WallHours): Span {
  const { timezone, startTime } = hours;
  const usualLength = hours.wallMinutes * MINUTE_MS;
  const start = instantAt(date, startTime, timezone);
  const wallEnd = new Date(
    onSteadyClock({ date, time: startTime }) + usualLength,
  ).toISOString();
  const end = instantAt(wallEnd.slice(0, 10), wallEnd.slice(11, 16), timezone);
  const length = end > start ? end - start : usualLength;
  return { start, end: start + Math.min(length, LONGEST_SHIFT_MS) };
}

/** The dates from `first` to `last`, both included, that fall on these weekdays. */
export function datesOn(
  weekdays: readonly number[],
  first: string,
  last: string,
): string[] {
  const dates: string[] = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    if (weekdays.includes(weekdayOf(date))) {
      dates.push(date);
    }
  }
  return dates;
}

/** A repeat always includes the weekday of the shift that it is set on. */
export function weekdaysWith(
  date: string,
  others: readonly number[] = [],
): number[] {
  return [...new Set([weekdayOf(date), ...others])].sort();
}

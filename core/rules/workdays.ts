import { DateTime } from 'luxon';
import type { CompanySettings } from '../contract/company.contract';
import { limits } from '../contract/limits';
import { Refusal } from '../contract/refusal';
import { DAY_MS, type Span } from './durations';
import { addDays } from './dates';

export type WorkdayRules = Pick<CompanySettings, 'timezone' | 'dayStartsAt'>;

/** The instant of a local date and `HH:mm`. A time that the clocks skip moves forward. */
export function instantAt(date: string, time: string, zone: string): number {
  return DateTime.fromISO(`${date}T${time}`, { zone }).toMillis();
}

/** The local date and `HH:mm` of an instant. */
export function wallTimeOf(
  instant: number,
  zone: string,
): { date: string; time: string } {
  const local = DateTime.fromMillis(instant, { zone }).toISO() ?? '';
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

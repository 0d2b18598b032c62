import { DAY_MS } from './durations';

// Calendar dates (`2027-01-31`) have no time zone, so UTC arithmetic is exact.

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** 1 is Monday, 7 Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function firstDayOfWeek(date: string, weekStartsOn: number): string {
  return addDays(date, -((weekdayOf(date) - weekStartsOn + 7) % 7));
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The seven dates that begin at `first`. */
export function daysOfWeek(first: string): string[] {
  return Array.from({ length: 7 }, (_, offset) => addDays(first, offset));
}

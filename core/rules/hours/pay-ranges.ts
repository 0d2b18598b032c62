import type { PayPeriod } from '../../contract/timesheets.contract';
import { addDays, daysBetween, firstDayOfWeek } from '../dates';

/** Workdays, both included. */
export interface PayRange {
  from: string;
  to: string;
}

/** The month that holds a date, and the half of it that does. */
function calendarRangesAround(date: string): PayRange[] {
  const month = date.slice(0, 8);
  const from = `${month}01`;
  const to = addDays(`${addDays(from, 31).slice(0, 8)}01`, -1);
  const half =
    date <= `${month}15`
      ? { from, to: `${month}15` }
      : { from: `${month}16`, to };
  return [{ from, to }, half];
}

export function isSameRange(a: PayRange, b: PayRange): boolean {
  return a.from === b.from && a.to === b.to;
}

/** The period next to this one: a month beside a month, a half beside a half, else as many days. */
export function rangeBeside(range: PayRange, step: 1 | -1): PayRange {
  const kind = calendarRangesAround(range.from).findIndex(each =>
    isSameRange(each, range),
  );
  const neighbour = addDays(step > 0 ? range.to : range.from, step);
  const shift = step * (daysBetween(range.from, range.to) + 1);
  return (
    calendarRangesAround(neighbour)[kind] ?? {
      from: addDays(range.from, shift),
      to: addDays(range.to, shift),
    }
  );
}

/**
 * The period that is due to be closed, given the periods so far, latest first:
 * one that was reopened, else the one after the last lock, else the last two whole weeks.
 */
export function rangeToClose(
  periods: readonly Pick<PayPeriod, 'from' | 'to' | 'status'>[],
  today: string,
  weekStartsOn: number,
): PayRange {
  const locked = periods.filter(({ status }) => status === 'locked');
  const reopened = periods.find(
    period =>
      !locked.some(({ from, to }) => from <= period.to && period.from <= to),
  );
  if (reopened) {
    return { from: reopened.from, to: reopened.to };
  }
  const thisWeek = firstDayOfWeek(today, weekStartsOn);
  return locked[0]
    ? rangeBeside(locked[0], 1)
    : { from: addDays(thisWeek, -14), to: addDays(thisWeek, -1) };
}

export function datesOf({ from, to }: PayRange): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) =>
    addDays(from, offset),
  );
}

/** The first days of the weeks that a range touches. */
export function weeksOf(range: PayRange, weekStartsOn: number): string[] {
  return [
    ...new Set(datesOf(range).map(date => firstDayOfWeek(date, weekStartsOn))),
  ];
}

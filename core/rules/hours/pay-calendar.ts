import { addDays } from '../dates';
import type { Span } from '../durations';
import { workedSeconds } from '../entries/entry';
import type { LockedSpan } from '../entries/settle';
import { workdayStart, type WorkdayRules } from '../workdays';
import type { OvertimeRules, WorkedDay } from './overtime';

/** A locked pay period, with the company's settings as they were when it was locked. */
export interface Lock extends LockedSpan, WorkdayRules, OvertimeRules {
  from: string;
  to: string;
}

export interface PayDay extends Span {
  date: string;
  lock: Lock | undefined;
}

/** Time that counts. */
export interface Stint extends Span {
  breaks: readonly Span[];
}

export function lockOn(date: string, locks: readonly Lock[]): Lock | undefined {
  return locks.find(({ from, to }) => from <= date && date <= to);
}

function startOf(
  date: string,
  rules: WorkdayRules,
  locks: readonly Lock[],
): number {
  const lock = lockOn(date, locks);
  if (lock?.from === date) {
    return lock.start;
  }
  const lockBefore = lockOn(addDays(date, -1), locks);
  if (lockBefore && !lock) {
    return lockBefore.end;
  }
  // A new time zone can move a day's start into a lock next to it.
  return locks.reduce(
    (start, other) =>
      date > other.to
        ? Math.max(start, other.end)
        : Math.min(start, date < other.from ? other.start : other.end),
    workdayStart(date, lock ?? rules),
  );
}

/**
 * The workdays from one date to another. Locked days keep their bounds, and a day
 * next to them stretches or shrinks to meet them, so every second is in one day.
 */
export function payDays(
  { from, to }: { from: string; to: string },
  rules: WorkdayRules,
  locks: readonly Lock[],
): PayDay[] {
  const days: PayDay[] = [];
  let start = startOf(from, rules, locks);
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const end = Math.max(start, startOf(addDays(date, 1), rules, locks));
    days.push({ date, start, end, lock: lockOn(date, locks) });
    start = end;
  }
  return days;
}

export function spanOfDays(days: readonly PayDay[]): Span {
  return { start: days[0]?.start ?? 0, end: days.at(-1)?.end ?? 0 };
}

/** The days that a span falls on; for an instant, the day that holds it. */
export function daysUnder(span: Span, days: readonly PayDay[]): PayDay[] {
  let [first, last] = [0, days.length];
  while (first < last) {
    const middle = Math.floor((first + last) / 2);
    if ((days[middle]?.end ?? 0) <= span.start) {
      first = middle + 1;
    } else {
      last = middle;
    }
  }
  const end = Math.max(span.end, span.start + 1);
  while ((days[last]?.start ?? end) < end) {
    last += 1;
  }
  return days.slice(first, last);
}

/** The seconds on each day that has any, in order. */
export function workedDays(
  stints: readonly Stint[],
  days: readonly PayDay[],
): WorkedDay[] {
  const worked = new Map<PayDay, number>();
  for (const stint of stints) {
    for (const day of daysUnder(stint, days)) {
      const seconds = workedSeconds(stint, stint.breaks, day);
      worked.set(day, (worked.get(day) ?? 0) + seconds);
    }
  }
  return [...worked]
    .filter(([, seconds]) => seconds > 0)
    .sort(([a], [b]) => a.start - b.start)
    .map(([{ date }, seconds]) => ({ date, seconds }));
}

/** The first workday after a lock that is not locked itself. */
export function nextOpenDate(lock: Lock, locks: readonly Lock[]): string {
  const date = addDays(lock.to, 1);
  const following = lockOn(date, locks);
  return following ? nextOpenDate(following, locks) : date;
}

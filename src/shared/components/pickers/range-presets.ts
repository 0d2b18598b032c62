import { addDays, firstDayOfWeek } from '../../../../core/rules/dates';

/** Workdays, both included. */
export interface DateRange {
  from: string;
  to: string;
}

export const presetNames = [
  'today',
  'thisWeek',
  'lastWeek',
  'last14Days',
  'thisMonth',
  'lastMonth',
] as const;

export type RangePresets = Record<(typeof presetNames)[number], DateRange>;

function monthOf(date: string): DateRange {
  const from = `${date.slice(0, 8)}01`;
  const nextMonth = `${addDays(from, 31).slice(0, 8)}01`;
  return { from, to: addDays(nextMonth, -1) };
}

export function rangePresets(
  today: string,
  weekStartsOn: number,
): RangePresets {
  const weekStart = firstDayOfWeek(today, weekStartsOn);
  const thisMonth = monthOf(today);
  return {
    today: { from: today, to: today },
    thisWeek: { from: weekStart, to: addDays(weekStart, 6) },
    lastWeek: { from: addDays(weekStart, -7), to: addDays(weekStart, -1) },
    last14Days: { from: addDays(today, -13), to: today },
    thisMonth,
    lastMonth: monthOf(addDays(thisMonth.from, -1)),
  };
}

import type { OvertimeRule } from '../../contract/company.contract';
import type {
  Hours,
  PremiumCause,
  WorkdayHours,
} from '../../contract/timesheets.contract';
import { firstDayOfWeek } from '../dates';

const HOUR = 3_600;
export const doubleCauses: readonly PremiumCause[] = [
  'over_12_in_day',
  'over_8_on_seventh_day',
];

export interface OvertimeRules {
  overtimeRule: OvertimeRule;
  weekStartsOn: number;
}

export interface WorkedDay {
  date: string;
  seconds: number;
}

interface WeekSoFar {
  firstDay: string;
  daysWorked: number;
  regularSeconds: number;
}

function beyond(seconds: number, hours: number): number {
  return Math.max(0, seconds - hours * HOUR);
}

function premiumsOf(
  seconds: number,
  week: WeekSoFar,
  rule: OvertimeRule,
): WorkdayHours['premiums'] {
  if (rule === 'none') {
    return {};
  }
  if (rule === 'weekly40') {
    return { over_40_in_week: beyond(week.regularSeconds + seconds, 40) };
  }
  const firstEight = Math.min(seconds, 8 * HOUR);
  if (week.daysWorked === 6) {
    return {
      seventh_day: firstEight,
      over_8_on_seventh_day: beyond(seconds, 8),
    };
  }
  return {
    over_40_in_week: beyond(week.regularSeconds + firstEight, 40),
    over_8_in_day: beyond(seconds, 8) - beyond(seconds, 12),
    over_12_in_day: beyond(seconds, 12),
  };
}

/** Splits each day's time by rate. Give days in order, from the start of their first week. */
export function splitOvertime(
  days: readonly WorkedDay[],
  { overtimeRule, weekStartsOn }: OvertimeRules,
): WorkdayHours[] {
  let week: WeekSoFar = { firstDay: '', daysWorked: 0, regularSeconds: 0 };
  return days.map(({ date, seconds }) => {
    const firstDay = firstDayOfWeek(date, weekStartsOn);
    if (firstDay !== week.firstDay) {
      week = { firstDay, daysWorked: 0, regularSeconds: 0 };
    }
    const hours: WorkdayHours = {
      date,
      regularSeconds: seconds,
      overtimeSeconds: 0,
      doubleSeconds: 0,
      premiums: {},
    };
    const premiums = Object.entries(premiumsOf(seconds, week, overtimeRule));
    for (const [cause, amount] of premiums as [PremiumCause, number][]) {
      if (amount > 0) {
        const isDouble = doubleCauses.includes(cause);
        hours[isDouble ? 'doubleSeconds' : 'overtimeSeconds'] += amount;
        hours.regularSeconds -= amount;
        hours.premiums[cause] = amount;
      }
    }
    week.regularSeconds += hours.regularSeconds;
    week.daysWorked += seconds > 0 ? 1 : 0;
    return hours;
  });
}

export function sumHours(parts: readonly Hours[]): Hours {
  const sum = { regularSeconds: 0, overtimeSeconds: 0, doubleSeconds: 0 };
  for (const part of parts) {
    sum.regularSeconds += part.regularSeconds;
    sum.overtimeSeconds += part.overtimeSeconds;
    sum.doubleSeconds += part.doubleSeconds;
  }
  return sum;
}

export function subtractHours(from: Hours, taken: Hours): Hours {
  return {
    regularSeconds: from.regularSeconds - taken.regularSeconds,
    overtimeSeconds: from.overtimeSeconds - taken.overtimeSeconds,
    doubleSeconds: from.doubleSeconds - taken.doubleSeconds,
  };
}

export function totalSeconds(hours: Hours): number {
  return hours.regularSeconds + hours.overtimeSeconds + hours.doubleSeconds;
}

export function premiumSeconds({
  overtimeSeconds,
  doubleSeconds,
}: Hours): number {
  return overtimeSeconds + doubleSeconds;
}

import { Refusal } from '../../../core/contract/refusal';
import type {
  RepeatScope,
  ShiftDetail,
} from '../../../core/contract/schedule.contract';
import { addDays, weekdayOf } from '../../../core/rules/dates';
import { toIso } from '../../../core/rules/durations';
import { requireShiftSpan } from '../../../core/rules/shift-repeat';
import { instantAt, wallTimeOf } from '../../../core/rules/workdays';
import type { Picked } from '../../shared/components/pickers';

/** A shift as its form holds it: a date and two times on the company's clock. */
export interface ShiftValues {
  siteId: Picked | null;
  userId: Picked | null;
  templateId: Picked | null;
  date: string;
  start: string;
  end: string;
  repeatWeekly: boolean;
  /** Besides the weekday of `date`. */
  weekdays: number[];
  scope: RepeatScope;
}

export function blankShift(date: string): ShiftValues {
  return {
    siteId: null,
    userId: null,
    templateId: null,
    date,
    start: '18:00',
    end: '22:00',
    repeatWeekly: false,
    weekdays: [],
    scope: 'this',
  };
}

export function valuesOfShift(shift: ShiftDetail, zone: string): ShiftValues {
  const { date, time } = wallTimeOf(Date.parse(shift.start), zone);
  return {
    siteId: { id: shift.siteId, label: shift.siteName },
    userId: { id: shift.userId, label: shift.userName },
    templateId: shift.templateId
      ? { id: shift.templateId, label: shift.templateName ?? '' }
      : null,
    date,
    start: time,
    end: wallTimeOf(Date.parse(shift.end), zone).time,
    repeatWeekly: shift.repeatWeekly,
    weekdays: shift.weekdays.filter(day => day !== weekdayOf(date)),
    scope: 'this',
  };
}

/** An end that is earlier than the start falls on the next day. */
export function hoursOf(
  { date, start, end }: ShiftValues,
  zone: string,
): { start: string; end: string } | null {
  if (!date || !start || !end) {
    return null;
  }
  return {
    start: toIso(instantAt(date, start, zone)),
    end: toIso(instantAt(end < start ? addDays(date, 1) : date, end, zone)),
  };
}

export function bodyOfNewShift(values: ShiftValues, zone: string): object {
  const hours = hoursOf(values, zone);
  if (!hours) {
    const field = (['date', 'start', 'end'] as const).find(
      name => !values[name],
    );
    throw new Refusal('required', { field });
  }
  requireShiftSpan({
    start: Date.parse(hours.start),
    end: Date.parse(hours.end),
  });
  return {
    ...values,
    ...hours,
    weekdays: values.repeatWeekly ? values.weekdays : undefined,
  };
}

export function changesRepeat(
  values: ShiftValues,
  opened: ShiftValues,
): boolean {
  const daysOf = ({ repeatWeekly, weekdays }: ShiftValues): string =>
    repeatWeekly ? [...weekdays].sort().join() : 'none';
  return daysOf(values) !== daysOf(opened);
}

/** Names only what changed, so that the following shifts keep the rest as they have it. */
export function bodyOfShiftEdit(
  values: ShiftValues,
  opened: ShiftValues,
  zone: string,
): object {
  const whole: Record<string, unknown> = { ...bodyOfNewShift(values, zone) };
  const isMoved = (['date', 'start', 'end'] as const).some(
    name => values[name] !== opened[name],
  );
  const isRepeatChanged = changesRepeat(values, opened);
  const changed = [
    ...(['siteId', 'userId', 'templateId'] as const).filter(
      name => values[name]?.id !== opened[name]?.id,
    ),
    ...(isMoved ? ['start', 'end'] : []),
    ...(isRepeatChanged ? ['repeatWeekly', 'weekdays'] : []),
  ];
  return {
    ...Object.fromEntries(changed.map(name => [name, whole[name]])),
    scope: isRepeatChanged ? 'following' : values.scope,
  };
}

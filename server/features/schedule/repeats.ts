import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import { addDays, daysBetween, weekdayOf } from '../../../core/rules/dates';
import type { Span } from '../../../core/rules/durations';
import {
  datesOn,
  spanOn,
  wallHoursOf,
  weekdaysWith,
} from '../../../core/rules/shift-repeat';
import { wallTimeOf } from '../../../core/rules/workdays';
import type { CompanyScope } from '../../services/work';
import type { SeriesRow, ShiftRow } from './schedule.tables';
import type { StoredShift } from './shifts.queries';

/** A year and the week that it ends in. */
export const LEAST_DAYS_PLANNED = 373;
/** A week more, so that a repeat is extended once a week. */
export const DAYS_PLANNED = LEAST_DAYS_PLANNED + 7;
const OLDEST_REPEAT_DAYS = 366;

/** One change to the schedule. A shift that is only in `before` is deleted, and only in `after` added. */
export interface ShiftPlan {
  before: ShiftRow[];
  after: ShiftRow[];
  series: SeriesRow[];
}

export interface RepeatChanges extends Partial<
  Pick<ShiftRow, 'siteId' | 'userId' | 'templateId'>
> {
  weekdays?: number[];
  /** New hours for the shift that is edited, which the following ones copy. */
  span?: Span;
}

export function spanOf({ startAt, endAt }: ShiftRow): Span {
  return { start: startAt, end: endAt };
}

export function withSpan<Row>(
  row: Row,
  { start, end }: Span,
): Row & Pick<ShiftRow, 'startAt' | 'endAt'> {
  return { ...row, startAt: start, endAt: end };
}

export function weekdaysOf({
  weekdays,
}: {
  weekdays: string | null;
}): number[] {
  return [...(weekdays ?? '')].map(Number);
}

export function dateIn({ company }: CompanyScope, instant: number): string {
  return wallTimeOf(instant, company.timezone).date;
}

/** Begins as its series' id does, so a year of shifts shares a few index pages rather than touching hundreds. */
function occurrenceId(seriesId: string): string {
  const sharedLength = 8;
  return seriesId.slice(0, sharedLength) + randomUUID().slice(sharedLength);
}

export function occurrencesOf(
  series: SeriesRow,
  first: string,
  last: string,
): ShiftRow[] {
  const { companyId, siteId, userId, templateId, id: seriesId } = series;
  return datesOn(weekdaysOf(series), first, last).map(repeatDate =>
    withSpan(
      {
        id: occurrenceId(seriesId),
        companyId,
        siteId,
        userId,
        templateId,
        seriesId,
        repeatDate,
      },
      spanOn(repeatDate, series),
    ),
  );
}

/** A template belongs to a site, so a shift that changes site loses it unless given another. */
export function withDetails<Row extends ShiftRow | SeriesRow>(
  row: Row,
  { siteId = row.siteId, userId = row.userId, templateId }: RepeatChanges,
  templateSiteId = siteId,
): Row {
  const kept = siteId === row.siteId ? row.templateId : null;
  const isGiven =
    templateId === null || (templateId && siteId === templateSiteId);
  return { ...row, siteId, userId, templateId: isGiven ? templateId : kept };
}

export function startRepeat(
  scope: CompanyScope,
  first: ShiftRow,
  otherWeekdays?: number[],
): Omit<ShiftPlan, 'before'> {
  const today = dateIn(scope, scope.now);
  const repeatDate = dateIn(scope, first.startAt);
  if (daysBetween(repeatDate, today) > OLDEST_REPEAT_DAYS) {
    throw new Refusal('repeat_too_old', { field: 'start' });
  }
  const series: SeriesRow = {
    ...wallHoursOf(spanOf(first), scope.company.timezone),
    id: randomUUID(),
    companyId: first.companyId,
    siteId: first.siteId,
    userId: first.userId,
    templateId: first.templateId,
    weekdays: weekdaysWith(repeatDate, otherWeekdays).join(''),
    plannedThrough: addDays(
      repeatDate > today ? repeatDate : today,
      DAYS_PLANNED,
    ),
    ongoing: 1,
  };
  const rest = occurrencesOf(
    series,
    addDays(repeatDate, 1),
    series.plannedThrough,
  );
  return {
    after: [{ ...first, seriesId: series.id, repeatDate }, ...rest],
    series: [series],
  };
}

/** `tail` is the repeat's occurrences from `date` on. Those on record stay. */
export function endRepeat(
  series: SeriesRow,
  date: string,
  tail: StoredShift[],
): ShiftPlan {
  const dayBefore = addDays(date, -1);
  const plannedThrough =
    dayBefore < series.plannedThrough ? dayBefore : series.plannedThrough;
  return {
    before: tail.filter(({ onRecord }) => !onRecord),
    after: [],
    series: [{ ...series, plannedThrough, ongoing: 0 }],
  };
}

/**
 * Edits the occurrences in place, so that they keep their ids, deleted ones
 * stay gone, and what the edit does not name stays as each one has it.
 */
export function changeRepeat(
  scope: CompanyScope,
  series: SeriesRow,
  edited: ShiftRow & { repeatDate: string },
  tail: StoredShift[],
  changes: RepeatChanges,
): ShiftPlan {
  const { span } = changes;
  const date = span ? dateIn(scope, span.start) : edited.repeatDate;
  const oldDay = weekdayOf(edited.repeatDate);
  const oldDays = weekdaysOf(series);
  const newDays = weekdaysWith(
    date,
    changes.weekdays ?? oldDays.filter(day => day !== oldDay),
  );
  const movesDay =
    !newDays.includes(oldDay) && !oldDays.includes(weekdayOf(date));
  const { siteId } = withDetails(edited, changes);
  const changed: SeriesRow = {
    ...withDetails(series, changes, siteId),
    ...(span && wallHoursOf(span, scope.company.timezone)),
    weekdays: newDays.join(''),
  };

  const before = tail.filter(({ onRecord }) => !onRecord);
  const after = before.flatMap((row): ShiftRow[] => {
    const detailed = withDetails(row, changes, siteId);
    if (row.id === edited.id) {
      return [{ ...withSpan(detailed, span ?? spanOf(row)), repeatDate: date }];
    }
    const slot = row.repeatDate ?? date;
    const isMoved = movesDay && weekdayOf(slot) === oldDay;
    const repeatDate = isMoved
      ? addDays(slot, daysBetween(edited.repeatDate, date))
      : slot;
    const day = weekdayOf(repeatDate);
    const isDropped = oldDays.includes(day) && !newDays.includes(day);
    const newSpan = span ? spanOn(repeatDate, changed) : spanOf(row);
    return isDropped ||
      (isMoved && repeatDate > series.plannedThrough && series.ongoing)
      ? []
      : [{ ...withSpan(detailed, newSpan), repeatDate }];
  });

  // A weekday that joins the repeat is filled in. One that it had keeps its gaps.
  const taken = [...after, ...tail.filter(({ onRecord }) => onRecord)].map(
    row => row.repeatDate,
  );
  const lastMoved = addDays(
    series.plannedThrough,
    daysBetween(edited.repeatDate, date),
  );
  const isMissing = ({ repeatDate }: ShiftRow): boolean => {
    const slot = repeatDate ?? date;
    const day = weekdayOf(slot);
    const wasMovedHere =
      movesDay &&
      day === weekdayOf(date) &&
      (slot <= lastMoved || !series.ongoing);
    return !oldDays.includes(day) && !wasMovedHere && !taken.includes(slot);
  };
  const added = occurrencesOf(changed, date, series.plannedThrough).filter(
    isMissing,
  );
  return { before, after: [...after, ...added], series: [changed] };
}

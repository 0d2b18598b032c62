import { Refusal } from '../../../core/contract/refusal';
import { addDays } from '../../../core/rules/dates';
import { overlaps, type Span } from '../../../core/rules/durations';
import { MISSED_AFTER_MS } from '../../../core/rules/shift-status';
import { managers, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import type { CompanyScope } from '../../services/work';
import { dateIn, occurrencesOf, spanOf, type ShiftPlan } from './repeats';
import type { SeriesRow, ShiftRow } from './schedule.tables';
import { claimAlerts } from './shift-alerts.queries';
import { tellOfChanges } from './shift-news.service';
import {
  deleteShifts,
  selectOngoingSeries,
  upsertSeries,
  upsertShifts,
} from './shift-writes.queries';
import { selectShiftsDuring } from './shifts.queries';

function extentOf(rows: readonly ShiftRow[]): Span {
  return rows.reduce(
    ({ start, end }, row) => ({
      start: Math.min(start, row.startAt),
      end: Math.max(end, row.endAt),
    }),
    { start: Number.MAX_SAFE_INTEGER, end: 0 },
  );
}

function distinct(
  rows: readonly ShiftRow[],
  key: 'userId' | 'siteId',
): string[] {
  return [...new Set(rows.map(row => row[key]))];
}

export function clashes(a: ShiftRow, b: ShiftRow): boolean {
  return a.id !== b.id && overlaps(spanOf(a), spanOf(b));
}

/** The occurrences near a shift that are not rows yet, because they lie too far ahead. */
function unplannedNear(
  scope: CompanyScope,
  row: ShiftRow,
  series: SeriesRow,
): ShiftRow[] {
  const firstUnplanned = addDays(series.plannedThrough, 1);
  const utcDate = new Date(row.startAt).toISOString().slice(0, 10);
  const [first, last] = [addDays(utcDate, -2), addDays(utcDate, 2)];
  return occurrencesOf(
    series,
    first > firstUnplanned ? first : firstUnplanned,
    last,
  ).filter(({ startAt }) => startAt > scope.now);
}

/** Runs after the plan is written, so it judges the schedule that would be committed. */
async function requireNoOverlap(
  scope: CompanyScope,
  userId: string,
  plan: ShiftPlan,
): Promise<void> {
  const planned = plan.after.filter(row => row.userId === userId);
  const plannedIds = new Set(planned.map(({ id }) => id));
  const changedSeriesIds = plan.series
    .filter(series => series.userId === userId)
    .map(({ id }) => id);
  const { start, end } = extentOf(planned);
  const shifts = await selectShiftsDuring(scope, userId, {
    start,
    end: changedSeriesIds.length > 0 ? Number.MAX_SAFE_INTEGER : end,
  });
  const ongoing = await selectOngoingSeries(scope, 'userId', userId);
  const clash = shifts.find(
    row =>
      planned.some(other => clashes(row, other)) ||
      ongoing
        .filter(
          ({ id }) => plannedIds.has(row.id) || changedSeriesIds.includes(id),
        )
        .flatMap(series => unplannedNear(scope, row, series))
        .some(other => clashes(row, other)),
  );
  if (clash) {
    throw new Refusal('shift_overlap', {
      name: clash.userName,
      date: dateIn(scope, clash.startAt),
    });
  }
}

/** The one way that shifts change. Whoever is given a shift must be locked first. */
export async function applyPlan(
  scope: CompanyScope,
  plan: ShiftPlan,
  authorId?: string,
): Promise<void> {
  const { before, after } = plan;
  const keptIds = new Set(after.map(({ id }) => id));
  const removedIds = before.map(({ id }) => id).filter(id => !keptIds.has(id));
  for (const series of plan.series) {
    await upsertSeries(scope, series);
  }
  await deleteShifts(scope, removedIds);
  await upsertShifts(scope, after);
  for (const userId of distinct(after, 'userId')) {
    await requireNoOverlap(scope, userId, plan);
  }

  // Nobody needs to be alerted to a shift that was entered after the fact.
  const bygone = after.filter(
    ({ startAt }) => scope.now > startAt + MISSED_AFTER_MS,
  );
  await claimAlerts(scope, 'missed', bygone);

  const touched = [...before, ...after];
  if (touched.length > 0) {
    const userIds = distinct(touched, 'userId');
    await tellOfChanges(scope, plan, authorId);
    await announce(scope, 'shiftsChanged', {
      siteIds: distinct(touched, 'siteId'),
      userIds,
      span: extentOf(touched),
      removedIds,
    });
    markChanged(scope, { ...managers, userIds }, 'shifts', 'time', 'sites');
  }
}

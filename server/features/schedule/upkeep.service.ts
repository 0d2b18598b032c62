import { Refusal } from '../../../core/contract/refusal';
import type { ShiftCount } from '../../../core/contract/schedule.contract';
import { addDays } from '../../../core/rules/dates';
import { MISSED_AFTER_MS } from '../../../core/rules/shift-status';
import { managers, markChanged } from '../../services/events/audience';
import type { Happenings } from '../../services/happenings';
import {
  commitEach,
  found,
  type Caller,
  type CompanyScope,
} from '../../services/work';
import { lockEmployee, lockUser, selectUsers } from '../people';
import {
  dateIn,
  DAYS_PLANNED,
  LEAST_DAYS_PLANNED,
  occurrencesOf,
  type ShiftPlan,
} from './repeats';
import type { SeriesRow } from './schedule.tables';
import { applyPlan, clashes } from './shift-plan.service';
import {
  lockSeries,
  selectOngoingSeries,
  selectSeriesPlannedShortOf,
  upsertSeries,
  upsertShifts,
} from './shift-writes.queries';
import { selectShiftsDuring, selectUnworkedShifts } from './shifts.queries';

/** Ends the repeats of a person or a site, and deletes their shifts that can still be worked. */
async function planEnding(
  scope: CompanyScope,
  owner: 'userId' | 'siteId',
  id: string,
): Promise<ShiftPlan> {
  const ongoing = await selectOngoingSeries(scope, owner, id);
  const plannedThrough = dateIn(scope, scope.now);
  return {
    before: await selectUnworkedShifts(
      scope,
      owner,
      id,
      scope.now - MISSED_AFTER_MS,
    ),
    after: [],
    series: ongoing.map(series => ({ ...series, plannedThrough, ongoing: 0 })),
  };
}

export async function countFutureShifts(
  caller: Caller,
  userId: string,
): Promise<ShiftCount> {
  found((await selectUsers(caller, [userId]))[0]);
  return { count: (await planEnding(caller, 'userId', userId)).before.length };
}

export async function handOverShifts(
  caller: Caller,
  fromUserId: string,
  toUserId: string | null,
): Promise<ShiftCount> {
  found(await lockUser(caller, fromUserId));
  if (toUserId === fromUserId) {
    throw new Refusal('same_employee', { field: 'toUserId' });
  }
  const plan = await planEnding(caller, 'userId', fromUserId);
  if (toUserId !== null) {
    const { id: userId } = await lockEmployee(caller, toUserId, 'toUserId');
    const ongoing = await selectOngoingSeries(caller, 'userId', fromUserId);
    plan.after = plan.before.map(row => ({ ...row, userId }));
    plan.series = ongoing.map(series => ({ ...series, userId }));
  }
  await applyPlan(caller, plan, caller.userId);
  return { count: plan.before.length };
}

export async function endShiftsAtSite(
  scope: CompanyScope,
  { siteId }: Happenings['siteArchived'],
): Promise<void> {
  await applyPlan(scope, await planEnding(scope, 'siteId', siteId));
}

/** Someone who leaves keeps their shifts until a manager hands them over or deletes them. */
export async function refreshGrid(
  scope: CompanyScope,
  { before, after }: Happenings['userChanged'],
): Promise<void> {
  if (
    before.active !== after.active ||
    before.role !== after.role ||
    before.name !== after.name
  ) {
    markChanged(scope, managers, 'shifts');
  }
}

async function extend(
  scope: CompanyScope,
  series: SeriesRow,
  today: string,
): Promise<void> {
  const person = await lockUser(scope, series.userId);
  const plannedThrough = addDays(today, DAYS_PLANNED);
  if (!series.ongoing || !person?.active || person.role === 'client') {
    return;
  }
  const first =
    series.plannedThrough < today ? today : addDays(series.plannedThrough, 1);
  const occurrences = occurrencesOf(series, first, plannedThrough);
  const others = await selectShiftsDuring(scope, person.id, {
    start: occurrences[0]?.startAt ?? 0,
    end: occurrences.at(-1)?.endAt ?? 0,
  });
  // Only a clock change can bring two repeats together. The one planned first stands.
  await upsertShifts(
    scope,
    occurrences.filter(row => !others.some(other => clashes(row, other))),
  );
  await upsertSeries(scope, { ...series, plannedThrough });
}

export async function extendRepeats(company: CompanyScope): Promise<void> {
  const today = dateIn(company, company.now);
  const due = await selectSeriesPlannedShortOf(
    company,
    addDays(today, LEAST_DAYS_PLANNED),
  );
  await commitEach(company, due, async (scope, { id }) =>
    extend(scope, await lockSeries(scope, id), today),
  );
}

import { randomUUID } from 'node:crypto';
import { DAY_MS, overlaps, type Span } from '../../../core/rules/durations';
import { extentOf, type Entry } from '../../../core/rules/entries/entry';
import { subtractHours, sumHours } from '../../../core/rules/hours/overtime';
import {
  lockOn,
  nextOpenDate,
  spanOfDays,
  type Lock,
} from '../../../core/rules/hours/pay-calendar';
import type { CompanyScope } from '../../services/work';
import { selectLocks } from '../timeclock';
import {
  deleteAdjustments,
  insertAdjustment,
  selectAdjustmentsFor,
} from './pay-periods.queries';
import { readCalendar, stintsOf, workOutHours } from './sheet-calendar';
import { selectLockedDays, selectSheetEntries } from './sheets.queries';

/** Time can turn the rest of its week into overtime. */
const KNOCK_ON_MS = 7 * DAY_MS;

interface Change {
  before: Entry | undefined;
  after: Entry;
}

export function selectLocksFrom(
  scope: CompanyScope,
  start: number,
): Promise<Lock[]> {
  return selectLocks(scope, { start, end: Number.MAX_SAFE_INTEGER });
}

function reachOf({ before, after }: Change): Span {
  const [was, is] = [extentOf(before ?? after), extentOf(after)];
  return {
    start: Math.min(was.start, is.start),
    end: Math.max(was.end, is.end) + KNOCK_ON_MS,
  };
}

/** Answering a dispute on approved time, or declining its travel, moves no hours. */
function mayMoveHours({ before, after }: Change): boolean {
  return before?.decision !== 'approved' || after.decision !== 'approved';
}

/** Books the difference between a period's hours as they now are and all that was paid for it. */
async function rebalance(
  scope: CompanyScope,
  userId: string,
  lock: Lock,
  locks: readonly Lock[],
  causeIds: string[],
): Promise<void> {
  const earlier = await selectAdjustmentsFor(scope, lock.id, userId);
  const superseded = earlier.filter(
    ({ entryId, date }) => causeIds.includes(entryId) && !lockOn(date, locks),
  );
  await deleteAdjustments(scope, superseded);

  const calendar = await readCalendar(scope, lock);
  const entries = await selectSheetEntries(
    scope,
    [userId],
    spanOfDays(calendar.daysWithLeadIn),
  );
  const lockedDays = (
    await selectLockedDays(scope, [lock.id], [userId])
  ).flatMap(({ days }) => days);
  const owed = subtractHours(
    sumHours(workOutHours(stintsOf(entries), calendar, lock)),
    sumHours([
      ...lockedDays,
      ...earlier.filter(row => !superseded.includes(row)),
    ]),
  );
  const entryId = causeIds.at(-1);
  if (entryId && Object.values(owed).some(seconds => seconds !== 0)) {
    await insertAdjustment(scope, {
      ...owed,
      id: randomUUID(),
      companyId: scope.companyId,
      userId,
      periodId: lock.id,
      entryId,
      date: nextOpenDate(lock, locks),
    });
  }
}

/** After a manager's changes are stored: whatever they mean for a locked period is paid in the next open one. */
export async function bookAdjustments(
  scope: CompanyScope,
  userId: string,
  steps: readonly Change[],
): Promise<void> {
  const changes = steps.filter(mayMoveHours);
  if (changes.length === 0) {
    return;
  }
  const locks = await selectLocksFrom(
    scope,
    Math.min(...changes.map(change => reachOf(change).start)),
  );
  for (const lock of locks) {
    const causeIds = changes
      .filter(change => overlaps(reachOf(change), lock))
      .map(({ after }) => after.id);
    if (causeIds.length > 0) {
      await rebalance(scope, userId, lock, locks, causeIds);
    }
  }
}

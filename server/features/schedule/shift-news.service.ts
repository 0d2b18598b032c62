import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../../core/rules/durations';
import type { CompanyScope } from '../../services/work';
import { alertPeople, selectUsers } from '../people';
import { selectSiteNames } from '../sites';
import type { ShiftPlan } from './repeats';
import type { ShiftRow } from './schedule.tables';
import { changesWording, type ChangeKind } from './shift-wording';

const NEWS_REACH_MS = 7 * DAY_MS;

interface Change {
  kind: ChangeKind;
  row: ShiftRow;
}

function changesWithinReach(
  now: number,
  { before, after }: ShiftPlan,
): Change[] {
  const isNear = (row?: ShiftRow): boolean =>
    row !== undefined && row.endAt > now && row.startAt < now + NEWS_REACH_MS;
  const keyOf = ({ id, userId }: ShiftRow): string => `${id} ${userId}`;
  const earlier = new Map(before.map(row => [keyOf(row), row]));
  const kept = new Set(after.map(keyOf));

  const changes: Change[] = before
    .filter(row => !kept.has(keyOf(row)) && isNear(row))
    .map(row => ({ kind: 'removed', row }));
  for (const row of after) {
    const old = earlier.get(keyOf(row));
    const isSame =
      old?.startAt === row.startAt &&
      old.endAt === row.endAt &&
      old.siteId === row.siteId;
    if (!isSame && (isNear(row) || isNear(old))) {
      changes.push({ kind: old ? 'moved' : 'added', row });
    }
  }
  return changes.sort((a, b) => a.row.startAt - b.row.startAt);
}

/** One alert for each person whose next seven days changed, unless they made the change. */
export async function tellOfChanges(
  scope: CompanyScope,
  plan: ShiftPlan,
  authorId?: string,
): Promise<void> {
  const changes = changesWithinReach(scope.now, plan).filter(
    ({ row }) => row.userId !== authorId,
  );
  if (changes.length === 0) {
    return;
  }
  const siteNames = await selectSiteNames(
    scope,
    changes.map(({ row }) => row.siteId),
  );
  const people = await selectUsers(
    scope,
    changes.map(({ row }) => row.userId),
  );
  for (const person of people.filter(({ role }) => role !== 'client')) {
    const theirs = changes
      .filter(({ row }) => row.userId === person.id)
      .map(({ kind, row }) => ({
        kind,
        shift: { ...row, siteName: siteNames.get(row.siteId) ?? '' },
      }));
    await alertPeople(scope, [person], {
      id: `schedule-${randomUUID()}`,
      kind: 'scheduleChanges',
      path: 'schedule',
      wording: changesWording(theirs, scope.company.timezone),
      by: ['socket', 'email'],
    });
  }
}

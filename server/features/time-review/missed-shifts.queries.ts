import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Span } from '../../../core/rules/durations';
import { MISSED_AFTER_MS } from '../../../core/rules/shift-status';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { ShiftsChanged } from '../schedule';
import type { ReviewFilter } from './review.queries';

export type ShiftQuery<Row = object> = SelectQueryBuilder<
  Tables,
  'shifts',
  Row
>;

export interface NamedShift {
  id: string;
  userId: string;
  userName: string;
  siteId: string;
  siteName: string;
  startAt: number;
  endAt: number;
}

// A void entry will do: a manager has then already looked at that shift.
function hasEntry(
  eb: ExpressionBuilder<Tables, 'shifts'>,
): Expression<SqlBool> {
  return eb.exists(
    eb
      .selectFrom('timeEntries')
      .select('timeEntries.shiftId')
      .whereRef('timeEntries.shiftId', '=', 'shifts.id'),
  );
}

function unclearedStarting(
  companyId: string,
  { start, end }: Span,
): (eb: ExpressionBuilder<Tables, 'shifts'>) => Expression<SqlBool> {
  return eb =>
    eb('shifts.companyId', '=', companyId)
      .and('clearedAt', 'is', null)
      .and('shifts.startAt', '>=', start)
      .and('shifts.startAt', '<', end);
}

/** Shifts that start inside `span` and that nobody has clocked in to, covered or dismissed. */
export function unattendedShifts(
  { db, companyId }: CompanyScope,
  span: Span,
): ShiftQuery {
  return db
    .selectFrom('shifts')
    .where(unclearedStarting(companyId, span))
    .where(eb => eb.not(hasEntry(eb)));
}

function missedStarts(now: number): Span {
  return { start: 0, end: now - MISSED_AFTER_MS };
}

export function missedShifts(
  scope: CompanyScope,
  { userId, siteId }: ReviewFilter,
): ShiftQuery {
  return unattendedShifts(scope, missedStarts(scope.now)).where(eb =>
    eb.and({ userId, siteId }),
  );
}

export function named(shifts: ShiftQuery): ShiftQuery<NamedShift> {
  return shifts.select([
    'id',
    'userId',
    'siteId',
    'startAt',
    'endAt',
    sql<string>`(select name from users where id = shifts."userId")`.as(
      'userName',
    ),
    sql<string>`(select name from sites where id = shifts."siteId")`.as(
      'siteName',
    ),
  ]);
}

export async function countShifts(shifts: ShiftQuery): Promise<number> {
  return (
    await shifts
      .select(sql<number>`count(*)`.as('count'))
      .executeTakeFirstOrThrow()
  ).count;
}

export function selectShift(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<(NamedShift & { attended: SqlBool }) | undefined> {
  return named(
    db
      .selectFrom('shifts')
      .where('id', '=', id)
      .where('companyId', '=', companyId),
  )
    .select(eb => sql<SqlBool>`${hasEntry(eb)}`.as('attended'))
    .executeTakeFirst();
}

export async function clearShift(
  { db, now }: CompanyScope,
  { shiftId }: { shiftId: string },
): Promise<void> {
  await db
    .updateTable('shifts')
    .set({ clearedAt: now })
    .where('id', '=', shiftId)
    .execute();
}

/** A no-show that is moved to a later time can be missed again. */
export async function watchMovedShifts(
  { db }: CompanyScope,
  { userIds, span }: ShiftsChanged,
): Promise<void> {
  if (userIds.length > 0) {
    await db
      .updateTable('shifts')
      .set({ clearedAt: null })
      .where('userId', 'in', userIds)
      .where('startAt', '>=', span.start)
      .where('startAt', '<', span.end)
      .whereRef('clearedAt', '<', 'startAt')
      .execute();
  }
}

/** Keeps the search for missed shifts short. Its answer is the same without this. */
export async function clearWorkedShifts({
  db,
  companyId,
  now,
}: CompanyScope): Promise<void> {
  await db
    .updateTable('shifts')
    .set({ clearedAt: now })
    .where(unclearedStarting(companyId, missedStarts(now)))
    .where(hasEntry)
    .execute();
}

export async function insertDismissal(
  { db, userId, now }: Caller,
  shiftId: string,
  reason: string | null,
): Promise<void> {
  await db
    .insertInto('dismissedShifts')
    .values({ shiftId, actorId: userId, at: now, reason })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

import type { SelectQueryBuilder } from 'kysely';
import type { Span } from '../../../core/rules/durations';
import { REMINDER_LEAD_MS } from '../../../core/rules/shift-status';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope, Work } from '../../services/work';
import type { ShiftAlertRow, ShiftRow } from './schedule.tables';
import { inBatches } from './shift-writes.queries';
import {
  listedShifts,
  ofCompany,
  onRecord,
  type ListedShift,
} from './shifts.queries';

type AlertName = ShiftAlertRow['kind'];

function awaitingAlert(
  { db, companyId }: CompanyScope,
  kind: AlertName,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'shifts', ListedShift> {
  return listedShifts(db)
    .where('companyId', '=', companyId)
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shiftAlerts')
            .select('shiftId')
            .whereRef('shiftId', '=', 'shifts.id')
            .where('kind', '=', kind)
            .whereRef('shiftAlerts.userId', '=', 'shifts.userId')
            .whereRef('shiftAlerts.startAt', '=', 'shifts.startAt'),
        ),
      ),
    )
    .where(onRecord, '=', 0)
    .orderBy('startAt');
}

export function selectUnreportedNoShows(
  scope: CompanyScope,
  starting: Span,
): Promise<ListedShift[]> {
  return awaitingAlert(scope, 'missed', starting).execute();
}

/** A phone's promise lapses when it signs out, or when the shift moves without its knowing. */
export function selectUnremindedShifts(
  scope: CompanyScope,
  starting: Span,
): Promise<ListedShift[]> {
  return awaitingAlert(scope, 'reminder', starting)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('phoneReminders')
            .innerJoin('sessions', 'sessions.id', 'phoneReminders.sessionId')
            .select('shiftId')
            .whereRef('shiftId', '=', 'shifts.id')
            .whereRef('phoneReminders.startAt', '=', 'shifts.startAt')
            .whereRef('sessions.userId', '=', 'shifts.userId'),
        ),
      ),
    )
    .execute();
}

/** Notes the alerts as done with, and gives back the shifts whose alert was not already. */
export async function claimAlerts<Row extends ShiftRow>(
  { db }: CompanyScope,
  kind: AlertName,
  shifts: readonly Row[],
): Promise<Row[]> {
  const claimedIds = new Set<string>();
  for (const batch of inBatches(shifts)) {
    const claimed = await db
      .insertInto('shiftAlerts')
      .values(
        batch.map(({ id, userId, startAt }) => ({
          shiftId: id,
          kind,
          userId,
          startAt,
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .returning('shiftId')
      .execute();
    claimed.forEach(({ shiftId }) => claimedIds.add(shiftId));
  }
  return shifts.filter(({ id }) => claimedIds.has(id));
}

/** Those that the phone has already shown are kept. */
export async function replacePhoneReminders(
  { db, sessionId, now }: Caller,
  shifts: readonly ShiftRow[],
): Promise<void> {
  await db
    .deleteFrom('phoneReminders')
    .where('sessionId', '=', sessionId)
    .where('startAt', '>', now + REMINDER_LEAD_MS)
    .execute();
  if (shifts.length > 0) {
    await db
      .insertInto('phoneReminders')
      .values(
        shifts.map(({ id, startAt }) => ({ sessionId, shiftId: id, startAt })),
      )
      .onConflict(conflict =>
        conflict
          .columns(['shiftId', 'sessionId'])
          .doUpdateSet(({ ref }) => ({ startAt: ref('excluded.startAt') })),
      )
      .execute();
  }
}

export function selectShiftsById(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<ShiftRow[]> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('id', 'in', ids.length ? ids : [''])
    .where(ofCompany(companyId))
    .execute();
}

export async function deleteAlertsBefore(
  { db }: Work,
  instant: number,
): Promise<void> {
  await db.deleteFrom('shiftAlerts').where('startAt', '<', instant).execute();
  await db
    .deleteFrom('phoneReminders')
    .where('startAt', '<', instant)
    .execute();
}

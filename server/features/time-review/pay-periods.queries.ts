import { sql, type SelectQueryBuilder } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { Span } from '../../../core/rules/durations';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import {
  companyEntries,
  unpackFlags,
  unsettledEntries,
  inStatements,
  touching,
  type EntryRow,
  type PayPeriodRow,
} from '../timeclock';
import type { AdjustmentRow } from './time-review.tables';

export interface ListedPeriod extends PayPeriodRow {
  lockedByName: string;
  reopenedByName: string | null;
}

function periods({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<Tables, 'payPeriods', ListedPeriod> {
  return db
    .selectFrom('payPeriods')
    .selectAll()
    .select([
      sql<string>`(select name from users where id = "lockedBy")`.as(
        'lockedByName',
      ),
      sql<string | null>`(select name from users where id = "reopenedBy")`.as(
        'reopenedByName',
      ),
    ])
    .where('companyId', '=', companyId);
}

export function selectPeriod(
  scope: CompanyScope,
  id: string,
): Promise<ListedPeriod | undefined> {
  return periods(scope).where('id', '=', id).executeTakeFirst();
}

export function selectPeriodPage(
  scope: CompanyScope,
  paging: Paging,
): Promise<Page<ListedPeriod>> {
  return readPage(periods(scope), paging, {
    by: { endAt: 'integer', lockedAt: 'integer', id: 'text' },
    direction: 'desc',
  });
}

/** Makes every punch and decision in the company wait for this transaction. */
export async function lockEveryone({
  db,
  companyId,
  now,
}: CompanyScope): Promise<void> {
  await db
    .updateTable('users')
    .set({ lockedAt: now })
    .where('companyId', '=', companyId)
    .execute();
}

export function selectUnsettledEntries(
  scope: CompanyScope,
  span: Span,
): Promise<
  Pick<EntryRow, 'id' | 'userId' | 'listedAt' | 'status' | 'version'>[]
> {
  return unsettledEntries(scope)
    .select(['id', 'status', 'version'])
    .where(touching(span))
    .execute();
}

/** Undecided entries that turned up for a locked period before `start`. */
export async function countLateEntriesBefore(
  scope: CompanyScope,
  start: number,
): Promise<number> {
  const flagged = await companyEntries(scope)
    .select('flags')
    .where('severity', 'is not', null)
    .where('listedAt', '<', start)
    .execute();
  return flagged.filter(({ flags }) =>
    unpackFlags(flags).includes('locked_period'),
  ).length;
}

export async function insertPeriod(
  { db }: CompanyScope,
  row: PayPeriodRow,
  sheets: readonly Tables['lockedSheets'][],
): Promise<void> {
  await db.insertInto('payPeriods').values(row).execute();
  await inStatements(sheets, some =>
    db.insertInto('lockedSheets').values(some).execute(),
  );
}

export async function updatePeriod(
  { db }: CompanyScope,
  id: string,
  changes: Partial<PayPeriodRow>,
): Promise<void> {
  await db
    .updateTable('payPeriods')
    .set(changes)
    .where('id', '=', id)
    .execute();
}

export function selectAdjustmentsFor(
  { db }: CompanyScope,
  periodId: string,
  userId?: string,
): Promise<AdjustmentRow[]> {
  return db
    .selectFrom('payAdjustments')
    .selectAll()
    .where(eb => eb.and({ periodId, userId }))
    .execute();
}

export async function insertAdjustment(
  { db }: CompanyScope,
  row: AdjustmentRow,
): Promise<void> {
  await db.insertInto('payAdjustments').values(row).execute();
}

export function deleteAdjustments(
  { db }: CompanyScope,
  rows: readonly AdjustmentRow[],
): Promise<void> {
  return inStatements(rows, some =>
    db
      .deleteFrom('payAdjustments')
      .where(
        'id',
        'in',
        some.map(({ id }) => id),
      )
      .execute(),
  );
}

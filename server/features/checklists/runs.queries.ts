import type { SelectQueryBuilder } from 'kysely';
import type { Tick } from '../../../core/contract/checklists.contract';
import { toIso } from '../../../core/rules/durations';
import { prepared } from '../../services/database/prepared';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { RunRow, ScanRow } from './checklists.tables';

export interface NamedRun extends RunRow {
  userName: string;
}

export function toTick(run: NamedRun): Tick {
  const {
    id,
    itemId,
    userId,
    userName,
    outcome,
    reason,
    photoUrl,
    labelPhotoUrl,
  } = run;
  return {
    id,
    itemId,
    userId,
    userName,
    outcome,
    reason,
    photoUrl,
    labelPhotoUrl,
    doneAt: toIso(run.doneAt),
    scannedAt: toIso(run.scannedAt),
  };
}

function namedRuns({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'checklistRuns' | 'users',
  NamedRun
> {
  return db
    .selectFrom('checklistRuns')
    .innerJoin('users', 'users.id', 'checklistRuns.userId')
    .selectAll('checklistRuns')
    .select('users.name as userName')
    .where('checklistRuns.companyId', '=', companyId);
}

export function selectRun(
  scope: CompanyScope,
  id: string,
): Promise<NamedRun | undefined> {
  return namedRuns(scope).where('checklistRuns.id', '=', id).executeTakeFirst();
}

export function selectRunsOfVisits(
  scope: CompanyScope,
  visitIds: readonly string[],
): Promise<NamedRun[]> {
  return namedRuns(scope)
    .where('visitId', 'in', visitIds)
    .orderBy('doneAt')
    .orderBy('receivedAt')
    .execute();
}

/** Without those that were undone. */
export function selectRunsOfItem(
  scope: CompanyScope,
  { visitId, itemId }: Pick<RunRow, 'visitId' | 'itemId'>,
): Promise<NamedRun[]> {
  return namedRuns(scope)
    .where('visitId', '=', visitId)
    .where('itemId', '=', itemId)
    .where('undoneAt', 'is', null)
    .execute();
}

export async function insertRun(
  { db }: CompanyScope,
  row: RunRow,
): Promise<void> {
  await db.insertInto('checklistRuns').values(row).execute();
}

/** All of that person's ticks of the item, so that a double tap needs one undo. */
export async function markRunsUndone(
  { db }: CompanyScope,
  { visitId, itemId, userId }: RunRow,
  undoneAt: number,
): Promise<void> {
  await db
    .updateTable('checklistRuns')
    .set({ undoneAt })
    .where('visitId', '=', visitId)
    .where('itemId', '=', itemId)
    .where('userId', '=', userId)
    .where('undoneAt', 'is', null)
    .execute();
}

const scansOf = prepared((db, { visitId }: { visitId: string }) =>
  db
    .selectFrom('visitScans')
    .innerJoin('users', 'users.id', 'visitScans.userId')
    .selectAll('visitScans')
    .select('users.name as userName')
    .where('visitId', '=', visitId),
);

export function selectScans(
  scope: CompanyScope,
  visitId: string,
): Promise<(ScanRow & { userName: string })[]> {
  return scansOf(scope, { visitId });
}

export function selectScan(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<ScanRow | undefined> {
  return db
    .selectFrom('visitScans')
    .selectAll()
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .executeTakeFirst();
}

/** Gives the row that records this scan, which may be an earlier one. */
export function upsertScan(
  { db }: CompanyScope,
  row: ScanRow,
): Promise<ScanRow> {
  return db
    .insertInto('visitScans')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['visitId', 'userId', 'areaId', 'deviceTime'])
        .doUpdateSet({ deviceTime: row.deviceTime }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

import { sql, type SelectQueryBuilder } from 'kysely';
import type { ChecklistItem } from '../../../core/contract/checklists.contract';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { Span } from '../../../core/rules/durations';
import { readPage } from '../../services/database/paging';
import { prepared, preparedWrite } from '../../services/database/prepared';
import { toBit, type Tables } from '../../services/database/tables';
import { found, type CompanyScope } from '../../services/work';
import type { VisitItemRow, VisitRow } from './checklists.tables';

export type VisitTask = Omit<ChecklistItem, 'tick' | 'doneAt'>;

type Tally = Pick<VisitRow, 'total' | 'done' | 'skipped' | 'damagedLabels'>;

function companyVisits({
  db,
  companyId,
}: Pick<CompanyScope, 'db' | 'companyId'>): SelectQueryBuilder<
  Tables,
  'visits',
  VisitRow
> {
  return db.selectFrom('visits').selectAll().where('companyId', '=', companyId);
}

export function selectVisit(
  scope: CompanyScope,
  id: string,
): Promise<VisitRow | undefined> {
  return companyVisits(scope).where('id', '=', id).executeTakeFirst();
}

const visitsStarting = prepared(
  (db, args: Span & { companyId: string; siteIds: readonly string[] }) =>
    companyVisits({ db, companyId: args.companyId })
      .where('siteId', 'in', args.siteIds)
      .where('startAt', '>=', args.start)
      .where('startAt', '<', args.end),
);

/** Earliest first. Asked to sort them, SQLite would walk every site's visits to save the sort. */
export async function selectVisitsStarting(
  scope: CompanyScope,
  siteIds: readonly string[],
  { start, end }: Span,
): Promise<VisitRow[]> {
  const { companyId } = scope;
  const visits = await visitsStarting(scope, {
    companyId,
    siteIds,
    start,
    end,
  });
  return visits.sort((a, b) => a.startAt - b.startAt);
}

export function selectOpenVisits(scope: CompanyScope): Promise<VisitRow[]> {
  return companyVisits(scope).where('endedAt', 'is', null).execute();
}

export function selectVisitPage(
  scope: CompanyScope,
  { start, end }: Span,
  filter: Paging & { siteId?: string },
): Promise<Page<VisitRow>> {
  const visits = companyVisits(scope)
    .where('startAt', '>=', start)
    .where('startAt', '<', end);
  return readPage(
    filter.siteId ? visits.where('siteId', '=', filter.siteId) : visits,
    filter,
    {
      by: { 'visits.startAt': 'integer', 'visits.id': 'text' },
      direction: 'desc',
    },
  );
}

export const insertVisit = preparedWrite((db, row: VisitRow) =>
  db.insertInto('visits').values(row),
);

const changeVisit = prepared(
  (db, { id, ...changes }: Partial<VisitRow> & { id: string }) =>
    db.updateTable('visits').set(changes).where('id', '=', id).returningAll(),
);

export async function updateVisit(
  scope: CompanyScope,
  id: string,
  changes: Partial<VisitRow>,
): Promise<VisitRow> {
  return found((await changeVisit(scope, { id, ...changes }))[0]);
}

export function toTask(row: VisitItemRow): VisitTask {
  const { itemId, text, textEs, instructions, areaId } = row;
  return {
    id: itemId,
    text,
    textEs,
    instructions,
    areaId,
    qrRequired: row.qrRequired === 1,
    photoRequired: row.photoRequired === 1,
    oneOff: row.oneOff === 1,
  };
}

export function selectVisitItems(
  { db }: CompanyScope,
  visitIds: readonly string[],
): Promise<VisitItemRow[]> {
  return db
    .selectFrom('visitItems')
    .selectAll()
    .where('visitId', 'in', visitIds)
    .orderBy('oneOff', 'desc')
    .orderBy('position')
    .execute();
}

export function selectVisitItem(
  { db }: CompanyScope,
  visitId: string,
  itemId: string,
): Promise<VisitItemRow | undefined> {
  return db
    .selectFrom('visitItems')
    .selectAll()
    .where('visitId', '=', visitId)
    .where('itemId', '=', itemId)
    .executeTakeFirst();
}

const insertVisitItems = preparedWrite(
  (db, { rows }: { rows: VisitItemRow[] }) =>
    db
      .insertInto('visitItems')
      .values(rows)
      .onConflict(conflict => conflict.doNothing()),
);

/** After those that the visit has. One that it already has stays as it is. */
export async function appendVisitItems(
  scope: CompanyScope,
  visit: VisitRow,
  tasks: readonly VisitTask[],
): Promise<void> {
  const rows = tasks.map(
    ({ id, text, textEs, instructions, areaId, ...needs }, at) => ({
      visitId: visit.id,
      itemId: id,
      position: visit.total + at,
      text,
      textEs,
      instructions,
      areaId,
      qrRequired: toBit(needs.qrRequired),
      photoRequired: toBit(needs.photoRequired),
      oneOff: toBit(needs.oneOff),
      runId: null,
      outcome: null,
      doneAt: null,
    }),
  );
  if (rows.length > 0) {
    await insertVisitItems(scope, { rows });
  }
}

export async function updateVisitItem(
  { db }: CompanyScope,
  visitId: string,
  itemId: string,
  changes: Partial<VisitItemRow>,
): Promise<void> {
  await db
    .updateTable('visitItems')
    .set(changes)
    .where('visitId', '=', visitId)
    .where('itemId', '=', itemId)
    .execute();
}

export async function deleteUnfinishedVisitItem(
  { db }: CompanyScope,
  visitId: string,
  itemId: string,
): Promise<void> {
  await db
    .deleteFrom('visitItems')
    .where('visitId', '=', visitId)
    .where('itemId', '=', itemId)
    .where('doneAt', 'is', null)
    .execute();
}

const tally = prepared((db, { visitId }: { visitId: string }) =>
  db
    .selectFrom('visitItems')
    .select(({ fn }) => [
      fn.countAll<number>().as('total'),
      fn.count<number>('doneAt').as('done'),
      sql<number>`count(case when outcome = 'skipped' then 1 end)`.as(
        'skipped',
      ),
      sql<number>`count(distinct case when outcome = 'label_damaged' then "areaId" end)`.as(
        'damagedLabels',
      ),
    ])
    .where('visitId', '=', visitId),
);

export async function tallyVisit(
  scope: CompanyScope,
  visitId: string,
): Promise<Tally> {
  return found((await tally(scope, { visitId }))[0]);
}

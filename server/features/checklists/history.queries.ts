import { sql, type SelectQueryBuilder } from 'kysely';
import type { Progress } from '../../../core/rules/checklists/progress';
import type { MissedItem } from '../../../core/contract/visits.contract';
import type { Span } from '../../../core/rules/durations';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';

const MOST_MISSED_SHOWN = 10;

function endedVisits(
  { db, companyId }: CompanyScope,
  siteId: string,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'visits', object> {
  return db
    .selectFrom('visits')
    .where('visits.companyId', '=', companyId)
    .where('visits.siteId', '=', siteId)
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .where('endedAt', 'is not', null);
}

export function selectDailyProgress(
  scope: CompanyScope,
  siteId: string,
  span: Span,
): Promise<({ workday: string } & Progress)[]> {
  return endedVisits(scope, siteId, span)
    .where('total', '>', 0)
    .select(({ fn }) => [
      'workday',
      fn.sum<number>('total').as('total'),
      fn.sum<number>('done').as('done'),
      fn.sum<number>('skipped').as('skipped'),
    ])
    .groupBy('workday')
    .orderBy('workday')
    .execute();
}

/** An item that was reworded is listed under each wording. */
export function selectMostMissed(
  scope: CompanyScope,
  siteId: string,
  span: Span,
): Promise<MissedItem[]> {
  const missed = sql<number>`count(*) - count("doneAt")`;
  return endedVisits(scope, siteId, span)
    .innerJoin('visitItems', 'visitItems.visitId', 'visits.id')
    .leftJoin('areas', 'areas.id', 'visitItems.areaId')
    .select(({ fn }) => [
      fn.min<string>('itemId').as('itemId'),
      'text',
      fn.max<string | null>('textEs').as('textEs'),
      'areas.name as areaName',
      fn.countAll<number>().as('due'),
      missed.as('missed'),
    ])
    .groupBy(['visitItems.areaId', 'areas.name', 'text'])
    .having(missed, '>', 0)
    .orderBy('missed', 'desc')
    .orderBy('due')
    .orderBy('text')
    .limit(MOST_MISSED_SHOWN)
    .execute();
}

export function selectAreasLastDone(
  { db }: CompanyScope,
  siteId: string,
): Promise<{ id: string; name: string; lastDoneAt: number | null }[]> {
  return db
    .selectFrom('areas')
    .select(areas => [
      'id',
      'name',
      areas
        .selectFrom('visitItems as item')
        .select('item.doneAt')
        .whereRef('item.areaId', '=', 'areas.id')
        .where('item.doneAt', 'is not', null)
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('visitItems as other')
                .select('other.itemId')
                .whereRef('other.visitId', '=', 'item.visitId')
                // Written as an expression so that the visit's few rows are searched, not the area's history.
                .where(
                  sql<string>`other."areaId" || ''`,
                  '=',
                  sql.ref<string>('item.areaId'),
                )
                .where('other.doneAt', 'is', null),
            ),
          ),
        )
        .orderBy('item.doneAt', 'desc')
        .limit(1)
        .as('lastDoneAt'),
    ])
    .where('siteId', '=', siteId)
    .where('removed', '=', 0)
    .orderBy('sortName')
    .execute();
}

import type { SelectQueryBuilder } from 'kysely';
import type { stockRoutes } from '../../../core/contract/inventory.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { NamedItem } from '../../../core/contract/supplies.contract';
import type { Shelf } from '../../../core/rules/stock';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { CountLineRow, CountRow } from './inventory.tables';
import { ITEM_NAMES } from './items.queries';

export interface NamedCount extends CountRow {
  siteName: string;
  countedByName: string;
}

export type NamedCountLine = CountLineRow & NamedItem;

function namedCounts({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'reconciliations' | 'sites' | 'users',
  NamedCount
> {
  return db
    .selectFrom('reconciliations')
    .innerJoin('sites', 'sites.id', 'reconciliations.siteId')
    .innerJoin('users', 'users.id', 'reconciliations.countedBy')
    .selectAll('reconciliations')
    .select(['sites.name as siteName', 'users.name as countedByName'])
    .where('reconciliations.companyId', '=', companyId);
}

export function selectCount(
  scope: CompanyScope,
  id: string,
): Promise<NamedCount | undefined> {
  return namedCounts(scope)
    .where('reconciliations.id', '=', id)
    .executeTakeFirst();
}

export function selectLatestCount(
  scope: CompanyScope,
  siteId: string,
): Promise<NamedCount | undefined> {
  return namedCounts(scope)
    .where('siteId', '=', siteId)
    .where('undone', '=', 0)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function selectCountPage(
  scope: CompanyScope,
  filter: QueryOf<typeof stockRoutes.listReconciliations>,
): Promise<Page<NamedCount>> {
  const counts = filter.siteId
    ? namedCounts(scope).where('siteId', '=', filter.siteId)
    : namedCounts(scope);
  return readPage(counts, filter, {
    by: { number: 'integer' },
    direction: 'desc',
  });
}

export function selectCountLines(
  { db }: CompanyScope,
  counts: readonly CountRow[],
): Promise<NamedCountLine[]> {
  return db
    .selectFrom('countLines')
    .innerJoin('supplyItems', 'supplyItems.id', 'countLines.itemId')
    .selectAll('countLines')
    .select(ITEM_NAMES)
    .where('countId', 'in', ['', ...counts.map(({ id }) => id)])
    .orderBy('supplyItems.sortName')
    .orderBy('supplyItems.id')
    .execute();
}

export function selectShelvesCountedSince(
  { db, companyId }: CompanyScope,
  siteIds: readonly string[],
  since: number,
): Promise<Shelf[]> {
  return db
    .selectFrom('reconciliations')
    .innerJoin('countLines', 'countLines.countId', 'reconciliations.id')
    .select(['siteId', 'itemId'])
    .distinct()
    .where('companyId', '=', companyId)
    .where('siteId', 'in', siteIds)
    .where('undone', '=', 0)
    .where('countedAt', '>=', since)
    .execute();
}

export async function insertCount(
  { db }: CompanyScope,
  count: CountRow,
  lines: readonly CountLineRow[],
): Promise<void> {
  await db.insertInto('reconciliations').values(count).execute();
  await db.insertInto('countLines').values(lines).execute();
}

export async function markCountUndone(
  { db }: CompanyScope,
  { id }: CountRow,
): Promise<void> {
  await db
    .updateTable('reconciliations')
    .set({ undone: 1 })
    .where('id', '=', id)
    .execute();
}

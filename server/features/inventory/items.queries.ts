import type { Page, QueryOf } from '../../../core/contract/route';
import type { suppliesRoutes } from '../../../core/contract/supplies.contract';
import { readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { ItemRow } from './inventory.tables';

export const ITEM_NAMES = [
  'supplyItems.name as itemName',
  'supplyItems.unit',
] as const;

export function selectItemPage(
  { db, companyId }: CompanyScope,
  filter: QueryOf<typeof suppliesRoutes.listSupplyItems>,
): Promise<Page<ItemRow>> {
  const items = db
    .selectFrom('supplyItems')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('archived', '=', toBit(filter.archived === 'true'))
    .where(matchesSearch('searchText', filter.search));
  return readPage(items, filter, { by: { sortName: 'text', id: 'text' } });
}

export function selectItems(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<ItemRow[]> {
  return db
    .selectFrom('supplyItems')
    .selectAll()
    .where('id', 'in', ids)
    .where('companyId', '=', companyId)
    .execute();
}

export function selectNamesakes(
  { db, companyId }: CompanyScope,
  { id, sortName }: ItemRow,
): Promise<ItemRow[]> {
  return db
    .selectFrom('supplyItems')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('archived', '=', 0)
    .where('sortName', '=', sortName)
    .where('id', '!=', id)
    .execute();
}

export async function upsertItem(
  { db }: CompanyScope,
  row: ItemRow,
): Promise<void> {
  await db
    .insertInto('supplyItems')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
}

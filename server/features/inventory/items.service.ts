import Big from 'big.js';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  suppliesRoutes,
  SupplyItem,
} from '../../../core/contract/supplies.contract';
import { foldText } from '../../../core/rules/search-text';
import { lockCompany } from '../../services/company-scope';
import { mapPage } from '../../services/database/paging';
import { searchable, type Searchable } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import { employees, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import type { ItemRow } from './inventory.tables';
import {
  selectItemPage,
  selectItems,
  selectNamesakes,
  upsertItem,
} from './items.queries';

function toItem({ role }: Caller, row: ItemRow): SupplyItem {
  return {
    id: row.id,
    companyId: row.companyId,
    name: row.name,
    unit: row.unit,
    unitCost: role === 'manager' ? row.unitCost : undefined,
    archived: row.archived === 1,
  };
}

/** Cents always, and finer digits only where there are any: `12.50`, `0.035`. */
function tidyCost(cost: string): string {
  return new Big(cost).toFixed(4).replace(/0{1,2}$/, '');
}

async function itemRow(
  caller: Caller,
  id: string,
  field?: string,
): Promise<ItemRow> {
  return found((await selectItems(caller, [id]))[0], field);
}

export async function requireCurrentItem(
  caller: Caller,
  id: string,
): Promise<void> {
  const { archived, name } = await itemRow(caller, id, 'itemId');
  if (archived) {
    throw new Refusal('supply_archived', { field: 'itemId', name });
  }
}

export async function getItem(caller: Caller, id: string): Promise<SupplyItem> {
  return toItem(caller, await itemRow(caller, id));
}

export async function listItems(
  caller: Caller,
  filter: QueryOf<typeof suppliesRoutes.listSupplyItems>,
): Promise<Page<SupplyItem>> {
  const page = await selectItemPage(caller, filter);
  return mapPage(page, row => toItem(caller, row));
}

async function saveItem(
  caller: Caller,
  item: Omit<ItemRow, keyof Searchable>,
): Promise<SupplyItem> {
  const row = {
    ...item,
    ...searchable(item.name),
    unitCost: tidyCost(item.unitCost),
  };
  const namesakes = row.archived ? [] : await selectNamesakes(caller, row);
  if (namesakes.some(({ unit }) => foldText(unit) === foldText(row.unit))) {
    throw new Refusal('supply_name_taken', { field: 'name' });
  }
  await upsertItem(caller, row);
  markChanged(caller, employees, 'inventory');
  return toItem(caller, row);
}

export async function createItem(
  caller: Caller,
  id: string,
  item: BodyOf<typeof suppliesRoutes.createSupplyItem>,
): Promise<SupplyItem> {
  await lockCompany(caller);
  const { companyId } = caller;
  return saveItem(caller, { ...item, id, companyId, archived: 0 });
}

export async function editItem(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof suppliesRoutes.editSupplyItem>,
): Promise<SupplyItem> {
  await lockCompany(caller);
  const before = await itemRow(caller, id);
  const archived = toBit(changes.archived) ?? before.archived;
  return saveItem(caller, { ...before, ...changes, archived });
}

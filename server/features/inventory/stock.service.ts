import type {
  CountLine,
  MovedLines,
  Reconciliation,
  Stock,
  stockRoutes,
} from '../../../core/contract/inventory.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { toIso } from '../../../core/rules/durations';
import {
  fromThousandths,
  toThousandths,
  varianceOf,
} from '../../../core/rules/stock';
import { lockCompany } from '../../services/company-scope';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import { requireOpenSite } from '../sites';
import {
  insertCount,
  markCountUndone,
  selectCount,
  selectCountLines,
  selectCountPage,
  selectLatestCount,
  type NamedCount,
  type NamedCountLine,
} from './counts.queries';
import { requireDistinctLines } from './distinct-lines';
import type { CountLineRow } from './inventory.tables';
import { selectItems } from './items.queries';
import { markInventoryChanged } from './request-alerts';
import {
  moveStock,
  selectLevels,
  selectNextNumber,
  selectStockPage,
} from './stock.queries';

type NewCount = BodyOf<typeof stockRoutes.createReconciliation>;

function toLine(row: NamedCountLine): CountLine {
  const { itemId, itemName, unit } = row;
  const expected = fromThousandths(row.expectedThousandths);
  const counted = fromThousandths(row.countedThousandths);
  const variance = varianceOf(counted, expected);
  return { itemId, itemName, unit, expected, counted, variance };
}

function toCount(
  { id, siteId, siteName, countedAt, countedByName, undone }: NamedCount,
  allLines: readonly NamedCountLine[],
): Reconciliation {
  return {
    id,
    siteId,
    siteName,
    countedAt: toIso(countedAt),
    countedByName,
    undone: undone === 1,
    lines: allLines.filter(({ countId }) => countId === id).map(toLine),
  };
}

export async function listStock(
  caller: Caller,
  filter: QueryOf<typeof stockRoutes.listStock>,
): Promise<Page<Stock>> {
  return mapPage(
    await selectStockPage(caller, filter),
    ({ siteId, itemId, itemName, unit, thousandths }) => ({
      siteId,
      itemId,
      itemName,
      unit,
      qty: fromThousandths(thousandths),
    }),
  );
}

export async function getCount(
  caller: Caller,
  id: string,
): Promise<Reconciliation> {
  const count = found(await selectCount(caller, id));
  return toCount(count, await selectCountLines(caller, [count]));
}

export async function listCounts(
  caller: Caller,
  filter: QueryOf<typeof stockRoutes.listReconciliations>,
): Promise<Page<Reconciliation>> {
  const page = await selectCountPage(caller, filter);
  const lines = await selectCountLines(caller, page.items);
  return mapPage(page, count => toCount(count, lines));
}

async function requireItems(
  caller: Caller,
  itemIds: readonly string[],
): Promise<void> {
  requireDistinctLines(itemIds);
  const known = new Set(
    (await selectItems(caller, itemIds)).map(row => row.id),
  );
  const at = itemIds.findIndex(id => !known.has(id));
  if (at >= 0) {
    throw new Refusal('not_found', { field: `lines[${at}].itemId` });
  }
}

/** A direction of −1 takes the variances back out. */
async function applyVariances(
  caller: Caller,
  siteId: string,
  lines: readonly CountLineRow[],
  direction: 1 | -1,
): Promise<void> {
  await moveStock(
    caller,
    lines.map(({ itemId, countedThousandths, expectedThousandths }) => ({
      siteId,
      itemId,
      thousandths: direction * (countedThousandths - expectedThousandths),
    })),
  );
  markInventoryChanged(caller);
}

export async function createCount(
  caller: Caller,
  id: string,
  { siteId, lines }: NewCount,
): Promise<Reconciliation> {
  await lockCompany(caller);
  await requireOpenSite(caller, siteId);
  await requireItems(
    caller,
    lines.map(({ itemId }) => itemId),
  );
  const levels = await selectLevels(caller, siteId);
  const levelOf = (itemId: string): number => levels.get(itemId) ?? 0;
  const moved: MovedLines = lines.flatMap(({ itemId, expected }) =>
    expected === undefined || toThousandths(expected) === levelOf(itemId)
      ? []
      : { itemId, expected: fromThousandths(levelOf(itemId)) },
  );
  if (moved.length > 0) {
    throw new Refusal('stock_moved', { lines: moved });
  }

  const rows = lines.map(({ itemId, counted }) => ({
    countId: id,
    itemId,
    expectedThousandths: levelOf(itemId),
    countedThousandths: toThousandths(counted),
  }));
  await insertCount(
    caller,
    {
      id,
      companyId: caller.companyId,
      number: await selectNextNumber(caller, 'reconciliations'),
      siteId,
      countedBy: caller.userId,
      countedAt: caller.now,
      undone: 0,
    },
    rows,
  );
  await applyVariances(caller, siteId, rows, 1);
  return getCount(caller, id);
}

export async function undoCount(
  caller: Caller,
  id: string,
): Promise<Reconciliation> {
  await lockCompany(caller);
  const count = found(await selectCount(caller, id));
  if (!count.undone) {
    // A later count's variances were measured against this one.
    if ((await selectLatestCount(caller, count.siteId))?.id !== id) {
      throw new Refusal('count_superseded');
    }
    const lines = await selectCountLines(caller, [count]);
    await applyVariances(caller, count.siteId, lines, -1);
    await markCountUndone(caller, count);
  }
  return getCount(caller, id);
}

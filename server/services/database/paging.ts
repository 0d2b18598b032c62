import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { Page } from '../../../core/contract/route';
import type { Work } from '../work';
import { prepared } from './prepared';
import type { Db } from './tables';

/** Ends a query whose rows PostgreSQL is to send as one JSON value. */
export const MANY_ROWS = '/* many rows */';

/**
 * Columns that order a list and together are unique, as `table.column`. Each
 * must be selected under its own name, and none may be null.
 */
export interface PageOrder {
  by: Record<string, 'text' | 'integer'>;
  direction?: 'asc' | 'desc';
}

function readCursor(cursor: string, { by }: PageOrder): unknown[] {
  const kinds = Object.values(by);
  let key: unknown;
  try {
    key = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    key = null;
  }
  const fits = (part: unknown, at: number): boolean =>
    kinds[at] === 'text'
      ? typeof part === 'string' && !part.includes('\0')
      : Number.isSafeInteger(part);
  if (!Array.isArray(key) || key.length !== kinds.length || !key.every(fits)) {
    throw new Refusal('bad_cursor', { field: 'cursor' });
  }
  return key;
}

export function pageSizeOf({ limit }: Paging): number {
  return limit ? Number(limit) : limits.pageSize;
}

/** How many rows to read, and under each column of the order, where the last page ended. */
interface Bounds extends Record<string, unknown> {
  rowsToRead: number;
}

function boundsOf(paging: Paging, order: PageOrder): Bounds {
  const key = paging.cursor ? readCursor(paging.cursor, order) : [];
  const bounds: Bounds = { rowsToRead: pageSizeOf(paging) + 1 };
  Object.keys(order.by).forEach(
    (column, at) => (bounds[`past ${column}`] = key[at]),
  );
  return bounds;
}

function bounded<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  bounds: Bounds,
  { by, direction = 'asc' }: PageOrder,
): SelectQueryBuilder<DB, Table, Row> {
  const columns = Object.keys(by);
  let page = query.limit(bounds.rowsToRead);
  if (bounds[`past ${columns[0]}`] !== undefined) {
    const past = sql.raw(direction === 'asc' ? '>' : '<');
    const key = columns.map(column => {
      const part = bounds[`past ${column}`];
      return by[column] === 'integer' ? sql`cast(${part} as bigint)` : part;
    });
    page = page.where(
      sql<SqlBool>`(${sql.join(columns.map(sql.ref))}) ${past} (${sql.join(key)})`,
    );
  }
  for (const column of columns) {
    page = page.orderBy(sql.ref(column), direction);
  }
  return page.modifyEnd(sql.raw(MANY_ROWS));
}

function toPage<Row>(
  rows: Row[],
  paging: Paging,
  { by }: PageOrder,
): Page<Row> {
  const items = rows.slice(0, pageSizeOf(paging));
  const last = items.at(-1) as Record<string, unknown>;
  const keyOfLast = (): unknown[] =>
    Object.keys(by).map(column => last[column.replace(/.*\./, '')]);
  return {
    items,
    nextCursor:
      rows.length > items.length
        ? Buffer.from(JSON.stringify(keyOfLast())).toString('base64url')
        : null,
  };
}

/** One page by keyset, so the thousandth costs what the first does. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  paging: Paging,
  order: PageOrder,
): Promise<Page<Row>> {
  const rows = await bounded(query, boundsOf(paging, order), order).execute();
  return toPage(rows as Row[], paging, order);
}

/** `readPage` for a hot list, under the terms of `prepared`. */
export function preparedPage<
  Args extends object,
  DB,
  Table extends keyof DB,
  Row,
>(
  build: (db: Db, args: Args) => SelectQueryBuilder<DB, Table, Row>,
  order: PageOrder,
): (work: Work, args: Args, paging: Paging) => Promise<Page<Row>> {
  const select = prepared((db, args: Args & Bounds) =>
    bounded(build(db, args), args, order),
  );
  return async (work, args, paging) => {
    const rows = await select(
      work,
      Object.assign(boundsOf(paging, order), args),
    );
    return toPage(rows as Row[], paging, order);
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}

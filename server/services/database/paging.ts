import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { Page } from '../../../core/contract/route';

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

/** One page by keyset, so the thousandth costs what the first does. */
export async function readPage<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  paging: Paging,
  order: PageOrder,
): Promise<Page<Row>> {
  const columns = Object.keys(order.by);
  const direction = order.direction ?? 'asc';
  const size = pageSizeOf(paging);
  let page = query.limit(size + 1);
  if (paging.cursor) {
    const past = sql.raw(direction === 'asc' ? '>' : '<');
    const key = readCursor(paging.cursor, order).map(part =>
      typeof part === 'number' ? sql`cast(${part} as bigint)` : part,
    );
    page = page.where(
      sql<SqlBool>`(${sql.join(columns.map(sql.ref))}) ${past} (${sql.join(key)})`,
    );
  }
  for (const column of columns) {
    page = page.orderBy(sql.ref(column), direction);
  }
  const rows = await page.execute();
  const items = rows.slice(0, size) as Row[];
  const last = items.at(-1) as Record<string, unknown>;
  const keyOfLast = (): unknown[] =>
    columns.map(column => last[column.replace(/.*\./, '')]);
  return {
    items,
    nextCursor:
      rows.length > size
        ? Buffer.from(JSON.stringify(keyOfLast())).toString('base64url')
        : null,
  };
}

export function mapPage<Row, Item>(
  { items, nextCursor }: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(toItem), nextCursor };
}

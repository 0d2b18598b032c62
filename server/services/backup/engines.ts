import { sql } from 'kysely';
import type { Db, Tables } from '../database/tables';

export type Row = Record<string, unknown>;

/** All that copying a whole database does differently on each engine. */
export interface CopyEngine {
  /** Starts a read of one instant's data that blocks no writer. */
  beginSnapshot: string;
  readBatches(db: Db, table: string): AsyncIterable<Row[]>;
  /** Checks references only when `load` has ended, so that tables can come in any order. */
  deferringReferences(
    transaction: Db,
    load: () => Promise<void>,
  ): Promise<void>;
}

const ROWS_PER_BATCH = 500;

export const sqliteCopying: CopyEngine = {
  beginSnapshot: 'begin deferred',
  async *readBatches(db, table) {
    let rows: Row[] = [];
    for await (const row of db
      .selectFrom(table as keyof Tables)
      .selectAll()
      .stream()) {
      if (rows.push(row) === ROWS_PER_BATCH) {
        yield rows;
        rows = [];
      }
    }
    if (rows.length > 0) {
      yield rows;
    }
  },
  async deferringReferences(transaction, load) {
    await sql`pragma defer_foreign_keys = on`.execute(transaction);
    await load();
  },
};

const postgresCopying: CopyEngine = {
  beginSnapshot: 'begin isolation level repeatable read read only',
  async *readBatches(db, table) {
    await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(
      db,
    );
    for (;;) {
      const { rows } =
        await sql<Row>`fetch ${sql.lit(ROWS_PER_BATCH)} from copying`.execute(
          db,
        );
      if (rows.length === 0) {
        break;
      }
      yield rows;
    }
    await sql`close copying`.execute(db);
  },
  async deferringReferences(transaction, load) {
    const { rows: references } = await sql<{ owner: string; name: string }>`
      select conrelid::regclass::text as owner, conname as name from pg_constraint
      where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(
      transaction,
    );
    const alterAll = async (timing: string): Promise<void> => {
      for (const { owner, name } of references) {
        await sql`alter table ${sql.raw(owner)} alter constraint ${sql.id(name)} ${sql.raw(timing)}`.execute(
          transaction,
        );
      }
    };
    await alterAll('deferrable initially deferred');
    await load();
    await sql`set constraints all immediate`.execute(transaction);
    await alterAll('not deferrable');
  },
};

export function copyEngineFor({
  databaseUrl,
}: {
  databaseUrl?: string;
}): CopyEngine {
  return databaseUrl ? postgresCopying : sqliteCopying;
}

export async function tableNamesOf(db: Db): Promise<string[]> {
  return (await db.introspection.getTables()).map(({ name }) => name).sort();
}

export async function insertRows(
  db: Db,
  table: string,
  rows: Row[],
): Promise<void> {
  await db
    .insertInto(table as never)
    .values(rows as never)
    .execute();
}

import { sql } from 'kysely';
import { tableNamesOf } from '../services/backup/engines';
import type { Db, Tables } from '../services/database/tables';

/** A whole database in a form that compares equal across engines. */
export async function everyRecordOf(db: Db): Promise<Record<string, string[]>> {
  const records: Record<string, string[]> = {};
  for (const table of await tableNamesOf(db)) {
    const rows = await db
      .selectFrom(table as keyof Tables)
      .selectAll()
      .execute();
    records[table] = rows.map(row => JSON.stringify(row)).sort();
  }
  return records;
}

const ownedTables = new WeakMap<Db, string[]>();

/** The rows, of every table, that name this company. */
export async function recordsOfCompany(
  db: Db,
  companyId: string,
): Promise<Record<string, unknown>[]> {
  const tables =
    ownedTables.get(db) ??
    (await db.introspection.getTables())
      .filter(({ columns }) => columns.some(({ name }) => name === 'companyId'))
      .map(({ name }) => name);
  ownedTables.set(db, tables);
  const records: Record<string, unknown>[] = [];
  for (const table of tables) {
    const { rows } = await sql<Record<string, unknown>>`
      select * from ${sql.table(table)} where "companyId" = ${companyId}`.execute(
      db,
    );
    records.push(...rows);
  }
  return records;
}

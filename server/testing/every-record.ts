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

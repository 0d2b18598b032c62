import { Migrator } from 'kysely';
import { migrations } from '../../migrations';
import { StartupError } from '../startup-error';
import type { Db } from './tables';

export const schemaVersions = Object.keys(migrations).sort();
export const latestSchema = schemaVersions.at(-1) as string;

/** All or nothing, and once even when several servers start together. */
export async function migrate(
  db: Db,
  version: string = latestSchema,
): Promise<void> {
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateTo(version);
  if (/previously executed migration/.test(String(error))) {
    throw new StartupError(
      'The database was written by a newer version of this program: install that version or a later one.',
    );
  }
  if (error) {
    throw error;
  }
}

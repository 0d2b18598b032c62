import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';
import { Kysely, sql, type Dialect } from 'kysely';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

export interface DatabaseOptions {
  /** Keeps SQLite's data in memory only. */
  inMemory?: boolean;
  onQuery?: (statement: string) => void;
}

export function sqliteFileOf({ dataDir }: Settings): string {
  return path.join(dataDir, 'jsm.sqlite');
}

function prepareDataDir(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch {
    throw new StartupError(
      `The data folder ${dataDir} cannot be written: mend its permissions or set DATA_DIR.`,
    );
  }
}

// Each driver is loaded only when it is used, to keep the other out of memory.
async function dialectFor(
  settings: Settings,
  log: Logger,
  inMemory?: boolean,
): Promise<Dialect> {
  if (settings.databaseUrl) {
    const { postgresDialect } = await import('./postgres');
    return postgresDialect(settings.databaseUrl, log);
  }
  const { sqliteDialect } = await import('./sqlite');
  return sqliteDialect(inMemory ? ':memory:' : sqliteFileOf(settings));
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  { inMemory, onQuery }: DatabaseOptions = {},
): Promise<Db> {
  prepareDataDir(settings.dataDir);
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({
      dialect: await dialectFor(settings, log, inMemory),
      log: onQuery && (({ query }) => onQuery(query.sql)),
    });
    await sql`select 1`.execute(db);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof StartupError) {
      throw error;
    }
    const { message, code } = error as NodeJS.ErrnoException;
    const place = settings.databaseUrl
      ? 'at DATABASE_URL'
      : sqliteFileOf(settings);
    throw new StartupError(
      `The database ${place} cannot be opened: ${message || code}.`,
    );
  }
}

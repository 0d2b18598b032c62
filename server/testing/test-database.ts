import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export type Engine = 'sqlite' | 'postgres';

/** Each Jest project names its engine. Everything else uses SQLite. */
export const testEngine: Engine =
  (globalThis as { TEST_ENGINE?: Engine }).TEST_ENGINE ?? 'sqlite';

export interface TestStorage {
  /** `DATA_DIR` and, on PostgreSQL, `DATABASE_URL`. */
  environment: Record<string, string>;
  remove(): Promise<void>;
}

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder and database. */
export async function createTestStorage(
  engine: Engine = testEngine,
): Promise<TestStorage> {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'jsm-test-'));
  const removeFolder = (): Promise<void> =>
    rm(dataDir, { recursive: true, force: true });
  if (engine === 'sqlite') {
    return { environment: { DATA_DIR: dataDir }, remove: removeFolder };
  }
  const name = `jsm_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(`/${name}`, process.env.TEST_DATABASE_URL);
  await administer(`create database ${name}`);
  return {
    environment: { DATA_DIR: dataDir, DATABASE_URL: url.href },
    remove: () =>
      administer(`drop database ${name} with (force)`).finally(removeFolder),
  };
}

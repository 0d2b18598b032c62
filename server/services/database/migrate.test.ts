import { sql } from 'kysely';
import pino from 'pino';
import { migrations } from '../../migrations';
import { createTestStorage } from '../../testing/test-database';
import { tableNamesOf } from '../backup/engines';
import { readSettings } from '../settings';
import { migrate } from './migrate';
import { openDatabase } from './open-database';

let storage, db;
const open = () =>
  openDatabase(
    readSettings(storage.environment, ''),
    pino({ level: 'silent' }),
  );
beforeEach(async () => {
  storage = await createTestStorage();
  db = await open();
});
afterEach(async () => {
  delete migrations['999-next'];
  await db.destroy();
  await storage.remove();
});

const addTable = schema =>
  sql`create table "next" (id text)`.execute(schema).then(() => {});

test('a migration that fails leaves nothing behind, and can be run again', async () => {
  migrations['999-next'] = {
    up: schema =>
      addTable(schema).then(() => Promise.reject(new Error('power cut'))),
  };
  await expect(migrate(db, '999-next')).rejects.toThrow('power cut');
  expect(await tableNamesOf(db)).not.toContain('next');

  migrations['999-next'] = { up: addTable };
  await migrate(db, '999-next');
  expect(await tableNamesOf(db)).toContain('next');
});

test('a database from a newer version is refused, and left alone', async () => {
  migrations['999-next'] = { up: addTable };
  await migrate(db, '999-next');
  delete migrations['999-next'];
  await expect(open()).rejects.toThrow(/written by a newer version/);
  expect(await tableNamesOf(db)).toContain('next');
});

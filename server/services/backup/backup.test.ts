import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { closePlatform, openPlatform } from '../../app/open-platform';
import { seedDemo } from '../../demo/seed-demo';
import { everyRecordOf } from '../../testing/every-record';
import { createTestStorage, testEngine } from '../../testing/test-database';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import { readSettings } from '../settings';
import { backUp } from './back-up';
import { restore } from './restore';

const quietly = () => {};
const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) {
    await cleanUp();
  }
});

async function emptyPlatform(engine = testEngine) {
  const storage = await createTestStorage(engine);
  const platform = await openPlatform(
    readSettings({ ...storage.environment, LOG_LEVEL: 'error' }, ''),
  );
  cleanUps.push(storage.remove, () => closePlatform(platform));
  return platform;
}

async function runningServer() {
  const server = await startTestServer();
  cleanUps.push(server.close);
  return server;
}

const fileIn = ({ settings }, name) => path.join(settings.dataDir, name);
const photoFilesOf = async platform =>
  (await readdir(fileIn(platform, 'photos'), { recursive: true })).sort();

test('a SQLite company with every kind of record restores whole into this engine, and back', async () => {
  const source = await emptyPlatform('sqlite');
  await seedDemo(source.settings, Date.parse('2027-02-10T03:00:00Z'));
  const records = await everyRecordOf(source.db);
  expect(records.shifts.length).toBeGreaterThan(100);

  let from = source;
  for (const target of [await emptyPlatform(), await emptyPlatform('sqlite')]) {
    const file = fileIn(from, 'company.backup');
    const written = await backUp(from, file, quietly);
    expect(await restore(target, file, quietly)).toEqual({
      records: Object.values(records).flat().length,
      photos: written.photos,
    });
    expect(await everyRecordOf(target.db)).toEqual(records);
    from = target;
  }
}, 240_000);

test('tokens and photos work on the restored server', async () => {
  const [before, after] = [await runningServer(), await runningServer()];
  const { admin } = await before.newEmptyCompany();
  const params = { id: (await admin.uploadPhoto(await plainJpeg())).id };
  const original = await admin.call(photosRoutes.getPhoto, {
    params,
    query: {},
  });
  const file = fileIn(before.platform, 'company.backup');

  expect(await backUp(before.platform, file, quietly)).toMatchObject({
    photos: 1,
    missingPhotoFiles: 0,
  });
  expect((await stat(file)).mode.toString(8)).toBe('100600');
  await restore(after.platform, file, quietly);

  Object.assign(admin, { serverUrl: after.url });
  expect(
    await admin.call(photosRoutes.getPhoto, { params, query: {} }),
  ).toEqual(original);
});

test('a backup made while the server takes writes shows one instant', async () => {
  const server = await runningServer();
  const { admin } = await server.newEmptyCompany();
  const command = await openPlatform(server.platform.settings);
  cleanUps.push(() => closePlatform(command));
  const addCustomer = () =>
    admin.call(peopleRoutes.createCustomer, {
      body: { id: crypto.randomUUID(), name: 'Globex' },
    });
  await addCustomer();
  const file = fileIn(command, 'company.backup');

  let isBackingUp = true;
  const backup = backUp(command, file, quietly).finally(
    () => (isBackingUp = false),
  );
  while (isBackingUp) {
    await addCustomer();
  }
  await backup;

  // Each create writes a customer and a receipt together.
  const target = await emptyPlatform();
  await restore(target, file, quietly);
  const { customers, receipts } = await everyRecordOf(target.db);
  expect(receipts).toHaveLength(customers.length);
});

describe('a restore that is refused changes nothing', () => {
  let source, target, file, good;
  beforeAll(async () => {
    source = await runningServer();
    await (await source.newCompany()).admin.uploadPhoto(await plainJpeg());
    file = fileIn(source.platform, 'company.backup');
    await backUp(source.platform, file, quietly);
    good = await readFile(file);
    target = await emptyPlatform();
  });

  const rewritten = change => gzipSync(change(gunzipSync(good).toString()));
  const flipped = at => Buffer.from(good).fill(255 - good[at], at, at + 1);

  test.each([
    ['cut short', () => good.subarray(0, good.length - 40), /damaged/],
    ['one wrong byte', () => flipped(Math.floor(good.length / 2)), /damaged/],
    ['a wrong checksum', () => flipped(good.length - 6), /damaged/],
    [
      'no last line',
      () => rewritten(text => text.replace('{"kind":"end"}\n', '')),
      /ends early/,
    ],
    ['an empty file', () => Buffer.alloc(0), /damaged/],
    ['another kind of file', () => Buffer.from('name,hours\n'), /not a backup/],
    [
      'a photo named outside its folder',
      () => rewritten(text => text.replace('"key":"', '"key":"../')),
      /impossible name/,
    ],
    [
      'a later version',
      () => rewritten(text => text.replace('"schema":"0', '"schema":"9')),
      /newer version/,
    ],
  ])('%s', async (_name, bytes, complaint) => {
    const damaged = fileIn(target, 'damaged.backup');
    await writeFile(damaged, bytes());
    await expect(restore(target, damaged, quietly)).rejects.toThrow(complaint);
    expect(Object.values(await everyRecordOf(target.db)).flat()).toEqual([]);
    expect(await photoFilesOf(target)).toEqual([]);
  });

  test('into a database that has a company', async () => {
    await source.mailTo('');
    const before = await everyRecordOf(source.platform.db);
    await expect(restore(source.platform, file, quietly)).rejects.toThrow(
      /already holds a company/,
    );
    expect(await everyRecordOf(source.platform.db)).toEqual(before);
  });
});

import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { allRoutes } from '../../core/contract/all-routes';
import { toIso } from '../../core/rules/durations';
import { ApiUser } from '../../server/client/api-user';
import { restore } from '../../server/services/backup/restore';
import { readPhotoFile } from '../../server/services/photo-files';
import { createTestStorage } from '../../server/testing/test-database';
import { startTestServer } from '../../server/testing/test-server';
import { enginesAtHand } from '../support/engines';
import { launchPhone } from '../support/simulated-phone';
import { hoursOf, rowCountsOf } from './facts';
import { everyStoredSet, loadDisk } from './stored-set';

const lists = Object.values(allRoutes).filter(
  ({ method, path: at, query }) =>
    method === 'GET' && !at.includes(':') && (query?.isValidSync({}) ?? true),
);

const cleanUps = [];
afterEach(async () => {
  jest.restoreAllMocks();
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
});

describe.each(everyStoredSet())('what release $release stored', set => {
  const facts = JSON.parse(readFileSync(set.facts, 'utf8'));

  async function open(options) {
    const server = await startTestServer(options);
    cleanUps.push(server.close);
    server.clock.set(facts.now);
    return server;
  }

  async function expectIntact(server) {
    expect(await rowCountsOf(server.platform.db)).toMatchObject(
      facts.rowCounts,
    );
    const admin = new ApiUser(server.url, facts.adminToken);
    expect(await hoursOf(admin, facts.now)).toEqual(facts.hours);
    const today = toIso(facts.now).slice(0, 10);
    for (const route of lists) {
      const query = route.query?.fields.from ? { from: today, to: today } : {};
      const { status } = await admin.attempt(route, { query });
      expect([route.path, status]).toEqual([route.path, 200]);
    }
  }

  async function expectOutboxLands(server) {
    jest.spyOn(Date, 'now').mockReturnValue(facts.now);
    const saved = gunzipSync(readFileSync(set.phone)).toString();
    const disk = loadDisk(saved.replaceAll(facts.serverUrl, server.url));
    const phone = await launchPhone(server.url, { disk });
    cleanUps.push(phone.kill);
    await phone.drained();
    expect([phone.outbox.items.get(), phone.faults]).toEqual([[], []]);
    for (const [table, ids] of Object.entries(facts.queued)) {
      const rows = server.platform.db.selectFrom(table).select('id');
      expect(await rows.where('id', 'in', ids).execute()).toHaveLength(
        ids.length,
      );
    }
  }

  test('its SQLite database opens, and takes its outbox', async () => {
    const { environment, remove } = await createTestStorage('sqlite');
    cleanUps.push(remove);
    writeFileSync(
      path.join(environment.DATA_DIR, 'jsm.sqlite'),
      gunzipSync(readFileSync(set.database)),
    );
    const server = await open({ engine: 'sqlite', environment });
    await expectIntact(server);
    await expectOutboxLands(server);
  });

  test.each(enginesAtHand)(
    'its backup restores into %s, and takes its outbox',
    async engine => {
      const server = await open({ engine });
      const { db, settings } = server.platform;
      await restore(server.platform, set.backup, () => {});
      await expectIntact(server);
      for (const { fileKey } of await db
        .selectFrom('photos')
        .selectAll()
        .execute()) {
        expect(await readPhotoFile(settings, fileKey, 'full')).not.toHaveLength(
          0,
        );
      }
      await expectOutboxLands(server);
    },
  );
});

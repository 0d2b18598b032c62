import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { peopleRoutes } from '../../core/contract/people.contract';
import { photosRoutes } from '../../core/contract/photos.contract';
import { findOnPath } from '../../scripts/lib/commands';
import { ApiUser } from '../../server/client/api-user';
import { jsmAsBuilt } from '../../server/testing/server-process';
import { createEmptyCompany } from '../../server/testing/test-company';
import { createTestStorage } from '../../server/testing/test-database';
import { plainJpeg } from '../../server/testing/test-photo';
import { runOrdeal } from './ordeal';

const NO_ROOM = { status: 507, body: { code: 'storage_full' } };

/** No file of this process may grow past the limit, so a write stops part-way as on a full disk. */
const limitFiles = ({ child }, bytes) =>
  execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);

function fillDiskAt(bytes) {
  return async ({ fleet }) => {
    const [server] = fleet.servers;
    const { admin } = await fleet.withPlatform(platform =>
      createEmptyCompany({ platform, url: server.url }),
    );
    limitFiles(server, bytes);

    const stored = [];
    let answer;
    do {
      const body = { id: randomUUID(), name: 'Globex' };
      answer = await admin.attempt(peopleRoutes.createCustomer, { body });
      stored.push(...(answer.status === 201 ? [body.id] : []));
    } while (answer.status === 201);
    expect(answer).toMatchObject(NO_ROOM);

    limitFiles(server, 100);
    const file = await plainJpeg();
    expect(
      await admin.attempt(photosRoutes.uploadPhoto, { file }),
    ).toMatchObject(NO_ROOM);

    await fleet.kill(server);
    await fleet.startServer();
    const { items } = await new ApiUser(fleet.nextUrl(), admin.token).call(
      peopleRoutes.listCustomers,
      { query: { limit: '200' } },
    );
    expect(items.map(({ id }) => id).sort()).toEqual(stored.sort());
  };
}

async function fillAndFreeDisk({ fleet }) {
  const [server] = fleet.servers;
  const { admin } = await fleet.withPlatform(platform =>
    createEmptyCompany({ platform, url: server.url }),
  );
  limitFiles(server, 0);
  const body = { name: 'Globex' };
  expect(
    await admin.attempt(peopleRoutes.createCustomer, { body }),
  ).toMatchObject(NO_ROOM);
  expect((await admin.attempt(peopleRoutes.getMe)).status).toBe(200);
  limitFiles(server, 'unlimited');
  await admin.call(peopleRoutes.createCustomer, { body });
}

const onLinux = findOnPath('prlimit') ? test : test.skip;

onLinux(
  'a full disk refuses writes, spoils nothing, and the phones send their work once there is room',
  async () => {
    const faults = [
      fillDiskAt(1_000_000),
      fillAndFreeDisk,
      fillDiskAt(300_000),
    ];
    expect(
      await runOrdeal({ engine: 'sqlite', seed: '1', writes: 300, faults }),
    ).toMatchObject({ violations: [], writes: 300 });
  },
  240_000,
);

onLinux('a log that cannot be written does not stop the server', async () => {
  const storage = await createTestStorage('sqlite');
  const child = spawn(process.execPath, [...jsmAsBuilt, 'serve', '--json'], {
    env: { ...storage.environment, PORT: '0', LOG_LEVEL: 'debug' },
    stdio: ['ignore', 'pipe', openSync('/dev/full', 'w')],
    timeout: 30_000,
    killSignal: 'SIGKILL',
  });
  const exited = once(child, 'exit').finally(storage.remove);
  const { url } = JSON.parse(await once(child.stdout, 'data'));
  expect((await fetch(`${url}/health`)).status).toBe(200);
  child.kill('SIGTERM');
  expect(await exited).toEqual([0, null]);
});

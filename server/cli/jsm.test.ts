import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createServer } from 'node:net';
import path from 'node:path';
import { authRoutes } from '../../core/contract/auth.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import { closeCodes } from '../../core/contract/socket';
import { ApiUser } from '../client/api-user';
import { jsmFromSource, runJsm, spawnServer } from '../testing/server-process';
import { createTestStorage } from '../testing/test-database';
import { openSocket } from '../testing/test-socket';

let storage, server;
beforeAll(async () => {
  storage = await createTestStorage();
  server = await spawnServer(storage.environment, jsmFromSource);
});
afterAll(async () => {
  await server.stop('SIGKILL');
  await storage.remove();
});

const jsm = (words, environment = {}) =>
  runJsm({ ...storage.environment, ...environment }, words, jsmFromSource);
const json = async (words, environment = {}) =>
  JSON.parse((await jsm([...words, '--json'], environment)).stdout);
const oneSentence = pattern => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^[^\n]*${pattern}[^\n]*\n$`)),
});

test('an operator runs a company from the commands, beside the running server', async () => {
  expect(server.setupLink).toMatch(`${server.url}/app/setup#token=`);
  const { companyId, adminId } = await json([
    'company',
    'create',
    '--name',
    'Shine',
    '--timezone',
    'America/Chicago',
    '--admin-name',
    'Ana',
    '--admin-email',
    'Ana@example.com',
  ]);
  const { code } = await json(['sign-in-code', 'ANA@example.com']);
  const { token } = await new ApiUser(server.url).call(
    authRoutes.verifySignIn,
    { body: { email: 'ana@example.com', code } },
  );
  const admin = new ApiUser(server.url, token);
  expect((await admin.call(peopleRoutes.getMe)).id).toBe(adminId);

  const socket = await openSocket(admin);
  await jsm(['subscription', 'set', companyId, 'past_due']);
  expect((await admin.attempt(peopleRoutes.listUsers)).status).toBe(402);
  expect(await socket.closed).toBe(closeCodes.subscriptionRequired);

  const file = path.join(storage.environment.DATA_DIR, 'shine.backup');
  const elsewhere = {
    DATA_DIR: path.join(storage.environment.DATA_DIR, 'elsewhere'),
    DATABASE_URL: '',
  };
  expect((await json(['backup', file])).records).toBe(
    (await json(['restore', file], elsewhere)).records,
  );
  expect(await json(['company', 'list'], elsewhere)).toEqual([
    {
      id: companyId,
      name: 'Shine',
      timezone: 'America/Chicago',
      subscriptionStatus: 'past_due',
    },
  ]);
}, 120_000);

test('what cannot work stops with one sentence', async () => {
  const notAFolder = path.join(storage.environment.DATA_DIR, 'a-file');
  await writeFile(notAFolder, '');
  const silent = createServer(connection => connection.destroy()).listen(
    0,
    '127.0.0.1',
  );
  await once(silent, 'listening');
  const DATABASE_URL = `postgres://jsm:secret@127.0.0.1:${silent.address().port}/jsm`;

  expect(await jsm(['serve'], { PORT: new URL(server.url).port })).toEqual(
    oneSentence('is in use'),
  );
  expect(await jsm(['serve'], { HOST: '0.0.0.0' })).toEqual(
    oneSentence('loopback only'),
  );
  expect(
    await jsm(['serve'], { DATA_DIR: path.join(notAFolder, 'data') }),
  ).toEqual(oneSentence('cannot be written'));
  expect(await jsm(['serve'], { DATABASE_URL })).toEqual(
    oneSentence('database at DATABASE_URL cannot be opened'),
  );
  expect(await jsm(['sign-in-code', 'nobody@example.com'])).toEqual(
    oneSentence('No active account'),
  );
  silent.close();
}, 120_000);

test('SIGTERM lets a request in flight finish', async () => {
  const body = '{"email":"nobody@example.com"}';
  const inFlight = request(server.url + authRoutes.requestCode.path, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  await once(inFlight, 'continue');
  const exited = server.stop('SIGTERM');
  const isListening = () =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (await isListening()) {}

  const [response] = await once(inFlight.end(body), 'response');
  expect(response.resume().statusCode).toBe(202);
  expect(await exited).toBe(0);
});

import { sql } from 'kysely';
import { authRoutes } from '../../core/contract/auth.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import { photosRoutes } from '../../core/contract/photos.contract';
import { sitesRoutes } from '../../core/contract/sites.contract';
import { closeCodes } from '../../core/contract/socket';
import { ApiUser } from '../client/api-user';
import { runDueJobs } from '../services/due-work';
import { openPostgresBus } from '../services/events/postgres-bus';
import { readSettings } from '../services/settings';
import { jsmFromSource, spawnServer } from '../testing/server-process';
import { createTestCompany } from '../testing/test-company';
import { createTestStorage } from '../testing/test-database';
import { plainJpeg } from '../testing/test-photo';
import { startTestSmtp } from '../testing/test-smtp';
import { openSocket } from '../testing/test-socket';
import { closePlatform, openPlatform } from './open-platform';

let storage, smtp, platform, first, second, co;
beforeAll(async () => {
  [storage, smtp] = [await createTestStorage(), await startTestSmtp()];
  // Both start at once on an empty database, so both try to migrate it.
  [first, second] = await Promise.all(
    [1, 2].map(() =>
      spawnServer(
        { ...storage.environment, ...smtp.environment },
        jsmFromSource,
      ),
    ),
  );
  platform = await openPlatform(
    readSettings({ ...storage.environment, LOG_LEVEL: 'error' }, ''),
  );
}, 120_000);
beforeEach(async () => {
  co = await createTestCompany({ platform, url: first.url });
});
afterAll(async () => {
  await Promise.all([first.stop(), second.stop(), closePlatform(platform)]);
  await Promise.all([smtp.close(), storage.remove()]);
});

const on = (server, { token } = { token: undefined }) =>
  new ApiUser(server.url, token);
const renameSite = name =>
  co.admin.call(sitesRoutes.editSite, {
    params: { id: co.site.id },
    body: { name },
  });
async function nextChangeOf(socket, topic) {
  while (!(await socket.next('changed')).topics.includes(topic)) {}
  return topic;
}

test('events cross servers, and sockets catch up after the listeners drop', async () => {
  const socket = await openSocket(on(second, co.staff));
  await renameSite('Annex');
  expect(await nextChangeOf(socket, 'sites')).toBe('sites');

  socket.frames.length = 0;
  const listeners = async () => {
    const { rows } =
      await sql`select pid from pg_stat_activity where application_name = 'jsm_events' and datname = current_database() and query like 'select pg_notify%'`.execute(
        platform.db,
      );
    return rows.map(({ pid }) => pid);
  };
  const dropped = await listeners();
  expect(dropped).toHaveLength(2);
  for (const pid of dropped) {
    await sql`select pg_terminate_backend(${pid})`.execute(platform.db);
  }
  await socket.next('resync');
  while (
    (await listeners()).filter(pid => !dropped.includes(pid)).length < 2
  ) {}

  await renameSite('Annex 2');
  expect(await nextChangeOf(socket, 'sites')).toBe('sites');
});

test('an event far larger than one notification arrives whole', async () => {
  const socket = await openSocket(on(second, co.staff));
  const alert = {
    id: 'a',
    kind: 'messages',
    path: '',
    title: '',
    body: '🧹ñ'.repeat(9_000),
  } as const;
  const bus = await openPostgresBus(
    storage.environment.DATABASE_URL,
    platform.log,
  );
  bus.publish({
    kind: 'frame',
    channels: [`${co.id}/${co.staff.id}`],
    frame: { type: 'alert', alert },
  });
  expect((await socket.next('alert')).alert).toEqual(alert);
  await bus.close();
});

test('a code and its five tries hold across servers, and its mail goes once', async () => {
  const { email } = co.staff;
  const mailedCode = async () => {
    await on(first).call(authRoutes.requestCode, { body: { email } });
    return /\d{6}/.exec((await smtp.next(email, /sign-in code/)).subject)[0];
  };
  const verify = async (server, code) =>
    (
      await on(server).attempt(authRoutes.verifySignIn, {
        body: { email, code },
      })
    ).status;

  const guessed = await mailedCode();
  await Promise.all(
    [first, second, first, second, first].map(server =>
      verify(server, 'wrong'),
    ),
  );
  expect(await verify(second, guessed)).toBe(401);
  const code = await mailedCode();
  expect(
    (await Promise.all([verify(first, code), verify(second, code)])).sort(),
  ).toEqual([200, 401]);
  expect(
    smtp.received.filter(({ subject }) => /sign-in code/.test(subject)),
  ).toEqual([]);
});

test('a socket token, a photo and a sign-out made on one server hold on the other', async () => {
  const ticket = await co.staff.call(authRoutes.createSocketToken);
  const socket = await openSocket(on(second, ticket));
  await expect(openSocket(on(first, ticket))).rejects.toThrow('401');

  const { id } = await co.staff.uploadPhoto(await plainJpeg());
  expect(
    (
      await on(second, co.staff).attempt(photosRoutes.getPhoto, {
        params: { id },
      })
    ).status,
  ).toBe(200);

  await co.staff.call(authRoutes.signOut);
  expect((await on(second, co.staff).attempt(peopleRoutes.getMe)).status).toBe(
    401,
  );
  expect(await socket.closed).toBe(closeCodes.signedOut);
});

test('of servers that find a job due together, one runs it', async () => {
  const run = jest.fn(async () => {});
  const withJob = {
    ...platform,
    features: [
      { endpoints: [], dueJobs: [{ name: 'count', everyMs: 3_600_000, run }] },
    ],
  };
  await Promise.all([1, 2, 3, 4].map(() => runDueJobs(withJob)));
  expect(run).toHaveBeenCalledTimes(1);
});

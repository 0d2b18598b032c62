import { createMemoryDisk } from '../data-layer/testing/memory-device';
import {
  createScriptedServer,
  refusal,
} from '../data-layer/testing/scripted-server';
import { launch, noteRoute } from '../data-layer/testing/test-app';
import {
  createLocalSubscription,
  createServerSubscription,
} from '../subscription/subscription.service';

let server, disk, app;

beforeEach(async () => {
  jest.useFakeTimers({ now: 1_000 });
  server = createScriptedServer();
  disk = createMemoryDisk();
  app = await launch(server, disk);
  await app.session.signInWithToken('rosa');
  app.drafts.set('reply', 'Half a sent');
  app.cache.queryClient.setQueryData(['time'], 'hours');
  await app.cache.flush();
});

afterEach(() => jest.clearAllTimers());

test('a cold start with no network has the person, their cache, drafts and device id', async () => {
  const deviceId = app.session.deviceId();
  app.kill();
  server.isReachable = false;
  app = await launch(server, disk);
  expect(app.session.getState()).toMatchObject({
    status: 'ready',
    me: { id: 'rosa' },
    company: server.company,
  });
  expect(app.cache.queryClient.getQueryData(['time'])).toBe('hours');
  expect(app.drafts.get('reply')).toBe('Half a sent');
  expect([app.session.deviceId(), deviceId.length]).toEqual([deviceId, 36]);
});

test('signing out offline wipes the account, even if a clean-up hook fails', async () => {
  const cleanUp = jest.fn();
  app.session.onSignOut(() => Promise.reject(new Error('bug')));
  app.session.onSignOut(cleanUp);
  server.isReachable = false;
  await app.session.signOut();
  await jest.advanceTimersByTimeAsync(1_000);
  expect([disk.secret, disk.stores.account.size]).toEqual([null, 0]);
  expect(app.cache.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(app.drafts.get('reply')).toBeUndefined();
  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('the same id on another server is another account', async () => {
  server.answer(noteRoute, () => Promise.reject(refusal('server_fault')));
  await app.notes.enqueue({ body: { id: '1' } }, { lane: 'a', display: null });
  await app.session.signOut();
  app.session.setServerUrl('https://other.test');
  await app.session.signInWithToken('rosa');
  expect(app.outbox.items.get()).toEqual([]);
});

test('a new role forgets what the old one could see', async () => {
  server.me.role = 'client';
  await app.session.refresh();
  await app.cache.flush();
  expect(app.cache.queryClient.getQueryData(['time'])).toBeUndefined();
  expect([...disk.stores.account.values()].join()).not.toContain('hours');
});

test('both subscription services report a change after a refresh', async () => {
  const local = createLocalSubscription('active');
  const real = createServerSubscription(app.session);
  local.setStatus('canceled');
  server.company = { ...server.company, subscriptionStatus: 'canceled' };
  expect([await local.refresh(), await real.refresh()]).toEqual([
    'canceled',
    'canceled',
  ]);
  expect(app.session.getState().status).toBe('gated');
});

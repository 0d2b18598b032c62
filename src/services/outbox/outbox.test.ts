import { photosRoutes } from '../../../core/contract/photos.contract';
import { unreachable } from '../api/api-error';
import {
  createMemoryBrowser,
  createMemoryDisk,
} from '../data-layer/testing/memory-device';
import {
  createScriptedServer,
  refusal,
} from '../data-layer/testing/scripted-server';
import { launch, noteRoute } from '../data-layer/testing/test-app';
import { selectKind } from './queued-write';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const never = () => new Promise(() => {});

let server, disk, app, received;

const note = (id, placement = {}, from = app) =>
  from.notes.enqueue(
    { body: { id } },
    { lane: 'a', display: null, ...placement },
  );
const ids = (from = app) => from.outbox.items.get().map(item => item.id);
const accept = ({ body }) => {
  received.push(body);
  return { id: body.id };
};
const keepPhoto = () =>
  app.photos.keep({
    uri: URL.createObjectURL(new Blob(['jpeg'])),
    width: 1,
    height: 1,
  });

async function goOffline() {
  server.isReachable = false;
  await app.network.check();
}

beforeEach(async () => {
  jest.useFakeTimers({
    now: Date.parse('2027-02-01T18:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  received = [];
  server = createScriptedServer();
  server.answer(noteRoute, accept);
  disk = createMemoryDisk();
  app = await launch(server, disk);
  await app.session.signInWithToken('rosa');
});

afterEach(() => jest.clearAllTimers());

test('a first attempt is live, and its reply is the outcome', async () => {
  const { outcome } = await note('1');
  expect(await outcome).toEqual({ status: 'sent', reply: { id: '1' } });
  expect(received).toEqual([
    { id: '1', queued: false, sentAt: '2027-02-01T18:00:00.000Z' },
  ]);
  expect(disk.stores.outbox.size).toBe(0);
});

test('offline, an item waits at once, and is stamped when it finally goes', async () => {
  await goOffline();
  expect(await (await note('1')).outcome).toEqual({ status: 'waiting' });
  await pass(60_000);
  server.isReachable = true;
  await app.reconnect();
  await pass();
  expect(received).toEqual([
    { id: '1', queued: true, sentAt: '2027-02-01T18:01:00.000Z' },
  ]);
});

test('an item behind an unsent one is queued', async () => {
  await Promise.all([note('1'), note('2')]);
  await pass();
  expect(received.map(body => body.queued)).toEqual([false, true]);
});

test('three taps with one id make one item with one outcome', async () => {
  const taps = await Promise.all([note('1'), note('1'), note('1')]);
  const outcomes = await Promise.all(taps.map(tap => tap.outcome));
  expect(outcomes.map(outcome => outcome.status)).toEqual([
    'sent',
    'sent',
    'sent',
  ]);
  expect(received).toHaveLength(1);
});

test('a full disk fails the enqueue, and nothing is shown or sent', async () => {
  disk.isFull = true;
  await expect(note('1')).rejects.toThrow('The disk is full.');
  await pass(5_000);
  expect([ids(), received]).toEqual([[], []]);
});

test('order survives a clock set back, and a restart', async () => {
  await goOffline();
  await note('z');
  jest.setSystemTime(Date.now() - 3_600_000);
  await note('a');
  app.kill();
  expect(ids(await launch(server, disk))).toEqual(['z', 'a']);
});

test('a refusal stays, blocks nothing, and can be retried or discarded', async () => {
  server.answer(noteRoute, request => {
    if (request.body.id !== '3') {
      throw refusal('forbidden');
    }
    return accept(request);
  });
  await Promise.all([note('1'), note('2'), note('3')]);
  await pass(600_000);
  expect(app.outbox.items.get().map(item => item.refusal.code)).toEqual([
    'forbidden',
    'forbidden',
  ]);

  server.answer(noteRoute, accept);
  await app.outbox.discard('1');
  await app.outbox.retry('2');
  await pass();
  expect([ids(), received.map(body => body.id)]).toEqual([[], ['3', '2']]);
});

test('a waiting item cannot be discarded', async () => {
  await goOffline();
  await note('1');
  await app.outbox.discard('1');
  expect(ids()).toEqual(['1']);
});

test('a failing server is tried less and less often, up to once a minute or so', async () => {
  const attempts = [];
  server.answer(noteRoute, () => {
    attempts.push(Date.now());
    throw refusal('server_fault');
  });
  await note('1');
  await pass(600_000);
  const waits = attempts.slice(1).map((at, index) => at - attempts[index]);
  expect(waits[0]).toBeLessThanOrEqual(1_000);
  expect(waits.at(-1)).toBeGreaterThanOrEqual(29_999);
  expect(Math.max(...waits)).toBeLessThanOrEqual(60_000);
});

test('a stuck photo holds up its own lane and its dependants only', async () => {
  server.answer(photosRoutes.uploadPhoto, never);
  await note('log', { lane: 'logs', photos: [await keepPhoto()] });
  await note('dependant', { lane: 'ticks', afterLanes: ['logs'] });
  const { outcome } = await note('out', { lane: 'punches' });
  expect((await outcome).status).toBe('sent');
  await pass(5_000);
  expect(ids()).toEqual(['log', 'dependant']);
});

test('a photo is uploaded once across retries, and deleted with its item', async () => {
  const uploads = [];
  server.answer(photosRoutes.uploadPhoto, ({ body }) =>
    uploads.push([...body.keys()]),
  );
  server.answer(noteRoute, () => Promise.reject(unreachable()));
  await note('log', { photos: [await keepPhoto()] });
  await pass(5_000);
  expect(disk.photos.size).toBe(1);
  server.answer(noteRoute, accept);
  await pass(60_000);
  expect([uploads, ids(), disk.photos.size]).toEqual([[['id', 'file']], [], 0]);
});

test('sign-out deletes photos, except those that wait to be sent', async () => {
  await goOffline();
  const [queued] = [await keepPhoto(), await keepPhoto()];
  await note('log', { photos: [queued] });
  await app.session.signOut();
  expect([...disk.photos.keys()]).toEqual([queued.id]);
});

test('the reply is in the cache, on disk too, before the item leaves', async () => {
  let storedOnLeaving;
  const { outcome } = await note('1');
  app.outbox.items.subscribe(
    () => (storedOnLeaving = [...disk.stores.account.values()].join()),
  );
  await outcome;
  expect(storedOnLeaving).toContain('"data":{"id":"1"}');
});

test('a kind can deliver another way, and a fault in its fold resends nothing', async () => {
  const deliver = jest.fn(async () => ({ id: 'by socket' }));
  app.outbox.defineKind('note', {
    deliver,
    onSent: () => Promise.reject(new Error('bug')),
  });
  expect((await (await note('1')).outcome).reply).toEqual({ id: 'by socket' });
  await pass(60_000);
  expect([deliver.mock.calls.length, received, app.faults.length]).toEqual([
    1,
    [],
    1,
  ]);
});

test("one kind's list keeps its identity while another kind changes", async () => {
  await goOffline();
  const getOthers = selectKind(app.outbox, 'other');
  const before = getOthers();
  await note('1');
  expect(getOthers()).toBe(before);
});

test('an item in the first stored format is sent, and one from a later format is left', async () => {
  app.kill();
  disk.stores.outbox.set(
    'https://jsm.test rosa old',
    '{"version":1,"id":"old","kind":"retired","lane":"a","order":1,"createdAt":1,"method":"POST","url":"/notes","body":{"id":"old"},"after":[],"photos":[],"topics":[],"display":null,"stampsAttempts":false,"admitsDeactivated":false,"refusal":null}',
  );
  disk.stores.outbox.set('https://jsm.test rosa new', '{"version":2}');
  await launch(server, disk);
  await pass();
  expect(received).toEqual([{ id: 'old' }]);
  expect([...disk.stores.outbox.values()]).toEqual(['{"version":2}']);
});

describe('two tabs', () => {
  let other;

  beforeEach(async () => {
    const openTab = createMemoryBrowser();
    app.kill();
    app = await launch(server, disk, openTab());
    other = await launch(server, disk, openTab());
  });

  test('both see an item, one sends it, and both get the reply', async () => {
    await goOffline();
    await other.network.check();
    await note('1');
    await pass(10);
    expect(ids(other)).toEqual(['1']);
    server.isReachable = true;
    await Promise.all([app.reconnect(), other.reconnect()]);
    await pass(10);
    expect([received.length, ids(), ids(other)]).toEqual([1, [], []]);
    for (const tab of [app, other]) {
      expect(tab.cache.queryClient.getQueryData(['time', 'last'])).toEqual({
        id: '1',
      });
    }
  });

  test('what a closed tab left is sent by the other', async () => {
    await goOffline();
    await note('1');
    app.kill();
    server.isReachable = true;
    await pass(5_000);
    expect(received).toMatchObject([{ id: '1', queued: true }]);
  });

  test('they sign out and in together', async () => {
    await app.session.signOut();
    await pass(10);
    expect(other.session.getState().status).toBe('signedOut');
    await other.session.signInWithToken('omar');
    await pass(10);
    expect(app.session.getState()).toMatchObject({
      status: 'ready',
      me: { id: 'omar' },
    });
  });
});

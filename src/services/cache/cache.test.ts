import { QueryObserver } from '@tanstack/react-query';
import { unreachable } from '../api/api-error';
import { createMemoryStore } from '../data-layer/testing/memory-device';
import { refusal } from '../data-layer/testing/scripted-server';
import { createShelf } from '../storage/shelf';
import { createCache } from './create-cache';
import { cacheBounds } from './persistence';

let stored, cache;

async function coldStart(account = 'rosa') {
  await cache?.flush();
  cache?.close();
  cache = createCache(createShelf(createMemoryStore(stored)), fault => {
    throw fault;
  });
  await cache.open(account);
  cache.keepOffline(['shifts']);
}

const put = (key, data) => cache.queryClient.setQueryData(key, data);
const get = key => cache.queryClient.getQueryData(key);
const refreshWith = (queryKey, error) =>
  cache.queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(error),
  });

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000 });
  stored = new Map();
  cache = undefined;
  return coldStart();
});

test('marked queries come back stale after a restart, one key each', async () => {
  put(['shifts', 1], 'one');
  put(['shifts', 2], 'two');
  put(['bids'], 'not kept');
  await coldStart();
  expect(stored.size).toBe(2);
  expect([get(['shifts', 2]), get(['bids'])]).toEqual(['two', undefined]);
  expect(cache.queryClient.getQueryState(['shifts', 1]).isInvalidated).toBe(
    true,
  );
});

test('a query can keep only a part of what it holds', async () => {
  cache.keepOffline(['threads'], messages => messages.slice(-2));
  put(['threads'], [1, 2, 3]);
  await coldStart();
  expect(get(['threads'])).toEqual([2, 3]);
});

test("another account's queries are not restored", async () => {
  put(['shifts'], 'mine');
  await coldStart('omar');
  expect(get(['shifts'])).toBeUndefined();
});

test('a failed refresh keeps the data, unless the server now refuses it', async () => {
  put(['shifts', 1], 'one');
  put(['shifts', 2], 'two');
  await refreshWith(['shifts', 1], unreachable());
  await refreshWith(['shifts', 2], refusal('not_found'));
  await coldStart();
  expect([get(['shifts', 1]), get(['shifts', 2])]).toEqual(['one', undefined]);
});

test('old and damaged entries are dropped', async () => {
  put(['shifts'], 'old');
  await cache.flush();
  stored.set('rosa query broken', '{"vers');
  jest.setSystemTime(Date.now() + cacheBounds.ageMs);
  await coldStart();
  await jest.advanceTimersByTimeAsync(0);
  expect([get(['shifts']), stored.size]).toEqual([undefined, 0]);
});

test.each([
  ['count', cacheBounds.queries + 5, 1, cacheBounds.queries],
  ['size', 10, 550_000, 7],
])('past its %s the cache drops the oldest', async (_, count, length, kept) => {
  for (let index = 0; index < count; index++) {
    put(['shifts', index], 'x'.repeat(length));
  }
  await coldStart();
  expect(stored.size).toBe(kept);
  expect(get(['shifts', 0])).toBeUndefined();
  expect(get(['shifts', count - 1])).toHaveLength(length);
});

test('a long list keeps the pages that fit', async () => {
  put(['shifts'], {
    pages: Array(4).fill('x'.repeat(200_000)),
    pageParams: [0, 1, 2, 3],
  });
  await coldStart();
  expect(get(['shifts']).pageParams).toEqual([0, 1]);
});

test('a change during the first fetch is not missed', async () => {
  let onServer = 'before';
  const queryFn = () =>
    new Promise(resolve => setTimeout(resolve, 100, onServer));
  new QueryObserver(cache.queryClient, {
    queryKey: ['time'],
    queryFn,
  }).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(50);
  onServer = 'after';
  cache.invalidate(['time']);
  await jest.advanceTimersByTimeAsync(500);
  expect(get(['time'])).toBe('after');
});

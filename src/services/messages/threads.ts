import type { InfiniteData, Query } from '@tanstack/react-query';
import type { Page } from '../../../core/contract/route';
import {
  threadsRoutes as routes,
  type Thread,
  type ThreadCounts,
  type ThreadFilter,
} from '../../../core/contract/threads.contract';
import { requestToStart } from '../../../core/rules/messages';
import { isRefusal } from '../api/api-error';
import type { DataLayer } from '../data-layer/create-data-layer';
import type { LiveCache } from './live-cache';
import { addressOfStandIn, isStandIn, lastingIdOf } from './stand-ins';
import type { ThreadNews } from './thread-news';

const LIST = ['threads', 'list'];
const ONE = ['threads', 'one'];
const COUNTS = ['threads', 'counts'];

type Cursor = string | undefined;
type ThreadPages = InfiniteData<Page<Thread>, Cursor>;

export interface Fetched<Data> {
  queryKey: string[];
  queryFn(): Promise<Data>;
}

export interface Threads {
  list(filter?: ThreadFilter): {
    queryKey: string[];
    queryFn(context: { pageParam: Cursor }): Promise<Page<Thread>>;
    initialPageParam: Cursor;
    getNextPageParam(page: Page<Thread>): Cursor;
  };
  one(id: string): Fetched<Thread>;
  counts: Fetched<ThreadCounts>;
  /** Whichever copy the device holds. */
  held(id: string): Thread | undefined;
  keepStandIn(standIn: Thread): void;
  /** Asks the server for the id of the thread that a stand-in is for, starting it if need be. */
  startFor(standInId: string): Fetched<string>;
  /** That thread, if the device holds it. */
  heldFor(standInId: string): Thread | undefined;
  /** Those whose threads the device does not hold. */
  standIns(): Thread[];
  /** Applies news to every copy of a thread, and fetches those that it cannot settle. */
  apply(id: string, news: ThreadNews, isWhole?: boolean): void;
  recount(unreadChange?: number): void;
  forget(id: string): void;
}

const threadsIn = (query: Query): Thread[] =>
  (query.state.data as ThreadPages | undefined)?.pages.flatMap(
    ({ items }) => items,
  ) ?? [];

const threadIn = (query: Query, id: string): Thread | undefined =>
  threadsIn(query).find(thread => thread.id === id);

const rankOf = ({ lastMessageAt, id }: Thread): string => lastMessageAt + id;

/** A thread with a later message moves to the first page. */
function withThread(
  data: ThreadPages,
  before: Thread,
  after: Thread | null,
): ThreadPages {
  const hasRisen = after?.lastMessageAt !== before.lastMessageAt;
  const pages = data.pages.map((page, at) => {
    const isItsPage = hasRisen ? at === 0 : page.items.includes(before);
    const items = page.items
      .filter(({ id }) => id !== before.id)
      .concat(after && isItsPage ? [after] : [])
      .sort((a, b) => (rankOf(a) < rankOf(b) ? 1 : -1));
    return { ...page, items };
  });
  return { ...data, pages };
}

export function createThreads(
  { client, cache }: DataLayer,
  live: LiveCache,
): Threads {
  const { queryClient } = cache;
  [LIST, ONE, COUNTS].forEach(key => cache.keepOffline(key));

  function recount(unreadChange = 0): void {
    for (const query of live.find(COUNTS)) {
      live.amend<ThreadCounts>(query, counts => ({
        ...counts,
        unread: Math.max(0, counts.unread + unreadChange),
      }));
      live.refresh(query);
    }
  }

  const opened = (): Thread[] =>
    live
      .find(ONE)
      .filter(({ state }) => !isRefusal(state.error))
      .flatMap(({ state }) => (state.data as Thread | undefined) ?? []);

  const real = (): Thread[] =>
    [...live.find(LIST).flatMap(threadsIn), ...opened()].filter(
      thread => !isStandIn(thread),
    );

  const heldFor = (standInId: string): Thread | undefined =>
    real().find(thread => lastingIdOf(thread) === standInId);

  return {
    recount,
    heldFor,
    keepStandIn: standIn =>
      void queryClient.setQueryData([...ONE, standIn.id], standIn),
    standIns() {
      const replaced = new Set(real().map(lastingIdOf));
      return opened().filter(one => isStandIn(one) && !replaced.has(one.id));
    },
    startFor: standInId => ({
      queryKey: ['thread for', standInId],
      async queryFn() {
        const body = requestToStart(addressOfStandIn(standInId) ?? {});
        const thread = await client.call(routes.startThread, { body });
        if (!heldFor(standInId)) {
          // Stale, since news that came ahead of this reply had no copy to change.
          queryClient.setQueryData([...ONE, thread.id], thread, {
            updatedAt: 0,
          });
        }
        return thread.id;
      },
    }),
    list: filter => ({
      queryKey: [...LIST, filter ?? 'all'],
      queryFn: ({ pageParam: cursor }) =>
        client.call(routes.listThreads, { query: { filter, cursor } }),
      initialPageParam: undefined,
      getNextPageParam: page => page.nextCursor ?? undefined,
    }),
    one: id => ({
      queryKey: [...ONE, id],
      queryFn: () => client.call(routes.getThread, { params: { id } }),
    }),
    counts: {
      queryKey: COUNTS,
      queryFn: () => client.call(routes.countThreads),
    },
    held: id =>
      queryClient.getQueryData<Thread>([...ONE, id]) ??
      live.find(LIST).flatMap(query => threadIn(query, id) ?? [])[0],
    apply(id, news, isWhole = true) {
      for (const query of live.find([...ONE, id])) {
        const before = query.state.data as Thread | undefined;
        const after = before && news(before);
        live.amend<Thread>(query, thread => after ?? thread);
        if (!after || !isWhole || query.state.fetchStatus === 'fetching') {
          live.refresh(query);
        }
      }
      for (const query of live.find(LIST)) {
        const before = threadIn(query, id);
        const after = before && news(before);
        if (after && after !== before) {
          live.amend<ThreadPages>(query, all => withThread(all, before, after));
        }
        const mayHaveLeft = query.queryKey.at(-1) !== 'all';
        const isFetching = query.state.fetchStatus === 'fetching';
        if (!after || !isWhole || mayHaveLeft || isFetching) {
          live.refresh(query);
        }
      }
    },
    forget(id) {
      for (const query of live.find(LIST)) {
        const thread = threadIn(query, id);
        if (thread) {
          live.amend<ThreadPages>(query, all => withThread(all, thread, null));
        }
        live.refresh(query);
      }
      const queryKey = [...ONE, id];
      queryClient.removeQueries({ queryKey, type: 'inactive' });
      live.find(queryKey).forEach(live.refresh);
      recount();
    },
  };
}

import type {
  DataTag,
  InfiniteData,
  QueryKey,
  QueryMeta,
} from '@tanstack/react-query';
import type { Page, ReplyOf, Route } from '../../../core/contract/route';
import type { Topic } from '../../../core/contract/socket';
import { notKeptOffline } from '../cache/persistence';
import { dataLayer } from '../data-layer/data-layer';
import { isApiError } from './api-error';
import { requestOf, type CallArgs, type CallParts } from './client';

const { cache, client } = dataLayer;

interface ReadSettings {
  /** Keep replies on the device, for a cold start with no network. */
  keepOffline?: boolean;
}

interface Keyed<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  meta?: QueryMeta;
  gcTime?: number;
}

export interface ReadOptions<Data> extends Keyed<Data> {
  queryFn(context: { signal: AbortSignal }): Promise<Data>;
}

type Cursor = string | undefined;

export interface PagedReadOptions<Data> extends Keyed<
  InfiniteData<Data, Cursor>
> {
  queryFn(context: { signal: AbortSignal; pageParam: Cursor }): Promise<Data>;
  initialPageParam: Cursor;
  getNextPageParam(lastPage: Data): Cursor;
}

export interface Reader<R extends Route, Options> {
  (...call: CallArgs<R>): Options;
  /** What the keys of all its calls start with. */
  key: QueryKey;
}

function defineReader<R extends Route, Options>(
  key: QueryKey,
  { keepOffline }: ReadSettings,
  fetchingOf: (call: CallParts) => Omit<Options, keyof Keyed<unknown>>,
): Reader<R, Options> {
  if (keepOffline) {
    cache.keepOffline(key);
  }
  const optionsOf = (...[given]: CallArgs<R>): Options => {
    const call = (given ?? {}) as CallParts;
    return {
      queryKey: [...key, { ...call.params, ...call.query }],
      // Each letter typed would push something more useful off the device.
      ...(call.query?.search ? notKeptOffline : {}),
      ...fetchingOf(call),
    } as Options;
  };
  return Object.assign(optionsOf, { key });
}

function fetchReply<R extends Route>(
  route: R,
  call: CallParts,
  signal: AbortSignal,
): Promise<ReplyOf<R>> {
  const request = { ...requestOf(route, call), signal };
  return client.send(request) as Promise<ReplyOf<R>>;
}

/** Options for `useQuery`. The data is fetched again when its topic changes. */
export function read<R extends Route>(
  topic: Topic,
  route: R,
  settings: ReadSettings = {},
): Reader<R, ReadOptions<ReplyOf<R>>> {
  return defineReader<R, ReadOptions<ReplyOf<R>>>(
    [topic, route.path, 'whole'],
    settings,
    call => ({ queryFn: ({ signal }) => fetchReply(route, call, signal) }),
  );
}

/** Options for `useInfiniteQuery`, for a route that replies with a `Page`. */
export function pagedRead<R extends Route>(
  topic: Topic,
  route: R,
  settings: ReadSettings = {},
): Reader<R, PagedReadOptions<ReplyOf<R>>> {
  return defineReader<R, PagedReadOptions<ReplyOf<R>>>(
    [topic, route.path, 'pages'],
    settings,
    call => ({
      queryFn: ({ signal, pageParam: cursor }) =>
        fetchReply(
          route,
          { ...call, query: { ...call.query, cursor } },
          signal,
        ),
      initialPageParam: undefined,
      getNextPageParam: page => (page as Page<unknown>).nextCursor ?? undefined,
    }),
  );
}

export function itemsOf<Item>(
  data: { pages: { items: Item[] }[] } | undefined,
): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** A write that needs a connection, and the topics that it makes stale. */
export function write<R extends Route>(
  route: R,
  topics: Topic[],
): (...call: CallArgs<R>) => Promise<ReplyOf<R>> {
  return async (...call) => {
    try {
      const reply = await client.call(route, ...call);
      dataLayer.invalidateTopics(topics);
      return reply;
    } catch (error) {
      // These two mean that the screen was showing something out of date.
      if (isApiError(error) && [404, 409].includes(error.status)) {
        dataLayer.invalidateTopics(topics);
      }
      throw error;
    }
  };
}

import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import { DAY_MS, MINUTE_MS } from '../../../core/rules/durations';
import { isRefusal } from '../api/api-error';
import type { Timer } from '../data-layer/primitives/timing';
import { parseStored, type Shelf } from '../storage/shelf';

export const cacheBounds = {
  ageMs: 30 * DAY_MS,
  queries: 300,
  // Android fails to read a row over 2 MB, and a character can take three bytes.
  charactersPerQuery: 600_000,
  characters: 4_000_000,
};

export const keptOffline = { meta: { keepOffline: true }, gcTime: Infinity };
export const notKeptOffline = { meta: {}, gcTime: 5 * MINUTE_MS };

/** Gives the part of a query's data that is worth keeping. */
export type Abridge = (data: never) => unknown;

const FORMAT_VERSION = 1;
const WRITE_DELAY_MS = 200;

interface StoredQuery {
  version: number;
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

interface Pages {
  pages: unknown[];
  pageParams: unknown[];
}

/** A long list keeps the pages that fit. Anything else too large is left out. */
function serialize(query: Query, data = query.state.data): string | null {
  const text = JSON.stringify({
    version: FORMAT_VERSION,
    queryKey: query.queryKey,
    data,
    updatedAt: query.state.dataUpdatedAt,
  } satisfies StoredQuery);
  if (text.length <= cacheBounds.charactersPerQuery) {
    return text;
  }
  const { pages = [], pageParams = [] } = data as Partial<Pages>;
  const half = Math.floor(pages.length / 2);
  return half === 0
    ? null
    : serialize(query, {
        pages: pages.slice(0, half),
        pageParams: pageParams.slice(0, half),
      });
}

export interface Persistence {
  restore(): Promise<void>;
  /** Resolves once every change so far is on disk. */
  flush(): Promise<void>;
  stop(): void;
}

/** Mirrors the queries marked `keptOffline` to one key each. */
export function persistQueries(
  queryClient: QueryClient,
  shelf: Shelf,
  prefix: string,
  onFault: (error: unknown) => void,
): Persistence {
  const queries = queryClient.getQueryCache();
  /** The length of each stored query by its hash, least recently written first. */
  const sizes = new Map<string, number>();
  const changed = new Set<string>();
  let timer: Timer | undefined;
  let lastFlush: Promise<unknown> = Promise.resolve();
  let unsubscribe: (() => void) | undefined;

  function forget(hash: string): Promise<void> {
    sizes.delete(hash);
    return shelf.remove(prefix + hash);
  }

  function save(hash: string): Promise<void> {
    const query = queries.get(hash);
    const isWorthKeeping =
      query && query.state.data !== undefined && !isRefusal(query.state.error);
    const abridge = query?.meta?.abridge as Abridge | undefined;
    const text = isWorthKeeping
      ? serialize(query, abridge?.(query.state.data as never))
      : null;
    if (!text) {
      return forget(hash);
    }
    sizes.delete(hash);
    sizes.set(hash, text.length);
    return shelf.write(prefix + hash, text);
  }

  function evictOldest(): Promise<void>[] {
    const removals = [];
    let total = [...sizes.values()].reduce((sum, size) => sum + size, 0);
    for (const [hash, size] of sizes) {
      if (
        sizes.size <= cacheBounds.queries &&
        total <= cacheBounds.characters
      ) {
        break;
      }
      total -= size;
      removals.push(forget(hash));
      const query = queries.get(hash);
      if (query?.getObserversCount() === 0) {
        queries.remove(query);
      }
    }
    return removals;
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const hashes = [...changed];
    changed.clear();
    const writes = [lastFlush, ...hashes.map(save), ...evictOldest()];
    lastFlush = Promise.all(writes).catch(onFault);
    await lastFlush;
  }

  function watch(): void {
    unsubscribe = queries.subscribe(event => {
      const isNews =
        event.type === 'removed' ||
        (event.type === 'updated' &&
          ['success', 'error'].includes(event.action.type));
      if (isNews && event.query.meta?.keepOffline) {
        changed.add(event.query.queryHash);
        timer ??= setTimeout(flush, WRITE_DELAY_MS);
      }
    });
  }

  async function restore(): Promise<void> {
    const usable = [];
    for (const [hash, text] of await shelf.readAll(prefix)) {
      const stored = parseStored<StoredQuery>(text);
      if (
        stored?.version === FORMAT_VERSION &&
        Date.now() - stored.updatedAt < cacheBounds.ageMs
      ) {
        usable.push({ ...stored, hash, size: text.length });
      } else {
        forget(hash).catch(onFault);
      }
    }
    usable.sort((a, b) => a.updatedAt - b.updatedAt);
    for (const { hash, size, queryKey, data, updatedAt } of usable) {
      sizes.set(hash, size);
      const query = queries.build(queryClient, { queryKey, ...keptOffline });
      query.setData(data, { updatedAt, manual: true });
      query.invalidate();
    }
    watch();
  }

  return {
    restore,
    flush,
    stop() {
      unsubscribe?.();
      clearTimeout(timer);
      changed.clear();
    },
  };
}

import {
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';
import type { Topic } from '../../../core/contract/socket';
import { SECOND_MS } from '../../../core/rules/durations';
import { isApiError } from '../api/api-error';
import type { Shelf } from '../storage/shelf';
import {
  keptOffline,
  persistQueries,
  type Abridge,
  type Persistence,
} from './persistence';

export interface Cache {
  queryClient: QueryClient;
  keepOffline(keyPrefix: QueryKey, abridge?: Abridge): void;
  /** Marks these topics stale, or all of them, and fetches what is on screen. */
  invalidate(topics?: readonly Topic[]): void;
  open(account: string): Promise<void>;
  flush(): Promise<void>;
  /** Drops all data, on disk too, for someone who may now see less. */
  forget(): void;
  close(): void;
}

function isWorthRetrying(failures: number, error: unknown): boolean {
  // An unreachable server is probed, and its return refreshes every query.
  return (
    failures < 2 &&
    isApiError(error) &&
    (error.status >= 500 || error.status === 429)
  );
}

export function createCache(
  shelf: Shelf,
  onFault: (error: unknown) => void,
): Cache {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Only a real request can tell whether our server is in reach.
      queries: {
        networkMode: 'always',
        retry: isWorthRetrying,
        staleTime: 30 * SECOND_MS,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
  const queries = queryClient.getQueryCache();
  let persistence: Persistence | undefined;

  /**
   * React Query restarts a fetch only for data that is on screen. Any other
   * fetch under way would bring the old state and call it fresh.
   */
  function repeatUnstoppableFetches(filters: QueryFilters): void {
    const fetching = queries.findAll({ ...filters, fetchStatus: 'fetching' });
    for (const query of fetching) {
      if (query.state.data === undefined || !query.isActive()) {
        query.promise?.then(
          () =>
            queryClient.invalidateQueries({
              queryKey: query.queryKey,
              exact: true,
              refetchType: 'all',
            }),
          () => undefined,
        );
      }
    }
  }

  return {
    queryClient,
    keepOffline: (key, abridge) =>
      queryClient.setQueryDefaults(key, {
        ...keptOffline,
        meta: { ...keptOffline.meta, abridge },
      }),
    invalidate(topics) {
      const filters: QueryFilters = {
        predicate: ({ queryKey }) =>
          topics?.includes(queryKey[0] as Topic) ?? true,
      };
      repeatUnstoppableFetches(filters);
      queryClient.invalidateQueries(filters).catch(onFault);
    },
    open(account) {
      queryClient.clear();
      const prefix = `${account} query `;
      persistence = persistQueries(queryClient, shelf, prefix, onFault);
      return persistence.restore();
    },
    flush: async () => persistence?.flush(),
    forget() {
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.resetQueries().catch(onFault);
    },
    close() {
      persistence?.stop();
      persistence = undefined;
      queryClient.clear();
    },
  };
}

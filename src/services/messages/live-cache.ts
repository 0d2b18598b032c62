import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

const COALESCE_MS = 100;

export interface LiveCache {
  find(keyPrefix: QueryKey): Query[];
  /** Changes what a query holds without calling it fresh. */
  amend<Data>(query: Query, change: (data: Data) => Data): void;
  /** Fetches again soon, after any fetch under way, which may hold older news. */
  refresh(query: Query): void;
}

export function createLiveCache(queryClient: QueryClient): LiveCache {
  const due = new Set<Query>();
  return {
    find: queryKey => queryClient.getQueryCache().findAll({ queryKey }),
    amend<Data>(query: Query, change: (data: Data) => Data) {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      const changed = data === undefined ? data : change(data as Data);
      if (changed !== data) {
        query.setData(changed, { manual: true, updatedAt: dataUpdatedAt });
        if (isInvalidated) {
          query.invalidate();
        }
      }
    },
    refresh(query) {
      if (due.has(query)) {
        return;
      }
      due.add(query);
      const invalidate = (): Promise<void> => {
        due.delete(query);
        const { queryKey } = query;
        return queryClient.invalidateQueries({ queryKey, exact: true });
      };
      setTimeout(() => {
        const isFetching = query.state.fetchStatus === 'fetching';
        Promise.resolve(isFetching && query.promise).then(
          invalidate,
          invalidate,
        );
      }, COALESCE_MS);
    },
  };
}

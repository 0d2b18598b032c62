import type { Page } from '../../../../core/contract/route';

/** The part of a TanStack query's result that the kit reads. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error?: unknown;
  /** Waiting for a connection. */
  isPaused?: boolean;
  refetch?: () => unknown;
}

type Rows<Item> =
  | readonly Item[]
  | Pick<Page<Item>, 'items'>
  | { pages: readonly Pick<Page<Item>, 'items'>[] };

export interface ListQuery<Item> extends QueryLike<Rows<Item>> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: (options?: { cancelRefetch: boolean }) => unknown;
}

export function rowsOf<Item>(data: Rows<Item> | undefined): readonly Item[] {
  if (!data) {
    return [];
  }
  if ('pages' in data) {
    return data.pages.flatMap(page => page.items);
  }
  return 'items' in data ? data.items : data;
}

export function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

/** After a failure only a press asks again, or scrolling would hammer the server. */
export function loadMore(query: ListQuery<unknown>): void {
  if (!query.hasNextPage || query.isFetchingNextPage || query.error) {
    return;
  }
  const ask = (): unknown => query.fetchNextPage?.({ cancelRefetch: false });
  const asked = ask();
  // That only joins a refresh under way, and a list reports its end just once.
  if (query.isFetching) {
    Promise.resolve(asked).then(ask);
  }
}

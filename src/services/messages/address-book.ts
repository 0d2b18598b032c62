import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import {
  threadsRoutes as routes,
  type Crew,
  type Recipient,
} from '../../../core/contract/threads.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { readEveryPage } from '../api/every-page';
import type { DataLayer } from '../data-layer/create-data-layer';
import type { Fetched } from './threads';

const PEOPLE = ['users', 'address book'];
const CREWS = ['shifts', 'address book'];

/** Whom this person may write to, kept on the device for when there is no signal. */
export interface AddressBook {
  people: Fetched<Recipient[]>;
  crews: Fetched<Crew[]>;
  /** A large company's people take several requests, so they are not fetched at every connection. */
  stockPeople(): Promise<void>;
}

export function createAddressBook({ client, cache }: DataLayer): AddressBook {
  const { queryClient } = cache;

  function kept<Item>(
    queryKey: string[],
    readPage: (query: Paging) => Promise<Page<Item>>,
  ): Fetched<Item[]> {
    cache.keepOffline(queryKey);
    return { queryKey, queryFn: () => readEveryPage(readPage) };
  }

  const people = kept(PEOPLE, query =>
    client.call(routes.listRecipients, { query }),
  );
  return {
    people,
    crews: kept(CREWS, query => client.call(routes.listCrews, { query })),
    async stockPeople() {
      const stockedAt = queryClient.getQueryState(PEOPLE)?.dataUpdatedAt ?? 0;
      if (Math.abs(Date.now() - stockedAt) > HOUR_MS) {
        await queryClient.prefetchQuery({ ...people, staleTime: 0 });
      }
    },
  };
}

import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
} from '@tanstack/react-query';
import type {
  Customer,
  peopleRoutes,
  User,
} from '../../../../core/contract/people.contract';
import type { Page, QueryOf } from '../../../../core/contract/route';
import { isRefusal } from '../../../services/api/api-error';
import { itemsOf } from '../../../services/api/builders';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import { queryClient } from '../../../services/cache';
import type { ListQuery, QueryLike } from '../../../shared/components/list';

export function usePeople(
  query: QueryOf<typeof peopleRoutes.listUsers>,
): ListQuery<User> {
  return useInfiniteQuery(peopleApi.users({ query }));
}

export function usePerson(id: string): QueryLike<User> {
  return useQuery(peopleApi.user({ params: { id } }));
}

/** Falls back on the directory's copy, so that someone can be phoned with no data signal. */
export function usePersonAtHand(id: string): QueryLike<User> {
  const query = usePerson(id);
  const listed = (): User | undefined =>
    queryClient
      .getQueriesData<InfiniteData<Page<User>>>({
        queryKey: peopleApi.users.key,
      })
      .flatMap(([, data]) => itemsOf(data))
      .find(person => person.id === id);
  return {
    ...query,
    data: isRefusal(query.error) ? undefined : (query.data ?? listed()),
  };
}

export function useCustomers(
  query: QueryOf<typeof peopleRoutes.listCustomers>,
): ListQuery<Customer> {
  return useInfiniteQuery(peopleApi.customers({ query }));
}

export function useCustomer(id: string): QueryLike<Customer> {
  return useQuery(peopleApi.customer({ params: { id } }));
}

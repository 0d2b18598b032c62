import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type {
  Customer,
  peopleRoutes,
  User,
} from '../../../../core/contract/people.contract';
import type { QueryOf } from '../../../../core/contract/route';
import { peopleApi } from '../../../services/api/endpoints/people.api';
import type { ListQuery, QueryLike } from '../../../shared/components/list';

export function usePeople(
  query: QueryOf<typeof peopleRoutes.listUsers>,
): ListQuery<User> {
  return useInfiniteQuery(peopleApi.users({ query }));
}

export function usePerson(id: string): QueryLike<User> {
  return useQuery(peopleApi.user({ params: { id } }));
}

export function useCustomers(
  query: QueryOf<typeof peopleRoutes.listCustomers>,
): ListQuery<Customer> {
  return useInfiniteQuery(peopleApi.customers({ query }));
}

export function useCustomer(id: string): QueryLike<Customer> {
  return useQuery(peopleApi.customer({ params: { id } }));
}

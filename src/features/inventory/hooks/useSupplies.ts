import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  suppliesRoutes,
  SupplyItem,
  SupplyRequest,
} from '../../../../core/contract/supplies.contract';
import {
  catalogueQuery,
  suppliesApi,
} from '../../../services/api/endpoints/supplies.api';
import { useMe } from '../../../services/session';
import type { ListQuery, QueryLike } from '../../../shared/components/list';

/** One more than a badge can show. */
const MOST_COUNTED = '100';

export function useCatalogue(): QueryLike<SupplyItem[]> {
  return useQuery({ ...catalogueQuery, enabled: useMe().role !== 'client' });
}

export function useSupplyItems(
  query: QueryOf<typeof suppliesRoutes.listSupplyItems>,
): ListQuery<SupplyItem> {
  return useInfiniteQuery(suppliesApi.items({ query }));
}

export function useRequests(
  query: QueryOf<typeof suppliesRoutes.listSupplyRequests>,
  enabled = true,
): ListQuery<SupplyRequest> {
  return useInfiniteQuery({ ...suppliesApi.requests({ query }), enabled });
}

export function useRequest(id: string): QueryLike<SupplyRequest> {
  return useQuery(suppliesApi.request({ params: { id } }));
}

export function usePendingCount(): number {
  const { data } = useInfiniteQuery({
    ...suppliesApi.requests({
      query: { status: 'pending', limit: MOST_COUNTED },
    }),
    enabled: useMe().role === 'manager',
  });
  return data?.pages[0]?.items.length ?? 0;
}

import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  SiteHistory,
  Visit,
  VisitListing,
  visitsRoutes,
} from '../../../../core/contract/visits.contract';
import { MINUTE_MS } from '../../../../core/rules/durations';
import { visitsApi } from '../../../services/api/endpoints/visits.api';
import { useFrames } from '../../../services/realtime';
import {
  rowsOf,
  type ListQuery,
  type QueryLike,
} from '../../../shared/components/list';
import { byUrgency } from '../standing';

export function useBoard(): {
  query: ListQuery<VisitListing>;
  visits: VisitListing[];
} {
  // The board also follows the schedule and the clock: a shift is added, or becomes missed.
  const query = useQuery({
    ...visitsApi.board({ query: {} }),
    refetchInterval: MINUTE_MS,
  });
  useFrames('changed', ({ topics }) => {
    if (topics.includes('shifts')) {
      query.refetch();
    }
  });
  const visits = useMemo(() => byUrgency(rowsOf(query.data)), [query.data]);
  return { query, visits };
}

export function useVisits(
  query: QueryOf<typeof visitsRoutes.listVisits>,
): ListQuery<VisitListing> {
  return useInfiniteQuery(visitsApi.list({ query }));
}

export function useVisit(id: string): QueryLike<Visit> {
  return useQuery(visitsApi.one({ params: { id } }));
}

export function useSiteHistory(
  id: string,
  query: QueryOf<typeof visitsRoutes.getSiteHistory>,
): QueryLike<SiteHistory> {
  return useQuery(visitsApi.siteHistory({ params: { id }, query }));
}

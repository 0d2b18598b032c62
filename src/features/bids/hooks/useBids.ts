import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type {
  Bid,
  bidsRoutes,
  Prospect,
  Walkthrough,
} from '../../../../core/contract/bids.contract';
import type { QueryOf } from '../../../../core/contract/route';
import { bidsApi } from '../../../services/api/endpoints/bids.api';
import type { ListQuery, QueryLike } from '../../../shared/components/list';
import { loadMore } from '../../../shared/components/list/query-like';

export function useProspects(
  query: QueryOf<typeof bidsRoutes.listProspects>,
): ListQuery<Prospect> {
  return useInfiniteQuery(bidsApi.prospects({ query }));
}

export function useProspect(id: string): QueryLike<Prospect> {
  return useQuery(bidsApi.prospect({ params: { id } }));
}

/** Not kept, nor is a bid: a form that opened on an old copy would save it over a colleague's change. */
export function useWalkthrough(id: string): QueryLike<Walkthrough> {
  return useQuery({ ...bidsApi.walkthrough({ params: { id } }), gcTime: 0 });
}

export function useBid(id: string): QueryLike<Bid> {
  return useQuery({ ...bidsApi.bid({ params: { id } }), gcTime: 0 });
}

/** A prospect has few of either, so every page is loaded. */
export function useProspectHistory(prospectId: string): {
  walkthroughs: ListQuery<Walkthrough>;
  bids: ListQuery<Bid>;
} {
  const query = { prospectId };
  const walkthroughs = useInfiniteQuery(bidsApi.walkthroughs({ query }));
  const bids = useInfiniteQuery(bidsApi.bids({ query }));
  useEffect(() => [walkthroughs, bids].forEach(loadMore), [walkthroughs, bids]);
  return { walkthroughs, bids };
}

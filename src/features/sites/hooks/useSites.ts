import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  Site,
  SiteListing,
  sitesRoutes,
} from '../../../../core/contract/sites.contract';
import { sitesApi } from '../../../services/api/endpoints/sites.api';
import type { ListQuery, QueryLike } from '../../../shared/components/list';

export function useSites(
  query: QueryOf<typeof sitesRoutes.listSites>,
): ListQuery<Site | SiteListing> {
  return useInfiniteQuery(sitesApi.list({ query }));
}

export function useSite(id: string): QueryLike<Site | SiteListing> {
  return useQuery(sitesApi.one({ params: { id } }));
}

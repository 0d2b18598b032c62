import { useInfiniteQuery } from '@tanstack/react-query';
import type { SearchHit } from '../../../../core/contract/messages.contract';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import type { ListQuery } from '../../../shared/components/list';

export function useMessageSearch(search: string): ListQuery<SearchHit> {
  return useInfiniteQuery({
    ...messagesApi.search({ query: { search } }),
    enabled: search !== '',
    // A new message announces no change of topic, so no result stays fresh.
    staleTime: 0,
  });
}

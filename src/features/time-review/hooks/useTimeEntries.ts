import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page, QueryOf } from '../../../../core/contract/route';
import type {
  timeclockRoutes,
  TimeEntry,
} from '../../../../core/contract/timeclock.contract';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';

export function useTimeEntries(
  query: QueryOf<typeof timeclockRoutes.listTimeEntries>,
): UseInfiniteQueryResult<InfiniteData<Page<TimeEntry>>> {
  return useInfiniteQuery(timeReviewApi.entries({ query }));
}

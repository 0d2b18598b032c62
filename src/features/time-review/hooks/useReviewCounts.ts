import { useQuery } from '@tanstack/react-query';
import type { ReviewCounts } from '../../../../core/contract/time-review.contract';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';

export interface WhoAndWhere {
  userId?: string;
  siteId?: string;
}

export function useReviewCounts({ userId, siteId }: WhoAndWhere = {}):
  ReviewCounts | undefined {
  return useQuery(timeReviewApi.counts({ query: { userId, siteId } })).data;
}

export function useReviewTotal(): number {
  return useReviewCounts()?.total ?? 0;
}

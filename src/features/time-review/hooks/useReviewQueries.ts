import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  EntryTotals,
  ExpectedShift,
  ManagerToday,
  ReviewItem,
  TimeEntryDetail,
  timeReviewRoutes,
} from '../../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../../core/contract/timeclock.contract';
import { MINUTE_MS } from '../../../../core/rules/durations';
import { itemsOf } from '../../../services/api';
import { timeReviewApi } from '../../../services/api/endpoints/time-review.api';
import { timesheetsApi } from '../../../services/api/endpoints/timesheets.api';
import type { ListQuery, QueryLike } from '../../../shared/components/list';
import type { DateRange } from '../../../shared/components/pickers';

type Routes = typeof timeReviewRoutes;

export type EntryFilter = QueryOf<Routes['getEntryTotals']>;

export function useTimeEntries(query: EntryFilter): ListQuery<TimeEntry> {
  return useInfiniteQuery(timeReviewApi.entries({ query }));
}

export function useOnSite(): ListQuery<TimeEntry> {
  return useInfiniteQuery(timeReviewApi.onSite({ query: {} }));
}

export function useEntryTotals(query: EntryFilter): EntryTotals | undefined {
  return useQuery(timeReviewApi.totals({ query })).data;
}

export function useTimeEntry(id: string): QueryLike<TimeEntryDetail> {
  return useQuery(timeReviewApi.entry({ params: { id } }));
}

export function useReviewQueue(
  query: QueryOf<Routes['listReviewQueue']>,
): ListQuery<ReviewItem> {
  return useInfiniteQuery(timeReviewApi.queue({ query }));
}

export function useLastPayPeriod(): DateRange | undefined {
  const periods = useInfiniteQuery(timesheetsApi.periods({ query: {} })).data;
  const last = itemsOf(periods).find(({ status }) => status === 'locked');
  return last && { from: last.from, to: last.to };
}

/** Someone becomes late by doing nothing, so no event says when to ask again. */
export function useManagerToday(): QueryLike<ManagerToday> {
  return useQuery({ ...timeReviewApi.today(), refetchInterval: MINUTE_MS });
}

export function useAbsences(): ListQuery<ExpectedShift> {
  return useInfiniteQuery({
    ...timeReviewApi.absences({ query: {} }),
    refetchInterval: MINUTE_MS,
  });
}

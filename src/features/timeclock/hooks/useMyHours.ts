import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../../core/contract/route';
import type { TimeEvent } from '../../../../core/contract/time-review.contract';
import type {
  TimeClaim,
  TimeEntry,
} from '../../../../core/contract/timeclock.contract';
import type { Timesheet } from '../../../../core/contract/timesheets.contract';
import { addDays } from '../../../../core/rules/dates';
import { hoursApi } from '../../../services/api/endpoints/hours.api';
import { useMe } from '../../../services/session';
import type { ListQuery } from '../../../shared/components/list';

function useWeekFilter(from: string): Record<'from' | 'to' | 'userId', string> {
  return { from, to: addDays(from, 6), userId: useMe().id };
}

/** One page holds any week: 200 entries would be 28 a day. */
export function useMyEntries(week: string): UseQueryResult<Page<TimeEntry>> {
  const query = { ...useWeekFilter(week), limit: '200' };
  return useQuery(hoursApi.entries({ query }));
}

export function useMySheet(week: string): Timesheet | undefined {
  return useQuery(hoursApi.sheet({ query: useWeekFilter(week) })).data
    ?.items[0];
}

export function useMyChanges(): ListQuery<TimeEvent> {
  return useInfiniteQuery(hoursApi.changes({ query: {} }));
}

export function useMyClaims(): ListQuery<TimeClaim> {
  return useInfiniteQuery(hoursApi.claims({ query: { userId: useMe().id } }));
}

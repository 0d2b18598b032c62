import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueryOf } from '../../../../core/contract/route';
import type {
  EmployeeWeek,
  FreeCleaner,
  scheduleRoutes,
  ShiftCount,
  ShiftDetail,
  WorkdayShift,
} from '../../../../core/contract/schedule.contract';
import type { TemplateListing } from '../../../../core/contract/templates.contract';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import type { ListQuery, QueryLike } from '../../../shared/components/list';

export function useShifts(
  query: QueryOf<typeof scheduleRoutes.listShifts>,
): ListQuery<WorkdayShift> {
  return useInfiniteQuery(scheduleApi.list({ query }));
}

export function useWeekGrid(
  query: QueryOf<typeof scheduleRoutes.getWeekGrid>,
): ListQuery<EmployeeWeek> {
  return useInfiniteQuery(scheduleApi.week({ query }));
}

export function useShift(id: string): QueryLike<ShiftDetail> {
  return useQuery(scheduleApi.one({ params: { id } }));
}

/** A form reads its values once, so it must not open on a copy kept from before the last save. */
export function useShiftToEdit(id: string): QueryLike<ShiftDetail> {
  const query = useQuery({
    ...scheduleApi.one({ params: { id } }),
    refetchOnMount: 'always',
  });
  return query.isFetchedAfterMount
    ? query
    : { data: undefined, isPaused: query.isPaused };
}

export function useFreeCleaners(
  id: string,
  search: string,
): ListQuery<FreeCleaner> {
  return useInfiniteQuery(
    scheduleApi.freeCleaners({ params: { id }, query: { search } }),
  );
}

export function useFutureShiftCount(id: string): QueryLike<ShiftCount> {
  return useQuery(scheduleApi.futureCount({ params: { id } }));
}

export function useSiteTemplates(
  siteId: string,
  search: string,
): ListQuery<TemplateListing> {
  return useInfiniteQuery(scheduleApi.templates({ query: { siteId, search } }));
}

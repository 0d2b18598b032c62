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

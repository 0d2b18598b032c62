import { useInfiniteQuery } from '@tanstack/react-query';
import type { WorkdayShift } from '../../../../core/contract/schedule.contract';
import { scheduleApi } from '../../../services/api/endpoints/schedule.api';
import type { ListQuery } from '../../../shared/components/list';

/** The key holds no date, so the copy on the device serves any later day with no network. */
export function useMyShifts(): ListQuery<WorkdayShift> {
  return useInfiniteQuery(scheduleApi.mine({ query: {} }));
}

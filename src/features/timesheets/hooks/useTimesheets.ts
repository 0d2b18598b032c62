import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../../core/contract/route';
import type { TravelOffer } from '../../../../core/contract/time-review.contract';
import type {
  LockReadiness,
  OvertimeWarning,
  PayPeriod,
  SiteHours,
  Timesheet,
  TimesheetDetail,
  TimesheetTotals,
} from '../../../../core/contract/timesheets.contract';
import type { PayRange } from '../../../../core/rules/hours/pay-ranges';
import { timesheetsApi } from '../../../services/api/endpoints/timesheets.api';

export type Paged<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

export function useSheets(range: PayRange, search: string): Paged<Timesheet> {
  return useInfiniteQuery(
    timesheetsApi.sheets({ query: { ...range, search } }),
  );
}

export function useSheet(
  id: string,
  query: PayRange,
): UseQueryResult<TimesheetDetail> {
  return useQuery(timesheetsApi.sheet({ params: { id }, query }));
}

export function useTotals(query: PayRange): UseQueryResult<TimesheetTotals> {
  return useQuery(timesheetsApi.totals({ query }));
}

export function useSiteHours(query: PayRange): Paged<SiteHours> {
  return useInfiniteQuery(timesheetsApi.sites({ query }));
}

export function useOvertimeWarnings(): Paged<OvertimeWarning> {
  return useInfiniteQuery(timesheetsApi.overtime({ query: {} }));
}

export function useTravelOffers(query: PayRange): Paged<TravelOffer> {
  return useInfiniteQuery(timesheetsApi.travel({ query }));
}

export function usePayPeriods(): Paged<PayPeriod> {
  return useInfiniteQuery(timesheetsApi.periods({ query: {} }));
}

export function useReadiness(query: PayRange): UseQueryResult<LockReadiness> {
  return useQuery(timesheetsApi.readiness({ query }));
}

import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page, QueryOf } from '../../../../core/contract/route';
import type {
  ServiceLog,
  serviceLogsRoutes,
  ServiceSummary,
} from '../../../../core/contract/service-logs.contract';
import {
  logWrites,
  serviceLogsApi,
} from '../../../services/api/endpoints/service-logs.api';

export type LogFilter = QueryOf<typeof serviceLogsRoutes.listServiceLogs>;

export function useLogs(
  query: LogFilter,
): UseInfiniteQueryResult<InfiniteData<Page<ServiceLog>>> {
  return useInfiniteQuery(serviceLogsApi.list({ query }));
}

export function useLog(id: string): UseQueryResult<ServiceLog> {
  return useQuery(serviceLogsApi.one({ params: { id } }));
}

export function useServiceSummary(): ServiceSummary | undefined {
  return useQuery(serviceLogsApi.summary()).data;
}

export const useUnsentLogs = logWrites.useItems;

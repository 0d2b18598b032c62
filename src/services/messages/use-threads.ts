import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../core/contract/route';
import type {
  Thread,
  ThreadCounts,
  ThreadFilter,
} from '../../../core/contract/threads.contract';
import { messaging } from './messaging';

const { threads } = messaging;
const NONE: ThreadCounts = { unread: 0, waiting: 0 };

export function useThreads(
  filter?: ThreadFilter,
  { enabled = true } = {},
): UseInfiniteQueryResult<InfiniteData<Page<Thread>>> {
  return useInfiniteQuery({ ...threads.list(filter), enabled });
}

/** Starts from the list's copy, so that a thread opens at once, and offline. */
export function useThread(id: string): UseQueryResult<Thread> {
  return useQuery({
    ...threads.one(id),
    initialData: () => threads.held(id),
    initialDataUpdatedAt: 0,
  });
}

export function useThreadCounts(): ThreadCounts {
  return useQuery(threads.counts).data ?? NONE;
}

export function useUnreadTotal(): number {
  return useThreadCounts().unread;
}

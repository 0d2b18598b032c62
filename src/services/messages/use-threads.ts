import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../../../core/contract/route';
import type {
  Crew,
  Recipient,
  Thread,
  ThreadCounts,
  ThreadFilter,
} from '../../../core/contract/threads.contract';
import { isRefusal } from '../api/api-error';
import { useMe } from '../session';
import { messaging } from './messaging';
import { isStandIn } from './stand-ins';

const { threads } = messaging;
const NONE: ThreadCounts = { unread: 0, waiting: 0 };

export function useThreads(
  filter?: ThreadFilter,
): UseInfiniteQueryResult<InfiniteData<Page<Thread>>> {
  return useInfiniteQuery(threads.list(filter));
}

interface ThreadQuery {
  data: Thread | undefined;
  error: Error | null;
  refetch(): unknown;
}

/**
 * Starts from the list's copy, so that a thread opens at once, and offline.
 * Given a stand-in's id, it gives the stand-in until the real thread is known.
 */
export function useThread(askedId: string): ThreadQuery {
  const isAskedByAddress = isStandIn({ id: askedId });
  const start = useQuery({
    ...threads.startFor(askedId),
    enabled: isAskedByAddress,
    gcTime: 0,
  });
  const id = isAskedByAddress
    ? (start.data ?? threads.heldFor(askedId)?.id ?? askedId)
    : askedId;
  const { data, error, refetch } = useQuery({
    ...threads.one(id),
    enabled: !isStandIn({ id }),
    initialData: () => threads.held(id),
    initialDataUpdatedAt: 0,
  });
  if (!isStandIn({ id })) {
    return { data, error, refetch };
  }
  if (!data || !isRefusal(start.error)) {
    return { data, error: start.error, refetch: start.refetch };
  }
  // It stays on screen, since it may hold messages that were not sent.
  const closure =
    start.error.code === 'needs_manager' ? 'needs_manager' : 'nobody_else_here';
  return { data: { ...data, closure }, error: null, refetch: start.refetch };
}

export function useAddressBook(): { people?: Recipient[]; crews?: Crew[] } {
  const { people, crews } = messaging.addressBook;
  return {
    people: useQuery({ ...people, enabled: false }).data,
    crews: useQuery({ ...crews, enabled: false }).data,
  };
}

/** Keeps a cleaner's crews in the address book as their shifts change. */
export function useCrewsAtHand(): void {
  const enabled = useMe().role === 'staff';
  useQuery({ ...messaging.addressBook.crews, enabled });
}

export function useThreadCounts(): ThreadCounts {
  return useQuery(threads.counts).data ?? NONE;
}

export function useUnreadTotal(): number {
  return useThreadCounts().unread;
}

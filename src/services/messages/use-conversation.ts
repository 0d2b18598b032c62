import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import type { Message } from '../../../core/contract/messages.contract';
import { isRefusal } from '../api/api-error';
import { dataLayer } from '../data-layer/data-layer';
import { useMe } from '../session';
import { messaging } from './messaging';
import type { QueuedMessage } from './sending';
import {
  queuedAcknowledgementOf,
  queuedIn,
  shownMessages,
  type ShownMessage,
} from './shown-messages';
import { isStandIn, type Addressed } from './stand-ins';
import { endOf, firstSeqOf } from './transcript';

const { conversations, typists } = messaging;
const { subscribe: onOutboxChange } = dataLayer.outbox.items;

export interface Conversation {
  messages: readonly ShownMessage[];
  isLoading: boolean;
  /** The server has been asked since this opened, whatever came of it. */
  isCaughtUp: boolean;
  /** Set only when there is nothing to show. */
  error: Error | null;
  refetch(): Promise<unknown>;
  hasOlder: boolean;
  /** Why the last attempt to load more came to nothing. */
  loadFailure: Error | null;
  /** Neither rejects: after a failure there is still more, to be asked for again. */
  loadOlder(): Promise<void>;
  hasNewer: boolean;
  loadNewer(): Promise<void>;
}

function useQueuedMessages(): readonly QueuedMessage[] {
  return useSyncExternalStore(onOutboxChange, messaging.queuedMessages);
}

export function useConversation(
  { id: threadId, address }: Addressed,
  aroundSeq?: number,
): Conversation {
  const me = useMe();
  const place = { threadId, aroundSeq };
  const query = useQuery({
    ...conversations.options(place),
    enabled: !isStandIn({ id: threadId }),
  });
  const queued = useQueuedMessages();
  const acknowledgements = useSyncExternalStore(
    onOutboxChange,
    messaging.queuedAcknowledgements,
  );
  const extension = useMutation({
    mutationFn: (direction: 'older' | 'newer') =>
      conversations.extend(place, direction),
  });
  useEffect(() => () => conversations.trim(threadId), [threadId]);

  const held = isRefusal(query.error) ? undefined : query.data;
  const hasNewer = Boolean(aroundSeq && held && endOf(held) < held.lastSeq);
  const stored = held?.messages;
  const messages = useMemo(() => {
    const waiting = hasNewer ? [] : queuedIn({ id: threadId, address }, queued);
    return shownMessages(stored ?? [], waiting, acknowledgements, me);
  }, [stored, queued, acknowledgements, hasNewer, threadId, address, me]);

  // Scrolling asks many times before the next render.
  const isExtending = useRef(false);
  const load = async (direction: 'older' | 'newer'): Promise<void> => {
    if (!isExtending.current) {
      isExtending.current = true;
      await extension.mutateAsync(direction).catch(() => undefined);
      isExtending.current = false;
    }
  };
  return {
    messages,
    isLoading: query.isPending,
    isCaughtUp: query.isFetchedAfterMount && !query.isFetching,
    error: messages.length === 0 && !held ? query.error : null,
    refetch: query.refetch,
    hasOlder: held !== undefined && firstSeqOf(held) > 1,
    loadFailure: extension.error,
    loadOlder: () => load('older'),
    hasNewer,
    loadNewer: () => load('newer'),
  };
}

/** A message of this thread that is still on the device: one that failed, or else the last. */
export function useLastUnsent(thread: Addressed): ShownMessage | undefined {
  const own = queuedIn(thread, useQueuedMessages());
  const unsent = shownMessages([], own, [], useMe());
  return unsent.find(({ failure }) => failure) ?? unsent.at(-1);
}

export function useHasUnsent(): (thread: Addressed) => boolean {
  const queued = useQueuedMessages();
  return thread => queuedIn(thread, queued).length > 0;
}

/** The names of those typing in a thread. */
export function useTyping(threadId: string): string[] {
  return useSyncExternalStore(typists.subscribe, typists.get)
    .filter(typist => typist.threadId === threadId)
    .map(({ name }) => name);
}

export function usePendingNotices(siteId?: string): Message[] {
  const enabled = useMe().role === 'staff';
  const { data } = useQuery({ ...messaging.pendingNotices, enabled });
  const given = useSyncExternalStore(
    onOutboxChange,
    messaging.queuedAcknowledgements,
  );
  return useMemo(
    () =>
      (data?.items ?? [])
        .filter(notice => !siteId || notice.siteId === siteId)
        .map(({ message }) => message)
        .filter(message => !queuedAcknowledgementOf(message, given)),
    [data, given, siteId],
  );
}

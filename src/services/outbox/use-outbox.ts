import { useMemo, useSyncExternalStore } from 'react';
import type { Route } from '../../../core/contract/route';
import { dataLayer } from '../data-layer/data-layer';
import { isWaiting, type OutboxItem } from './outbox-item';
import {
  createQueuedWrite,
  selectKind,
  type QueuedWrite,
  type QueuedWriteDefinition,
} from './queued-write';

const { items, progress, retry, discard } = dataLayer.outbox;

export const outbox = { retry, discard, sendNow: dataLayer.reconnect };

/** Declares a write that works offline. Call it once, at module level. */
export function defineQueuedWrite<R extends Route, Display>(
  definition: QueuedWriteDefinition<R, Display>,
): QueuedWrite<R, Display> & { useItems: QueuedWrite<R, Display>['getItems'] } {
  const write = createQueuedWrite(dataLayer.outbox, definition);
  return {
    ...write,
    useItems: () => useSyncExternalStore(items.subscribe, write.getItems),
  };
}

/** Waiting and refused items, oldest first. */
export function useOutboxItems(kind?: string): readonly OutboxItem[] {
  const getItems = useMemo(() => selectKind(dataLayer.outbox, kind), [kind]);
  return useSyncExternalStore(items.subscribe, getItems);
}

/** Draws again only when the number changes. */
export function useOutboxCount(counts: (item: OutboxItem) => boolean): number {
  return useSyncExternalStore(
    items.subscribe,
    () => items.get().filter(counts).length,
  );
}

/** While signed out, it counts those of the last person to sign in. */
export function useWaitingCount(): number {
  return useOutboxCount(isWaiting);
}

export function useUploadProgress(itemId: string): number | undefined {
  return useSyncExternalStore(progress.subscribe, () => progress.get()[itemId]);
}

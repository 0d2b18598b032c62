import type { Method } from '../../../core/contract/route';
import type { Topic } from '../../../core/contract/socket';
import type { ApiError, Failure } from '../api/api-error';
import type { KeptPhoto } from '../storage/photo-store';

export const ITEM_VERSION = 1;

/**
 * The stored format. An item holds all that sending it takes, because it may
 * outlive the release that wrote it. Later releases must still read this one.
 */
export interface OutboxItem<Body = unknown, Display = unknown> {
  version: typeof ITEM_VERSION;
  id: string;
  kind: string;
  /** Items of one lane are sent one at a time, in `order`. */
  lane: string;
  /** Rises even when the device's clock is set back. */
  order: number;
  createdAt: number;
  method: Method;
  url: string;
  body: Body;
  /** Items of other lanes that must be answered first. */
  after: string[];
  /** Uploaded first, and deleted from the device afterwards. */
  photos: KeptPhoto[];
  /** What is stale once the server has answered. */
  topics: Topic[];
  /** What a screen needs to show the item while it waits. */
  display: Display;
  /** Each attempt adds `sentAt` and `queued` to the body. */
  stampsAttempts: boolean;
  /** The server takes it even from someone who has been deactivated. */
  admitsDeactivated: boolean;
  refusal: Failure | null;
}

export type NewItem = Omit<
  OutboxItem,
  'version' | 'order' | 'createdAt' | 'refusal'
>;

export type Outcome<Reply = unknown> =
  | { status: 'sent'; reply: Reply }
  | { status: 'refused'; error: ApiError }
  | { status: 'waiting' };

export interface KindHooks<Item = OutboxItem, Reply = unknown> {
  /** Another way to send. It resolves with the reply or throws an `ApiError`. */
  deliver?(item: Item, overHttp: () => Promise<Reply>): Promise<Reply>;
  /** Folds the reply into the query cache. Runs in every tab, before the item leaves. */
  onSent?(reply: Reply, item: Item): unknown;
}

export function isWaiting(item: OutboxItem): boolean {
  return item.refusal === null;
}

/** The first waiting item of each lane, unless it depends on one that still waits. */
export function nextInLanes(
  items: readonly OutboxItem[],
): Map<string, OutboxItem> {
  const waiting = items.filter(isWaiting);
  const waitingIds = new Set(waiting.map(item => item.id));
  const seenLanes = new Set<string>();
  const next = new Map<string, OutboxItem>();
  for (const item of waiting) {
    if (
      !seenLanes.has(item.lane) &&
      !item.after.some(id => waitingIds.has(id))
    ) {
      next.set(item.lane, item);
    }
    seenLanes.add(item.lane);
  }
  return next;
}

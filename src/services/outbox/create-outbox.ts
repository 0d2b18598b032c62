import type { Topic } from '../../../core/contract/socket';
import { ApiError, isApiError, isRefusal, signedOut } from '../api/api-error';
import type { ApiRequest } from '../api/transport';
import {
  createObservable,
  type Observable,
} from '../data-layer/primitives/observable';
import type { Timer, Timing } from '../data-layer/primitives/timing';
import type { Tabs } from '../storage/device-parts';
import type { PhotoStore } from '../storage/photo-store';
import type { Shelf } from '../storage/shelf';
import { createCourier, type Courier } from './courier';
import { createLanes, type Lanes } from './lanes';
import { createLedger, type Ledger } from './ledger';
import type { KindHooks, NewItem, OutboxItem, Outcome } from './outbox-item';

export interface OutboxDependencies {
  shelf: Shelf;
  tabs: Tabs;
  photos: PhotoStore;
  timing: Timing;
  isSignedIn(): boolean;
  /** False while offline, gated or signed out. Call `drain` when that changes. */
  maySend(item: OutboxItem): boolean;
  send(request: ApiRequest): Promise<unknown>;
  /** Marks topics stale, and resolves once the cache's changes are on disk. */
  refreshCache(topics: Topic[]): Promise<void>;
  onFault(error: unknown): void;
}

export interface Enqueued<Reply = unknown> {
  id: string;
  /** What came of the first attempt. It never rejects. */
  outcome: Promise<Outcome<Reply>>;
}

export interface Outbox {
  items: Observable<readonly OutboxItem[]>;
  progress: Courier['progress'];
  defineKind(kind: string, hooks: KindHooks): void;
  open(account: string): Promise<void>;
  close(): void;
  /** Resolves once the item is on disk. */
  enqueue(item: NewItem): Promise<Enqueued>;
  retry(id: string): Promise<void>;
  /** Only a refused item can go: a waiting one may already be on the server. */
  discard(id: string): Promise<void>;
  drain(): void;
  hurry(): void;
}

const CHANNEL = 'outbox';
const WAITING: Outcome = { status: 'waiting' };
const NOTHING: readonly OutboxItem[] = [];

interface News {
  account: string;
  sent?: { item: OutboxItem; reply: unknown };
}

export function createOutbox(dependencies: OutboxDependencies): Outbox {
  const { shelf, tabs, photos, timing, isSignedIn, refreshCache, onFault } =
    dependencies;
  const items = createObservable(NOTHING);
  const courier = createCourier(photos);
  const kinds = new Map<string, KindHooks>();
  /** Items on their first attempt. Kept in memory, so none is live after a restart. */
  const live = new Map<
    string,
    { lane: string; outcome: Promise<Outcome>; tell(outcome: Outcome): void }
  >();
  let current: { ledger: Ledger; lanes: Lanes } | null = null;
  let takeOver: Timer | undefined;

  function conclude(id: string, outcome: Outcome): void {
    live.get(id)?.tell(outcome);
    live.delete(id);
  }

  /** For live items that this tab did not get to try. */
  function concludeLane(lane?: string): void {
    for (const [id, entry] of live) {
      if (lane === undefined || entry.lane === lane) {
        const refusal = current?.ledger.find(id)?.refusal;
        conclude(
          id,
          refusal
            ? { status: 'refused', error: new ApiError(refusal) }
            : WAITING,
        );
      }
    }
  }

  async function fold(item: OutboxItem, reply: unknown): Promise<void> {
    try {
      await kinds.get(item.kind)?.onSent?.(reply, item);
    } catch (error) {
      onFault(error);
    }
    await refreshCache(item.topics);
  }

  async function remove(ledger: Ledger, item: OutboxItem): Promise<void> {
    await ledger.remove(item.id);
    await Promise.all(item.photos.map(photos.drop)).catch(onFault);
  }

  async function attempt(ledger: Ledger, item: OutboxItem): Promise<Outcome> {
    const send = async (request: ApiRequest): Promise<unknown> => {
      if (current?.ledger !== ledger) {
        throw signedOut();
      }
      return dependencies.send(request);
    };
    try {
      const reply = await courier.carry(item, {
        send,
        isLive: live.has(item.id),
        deliver: kinds.get(item.kind)?.deliver,
      });
      if (current?.ledger === ledger && isSignedIn()) {
        const news: News = { account: ledger.account, sent: { item, reply } };
        tabs.announce(CHANNEL, news);
        await fold(item, reply);
      }
      await remove(ledger, item);
      return { status: 'sent', reply };
    } catch (error) {
      if (!isRefusal(error)) {
        if (!isApiError(error)) {
          onFault(error);
        }
        return WAITING;
      }
      const { status, code, message, details } = error;
      await ledger.setRefusal(item.id, { status, code, message, details });
      await refreshCache(item.topics);
      return { status: 'refused', error };
    }
  }

  async function hear({ account, sent }: News): Promise<void> {
    const opened = current;
    if (opened?.ledger.account !== account || (sent && !isSignedIn())) {
      return;
    }
    if (sent) {
      conclude(sent.item.id, { status: 'sent', reply: sent.reply });
      return fold(sent.item, sent.reply);
    }
    await opened.ledger.reload();
    // The tab that made an item gets the first try. This one steps in if that tab closes.
    clearTimeout(takeOver);
    takeOver = setTimeout(opened.lanes.drain, 2 * timing.firstRetryMs);
  }

  tabs.listen<News>(CHANNEL, news => hear(news).catch(onFault));

  function close(): void {
    clearTimeout(takeOver);
    concludeLane();
    current?.lanes.stop();
    current = null;
    items.set(NOTHING);
  }

  async function open(account: string): Promise<void> {
    if (current?.ledger.account !== account) {
      close();
      const ledger = createLedger(shelf, account, origin => {
        if (origin === 'here') {
          tabs.announce(CHANNEL, { account } satisfies News);
        }
        items.set(current?.ledger.items() ?? NOTHING);
      });
      const lanes = createLanes({
        ...dependencies,
        ledger,
        onRest: concludeLane,
        async attempt(item) {
          const outcome = await attempt(ledger, item);
          conclude(item.id, outcome);
          return outcome.status !== 'waiting';
        },
      });
      current = { ledger, lanes };
    }
    await current.ledger.reload();
  }

  function goLive({ id, lane }: OutboxItem): void {
    let tell!: (outcome: Outcome) => void;
    const outcome = new Promise<Outcome>(resolve => (tell = resolve));
    live.set(id, { lane, outcome, tell });
  }

  return {
    items,
    progress: courier.progress,
    defineKind: (kind, hooks) => void kinds.set(kind, hooks),
    open,
    close,
    async enqueue(fresh) {
      if (!current || !isSignedIn()) {
        throw signedOut();
      }
      const { ledger, lanes } = current;
      const added = await ledger.add(fresh);
      if (added && lanes.isUpNext(added)) {
        goLive(added);
      }
      lanes.drain();
      const outcome = live.get(fresh.id)?.outcome ?? Promise.resolve(WAITING);
      return { id: fresh.id, outcome };
    },
    async retry(id) {
      await current?.ledger.setRefusal(id, null);
      current?.lanes.hurry();
    },
    async discard(id) {
      const item = current?.ledger.find(id);
      if (current && item?.refusal) {
        await remove(current.ledger, item);
      }
    },
    drain: () => current?.lanes.drain(),
    hurry: () => current?.lanes.hurry(),
  };
}

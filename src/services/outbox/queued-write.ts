import type {
  BodyOf,
  CallOf,
  ReplyOf,
  Route,
} from '../../../core/contract/route';
import type { Topic } from '../../../core/contract/socket';
import { requestOf } from '../api/client';
import { newRecordId } from '../api/record-id';
import type { KeptPhoto } from '../storage/photo-store';
import type { Enqueued, Outbox } from './create-outbox';
import { isWaiting, type KindHooks, type OutboxItem } from './outbox-item';

export interface QueuedWriteDefinition<
  R extends Route,
  Display,
> extends KindHooks<OutboxItem<BodyOf<R>, Display>, ReplyOf<R>> {
  kind: string;
  route: R;
  topics: Topic[];
  /** For punches: each attempt says when it was sent, and whether it had to wait. */
  stampsAttempts?: boolean;
}

export interface Placement<Display> {
  lane: string;
  display: Display;
  /** Ids of items that must be answered first. */
  after?: string[];
  /** Waits for what these lanes hold now, and not for what joins them later. */
  afterLanes?: string[];
  photos?: KeptPhoto[];
}

export interface QueuedWrite<R extends Route, Display> {
  enqueue(
    call: CallOf<R>,
    placement: Placement<Display>,
  ): Promise<Enqueued<ReplyOf<R>>>;
  /** Oldest first. The same array until one of them changes. */
  getItems(): readonly OutboxItem<BodyOf<R>, Display>[];
}

/** Filters the outbox by kind, without disturbing screens when another kind changes. */
export function selectKind(
  outbox: Outbox,
  kind?: string,
): () => readonly OutboxItem[] {
  let source: readonly OutboxItem[] | undefined;
  let selected: readonly OutboxItem[] = [];
  return () => {
    if (source !== outbox.items.get()) {
      source = outbox.items.get();
      const fresh = source.filter(item => !kind || item.kind === kind);
      const isSame =
        fresh.length === selected.length &&
        fresh.every((item, index) => item === selected[index]);
      selected = isSame ? selected : fresh;
    }
    return selected;
  };
}

export function createQueuedWrite<R extends Route, Display>(
  outbox: Outbox,
  definition: QueuedWriteDefinition<R, Display>,
): QueuedWrite<R, Display> {
  const { kind, route, topics, stampsAttempts = false } = definition;
  outbox.defineKind(kind, definition as KindHooks);

  function lastWaitingIn(lane: string): string[] {
    const waiting = outbox.items
      .get()
      .filter(item => item.lane === lane && isWaiting(item));
    return waiting.slice(-1).map(item => item.id);
  }

  return {
    getItems: selectKind(outbox, kind) as QueuedWrite<R, Display>['getItems'],
    enqueue(call, { lane, display, after = [], afterLanes = [], photos = [] }) {
      const { method, url, body } = requestOf(route, call);
      return outbox.enqueue({
        id: (body as { id?: string } | undefined)?.id ?? newRecordId(),
        kind,
        lane,
        method,
        url,
        body,
        after: [...after, ...afterLanes.flatMap(lastWaitingIn)],
        photos,
        topics,
        display,
        stampsAttempts,
        admitsDeactivated: route.admits?.includes('deactivated') ?? false,
      }) as Promise<Enqueued<ReplyOf<R>>>;
    },
  };
}

import type { Me } from '../../../core/contract/people.contract';
import type { Topic } from '../../../core/contract/socket';
import { isWaiting } from '../outbox/outbox-item';
import type { DataLayer } from './create-data-layer';
import type { Unsubscribe } from './primitives/emitter';
import type { Timer } from './primitives/timing';

/** A bulk action sends many `changed` frames, and one refresh answers them all. */
const COALESCE_MS = 100;

function hasScopeChanged(before: Me | null, now: Me | null): boolean {
  return (
    before !== null &&
    before.id === now?.id &&
    (before.role !== now.role || before.customerId !== now.customerId)
  );
}

/** How the parts of the data layer answer one another's changes. */
export function keepInStep({
  session,
  network,
  cache,
  outbox,
  realtime,
  invalidateTopics,
  revokeErasedTokens,
}: DataLayer): Unsubscribe {
  const staleTopics = new Set<Topic>();
  let coalescing: Timer | undefined;
  let previous = session.getState();

  function followSession(): void {
    const before = previous;
    const { status, me } = (previous = session.getState());
    if (status === 'ready') {
      realtime.start();
    } else {
      realtime.stop();
    }
    if (hasScopeChanged(before.me, me)) {
      cache.forget();
    }
    if (status !== before.status || session.partingCredential()) {
      outbox.hurry();
    }
    dropSpentCredential();
  }

  function dropSpentCredential(): void {
    const isStillNeeded = (): boolean =>
      outbox.items
        .get()
        .some(item => isWaiting(item) && item.admitsDeactivated);
    if (session.partingCredential() && !isStillNeeded()) {
      session.dropPartingCredential();
    }
  }

  function followNetwork(): void {
    if (!network.isOffline()) {
      outbox.drain();
      realtime.nudge();
      invalidateTopics();
      revokeErasedTokens();
    }
  }

  function noteStale(topics: Topic[]): void {
    topics.forEach(topic => staleTopics.add(topic));
    coalescing ??= setTimeout(() => {
      coalescing = undefined;
      invalidateTopics([...staleTopics]);
      staleTopics.clear();
    }, COALESCE_MS);
  }

  const subscriptions = [
    session.subscribe(followSession),
    outbox.items.subscribe(dropSpentCredential),
    network.subscribe(followNetwork),
    realtime.subscribe('changed', ({ topics }) => noteStale(topics)),
    realtime.onCatchUp(() => invalidateTopics()),
  ];
  return () => {
    clearTimeout(coalescing);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}

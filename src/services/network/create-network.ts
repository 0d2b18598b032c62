import { MINUTE_MS } from '../../../core/rules/durations';
import type { Unsubscribe } from '../data-layer/primitives/emitter';
import { createObservable } from '../data-layer/primitives/observable';
import {
  backoffMs,
  type Timer,
  type Timing,
} from '../data-layer/primitives/timing';

export const HEALTH_PATH = '/health';

const LONGEST_WAIT_FACTOR = 10;

export interface Network {
  isOffline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
  /** Asks the server now, rather than at the next probe. */
  check(): Promise<void>;
}

export interface NetworkMonitor extends Network {
  report(isReachable: boolean): void;
  stop(): void;
}

/** Offline means that our own server did not answer. Its `probe` must `report`. */
export function createNetwork(
  probe: () => Promise<unknown>,
  timing: Timing,
): NetworkMonitor {
  const offline = createObservable(false);
  let nextProbe: Timer | undefined;
  let failures = 0;
  let lastFailureAt = 0;

  async function check(): Promise<void> {
    await probe().catch(() => undefined);
  }

  function scheduleProbe(): void {
    // The count outlasts a brief recovery, or one request that always fails
    // would be repeated every second.
    failures = Date.now() - lastFailureAt > MINUTE_MS ? 1 : failures + 1;
    lastFailureAt = Date.now();
    nextProbe = setTimeout(
      () => {
        nextProbe = undefined;
        check();
      },
      backoffMs(timing, failures, LONGEST_WAIT_FACTOR),
    );
  }

  function cancelProbe(): void {
    clearTimeout(nextProbe);
    nextProbe = undefined;
  }

  return {
    isOffline: offline.get,
    subscribe: offline.subscribe,
    check,
    report(isReachable) {
      if (isReachable) {
        cancelProbe();
      } else if (!nextProbe) {
        scheduleProbe();
      }
      offline.set(!isReachable);
    },
    stop: cancelProbe,
  };
}

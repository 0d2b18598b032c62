import {
  backoffMs,
  type Timer,
  type Timing,
} from '../data-layer/primitives/timing';
import type { Tabs } from '../storage/device-parts';
import type { Ledger } from './ledger';
import { nextInLanes, type OutboxItem } from './outbox-item';

const LONGEST_WAIT_FACTOR = 60;

interface LaneDependencies {
  ledger: Ledger;
  tabs: Tabs;
  timing: Timing;
  maySend(item: OutboxItem): boolean;
  /** False when the item is still waiting afterwards. */
  attempt(item: OutboxItem): Promise<boolean>;
  /** The lane has stopped, whether or not it is empty. */
  onRest(lane: string): void;
  onFault(error: unknown): void;
}

export interface Lanes {
  /** Whether the item is the next to go in its lane, with nothing to wait for. */
  isUpNext(item: OutboxItem): boolean;
  /** Starts every lane that has something to send and isn't backing off. */
  drain(): void;
  /** Ends every backoff, and drains. */
  hurry(): void;
  stop(): void;
}

/** Lanes run side by side. A lock gives each to one tab at a time. */
export function createLanes({
  ledger,
  tabs,
  timing,
  maySend,
  attempt,
  onRest,
  onFault,
}: LaneDependencies): Lanes {
  const running = new Set<string>();
  const failures = new Map<string, number>();
  const retries = new Map<string, Timer>();
  let isStopped = false;

  function upNext(): Map<string, OutboxItem> {
    return nextInLanes(isStopped ? [] : ledger.items().filter(maySend));
  }

  function endBackoff(lane: string): void {
    clearTimeout(retries.get(lane));
    retries.delete(lane);
  }

  function backOff(lane: string): void {
    const count = (failures.get(lane) ?? 0) + 1;
    const retry = (): void => {
      endBackoff(lane);
      drain();
    };
    failures.set(lane, count);
    retries.set(
      lane,
      setTimeout(retry, backoffMs(timing, count, LONGEST_WAIT_FACTOR)),
    );
  }

  async function sendAll(lane: string): Promise<boolean> {
    await ledger.reload();
    for (let item; (item = upNext().get(lane));) {
      if (!(await attempt(item))) {
        return false;
      }
      failures.delete(lane);
      drain();
    }
    return true;
  }

  async function run(lane: string): Promise<void> {
    running.add(lane);
    const hasFinished = await tabs
      .exclusively(`outbox ${ledger.account} ${lane}`, () => sendAll(lane))
      .catch(onFault);
    running.delete(lane);
    if (!hasFinished && !isStopped) {
      backOff(lane);
    }
    drain();
    if (!running.has(lane)) {
      onRest(lane);
    }
  }

  function drain(): void {
    for (const lane of upNext().keys()) {
      if (!running.has(lane) && !retries.has(lane)) {
        run(lane);
      }
    }
  }

  return {
    isUpNext: item =>
      upNext().get(item.lane) === item && !retries.has(item.lane),
    drain,
    hurry() {
      [...retries.keys()].forEach(endBackoff);
      drain();
    },
    stop() {
      isStopped = true;
      [...retries.keys()].forEach(endBackoff);
    },
  };
}

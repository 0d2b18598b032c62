import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../bench/support/random';
import { MINUTE_MS } from '../../core/rules/durations';
import type { Engine } from '../../server/testing/test-database';
import {
  startFailureSwitch,
  type FailureSwitch,
} from '../support/failure-switch';
import { audit } from './audit';
import { hireCrew } from './crew';
import { startFleet, type Fleet } from './fleet';
import { createJournal } from './journal';
import { readyWorker, WRITES_PER_ROUND, type Worker } from './work-shifts';

const WRITES_PER_PAIR = 2_000;
const FEWEST_PAIRS = 2;
const MOST_PAIRS = 8;
const STUCK_AFTER_MS = MINUTE_MS;

export interface Stage {
  fleet: Fleet;
  wire: FailureSwitch;
  /** Waits for the phones to take in this many more acknowledgements, or to run out of work. */
  untilAnswered(count: number): Promise<void>;
}

export interface Ordeal {
  engine: Engine;
  seed: string;
  /** At least this many are made. */
  writes: number;
  /** They strike in turn, evenly spread over the writes, and each repairs what it broke. */
  faults: ((stage: Stage) => Promise<void>)[];
  onProgress?(acknowledged: number): void;
}

export interface OrdealReport {
  writes: number;
  appKills: number;
  violations: string[];
}

/** A crew works its shifts through the faults, and then the database is audited. */
export async function runOrdeal(ordeal: Ordeal): Promise<OrdealReport> {
  const { seed, faults } = ordeal;
  const pairs = Math.max(
    FEWEST_PAIRS,
    Math.min(MOST_PAIRS, Math.round(ordeal.writes / WRITES_PER_PAIR)),
  );
  const rounds = Math.ceil(ordeal.writes / (2 * pairs * WRITES_PER_ROUND));
  const share = (2 * pairs * rounds * WRITES_PER_ROUND) / (faults.length + 1);
  const journal = createJournal();
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(0, signal);
  const until = async (isMet: () => boolean): Promise<void> => {
    while (!isMet()) {
      await sleep(5, null, { signal });
    }
  };
  const answered = (): number =>
    journal.writes.filter(journal.isAcknowledged).length;

  const fleet = await startFleet(ordeal.engine);
  const wire = await startFailureSwitch(fleet.nextUrl);
  const workers: Worker[] = [];
  let lastAnswered = -1;
  let watchdog: NodeJS.Timeout | undefined;
  let striking: Promise<void> | undefined;
  try {
    const crew = await hireCrew(fleet, pairs);
    for (const cleaner of crew) {
      workers.push(await readyWorker(wire.url, cleaner, journal));
    }
    watchdog = setInterval(() => {
      if (lastAnswered === (lastAnswered = answered())) {
        journal.violations.add('Stuck: a minute went by with nothing stored.');
        stopping.abort();
      }
    }, STUCK_AFTER_MS);

    // The crew may not run ahead of the faults, so that each one strikes under load.
    let allowed = 0;
    const untilAnswered = (count: number): Promise<void> => {
      const goal = answered() + count;
      return until(() => answered() >= Math.min(goal, journal.writes.length));
    };
    striking = (async () => {
      for (const [at, strike] of faults.entries()) {
        allowed = (at + 2) * share;
        await until(() => journal.writes.length >= (at + 1) * share);
        await strike({ fleet, wire, untilAnswered });
        ordeal.onProgress?.(answered());
      }
      allowed = Infinity;
    })();
    const working = workers.map((worker, at) =>
      worker.work({
        rounds,
        signal,
        random: seededRandom(`${seed} phone ${at}`),
        mayWrite: () => until(() => journal.writes.length < allowed),
      }),
    );
    const appKills = await Promise.all([Promise.all(working), striking]).then(
      ([counts]) => counts.reduce((sum, count) => sum + count),
      (error: unknown) => {
        if (!signal.aborted) {
          throw error;
        }
        return 0;
      },
    );

    await Promise.all(fleet.servers.map(fleet.kill));
    await fleet.withPlatform(platform => audit(platform, journal));
    return {
      writes: journal.writes.length,
      appKills,
      violations: [...fleet.crashes, ...journal.violations],
    };
  } finally {
    clearInterval(watchdog);
    stopping.abort();
    await striking?.catch(() => {});
    workers.forEach(worker => worker.stop());
    await wire.close();
    await fleet.close();
  }
}

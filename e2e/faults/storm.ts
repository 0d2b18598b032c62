import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../../bench/support/random';
import type { Failure } from '../support/failure-switch';
import {
  runOrdeal,
  type Ordeal,
  type OrdealReport,
  type Stage,
} from './ordeal';

const KILLS_PER_DATABASE_CRASH = 4;
const WRONG_ANSWERS: Failure[] = [429, 500, 503, 'portal'];

export interface Storm extends Omit<Ordeal, 'faults'> {
  kills: number;
}

export interface StormReport extends OrdealReport {
  kills: number;
  databaseCrashes: number;
}

/** The seed fixes the work and the faults. Where in a write each fault lands is up to the machine. */
export async function runStorm(storm: Storm): Promise<StormReport> {
  const random = seededRandom(`${storm.seed} faults`);
  let kills = 0;
  let databaseCrashes = 0;

  async function strike({ fleet, wire, untilAnswered }: Stage): Promise<void> {
    if (fleet.database && kills % KILLS_PER_DATABASE_CRASH === 0) {
      fleet.database.stop('immediate');
      await sleep(random.below(300));
      fleet.database.start();
      databaseCrashes += 1;
      await untilAnswered(10);
    }
    await sleep(random.below(20));
    await fleet.kill(random.pick(fleet.servers));
    kills += 1;
    await fleet.startServer();

    for (const only of ['punches', 'checklist-runs', 'photos', 'threads']) {
      const times = 1 + random.below(3);
      wire.fail('replyLost', { only: `POST /${only}`, times });
    }
    wire.fail(random.pick(WRONG_ANSWERS), { times: random.below(5) });
    await untilAnswered(10 + random.below(20));
    wire.cutSockets();
  }

  const faults = Array.from({ length: storm.kills }, () => strike);
  return { ...(await runOrdeal({ ...storm, faults })), kills, databaseCrashes };
}

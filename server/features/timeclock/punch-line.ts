import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  timeclockRoutes,
  type Punch,
} from '../../../core/contract/timeclock.contract';
import { isDuplicateKey } from '../../services/database/faults';
import { createOnce, type Outcome } from '../../services/endpoint';
import type { Platform } from '../../services/platform';
import { inTransaction, type Caller } from '../../services/work';
import { recordOrdinaryPunches, type Arrival } from './punch-batch';
import { getOwnPunch, recordPunch } from './punches.service';

// At shift change a whole crew punches at once. Those that arrive while a commit is
// under way share the next one, and each is answered only after its commit.

const LARGEST_BATCH = 32;

interface Waiting extends Arrival {
  answer(punch: Punch | undefined): void;
}

const linesOf = new WeakMap<Platform, Map<string, Waiting[]>>();

/** Takes the first punch of each person from the line. */
function takeBatch(line: Waiting[]): Waiting[] {
  const byPerson = new Map<string, Waiting>();
  for (let at = 0; at < line.length && byPerson.size < LARGEST_BATCH;) {
    const waiting = line[at];
    if (waiting && !byPerson.has(waiting.caller.userId)) {
      byPerson.set(waiting.caller.userId, waiting);
      line.splice(at, 1);
    } else {
      at += 1;
    }
  }
  return [...byPerson.values()];
}

async function commitBatch(batch: Waiting[], scope: Caller): Promise<void> {
  let punches: (Punch | undefined)[] = [];
  try {
    punches = await inTransaction(scope, writing =>
      recordOrdinaryPunches(writing, batch),
    );
  } catch (error) {
    // Each is now tried alone, so a resend or a fault affects only its own request.
    if (!isDuplicateKey(error)) {
      scope.platform.log.warn({ err: error }, 'a batch of punches failed');
    }
  }
  batch.forEach(({ answer }, at) => answer(punches[at]));
}

async function drain(line: Waiting[], whenEmpty: () => void): Promise<void> {
  while (line[0]) {
    const { caller } = line[0];
    await nextTurn();
    await commitBatch(takeBatch(line), caller);
  }
  whenEmpty();
}

function joinLine(arrival: Arrival): Promise<Punch | undefined> {
  const { platform, companyId } = arrival.caller;
  const lines = linesOf.get(platform) ?? new Map<string, Waiting[]>();
  linesOf.set(platform, lines);
  return new Promise(answer => {
    const line = lines.get(companyId) ?? [];
    line.push({ ...arrival, answer });
    if (!lines.has(companyId)) {
      lines.set(companyId, line);
      drain(line, () => lines.delete(companyId));
    }
  });
}

export async function createPunch(
  caller: Caller,
  input: Arrival['input'],
): Promise<Outcome<Punch>> {
  const mayShare = !input.body.queued && !caller.db.isTransaction;
  const punch = mayShare ? await joinLine({ caller, input }) : undefined;
  if (punch) {
    return { value: punch };
  }
  return createOnce(caller, timeclockRoutes.createPunch, input, {
    create: (writing, { id, body }) => recordPunch(writing, id, body),
    read: getOwnPunch,
  });
}

import {
  timeclockRoutes,
  type Punch,
} from '../../../core/contract/timeclock.contract';
import { isDuplicateKey } from '../../services/database/faults';
import { createOnce, type Outcome } from '../../services/endpoint';
import { createLines } from '../../services/line';
import { inTransaction, type Caller } from '../../services/work';
import { recordOrdinaryPunches, type Arrival } from './punch-batch';
import { getOwnPunch, recordPunch } from './punches.service';

// At shift change a whole crew punches at once. Those that arrive while a commit is
// under way share the next one, and each is answered only after its commit.

const LARGEST_BATCH = 32;

async function commitBatch(
  batch: [Arrival, ...Arrival[]],
): Promise<(Punch | undefined)[]> {
  const [{ caller }] = batch;
  try {
    return await inTransaction(caller, writing =>
      recordOrdinaryPunches(writing, batch),
    );
  } catch (error) {
    // Each is now tried alone, so a resend or a fault affects only its own request.
    if (!isDuplicateKey(error)) {
      caller.platform.log.warn({ err: error }, 'a batch of punches failed');
    }
    return [];
  }
}

const joinLine = createLines<Arrival, Punch | undefined>({
  fits: ({ caller }, batch) =>
    batch.length < LARGEST_BATCH &&
    batch.every(
      other =>
        other.caller.userId !== caller.userId && other.caller.db === caller.db,
    ),
  serve: commitBatch,
});

/**
 * With two lines, the server works on one batch while PostgreSQL works on the other.
 * A site keeps to one line, so the two never wait for each other's checklists.
 */
function lineOf({ companyId, platform }: Caller, siteId: string): string {
  const lines = platform.settings.databaseUrl ? 2 : 1;
  return `${companyId}/${siteId.charCodeAt(0) % lines}`;
}

export async function createPunch(
  caller: Caller,
  input: Arrival['input'],
): Promise<Outcome<Punch>> {
  const mayShare = !input.body.queued && !caller.db.isTransaction;
  const punch = mayShare
    ? await joinLine(lineOf(caller, input.body.siteId), { caller, input })
    : undefined;
  if (punch) {
    return { value: punch };
  }
  return createOnce(caller, timeclockRoutes.createPunch, input, {
    create: (writing, { id, body }) => recordPunch(writing, id, body),
    read: getOwnPunch,
  });
}

import { Refusal } from '../../core/contract/refusal';
import type { Route } from '../../core/contract/route';
import { prepared, preparedWrite } from './database/prepared';
import type { Tables } from './database/tables';
import { digestOf } from './secrets';
import type { Caller, Work } from './work';

/** These describe one attempt to send a record, not the record. */
const ATTEMPT_FIELDS = new Set(['id', 'queued', 'sentAt']);

interface Request {
  params: object;
  body?: object;
  file?: Buffer;
}

const insertReceipt = prepared((db, receipt: Tables['receipts']) =>
  db
    .insertInto('receipts')
    .values(receipt)
    .onConflict(conflict => conflict.doNothing())
    .returning('id'),
);

const insertFreshReceipts = preparedWrite(
  (db, { receipts }: { receipts: Tables['receipts'][] }) =>
    db.insertInto('receipts').values(receipts),
);

/** Sorted and without absent values, so that equal requests serialise alike. */
function canonical(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  return Object.entries(value)
    .filter(([, part]) => part !== undefined && part !== null)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, part]) => [key, canonical(part)]);
}

function fingerprintOf(
  { path }: Route,
  { params, body = {}, file }: Request,
): string {
  const record = Object.entries(body).filter(
    ([key]) => !ATTEMPT_FIELDS.has(key),
  );
  const parts = [
    path,
    { ...params },
    Object.fromEntries(record),
    file && digestOf(file),
  ];
  return digestOf(JSON.stringify(parts.map(canonical))).slice(0, 22);
}

/** Takes an id for a new record. For a resend, gives the id of the record made before. */
export async function claimId(
  caller: Caller,
  id: string,
  route: Route,
  request: Request,
): Promise<string | undefined> {
  const { userId } = caller;
  const fingerprint = fingerprintOf(route, request);
  const [claimed] = await insertReceipt(caller, {
    id,
    userId,
    fingerprint,
    recordId: null,
  });
  if (claimed) {
    return undefined;
  }
  const earlier = await caller.db
    .selectFrom('receipts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (earlier.userId !== userId || earlier.fingerprint !== fingerprint) {
    throw new Refusal('id_taken');
  }
  return earlier.recordId ?? id;
}

/** Notes that the request sent under `id` was answered with another record. */
export async function redirectId(
  { db }: Caller,
  id: string,
  recordId: string,
): Promise<void> {
  await db
    .updateTable('receipts')
    .set({ recordId })
    .where('id', '=', id)
    .execute();
}

/** Takes several ids with one statement. The transaction fails with a duplicate key if any is a resend. */
export async function claimFreshIds(
  work: Work,
  route: Route,
  claims: readonly { id: string; userId: string; request: Request }[],
): Promise<void> {
  const receipts = claims.map(({ id, userId, request }) => ({
    id,
    userId,
    fingerprint: fingerprintOf(route, request),
    recordId: null,
  }));
  if (receipts.length > 0) {
    await insertFreshReceipts(work, { receipts });
  }
}

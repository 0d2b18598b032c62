import { randomUUID } from 'node:crypto';
import type { Caller } from './work';

/** Records an exercise of an admin's power, in the transaction that it happens in. */
export async function audit(
  caller: Caller,
  action: string,
  subjectId: string,
): Promise<void> {
  const entry = {
    companyId: caller.companyId,
    actorId: caller.userId,
    action,
    subjectId,
  };
  await caller.db
    .insertInto('auditEntries')
    .values({ ...entry, id: randomUUID(), at: caller.now })
    .execute();
  caller.afterCommit(() => caller.platform.log.info(entry, 'audit'));
}

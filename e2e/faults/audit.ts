import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { readPhotoFile } from '../../server/services/photo-files';
import type { Platform } from '../../server/services/platform';
import type { Journal, WriteTable } from './journal';

const TABLES: WriteTable[] = ['punches', 'messages', 'checklistRuns', 'photos'];

/** Every acknowledged write has its row, and no row is without a write. */
async function* auditRows(
  { db }: Platform,
  journal: Journal,
): AsyncIterable<string> {
  for (const table of TABLES) {
    const stored = await db.selectFrom(table).selectAll().execute();
    const rows = new Map<string, Record<string, unknown>>(
      stored.map(row => [row.id, row]),
    );
    for (const write of journal.writes.filter(each => each.table === table)) {
      const row = rows.get(write.id);
      rows.delete(write.id);
      if (!journal.isAcknowledged(write)) {
        yield `Never acknowledged: ${table} ${write.id}`;
      } else if (!row) {
        yield `Acknowledged and lost: ${table} ${write.id}`;
      } else if (
        Object.entries(write.columns).some(([name, is]) => row[name] !== is)
      ) {
        yield `Stored changed: ${table} ${JSON.stringify(row)}`;
      }
    }
    for (const id of rows.keys()) {
      yield `Stored twice: ${table} ${id} is nobody's write`;
    }
  }
}

/** Each clock-in and the clock-out after it are one entry that counts, and there are no others. */
async function* auditHours(
  { db }: Platform,
  { writes }: Journal,
): AsyncIterable<string> {
  const entries = await db
    .selectFrom('timeEntries')
    .select(['id', 'inPunchId', 'outPunchId', 'standing'])
    .execute();
  const outs = new Map<string | null, string>();
  const openIns = new Map<unknown, string>();
  for (const { id, columns } of writes) {
    if (columns.type === 'in') {
      openIns.set(columns.userId, id);
    } else if (columns.type === 'out') {
      outs.set(openIns.get(columns.userId) ?? null, id);
    }
  }
  for (const entry of entries) {
    if (
      outs.get(entry.inPunchId) !== entry.outPunchId ||
      entry.standing !== 'counted'
    ) {
      yield `Wrong hours: ${JSON.stringify(entry)}`;
    }
    outs.delete(entry.inPunchId);
  }
  for (const id of outs.keys()) {
    yield `Wrong hours: no entry starts with the punch ${id}`;
  }
}

/** A thread is numbered 1, 2, 3…, and holds each phone's messages in the order they were written. */
async function* auditThreads(
  { db }: Platform,
  { writes }: Journal,
): AsyncIterable<string> {
  const messages = await db
    .selectFrom('messages')
    .select(['id', 'threadId', 'senderId', 'seq'])
    .orderBy('seq')
    .execute();
  const writtenAt = new Map(writes.map(({ id }, at) => [id, at]));
  const lastSeqs = new Map<string, number>();
  const lastWritten = new Map<string, number>();
  for (const { id, threadId, senderId, seq } of messages) {
    const at = writtenAt.get(id) ?? 0;
    if (
      seq !== (lastSeqs.get(threadId) ?? 0) + 1 ||
      at < (lastWritten.get(senderId) ?? 0)
    ) {
      yield `Out of order: messages ${id}`;
    }
    lastSeqs.set(threadId, seq);
    lastWritten.set(senderId, at);
  }
}

async function* auditFiles({ db, settings }: Platform): AsyncIterable<string> {
  const photos = await db.selectFrom('photos').select('fileKey').execute();
  for (const { fileKey } of photos) {
    const hash = await readPhotoFile(settings, fileKey, 'thumbnail')
      .then(() => readPhotoFile(settings, fileKey, 'full'))
      .then(bytes => createHash('sha256').update(bytes).digest('hex'), String);
    if (hash !== fileKey) {
      yield `Damaged photo ${fileKey}: ${hash}`;
    }
  }
  if (!settings.databaseUrl) {
    const { rows } = await sql<{
      integrity_check: string;
    }>`pragma integrity_check`.execute(db);
    yield* rows
      .filter(row => row.integrity_check !== 'ok')
      .map(row => `Damaged database: ${row.integrity_check}`);
  }
}

/** Compares what is stored with what the crew did, once every outbox is empty. */
export async function audit(
  platform: Platform,
  journal: Journal,
): Promise<void> {
  for (const findings of [
    auditRows(platform, journal),
    auditHours(platform, journal),
    auditThreads(platform, journal),
    auditFiles(platform),
  ]) {
    for await (const finding of findings) {
      journal.violations.add(finding);
    }
  }
}

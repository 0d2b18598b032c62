import { sql } from 'kysely';
import { toIso } from '../../../core/rules/durations';
import { latestSchema } from '../database/migrate';
import type { Db } from '../database/tables';
import { photoSizes, readPhotoFile } from '../photo-files';
import type { Platform } from '../platform';
import {
  BACKUP_FORMAT,
  writeBackupFile,
  type BackupCounts,
  type BackupEntry,
  type Progress,
} from './backup-file';
import { copyEngineFor, tableNamesOf } from './engines';

export interface BackupResult extends BackupCounts {
  /** Named by a record but gone from the photo folder. */
  missingPhotoFiles: number;
}

/** Copies the database as of one instant, and every photo that it names, while servers go on writing. */
export async function backUp(
  platform: Platform,
  file: string,
  onProgress: Progress,
): Promise<BackupResult> {
  const { settings, clock } = platform;
  const engine = copyEngineFor(settings);
  const result: BackupResult = { records: 0, photos: 0, missingPhotoFiles: 0 };
  const photoKeys = new Set<string>();

  async function* records(snapshot: Db): AsyncIterable<BackupEntry> {
    await sql.raw(engine.beginSnapshot).execute(snapshot);
    try {
      for (const table of await tableNamesOf(snapshot)) {
        for await (const rows of engine.readBatches(snapshot, table)) {
          if (table === 'photos') {
            rows.forEach(({ fileKey }) => photoKeys.add(fileKey as string));
          }
          yield {
            kind: 'rows',
            table,
            columns: Object.keys(rows[0] ?? {}),
            values: rows.map(Object.values),
          };
          result.records += rows.length;
          onProgress(result);
        }
      }
    } finally {
      await sql`rollback`.execute(snapshot);
    }
  }

  // A photo's files never change, so they need no snapshot.
  async function* photos(): AsyncIterable<BackupEntry> {
    for (const key of photoKeys) {
      for (const size of photoSizes) {
        const bytes = await readPhotoFile(settings, key, size).catch(
          (error: NodeJS.ErrnoException) => {
            if (error.code !== 'ENOENT') {
              throw error;
            }
            result.missingPhotoFiles += 1;
          },
        );
        if (bytes) {
          yield { kind: 'photo', key, size, base64: bytes.toString('base64') };
          result.photos += Number(size === 'full');
        }
      }
      onProgress(result);
    }
  }

  async function* entries(snapshot: Db): AsyncIterable<BackupEntry> {
    yield {
      kind: 'jsm-backup',
      format: BACKUP_FORMAT,
      schema: latestSchema,
      createdAt: toIso(clock.now()),
    };
    yield* records(snapshot);
    yield* photos();
    yield { kind: 'end' };
  }

  await platform.db
    .connection()
    .execute(snapshot => writeBackupFile(file, entries(snapshot)));
  return result;
}

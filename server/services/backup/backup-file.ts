import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import type { PhotoSize } from '../photo-files';

// A backup is gzipped JSON, one entry a line. Gzip's checksum reveals any damage.

export const BACKUP_FORMAT = 1;

export type BackupEntry =
  | { kind: 'jsm-backup'; format: number; schema: string; createdAt: string }
  | { kind: 'rows'; table: string; columns: string[]; values: unknown[][] }
  | { kind: 'photo'; key: string; size: PhotoSize; base64: string }
  | { kind: 'end' };

export interface BackupCounts {
  records: number;
  photos: number;
}

export type Progress = (counts: BackupCounts) => void;

/** The file appears whole or not at all, and only its owner can read it. */
export async function writeBackupFile(
  file: string,
  entries: AsyncIterable<BackupEntry>,
): Promise<void> {
  const partial = `${file}.partial`;
  async function* lines(): AsyncIterable<string> {
    for await (const entry of entries) {
      yield `${JSON.stringify(entry)}\n`;
    }
  }
  try {
    await pipeline(
      lines,
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(partial, { mode: 0o600, flush: true }),
    );
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

export async function readBackupFile(
  file: string,
  take: (entry: BackupEntry) => Promise<void>,
): Promise<void> {
  const text = createGunzip();
  const takeAll = async (): Promise<void> => {
    for await (const line of createInterface({ input: text })) {
      await take(JSON.parse(line));
    }
  };
  await Promise.all([
    takeAll(),
    pipeline(createReadStream(file), text),
  ]).finally(() => text.destroy());
}

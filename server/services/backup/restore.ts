import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Kysely, sql } from 'kysely';
import { migrate, schemaVersions } from '../database/migrate';
import { sqliteDialect } from '../database/sqlite';
import type { Db, Tables } from '../database/tables';
import { photoFolderOf, photoSizes, writePhotoFile } from '../photo-files';
import type { Platform } from '../platform';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import {
  BACKUP_FORMAT,
  readBackupFile,
  type BackupCounts,
  type BackupEntry,
  type Progress,
} from './backup-file';
import {
  copyEngineFor,
  insertRows,
  sqliteCopying,
  tableNamesOf,
} from './engines';

/** Where a backup is unpacked, checked and brought up to date before anything real is touched. */
interface Staging {
  db: Db;
  settings: Settings;
}

async function requireNoCompany(db: Db): Promise<void> {
  if (
    await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()
  ) {
    throw new StartupError(
      'This database already holds a company: restore into an empty DATA_DIR or DATABASE_URL.',
    );
  }
}

async function unpack(
  file: string,
  { db, settings }: Staging,
  onProgress: Progress,
): Promise<BackupCounts> {
  const counts: BackupCounts = { records: 0, photos: 0 };
  let last: BackupEntry['kind'] | undefined;
  await sql`pragma foreign_keys = off`.execute(db);
  await sql`pragma synchronous = off`.execute(db);
  await readBackupFile(file, async entry => {
    if ((entry.kind === 'jsm-backup') !== (last === undefined)) {
      throw new Error('it does not begin as a backup does');
    }
    last = entry.kind;
    if (entry.kind === 'jsm-backup') {
      if (
        entry.format > BACKUP_FORMAT ||
        !schemaVersions.includes(entry.schema)
      ) {
        throw new StartupError(
          `${file} was written by a newer version of this program: install that version or a later one.`,
        );
      }
      await migrate(db, entry.schema);
    } else if (entry.kind === 'rows') {
      const rows = entry.values.map(values =>
        Object.fromEntries(entry.columns.map((name, at) => [name, values[at]])),
      );
      await insertRows(db, entry.table, rows);
      counts.records += rows.length;
    } else if (entry.kind === 'photo') {
      if (
        !/^[0-9a-f]{64}$/.test(entry.key) ||
        !photoSizes.includes(entry.size)
      ) {
        throw new Error('a photo has an impossible name');
      }
      await writePhotoFile(
        settings,
        entry.key,
        entry.size,
        Buffer.from(entry.base64, 'base64'),
      );
      counts.photos += Number(entry.size === 'full');
    }
    onProgress(counts);
  });
  if (last !== 'end') {
    throw new Error('it ends early');
  }
  await migrate(db);
  return counts;
}

async function movePhotos(from: string, to: string): Promise<void> {
  await mkdir(from, { recursive: true });
  for (const shelf of await readdir(from)) {
    await mkdir(path.join(to, shelf), { recursive: true });
    for (const name of await readdir(path.join(from, shelf))) {
      await rename(path.join(from, shelf, name), path.join(to, shelf, name));
    }
  }
}

async function install(
  { db, settings }: Platform,
  staging: Staging,
): Promise<void> {
  await db.transaction().execute(async target => {
    await requireNoCompany(target);
    await copyEngineFor(settings).deferringReferences(target, async () => {
      for (const table of await tableNamesOf(staging.db)) {
        await target.deleteFrom(table as keyof Tables).execute();
        for await (const rows of sqliteCopying.readBatches(staging.db, table)) {
          await insertRows(target, table, rows);
        }
      }
    });
    await movePhotos(photoFolderOf(staging.settings), photoFolderOf(settings));
  });
}

/** Restores a backup of either engine, and of any earlier version, wholly or not at all. */
export async function restore(
  platform: Platform,
  file: string,
  onProgress: Progress,
): Promise<BackupCounts> {
  await requireNoCompany(platform.db);
  // Inside the photo folder, which may be a disk of its own, so that moving photos is a rename.
  const photoFolder = photoFolderOf(platform.settings);
  await mkdir(photoFolder, { recursive: true });
  const dataDir = await mkdtemp(path.join(photoFolder, 'restoring-'));
  const db = new Kysely<Tables>({
    dialect: sqliteDialect(path.join(dataDir, 'staging.sqlite')),
  });
  const staging = { db, settings: { ...platform.settings, dataDir } };
  try {
    const counts = await unpack(file, staging, onProgress).catch(
      (error: NodeJS.ErrnoException) => {
        // A fault of the disk or of a path is not the file's, and speaks for itself.
        throw error instanceof StartupError ||
          error.syscall ||
          error.code === 'SQLITE_FULL'
          ? error
          : new StartupError(
              `${file} is damaged or is not a backup (${error.message}). Nothing was changed.`,
            );
      },
    );
    await install(platform, staging);
    return counts;
  } finally {
    await db.destroy();
    await rm(dataDir, { recursive: true, force: true });
  }
}

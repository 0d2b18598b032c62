import type { Command } from 'commander';
import { anyCompanyExists } from '../features/company';
import type { BackupCounts, Progress } from '../services/backup/backup-file';
import { StartupError } from '../services/startup-error';
import { beginWork } from '../services/work';
import { withPlatform } from './command-context';
import { report } from './output';

const PROGRESS_EVERY_MS = 1_000;

function describe({ records, photos }: BackupCounts): string {
  return `${records.toLocaleString('en')} records and ${photos.toLocaleString('en')} photos`;
}

function showProgress(): Progress {
  let shownAt = 0;
  return counts => {
    if (Date.now() - shownAt >= PROGRESS_EVERY_MS) {
      shownAt = Date.now();
      console.error(`${describe(counts)} so far…`);
    }
  };
}

async function runBackup(
  file: string,
  _options: object,
  command: Command,
): Promise<void> {
  const { backUp } = await import('../services/backup/back-up');
  const result = await withPlatform(async platform => {
    // A wrong DATA_DIR must not replace a good backup with an empty one.
    if (!(await anyCompanyExists(beginWork(platform)))) {
      throw new StartupError(
        'There is no company to back up: check DATA_DIR and DATABASE_URL.',
      );
    }
    return backUp(platform, file, showProgress());
  });
  report(command, { file, ...result }, `Wrote ${describe(result)} to ${file}.`);
  if (result.missingPhotoFiles > 0) {
    console.error(
      `${result.missingPhotoFiles} photo files are missing from DATA_DIR, and so from this backup.`,
    );
    process.exitCode = 1;
  }
}

async function runRestore(
  file: string,
  _options: object,
  command: Command,
): Promise<void> {
  const { restore } = await import('../services/backup/restore');
  const counts = await withPlatform(platform =>
    restore(platform, file, showProgress()),
  );
  report(command, { file, ...counts }, `Restored ${describe(counts)}.`);
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup')
    .description('write everything, photos included, to one file')
    .argument('<file>')
    .action(runBackup);
  program
    .command('restore')
    .description('read a backup into a database that has no company yet')
    .argument('<file>')
    .action(runRestore);
}

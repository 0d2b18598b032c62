import path from 'node:path';
import { closePlatform, openPlatform } from '../app/open-platform';
import {
  readSettings,
  type Environment,
  type Settings,
} from '../services/settings';
import { beginWork, inTransaction, type Work } from '../services/work';

// This file is two folders deep both as source and inside dist/server.
const WEB_ROOT = path.resolve(__dirname, '../../dist/web');

export function settingsFrom(environment: Environment = process.env): Settings {
  return readSettings(environment, WEB_ROOT);
}

/** Runs one command's work in a transaction, beside any running server. */
export async function withDatabase<Result>(
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  const platform = await openPlatform(settingsFrom());
  try {
    return await inTransaction(beginWork(platform), run);
  } finally {
    await closePlatform(platform);
  }
}

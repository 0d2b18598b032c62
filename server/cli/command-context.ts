import path from 'node:path';
import { closePlatform, openPlatform } from '../app/open-platform';
import type { Platform } from '../services/platform';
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

export async function withPlatform<Result>(
  run: (platform: Platform) => Promise<Result>,
): Promise<Result> {
  const platform = await openPlatform(settingsFrom());
  return run(platform).finally(() => closePlatform(platform));
}

/** Runs one command's work in a transaction, beside any running server. */
export function withDatabase<Result>(
  run: (work: Work) => Promise<Result>,
): Promise<Result> {
  return withPlatform(platform => inTransaction(beginWork(platform), run));
}

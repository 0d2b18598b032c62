import pino from 'pino';
import { systemClock, type Clock } from '../services/clock';
import {
  openDatabase,
  type DatabaseOptions,
} from '../services/database/open-database';
import { createLocalBus } from '../services/events/event-bus';
import type { Platform } from '../services/platform';
import { originOf, type Settings } from '../services/settings';
import { features } from './features';

export interface PlatformOptions extends DatabaseOptions {
  clock?: Clock;
  /** Standard error unless given, so that standard output stays for people and `--json`. */
  logTo?: pino.DestinationStream;
}

export async function openPlatform(
  settings: Settings,
  options: PlatformOptions = {},
): Promise<Platform> {
  const log = pino(
    {
      level: settings.logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: level => ({ level }) },
      // A driver's error can carry the values of the row at fault.
      serializers: {
        err: ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
          name,
          message,
          stack,
          code,
        }),
      },
    },
    options.logTo ?? process.stderr,
  );
  return {
    settings,
    publicUrl: settings.publicUrl ?? originOf(settings, settings.port),
    db: await openDatabase(settings, log, options),
    clock: options.clock ?? systemClock,
    log,
    events: createLocalBus(),
    features,
    nudgeMail: () => {},
  };
}

export async function closePlatform({ events, db }: Platform): Promise<void> {
  await events.close();
  await db.destroy();
}

import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Db } from './database/tables';
import type { EventBus } from './events/event-bus';
import type { ServerFeature } from './feature';
import type { Settings } from './settings';

/** What one process holds for as long as it runs. */
export interface Platform {
  settings: Settings;
  /** The origin that links start with. */
  publicUrl: string;
  /** Outside any transaction. Features use their scope's `db` instead. */
  db: Db;
  clock: Clock;
  log: Logger;
  events: EventBus;
  features: readonly ServerFeature[];
  /** Asks for queued mail to go out now. A command that is not serving leaves that to the server. */
  nudgeMail(): void;
}

/** The address of a screen of the web app. */
export function linkTo({ publicUrl }: Platform, path: string): string {
  return `${publicUrl}/app/${path}`;
}

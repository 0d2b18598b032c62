import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { startBackgroundTask } from '../background-task';
import { createLocalBus, type BusEvent, type EventBus } from './event-bus';

const CHANNEL = 'jsm_events';
/** A notification holds under 8,000 bytes. */
const PART_LENGTH = 7_600;
/** After a notification, later events gather this long and share the next one. */
const GATHER_MS = 10;
const CHECK_EVERY_MS = 1_000;
const PATIENCE_MS = 5_000;

/** `<server> <parts left> <base64>`. One statement sends them all, so they arrive together and in order. */
function toParts(serverId: string, events: BusEvent[]): string[] {
  const encoded = Buffer.from(JSON.stringify(events)).toString('base64');
  const count = Math.ceil(encoded.length / PART_LENGTH);
  return Array.from(
    { length: count },
    (_, at) =>
      `${serverId} ${count - at - 1} ${encoded.slice(at * PART_LENGTH, (at + 1) * PART_LENGTH)}`,
  );
}

function partReader(
  serverId: string,
  deliver: (event: BusEvent) => void,
): (notification: pg.Notification) => void {
  let encoded = '';
  return ({ payload = '' }) => {
    const [origin, partsLeft, part] = payload.split(' ');
    if (origin === serverId) {
      return;
    }
    encoded += part;
    if (partsLeft === '0') {
      const events: BusEvent[] = JSON.parse(
        Buffer.from(encoded, 'base64').toString(),
      );
      encoded = '';
      events.forEach(deliver);
    }
  };
}

/**
 * Carries events to the other servers on one PostgreSQL. They are sent after the
 * commit, on a connection of their own, because a NOTIFY inside a transaction
 * makes all commits queue. What is sent while a server is away is lost, so each
 * connection begins by telling every socket on every server to catch up.
 */
export async function openPostgresBus(
  connectionString: string,
  log: Logger,
): Promise<EventBus> {
  const serverId = randomUUID();
  const local = createLocalBus();
  let client: pg.Client | undefined;
  let unsent: BusEvent[] = [];

  const drop = (lost: pg.Client, error: Error): void => {
    if (client === lost) {
      log.warn({ cause: error.message }, 'event listener lost');
      client = undefined;
    }
    lost.end().catch(() => {});
  };

  const connect = async (): Promise<void> => {
    const opened = new pg.Client({
      connectionString,
      application_name: CHANNEL,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    opened.on('error', error => drop(opened, error));
    opened.on('notification', partReader(serverId, local.publish));
    try {
      await opened.connect();
      await opened.query(`listen ${CHANNEL}`);
      client = opened;
      unsent = [{ kind: 'gap' }];
      local.publish({ kind: 'gap' });
    } catch (error) {
      drop(opened, error as Error);
    }
  };

  // With nothing to send, the statement still proves that the connection lives.
  const flush = async (sender: pg.Client): Promise<void> => {
    const parts = unsent.length > 0 ? toParts(serverId, unsent.splice(0)) : [];
    await sender
      .query('select pg_notify($1, part) from unnest($2::text[]) as part', [
        CHANNEL,
        parts,
      ])
      .catch((error: Error) => drop(sender, error));
    await sleep(GATHER_MS);
  };

  const relay = startBackgroundTask(log, CHECK_EVERY_MS, async () => {
    if (!client) {
      await connect();
    }
    if (client) {
      await flush(client);
    }
  });
  await relay.runNow();

  return {
    subscribe: local.subscribe,
    publish: event => {
      local.publish(event);
      if (client) {
        unsent.push(event);
        relay.runNow();
      }
    },
    close: async () => {
      await relay.stop();
      await client?.end();
      await local.close();
    },
  };
}

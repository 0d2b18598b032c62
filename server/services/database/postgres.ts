import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { MANY_ROWS } from './paging';
import { UNAWAITED } from './prepared';

const MOST_NAMED_STATEMENTS = 1_000;

// Instants, counts and sums all fit a double; decimals are stored as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

const NO_REPLY = { rows: [] };

/**
 * One `JSON.parse` costs far less than the driver's reading of the same rows cell by cell.
 * With nothing between the two, an aggregate takes its rows in the subquery's order.
 */
function withRowsAsJson(text: string): string {
  return `with found as (${text}) select json_agg(found) as rows from found`;
}

/**
 * Sends statements without waiting for earlier replies, those of one tick in one packet.
 * Replies come in order, and PostgreSQL commits nothing after a statement has failed,
 * so an unawaited statement's error is known by the next awaited one, which throws it.
 */
function pipelined(
  client: pg.PoolClient,
  nameOf: (sql: string) => string | undefined,
): PostgresPoolClient {
  let failure: unknown;
  const query = async (text: string, values: unknown[]): Promise<object> => {
    const { stream } = client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const asJson = text.endsWith(MANY_ROWS);
    const reply = client.query({
      text: asJson ? withRowsAsJson(text) : text,
      values,
      name: values.length ? nameOf(text) : undefined,
    });
    if (text === 'begin' || text.startsWith(UNAWAITED)) {
      reply.catch((error: unknown) => (failure ??= error));
      return NO_REPLY;
    }
    const result = await reply.finally(() => {
      if (failure && text !== 'rollback') {
        throw failure;
      }
    });
    return asJson ? { rows: result.rows[0].rows ?? [] } : result;
  };
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: () => {
      failure = undefined;
      client.release();
    },
  };
}

export function postgresDialect(
  connectionString: string,
  log: Logger,
): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    pipeline: true,
  });
  const reportLoss = (error: Error): void =>
    log.warn({ cause: error.message }, 'database connection lost');
  pool.on('error', reportLoss);

  // A named statement is parsed and planned once per connection.
  const names = new Map<string, string>();
  const nameOf = (sql: string): string | undefined => {
    if (!names.has(sql) && names.size < MOST_NAMED_STATEMENTS) {
      names.set(sql, `s${names.size}`);
    }
    return names.get(sql);
  };

  const wrappers = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  pool.on('connect', client => {
    client.on('error', reportLoss);
    wrappers.set(client, pipelined(client, nameOf));
  });

  return new PostgresDialect({
    pool: {
      connect: async () =>
        wrappers.get(await pool.connect()) as PostgresPoolClient,
      end: () => pool.end(),
    },
  });
}

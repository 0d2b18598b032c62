import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

const MOST_NAMED_STATEMENTS = 1_000;

// Instants, counts and sums all fit a double; decimals are stored as text.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function postgresDialect(
  connectionString: string,
  log: Logger,
): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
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
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
      client.query({
        text,
        values,
        name: values.length ? nameOf(text) : undefined,
      });
    wrappers.set(client, {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    });
  });

  return new PostgresDialect({
    pool: {
      connect: async () =>
        wrappers.get(await pool.connect()) as PostgresPoolClient,
      end: () => pool.end(),
    },
  });
}

import {
  requirePostgres,
  startCluster,
  type Cluster,
} from '../../scripts/lib/postgres';
import { closePlatform, openPlatform } from '../../server/app/open-platform';
import type { Platform } from '../../server/services/platform';
import { readSettings } from '../../server/services/settings';
import {
  spawnServer,
  type ServerProcess,
} from '../../server/testing/server-process';
import {
  createTestStorage,
  type Engine,
} from '../../server/testing/test-database';

/** Real server processes on storage of their own: one on SQLite, two on PostgreSQL. */
export interface Fleet {
  /** Those that are up. */
  servers: ServerProcess[];
  database?: Cluster;
  /** Servers that ended without being killed. */
  crashes: string[];
  /** Each server in turn, as a load balancer would choose. */
  nextUrl(): string | undefined;
  kill(server: ServerProcess): Promise<void>;
  startServer(): Promise<void>;
  /** Closes again, so that no reader keeps SQLite from having to recover. */
  withPlatform<Result>(
    act: (platform: Platform) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export async function startFleet(engine: Engine): Promise<Fleet> {
  const folder = await createTestStorage('sqlite');
  const database =
    engine === 'postgres'
      ? await startCluster(requirePostgres(), { durable: true })
      : undefined;
  const environment = {
    ...folder.environment,
    ...(database && { DATABASE_URL: database.url }),
    LOG_LEVEL: 'silent',
  };
  let turn = 0;

  function takeOut(server: ServerProcess): boolean {
    const wasUp = fleet.servers.includes(server);
    fleet.servers = fleet.servers.filter(other => other !== server);
    return wasUp;
  }

  const fleet: Fleet = {
    servers: [],
    database,
    crashes: [],
    nextUrl: () => fleet.servers[turn++ % fleet.servers.length]?.url,
    async kill(server) {
      takeOut(server);
      await server.stop('SIGKILL');
    },
    async startServer() {
      const server = await spawnServer(environment);
      fleet.servers.push(server);
      server.child.on('exit', (code, signal) => {
        if (takeOut(server)) {
          fleet.crashes.push(`A server ended by itself (${code ?? signal}).`);
        }
      });
    },
    async withPlatform(act) {
      const platform = await openPlatform(readSettings(environment, ''));
      return act(platform).finally(() => closePlatform(platform));
    },
    async close() {
      await Promise.all(fleet.servers.map(fleet.kill));
      database?.remove();
      await folder.remove();
    },
  };
  try {
    await fleet.startServer();
    if (database) {
      await fleet.startServer();
    }
    return fleet;
  } catch (error) {
    await fleet.close();
    throw error;
  }
}

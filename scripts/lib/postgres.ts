import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  executable,
  findOnPath,
  installSystemPackage,
  isRoot,
} from './commands';

/** Each of these holds one folder for every installed version. */
const versionFolders = [
  '/usr/lib/postgresql',
  '/opt/homebrew/opt',
  '/usr/local/opt',
  '/Applications/Postgres.app/Contents/Versions',
  'C:\\Program Files\\PostgreSQL',
];

function holdsServer(bin: string): boolean {
  return ['initdb', 'pg_ctl', 'postgres'].every(name =>
    fs.existsSync(executable(bin, name)),
  );
}

/** The folder of PostgreSQL's programs: PG_BIN, else wherever they are installed. */
export function findPostgres(): string | undefined {
  const chosen = process.env.PG_BIN;
  if (chosen && !holdsServer(chosen)) {
    throw new Error(
      `PG_BIN names ${chosen}, which lacks initdb, pg_ctl or postgres.`,
    );
  }
  const onPath = findOnPath('initdb');
  const installed = versionFolders.filter(fs.existsSync).flatMap(folder =>
    fs
      .readdirSync(folder)
      .sort((a, b) => b.localeCompare(a, 'en', { numeric: true }))
      .map(version => path.join(folder, version, 'bin')),
  );
  return [
    ...(chosen ? [chosen] : []),
    ...(onPath ? [path.dirname(fs.realpathSync(onPath))] : []),
    ...installed,
  ].find(holdsServer);
}

/** Installs PostgreSQL if it is missing and this machine lets it. */
export function providePostgres(): string | undefined {
  return (
    findPostgres() ??
    (installSystemPackage('postgresql') ? findPostgres() : undefined)
  );
}

export function requirePostgres(): string {
  const bin = providePostgres();
  if (!bin) {
    throw new Error(
      'PostgreSQL could not be found: install it, or set PG_BIN to the folder that holds initdb.',
    );
  }
  return bin;
}

export interface Cluster {
  url: string;
  start(): void;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode?: 'fast' | 'immediate'): void;
  restart(mode?: 'fast' | 'immediate'): void;
  /** Stops it and deletes its data. The end of this process does so too. */
  remove(): void;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } {
  const id = (flag: string): number =>
    Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** A throwaway cluster on loopback. Benchmarks and fault tests want it `durable`. */
export async function startCluster(
  bin: string,
  { durable = false } = {},
): Promise<Cluster> {
  const port = await freePort();
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'jsm-postgres-'));
  const data = path.join(folder, 'data');
  const log = path.join(folder, 'log');
  const owner = isRoot() ? unprivilegedUser() : undefined;
  if (owner) {
    fs.chownSync(folder, owner.uid, owner.gid);
  }

  function call(program: string, args: string[]): void {
    const { status, stderr, error } = spawnSync(
      executable(bin, program),
      ['-D', data, ...args],
      {
        ...owner,
        cwd: folder,
        env: { ...process.env, LC_ALL: 'C' },
        encoding: 'utf8',
        // On Windows the server would inherit a pipe and hold it open.
        stdio: ['ignore', 'ignore', program === 'initdb' ? 'pipe' : 'inherit'],
      },
    );
    if (status !== 0) {
      const logged = fs.existsSync(log) ? fs.readFileSync(log, 'utf8') : '';
      const reason = error?.message ?? stderr ?? logged.slice(-2000);
      throw new Error(`PostgreSQL's ${program} failed: ${reason}`);
    }
  }

  const cluster: Cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => call('pg_ctl', ['start', '-w', '-l', log]),
    stop: (mode = 'fast') => call('pg_ctl', ['stop', '-w', '-m', mode]),
    restart(mode) {
      cluster.stop(mode);
      cluster.start();
    },
    remove() {
      process.off('exit', cluster.remove);
      if (fs.existsSync(path.join(data, 'postmaster.pid'))) {
        cluster.stop('immediate');
      }
      fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  process.on('exit', cluster.remove);

  call('initdb', ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  const settings = [
    `port = ${port}`,
    "listen_addresses = '127.0.0.1'",
    "unix_socket_directories = ''",
    'max_connections = 300',
    `fsync = ${durable ? 'on' : 'off'}`,
  ];
  fs.appendFileSync(path.join(data, 'postgresql.conf'), settings.join('\n'));
  cluster.start();
  return cluster;
}

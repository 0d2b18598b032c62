import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ROOT = path.resolve(__dirname, '../..');

/** The arguments with which Node runs `jsm`. */
export const jsmFromSource = [
  '--import',
  'tsx',
  path.join(ROOT, 'server/cli/jsm.ts'),
];
export const jsmAsBuilt = [path.join(ROOT, 'dist/server/jsm.js')];

export interface ServerProcess {
  url: string;
  setupLink?: string;
  child: ChildProcess;
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** `jsm serve` as a process of its own. */
export function spawnServer(
  environment: Record<string, string>,
  jsm: string[] = jsmAsBuilt,
): Promise<ServerProcess> {
  return spawnJsm('serve', environment, jsm);
}

export async function spawnJsm(
  command: 'serve' | 'demo',
  environment: Record<string, string>,
  jsm: string[],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...jsm, command, '--json'], {
    cwd: ROOT,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      LOG_LEVEL: 'error',
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    exited.then(([code]) =>
      Promise.reject(new Error(`jsm ${command} exited with ${code}`)),
    ),
  ]);
  return {
    ...JSON.parse(line),
    child,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

export interface CommandResult {
  code: number;
  stdout: string;
  stderr: string;
}

/** Any `jsm` command that ends by itself. */
export function runJsm(
  environment: Record<string, string>,
  words: string[],
  jsm: string[] = jsmAsBuilt,
): Promise<CommandResult> {
  return new Promise(resolve => {
    const options = {
      cwd: ROOT,
      env: { PATH: process.env.PATH, ...environment },
    };
    execFile(
      process.execPath,
      [...jsm, ...words],
      options,
      (error, stdout, stderr) =>
        resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}

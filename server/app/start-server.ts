import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND_MS } from '../../core/rules/durations';
import { startBackgroundTask } from '../services/background-task';
import { runDueJobs } from '../services/due-work';
import { sendDueMail } from '../services/mail/mail-queue';
import {
  openMailTransport,
  type MailTransport,
} from '../services/mail/mail-transport';
import type { Platform } from '../services/platform';
import {
  originOf,
  requireEncryptedTransport,
  type Settings,
} from '../services/settings';
import { StartupError } from '../services/startup-error';
import { buildApp } from './build-app';
import {
  closePlatform,
  openPlatform,
  type PlatformOptions,
} from './open-platform';

const LOOK_FOR_WORK_EVERY_MS = 5 * SECOND_MS;
/** At shift change every phone connects at once. Past Node's own 511, some are reset. */
const MOST_WAITING_CONNECTIONS = 4_096;
const STOP_GRACE_MS = 15 * SECOND_MS;

export interface ServerOptions extends PlatformOptions {
  /** Adds the demo's own routes, and its bar to the web app. */
  addDemoRoutes?: (app: FastifyInstance, platform: Platform) => void;
  mailTransport?: MailTransport;
  /** For a caller that moves the clock, and so runs due work itself. */
  withoutDueWork?: boolean;
}

export interface RunningServer {
  platform: Platform;
  /** Where it listens, which behind a proxy is not its public address. */
  url: string;
  sendMailNow(): Promise<void>;
  /** Finishes the requests in flight. */
  close(): Promise<void>;
}

async function listen(
  app: FastifyInstance,
  { host, port }: Settings,
): Promise<number> {
  try {
    await app.listen({ host, port, backlog: MOST_WAITING_CONNECTIONS });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use on ${host}: stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host}:${port} (${code ?? message}): check HOST and PORT.`,
    );
  }
}

export async function startServer(
  settings: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  requireEncryptedTransport(settings);
  const platform = await openPlatform(settings, options);
  if (settings.databaseUrl) {
    const { openPostgresBus } = await import('../services/events/postgres-bus');
    platform.events = await openPostgresBus(settings.databaseUrl, platform.log);
  }
  const transport =
    options.mailTransport ?? (await openMailTransport(settings));
  const app = await buildApp(platform, options.addDemoRoutes !== undefined);
  options.addDemoRoutes?.(app, platform);

  const mail = startBackgroundTask(platform.log, LOOK_FOR_WORK_EVERY_MS, () =>
    sendDueMail(platform, transport),
  );
  platform.nudgeMail = mail.runNow;
  const dueWork = options.withoutDueWork
    ? undefined
    : startBackgroundTask(platform.log, LOOK_FOR_WORK_EVERY_MS, () =>
        runDueJobs(platform),
      );

  const close = async (): Promise<void> => {
    // A connection that falls idle later, or never speaks, must not hold the stop up.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    const cutOff = setTimeout(
      () => app.server.closeAllConnections(),
      STOP_GRACE_MS,
    );
    await app.close();
    clearInterval(sweep);
    clearTimeout(cutOff);
    await dueWork?.stop();
    await mail.stop();
    transport.close();
    await closePlatform(platform);
  };

  try {
    const url = originOf(settings, await listen(app, settings));
    platform.publicUrl = settings.publicUrl ?? url;
    return { platform, url, sendMailNow: mail.runNow, close };
  } catch (error) {
    await close();
    throw error;
  }
}

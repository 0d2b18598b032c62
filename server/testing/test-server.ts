import path from 'node:path';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../app/start-server';
import { ApiUser } from '../client/api-user';
import { signInAs, type Person } from '../client/signed-in-user';
import { createMovableClock, type MovableClock } from '../services/clock';
import { dueJobsOf } from '../services/due-work';
import type { Mail } from '../services/mail/mail-transport';
import type { Platform } from '../services/platform';
import { readSettings } from '../services/settings';
import { beginWork } from '../services/work';
import {
  createEmptyCompany,
  createTestCompany,
  type EmptyCompany,
  type TestCompany,
} from './test-company';
import { createTestStorage, type Engine } from './test-database';

export interface TestServerOptions extends ServerOptions {
  engine?: Engine;
  /** Settings, by their names in the environment. */
  environment?: Record<string, string>;
}

/** The real server on loopback, with a clock that the test moves. */
export interface TestServer {
  url: string;
  readonly platform: Platform;
  /** The settings that reach the same data from another process. */
  environment: Record<string, string>;
  clock: MovableClock;
  anonymous: ApiUser;
  newCompany(): Promise<TestCompany>;
  newEmptyCompany(): Promise<EmptyCompany>;
  /** Another session for the same person. */
  signIn(userId: string): Promise<Person>;
  /** All mail sent to an address so far. */
  mailTo(address: string): Promise<Mail[]>;
  runDueWork(): Promise<void>;
  /** The statements that the database ran meanwhile. */
  queriesOf(action: () => Promise<unknown>): Promise<string[]>;
  /** Comes back on the same port with the same data. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

const WEB_ROOT = path.resolve(__dirname, '../../dist/web');

export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const storage = await createTestStorage(options.engine);
  const environment = {
    PORT: '0',
    LOG_LEVEL: 'error',
    ...storage.environment,
    ...options.environment,
  };
  const settings = readSettings(environment, WEB_ROOT);
  const clock = createMovableClock();
  const mails: Mail[] = [];
  let statements: string[] | undefined;

  const start = (port: number): Promise<RunningServer> =>
    startServer(
      { ...settings, port },
      {
        clock,
        withoutDueWork: true,
        onQuery: statement => statements?.push(statement),
        mailTransport: settings.mail
          ? undefined
          : { send: async mail => void mails.push(mail), close: () => {} },
        ...options,
      },
    );
  let running = await start(settings.port);
  const { url } = running;
  const drainMail = async (): Promise<void> => {
    let sentBefore;
    do {
      sentBefore = mails.length;
      await running.sendMailNow();
    } while (mails.length > sentBefore);
  };

  const server: TestServer = {
    url,
    get platform() {
      return running.platform;
    },
    environment,
    clock,
    anonymous: new ApiUser(url),
    newCompany: () => createTestCompany(server),
    newEmptyCompany: () => createEmptyCompany(server),
    signIn: userId => signInAs(server, userId),
    mailTo: async address => {
      await drainMail();
      return mails.filter(({ to }) => to === address);
    },
    runDueWork: async () => {
      for (const job of dueJobsOf(running.platform)) {
        await job.run(beginWork(running.platform));
      }
    },
    queriesOf: async action => {
      const recorded: string[] = (statements = []);
      await action().finally(() => (statements = undefined));
      // The mail queue and the socket watch, which shares the session lookup, run on their own timers.
      return recorded.filter(
        statement =>
          !/from "mails"|update "mails"|"sessions"."id" in/.test(statement),
      );
    },
    restart: async () => {
      await running.close();
      running = await start(Number(new URL(url).port));
    },
    close: () => running.close().finally(storage.remove),
  };
  return server;
}

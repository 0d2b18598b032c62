import type { Command } from 'commander';
import { startServer, type RunningServer } from '../app/start-server';
import { issueSetupLink } from '../features/company';
import { beginWork } from '../services/work';
import { settingsFrom } from './command-context';
import { report } from './output';

function closeOnSignal({ close, platform }: RunningServer): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      platform.log.info({ signal }, 'stopping');
      closing ??= close();
    });
  }
}

async function serve(command: Command): Promise<void> {
  const server = await startServer(settingsFrom());
  closeOnSignal(server);
  const { publicUrl, log } = server.platform;
  const setupLink = await issueSetupLink(beginWork(server.platform));
  log.info({ url: server.url }, 'listening');
  report(
    command,
    { url: server.url, setupLink },
    setupLink
      ? `\nOpen this link to create your company. It works once:\n\n  ${setupLink}\n`
      : `\nServing ${publicUrl}/app/\n`,
  );
}

async function demo(command: Command): Promise<void> {
  const { startDemo } = await import('../demo/start-demo');
  console.error('Making a company with two weeks of history…');
  const { server, links } = await startDemo(
    settingsFrom({ PORT: process.env.PORT, LOG_LEVEL: 'warn' }),
  );
  closeOnSignal(server);
  report(
    command,
    { url: server.url, links },
    `\nOpen each link in its own tab:\n\n  Cleaner  ${links.staff}\n  Manager  ${links.manager}\n  Client   ${links.client}\n`,
  );
}

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('migrate, then serve the API, the socket and the web app')
    .action((_options, command) => serve(command));
  program
    .command('demo')
    .description(
      'serve a made-up company from a separate data folder, on loopback only',
    )
    .action((_options, command) => demo(command));
}

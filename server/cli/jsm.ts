#!/usr/bin/env node
import './lean-heap';
import { Command } from 'commander';
import { Refusal } from '../../core/contract/refusal';
import { StartupError } from '../services/startup-error';
import { addAccountCommands } from './account.commands';
import { addBackupCommands } from './backup.commands';
import { addServeCommands } from './serve.commands';

// A log that cannot be written, as on a full disk, must not stop the server.
process.stderr.on('error', () => {});

const program = new Command('jsm')
  .description(
    'The Janitorial Staff Management server. Settings come from the environment.',
  )
  .option('--json', 'print one JSON value and nothing else on standard output');
addServeCommands(program);
addAccountCommands(program);
addBackupCommands(program);

program.parseAsync().catch((error: unknown) => {
  if (error instanceof Refusal) {
    console.error(error.toReply().message);
  } else {
    // The system's own complaints, such as a full disk, also need no stack.
    const isPlain = error instanceof StartupError || 'syscall' in Object(error);
    console.error(isPlain ? (error as Error).message : error);
  }
  process.exitCode = 1;
});

import type { Command } from 'commander';

/** With `--json`, one JSON value and nothing else; otherwise words for a person. */
export function report(command: Command, value: unknown, words: string): void {
  console.log(command.optsWithGlobals().json ? JSON.stringify(value) : words);
}

// Runs `jsm` from a checkout, building it first if need be.
import { spawn } from 'node:child_process';
import { buildWhatIsStale, jsmPath } from './lib/build';
import { runScript } from './lib/commands';

runScript(async () => {
  await buildWhatIsStale();
  const jsm = spawn(process.execPath, [jsmPath, ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
  // Ctrl-C reaches it from the terminal; a service manager signals only us.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => jsm.kill('SIGTERM'));
  jsm.on('exit', code => process.exit(code ?? 1));
});

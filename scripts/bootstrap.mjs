// Installs the packages if they are missing or out of date, then runs the
// TypeScript file named by the first argument. It can import only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const require = createRequire(new URL('../package.json', import.meta.url));

function stop(reason) {
  console.error(reason);
  process.exit(1);
}

function checkNodeVersion() {
  const [major, minor, patch] = process.versions.node.split('.').map(Number);
  const oldest = { 20: 19_004, 22: 13_000, 24: 3_000 }[major] ?? Infinity;
  if (major <= 24 && minor * 1000 + patch < oldest) {
    stop(`This needs Node 20.19.4+, 22.13+ or 24.3+, not ${process.version}.`);
  }
}

function isInstalled() {
  // npm writes this record last, so an interrupted install has none.
  const record = './node_modules/.package-lock.json';
  if (!existsSync(new URL(`../${record}`, import.meta.url))) {
    return false;
  }
  const installed = require(record).packages;
  const wanted = Object.entries(require('./package-lock.json').packages);
  return (
    wanted.every(
      ([place, { version, optional }]) =>
        !place || optional || installed[place]?.version === version,
    ) && sqliteLoads()
  );
}

/** It is compiled for one version of Node. Loaded here, Windows could not replace it. */
function sqliteLoads() {
  const check = "require('better-sqlite3')(':memory:')";
  return spawnSync(process.execPath, ['-e', check], { cwd: root }).status === 0;
}

function install() {
  console.log(
    '▸ Installing packages. The first time takes a few minutes, more if SQLite has to be compiled.',
  );
  const npm =
    process.env.npm_execpath ?? stop('Run this through npm, as `npm start`.');
  const { status } = spawnSync(
    process.execPath,
    [npm, 'ci', '--include=dev', '--no-audit', '--no-fund', '--progress'],
    { cwd: root, stdio: 'inherit' },
  );
  if (status !== 0) {
    stop('The packages could not be installed; npm says why above.');
  }
}

checkNodeVersion();
if (!isInstalled()) {
  install();
}

const [script] = process.argv.splice(2, 1);
require('tsx/cjs');
(await import('tsx/esm/api')).register();
require(`./${script}`);

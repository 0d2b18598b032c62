// Installs the package both ways outside the checkout, and runs it from there.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { provideChromium } from '../../scripts/lib/chromium';
import { announce, root, run, runScript } from '../../scripts/lib/commands';
import { tryInstalled } from './try-installed';

const { name, version } = require('../../package.json');

function npm(cwd: string, ...args: string[]): void {
  const cli = process.env.npm_execpath;
  assert(cli, 'Run this through npm, as `npm run test:install`.');
  assert(
    run(process.execPath, [cli, ...args, '--loglevel=error'], { cwd }),
    `npm ${args.join(' ')} failed.`,
  );
}

/** Each installs into an empty folder, and gives the path of the `jsm` that npm linked. */
const ways: Record<string, (folder: string) => string> = {
  tarball(folder) {
    npm(root, 'pack', '--pack-destination', folder);
    const tarball = path.join(folder, `${name}-${version}.tgz`);
    npm(folder, 'install', '--global', '--prefix', folder, tarball);
    return path.join(folder, 'bin', 'jsm');
  },
  git(folder) {
    fs.writeFileSync(path.join(folder, 'package.json'), '{}');
    npm(folder, 'install', '--no-audit', `git+${pathToFileURL(root)}`);
    return path.join(folder, 'node_modules', '.bin', 'jsm');
  },
};

runScript(async () => {
  const chromium = provideChromium();
  const asked = process.argv.slice(2);
  for (const way of asked.length > 0 ? asked : Object.keys(ways)) {
    const install = ways[way];
    assert(install, `Choose from ${Object.keys(ways).join(' and ')}.`);
    const folder = fs.mkdtempSync(path.join(tmpdir(), 'jsm-install-'));
    try {
      announce(`Installing from ${way} into ${folder}`);
      await tryInstalled(install(folder), path.join(folder, 'data'), chromium);
      console.log(`Installed from ${way}, jsm serve and jsm demo work.`);
    } finally {
      fs.rmSync(folder, { recursive: true, force: true });
    }
  }
});

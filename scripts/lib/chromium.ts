import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import {
  announce,
  findOnPath,
  installSystemPackage,
  run,
  runTool,
} from './commands';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const usualPlaces = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Ubuntu's package is only a script that asks for a snap. On Windows the check would open a window. */
function starts(file: string): boolean {
  return (
    process.platform === 'win32' ||
    run(file, ['--version'], { stdio: 'ignore' })
  );
}

function findChromium(): string | undefined {
  return [
    ...commands.map(findOnPath),
    ...usualPlaces,
    chromium.executablePath(),
  ].find(file => file && existsSync(file) && starts(file));
}

/** The browser named by CHROMIUM_PATH, else one on the machine, else a newly installed one. */
export function provideChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) {
    throw new Error(`CHROMIUM_PATH names ${chosen}, which does not exist.`);
  }
  let found = chosen || findChromium();
  if (!found && installSystemPackage('chromium')) {
    found = findChromium();
  }
  if (!found) {
    announce("Installing Playwright's Chromium");
    runTool('playwright', ['install', '--no-shell', 'chromium']);
    found = findChromium();
  }
  if (!found) {
    throw new Error(
      'Chromium could not be found or installed. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

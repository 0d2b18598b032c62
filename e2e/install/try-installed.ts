import assert from 'node:assert/strict';
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { authRoutes } from '../../core/contract/auth.contract';
import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { ApiUser } from '../../server/client/api-user';
import { runJsm, spawnJsm } from '../../server/testing/server-process';
import { plainJpeg } from '../../server/testing/test-photo';

const EMAIL = 'ana@example.com';

async function expectPage(
  browser: Browser,
  url: string,
  expectShown: (page: Page) => Promise<void>,
): Promise<void> {
  const page = await browser.newPage();
  const faults: string[] = [];
  page.on('pageerror', error => faults.push(error.message));
  page.on('response', reply => {
    if (reply.status() >= 400) {
      faults.push(`${reply.status()} ${reply.url()}`);
    }
  });
  await page.goto(url);
  await expectShown(page);
  assert.deepEqual(faults, []);
  await page.close();
}

/** Reaches each part that is loaded only on first use, so a missing dependency shows. */
async function tryServe(
  jsm: string[],
  environment: Record<string, string>,
  browser: Browser,
): Promise<void> {
  const command = async (line: string): Promise<{ code?: string }> => {
    const words = [...line.split(' '), '--json'];
    const { code, stdout, stderr } = await runJsm(environment, words, jsm);
    assert.equal(code, 0, stderr);
    return JSON.parse(stdout);
  };
  const server = await spawnJsm('serve', environment, jsm);
  try {
    await expectPage(browser, String(server.setupLink), page =>
      page.getByText('Company name').first().waitFor(),
    );
    await command(
      `company create --name Shine --timezone UTC --admin-name Ana --admin-email ${EMAIL}`,
    );
    const { code } = await command(`sign-in-code ${EMAIL}`);
    const { token } = await new ApiUser(server.url).call(
      authRoutes.verifySignIn,
      { body: { email: EMAIL, code } },
    );
    const admin = new ApiUser(server.url, token);
    await admin.uploadPhoto(await plainJpeg());
    const query = { from: '2027-01-04', to: '2027-01-10' };
    await admin.call(timeReviewRoutes.exportTimesheetsPdf, { query });
    await admin.call(timeReviewRoutes.exportTimesheetsCsv, { query });
    assert((await fetch(`${server.url}/openapi.json`)).ok);
    await command(
      `backup ${path.join(String(environment.DATA_DIR), 'backup')}`,
    );
  } finally {
    assert.equal(await server.stop(), 0);
  }
}

async function tryDemo(jsm: string[], browser: Browser): Promise<void> {
  const demo = await spawnJsm('demo', {}, jsm);
  try {
    for (const role of ['staff', 'manager', 'client']) {
      await expectPage(
        browser,
        `${demo.url}/demo/sign-in/${role}`,
        async page => {
          await page.getByRole('button', { name: 'Sign in here' }).click();
          await page.getByText('Messages').first().waitFor();
        },
      );
    }
  } finally {
    assert.equal(await demo.stop(), 0);
  }
}

export async function tryInstalled(
  bin: string,
  dataDir: string,
  executablePath: string,
): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  try {
    await tryServe([bin], { DATA_DIR: dataDir }, browser);
    await tryDemo([bin], browser);
  } finally {
    await browser.close();
  }
}

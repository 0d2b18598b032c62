import type { Page } from '@playwright/test';
import { plainJpeg } from '../../server/testing/test-photo';
import { chicago } from '../../server/testing/test-time';
import type { TestServer } from '../../server/testing/test-server';
import { test as base, expect, screenshot } from '../support';

/** Starts on the afternoon of Monday 8 February 2027. */
export const test = base.extend({
  async company({ server }, provide) {
    server.clock.runFrom(chicago('02-08 15:00'));
    await provide(await server.newCompany());
  },
});

/** Moves the server and each device to a time written as for `chicago`. */
export async function passTimeTo(
  time: string,
  server: TestServer,
  ...pages: Page[]
): Promise<void> {
  server.clock.runFrom(chicago(time));
  for (const page of pages) {
    await page.clock.setSystemTime(server.clock.now());
    // As when a phone is taken out of a pocket.
    await page.evaluate(
      `document.dispatchEvent(new Event('visibilitychange'))`,
    );
  }
}

/** Chromium stamps a position by the machine's clock, and a phone by its own. */
export async function stampFixesByPageClock(page: Page): Promise<void> {
  await page.addInitScript(
    `Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() })`,
  );
}

/** Numbers the pictures of one story, and fails if the page scrolls sideways. */
export function stepsOf(story: string) {
  let count = 0;
  return async (page: Page, name: string): Promise<void> => {
    count += 1;
    await screenshot(page, `${story}-${`${count}`.padStart(2, '0')}-${name}`);
    expect(
      await page.evaluate('document.documentElement.scrollWidth - innerWidth'),
    ).toBe(0);
  };
}

export async function takePhoto(page: Page, name: string): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name, exact: true }).click();
  await (
    await choosing
  ).setFiles({
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(),
  });
}

export function linkIn({ body }: { body: string }): string {
  return body.match(/http\S+/)?.[0] ?? '';
}

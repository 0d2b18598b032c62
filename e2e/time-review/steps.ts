import type { Page } from '@playwright/test';
import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import type { Person } from '../../server/client/signed-in-user';
import { chicago } from '../../server/testing/test-time';
import { test as base } from '../support';
import type { Device } from '../support/browser-device';

/** Starts on Monday 1 February 2027. `openNow` gives a browser whose clock agrees with the server's. */
export const test = base.extend<{
  openNow(person: Person, width: number, path: string): Promise<Device>;
}>({
  async company({ server }, provide) {
    server.clock.set(chicago('02-01 09:00'));
    await provide(await server.newCompany());
  },
  async openNow({ server, openAs }, provide) {
    await provide(async (person, width, path) => {
      const page = await openAs(person, { width });
      await page.clock.setSystemTime(server.clock.now());
      await page.goto(`/app/${path}`);
      return page;
    });
  },
});

/** What the queue says of one item, with its buttons: `Sam Cleaner, Late in`. */
export const caseOf = (page: Page, name: string) =>
  page.getByRole('group', { name });

export const pressIn = (scope: Pick<Page, 'getByRole'>, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export const entryOf = (reader: Person, id: string) =>
  reader.call(timeReviewRoutes.getTimeEntry, { params: { id } });

export const claim = (person: Person, body) =>
  person.call(timeclockRoutes.createTimeClaim, { body });

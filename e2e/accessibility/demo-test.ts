import { test as base, expect } from '@playwright/test';
import { openDemoEvening } from '../support/demo-evening';
import { watchLoading } from '../support/settle';

/** A worker's tests share one demo, so they look but save nothing. */
export const test = base.extend({
  demo: [
    async ({ browser }, provide) => {
      const demo = await openDemoEvening(browser);
      await provide(demo);
      await demo.close();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  async openAs({ demo }, provide) {
    let page;
    await provide(async (role, options) => {
      page = await demo.openAs(role, options);
      return Object.assign(page, { settle: watchLoading(page) });
    });
    await page.context().close();
    expect(page.faults).toEqual([]);
  },
});

import { expect, type Page } from '@playwright/test';
import { scheduleRoutes } from '../../core/contract/schedule.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { HOUR_MS, MINUTE_MS } from '../../core/rules/durations';
import type { TestCompany } from '../../server/testing/test-company';

export const addShiftNow = (company: TestCompany, details = {}) =>
  company.addShift(
    Date.now() - 2 * MINUTE_MS,
    Date.now() + 4 * HOUR_MS,
    details,
  );

/** Oldest first. */
export async function punchesOf({ admin }: TestCompany) {
  const { items } = await admin.call(timeclockRoutes.listPunches, {
    query: {},
  });
  return items.reverse();
}

export async function entriesOf({ admin }: TestCompany) {
  return (await admin.call(timeclockRoutes.listTimeEntries, { query: {} }))
    .items;
}

export async function statusOf({ admin }: TestCompany, { id }: { id: string }) {
  return (await admin.call(scheduleRoutes.getShift, { params: { id } })).status;
}

/** Resolves once the device has these texts on disk: by default the clock and the fences. */
export async function untilStored(page: Page, texts = ['"clock"', '"fences"']) {
  const isStored = () =>
    page.evaluate(`(async () => {
    const asked = request => new Promise(done => (request.onsuccess = () => done(request.result)));
    let stored = '';
    for (const { name } of await indexedDB.databases()) {
      const db = await asked(indexedDB.open(name));
      for (const store of db.objectStoreNames) {
        stored += await asked(db.transaction(store).objectStore(store).getAllKeys());
        stored += await asked(db.transaction(store).objectStore(store).getAll());
      }
      db.close();
    }
    return ${JSON.stringify(texts)}.every(text => stored.includes(text));
  })()`);
  await expect.poll(isStored).toBe(true);
}

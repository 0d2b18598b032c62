import { MINUTE_MS } from '../../core/rules/durations';
import { button, expect, metresFromSite, screenshot, test } from '../support';
import { addShiftNow, punchesOf } from '../timeclock/clock-steps';

test('4. Offline punch', async ({ server, company, openAs }) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(40) });
  await expect(button(page, 'Clock In')).toBeVisible();
  await page.cutNetwork();

  const before = Date.now();
  await button(page, 'Clock In').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  const after = Date.now();
  await screenshot(page, 'offline-punch');
  expect(await punchesOf(company)).toEqual([]);

  const syncedAt = after + 5 * MINUTE_MS;
  server.clock.set(syncedAt);
  await page.restoreNetwork();

  await expect.poll(() => punchesOf(company)).toHaveLength(1);
  const [punch] = await punchesOf(company);
  expect(punch).toMatchObject({ type: 'in', queued: true, held: false });
  expect(Date.parse(punch.deviceTime)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(punch.deviceTime)).toBeLessThanOrEqual(after);
  expect(Date.parse(punch.serverTime)).toBe(syncedAt);
  await expect(button(page, 'Clock Out')).toBeVisible();
});

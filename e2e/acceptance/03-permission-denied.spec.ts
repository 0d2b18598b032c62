import { button, expect, metresFromSite, screenshot, test } from '../support';
import { addShiftNow, punchesOf } from '../timeclock/clock-steps';

// A page cannot link to the browser's settings, so it gives the steps. The phone's
// Settings link is checked in src/features/today/clock-flow.test.tsx.
test('3. Permission denied', async ({ company, openAs }) => {
  await addShiftNow(company);
  const page = await openAs(company.staff);

  await button(page, 'Clock In').click();

  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('A punch counts only at the work site');
  await expect(dialog).toContainText('Set Location to Allow');
  await screenshot(page, 'permission-denied');
  expect(await punchesOf(company)).toEqual([]);

  await page.moveTo(metresFromSite(40));
  await button(page, 'Try again').click();
  await expect(button(page, 'Clock Out')).toBeVisible();
});

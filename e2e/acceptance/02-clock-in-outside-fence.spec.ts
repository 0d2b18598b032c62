import {
  button,
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  test,
} from '../support';
import { addShiftNow, punchesOf } from '../timeclock/clock-steps';

test('2. Clock-in outside fence', async ({ company, openAs }) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(900) });

  await button(page, 'Clock In').click();

  await expect(
    page.getByRole('heading', { name: 'You are 900 m from Acme Tower' }),
  ).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'outside-fence');
  await button(page, 'Close').click();
  await expect(button(page, 'Clock In')).toBeVisible();
  expect(await punchesOf(company)).toEqual([]);
});

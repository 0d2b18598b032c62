import {
  button,
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  test,
} from '../support';
import { addShiftNow, punchesOf, statusOf } from '../timeclock/clock-steps';

test('1. Clock-in inside fence', async ({ company, openAs }) => {
  const shift = await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(40) });
  await expect(page.getByText('On site · 40 m from Acme Tower')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'today-on-site');

  await button(page, 'Clock In').click();

  await expect(button(page, 'Clock Out')).toBeVisible();
  await expect
    .poll(() => punchesOf(company))
    .toMatchObject([
      { type: 'in', insideFence: true, shiftId: shift.id, flags: [] },
    ]);
  expect(await statusOf(company, shift)).toBe('in_progress');
  await screenshot(page, 'today-clocked-in');
});

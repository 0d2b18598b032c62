import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { punchBody } from '../../server/testing/test-time';
import { expect, screenshot, test } from '../support';
import { button, shown } from '../timeclock/clock-steps';

test('a manager sees a punch live, with its flags', async ({
  company,
  openAs,
}) => {
  const phone = await openAs(company.manager, { width: 390, path: 'today' });
  const desk = await openAs(company.admin, { width: 1280, path: 'time' });
  await expect(shown(phone, 'as soon as someone clocks in')).toBeVisible();
  await expect(shown(desk, 'No punches yet')).toBeVisible();

  await company.staff.call(timeclockRoutes.createPunch, {
    body: punchBody('in', company.site, Date.now(), { mocked: true }),
  });
  for (const page of [phone, desk]) {
    await expect(shown(page, company.site.name)).toBeVisible();
    await expect(shown(page, 'Inside fence')).toBeVisible();
    await expect(shown(page, 'simulated location')).toBeVisible();
  }
  await screenshot(phone, 'today');
  await screenshot(desk, 'time-punches');

  await button(phone, 'See all punches').click();
  await expect(button(phone, 'Status')).toBeVisible();
  await expect(shown(phone, 'simulated location')).toBeVisible();
  await screenshot(phone, 'time-punches');

  await button(desk, 'Status').click();
  await desk.getByRole('radio', { name: 'Approved' }).click();
  await expect(shown(desk, 'simulated location')).toBeHidden();

  const client = await openAs(company.client, { width: 390, path: 'today' });
  await expect(shown(client, 'Visits are not shown here yet')).toBeVisible();
  await expect(shown(client, 'Latest punches')).toBeHidden();
  await screenshot(client, 'client-today');
});

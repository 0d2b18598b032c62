import { expect, expectAccessible, screenshot, test } from '../support';

test('11. Inactive subscription: the gate is shown and every tab is blocked', async ({
  company,
  openAs,
}) => {
  await company.setSubscription('canceled');
  const page = await openAs(company.admin);
  const gate = page.getByRole('heading', { name: 'Subscription required' });

  await expect(gate).toBeVisible();
  await expect(page.getByText('Brightway Cleaning')).toBeVisible();
  await expect(page.getByText('Canceled')).toBeVisible();
  await expect(page.getByText(/Manage on web/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'gate');

  for (const tab of ['today', 'schedule', 'messages', 'inventory', 'more']) {
    await page.goto(`/app/${tab}`);
    await expect(gate).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  }

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('still not active')).toBeVisible();

  await company.setSubscription('active');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
});

test('a lapse reaches a cleaner who has the app open, who can then sign out', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();

  await company.setSubscription('past_due');

  await expect(page.getByText('Past due')).toBeVisible();
  await expect(page.getByText(/Manage on web/)).toHaveCount(0);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

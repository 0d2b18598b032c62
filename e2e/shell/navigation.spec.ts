import { expect, expectAccessible, screenshot, test } from '../support';

const heading = (page, name) =>
  page.getByRole('heading', { name, exact: true, level: 1 });

for (const width of [390, 1280]) {
  test(`every screen has a URL, and Back, Forward and reload work at ${width}`, async ({
    company,
    openAs,
  }) => {
    const page = await openAs(company.admin, { width });
    await expect(page).toHaveURL('/app/today');
    await screenshot(page, 'today');

    await page.getByRole('tab', { name: 'More' }).click();
    await expect(page).toHaveURL('/app/more');
    await expect(page.getByText('Alex Admin', { exact: true })).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'more');

    await page.getByRole('button', { name: /^Settings/ }).click();
    await expect(page).toHaveURL('/app/settings');
    await expect(page).toHaveTitle('Settings · Brightway Cleaning');
    await expect(
      page.getByRole('tab', { name: 'More', selected: true }),
    ).toHaveCount(width >= 900 ? 1 : 0);

    await page.goBack();
    await expect(heading(page, 'More')).toBeVisible();
    await page.goBack();
    await expect(
      page.getByRole('tab', { name: 'Today', selected: true }),
    ).toBeVisible();
    await page.goForward();
    await expect(heading(page, 'More')).toBeVisible();
    await page.goForward();
    await expect(heading(page, 'Settings')).toBeVisible();

    await page.reload();
    await expect(heading(page, 'Settings')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/app/more');
    await expect(heading(page, 'More')).toBeVisible();
  });
}

test('after a reload, the browser’s Back still leads to the screen before', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { path: 'more' });
  await page.getByRole('button', { name: /^Settings/ }).click();
  await expect(page).toHaveURL('/app/settings');
  await page.reload();
  await expect(heading(page, 'Settings')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'More')).toBeVisible();
  await expect(page).toHaveURL('/app/more');
});

test('the top bar leads from an inner screen to a tab', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { width: 1280, path: 'settings' });
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page).toHaveURL('/app/today');
  await expect(
    page.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeVisible();
  await expect(heading(page, 'Settings')).toHaveCount(0);
});

test('an unknown URL, and a screen for another role, say so', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.client, { path: 'no/such/screen?x=1' });
  await expect(page.getByText('Page not found')).toBeVisible();
  await expect(page).toHaveURL('/app/no/such/screen?x=1');

  await page.goto('/app/settings/company');
  await expect(page.getByText('Not available for your account')).toBeVisible();
  await screenshot(page, 'forbidden');
  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page).toHaveURL('/app/today');
  await expect(
    page.getByRole('tab', { name: /Schedule|Inventory/ }),
  ).toHaveCount(0);
});

test('with no network the app starts cold, on a screen never opened before', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff);
  await page.cutNetwork();

  await page.goto('/app/outbox');
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'offline');

  await page.restoreNetwork();
  await expect(page.getByText('You’re offline')).toHaveCount(0);
});

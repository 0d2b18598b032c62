import { companyRoutes } from '../../core/contract/company.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import {
  expect,
  expectAccessible,
  screenshot,
  signInOn,
  test,
} from '../support';

test('phone, alerts and language are saved to the account', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { path: 'settings' });
  await page.getByRole('textbox', { name: /Phone/ }).fill('(312) 555-0142');
  await expectAccessible(page);
  await screenshot(page, 'settings');
  await page.getByRole('button', { name: 'Save phone' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  const reminders = page.getByRole('switch', { name: 'Shift reminders' });
  await reminders.click();
  await expect(reminders).not.toBeChecked();
  await expect(page.getByRole('switch', { name: 'Missed shifts' })).toHaveCount(
    0,
  );

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page).toHaveTitle('Ajustes · Brightway Cleaning');
  await expect
    .poll(() => company.staff.call(peopleRoutes.getMe))
    .toMatchObject({
      phone: '+13125550142',
      language: 'es',
      notifications: { shiftReminders: false, messages: true },
    });
});

test('a switch that could not be saved goes back, and says why', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.client, { path: 'settings' });
  await expect(page.getByRole('switch')).toHaveCount(3);
  await page.cutNetwork();
  const messages = page.getByRole('switch', { name: 'New messages' });
  await messages.click();
  await expect(page.getByText(/connection|reach/i)).toBeVisible();
  await expect(messages).toBeChecked();
});

test('the admin changes the company’s week and overtime rule', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, {
    width: 1280,
    path: 'settings/company',
  });
  await page.getByRole('radio', { name: 'Sun' }).click();
  await page.getByRole('radio', { name: 'California' }).click();
  await expectAccessible(page);
  await screenshot(page, 'company-settings');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/app/more');
  expect(await company.admin.call(companyRoutes.getCompany)).toMatchObject({
    weekStartsOn: 7,
    overtimeRule: 'california',
    timezone: 'America/Chicago',
  });
});

test('after a sign-out the next person starts at Today, and sees nothing of the first', async ({
  server,
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, { path: 'settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

  await signInOn(page, server, company.client);
  await expect(page).toHaveURL('/app/today');
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Casey Client', { exact: true })).toBeVisible();
  await expect(page.getByText('Alex Admin')).toHaveCount(0);
});

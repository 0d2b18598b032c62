import { peopleRoutes } from '../../core/contract/people.contract';
import { issueSetupLink } from '../../server/features/company';
import { beginWork } from '../../server/services/work';
import {
  button,
  codeFor,
  expect,
  expectAccessible,
  screenshot,
  test,
} from '../support';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const moreTab = page => page.getByRole('tab', { name: 'More' });

async function lastMail(server, person) {
  const { body: text } = (await server.mailTo(person.email)).at(-1);
  return {
    code: text.match(/\b\d{6}\b/)[0],
    link: text.match(/http\S+#token=\S+/)[0],
  };
}

test('an emailed code signs in, typed untidily, and resumes the URL that was opened', async ({
  server,
  company,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/app/settings');
  await field(page, 'Email').fill(` ${company.staff.email.toUpperCase()} `);
  await expectAccessible(page);
  await screenshot(page, 'sign-in');
  await button(page, 'Email me a code').click();

  await expect(field(page, 'Code')).toBeFocused();
  const { code } = await lastMail(server, company.staff);
  await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in-code');

  await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a code from the admin works without asking for mail', async ({
  server,
  company,
  newDevice,
}) => {
  const { code } = await codeFor(server, company.staff);
  const page = await newDevice();
  await page.goto('/');
  await button(page, 'I already have a code').click();
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');

  await field(page, 'Email').fill(company.staff.email);
  await button(page, 'I already have a code').click();
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await expect(moreTab(page)).toBeVisible();
});

test('a link that a mail scanner opened twice still works, once', async ({
  server,
  company,
  newDevice,
}) => {
  const page = await newDevice({ width: 1280 });
  await page.goto('/app/settings');
  await field(page, 'Email').fill(company.client.email);
  await button(page, 'Email me a code').click();
  await expect(field(page, 'Code')).toBeVisible();
  const { link } = await lastMail(server, company.client);

  const scanner = await newDevice();
  await scanner.goto(link);
  await expect(button(scanner, 'Sign in here')).toBeVisible();
  await scanner.reload();
  await expect(button(scanner, 'Open the app')).toBeVisible();
  await expectAccessible(scanner);
  await screenshot(scanner, 'link');

  const fromMail = await page.context().newPage();
  await fromMail.goto(link);
  await button(fromMail, 'Sign in here').click();
  await expect(fromMail).toHaveURL('/app/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await button(scanner, 'Sign in here').click();
  await expect(scanner.getByText('That link has been used')).toBeVisible();
});

test('a copied link can be pasted into the sign-in screen', async ({
  server,
  company,
  newDevice,
}) => {
  const { link } = await codeFor(server, company.staff);
  const page = await newDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(link);
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await button(page, 'Sign in with email instead').click();

  await field(page, 'Email').press('ControlOrMeta+V');
  await button(page, 'Sign in here').click();
  await expect(moreTab(page)).toBeVisible();
});

test('a spent link signs nobody out', async ({ company, openAs }) => {
  const page = await openAs(company.staff);
  await page.goto('/app/sign-in#token=spent');
  await button(page, 'Sign in here').click();
  await expect(page.getByText('That link has been used')).toBeVisible();
  await button(page, 'Go on as Sam Cleaner').click();
  await expect(moreTab(page)).toBeVisible();
});

test('the language chosen at sign-in becomes the account’s', async ({
  server,
  company,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/');
  await page.getByRole('radio', { name: 'Español' }).click();
  await field(page, 'Correo').fill((await codeFor(server, company.staff)).link);
  await button(page, 'Entrar aquí').click();

  await expect(page.getByRole('tab', { name: 'Más' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect
    .poll(() => company.staff.call(peopleRoutes.getMe))
    .toMatchObject({ language: 'es' });
});

test('the first-run link creates the company, in the device’s time zone and with the overtime rule that must be chosen', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice({ width: 1280, timezone: 'America/Denver' });
  await page.goto(await issueSetupLink(beginWork(server.platform)));
  await field(page, 'Company name').fill('Summit Cleaning');
  await field(page, 'Your name').fill('Zoë Muñoz');
  await field(page, 'Your email').fill('zoe@example');
  await button(page, 'Create company').click();
  await expect(field(page, 'Your email')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expectAccessible(page);
  await screenshot(page, 'setup');

  await field(page, 'Your email').fill('zoe@example.com');
  await button(page, 'Create company').click();
  await expect(page.getByText('Check the marked')).toBeVisible();
  await page.getByRole('radio', { name: 'California' }).click();
  await button(page, 'Create company').click();
  await expect(page).toHaveURL('/app/today');
  await expect(page).toHaveTitle('Today · Summit Cleaning');
  await page.goto('/app/settings/company');
  await expect(page.getByText('America/Denver')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'California' })).toBeChecked();
});

import type { Page } from '@playwright/test';
import { issueSetupLink } from '../../server/features/company';
import { beginWork } from '../../server/services/work';
import { chicago } from '../../server/testing/test-time';
import { tab } from '../inventory/steps';
import { pick, typeHours } from '../schedule/steps';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';
import { download } from '../timesheets/exported-files';

const SITES = [
  ['Lakeview Clinic', 'Lakeview Health', '120 S Clark St', '41.8801, -87.631'],
  ['Lakeview Lab', 'Lakeview Health', '900 N Wells St', '41.8992, -87.6344'],
  ['Harbor Law', 'Harbor Partners', '9 Pier Road', '41.8917, -87.6086'],
  ['Fulton Lofts', 'Fulton Homes', '811 W Fulton St', '41.8866, -87.6482'],
  ['Fulton Annex', 'Fulton Homes', '320 N Morgan St', '41.8876, -87.6522'],
] as const;

const CLEANERS = [
  'María Delgado',
  'José Ángel Hernández Villanueva',
  'Linh Tran',
  'Omar Haddad',
  'Grace Okafor',
  'Piotr Nowak',
  'Dee O’Neil',
  'Rosa Díaz',
];

const field = (page: Page, label: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${label}`) });

async function openFromMore(page: Page, entry: string) {
  await tab(page, 'More').click();
  await button(page, new RegExp(`^${entry}`)).click();
}

async function typeSite(page: Page, at: number) {
  const [name, customer, address, position] = SITES[at];
  await field(page, 'Site name').fill(name);
  await field(page, 'Address').fill(address);
  if (SITES[at - 1]?.[1] === customer) {
    await pick(page, 'Customer', customer);
  } else {
    if (at > 0) {
      await button(page, 'New customer').click();
    }
    await field(page, 'Customer name').fill(customer);
  }
  await field(page, 'Position').fill(position);
}

async function printLabels(page: Page) {
  await button(page, 'Print all labels').click();
  await screenshot(page, 'owner-08-print');
  const { bytes } = await download(page, 'Letter');
  expect(bytes.subarray(0, 5).toString()).toBe('%PDF-');
}

test('an owner at a desk sets up a company and prints its labels', async ({
  server,
  newDevice,
}) => {
  test.slow();
  server.clock.set(chicago('02-01 09:00'));
  const page = await newDevice({ width: 1280 });
  await page.clock.setSystemTime(server.clock.now());
  const dialog = page.getByRole('dialog');

  await test.step('creates the company', async () => {
    await page.goto(await issueSetupLink(beginWork(server.platform)));
    await field(page, 'Company name').fill('Summit Cleaning');
    await page.getByRole('radio', { name: 'Over 40 h a week' }).click();
    await field(page, 'Your name').fill('Zoë Muñoz');
    await field(page, 'Your email').fill('zoe@example.com');
    await screenshot(page, 'owner-01-company');
    await button(page, 'Create company').click();
    await expect(shown(page, '0 of 3 steps done')).toBeVisible();
    await screenshot(page, 'owner-02-today');
  });

  await test.step('adds a site with its areas and checklist', async () => {
    await button(page, /^Add a site/).click();
    await typeSite(page, 0);
    await screenshot(page, 'owner-03-site-form');
    await button(page, 'Save').click();

    await button(page, 'Add area').click();
    await screenshot(page, 'owner-04-area');
    await field(page, 'Name').fill('Lobby');
    await button(page, 'Save and add another').click();
    await expect(field(page, 'Name')).toHaveValue('');
    await field(page, 'Name').fill('Restroom');
    await button(page, 'Save').click();

    await button(page, 'Add checklist').click();
    await field(page, 'Name').fill('Nightly');
    for (const area of ['Lobby', 'Restroom']) {
      await button(page, `Add items · ${area}`).click();
      await dialog.getByRole('button', { name: area, exact: true }).click();
      await screenshot(page, 'owner-05-items');
      await dialog.getByRole('button', { name: 'Add items' }).click();
    }
    await screenshot(page, 'owner-06-checklist');
    await button(page, 'Save').click();
    await expect(button(page, /^Nightly/)).toBeVisible();
    await screenshot(page, 'owner-07-site');
    await printLabels(page);
  });

  await test.step('adds four more, copying the checklist, and prints', async () => {
    await openFromMore(page, 'Sites');
    for (const at of [1, 2, 3, 4]) {
      await button(page, 'Add site').click();
      await typeSite(page, at);
      await button(page, 'Save').click();
      await button(page, /^Copy/).click();
      await dialog.getByText('Lakeview Clinic').click();
      await expect(field(page, 'Name')).toHaveValue('Nightly');
      await button(page, 'Save').click();
      await printLabels(page);
      await button(page, 'Back').click();
    }
    await expect(shown(page, '5 sites')).toBeVisible();
    await screenshot(page, 'owner-09-sites');
  });

  await test.step('invites eight cleaners', async () => {
    await tab(page, 'Today').click();
    await button(page, /^Invite your employees/).click();
    for (const [at, name] of CLEANERS.entries()) {
      await expect(field(page, 'Name')).toHaveValue('');
      await field(page, 'Name').fill(name);
      await field(page, 'Email').fill(`cleaner${at}@example.com`);
      await field(page, 'Payroll ID').fill(`E-10${at}`);
      if (at < CLEANERS.length - 1) {
        await button(page, 'Send and invite another').click();
      }
    }
    await screenshot(page, 'owner-10-invite');
    await button(page, 'Send invitation').click();
    await expect(shown(page, '2 of 3 steps done')).toBeVisible();
    await tab(page, 'More').click();
    await expectAccessible(page);
    await screenshot(page, 'owner-11-more');
    await button(page, /^People/).click();
    await expect(shown(page, 'Rosa Díaz').first()).toBeVisible();
    await screenshot(page, 'owner-12-people');
    await tab(page, 'Customers').click();
    await expect(shown(page, '3 customers')).toBeVisible();
    await screenshot(page, 'owner-13-customers');
  });

  await test.step('schedules each of them, every week', async () => {
    await tab(page, 'Schedule').click();
    for (const [at, name] of CLEANERS.entries()) {
      await button(page, new RegExp(`^Add a shift for ${name} on Mon`)).click();
      await pick(page, 'Site', SITES[at % SITES.length][0]);
      await typeHours(page, '2027-02-01', '18:00', at ? '22:00' : '02:00');
      await page.getByRole('switch', { name: 'Repeat weekly' }).click();
      await page.getByRole('checkbox', { name: 'Thu' }).click();
      await screenshot(page, 'owner-14-shift');
      await button(page, 'Save').click();
      await expect(input(page, 'Start')).toBeHidden();
    }
    await button(page, 'Next week').click();
    await expect(
      button(page, /(Mon, Feb 8|Thu, Feb 11).*Scheduled/),
    ).toHaveCount(16);
    await screenshot(page, 'owner-15-week');
    await tab(page, 'Today').click();
    await expect(shown(page, 'Get started')).toHaveCount(0);
    await screenshot(page, 'owner-16-today');
  });
});

import { authRoutes } from '../../core/contract/auth.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import { sitesRoutes } from '../../core/contract/sites.contract';
import {
  allShifts,
  local,
} from '../../server/features/schedule/testing/schedule-scene';
import {
  button,
  expect,
  expectAccessible,
  input,
  metresFromSite,
  screenshot,
  shown,
  test,
} from '../support';
import { comingMonday, pick } from './steps';

const monday = comingMonday();
const field = (page, label: string) =>
  page.getByRole('textbox', { name: new RegExp(`^${label}`) });

test('a new company is led from nothing to its first shift', async ({
  server,
  openAs,
}) => {
  const { admin } = await server.newEmptyCompany();
  const page = await openAs(admin, { position: metresFromSite(0) });
  await expect(shown(page, '0 of 3 steps done')).toBeVisible();
  await screenshot(page, 'getting-started');

  await button(page, /^Add a site/).click();
  await button(page, 'Save').click();
  await expect(page.locator('[aria-invalid=true]')).toHaveCount(4);
  await field(page, 'Site name').fill('Lakeview Clinic');
  await field(page, 'Address').fill('120 S Clark St');
  await field(page, 'Customer name').fill('Lakeview Health');
  await page.moveTo(metresFromSite(0));
  await button(page, 'Use my location').click();
  await expect(field(page, 'Position')).toHaveValue('41.880000, -87.630000');
  await expectAccessible(page);
  await screenshot(page, 'site-form');
  await button(page, 'Save').click();
  await expect(button(page, 'Add area')).toBeVisible();
  await button(page, 'Back').click();

  await expect(shown(page, '1 of 3 steps done')).toBeVisible();
  await button(page, /^Invite your employees/).click();
  await field(page, 'Name').fill('María Delgado');
  await field(page, 'Email').fill(' Maria@Example.com ');
  await field(page, 'Phone').fill('(312) 555-0142');
  await expectAccessible(page);
  await screenshot(page, 'invite');
  await button(page, 'Send invitation').click();

  await expect(shown(page, '2 of 3 steps done')).toBeVisible();
  await button(page, /^Schedule a shift/).click();
  await pick(page, 'Employee', 'María Delgado');
  await input(page, 'Date').fill(monday);
  await button(page, 'Save').click();

  await expect(page).toHaveURL(/today/);
  await expect(shown(page, 'Get started')).toHaveCount(0);
  expect(await allShifts(admin)).toMatchObject([
    {
      userName: 'María Delgado',
      siteName: 'Lakeview Clinic',
      start: local(`${monday} 18:00`),
    },
  ]);
  expect(
    (await admin.call(sitesRoutes.listSites, { query: {} })).items,
  ).toMatchObject([
    { customerName: 'Lakeview Health', lat: 41.88, radiusM: 150 },
  ]);
  expect(await server.mailTo('maria@example.com')).toHaveLength(1);
});

test('a site is found, corrected, archived and restored', async ({
  company,
  openAs,
}) => {
  await company.addSite({ name: 'Riverside Lofts', lat: 41.9 });
  await company.addShift(local(`${monday} 18:00`), local(`${monday} 22:00`));
  const page = await openAs(company.manager, { path: 'sites' });
  await expect(shown(page, '2 sites')).toBeVisible();
  await expectAccessible(page);
  await page.getByPlaceholder('Search sites').fill('tower');
  await expect(shown(page, /^1 site$/)).toBeVisible();
  await button(page, /Acme Tower.*Acme Offices/).click();

  await button(page, 'Edit site').click();
  await field(page, 'Radius').fill('20');
  await field(page, 'Position').fill('41.8825, -87.6441');
  await field(page, 'Instructions').fill('Alarm code is with the guard.');
  await button(page, 'Save').click();
  await expect(field(page, 'Radius')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Radius').fill('200');
  await button(page, 'Save').click();
  await expect(shown(page, '41.882500, -87.644100')).toBeVisible();

  const cleaner = await openAs(company.staff, {
    path: `sites/${company.site.id}`,
  });
  await expect(shown(cleaner, 'Alarm code is with the guard.')).toBeVisible();
  await expect(button(cleaner, 'Edit site')).toHaveCount(0);

  await button(page, 'Archive site').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Archive site' })
    .click();
  await expect(button(page, 'Restore site')).toBeVisible();
  expect(await allShifts(company.manager)).toEqual([]);
  await button(page, 'Restore site').click();
  await expect(button(page, 'Edit site')).toBeVisible();
});

test('an admin shows a sign-in code, then deactivates and hands the shifts over', async ({
  server,
  company,
  openAs,
}) => {
  await company.addShift(local(`${monday} 18:00`), local(`${monday} 22:00`), {
    repeatWeekly: true,
  });
  const page = await openAs(company.admin, { path: 'people' });
  await button(page, /Sam Cleaner/).click();
  await expect(button(page, /Acme Tower/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Show sign-in code/).click();
  const code = await page
    .getByRole('dialog')
    .getByText(/^\d{6}$/)
    .innerText();
  await screenshot(page, 'sign-in-code');
  expect(
    (
      await server.anonymous.attempt(authRoutes.verifySignIn, {
        body: { email: company.staff.email, code },
      })
    ).status,
  ).toBe(200);
  await button(page, 'Done').click();

  await button(page, 'Deactivate').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(shown(page, 'Sam Cleaner has 55 future shifts')).toBeVisible();
  await pick(page, 'Give them to', 'Morgan Manager');
  await screenshot(page, 'hand-over');
  await button(page, 'Hand over').click();
  await expect(button(page, 'Reactivate')).toBeVisible();
  expect(
    await allShifts(company.admin, { userId: company.manager.id }),
  ).toHaveLength(55);
});

test('an admin promotes a cleaner, and is told beside the field of an email in use', async ({
  company,
  openAs,
}) => {
  const { id, email } = company.staff;
  const page = await openAs(company.admin, {
    width: 1280,
    path: `people/${id}`,
  });
  await button(page, 'Edit person').click();
  await page.getByRole('radio', { name: 'Manager' }).click();
  await page.getByRole('switch', { name: /^Admin/ }).click();
  await field(page, 'Payroll ID').fill('E-1042');
  await field(page, 'Email').fill(company.manager.email);
  await button(page, 'Save').click();
  await expect(field(page, 'Email')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Email').fill(email);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit person')).toBeVisible();
  expect(
    await company.admin.call(peopleRoutes.getUser, { params: { id } }),
  ).toMatchObject({ role: 'manager', isAdmin: true, payrollId: 'E-1042' });
});

test('a customer is added with a contact, and archived', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.admin, { path: 'people?list=customers' });
  await button(page, 'Add customer').click();
  await field(page, 'Name').fill('Harbor Law');
  await field(page, 'Billing email').fill('ap@harbor.example');
  await button(page, 'Save').click();
  await button(page, 'Invite a contact').click();
  await field(page, 'Name').fill('Dana Harbor');
  await field(page, 'Email').fill('dana@harbor.example');
  await button(page, 'Send invitation').click();
  await expect(button(page, /Dana Harbor.*dana@/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Archive customer').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Archive customer' })
    .click();
  await expect(button(page, 'Restore customer')).toBeVisible();
  expect(
    (
      await company.admin.call(peopleRoutes.listUsers, {
        query: { active: 'false' },
      })
    ).items,
  ).toMatchObject([{ name: 'Dana Harbor' }]);
});

test('a cleaner can write to a colleague but manage nobody, and a client has no People', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { path: 'people' });
  await expect(button(page, /Morgan Manager/)).toBeVisible();
  await expect(button(page, 'Invite')).toHaveCount(0);
  await button(page, /Morgan Manager/).click();
  await expect(button(page, 'Message')).toBeVisible();
  await expect(button(page, 'Deactivate')).toHaveCount(0);
  await button(page, 'Message').click();
  await expect(page).toHaveURL(/\/messages\//);
  await expect(
    page.getByRole('heading', { name: 'Morgan Manager' }),
  ).toBeVisible();

  const client = await openAs(company.client, { path: 'more' });
  await expect(button(client, /Settings/)).toBeVisible();
  await expect(button(client, /People|Sites/)).toHaveCount(0);
});

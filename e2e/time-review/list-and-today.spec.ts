import { chicago, punchAt, workAt } from '../../server/testing/test-time';
import {
  button,
  expect,
  expectAccessible,
  screenshot,
  shown,
} from '../support';
import { entriesOf } from '../timeclock/clock-steps';
import { pressIn, test } from './steps';

const total = (page, name: string) =>
  page.getByRole('group', { name, exact: true });

test('the list totals its filter, and approves a selection or all without flags', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  const rosa = await company.addPerson('staff', { name: 'Rosa Díaz' });
  for (const day of ['02-01', '02-02', '02-03']) {
    for (const [person, start, end] of [
      [rosa, `${day} 10:00`, `${day} 12:00`],
      [staff, `${day} 18:00`, `${day} 22:00`],
    ] as const) {
      await company.addShift(chicago(start), chicago(end), {
        userId: person.id,
      });
      await workAt(server, person, site, start, end);
    }
  }
  await workAt(server, staff, site, '02-04 06:00', '02-04 07:30');

  const desk = await openNow(manager, 1280, 'time');
  const phone = await openNow(company.admin, 390, 'time');
  await expect(total(desk, 'Hours: 19:30')).toBeVisible();
  await expect(shown(desk, 'Not scheduled')).toBeVisible();
  await expect(shown(phone, '4:00 scheduled').first()).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'list');
  await screenshot(phone, 'list');

  await phone
    .getByRole('checkbox', { name: /^Select Rosa/ })
    .first()
    .click();
  await pressIn(phone, 'Approve 1 selected');
  await pressIn(phone.getByRole('dialog'), 'Approve');
  await expect(total(desk, 'To approve: 5')).toBeVisible();

  await pressIn(desk, 'Employee');
  await desk.getByRole('radio', { name: /Sam Cleaner/ }).click();
  await expect(total(desk, 'Hours: 13:30')).toBeVisible();
  await desk.reload();
  await expect(button(desk, 'Employee: Sam Cleaner')).toBeVisible();
  await pressIn(desk, 'Approve all without flags (3)');
  await pressIn(desk.getByRole('dialog'), 'Approve');
  await expect(total(phone, 'To approve: 2')).toBeVisible();
  const unapproved = (await entriesOf(company)).filter(
    ({ status }) => status !== 'approved',
  );
  expect(unapproved).toMatchObject([
    { userName: 'Sam Cleaner', status: 'needs_review' },
    { userName: 'Rosa Díaz', status: 'ready' },
    { userName: 'Rosa Díaz', status: 'ready' },
  ]);
});

test('Today shows who is on site, late and missing, and leads to cover', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  const rosa = await company.addPerson('staff', { name: 'Rosa Díaz' });
  const linh = await company.addPerson('staff', { name: 'Linh Tran' });
  await company.addPerson('staff', { name: 'Omar Free' });
  const end = chicago('02-01 23:00');
  await company.addShift(chicago('02-01 18:00'), end);
  await company.addShift(chicago('02-01 18:00'), end, { userId: rosa.id });
  await company.addShift(chicago('02-01 19:00'), end, { userId: linh.id });
  await punchAt(server, staff, 'in', site, chicago('02-01 18:02'));
  server.clock.set(chicago('02-01 19:15'));

  const page = await openNow(manager, 390, 'today');
  await expect(
    page.getByRole('button', { name: /Rosa Díaz.*Missing for 1 h 1\d min/ }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /Linh Tran.*1\d min late/ }),
  ).toBeVisible();
  await expect(shown(page, 'Acme Tower · Since 6:02 PM')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'today');

  await page.getByRole('button', { name: /^(1 Late|Late.{1,2}1)$/ }).click();
  await expect(page).toHaveURL('/app/time/absences');
  await expect(button(page, 'Cover for Rosa Díaz')).toBeVisible();
  await expect(shown(page, /min late/)).toBeVisible();
  await screenshot(page, 'absences');
  await page.goBack();

  await punchAt(server, linh, 'in', site, chicago('02-01 19:16'));
  await expect(shown(page, 'Since 7:16 PM · Late in')).toBeVisible();
  await expect(shown(page, /min late/)).toBeHidden();

  await pressIn(page, 'Cover for Rosa Díaz');
  await pressIn(page, 'Send Omar Free');
  await page.getByRole('dialog').getByRole('button', { name: /now/i }).click();
  await expect(shown(page, 'On site now')).toBeVisible();
  await expect(button(page, 'Cover for Rosa Díaz')).toBeHidden();
});

test('a manager who is not an admin cannot decide their own time', async ({
  server,
  company,
  openNow,
}) => {
  const { manager, site } = company;
  const id = await workAt(server, manager, site, '02-01 18:00', '02-01 22:00');
  const page = await openNow(manager, 390, `time/entries/${id}`);
  await expect(
    shown(page, 'Only an admin can change or approve their own time.'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Approve|Correct|Void)$/ }),
  ).toHaveCount(0);
});

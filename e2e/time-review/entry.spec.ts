import { timeReviewRoutes as routes } from '../../core/contract/time-review.contract';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  workAt,
} from '../../server/testing/test-time';
import {
  button,
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  shown,
  typeMoment,
} from '../support';
import { entriesOf } from '../timeclock/clock-steps';
import { entryOf, pressIn, test } from './steps';

const reasonBox = page => page.getByRole('textbox', { name: 'Reason' });

async function expectRefusal(page, cause: string | RegExp) {
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(
    page.getByRole('alert').filter({ hasText: cause }),
  ).toBeVisible();
}

test('a correction names each mistake, keeps what was typed and leaves the original', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  await company.addSite({ name: 'Birch Clinic' });
  await company.addShift(chicago('02-01 18:00'), chicago('02-01 22:00'));
  const { entryId } = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-01 18:00:40'),
    { lat: metresFromSite(60).lat },
  );
  await punchAt(server, staff, 'out', site, chicago('02-01 21:00'), {
    lat: metresFromSite(-120).lat,
    accuracyM: 25,
  });
  await workAt(server, staff, site, '02-02 06:00', '02-02 08:00');
  server.clock.set(chicago('02-02 12:00'));

  const page = await openNow(manager, 390, `time/entries/${entryId}`);
  await expect(shown(page, 'Clocked out 1 h before')).toBeVisible();
  for (const fact of ['120 m', '±25 m']) {
    await expect(shown(page, fact).first()).toBeVisible();
  }
  await expectAccessible(page);
  await screenshot(page, 'entry');

  await pressIn(page, 'Correct');
  await typeMoment(page, 'End', '02-01 17:00');
  await expectRefusal(page, 'This is required.');
  await reasonBox(page).fill('Stayed to strip the lobby floor');
  await expectRefusal(page, 'The end must be after the start.');
  await page.getByLabel('End: time').fill('');
  await expectRefusal(page, 'This is required.');
  await typeMoment(page, 'End', '02-02 19:00');
  await expectRefusal(page, 'at most 24 hours');
  await typeMoment(page, 'End', '02-02 13:00');
  await expectRefusal(page, 'in the future');
  await typeMoment(page, 'End', '02-02 07:00');
  await expectRefusal(page, 'overlaps the time at Acme Tower');

  await typeMoment(page, 'End', '02-02 01:00');
  await pressIn(page, 'Add unpaid break');
  await page.getByLabel('Break 1 start').fill('23:45');
  await page.getByLabel('Break 1 end').fill('02:00');
  await expectRefusal(page, 'A break must lie inside the entry');
  await page.getByLabel('Break 1 end').fill('00:15');
  await pressIn(page, 'Site: Acme Tower');
  await page.getByRole('radio', { name: /Birch Clinic/ }).click();
  await expect(shown(page, '6:29')).toBeVisible();
  await expect(reasonBox(page)).toHaveValue('Stayed to strip the lobby floor');
  await expectAccessible(page);
  await screenshot(page, 'correct');
  await page.cutNetwork();
  await expectRefusal(page, 'This needs a connection.');
  await page.restoreNetwork();
  await pressIn(page, 'Save and approve');

  await expect(shown(page, 'Replaced')).toBeVisible();
  expect(await entryOf(manager, entryId)).toMatchObject({
    status: 'approved',
    siteName: 'Birch Clinic',
    start: iso('02-01 18:00:40'),
    end: iso('02-02 01:00'),
    breaks: [{ start: iso('02-01 23:45'), end: iso('02-02 00:15') }],
  });

  const desk = await openNow(company.admin, 1280, `time/entries/${entryId}`);
  await pressIn(desk, 'Void');
  await desk.getByRole('radio', { name: 'Entered twice' }).click();
  await pressIn(desk.getByRole('dialog'), 'Void');
  await expect(desk.getByRole('listitem')).toContainText([
    'Clocked in',
    'Clocked out',
    /Corrected.*Morgan Manager.*9:00 PM.*1:00 AM.*lobby floor/,
    'Approved',
    /Voided.*Alex Admin.*Entered twice/,
  ]);
  await screenshot(desk, 'entry');
  await expect(button(page, 'Correct')).toBeHidden();
});

test('the second of two managers is told, and overwrites nothing', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager, admin } = company;
  await company.addShift(chicago('02-01 18:00'), chicago('02-01 22:00'));
  const { entryId } = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-01 18:20'),
  );
  server.clock.set(chicago('02-02 12:00'));

  const page = await openNow(manager, 390, `time/entries/${entryId}/correct`);
  await expect(shown(page, '10:00 PM is the scheduled end')).toBeVisible();
  await pressIn(page, 'Use 10:00 PM');
  await reasonBox(page).fill('Forgot to clock out');

  await admin.call(routes.correctTimeEntry, {
    params: { id: entryId },
    body: { start: iso('02-01 18:00'), reason: 'Waited for the guard' },
  });
  await expect(shown(page, 'Corrected · Alex Admin')).toBeVisible();
  await screenshot(page, 'changed-meanwhile');
  await expectRefusal(page, 'Someone changed this');
  expect((await entryOf(admin, entryId)).end).toBeNull();

  await pressIn(page, 'Keep my changes on top');
  await expect(page.getByLabel('Start: time')).toHaveValue('18:00');
  await pressIn(page, 'Save and approve');
  await expect(reasonBox(page)).toBeHidden();
  expect(await entryOf(admin, entryId)).toMatchObject({
    start: iso('02-01 18:00'),
    end: iso('02-01 22:00'),
    status: 'approved',
  });
});

test('a missed shift that was worked after all is added, as an adjustment once locked', async ({
  server,
  company,
  openNow,
}) => {
  await company.addShift(chicago('02-02 18:00'), chicago('02-02 22:00'));
  server.clock.set(chicago('02-09 09:00'));
  await company.admin.call(routes.lockPayPeriod, {
    body: { from: '2027-02-01', to: '2027-02-07' },
  });

  const page = await openNow(company.manager, 1280, 'time/review');
  await pressIn(page, 'They worked');
  await expect(button(page, 'Employee: Sam Cleaner')).toBeVisible();
  await reasonBox(page).fill('The client saw them there');
  await screenshot(page, 'add');
  await pressIn(page, 'Save and approve');
  await pressIn(page.getByRole('dialog'), 'Cancel');
  await expect(page.getByRole('alert')).toContainText('is locked');

  await pressIn(page, 'Save and approve');
  await pressIn(page, 'Add as adjustment');
  await expect(shown(page, 'Nothing needs review')).toBeVisible();
  expect(await entriesOf(company)).toMatchObject([
    { start: iso('02-02 18:00'), end: iso('02-02 22:00'), status: 'approved' },
  ]);

  await page.getByRole('tab', { name: 'All punches' }).click();
  await pressIn(page, 'Dates: Last 14 days');
  await page.getByRole('radio', { name: 'Last pay period' }).click();
  await expect(page).toHaveURL(/from=2027-02-01&to=2027-02-07/);
});

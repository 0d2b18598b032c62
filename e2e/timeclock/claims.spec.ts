import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { HOUR_MS } from '../../core/rules/durations';
import {
  chicago,
  chicagoIso,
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
  test,
  typeMoment,
} from '../support';
import { addShiftNow, entriesOf, untilStored } from './clock-steps';

async function claimsOf({ staff }) {
  return (await staff.call(timeclockRoutes.listTimeClaims, { query: {} }))
    .items;
}

test('a forgotten Monday does not stop Tuesday, and is reported offline', async ({
  server,
  company,
  openAs,
}) => {
  await punchAt(
    server,
    company.staff,
    'in',
    company.site,
    chicago('02-08 18:00'),
  );
  await company.addShift(chicago('02-09 18:00'), chicago('02-09 22:00'));
  server.clock.set(chicago('02-09 18:00'));
  const page = await openAs(company.staff, { position: metresFromSite(40) });
  await expect(page.getByText('You never clocked out')).toBeVisible();
  await screenshot(page, 'forgotten');
  await page.cutNetwork();

  await button(page, 'Clock In').click();
  await button(page, 'I forgot to clock out').click();
  await typeMoment(page, 'When you left', '02-08 17:00');
  await button(page, 'Send report').click();
  await expect(shown(page, /end must be after/i)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'claim-forgot');
  await typeMoment(page, 'When you left', '02-08 22:00');
  await button(page, 'Send report').click();
  await expect(button(page, 'Clock Out')).toBeVisible();
  await expect(page.getByText('You never clocked out')).toBeHidden();

  await page.restoreNetwork();
  await expect
    .poll(() => entriesOf(company))
    .toMatchObject([
      { running: true },
      { end: chicagoIso('02-08 22:00'), seconds: 0, status: 'needs_review' },
    ]);
});

test('with no location and no network, claims clock a cleaner in and out', async ({
  company,
  openAs,
}) => {
  const shift = await addShiftNow(company);
  const page = await openAs(company.staff);
  await untilStored(page);
  await page.cutNetwork();
  await page.reload();

  await button(page, 'Clock In').click();
  await button(page, "I can't get a location").click();
  await expect(button(page, 'Site: Acme Tower')).toBeVisible();
  await screenshot(page, 'claim-no-location');
  await button(page, 'Clock in and report').click();
  await button(page, 'Clock Out').click();
  await button(page, "I can't get a location").click();
  await button(page, 'Clock out and report').click();
  await expect(button(page, 'Clock In')).toBeVisible();

  await page.restoreNetwork();
  await expect
    .poll(() => entriesOf(company))
    .toMatchObject([
      { shiftId: shift.id, end: expect.any(String), held: true },
    ]);
});

test('My hours shows the week, a change with its reason, and the answer to a dispute', async ({
  server,
  company,
  openAs,
}) => {
  const { staff, manager, site } = company;
  const id = await workAt(server, staff, site, '02-08 18:00', '02-08 22:00');
  await workAt(server, staff, site, '02-09 18:00', '02-09 22:05');
  server.clock.set(chicago('02-10 09:00'));
  await manager.call(timeReviewRoutes.correctTimeEntry, {
    params: { id },
    body: {
      end: chicagoIso('02-08 21:30'),
      reason: 'The alarm was set at 9:30',
    },
  });
  server.clock.set(chicago('02-10 17:00'));
  const page = await openAs(staff, { path: 'hours?week=2027-02-08' });
  await expect(shown(page, '7:35')).toBeVisible();
  await page.getByRole('button', { name: /9:30\sPM/ }).click();
  await expect(shown(page, 'The alarm was set at 9:30')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'hours');

  await button(page, 'This is wrong').click();
  await page.getByLabel('What happened').fill('I took the bins out after that');
  await screenshot(page, 'claim-dispute');
  await button(page, 'Send report').click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(shown(page, 'Waiting for an answer')).toBeVisible();
  await manager.call(timeReviewRoutes.approveTimeEntry, {
    params: { id },
    body: { reason: 'The camera shows 9:30' },
  });
  await expect(shown(page, 'The camera shows 9:30')).toBeVisible();
  await expect(shown(page, 'Declined')).toBeVisible();
  await screenshot(page, 'hours-reports');
  await page.getByRole('tab', { name: 'Changes' }).click();
  await expect(shown(page, 'Morgan Manager changed your time')).toBeVisible();
  await screenshot(page, 'hours-changes');
});

test('time that could not be punched is reported offline, and waits in view', async ({
  server,
  company,
  openAs,
}) => {
  server.clock.set(chicago('02-10 09:00'));
  const page = await openAs(company.staff, { path: 'hours', width: 1280 });
  await untilStored(page);
  await page.cutNetwork();

  await button(page, 'Report a problem').click();
  await page
    .getByRole('button', { name: "I worked but couldn't punch" })
    .click();
  await button(page, 'Site').click();
  await page.getByRole('radio', { name: /Acme Tower/ }).click();
  await typeMoment(page, 'Start', '02-09 18:00');
  await typeMoment(page, 'End', '02-09 22:00');
  await page.getByLabel('What happened').fill('My battery died');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();
  await screenshot(page, 'hours-waiting');

  await page.restoreNetwork();
  await expect
    .poll(() => claimsOf(company))
    .toMatchObject([
      {
        kind: 'not_punched',
        reason: 'My battery died',
        end: chicagoIso('02-09 22:00'),
      },
    ]);
});

test('a missed shift is reported as worked without typing its site or hours', async ({
  company,
  openAs,
}) => {
  const end = Math.floor(Date.now() / HOUR_MS) * HOUR_MS - HOUR_MS;
  const shift = await company.addShift(end - 4 * HOUR_MS, end);
  const page = await openAs(company.staff, { path: `shifts/${shift.id}` });

  await button(page, "I worked but couldn't punch").click();
  await page.getByLabel('What happened').fill('I left my phone at home');
  await screenshot(page, 'missed-shift-claim');
  await button(page, 'Send report').click();

  await expect
    .poll(() => claimsOf(company))
    .toMatchObject([
      { siteId: shift.siteId, start: shift.start, end: shift.end },
    ]);
  await expect(shown(page, /^Missed$/)).toHaveCount(0);
});

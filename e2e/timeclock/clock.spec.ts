import { sitesRoutes } from '../../core/contract/sites.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { MINUTE_MS } from '../../core/rules/durations';
import { chicago, punchAt, punchBody } from '../../server/testing/test-time';
import {
  button,
  expect,
  metresFromSite,
  screenshot,
  shown,
  test,
} from '../support';
import {
  addShiftNow,
  entriesOf,
  punchesOf,
  statusOf,
  untilStored,
} from './clock-steps';

const onSite = { position: metresFromSite(40) };

test('the button is in view on a small phone, in Spanish, under the offline banner', async ({
  company,
  openAs,
}) => {
  const site = await company.addSite({
    name: 'Centro Médico Lakeshore, edificio norte',
    sop: 'Entra por el muelle de carga.\n'.repeat(12),
  });
  await addShiftNow(company, { siteId: site.id });
  const page = await openAs(company.staff, {
    ...onSite,
    language: 'es',
    context: { viewport: { width: 360, height: 640 } },
  });
  await expect(button(page, 'Marcar entrada')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'today-spanish');
  await page.cutNetwork();
  await button(page, 'Marcar entrada').click();
  await expect(button(page, 'Marcar salida')).toBeInViewport({ ratio: 1 });
  await screenshot(page, 'today-spanish-offline');
});

test('three quick taps make one "in" and no "out"', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, onSite);
  await expect(page.getByText('On site')).toBeVisible();
  await button(page, 'Clock In').click({ clickCount: 3, delay: 65 });
  await expect(button(page, 'Clock Out')).toBeVisible();
  await expect.poll(() => punchesOf(company)).toMatchObject([{ type: 'in' }]);
});

test('a whole shift is worked from offline cold starts, and arrives in order', async ({
  company,
  openAs,
}) => {
  await company.admin.call(sitesRoutes.editSite, {
    params: { id: company.site.id },
    body: { sop: 'The alarm code is at the desk.' },
  });
  const shift = await addShiftNow(company);
  const page = await openAs(company.staff, onSite);
  await untilStored(page);
  await page.cutNetwork();

  await page.reload();
  await expect(page.getByText('The alarm code is at the desk.')).toBeVisible();
  await button(page, 'Clock In').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.reload();
  await button(page, 'Clock Out').click();
  await expect(button(page, 'Clock In')).toBeVisible();
  await screenshot(page, 'today-done');

  await page.restoreNetwork();
  await expect
    .poll(() => punchesOf(company))
    .toMatchObject([{ type: 'in' }, { type: 'out' }]);
  expect(await statusOf(company, shift)).toBe('done');
});

test('at a site with no shift, offline, the phone offers that site', async ({
  company,
  openAs,
}) => {
  const { lat } = metresFromSite(3_000);
  const clinic = await company.addSite({ name: 'North Clinic', lat });
  await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(3_000) });
  await untilStored(page);
  await page.cutNetwork();
  await page.reload();

  await button(page, 'Clock In').click();
  await button(page, 'Clock in at North Clinic instead').click();
  await expect(page.getByText('Not on your schedule')).toBeVisible();
  await screenshot(page, 'unscheduled');

  await page.restoreNetwork();
  await expect
    .poll(() => entriesOf(company))
    .toMatchObject([
      { siteId: clinic.id, shiftId: null, flags: ['unscheduled'] },
    ]);
});

test('a fence that moved while the phone was offline holds the punch, and says so', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, onSite);
  await expect(button(page, 'Clock In')).toBeVisible();
  await page.cutNetwork();
  await button(page, 'Clock In').click();
  await company.admin.call(sitesRoutes.editSite, {
    params: { id: company.site.id },
    body: { lat: metresFromSite(900).lat },
  });
  await page.restoreNetwork();

  await expect(page.getByText('Waiting for a manager')).toBeVisible();
  await screenshot(page, 'held');
  expect(await punchesOf(company)).toMatchObject([{ held: true }]);
});

test('a live punch that the server refuses is shown, and leaves nothing waiting', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, {
    ...onSite,
    context: { serviceWorkers: 'block' },
  });
  await page.route('**/punches', async route => {
    await company.staff.call(timeclockRoutes.createPunch, {
      body: punchBody('in', company.site, Date.now() - MINUTE_MS),
    });
    await route.continue();
  });
  await button(page, 'Clock In').click();

  await expect(page.getByRole('dialog')).toContainText(
    'You are already clocked in',
  );
  await screenshot(page, 'refused');
  await button(page, 'OK').click();
  await expect(button(page, 'Clock Out')).toBeVisible();
  await expect(page.getByText('Saved on this phone')).toBeHidden();
  expect(await punchesOf(company)).toHaveLength(1);
});

test("at 01:00 Today shows Monday's night shift", async ({
  server,
  company,
  openAs,
}) => {
  server.clock.set(chicago('02-08 12:00'));
  await company.addShift(chicago('02-08 22:00'), chicago('02-09 06:00'));
  await company.addShift(chicago('02-09 14:00'), chicago('02-09 18:00'));
  await punchAt(
    server,
    company.staff,
    'in',
    company.site,
    chicago('02-08 22:05'),
  );
  server.clock.set(chicago('02-09 01:00'));
  const page = await openAs(company.staff, {
    ...onSite,
    width: 1280,
    timezone: 'America/Los_Angeles',
  });

  await expect(shown(page, /Yesterday · 10:00\sPM – 6:00\sAM/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /On the clock/ }),
  ).toContainText('2:55');
  await screenshot(page, 'today-night');
});

test('a shift added while Today is open appears', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, onSite);
  await expect(page.getByText('No shift coming up')).toBeVisible();
  await screenshot(page, 'today-empty');
  await addShiftNow(company);
  await expect(page.getByRole('heading', { name: 'Acme Tower' })).toBeVisible();
});

test('walking into the fence asks "Clock in?", and one tap does it', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(180) });
  await expect(page.getByText('180 m from Acme Tower')).toBeVisible();
  await page.moveTo(metresFromSite(140));
  await expect(page.getByRole('heading', { name: 'Clock in?' })).toBeVisible();
  await screenshot(page, 'prompt');
  await button(page, 'Clock in now').click();
  await expect.poll(() => punchesOf(company)).toMatchObject([{ type: 'in' }]);
});

test('a manager with a shift clocks in from their own Today', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company, { userId: company.manager.id });
  const page = await openAs(company.manager, onSite);
  await button(page, 'Not now').click();
  await screenshot(page, 'manager-clock');
  await button(page, 'Clock In').click();
  await expect
    .poll(() => punchesOf(company))
    .toMatchObject([{ userId: company.manager.id }]);
});

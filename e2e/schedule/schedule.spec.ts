import { peopleRoutes } from '../../core/contract/people.contract';
import { scheduleRoutes } from '../../core/contract/schedule.contract';
import { addDays } from '../../core/rules/dates';
import { HOUR_MS, MINUTE_MS, toIso } from '../../core/rules/durations';
import {
  allShifts,
  local,
  onWall,
} from '../../server/features/schedule/testing/schedule-scene';
import { addChecklist } from '../../server/testing/test-checklists';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';
import { comingMonday, pick, typeHours } from './steps';

const monday = comingMonday();
const day = (offset: number): string => addDays(monday, offset);

test('a phone set to Los Angeles picks and shows the company’s time', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.manager, {
    timezone: 'America/Los_Angeles',
    path: 'schedule?week=2027-02-08',
  });
  await button(page, 'Add shift').click();
  await pick(page, 'Employee', 'Sam Cleaner');
  await pick(page, 'Site', 'Acme Tower');
  await typeHours(page, '2027-02-08', '18:00', '22:00');
  await button(page, 'Save').click();

  await expect(
    button(page, /^Sam Cleaner, Mon, Feb 8.*6:00\sPM – 10:00\sPM/),
  ).toBeVisible();
  expect(await allShifts(company.manager)).toMatchObject([
    { start: '2027-02-09T00:00:00.000Z' },
  ]);
});

for (const width of [390, 1280]) {
  test(`an overnight repeat is added, moved and ended, ${width} wide`, async ({
    company,
    openAs,
  }) => {
    const starts = async () =>
      (await allShifts(company.manager, { to: day(13) })).map(({ start }) =>
        onWall(start),
      );
    const page = await openAs(company.manager, {
      width,
      path: `schedule?week=${monday}`,
    });

    await button(page, /^Add a shift for Sam Cleaner on Mon/).click();
    await pick(page, 'Site', 'Acme Tower');
    await typeHours(page, monday, '22:00', '21:00');
    await button(page, 'Save').click();
    await expect(
      shown(page, 'A shift can last at most 16 hours.'),
    ).toBeVisible();
    await input(page, 'End').fill('06:00');
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await page.getByRole('checkbox', { name: 'Wed' }).click();
    await expect(shown(page, /8 h, ending on Tue/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'shift-form');
    await button(page, 'Save').click();

    await expect(
      button(page, /^Sam Cleaner, (Mon|Wed).*Scheduled, Overnight$/),
    ).toHaveCount(2);
    await expectAccessible(page);
    await button(page, /^Sam Cleaner, Wed/).click();
    await expect(page.getByRole('checkbox', { name: 'Mon' })).toBeChecked();
    await input(page, 'Start').fill('23:00');
    await page.getByRole('radio', { name: 'This and following' }).click();
    await screenshot(page, 'shift-edit');
    await button(page, 'Save').click();
    await expect
      .poll(starts)
      .toEqual([
        `${day(0)} 22:00`,
        `${day(2)} 23:00`,
        `${day(7)} 23:00`,
        `${day(9)} 23:00`,
      ]);

    await button(page, /^Sam Cleaner, Wed.*11:00\sPM/).click();
    await input(page, 'End').fill('05:00');
    await button(page, 'Delete').click();
    await page
      .getByRole('dialog')
      .getByText('This shift', { exact: true })
      .click();
    await expect(
      button(page, /^Add a shift for Sam Cleaner on Wed/),
    ).toBeVisible();
    await button(page, 'Next week').click();
    await button(page, /^Sam Cleaner, Wed/).click();
    await button(page, 'Delete').click();
    await page.getByRole('dialog').getByText('This and following').click();
    await expect.poll(starts).toEqual([`${day(0)} 22:00`, `${day(7)} 23:00`]);
    expect(await allShifts(company.manager)).toHaveLength(2);
  });
}

test('a shift is given one of its site’s checklists, and loses it with the site', async ({
  company,
  openAs,
}) => {
  const { template } = await addChecklist(company);
  await company.addSite({ name: 'Riverside Lofts' });
  await company.addShift(local(`${monday} 18:00`), local(`${monday} 22:00`));
  const page = await openAs(company.manager, {
    path: `schedule?week=${monday}`,
  });
  const saved = () => allShifts(company.manager);

  await button(page, /^Sam Cleaner, Mon/).click();
  await pick(page, 'Checklist', template.name);
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject([{ templateId: template.id }]);

  await button(page, /^Sam Cleaner, Mon/).click();
  await expect(button(page, /^Checklist/)).toContainText(template.name);
  await screenshot(page, 'shift-checklist');
  await pick(page, 'Site', 'Riverside Lofts');
  await button(page, 'Save').click();
  await expect
    .poll(saved)
    .toMatchObject([{ siteName: 'Riverside Lofts', templateId: null }]);
});

test('a cleaner sees only their own shifts, live, and after a cold start with no network', async ({
  company,
  openAs,
}) => {
  await company.addShift(local(`${monday} 09:00`), local(`${monday} 11:00`), {
    userId: company.manager.id,
  });
  const page = await openAs(company.staff, { path: 'schedule' });
  await expect(shown(page, 'No shifts coming up')).toBeVisible();

  await company.addShift(local(`${monday} 22:00`), local(`${day(1)} 06:00`));
  const shift = button(page, /10:00\sPM – 6:00\sAM.*Acme Tower.*Overnight/);
  await expect(shift).toBeVisible();
  await expect(shown(page, /9:00\sAM/)).toHaveCount(0);
  await expectAccessible(page);

  await page.cutNetwork();
  await expect(async () => {
    await page.reload();
    await expect(shift).toBeVisible({ timeout: 2_000 });
  }).toPass();
});

test('the reminder follows its shift, and is withdrawn by a deletion or the toggle', async ({
  company,
  openAs,
}) => {
  const first = Date.now() + 2 * HOUR_MS;
  const startOf = (slot: number): number => first + slot * HOUR_MS;
  const addAt = async (slot: number, name: string) =>
    company.addShift(startOf(slot), startOf(slot + 0.5), {
      siteId: (await company.addSite({ name })).id,
    });
  await addAt(0, 'Muted Site');
  const deleted = await addAt(1, 'Deleted Site');
  const moved = await addAt(2, 'Moved Site');
  const page = await openAs(company.staff);
  await page.clock.install();
  await page.goto('/app/schedule');
  const cards = button(page, /Site.*Scheduled/);
  await expect(cards).toHaveCount(3);

  // Banners come and go, so each is noted as it appears.
  const banners = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    new MutationObserver(() => {
      const [, site] =
        /starts in 30 minutes(\w+ Site)/.exec(
          document.body.textContent ?? '',
        ) ?? [];
      site && seen.add(site);
    }).observe(document.body, {
      childList: true,
      characterData: true,
      subtree: true,
    });
    return seen;
  });
  const remindedOf = () => banners.evaluate(seen => [...seen]);
  const passTo = async (slot: number, minutesBefore: number) =>
    page.clock.fastForward(
      startOf(slot) -
        minutesBefore * MINUTE_MS -
        (await page.evaluate(() => Date.now())),
    );
  const setToggle = async (checked: boolean) => {
    await company.staff.call(peopleRoutes.editMe, {
      body: { notifications: { shiftReminders: checked } },
    });
    await expect(
      page.getByRole('switch', { name: /Shift reminders/ }),
    ).toBeChecked({ checked, timeout: 20_000 });
  };

  await company.admin.call(scheduleRoutes.editShift, {
    params: { id: moved.id },
    body: { start: toIso(startOf(3)), end: toIso(startOf(3.5)) },
  });
  await company.admin.call(scheduleRoutes.deleteShift, {
    params: { id: deleted.id },
    query: {},
  });
  await expect(cards).toHaveCount(2);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Settings/).click();
  await setToggle(false);
  await passTo(0, 29);
  await setToggle(true);
  await passTo(3, 31);
  expect(await remindedOf()).toEqual([]);
  await passTo(3, 30);
  await expect.poll(remindedOf).toEqual(['Moved Site']);
});

test('a missed shift alerts the manager, who sends a free cleaner', async ({
  server,
  company,
  openAs,
}) => {
  const start = Date.now() - 40 * MINUTE_MS;
  server.clock.set(start - HOUR_MS);
  const missed = await company.addShift(start, start + 4 * HOUR_MS);
  server.clock.runFrom(Date.now());
  const free = await company.addPerson('staff', {
    name: 'Frankie Free',
    phone: '312 555 0142',
  });
  const page = await openAs(company.manager, { path: `shifts/${missed.id}` });
  await expect(shown(page, /^Missed$/)).toBeVisible();

  await button(page, 'Cover').click();
  await expect(button(page, 'Send Frankie Free')).toBeVisible();
  await expect(button(page, 'Send Sam Cleaner')).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'cover');
  await server.runDueWork();
  await expect(shown(page, 'Missed shift: Sam Cleaner')).toBeVisible();
  await button(page, 'Send Frankie Free').click();
  await page.getByRole('dialog').getByText('In 30 min').click();

  await expect(button(page, /Covered by Frankie Free/)).toBeVisible();
  await expect(shown(page, /^Missed$/)).toBeVisible();
  expect(await allShifts(free)).toMatchObject([
    { end: missed.end, status: 'scheduled' },
  ]);
  expect(
    (await server.mailTo(free.email)).map(({ subject }) => subject),
  ).toContain('Your schedule changed');
});

import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  punchBody,
  workAt,
} from '../../server/testing/test-time';
import {
  button,
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  shown,
} from '../support';
import { caseOf, claim, entryOf, pressIn, test } from './steps';

async function haveAMessyWeek(server, company) {
  const { staff, site, manager } = company;
  for (const day of ['01', '02', '03', '04', '05', '06', '07']) {
    await company.addShift(
      chicago(`02-${day} 18:00`),
      chicago(`02-${day} 22:00`),
    );
  }
  const upload = (type, time, details = {}) =>
    staff.call(timeclockRoutes.createPunch, {
      body: punchBody(type, site, chicago(time), { queued: true, ...details }),
    });

  const late = await workAt(server, staff, site, '02-01 18:25', '02-01 22:00');
  const early = await workAt(server, staff, site, '02-02 18:00', '02-02 21:20');

  server.clock.set(chicago('02-04 09:00'));
  const typed = await manager.call(timeReviewRoutes.addTimeEntry, {
    body: {
      userId: staff.id,
      siteId: site.id,
      start: iso('02-03 18:00'),
      end: iso('02-03 22:00'),
      reason: 'Phone was flat',
      approve: true,
    },
  });
  const overlap = (await upload('in', '02-03 18:04')).entryId;
  await upload('out', '02-03 22:30');

  await punchAt(server, staff, 'in', site, chicago('02-04 18:00'));
  server.clock.set(chicago('02-04 22:00'));
  const far = (
    await upload('out', '02-04 22:00', { lat: metresFromSite(900).lat })
  ).entryId;

  server.clock.set(chicago('02-06 09:00'));
  const claimed = await claim(staff, {
    kind: 'not_punched',
    siteId: site.id,
    start: iso('02-05 18:00'),
    end: iso('02-05 22:00'),
    reason: 'I left my phone at home',
  });
  const forgotten = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-06 18:00'),
  );
  server.clock.set(chicago('02-08 09:00'));
  return {
    late,
    early,
    typed: typed.id,
    overlap,
    far,
    claimed: claimed.entryId,
    forgotten: forgotten.entryId,
  };
}

test('the queue is worst first, says what happened, and empties a tap at a time', async ({
  server,
  company,
  openNow,
}) => {
  const ids = await haveAMessyWeek(server, company);
  const { manager } = company;
  const page = await openNow(manager, 390, 'time/review');
  const desk = await openNow(company.admin, 1280, 'time/review');
  const about = kind => caseOf(page, `Sam Cleaner, ${kind}`);

  await expect(desk.getByRole('heading', { level: 2 })).toHaveText(
    [
      'Over 16 hours',
      'Employee’s claim',
      'Outside the fence',
      'Overlaps other time',
      'Late in',
      'Early out',
      'Missed shift',
    ],
    { ignoreCase: true },
  );
  await expectAccessible(desk);
  await screenshot(desk, 'queue');
  await screenshot(page, 'queue');

  await expect(about('Over 16 hours')).toContainText(
    'Clocked in at 6:00 PM and never clocked out.',
  );
  await expect(about('Over 16 hours')).toContainText(
    '10:00 PM is the scheduled end',
  );
  await pressIn(about('Over 16 hours'), 'End at 10:00 PM');

  await expect(about('Employee’s claim')).toContainText(
    'I left my phone at home',
  );
  await pressIn(about('Employee’s claim'), 'Accept claim');

  await expect(about('Outside the fence')).toContainText(
    'The clock-out was 900 m from the site, whose fence is 150 m.',
  );
  await pressIn(about('Outside the fence'), 'Approve');
  await expect(about('Outside the fence')).toBeHidden();

  await expect(about('Overlaps other time')).toContainText(
    /6:04 PM – 10:30 PM.*6:00 PM – 10:00 PM/,
  );
  await screenshot(page, 'overlap');
  await pressIn(about('Overlaps other time'), 'Keep this: Held');
  await page.getByRole('radio', { name: /paid in another entry/ }).click();
  await pressIn(page.getByRole('dialog'), 'Keep this');
  await expect(about('Overlaps other time')).toBeHidden();

  await expect(about('Late in')).toContainText('Clocked in 25 min after');
  await expect(about('Early out')).toContainText('Clocked out 40 min before');
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressIn(page, 'Approve 2 selected');
  await pressIn(page.getByRole('dialog'), 'Approve');

  await pressIn(about('Missed shift'), 'Confirm no-show');
  await expect(shown(page, 'Nothing needs review')).toBeVisible();
  await expect(shown(desk, 'Nothing needs review')).toBeVisible();

  const outcomes = {};
  for (const [name, id] of Object.entries(ids)) {
    const { status, seconds } = await entryOf(manager, id);
    outcomes[name] = `${status} ${seconds / 60}`;
  }
  expect(outcomes).toEqual({
    late: 'approved 215',
    early: 'approved 200',
    typed: 'void 0',
    overlap: 'approved 266',
    far: 'approved 240',
    claimed: 'approved 240',
    forgotten: 'approved 240',
  });
});

test('a double tap decides one card, and a claim is declined with an answer', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  const disputed = await workAt(
    server,
    staff,
    site,
    '02-01 18:00',
    '02-01 22:00',
  );
  const first = await workAt(server, staff, site, '02-02 18:00', '02-02 22:00');
  const second = await workAt(
    server,
    staff,
    site,
    '02-03 18:00',
    '02-03 22:00',
  );
  await claim(staff, {
    kind: 'dispute',
    entryId: disputed,
    end: iso('02-01 23:00'),
    reason: 'I stayed for the carpets',
  });

  const page = await openNow(manager, 1280, 'time/review');
  const dispute = caseOf(page, 'Sam Cleaner, Employee’s claim');
  await expect(dispute).toContainText(
    'They ask for Mon, Feb 1, 6:00 PM – 11:00 PM.',
  );
  await pressIn(dispute, 'Decline');
  await page.getByLabel('Your answer').fill('The building closed at ten');
  await pressIn(page.getByRole('dialog'), 'Decline');
  await expect(dispute).toBeHidden();
  expect(await entryOf(manager, disputed)).toMatchObject({
    status: 'approved',
    end: iso('02-01 22:00'),
    claims: [{ status: 'declined', answer: 'The building closed at ten' }],
  });

  // With the timers held, the second tap comes within the double tap however slow the machine is.
  await page.clock.pauseAt(server.clock.now() + 600_000);
  const approvals = button(page, 'Approve');
  await approvals.first().click();
  await expect(approvals.last()).toBeDisabled();
  await page.clock.resume();
  await expect(approvals).toHaveCount(1);
  await expect(approvals).toBeEnabled();
  expect((await entryOf(manager, first)).status).toBe('approved');
  expect((await entryOf(manager, second)).status).toBe('needs_review');
});

test('time with nothing to propose is voided from its card, or ended by typing the time alone', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  const stray = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-01 10:00'),
  );
  const night = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-02 22:00'),
  );
  server.clock.set(chicago('02-04 09:00'));
  const page = await openNow(manager, 390, 'time/review');
  const cases = caseOf(page, 'Sam Cleaner, Over 16 hours');
  await expect(cases).toHaveCount(2);
  await screenshot(page, 'no-proposal');

  await pressIn(cases.first(), 'Void');
  await page.getByRole('radio', { name: 'Punched by mistake' }).click();
  await pressIn(page.getByRole('dialog'), 'Void');
  await expect(cases).toHaveCount(1);

  await pressIn(cases, 'Set the times');
  await page.getByLabel('End: time').fill('23:00');
  await page.getByLabel('End: time').fill('02:30');
  await page.getByLabel('Reason').fill('The guard saw them leave');
  await screenshot(page, 'set-the-times');
  await pressIn(page, 'Save and approve');
  await expect(shown(page, 'Nothing needs review')).toBeVisible();
  expect((await entryOf(manager, stray.entryId)).status).toBe('void');
  expect((await entryOf(manager, night.entryId)).end).toBe(iso('02-03 02:30'));
});

test('time that a dispute or a correction adds to a locked period is paid in the next', async ({
  server,
  company,
  openNow,
}) => {
  const { staff, site, manager } = company;
  const id = await workAt(server, staff, site, '02-01 18:00', '02-01 22:00');
  server.clock.set(chicago('02-09 09:00'));
  await manager.call(timeReviewRoutes.approveTimeEntry, {
    params: { id },
    body: {},
  });
  await manager.call(timeReviewRoutes.lockPayPeriod, {
    body: { from: '2027-02-01', to: '2027-02-07' },
  });
  await claim(staff, {
    kind: 'dispute',
    entryId: id,
    end: iso('02-01 23:00'),
    reason: 'I stayed for the carpets',
  });

  const page = await openNow(manager, 390, 'time/review');
  await pressIn(page, 'Accept claim');
  await expect(shown(page, 'paid as an adjustment')).toBeVisible();

  await page.goto(`/app/time/entries/${id}/correct`);
  await page.getByLabel('Start: time').fill('17:30');
  await page.getByLabel('Reason').fill('Fetched the keys first');
  await pressIn(page, 'Save and approve');
  await pressIn(page.getByRole('dialog'), 'Add as adjustment');
  await expect(shown(page, 'paid as an adjustment')).toBeVisible();

  const phone = await openNow(staff, 390, 'hours');
  await expect(shown(phone, '1:30').first()).toBeVisible();
  await screenshot(phone, 'hours-adjusted');
  expect(await entryOf(manager, id)).toMatchObject({
    seconds: 4 * 3600,
    claims: [{ status: 'accepted' }],
  });
});

test('old missed shifts are still in the queue, and are confirmed together', async ({
  server,
  company,
  openNow,
}) => {
  for (const day of ['02-01', '02-02']) {
    await company.addShift(chicago(`${day} 18:00`), chicago(`${day} 22:00`));
  }
  server.clock.set(chicago('04-01 09:00'));
  const page = await openNow(
    company.manager,
    1280,
    'time/review?kind=missed_shift',
  );
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await screenshot(page, 'no-shows');
  await pressIn(page, 'Confirm 2 no-shows');
  await pressIn(page.getByRole('dialog'), 'Confirm');
  await expect(shown(page, 'Nothing needs review')).toBeVisible();
});

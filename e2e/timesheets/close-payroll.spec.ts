import type { Page } from '@playwright/test';
import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { chicago, workAt } from '../../server/testing/test-time';
import { expect, expectAccessible, screenshot, shown } from '../support';
import { caseOf, pressIn, test } from '../time-review/steps';
import { csvRows, download, pdfTotals } from './exported-files';
import {
  FORTNIGHT,
  MONDAY_AFTER,
  sendQueued,
  workMessyFortnight,
} from './messy-fortnight';

/*
 * Worked out by hand, under California's rule.
 *
 * Sam  Mon 1   2 (from Sunday night) + 8   8 regular, 2 overtime
 *      Tue 2   8, to the scheduled end     8
 *      Wed 3   13                          8, 4 overtime, 1 double
 *      Thu 4, Fri 5                        16
 *      Mon 8   4:00:30                     4:00:30
 *      Sun 14  2 (until midnight)          2
 * Zoë  Tue 2   2 + 0:30 travel + 2:30      5
 *      Thu 4   outside the fence           3
 *      Tue 9   entered by hand, paid once  4
 *      Wed 10  claimed                     2:20
 *      Thu 11  25 minutes late             3:35
 */
const SAM = ['46:00:30', '6:00:00', '1:00:00', '53:00:30'];
const ZOE = ['17:55:00', '0:00:00', '0:00:00', '17:55:00'];
const BOTH = ['63:55:30', '6:00:00', '1:00:00', '70:55:30'];

const secondsOf = (figure: string) =>
  figure.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
const buttonSaying = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function expectFigures(page: Page, figures: string[]) {
  for (const [at, rate] of [
    'Regular',
    'Overtime',
    'Double',
    'Total',
  ].entries()) {
    await expect(
      page.getByRole('group', { name: `${rate} ${figures[at]}` }),
    ).toBeVisible();
  }
}

async function pressAndConfirm(page: Page, name: string, confirmation: string) {
  await pressIn(page, name);
  await pressIn(page.getByRole('dialog'), confirmation);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a messy fortnight goes from the queue to a lock, and screen, CSV and PDF agree to the second', async ({
  server,
  openNow,
}) => {
  const { manager } = await workMessyFortnight(server);
  const page = await openNow(manager, 1280, 'pay-periods');
  await expect(buttonSaying(page, 'Dates: Feb 1 – Feb 14')).toBeVisible();
  await expect(buttonSaying(page, 'Lock period')).toBeDisabled();
  await expectAccessible(page);

  await buttonSaying(page, '5 entries need review').click();
  await pressIn(caseOf(page, 'Sam Cleaner, Over 16 hours'), 'End at 6:00 PM');
  await pressIn(caseOf(page, 'Zoë Muñoz, Employee’s claim'), 'Accept claim');
  await pressIn(caseOf(page, 'Zoë Muñoz, Outside the fence'), 'Approve');
  await pressIn(caseOf(page, 'Zoë Muñoz, Late in'), 'Approve');
  await pressIn(
    caseOf(page, 'Zoë Muñoz, Overlaps other time'),
    'Keep this: Counts now',
  );
  await expect(caseOf(page, 'Zoë Muñoz')).toHaveCount(0);
  await page.goBack();
  await expect(shown(page, 'Nothing needs review')).toBeVisible();

  await expect(shown(page, '9 entries await approval')).toBeVisible();
  await pressAndConfirm(page, 'Approve all', 'Approve all');
  await buttonSaying(page, '1 trip between sites is undecided').click();
  await expect(buttonSaying(page, /^Pay Zoë Muñoz/)).toBeVisible();
  await screenshot(page, 'travel');
  await pressAndConfirm(page, 'Pay all', 'Pay');
  await expect(shown(page, 'No travel to decide')).toBeVisible();

  await page.getByRole('tab', { name: 'Employees' }).click();
  await expect(buttonSaying(page, /^Sam Cleaner/)).toHaveText(
    [
      'Sam Cleaner',
      'E-100',
      '10:00 8:00 13:00 8:00 8:00 – –',
      '4:01 – – – – – 2:00',
      '46:01 6:00 1:00 53:01',
    ].join(' '),
    { useInnerText: true },
  );
  await screenshot(page, 'grid');
  await buttonSaying(page, /^Zoë Muñoz/).click();
  await expectFigures(page, ZOE);
  await page.goBack();
  await buttonSaying(page, /^Sam Cleaner/).click();
  await expectFigures(page, SAM);
  await expect(
    shown(page, '1:00:00 double time: past 12 h in the day'),
  ).toBeVisible();
  await page.goBack();

  await pressIn(page, 'Close period');
  await pressAndConfirm(page, 'Lock period', 'Lock');
  await expect(shown(page, 'Only an admin can reopen it.')).toBeVisible();
  await expectFigures(page, BOTH);
  await screenshot(page, 'locked');

  const summary = await download(page, 'Summary CSV');
  expect(summary.name).toBe('timesheets-2027-02-01-to-2027-02-14.csv');
  expect(
    csvRows(summary.bytes).map(row => [
      row.Employee,
      row['Payroll id'],
      row['Total hours'],
      ...['Regular', 'Overtime', 'Double time', 'Total'].map(rate =>
        Number(row[`${rate} seconds`]),
      ),
    ]),
  ).toEqual([
    ['Sam Cleaner', 'E-100', '53.01', ...SAM.map(secondsOf)],
    ['Zoë Muñoz', 'E-200', '17.92', ...ZOE.map(secondsOf)],
  ]);

  const detail = csvRows((await download(page, 'Detail CSV')).bytes);
  const secondsPaid = (payrollId: string) =>
    detail
      .filter(row => row['Payroll id'] === payrollId)
      .map(row => Number(row.Seconds));
  expect(secondsPaid('E-100')).toEqual(
    [
      '2:0:0',
      '8:0:0',
      '8:0:0',
      '13:0:0',
      '8:0:0',
      '8:0:0',
      '4:0:30',
      '2:0:0',
    ].map(secondsOf),
  );
  expect(secondsPaid('E-200')).toEqual(
    ['2:0:0', '30:0', '2:30:0', '3:0:0', '4:0:0', '0', '2:20:0', '3:35:0'].map(
      secondsOf,
    ),
  );
  expect(detail.map(row => row.Reason)).toContain(
    "'- phone died, again\nconfirmed by the guard",
  );

  // The printed sheet has the total first.
  expect(pdfTotals((await download(page, 'Timesheets PDF')).bytes)).toEqual(
    [SAM, ZOE].map(figures => [figures[3], ...figures.slice(0, 3)]),
  );
});

test('on a phone, late time is a labelled adjustment until an admin reopens its period', async ({
  server,
  company,
  openNow,
}) => {
  const { admin, staff, site } = company;
  await workAt(server, staff, site, '02-02 18:00', '02-02 22:00').then(id =>
    admin.call(timeReviewRoutes.approveTimeEntry, { params: { id }, body: {} }),
  );
  server.clock.set(MONDAY_AFTER);
  await admin.call(timeReviewRoutes.lockPayPeriod, { body: FORTNIGHT });
  await sendQueued(staff, site, ['02-12 18:00', '02-12 21:00']);
  await company.addShift(chicago('02-16 06:00'), chicago('02-16 20:00'));
  await company.addShift(chicago('02-17 06:00'), chicago('02-17 20:00'));
  await company.addShift(chicago('02-18 06:00'), chicago('02-18 20:00'));

  const page = await openNow(admin, 390, 'pay-periods');
  await expect(shown(page, /^It can be locked once Sun, Feb 28/)).toBeVisible();
  await buttonSaying(page, '1 late entry for a locked period').click();
  await caseOf(page, 'Sam Cleaner')
    .getByRole('button', { name: /^(Approve|Pay)/ })
    .click();
  await page.goBack();
  await expect(shown(page, 'Includes 3:00:00 of adjustments')).toBeVisible();

  await pressIn(page, 'See timesheets');
  await buttonSaying(page, /Sam Cleaner.*Adjustment 3:00/).click();
  await expect(shown(page, 'Adjustment for Feb 1 – Feb 14')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'adjustment');
  await page.goBack();
  await page.getByRole('tab', { name: 'Overtime' }).click();
  await expect(shown(page, '2:00 overtime from Thu, Feb 18')).toBeVisible();
  await page.getByRole('tab', { name: 'Sites' }).click();
  await expect(shown(page, '0:00 worked of 42:00 scheduled')).toBeVisible();
  await pressIn(page, 'Export');
  await expect(shown(page, 'These dates are not locked')).toBeVisible();
  await screenshot(page, 'export');
  await page.keyboard.press('Escape');
  await page.goBack();

  await buttonSaying(page, /Locked by Alex Admin/).click();
  await expectFigures(page, ['4:00:00', '0:00:00', '0:00:00', '4:00:00']);
  await pressIn(page, 'Reopen');
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .fill('Pay Friday with the rest');
  await pressIn(page.getByRole('dialog'), 'Reopen');
  await expectFigures(page, ['7:00:00', '0:00:00', '0:00:00', '7:00:00']);
  await expect(
    shown(page, /Reopened by Alex Admin.*Pay Friday with the rest/),
  ).toBeVisible();
  await expect(buttonSaying(page, 'Lock period')).toBeEnabled();
  await screenshot(page, 'reopened');
});

import { say, startThread } from '../../server/client/chat';
import { addSupply } from '../../server/testing/test-inventory';
import { chicago, punchAt, workAt } from '../../server/testing/test-time';
import { tab } from '../inventory/steps';
import { bubble, write } from '../messages/steps';
import { button, expect, input, screenshot, shown } from '../support';
import { caseOf, pressIn, test } from '../time-review/steps';
import { csvRows, download } from '../timesheets/exported-files';

test('a manager runs an evening from a phone, then closes payroll at a desk', async ({
  server,
  company,
  openAs,
  openNow,
}) => {
  test.slow();
  const { manager, staff: sam, client, site } = company;
  const rosa = await company.addPerson('staff', { name: 'Rosa Díaz' });
  const omar = await company.addPerson('staff', { name: 'Omar Haddad' });
  const towels = await addSupply(company);
  const soap = await addSupply(company, { name: 'Hand soap', unit: 'gallon' });
  for (const day of ['02-08', '02-09', '02-10']) {
    await company.addShift(chicago(`${day} 18:00`), chicago(`${day} 22:00`));
  }
  for (const day of ['02-09', '02-10']) {
    await company.addShift(chicago(`${day} 18:00`), chicago(`${day} 22:00`), {
      userId: rosa.id,
    });
  }
  await workAt(server, sam, site, '02-08 18:00', '02-08 22:00');
  await workAt(server, sam, site, '02-09 18:20', '02-09 22:00');
  await punchAt(server, sam, 'in', site, chicago('02-10 18:00'));
  await towels.request(5);
  await soap.request(2);
  const thread = await startThread(client, manager);
  await say(client, thread, 'Is anyone coming to floor 2 tonight?');
  server.clock.set(chicago('02-10 18:40'));

  const phone = await openNow(manager, 390, 'today');
  const dialog = phone.getByRole('dialog');

  await test.step('covers a no-show', async () => {
    await expect(button(phone, 'Cover for Rosa Díaz')).toBeVisible();
    await screenshot(phone, 'manager-01-today');
    await pressIn(phone, 'Cover for Rosa Díaz');
    await expect(button(phone, /^Send /).first()).toHaveAccessibleName(
      'Send Omar Haddad',
    );
    await screenshot(phone, 'manager-02-cover');
    await pressIn(phone, 'Send Omar Haddad');
    await screenshot(phone, 'manager-03-send');
    await dialog.getByRole('button', { name: /now/i }).click();
    await expect(shown(phone, 'On site now')).toBeVisible();
    await expect(button(phone, 'Cover for Rosa Díaz')).toBeHidden();
    await screenshot(phone, 'manager-04-covered');
    await button(phone, /On site/).click();
    await expect(shown(phone, 'Inside fence')).toBeVisible();
    await screenshot(phone, 'manager-04-on-site');
    await pressIn(phone, 'Back');
  });

  await test.step('answers the client', async () => {
    await tab(phone, 'Messages').click();
    await expect(button(phone, /floor 2/)).toBeVisible();
    await screenshot(phone, 'manager-05-inbox');
    await button(phone, /floor 2/).click();
    await write(phone, 'Yes, Omar is on his way.');
    await expect(bubble(phone, 'Omar is on his way')).toBeVisible();
    await screenshot(phone, 'manager-06-reply');
    await pressIn(phone, 'Back');
  });

  await test.step('orders supplies, and receives one short', async () => {
    await tab(phone, 'Inventory').click();
    await expect(button(phone, 'Approve Hand soap')).toBeVisible();
    await screenshot(phone, 'manager-07-requests');
    await pressIn(phone, 'Approve Paper towels');
    await pressIn(phone, 'Approve Hand soap');
    await expect(button(phone, /^Approve /)).toHaveCount(0);
    await screenshot(phone, 'manager-08-approved');
    await pressIn(phone, 'Order what is approved');
    await phone.getByRole('checkbox', { name: /all/i }).click();
    await screenshot(phone, 'manager-09-merge');
    await pressIn(phone, 'Merge 2 requests into an order');
    await expect(shown(phone, '$171.50')).toBeVisible();
    await screenshot(phone, 'manager-10-order');
    await pressIn(phone, 'Mark as placed');
    await expect(button(phone, 'Mark as placed')).toBeHidden();
    await pressIn(phone, 'Receive order');
    await input(phone, 'Paper towels').fill('4');
    await screenshot(phone, 'manager-11-receive');
    await pressIn(phone, 'Add to stock');
    await expect(shown(phone, 'Received').first()).toBeVisible();
    await screenshot(phone, 'manager-12-received');
    await pressIn(phone, 'Back');
    await tab(phone, 'Stock').click();
    await expect(shown(phone, '4 cases')).toBeVisible();
    await screenshot(phone, 'manager-13-stock');
  });

  await test.step('bids on a building', async () => {
    await tab(phone, 'More').click();
    await expect(button(phone, /^Bids/)).toBeVisible();
    await screenshot(phone, 'manager-14-more');
    await button(phone, /^Bids/).click();
    await button(phone, 'New walkthrough').first().click();
    await input(phone, 'Prospect name').fill('Harbor Dental');
    await input(phone, 'Address').fill('9 Pier Road');
    await input(phone, 'Area name').fill('Waiting room');
    await input(phone, 'Square feet').fill('1,000');
    await screenshot(phone, 'manager-15-walkthrough');
    await pressIn(phone, 'Save and price');
    await input(phone, 'Rate per sq ft per visit').fill('0,05');
    await screenshot(phone, 'manager-16-price');
    await pressIn(phone, 'Save bid');
    await expect(shown(phone, '$1,082.50 a month')).toBeVisible();
    await screenshot(phone, 'manager-17-bid');
  });
  await phone.close();

  // Omar works the cover, and Sam forgets to clock out.
  await workAt(server, omar, site, '02-10 18:45', '02-10 22:00');
  server.clock.set(chicago('02-15 09:00'));

  await test.step('closes payroll', async () => {
    const desk = await openNow(manager, 1280, 'today');
    await expect(button(desk, /^Over 16 hours/)).toBeVisible();
    await screenshot(desk, 'manager-18-today');
    await button(desk, /^Pay periods/).click();
    await expect(button(desk, 'Lock period')).toBeDisabled();
    await expect(button(desk, /^1 missed shift is undecided/)).toBeVisible();
    await screenshot(desk, 'manager-19-period');
    await button(desk, /entries need review/).click();
    await expect(caseOf(desk, 'Sam Cleaner, Late in')).toBeVisible();
    await screenshot(desk, 'manager-20-queue');
    await pressIn(
      caseOf(desk, 'Sam Cleaner, Over 16 hours'),
      'End at 10:00 PM',
    );
    await pressIn(caseOf(desk, 'Sam Cleaner, Late in'), 'Approve');
    await pressIn(caseOf(desk, 'Rosa Díaz'), 'Confirm no-show');
    await expect(shown(desk, 'Nothing needs review')).toBeVisible();
    await screenshot(desk, 'manager-21-queue-done');
    await pressIn(desk, 'Back');
    await pressIn(desk, 'Approve all');
    await pressIn(desk.getByRole('dialog'), 'Approve all');
    await pressIn(desk, 'Lock period');
    await screenshot(desk, 'manager-22-lock');
    await pressIn(desk.getByRole('dialog'), 'Lock');
    await expect(shown(desk, 'Only an admin can reopen it.')).toBeVisible();
    await screenshot(desk, 'manager-23-locked');
    const { bytes } = await download(desk, 'Summary CSV');
    expect(
      csvRows(bytes).map(row => [row.Employee, row['Total hours']]),
    ).toEqual([
      ['Omar Haddad', '3.25'],
      ['Sam Cleaner', '11.67'],
    ]);
  });

  const inSpanish = await openAs(sam, {
    language: 'es',
    path: 'hours?view=changes',
  });
  await expect(
    shown(inSpanish, 'Se cerró a la hora de fin del turno.').first(),
  ).toBeVisible();
});

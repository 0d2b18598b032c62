import { bidsRoutes } from '../../core/contract/bids.contract';
import { addWalkthrough } from '../../server/testing/test-bids';
import { plainJpeg } from '../../server/testing/test-photo';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';
import { untilStored } from '../timeclock/clock-steps';

test('a draft keeps a removed area removed, and is gone once it is discarded', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.manager, { width: 390, path: 'bids' });
  const open = () => button(page, 'New walkthrough').first().click();
  const reopen = async () => {
    await button(page, 'Back').click();
    await open();
    await expect(input(page, 'Prospect name')).toBeVisible();
  };
  await open();
  await input(page, 'Area name').fill('Lobby');
  await button(page, 'Add area').click();
  await input(page, 'Area name').last().fill('Stairs');
  await button(page, 'Remove area 1').click();
  await reopen();
  await expect(input(page, 'Area name')).toHaveValue('Stairs');

  await button(page, 'Discard draft').click();
  await button(page.getByRole('dialog'), 'Discard draft').click();
  await expect(input(page, 'Area name')).toHaveValue('');
  await reopen();
  await expect(button(page, 'Discard draft')).toHaveCount(0);
});

test("a walkthrough opens for editing with a colleague's change in it", async ({
  company,
  openAs,
}) => {
  const { id, prospectId } = await addWalkthrough(company);
  const page = await openAs(company.manager, {
    width: 390,
    path: `prospects/${prospectId}`,
  });
  await button(page, 'Quick bid').click();
  await expect(input(page, 'Rate per sq ft per visit')).toBeVisible();
  await button(page, 'Back').click();
  await company.admin.call(bidsRoutes.editWalkthrough, {
    params: { id },
    body: { notes: 'Marble floors' },
  });
  await expect(shown(page, 'Marble floors')).toBeVisible();
  await button(page, 'Edit walkthrough').click();
  await expect(input(page, 'Notes')).toHaveValue('Marble floors');
});

for (const width of [390, 1280]) {
  test(`a walkthrough's draft survives a restart and ends as a won bid, ${width} wide`, async ({
    company,
    openAs,
  }) => {
    const page = await openAs(company.manager, {
      width,
      path: 'walkthroughs/new',
    });
    await input(page, 'Prospect name').fill('Harbor Dental');
    await input(page, 'Address').fill('9 Pier Road');
    await input(page, 'Area name').fill('Waiting room');
    await input(page, 'Square feet').fill('1,000');
    await button(page, 'Add area').click();
    await input(page, 'Area name').last().fill('Stairs');
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose photo').click();
    await (
      await chooser
    ).setFiles({
      name: 'stairs.jpg',
      mimeType: 'image/jpeg',
      buffer: await plainJpeg(),
    });
    await expect(shown(page, '1 of 50')).toBeVisible();
    await input(page, 'Notes').fill('Key under the mat');
    await untilStored(page, ['Key under the mat']);

    await page.reload();
    await expect(input(page, 'Area name').last()).toHaveValue('Stairs');
    await button(page, 'Save and price').click();
    await expect(page.getByRole('alert').first()).toContainText('required');
    await expectAccessible(page);
    await screenshot(page, 'walkthrough');
    await input(page, 'Square feet').last().fill('200');
    await button(page, 'Save and price').click();
    await input(page, 'Rate per sq ft per visit').fill('.05');
    await button(page, 'Save bid').click();
    await expect(shown(page, '$1,299.00 a month')).toBeVisible();

    await button(page, 'Edit walkthrough').click();
    await button(page, 'Remove area 2').click();
    await button(page, 'Save').click();
    await expect(shown(page, '$1,082.50 a month')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'prospect');
    await button(page, 'Mark sent').click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Mark sent' })
      .click();
    await button(page, 'Mark won').click();
    await expect(button(page, 'Reopen')).toBeVisible();

    const { items } = await company.manager.call(
      bidsRoutes.listWalkthroughs,
      {},
    );
    expect(items).toMatchObject([
      { notes: 'Key under the mat', photoUrls: [expect.any(String)] },
    ]);
    await page.goto(new URL('../bids', page.url()).href);
    await expect(shown(page, '$1,082.50')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'prospects');
    await button(page, 'New walkthrough').click();
    await expect(input(page, 'Prospect name')).toHaveValue('');
  });
}

import { bidsRoutes } from '../../core/contract/bids.contract';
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

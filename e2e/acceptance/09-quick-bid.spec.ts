import { bidsRoutes } from '../../core/contract/bids.contract';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';

test('9. Quick bid', async ({ company, openAs }) => {
  const page = await openAs(company.manager, { path: 'bids' });
  await expect(shown(page, 'No prospects yet')).toBeVisible();
  await button(page, 'New walkthrough').first().click();
  await input(page, 'Prospect name').fill('Harbor Dental');
  await input(page, 'Address').fill('9 Pier Road');
  await input(page, 'Area name').fill('Waiting room');
  await input(page, 'Square feet').fill('1,000');
  await input(page, 'Visits a week').fill('5');
  await button(page, 'Save and price').click();

  await input(page, 'Rate per sq ft per visit').fill('0');
  await button(page, 'Save bid').click();
  await expect(page.getByRole('alert')).toContainText('greater than 0');

  await input(page, 'Rate per sq ft per visit').fill('0,05');
  await expect(shown(page, '$1,082.50')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'quick-bid');
  await button(page, 'Save bid').click();

  await expect(shown(page, '$1,082.50 a month')).toBeVisible();
  const { items } = await company.manager.call(bidsRoutes.listBids, {});
  expect(items).toMatchObject([
    { ratePerSqft: '0.05', monthlyPrice: '1082.50' },
  ]);
});

import { addSupply } from '../../server/testing/test-inventory';
import { tab } from '../inventory/steps';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';

test('8. Reconciliation', async ({ company, openAs }) => {
  const towels = await addSupply(company);
  const soap = await addSupply(company, { name: 'Hand soap', unit: 'gal' });
  await towels.deliver(20);
  await soap.deliver(4);
  const page = await openAs(company.manager, { path: 'inventory' });

  await tab(page, 'Reconcile').click();
  await button(page, 'Count stock').click();
  await input(page, 'Paper towels').fill('17');
  await expect(shown(page, 'Variance −3')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save count').click();

  await expect(shown(page, 'Expected 20 · Counted 17 cases')).toBeVisible();
  await expect(shown(page, 'Variance −3')).toBeVisible();
  await screenshot(page, 'count');
  await button(page, 'Back').click();
  await expect(shown(page, '1 variance')).toBeVisible();
  await tab(page, 'Stock').click();
  await expect(shown(page, '17 cases')).toBeVisible();
  expect([await towels.level(), await soap.level()]).toEqual([17, 4]);
});

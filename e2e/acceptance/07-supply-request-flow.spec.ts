import { inventoryRoutes } from '../../core/contract/inventory.contract';
import { addSupply } from '../../server/testing/test-inventory';
import { requestSupplies, tab } from '../inventory/steps';
import {
  button,
  expect,
  expectAccessible,
  input,
  screenshot,
  shown,
  test,
} from '../support';

test('7. Supply request flow', async ({ company, openAs }) => {
  const towels = await addSupply(company);
  await towels.count({ counted: 2 });
  const cleaner = await openAs(company.staff, { path: 'inventory' });
  const manager = await openAs(company.manager, {
    path: 'inventory',
    width: 1280,
  });

  await requestSupplies(cleaner, 'Paper towels', '5');
  await expect(shown(cleaner, 'Pending')).toBeVisible();

  await expect(shown(manager, '5 cases')).toBeVisible();
  await expectAccessible(manager);
  await screenshot(manager, 'supply-requests');
  await button(manager, 'Approve Paper towels').click();
  await expect(
    shown(cleaner, 'Your supply request was approved'),
  ).toBeVisible();

  await manager.getByRole('radio', { name: 'Approved' }).click();
  await manager.getByRole('checkbox', { name: /Paper towels/ }).click();
  await button(manager, 'Order 1 request').click();
  await expect(shown(manager, '$122.50')).toBeVisible();
  await expect(shown(cleaner, 'Ordered')).toBeVisible();
  await button(manager, 'Mark as placed').click();
  await expect(button(manager, 'Mark as placed')).toBeHidden();
  await button(manager, 'Receive order').click();
  await expect(input(manager, 'Paper towels')).toHaveValue('5');
  await button(manager, 'Add to stock').click();
  await expect(shown(manager, 'Received').first()).toBeVisible();
  await screenshot(manager, 'supply-order');

  await button(manager, 'Back').click();
  await tab(manager, 'Stock').click();
  await expect(shown(manager, '7 cases')).toBeVisible();
  await expect(shown(cleaner, 'Delivered')).toBeVisible();
  const requests = await company.staff.call(
    inventoryRoutes.listSupplyRequests,
    { query: {} },
  );
  expect(requests.items).toMatchObject([{ qty: 5, status: 'ordered' }]);
});

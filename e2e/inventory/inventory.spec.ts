import { inventoryRoutes as routes } from '../../core/contract/inventory.contract';
import { addSupply } from '../../server/testing/test-inventory';
import { button, expect, input, screenshot, shown, test } from '../support';
import { untilStored } from '../timeclock/clock-steps';
import { requestSupplies } from './steps';

test('a cleaner requests from a cold start with no signal, corrects it and sees the answers', async ({
  company,
  openAs,
}) => {
  await addSupply(company);
  const soap = await addSupply(company, { name: 'Hand soap', unit: 'gal' });
  const page = await openAs(company.staff);
  await untilStored(page, ['"fences"', 'Hand soap', '/supply-requests']);
  await page.cutNetwork();
  await page.goto('/app/inventory');

  await requestSupplies(page, 'Paper towels', '2,5');
  await requestSupplies(page, 'Hand soap', '1');
  await expect(shown(page, '2 requests')).toBeVisible();
  await screenshot(page, 'requests-offline');
  await company.manager.call(routes.editSupplyItem, {
    params: { id: soap.item.id },
    body: { archived: true },
  });
  await page.restoreNetwork();
  await expect(shown(page, /Acme Tower · Hand soap is archived/)).toBeVisible();

  await button(page, /^Paper towels 2.5 cases .* Pending/).click();
  await button(page, 'Edit request').click();
  await input(page, 'Quantity').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, '3 cases')).toBeVisible();

  const manager = await openAs(company.manager, { path: 'inventory' });
  await button(manager, 'Reject Paper towels').click();
  await manager.getByRole('dialog').getByRole('textbox').fill('Look upstairs');
  await button(manager, 'Reject').click();
  await expect(shown(page, /Today · Look upstairs/)).toBeVisible();
  await screenshot(page, 'requests-answered');
});

test('a manager adds an item, is asked again when stock moves under a count, and undoes it', async ({
  company,
  openAs,
}) => {
  const towels = await addSupply(company);
  await towels.deliver(20);
  const page = await openAs(company.manager, { path: 'inventory/items' });
  await button(page, 'Add item').click();
  await input(page, 'Name').fill('Wax');
  await input(page, 'Unit').fill('gal');
  await input(page, 'Cost per unit').fill('$12,5');
  await button(page, 'Save').click();
  await expect(shown(page, '$12.50 / gal')).toBeVisible();

  await page.goto(`/app/inventory/sites/${company.site.id}/count`);
  await button(page, 'Save count').click();
  await expect(page.getByRole('alert')).toContainText('at least one item');
  await input(page, 'Wax').fill('some');
  await button(page, 'Save count').click();
  await expect(input(page, 'Wax')).toHaveAccessibleDescription(
    /Enter a number/,
  );
  await input(page, 'Wax').fill('0,3');
  await input(page, 'Paper towels').fill('17');

  await towels.deliver(5);
  await button(page, 'Save count').click();
  await expect(page.getByRole('alert')).toContainText('Stock changed');
  await expect(shown(page, 'Expected 25')).toBeVisible();
  expect(await towels.level()).toBe(25);
  await screenshot(page, 'count-stale');
  await input(page, 'Paper towels').fill('22');
  await button(page, 'Save count').click();
  await expect(shown(page, 'Expected 0 · Counted 0.3 gal')).toBeVisible();
  expect(await towels.level()).toBe(22);

  await button(page, 'Undo count').click();
  await page.getByRole('dialog').getByText('Undo count').last().click();
  await expect(shown(page, 'Undone')).toBeVisible();
  expect(await towels.level()).toBe(25);
});

test('a manager undoes a wrong receipt and receives what really came', async ({
  company,
  openAs,
}) => {
  const towels = await addSupply(company);
  const { id } = await towels.deliver(50);
  const page = await openAs(company.manager, {
    path: `inventory/orders/${id}`,
  });
  await button(page, 'Undo receipt').click();
  await screenshot(page, 'undo-receipt');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Undo receipt' })
    .click();
  await button(page, 'Receive order').click();
  await input(page, 'Paper towels').fill('1');
  await button(page, 'Add to stock').click();
  await expect(shown(page, 'Ordered: 50 cases')).toBeVisible();
  await expect(shown(page, /^1 case$/)).toBeVisible();
  expect(await towels.level()).toBe(1);
});

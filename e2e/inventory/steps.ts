import type { Locator, Page } from '@playwright/test';
import { pick } from '../schedule/steps';
import { button, input } from '../support/locators';

export function tab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) });
}

export async function requestSupplies(
  page: Page,
  item: string,
  qty: string,
): Promise<void> {
  await button(page, 'Request supplies').click();
  await pick(page, 'Site', 'Acme Tower');
  await pick(page, 'Item', item);
  await input(page, 'Quantity').fill(qty);
  await button(page, 'Send request').click();
}

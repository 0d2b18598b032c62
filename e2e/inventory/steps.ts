import type { Locator, Page } from '@playwright/test';
import { button, input, pick } from '../schedule/steps';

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

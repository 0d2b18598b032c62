import { expect } from '../support';
import { inspect } from './flaws';

/** Inspects the dialog that is opening, and closes it by keyboard. */
export async function inspectDialog(page, name) {
  const dialog = page.getByRole('dialog');
  await expect(dialog, name).toHaveAccessibleName(/\S/);
  await page.settle();
  await expect.soft(dialog.locator(':focus'), name).toBeVisible();
  await inspect(page, name);
  await page.keyboard.press('Escape');
  await expect(dialog, name).toBeHidden();
}

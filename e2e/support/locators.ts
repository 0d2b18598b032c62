import type { Locator, Page } from '@playwright/test';

// Screens beneath the top one stay in the page, hidden.

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function input(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** `time` is a day and time of 2027, as in `02-08 18:00`. */
export async function typeMoment(
  page: Page,
  label: string,
  time: string,
): Promise<void> {
  await page.getByLabel(`${label}: date`).fill(`2027-${time.slice(0, 5)}`);
  await page.getByLabel(`${label}: time`).fill(time.slice(6));
}

import type { Locator, Page } from '@playwright/test';
import { addDays, firstDayOfWeek } from '../../core/rules/dates';
import { wallTimeOf } from '../../core/rules/workdays';

/** A Monday more than seven days ahead, whatever today is. */
export function comingMonday(): string {
  const today = wallTimeOf(Date.now(), 'America/Chicago').date;
  return addDays(firstDayOfWeek(today, 1), 14);
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function shownText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function input(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function pick(
  page: Page,
  field: string,
  option: string,
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function typeHours(
  page: Page,
  date: string,
  start: string,
  end: string,
): Promise<void> {
  await input(page, 'Date').fill(date);
  await input(page, 'Start').fill(start);
  await input(page, 'End').fill(end);
}

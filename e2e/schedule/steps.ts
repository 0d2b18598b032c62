import type { Page } from '@playwright/test';
import { addDays, firstDayOfWeek } from '../../core/rules/dates';
import { wallTimeOf } from '../../core/rules/workdays';
import { input } from '../support/locators';

/** A Monday more than seven days ahead, whatever today is. */
export function comingMonday(): string {
  const today = wallTimeOf(Date.now(), 'America/Chicago').date;
  return addDays(firstDayOfWeek(today, 1), 14);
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

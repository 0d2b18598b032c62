import { expect, screenshot } from '../support';
import { addressesFor } from './addresses';
import { test } from './demo-test';
import { flawsOf } from './flaws';
import { activate, expectFocusTrapped, tabTo } from './focus';

const button = (within, name) => within.getByRole('button', { name }).first();
const tab = (page, name) => page.getByRole('tab', { name });
const title = page => page.getByRole('heading', { level: 1 });

test('tabs, menus, tables and pickers work by keyboard, and Back returns the focus', async ({
  openAs,
}) => {
  const page = await openAs('manager', { width: 1280 });
  await page.settle();
  await tabTo(page.getByRole('main').getByRole('button').last());
  await activate(tab(page, 'More'), 'Space');
  await activate(button(page, /^Time punches/));
  await expect(title(page)).toHaveText('Time punches');
  await page.settle();

  const filter = button(page, /^Site/);
  const dialog = page.getByRole('dialog');
  await activate(filter);
  await dialog.getByRole('radio', { name: /Wicker Park/ }).waitFor();
  await expectFocusTrapped(dialog);
  expect(await flawsOf(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
  await expect(filter).toBeFocused();

  await page.keyboard.press('Enter');
  await tabTo(dialog.getByRole('searchbox'));
  await page.keyboard.type('wicker');
  await expect(dialog.getByRole('radio')).toHaveCount(1);
  await activate(dialog.getByRole('radio'), 'Space');
  await expect(button(page, /^Site: Wicker Park/)).toBeFocused();
  await page.settle();

  const row = button(page.getByRole('table'), /^Darnell/);
  await tabTo(row);
  await screenshot(page, 'focus-row');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/time\/entries/);
  await expect(page.getByRole('main')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(row).toBeFocused();
});

test('arrows, Home and End move among tabs and options, and choose nothing', async ({
  openAs,
}) => {
  const page = await openAs('manager', { width: 1280 });
  const expectMove = async (key, target) => {
    await page.keyboard.press(key);
    await expect(target).toBeFocused();
  };
  await tabTo(tab(page, 'Today'));
  await expectMove('ArrowLeft', tab(page, 'More'));
  await expectMove('ArrowRight', tab(page, 'Today'));
  await expectMove('End', tab(page, 'More'));
  await expectMove('ArrowLeft', tab(page, 'Inventory'));
  await expect(page).toHaveURL(/today/);
  await page.keyboard.press('Enter');

  await tabTo(tab(page, 'Requests'));
  await expectMove('ArrowRight', tab(page, 'Orders'));
  await screenshot(page, 'focus-tab');
  await expectMove('Home', tab(page, 'Requests'));

  const options = page.getByRole('radiogroup').getByRole('radio');
  await tabTo(options.first());
  await expectMove('ArrowRight', options.nth(1));
  await expect(options.nth(1)).not.toBeChecked();
  await page.keyboard.press('Space');
  await expect(options.nth(1)).toBeChecked();
});

test('a form, message actions and the photo viewer work by keyboard', async ({
  demo,
  openAs,
}) => {
  const addressOf = await addressesFor(demo, 'manager');
  const page = await openAs('manager', { width: 1280 });
  const dialog = page.getByRole('dialog');
  const open = async path => {
    await page.goto(addressOf({ path }));
    await page.getByRole('main').waitFor();
    await page.settle();
  };

  await open('shifts/new');
  await activate(page.getByRole('switch').first(), 'Space');
  await expect(page.getByRole('switch').first()).toBeChecked();
  await tabTo(page.getByRole('main').getByRole('button').last());
  await activate(button(page, 'Back'));
  await expectFocusTrapped(dialog);
  expect(await flawsOf(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Back')).toBeFocused();
  await page.keyboard.press('Space');
  await activate(button(dialog, 'Discard'));
  await expect(page).toHaveURL(/schedule/);

  await open('messages/:threadId');
  const options = page.getByRole('button', { name: 'Message options' }).last();
  await activate(options);
  await expectFocusTrapped(dialog);
  expect(await flawsOf(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(options).toBeFocused();
  await screenshot(page, 'focus-message');
  await page.keyboard.press('Enter');
  await activate(button(dialog, 'Reply'));
  await expect(
    page.getByRole('textbox', { name: 'Message', exact: true }),
  ).toBeFocused();

  await activate(button(page, /Weekend floor work/));
  await expect(page.getByText('Meet at 8.')).toBeVisible();
  await activate(button(page, /details/i));
  await activate(button(page, 'Rename group'));
  await expect(dialog.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Rename group')).toBeFocused();

  await open('service-logs');
  const thumbnail = button(page, /photo 1 of 2/i);
  await activate(thumbnail);
  await expectFocusTrapped(dialog);
  await page.keyboard.press('ArrowRight');
  await expect(dialog).toHaveAccessibleName('Photo 2 of 2');
  expect(await flawsOf(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(thumbnail).toBeFocused();
});

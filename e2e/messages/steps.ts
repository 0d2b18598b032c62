import sharp from 'sharp';
import { button, expect } from '../support';

export { button };

export const composer = page =>
  page.getByRole('textbox', { name: 'Message', exact: true });

export const history = page =>
  page.getByRole('region', { name: /^Conversa(tion|ción)$/ });

export const bubbles = page => history(page).getByRole('listitem');

/** The first, since a reply repeats the words that it quotes. */
export const bubble = (page, hasText) =>
  bubbles(page).filter({ hasText }).first();

export const messagesTab = page => page.getByRole('tab', { name: /Messages/ });

export async function write(page, text) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
  await expect(composer(page)).toHaveValue('');
}

export async function chooseFromMenu(page, text, option) {
  await bubble(page, text)
    .getByRole('button', { name: 'Message options' })
    .click();
  await button(page.getByRole('dialog'), option).click();
}

export async function attachPhoto(page) {
  const buffer = await sharp({
    create: { width: 2400, height: 1800, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose photos').click();
  await (
    await choosing
  ).setFiles({ name: 'lobby.png', mimeType: 'image/png', buffer });
  await expect(button(page, /^Remove photo/)).toBeVisible();
}

export function setHidden(page, isHidden) {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isHidden ? 'hidden' : 'visible',
  );
}

import { expect } from '../support';

const MOST_STOPS = 150;

/** Runs in the page. Says why a sighted person could not tell where the focus is. */
function focusFlaw() {
  const element = document.activeElement;
  const name = element.ariaLabel || element.innerText.slice(0, 60);
  if (element.closest('[aria-hidden=true]') || !element.checkVisibility()) {
    return `hidden: ${name}`;
  }
  const { outlineStyle, outlineWidth, outlineOffset } =
    getComputedStyle(element);
  if (outlineStyle === 'none' || outlineWidth === '0px') {
    // An input lights the box around it.
    const isBoxLit =
      getComputedStyle(element.parentElement).boxShadow !== 'none';
    return isBoxLit ? undefined : `no ring: ${name}`;
  }

  const box = element.getBoundingClientRect();
  const reach = parseFloat(outlineOffset) + 1;
  const cutSides = new Set();
  for (let up = element.parentElement; up; up = up.parentElement) {
    const frame = up.getBoundingClientRect();
    if (getComputedStyle(up).overflow !== 'visible') {
      Object.entries({ top: 1, left: 1, right: -1, bottom: -1 })
        .filter(([side, inward]) => (box[side] - frame[side]) * inward < reach)
        .forEach(([side]) => cutSides.add(side));
    }
  }
  // Scrolling to a control may leave it against one edge each way.
  const isCut =
    (cutSides.has('left') && cutSides.has('right')) ||
    (cutSides.has('top') && cutSides.has('bottom'));
  return isCut ? `ring cut off: ${name}` : undefined;
}

/** Presses Tab until the focus is on the target. It must be visible at every stop. */
export async function tabTo(target, key = 'Tab') {
  const page = target.page();
  const wanted = await target.elementHandle();
  for (let stop = 0; stop < MOST_STOPS; stop++) {
    if (await wanted.evaluate(each => each === document.activeElement)) {
      return;
    }
    await page.keyboard.press(key);
    if (await page.evaluate(() => document.activeElement !== document.body)) {
      expect.soft(await page.evaluate(focusFlaw), page.url()).toBeUndefined();
    }
  }
  throw new Error(`Tab never reaches ${target}`);
}

export async function activate(target, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** Goes round the dialog more than once, each way. */
export async function expectFocusTrapped(dialog) {
  const focused = dialog.locator(':focus');
  const stops = await dialog.locator('button, input, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop <= stops; stop++) {
      await dialog.page().keyboard.press(key);
      await expect(focused).toBeVisible();
      expect.soft(await dialog.page().evaluate(focusFlaw)).toBeUndefined();
    }
  }
}

import { expect, screenshot } from '../support';
import { seriousViolations } from '../support/inspect';

/** Runs in the page, so it can use nothing from outside itself. */
function findFlaws() {
  const TARGET = 48;
  const CONTROLS = `a[href], button, input, select, textarea, [role=button], [role=link],
    [role=tab], [role=checkbox], [role=radio], [role=switch], [role=menuitem]`;
  const UNFIT_FOR_PEOPLE = [
    /[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}/, // an id
    /\b[a-z]{2,}(_[a-z]+|[A-Z][a-z]+)+\b/, // a text's key, or a code
    /\d{4}-\d\d-\d\dT/,
    /\{\{|\b(undefined|null|NaN|Invalid Date)\b|\[object /,
  ];

  const flaws = [];
  const isShown = element =>
    element.checkVisibility({ visibilityProperty: true }) &&
    !element.closest('[inert], [aria-hidden=true]');
  const shown = selector =>
    [...document.querySelectorAll(selector)].filter(isShown);
  // An icon is a character of a private-use plane.
  const wordsIn = element => element.innerText.replace(/\p{Co}/gu, '').trim();
  const nameOf = element =>
    element.ariaLabel || element.labels?.[0]?.innerText || wordsIn(element);
  const ancestorsOf = ({ parentElement: parent }) =>
    parent ? [parent, ...ancestorsOf(parent)] : [];

  for (const control of shown(CONTROLS)) {
    const { width, height } = control.getBoundingClientRect();
    const isInSentence = getComputedStyle(control).display === 'inline';
    if (!nameOf(control)) {
      flaws.push(`no name: ${control.outerHTML.slice(0, 200)}`);
    }
    if (Math.min(width, height) < TARGET - 0.5 && !isInSentence) {
      flaws.push(`target of ${width} by ${height}: ${nameOf(control)}`);
    }
  }

  const texts = shown('body *').filter(({ childNodes }) =>
    [...childNodes].some(node => node instanceof Text && node.data.trim()),
  );
  for (const element of [...texts, ...shown(CONTROLS)]) {
    const { left, right } = element.getBoundingClientRect();
    const scrollsSideways = ancestorsOf(element).some(ancestor => {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      return overflowX === 'auto' && overflowY === 'hidden';
    });
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways) {
      flaws.push(`past the page's edge: ${nameOf(element)}`);
    }
  }

  const words = [
    document.title,
    ...texts.map(element => element.textContent),
    ...shown('[aria-label]').map(element => element.ariaLabel),
    ...shown('[placeholder]').map(element => element.placeholder),
  ];
  for (const text of new Set(words)) {
    if (UNFIT_FOR_PEOPLE.some(pattern => pattern.test(text))) {
      flaws.push(`raw text: ${text}`);
    }
  }
  return flaws;
}

export async function flawsOf(page) {
  return [
    ...(await page.evaluate(findFlaws)),
    ...(await seriousViolations(page)),
  ];
}

/** A flaw fails the test only at its end, so that one tour lists them all. */
export async function inspect(page, name) {
  await screenshot(page, name.replace(/\W+/g, '-'));
  expect.soft(await flawsOf(page), name).toEqual([]);
}

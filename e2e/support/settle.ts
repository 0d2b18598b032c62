import { expect, type Page, type Request } from '@playwright/test';

const isDrawn = async (): Promise<boolean> => {
  const before = document.body.innerText;
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  // A button may stay busy for as long as its question is open.
  const top = document.querySelector('[role=dialog]') ?? document;
  const spinners = top.querySelectorAll(
    '[role=progressbar]:not([aria-valuenow])',
  );
  return (
    before === document.body.innerText &&
    before !== '' &&
    ![...spinners].some(spinner => spinner.checkVisibility())
  );
};

/** Gives a wait that ends when the page has stopped loading and changing. */
export function watchLoading(page: Page): () => Promise<void> {
  const underway = new Set<Request>();
  let begun = 0;
  page.on('request', request => {
    if (request.isNavigationRequest()) {
      // What the page before had asked for is never reported as ended.
      page.once('framenavigated', () => underway.clear());
    }
    // The app never reads the body of its ping, which so never ends either.
    if (!request.url().endsWith('/health')) {
      underway.add(request);
      begun += 1;
    }
  });
  page.on('requestfinished', request => underway.delete(request));
  page.on('requestfailed', request => underway.delete(request));

  const isSettled = async (): Promise<boolean | string> => {
    const before = begun;
    if (underway.size > 0) {
      return [...underway].map(request => request.url()).join(' ');
    }
    return (await page.evaluate(isDrawn)) && begun === before;
  };
  return () =>
    expect
      .poll(isSettled, {
        message: `${page.url()} finishes loading`,
        intervals: [30],
        timeout: 15_000,
      })
      .toBe(true);
}

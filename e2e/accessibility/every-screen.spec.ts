import { isInAudience } from '../../src/services/navigation/registry';
import { expect } from '../support';
import { addressesFor } from './addresses';
import { test } from './demo-test';
import { inspect } from './flaws';
import { registeredScreens } from './registered-screens';

const SCREENS_PER_TEST = 25;

// Spanish runs longer, so it goes with the narrow screen.
const tours = [
  { role: 'manager', width: 1280, language: 'en' },
  { role: 'manager', width: 390, language: 'es' },
  { role: 'staff', width: 390, language: 'es' },
  { role: 'client', width: 1280, language: 'en' },
];

for (const { role, ...device } of tours) {
  const screens = registeredScreens.filter(({ access }) =>
    isInAudience(access, { role, isAdmin: role === 'manager' }),
  );
  for (let from = 0; from < screens.length; from += SCREENS_PER_TEST) {
    const part = screens.slice(from, from + SCREENS_PER_TEST);

    test(`${role} at ${device.width}: ${part[0].name} to ${part.at(-1).name}`, async ({
      demo,
      openAs,
    }) => {
      test.slow();
      const addressOf = await addressesFor(demo, role);
      const page = await openAs(role, device);
      const refused = [];
      page.on('response', response => {
        if (response.status() >= 400) {
          refused.push(`${response.status()} ${response.url()}`);
        }
      });

      for (const screen of part) {
        const name = `${role}-${screen.name}`;
        await page.goto(addressOf(screen));
        await page.getByRole('heading', { level: 1 }).first().waitFor();
        await page.settle();
        await inspect(page, name);

        const views = page.getByRole('main').getByRole('tab');
        const { pathname } = new URL(page.url());
        for (let at = 1; at < (await views.count()); at++) {
          await views.nth(at).click();
          await page.settle();
          // A tab that leads to another screen is inspected in its turn.
          if (new URL(page.url()).pathname !== pathname) {
            break;
          }
          await inspect(page, `${name}-${at}`);
        }
      }
      expect(refused, 'an error would stand in for the screen').toEqual([]);
    });
  }
}

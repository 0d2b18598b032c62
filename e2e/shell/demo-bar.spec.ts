import path from 'node:path';
import { distanceBetween } from '../../core/rules/geofence';
import { startDemo } from '../../server/demo/start-demo';
import { readSettings } from '../../server/services/settings';
import { expect, screenshot, test } from '../support';
import { openDevice } from '../support/browser-device';

const webRoot = path.resolve(__dirname, '../../dist/web');

const positionIn = page =>
  page.evaluate(
    () =>
      new Promise(resolve =>
        navigator.geolocation.getCurrentPosition(({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        ),
      ),
  );

test('the demo bar keeps a role per tab, moves the device and cuts the network', async ({
  browser,
}) => {
  const { server, links } = await startDemo(
    readSettings({ PORT: '0', LOG_LEVEL: 'error' }, webRoot),
  );
  const cleaner = await openDevice(browser, server.url, { width: 1280 });
  try {
    await cleaner.goto(links.staff);
    await cleaner.getByRole('button', { name: 'Sign in here' }).click();
    await cleaner.getByRole('tab', { name: 'More' }).click();
    const bar = cleaner.getByRole('complementary', { name: 'Demo controls' });

    const opening = cleaner.context().waitForEvent('page');
    await bar.getByRole('link', { name: 'Client' }).click();
    const client = await opening;
    await client.getByRole('button', { name: 'Sign in here' }).click();
    await client.getByRole('tab', { name: 'More' }).click();
    await expect(client.getByText(/^Client · /)).toBeVisible();

    const { site } = await (await fetch(`${server.url}/demo/state`)).json();
    expect(distanceBetween(site, await positionIn(cleaner))).toBeCloseTo(40, 0);
    await bar.getByRole('button', { name: '900 m away' }).click();
    await bar.getByRole('button', { name: 'Cut' }).click();
    await expect(cleaner.getByText('You’re offline')).toBeVisible();

    await cleaner.reload();
    await expect(cleaner.getByText(/^(Staff|Cleaner) · /)).toBeVisible();
    await expect(cleaner.getByText('You’re offline')).toBeVisible();
    await expect(client.getByText('You’re offline')).toHaveCount(0);
    expect(distanceBetween(site, await positionIn(cleaner))).toBeCloseTo(
      900,
      0,
    );
    await screenshot(cleaner, 'demo');
    await cleaner.setViewportSize({ width: 390, height: 844 });
    await screenshot(cleaner, 'demo');

    await bar.getByRole('button', { name: 'On', exact: true }).click();
    await expect(cleaner.getByText('You’re offline')).toHaveCount(0);
    expect(cleaner.faults).toEqual([]);
  } finally {
    await cleaner.context().close();
    await server.close();
  }
});

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { startTestServer } from '../../server/testing/test-server';
import { expect, test } from '../support';

test('the page is never stale, assets are compressed and immutable, and the demo bar is absent', async ({
  server,
}) => {
  const get = (path, options) => fetch(server.url + path, options);
  const root = await get('/', { redirect: 'manual' });
  expect(root.headers.get('location')).toBe('/app/');

  const page = await get('/app/messages/12');
  const html = await page.text();
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(html).not.toContain('demo');

  const script = await get(html.match(/\/app\/assets\/[\w-]+\.js/)[0], {
    headers: { 'accept-encoding': 'br' },
  });
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  await script.arrayBuffer();

  expect((await get('/app/assets/gone.js')).status).toBe(404);
  expect((await get('/demo/bar/demo-bar.js')).status).toBe(404);
});

test('the manifest is sound, and each of its icons is served', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto('/');
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { icons } = JSON.parse(data);
  expect(icons).toHaveLength(3);
  for (const { src } of icons) {
    const icon = await page.request.get(`${server.url}/app/${src}`);
    expect(icon.headers()['content-type']).toBe('image/png');
  }
});

test('with a DSN, a crash is reported without the token in the address', async ({
  page,
}) => {
  const reports = [];
  const collector = createServer(async (request, response) => {
    reports.push(await text(request));
    response.setHeader('access-control-allow-origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(collector, 'listening');
  const server = await startTestServer({
    environment: {
      SENTRY_DSN: `http://key@127.0.0.1:${collector.address().port}/1`,
    },
  });
  try {
    await page.goto(`${server.url}/app/sign-in#token=SECRET`);
    await expect(async () => {
      await page.evaluate(() => {
        setTimeout(() => {
          throw new Error(`Broke at ${location.href}`);
        });
      });
      expect(reports.join()).toContain('Broke at');
    }).toPass();
    expect(reports.join()).not.toContain('SECRET');
  } finally {
    await page.close();
    await server.close();
    collector.close();
  }
});

test('a screen whose script cannot be loaded says so, keeps the tabs, and recovers', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, {
    context: { serviceWorkers: 'block' },
  });
  await page.route('**/MoreScreen-*.js', route => route.abort(), { times: 1 });
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(page.faults.splice(0).join()).toContain('MoreScreen');

  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: /^Settings/ })).toBeVisible();
});

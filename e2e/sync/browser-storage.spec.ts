import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { expect, test } from '../support';

declare const harness;

const script = buildSync({
  entryPoints: [path.join(__dirname, 'browser-harness.ts')],
  resolveExtensions: ['.web.ts', '.ts', '.js'],
  bundle: true,
  write: false,
}).outputFiles[0].text;

async function openTab(context, server, profile?) {
  const tab = await context.newPage();
  await tab.goto(`${server.url}/health`);
  await tab.evaluate(
    jsmProfile => void Object.assign(window, { jsmProfile }),
    profile,
  );
  await tab.evaluate(script);
  await tab.evaluate(() => harness.start(location.origin));
  return tab;
}

const signIn = (tab, { token }) =>
  tab.evaluate(given => harness.session.signInWithToken(given), token);
const nameIn = tab => tab.evaluate(() => harness.session.getState().me?.name);
const waitingIn = tab => tab.evaluate(() => harness.outbox.items.get().length);

test('tabs share a sign-in and an outbox, which outlives them, photo and all', async ({
  context,
  server,
  company,
}) => {
  const [first, second] = [
    await openTab(context, server),
    await openTab(context, server),
  ];
  await signIn(first, company.staff);
  await expect.poll(() => nameIn(second)).toBe(company.staff.name);

  await context.route(/\/(photos|punches)$/, route => route.abort());
  const { id: siteId, lat, lng } = company.site;
  const punch = (tab, type) =>
    tab.evaluate(
      async body => {
        const photo = await harness.photos.keep(await harness.takePhoto());
        await harness.punches.enqueue(
          { body },
          { lane: 'punches', photos: [photo] },
        );
        return photo.id;
      },
      {
        id: randomUUID(),
        type,
        siteId,
        lat,
        lng,
        accuracyM: 5,
        deviceTime: new Date().toISOString(),
      },
    );
  const photoId = await punch(first, 'in');
  await expect.poll(() => waitingIn(second)).toBe(1);
  await punch(second, 'out');
  await expect.poll(() => waitingIn(first)).toBe(2);
  await Promise.all([first.close(), second.close()]);

  const sent = [];
  await context.unrouteAll();
  context.on('request', request => {
    if (request.url().endsWith('/punches')) {
      sent.push(request.postDataJSON().type);
    }
  });
  const tabs = await Promise.all([
    openTab(context, server),
    openTab(context, server),
  ]);
  await expect.poll(() => Promise.all(tabs.map(waitingIn))).toEqual([0, 0]);
  const { items } = await company.admin.call(timeclockRoutes.listPunches, {
    query: {},
  });
  expect([sent, items.length]).toEqual([['in', 'out'], 2]);
  expect(
    await tabs[0].evaluate(
      async id => (await harness.fetchPhoto(id)).type,
      photoId,
    ),
  ).toBe('image/jpeg');

  await tabs[0].evaluate(() => harness.session.signOut());
  await expect.poll(() => nameIn(tabs[1])).toBeUndefined();
});

test('tabs with different profiles are different devices', async ({
  context,
  server,
  company,
}) => {
  await signIn(await openTab(context, server, 'one'), company.staff);
  await signIn(await openTab(context, server, 'two'), company.manager);
  expect(await nameIn(await openTab(context, server, 'one'))).toBe(
    company.staff.name,
  );
  expect(await nameIn(await openTab(context, server))).toBeUndefined();
});

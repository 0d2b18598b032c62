import { alertPeople, selectUserByEmail } from '../../server/features/people';
import { enterCompany } from '../../server/services/company-scope';
import { beginWork } from '../../server/services/work';
import { button, expect, screenshot, shown, test } from '../support';

const words = { title: 'Your shift moved', body: 'Now at 7:00 PM' };

async function alertStaff(server, company) {
  const scope = await enterCompany(beginWork(server.platform), company.id);
  await alertPeople(
    scope,
    [await selectUserByEmail(scope, company.staff.email)],
    {
      id: 'moved',
      kind: 'scheduleChanges',
      path: 'settings',
      wording: { en: words, es: words },
      by: ['socket'],
    },
  );
}

// An alert is lost until the socket is open, and one id is shown only once.
const repeatedly = (action, check) =>
  expect(async () => {
    await action();
    await check();
  }).toPass();

test('an alert shows as a banner, which opens its screen', async ({
  server,
  company,
  openAs,
}) => {
  const page = await openAs(company.staff);
  const banner = page.getByText(words.title);
  await repeatedly(
    () => alertStaff(server, company),
    () => expect(banner).toBeVisible({ timeout: 500 }),
  );
  await screenshot(page, 'alert');
  await banner.click();
  await expect(page).toHaveURL('/app/settings');
});

for (const width of [390, 1280]) {
  test(`at ${width} a banner leaves Back clear, also under the offline notice`, async ({
    server,
    company,
    openAs,
  }) => {
    const page = await openAs(company.staff, { width, path: 'settings' });
    const banner = page.getByRole('status').getByRole('button').last();
    const gapFromBack = async () => {
      const { x, y } = await banner.boundingBox();
      const back = await button(page, 'Back').boundingBox();
      return Math.max(x - back.x - back.width, y - back.y - back.height);
    };
    await repeatedly(
      () => alertStaff(server, company),
      () => expect(banner).toBeVisible({ timeout: 500 }),
    );
    expect(await gapFromBack()).toBeGreaterThan(0);

    await page.cutNetwork();
    await shown(page, /offline/i).waitFor();
    await page.getByRole('radio', { name: 'Español' }).click();
    await expect(banner).toContainText('connection');
    expect(await gapFromBack()).toBeGreaterThan(0);
    await screenshot(page, 'alert-offline');
  });
}

test('in the background it is a system notification, which opens its screen', async ({
  server,
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { permissions: ['notifications'] });
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  const [worker] = page.context().serviceWorkers();
  const titles = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title }) => title),
    );
  await repeatedly(
    () => alertStaff(server, company),
    () => expect.poll(titles, { timeout: 1_000 }).toEqual([words.title]),
  );

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(
      new NotificationEvent('notificationclick', { notification }),
    );
  });
  await expect(page).toHaveURL('/app/settings');
});

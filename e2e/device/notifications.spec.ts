import { expect, test } from '../support';

const SHOWN = `navigator.serviceWorker.ready
  .then(worker => worker.getNotifications())
  .then(shown => shown.map(({ title, data }) => [title, data.path]))`;

test('an alert is a banner in front, and one system notification when hidden', async ({
  server,
  company,
  openAs,
}) => {
  const page = await openAs(company.staff, { permissions: ['notifications'] });
  const sendAlert = title =>
    server.platform.events.publish({
      kind: 'frame',
      channels: [`${company.id}/${company.staff.id}`],
      frame: {
        type: 'alert',
        alert: {
          id: title,
          kind: 'messages',
          title,
          body: '',
          path: 'settings',
        },
      },
    });

  // Resent until the socket is open, which also shows that repeats are dropped.
  await expect(async () => {
    sendAlert('In front');
    await expect(page.getByText('In front')).toHaveCount(1, { timeout: 500 });
  }).toPass();

  await page.evaluate(
    "Object.defineProperty(document, 'visibilityState', { value: 'hidden' })",
  );
  ['In front', 'Hidden', 'Hidden'].forEach(sendAlert);
  await expect
    .poll(() => page.evaluate(SHOWN))
    .toEqual([['Hidden', 'settings']]);

  await page.evaluate(`navigator.serviceWorker.dispatchEvent(
    new MessageEvent('message', { data: { type: 'notification-open', path: 'settings' } }))`);
  await expect(page).toHaveURL(/\/app\/settings$/);
});

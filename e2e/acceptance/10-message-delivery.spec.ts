import {
  bubble,
  button,
  messagesTab,
  setHidden,
  write,
} from '../messages/steps';
import { expect, expectAccessible, screenshot, test } from '../support';
import { addShiftNow } from '../timeclock/clock-steps';

const WITHIN_5_S = { timeout: 5_000 };

for (const [role, name, width] of [
  ['manager', 'Morgan Manager', 1280],
  ['staff', 'Sam Cleaner', 390],
]) {
  test(`a message from ${name} reaches a client within 5 s, as a notification in the background`, async ({
    company,
    openAs,
  }) => {
    await addShiftNow(company);
    const client = await openAs(company.client, {
      path: 'messages',
      permissions: ['notifications'],
    });
    const sender = await openAs(company[role], { path: 'messages', width });
    await expect(client.getByText('No conversations yet')).toBeVisible();
    await screenshot(client, 'empty');

    await button(sender, 'New message').click();
    await sender.getByRole('searchbox', { name: 'Search by name' }).fill('cas');
    await button(sender, /Casey Client/).click();
    await expect(
      sender.getByText('Client: Acme Offices. Managers can read this.'),
    ).toBeVisible();
    await write(sender, 'We start at six');

    const listed = button(client, /We start at six.*1 unread/);
    await expect(listed).toBeVisible(WITHIN_5_S);
    await expect(messagesTab(client)).toHaveAccessibleName(/1/);
    await expect(bubble(sender, 'We start at six')).toContainText('Sent');

    const [worker] = await client
      .evaluate('navigator.serviceWorker.ready.then(() => {})')
      .then(() => client.context().serviceWorkers());
    await setHidden(client, true);
    await write(sender, 'The lobby is done');
    await expect
      .poll(
        () =>
          worker.evaluate(async () =>
            (await self.registration.getNotifications()).map(
              ({ title, body }) => [title, body],
            ),
          ),
        WITHIN_5_S,
      )
      .toEqual([[name, 'The lobby is done']]);

    await worker.evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(
        new NotificationEvent('notificationclick', { notification }),
      );
    });
    await setHidden(client, false);
    await expect(bubble(client, 'The lobby is done')).toBeVisible();
    await expect(bubble(client, 'We start at six')).toContainText(
      'New messages',
    );
    await expect(bubble(sender, 'The lobby is done')).toContainText('Read');

    await write(client, 'Thank you, Ana will let you in');
    await expect(bubble(sender, 'Ana will let you in')).toBeVisible(WITHIN_5_S);
    await expect(bubble(client, 'Ana will let you in')).toContainText('Read');
    // No banner announces a message in the thread that is open.
    await expect(sender.getByRole('status')).toHaveCount(0);
    await expectAccessible(sender);
    await screenshot(sender, `delivery-${role}`);
    await screenshot(client, 'delivery-client');
  });
}

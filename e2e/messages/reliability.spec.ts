import { messagesRoutes } from '../../core/contract/messages.contract';
import { peopleRoutes } from '../../core/contract/people.contract';
import {
  messagesIn,
  say,
  startThread,
  threadsOf,
} from '../../server/client/chat';
import { expect, screenshot, test } from '../support';
import { untilStored } from '../timeclock/clock-steps';
import {
  attachPhoto,
  bubble,
  bubbles,
  button,
  composer,
  messagesTab,
  setHidden,
  write,
} from './steps';

test('text and a photo written offline outlast a restart, and arrive once and in order', async ({
  company: { manager, staff },
  openAs,
}) => {
  const thread = await startThread(manager, staff);
  const question = await say(manager, thread, 'How is it goign?');
  const path = `messages/${thread.id}`;
  const desk = await openAs(manager, { path, width: 1280 });
  const phone = await openAs(staff, { path });
  await expect(bubble(desk, 'goign')).toContainText('Read');

  await phone.cutNetwork();
  // A phone's own clock has no say in the order.
  await phone.clock.setSystemTime(Date.now() - 3 * 60_000);
  await write(phone, 'First');
  await attachPhoto(phone);
  await write(phone, 'Second');
  await write(phone, 'Third');
  await expect(bubble(phone, 'Third')).toContainText('Waiting');
  await phone.reload();
  await expect(bubbles(phone)).toHaveText([
    /goign/,
    /First.*Waiting/s,
    /Second.*Waiting/s,
    /Third.*Waiting/s,
  ]);
  await expect(bubble(phone, 'Second').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await screenshot(phone, 'offline');
  await manager.call(messagesRoutes.editMessage, {
    params: { id: question.id },
    body: { text: 'How is it going?' },
  });

  await phone.restoreNetwork();
  const inOrder = [/going\?.*Edited/s, /First/, /Second/, /Third/];
  await expect(bubble(phone, 'Third')).toContainText('Read');
  await expect(bubbles(phone)).toHaveText(inOrder);
  await expect(bubbles(desk)).toHaveText(inOrder);
  await expect(bubble(desk, 'Second').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect(
    (await messagesIn(manager, thread)).map(({ photoUrl }) => !!photoUrl),
  ).toEqual([false, false, true, false]);
});

test('someone never written to is found and written to with no signal', async ({
  company: { admin, manager, staff },
  openAs,
}) => {
  const phone = await openAs(staff, { path: 'messages' });
  const choose = async (search, name) => {
    await button(phone, 'New message').click();
    await phone.getByPlaceholder('Search by name').fill(search);
    await button(phone, name).click();
  };
  await untilStored(phone, ['["users","address book"]']);
  await phone.cutNetwork();
  await choose('alex', /Alex Admin/);
  await write(phone, 'Are you there?');
  await button(phone, 'Back').click();
  await choose('morg', /Morgan Manager/);
  await expect(phone.getByText('You can write with no signal')).toBeVisible();
  await attachPhoto(phone);
  await write(phone, 'The key broke');
  await composer(phone).fill('What shall');
  await untilStored(phone, [`"to-person-${manager.id}"`, 'What shall']);

  await phone.goto('/app/messages');
  await button(phone, /Morgan Manager.*The key broke/).click();
  await expect(bubbles(phone)).toHaveText([/The key broke.*Waiting/s]);
  await admin.call(peopleRoutes.editUser, {
    params: { id: manager.id },
    body: { isAdmin: true },
  });
  await admin.call(peopleRoutes.editUser, {
    params: { id: admin.id },
    body: { active: false },
  });
  await composer(phone).focus();
  await phone.restoreNetwork();
  await expect(bubbles(phone)).toHaveText([/The key broke.*Sent/s]);
  await expect(composer(phone)).toHaveValue('What shall');
  await expect(composer(phone)).toBeFocused();
  expect(await threadsOf(manager)).toMatchObject([
    { lastMessage: { seq: 1, photoUrl: expect.any(String) } },
  ]);

  await button(phone, 'Back').click();
  await expect(button(phone, /Morgan Manager/)).toHaveCount(1);
  await button(phone, /Alex Admin.*Not sent/).click();
  await expect(phone.getByText(/Nobody else is in this/)).toBeVisible();
  await button(phone, 'Discard').click();
  await button(phone, 'Back').click();
  await expect(button(phone, /Alex Admin/)).toHaveCount(0);
});

test('a refused message stays with its reason, and goes on a retry', async ({
  company: { admin, manager, staff },
  openAs,
}) => {
  const thread = await startThread(manager, staff);
  const setActive = active =>
    admin.call(peopleRoutes.editUser, {
      params: { id: manager.id },
      body: { active },
    });
  const phone = await openAs(staff, { path: `messages/${thread.id}` });
  await expect(phone.getByText('Write the first one below.')).toBeVisible();
  await phone.cutNetwork();
  await write(phone, 'Are you there?');
  await setActive(false);
  await phone.restoreNetwork();
  await expect(bubble(phone, 'Are you there?')).toContainText('Not sent');
  await expect(button(phone, 'Send')).toHaveCount(0);
  await screenshot(phone, 'failed');

  await setActive(true);
  await bubble(phone, 'Are you there?')
    .getByRole('button', { name: /Retry|Try again/ })
    .click();
  await expect(bubbles(phone)).toHaveText([/Are you there\?.*Sent/s]);
});

test('two tabs agree on what is read, a hidden one reads nothing, and the toggle stops banners', async ({
  company: { manager, staff },
  openAs,
}) => {
  const thread = await startThread(manager, staff);
  await say(manager, thread, 'One');
  const first = await openAs(staff, { path: 'messages' });
  const second = await first.context().newPage();
  await second.goto('/app/messages');
  await expect(messagesTab(first)).toHaveAccessibleName(/1/);
  await button(second, /One.*1 unread/).click();
  await expect(messagesTab(first)).toHaveAccessibleName('Messages');

  await setHidden(second, true);
  await say(manager, thread, 'Two');
  await expect(bubble(second, 'Two')).toBeAttached();
  await expect(button(first, /Two.*1 unread/)).toBeVisible();
  await setHidden(second, false);
  await expect(bubble(second, 'Two')).toContainText('New messages');
  await expect(messagesTab(first)).toHaveAccessibleName('Messages');
  await second.close();

  await say(manager, thread, 'Three');
  await first.getByRole('status').getByText('Three').click();
  await expect(bubble(first, 'Three')).toBeVisible();
  await expect.poll(() => threadsOf(staff)).toMatchObject([{ unreadCount: 0 }]);

  await first.goto('/app/settings');
  const saved = first.waitForResponse(
    reply => reply.request().method() === 'PATCH',
  );
  await first.getByRole('switch', { name: /^New messages/ }).click();
  await saved;
  await button(first, 'Back').click();
  await say(manager, thread, 'Four');
  await expect(messagesTab(first)).toHaveAccessibleName(/1/);
  await expect(first.getByRole('status')).toHaveCount(0);
});

import { threadsRoutes } from '../../core/contract/threads.contract';
import { say, threadsOf } from '../../server/client/chat';
import {
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  test,
} from '../support';
import { addShiftNow } from '../timeclock/clock-steps';
import {
  bubble,
  bubbles,
  button,
  chooseFromMenu,
  composer,
  history,
  write,
} from './steps';

const tick = (page, name) => page.getByRole('checkbox', { name }).click();

test('a group is started, renamed, added to and left, and closes on someone who is removed', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.manager, { path: 'messages/new' });
  await expect(button(page, /Sam Cleaner/)).toBeVisible();
  await screenshot(page, 'picker');
  await button(page, 'New group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Nights');
  await button(page, 'Members').click();
  await tick(page, /Sam Cleaner/);
  await button(page, /^Done/).click();
  await button(page, 'Create group').click();
  await write(page, 'The alarm code is 4412');

  const cleaner = await openAs(company.staff, { path: 'messages' });
  await button(cleaner, /Nights/).click();
  await expect(bubble(page, '4412')).toContainText('Read');

  await button(page, 'Conversation details').click();
  await button(page, 'Rename group').click();
  await page.getByRole('textbox', { name: 'Group name' }).fill('Night crew');
  await button(page, 'Save').click();
  await expect(
    cleaner.getByRole('heading', { name: 'Night crew' }),
  ).toBeVisible();
  await button(page, 'Add people').click();
  await tick(page, /Alex Admin/);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await button(page, 'Add').click();
  await page.getByRole('switch', { name: /Mute/ }).click();
  await expect
    .poll(() => threadsOf(company.manager))
    .toMatchObject([{ muted: true }]);
  await expect(page.getByText('3 members')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'details');
  await button(page, 'Phone and email of Sam Cleaner').click();
  await expect(page.getByText(company.staff.email)).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Remove Sam Cleaner').click();
  await button(page, 'Remove').click();
  await expect(
    cleaner.getByText('This conversation is not available'),
  ).toBeVisible();
  await expect(cleaner.getByText(/4412/)).toHaveCount(0);
  await expect(composer(cleaner)).toHaveCount(0);
  await button(cleaner, 'All conversations').click();
  await expect(cleaner.getByText('No conversations yet')).toBeVisible();

  await button(page, 'Leave conversation').click();
  await button(page, 'Leave').click();
  await expect(page.getByText('No conversations yet')).toBeVisible();
});

test("a site's crew is reached from its page, and is listed once it holds something", async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const desk = await openAs(company.manager, {
    path: `sites/${company.site.id}`,
    width: 1280,
  });
  await button(desk, 'Message the crew').click();
  await expect(desk.getByText('Write the first one below.')).toBeVisible();
  await expect(desk.getByText('No conversations yet')).toBeVisible();
  const phone = await openAs(company.staff, { path: 'messages' });
  await expect(phone.getByText('No conversations yet')).toBeVisible();

  await composer(desk).fill('Use door B');
  await expect(button(desk, /Acme Tower.*Draft: Use door B/)).toBeVisible();
  await composer(desk).press('Enter');
  await expect(button(phone, /Acme Tower.*Use door B.*1 unread/)).toBeVisible();
});

test('a client writes to the company, and waits in the list of every manager until answered', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const direct = await company.client.call(threadsRoutes.startThread, {
    body: { memberIds: [company.staff.id] },
  });
  await say(company.client, direct, 'The bins were full');
  const crew = await company.manager.call(threadsRoutes.startThread, {
    body: { siteId: company.site.id },
  });
  await say(company.staff, crew, '', { phrase: 'locked_out', urgent: true });
  const client = await openAs(company.client, { path: 'messages' });
  await button(client, 'Write to the company').click();
  await expect(
    client.getByText('Brightway Cleaning managers can read this.'),
  ).toBeVisible();
  await write(client, 'Can you come on Saturday?');

  const desk = await openAs(company.manager, { path: 'messages', width: 1280 });
  await expect(button(desk, /locked out/)).toBeVisible();
  await expectAccessible(desk);
  await screenshot(desk, 'list');
  await desk.getByRole('radio', { name: /Waiting for our reply/ }).click();
  const waiting = button(desk, /Client · Acme Offices.*Waiting \d+ min/);
  await expect(waiting).toHaveCount(2);
  await expect(button(desk, /locked out/)).toHaveCount(0);
  await button(desk, /Saturday/).click();
  await button(desk, "Send “We're looking into it”").click();
  await expect(bubble(client, 'looking into it')).toContainText(
    'Morgan Manager',
  );
  await expect(waiting).toHaveCount(1);

  await waiting.click();
  await expect(bubble(desk, 'The bins were full')).toBeVisible();
  await screenshot(desk, 'reading');
  await desk.setViewportSize({ width: 390, height: 844 });
  await screenshot(desk, 'list');
  await waiting.click();
  await expect(button(desk, 'Join')).toBeVisible();
  await screenshot(desk, 'reading');
  await button(desk, 'Join').click();
  await expect(button(desk, 'Join')).toHaveCount(0);
  await button(desk, 'Mark answered').click();
  await button(desk, 'Back').click();
  await expect(desk.getByText('No client is waiting')).toBeVisible();
});

test("a site's notice shows in Spanish at clock-in with no signal, and its author sees who acknowledged it", async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const other = await company.addPerson('staff', { name: 'Rosa Vega' });
  await addShiftNow(company, { userId: other.id });
  const desk = await openAs(company.manager, {
    path: 'messages/new',
    width: 1280,
  });
  await desk.getByRole('tab', { name: 'Site crews' }).click();
  await button(desk, /Acme Tower/).click();
  await tick(desk, 'Notice');
  await desk.getByRole('textbox', { name: 'Notice' }).fill('Use door B');
  await desk
    .getByRole('textbox', { name: /In Spanish/ })
    .fill('Usa la puerta B');
  await screenshot(desk, 'notice-draft');
  await button(desk, 'Send').click();
  await expect(button(desk, '0 of 2 acknowledged')).toBeVisible();

  const phone = await openAs(company.staff, {
    language: 'es',
    position: metresFromSite(40),
  });
  await expect(phone.getByRole('tab', { name: /Mensajes.*1/ })).toBeVisible();
  await phone.cutNetwork();
  await phone.moveTo(metresFromSite(40));
  await button(phone, /^Marcar entrada/i)
    .last()
    .click();
  await expect(phone.getByText('Usa la puerta B')).toBeVisible();
  await screenshot(phone, 'notice-at-clock-in');
  await button(phone, 'Confirmar que lo leí').click();
  await expect(phone.getByText('Usa la puerta B')).toHaveCount(0);
  await phone.restoreNetwork();

  await button(desk, '1 of 2 acknowledged').click();
  const group = name => desk.getByRole('group', { name, exact: true });
  await expect(group('Acknowledged')).toContainText('Sam Cleaner');
  await expect(group('Not acknowledged yet')).toContainText('Rosa Vega');
  await expect(group('Not read yet')).not.toContainText('Sam Cleaner');
  await screenshot(desk, 'tally');
  await desk.keyboard.press('Escape');

  await phone.getByRole('tab', { name: /Mensajes/ }).click();
  await button(phone, /Acme Tower.*Usa la puerta B/).click();
  await expect(history(phone)).toContainText('Ya lo confirmaste');
  await button(phone, 'Enviar «Voy con 15 minutos de retraso»').dblclick();
  await expect(bubble(desk, 'Running 15 minutes late')).toContainText(
    'Sam Cleaner',
  );
  await expect(bubble(phone, 'Voy con 15')).toContainText('Leído por 1');
  await expect(bubbles(desk)).toHaveCount(2);
  await screenshot(phone, 'notice');
  await chooseFromMenu(desk, 'Use door B', 'Who has read it');
  await expect(group('Read by')).toContainText('Sam Cleaner');
});

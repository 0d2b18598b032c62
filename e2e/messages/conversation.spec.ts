import { say, startThread } from '../../server/client/chat';
import { expect, expectAccessible, screenshot, shown, test } from '../support';
import {
  attachPhoto,
  bubble,
  bubbles,
  button,
  chooseFromMenu,
  composer,
  history,
  write,
} from './steps';

test('typing, quotes, links, photos, urgent, editing and deleting, seen from both sides', async ({
  company,
  openAs,
}) => {
  const { id } = await startThread(company.manager, company.staff);
  const path = `messages/${id}`;
  const desk = await openAs(company.manager, { path, width: 1280 });
  const phone = await openAs(company.staff, { path });

  await composer(desk).fill('The plan is at www.example.com/plan.');
  await composer(desk).press('Shift+Enter');
  await composer(desk).pressSequentially('<b>Floor 2</b> first');
  await composer(desk).press('Enter');
  await expect(composer(desk)).toHaveValue('');
  await expect(bubble(phone, 'The plan')).toContainText(
    /plan\.\n<b>Floor 2<\/b> first/,
  );
  await expect(history(phone).getByRole('link')).toHaveAttribute(
    'href',
    'https://www.example.com/plan',
  );

  await chooseFromMenu(phone, 'The plan', 'Reply');
  await composer(phone).fill('There is a leek');
  // In the list and under the conversation.
  await expect(shown(desk, 'Sam Cleaner is typing…')).toHaveCount(2);
  await phone.getByRole('checkbox', { name: 'Urgent' }).click();
  await attachPhoto(phone);
  await phone.reload();
  await expect(composer(phone)).toHaveValue('There is a leek');
  await screenshot(phone, 'draft');
  await button(phone, 'Send').click();
  await expect(bubble(desk, 'leek')).toContainText(/Urgent.*You.*The plan/s);
  await expect(desk.getByText(/is typing/)).toHaveCount(0);
  await button(desk, 'Photo from Sam Cleaner').click();
  await expect(desk.getByRole('dialog').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1600,
  );
  await desk.keyboard.press('Escape');

  await chooseFromMenu(phone, 'leek', 'Edit');
  await phone.getByRole('dialog').getByRole('textbox').fill('There is a leak');
  await button(phone, 'Save').click();
  await expect(bubble(desk, 'There is a leak')).toContainText('Edited');
  await write(desk, 'Calling the plumber');
  await expect(bubble(desk, 'plumber')).toContainText('Read');
  await expectAccessible(phone);
  await screenshot(phone, 'conversation');
  await screenshot(desk, 'conversation');

  await chooseFromMenu(desk, 'The plan', 'Delete');
  await button(desk, 'Delete').click();
  await expect(bubbles(phone)).toHaveText([
    /Message deleted/,
    /Message deleted.*There is a leak/s,
    /plumber/,
  ]);
});

test('search opens a long thread at the message, and history loads without moving what is read', async ({
  company: { manager, staff },
  openAs,
}) => {
  const thread = await startThread(manager, staff);
  for (let seq = 1; seq <= 160; seq += 1) {
    await say(
      staff,
      thread,
      seq === 70 ? 'El BAÑO está listo' : `Line ${seq}.`,
    );
  }
  const page = await openAs(staff, { path: 'messages' });
  await page.getByRole('searchbox').fill('bano');
  await expect(button(page, /El BAÑO/)).toBeVisible();
  await screenshot(page, 'search');
  await button(page, /El BAÑO/).click();
  await expect(bubble(page, 'El BAÑO')).toBeInViewport();
  await screenshot(page, 'hit');

  // Each step notes a row, scrolls, and lets rows and pages arrive around it.
  const scrollTo = (text, step) =>
    history(page).evaluate(
      async (box, { wanted, by }) => {
        const frame = () => new Promise(requestAnimationFrame);
        const topOf = row => row.getBoundingClientRect().top;
        const rows = () => [...box.querySelectorAll('[role=listitem]')];
        let worstJump = 0;
        while (!box.textContent.includes(wanted)) {
          box.scrollTop += by;
          const row = rows().find(each => topOf(each) > 300);
          const before = topOf(row);
          await frame().then(frame);
          worstJump = Math.max(worstJump, Math.abs(topOf(row) - before));
        }
        return worstJump;
      },
      { wanted: text, by: step },
    );
  expect(await scrollTo('Line 1.', -200)).toBeLessThan(2);
  expect(await scrollTo('Line 160.', 200)).toBeLessThan(2);
  expect(await bubbles(page).count()).toBeLessThan(100);

  await scrollTo('Line 60.', -200);
  await say(manager, thread, 'Good work');
  await expect(
    button(page, 'Go to the latest message').locator('..'),
  ).toContainText('1');
  await button(page, 'Go to the latest message').click();
  await expect(bubble(page, 'Good work')).toBeInViewport();
  await say(manager, thread, 'See you tomorrow');
  await expect(bubble(page, 'See you tomorrow')).toBeInViewport();

  const behind = await openAs(manager, { path: `messages/${thread.id}` });
  await expect(bubble(behind, 'Line 1.')).toContainText('New messages');
  await expect(bubble(behind, 'Line 1.')).toBeInViewport();
});

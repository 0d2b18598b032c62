import { readFile } from 'node:fs/promises';
import { addChecklist } from '../../server/testing/test-checklists';
import { chicago } from '../../server/testing/test-time';
import { withCamera } from '../checklists/night';
import { attachPhoto, bubble, chooseFromMenu, write } from '../messages/steps';
import { button, expect, metresFromSite, shown } from '../support';
import { printedLabel, putCameraAway, showToCamera } from '../support/camera';
import {
  linkIn,
  passTimeTo,
  stampFixesByPageClock,
  stepsOf,
  takePhoto,
  test,
} from './night-steps';

const COMPLAINT = 'The restroom on 2 smells, and its floor is sticky.';

test.use(withCamera);
test.afterEach(putCameraAway);

test('a client comes from the invitation, complains about a restroom and finds the proof next morning', async ({
  server,
  company,
  newDevice,
  openAs,
}) => {
  test.slow();
  const { lobby, restroom } = await addChecklist(company);
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 21:00'));
  const lastMail = async () =>
    (await server.mailTo(company.client.email)).at(-1);
  const step = stepsOf('client');
  const client = await newDevice({ width: 1280 });

  const thread = await test.step('the client complains', async () => {
    await passTimeTo('02-08 15:05', server, client);
    await client.goto(linkIn(await lastMail()));
    await expect(button(client, 'Email me a code')).toBeVisible();
    await step(client, 'invited');
    await button(client, 'Email me a code').click();
    const code = client.getByRole('textbox', { name: 'Code' });
    await expect(code).toBeVisible();
    await step(client, 'code');
    await code.fill((await lastMail()).body.match(/\b\d{6}\b/)[0]);
    await button(client, 'Sign in').click();
    await expect(shown(client, 'No visits yet')).toBeVisible();
    await step(client, 'first-look');
    await button(client, 'Write to us').click();
    await attachPhoto(client);
    await write(client, COMPLAINT);
    await expect(bubble(client, COMPLAINT)).toContainText('Sent');
    await step(client, 'complained');
    const path = client.url().split('/app/')[1];
    await client.goto('about:blank');
    return path;
  });

  await test.step('a manager puts it on the next shift', async () => {
    const manager = await openAs(company.manager);
    await passTimeTo('02-08 15:30', server, manager);
    await manager.goto(`/app/${thread}`);
    await expect(bubble(manager, COMPLAINT)).toBeVisible();
    await step(manager, 'manager-reads');
    await chooseFromMenu(manager, COMPLAINT, 'Add to the next shift');
    await button(manager, /^Area/).click();
    await manager.getByRole('radio', { name: 'Restroom' }).click();
    await manager.getByLabel('What to do').fill('Deep clean the floor');
    await step(manager, 'manager-assigns');
    await button(manager, 'Add to the next shift').click();
    await expect(bubble(manager, /Scheduled for/)).toBeVisible();
    await manager.close();
    await passTimeTo('02-08 15:45', server);
    await server.runDueWork();
    expect((await lastMail()).body).toMatch(/Scheduled for .*6:00/);
  });

  await test.step('the cleaner does it that night', async () => {
    const page = await openAs(company.staff, {
      width: 1280,
      position: metresFromSite(40),
      permissions: ['camera'],
    });
    const item = name => page.getByRole('checkbox', { name });
    const cleanRoom = async (area, time, names) => {
      await passTimeTo(time, server, page);
      await showToCamera(await printedLabel(company.admin, area.id));
      await button(page, 'Scan a label').click();
      await expect(item(names[0])).toContainText('Scanned');
      for (const name of names) {
        await item(name).click();
      }
    };
    await stampFixesByPageClock(page);
    await passTimeTo('02-08 18:00', server, page);
    await page.reload();
    await button(page, 'Clock In').click();
    await expect(button(page, 'Open checklist')).toBeVisible();
    await step(page, 'cleaner-today');
    await button(page, 'Open checklist').click();
    await cleanRoom(lobby, '02-08 18:40', ['Mop the floor', 'Clean the glass']);
    await step(page, 'cleaner-checklist');
    await cleanRoom(restroom, '02-08 19:45', [
      'Scrub the sinks',
      'Deep clean the floor',
    ]);
    await takePhoto(page, 'Take photo');
    await item('Lock the doors').click();
    await expect(shown(page, '5 of 5 done')).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Waiting to send' }),
    ).toHaveCount(0);
    await passTimeTo('02-08 21:00', server, page);
    await button(page, 'Back').click();
    await page.moveTo(metresFromSite(30));
    await button(page, 'Clock Out').click();
    await expect(button(page, 'Clock In')).toBeVisible();
    await page.close();
  });

  await test.step('the client finds the proof', async () => {
    await passTimeTo('02-09 08:00', server, client);
    await server.runDueWork();
    const mails = await server.mailTo(company.client.email);
    const mailSaying = words => mails.find(({ body }) => words.test(body));
    await client.goto(linkIn(mailSaying(/Done .*7:45.*Restroom, Acme Tower/)));
    const answer = bubble(client, /Done .*7:45.*Restroom, Acme Tower/);
    await expect(answer.locator('img').first()).toBeVisible();
    await answer.scrollIntoViewIfNeeded();
    await step(client, 'answer');

    await client.getByRole('tab', { name: 'Today' }).click();
    const record = client.getByRole('button', { name: /All 5 tasks done/ });
    await expect(record).toBeVisible();
    await step(client, 'records');
    await client.goto(linkIn(mailSaying(/Nightly · 5 of 5 done/)));
    await expect(shown(client, 'Deep clean the floor')).toBeVisible();
    await expect(
      client
        .getByRole('listitem')
        .filter({ hasText: 'Restroom' })
        .locator('img'),
    ).toBeVisible();
    await step(client, 'record');
    const saving = client.waitForEvent('download');
    await button(client, 'Save as PDF').click();
    const pdf = await readFile(await (await saving).path(), 'latin1');
    expect(pdf).toMatch(/^%PDF-[^]*\/DCTDecode/);
  });
});

import { readFile } from 'node:fs/promises';
import { checklistsRoutes } from '../../core/contract/checklists.contract';
import { serviceLogsRoutes as routes } from '../../core/contract/service-logs.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { addChecklist } from '../../server/testing/test-checklists';
import { plainJpeg } from '../../server/testing/test-photo';
import { punchBody } from '../../server/testing/test-time';
import { bubble, chooseFromMenu, write } from '../messages/steps';
import {
  button,
  expect,
  expectAccessible,
  metresFromSite,
  screenshot,
  shown,
  test,
} from '../support';
import { addShiftNow, untilStored } from '../timeclock/clock-steps';

const punch = ({ staff, site }, type) =>
  staff.call(timeclockRoutes.createPunch, {
    body: punchBody(type, site, Date.now()),
  });

async function takePhoto(page) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Take photo').click();
  await (
    await choosing
  ).setFiles({
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer: await plainJpeg(),
  });
}

const expectPicture = holder =>
  expect
    .poll(() =>
      holder
        .locator('img')
        .first()
        .evaluate(img => img.naturalWidth),
    )
    .toBeGreaterThan(0);

test("a client's complaint ends as a photo in their thread", async ({
  company,
  openAs,
}) => {
  await addChecklist(company);
  const shift = await addShiftNow(company);
  const client = await openAs(company.client, { width: 390 });
  await expect(shown(client, 'No visits yet')).toBeVisible();
  await button(client, 'Write to us').click();
  await write(client, 'There is a coffee stain by the elevators');

  const manager = await openAs(company.manager, {
    width: 390,
    path: client.url().split('/app/')[1],
  });
  await chooseFromMenu(manager, 'coffee stain', 'Add to the next shift');
  await button(manager, 'Area').click();
  await manager.getByRole('radio', { name: 'Lobby' }).click();
  await manager.getByLabel('What to do').fill('Lift the stain');
  await expectAccessible(manager);
  await screenshot(manager, 'complaint');
  await button(manager, 'Add to the next shift').click();
  await expect(bubble(client, /Scheduled for .*Lobby/)).toBeVisible();

  await punch(company, 'in');
  const cleaner = await openAs(company.staff, {
    width: 390,
    path: `shifts/${shift.id}/checklist`,
  });
  await cleaner.getByRole('checkbox', { name: 'Lift the stain' }).click();
  await takePhoto(cleaner);
  await expectPicture(bubble(client, /Done .*Lobby, Acme Tower/));

  await chooseFromMenu(manager, 'coffee stain', 'Add to the next shift');
  await expect(button(manager, 'Add another task')).toBeVisible();
  await screenshot(manager, 'complaint-done');
});

test('a service logged with no signal survives a reload and arrives once, after its clock-in', async ({
  company,
  openAs,
}) => {
  await addChecklist(company);
  await addShiftNow(company);
  const page = await openAs(company.staff, {
    width: 390,
    position: metresFromSite(40),
  });
  await untilStored(page, ['"clock"', '"fences"', 'Floor care', '"/areas"']);
  await page.evaluate('navigator.serviceWorker.ready');
  await page.cutNetwork();
  await page.reload();
  await button(page, 'Clock In').click();
  await button(page, 'Log service').click();
  await button(page, 'Save log').click();
  await expect(shown(page, /required/)).toBeVisible();
  await page.getByRole('radio', { name: 'Floor care' }).click();
  await button(page, 'Area').click();
  await page.getByRole('radio', { name: 'Lobby' }).click();
  await takePhoto(page);
  await expect(shown(page, '1 of 4')).toBeVisible();
  await page.getByLabel('Note').fill('Two coats of wax');
  await expectAccessible(page);
  await screenshot(page, 'log-service');
  await button(page, 'Save log').click();
  const card = page.getByRole('button', { name: /Floor care/ });
  await expect(card).toContainText('Saved on this phone');
  // The address follows Back a moment after the screen does.
  await expect(page).toHaveURL(/today/);
  await page.reload();
  await expect(card).toContainText('Saved on this phone');
  await screenshot(page, 'today-unsent');

  await page.restoreNetwork();
  await expect(card.filter({ hasText: 'Sam Cleaner' })).toBeVisible();
  const { items } = await company.client.call(routes.listServiceLogs, {
    query: {},
  });
  expect(items).toMatchObject([
    {
      type: 'Floor care',
      areaName: 'Lobby',
      note: 'Two coats of wax',
      photoUrls: [expect.any(String)],
    },
  ]);
});

test('a visit with a skip reaches the client once a manager adds a word', async ({
  company,
  openAs,
}) => {
  const { lobby, restroom } = await addChecklist(company);
  const { id: shiftId } = await addShiftNow(company);
  const { url: photoUrl } = await company.staff.uploadPhoto(await plainJpeg());
  await punch(company, 'in');
  for (const body of [
    { itemId: 'mop', scannedCode: lobby.qrCode, photoUrl },
    { itemId: 'glass', scannedCode: lobby.qrCode },
    { itemId: 'sinks', scannedCode: restroom.qrCode },
    { itemId: 'lock', outcome: 'skipped', reason: 'I lost the key' },
  ]) {
    await company.staff.call(checklistsRoutes.createChecklistRun, {
      body: { shiftId, ...body },
    });
  }
  await punch(company, 'out');
  const client = await openAs(company.client, { width: 390 });
  await expect(shown(client, 'No visits yet')).toBeVisible();

  const manager = await openAs(company.manager, {
    width: 1280,
    path: 'service-logs?show=held',
  });
  await manager.getByRole('button', { name: /3 of 4 done/ }).click();
  await expect(shown(manager, 'I lost the key')).toBeVisible();
  await button(manager, 'Add a note').click();
  await manager.getByRole('textbox', { name: 'Note' }).fill('Cut a new key');
  await button(manager, 'Save').click();
  await expect(shown(manager, /Internal/)).toBeVisible();
  await expectAccessible(manager);
  await button(manager, 'Add a word and release').click();
  await manager
    .getByLabel('A word for the client')
    .fill('The guard locked up.');
  await screenshot(manager, 'release');
  await button(manager, 'Release').click();

  await client.getByRole('button', { name: /3 of 4 done/ }).click();
  await expect(shown(client, 'Lock the doors')).toBeVisible();
  await expect(shown(client, 'The guard locked up.')).toBeVisible();
  await expect(client.getByText(/lost the key|Cut a new key/)).toHaveCount(0);
  await expectPicture(
    client.getByRole('listitem').filter({ hasText: 'Lobby' }),
  );
  await expectAccessible(client);
  const saving = client.waitForEvent('download');
  await button(client, 'Save as PDF').click();
  const pdf = await readFile(await (await saving).path(), 'latin1');
  expect(pdf).toMatch(/^%PDF-[^]*\/DCTDecode/);
});

test('a manager renames and removes service types', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.manager, {
    width: 390,
    path: 'service-types',
  });
  await page.getByRole('button', { name: /^Floor care/ }).click();
  await page.getByLabel('Name', { exact: true }).fill('disinfection');
  await button(page, 'Save').click();
  await expect(shown(page, /already a service type/)).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Strip and wax');
  await button(page, 'Save').click();
  const renamed = page.getByRole('button', { name: /^Strip and wax/ });
  await renamed.click();
  await button(page, 'Remove').click();
  await button(
    page.getByRole('dialog', { name: /Remove Strip/ }),
    'Remove',
  ).click();
  await expect(shown(page, 'Strip and wax')).toHaveCount(0);
  await expect(shown(page, 'Disinfection')).toBeVisible();
});

import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { addChecklist } from '../../server/testing/test-checklists';
import { plainJpeg } from '../../server/testing/test-photo';
import { expect, screenshot, test } from '../support';
import { printedLabel, putCameraAway, showToCamera } from '../support/camera';
import { addShiftNow, onSite, visitOf, withCamera } from './night';

test.use(withCamera);
test.afterEach(putCameraAway);

test('a whole shift worked offline, with a reload in the middle, reaches the server exactly once', async ({
  company,
  openAs,
}) => {
  const { lobby } = await addChecklist(company, () => [
    { id: 'bins', text: 'Empty the bins', photoRequired: true },
    { id: 'dust', text: 'Dust the shelves' },
    { id: 'vents', text: 'Wipe the vents' },
  ]);
  const shiftId = await addShiftNow(company);
  await showToCamera(await printedLabel(company.admin, lobby.id));
  const page = await openAs(company.staff, { ...onSite, width: 390 });
  const button = name => page.getByRole('button', { name, exact: true });
  const item = name => page.getByRole('checkbox', { name });
  const takePhoto = async () => {
    const chooser = page.waitForEvent('filechooser');
    await button('Take photo').click();
    await (
      await chooser
    ).setFiles({
      name: 'room.jpg',
      mimeType: 'image/jpeg',
      buffer: await plainJpeg(),
    });
  };
  await expect(button('Clock In')).toBeVisible();
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller !== null'))
    .toBe(true);
  await page.cutNetwork();

  await page.moveTo(onSite.position);
  await button('Clock In').click();
  await button('Open checklist').click();
  await button('Scan a label').click();
  await expect(item('Mop the floor')).toContainText('Scanned');
  await item('Mop the floor').click();
  await item('Lock the doors').click();
  await button('More for Lock the doors').click();
  await page.getByRole('dialog').getByText('Undo').click();
  await item('Empty the bins').click();
  await takePhoto();
  await expect(item('Empty the bins')).toBeChecked();

  await page.reload();
  await expect(item('Mop the floor')).toBeChecked();
  await expect(item('Lock the doors')).not.toBeChecked();
  await item('Clean the glass').click();
  await item('Lock the doors').click();
  await button('More for Scrub the sinks').click();
  await page.getByRole('dialog').getByText('Label damaged or missing').click();
  await takePhoto();
  await button('More for Dust the shelves').click();
  await page.getByRole('dialog').getByText("Couldn't do this").click();
  await page.getByText('Room locked').click();
  await button('Skip item').click();
  await expect(item('Dust the shelves')).toContainText('Skipped: Room locked');
  await screenshot(page, 'checklist');

  await button('Back').click();
  await page.moveTo(onSite.position);
  await screenshot(page, 'today');
  await button('Clock Out').click();
  await expect(page.getByRole('dialog')).toContainText('Wipe the vents');
  await button('Clock out anyway').click();
  await expect(button('Clock In')).toBeVisible();
  expect(await visitOf(company, shiftId)).toBeUndefined();

  await page.restoreNetwork();
  await expect
    .poll(() => visitOf(company, shiftId), { timeout: 30_000 })
    .toMatchObject({
      crew: [{ leftAt: expect.any(String) }],
      progress: { total: 7, done: 5, skipped: 1 },
      scans: [{ areaId: lobby.id }],
      ticks: [
        { itemId: 'mop' },
        { itemId: 'lock', undoneAt: expect.any(String) },
        { itemId: 'bins', photoUrl: expect.any(String) },
        { itemId: 'glass' },
        { itemId: 'lock', undoneAt: null },
        { itemId: 'sinks', outcome: 'label_damaged', scannedAt: null },
        { itemId: 'dust', outcome: 'skipped' },
      ],
    });
  const punches = await company.admin.call(timeclockRoutes.listPunches, {
    query: {},
  });
  expect(punches.items.map(({ type }) => type)).toEqual(['out', 'in']);
});

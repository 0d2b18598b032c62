import { readFile } from 'node:fs/promises';
import { checklistsRoutes } from '../../core/contract/checklists.contract';
import { addChecklist } from '../../server/testing/test-checklists';
import { expect, expectAccessible, screenshot, test } from '../support';
import { putCameraAway, showToCamera } from '../support/camera';
import { addShiftNow, onSite, withCamera } from './night';

test.use(withCamera);
test.afterEach(putCameraAway);

test('a manager adds an area and builds a template from a pasted list and a ready set', async ({
  company,
  openAs,
}) => {
  const page = await openAs(company.manager, {
    width: 390,
    path: `sites/${company.site.id}`,
  });
  const button = name => page.getByRole('button', { name, exact: true });
  const field = name => page.getByRole('textbox', { name });
  await button('Add area').click();
  await field('Name').fill('Kitchen');
  await button('Save').click();
  await button('Add checklist').click();
  await button('Add items · Kitchen').click();
  await field('Items, one per line').fill(`Mop\n${'and again '.repeat(60)}`);
  await expect(page.getByRole('dialog')).toContainText(
    'Item 2: Use at most 500 characters.',
  );
  await field('Items, one per line').fill(
    '1. Wipe the toaster\n\n• Water plants',
  );
  await button('Kitchen').last().click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Add items' })
    .click();
  await button('Move Water plants up').click();
  await page.getByRole('button', { name: /^Water plants/ }).click();
  await page.getByRole('switch', { name: 'Photo required' }).click();
  await screenshot(page, 'item');
  await button('Done').click();
  await field('Name').fill('Nightly');
  await screenshot(page, 'template');
  await expectAccessible(page);
  await button('Save').click();
  await expect(page.getByRole('button', { name: /Nightly/ })).toContainText(
    '8 items',
  );
  await screenshot(page, 'site');

  const { items } = await company.admin.call(checklistsRoutes.listTemplates, {
    query: {},
  });
  const saved = await company.admin.call(checklistsRoutes.getTemplate, {
    params: { id: items[0].id },
  });
  expect(saved.items.slice(0, 3)).toMatchObject([
    {
      text: 'Water plants',
      qrRequired: true,
      photoRequired: true,
      weekdays: null,
    },
    { text: 'Wipe the toaster' },
    { textEs: 'Limpiar mostradores y mesas' },
  ]);
});

test("each shared label, put on black, scans as its own area's", async ({
  company,
  openAs,
}) => {
  const { lobby, restroom } = await addChecklist(company);
  await addShiftNow(company);
  const manager = await openAs(company.manager, { width: 390 });
  const shared: Buffer[] = [];
  for (const { id, name } of [restroom, lobby]) {
    await manager.goto(`/app/areas/${id}`);
    await expect(
      manager.getByRole('img', { name: `QR label of ${name}` }),
    ).toContainText(name);
    const download = manager.waitForEvent('download');
    await manager.getByRole('button', { name: 'Share image' }).click();
    shared.push(await readFile(await (await download).path()));
  }
  await screenshot(manager, 'area');

  const page = await openAs(company.staff, { ...onSite, width: 390 });
  await page.getByRole('button', { name: 'Clock In', exact: true }).click();
  await page.getByRole('button', { name: 'Open checklist' }).click();
  for (const [at, firstItem] of [
    'Scrub the sinks',
    'Mop the floor',
  ].entries()) {
    await showToCamera(shared[at]);
    await page.getByRole('button', { name: 'Scan a label' }).click();
    await expect(page.getByRole('checkbox').first()).toContainText(
      `${firstItem}Scanned`,
    );
  }
});

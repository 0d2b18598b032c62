import { addChecklist } from '../../server/testing/test-checklists';
import { addShiftNow, onSite, visitOf, withCamera } from '../checklists/night';
import { expect, expectAccessible, screenshot, test } from '../support';
import { printedLabel, putCameraAway, showToCamera } from '../support/camera';

test.use(withCamera);
test.afterEach(putCameraAway);

test("another area's printed label is refused, and the right one ticks the item once", async ({
  company,
  openAs,
}) => {
  const { lobby, restroom } = await addChecklist(company);
  const shiftId = await addShiftNow(company);
  const wrong = await printedLabel(company.admin, restroom.id);
  await showToCamera(wrong);
  const page = await openAs(company.staff, { ...onSite, width: 390 });
  await page.getByRole('button', { name: 'Clock In', exact: true }).click();
  await page.getByRole('button', { name: 'Open checklist' }).click();
  const item = page.getByRole('checkbox', { name: 'Mop the floor' });

  await item.click();
  await expect(page.getByText('Wrong area code')).toHaveCount(1);
  await screenshot(page, 'wrong-code');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await expect(item).not.toBeChecked();
  await expect
    .poll(async () => (await visitOf(company, shiftId))?.ticks)
    .toEqual([]);

  await showToCamera(wrong, await printedLabel(company.admin, lobby.id));
  await item.click();
  await expect(page.getByText('Wrong area code')).toHaveCount(1);
  await expect(item).toBeChecked();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect
    .poll(async () => (await visitOf(company, shiftId))?.ticks)
    .toMatchObject([{ itemId: 'mop', scannedAt: expect.any(String) }]);
  await expectAccessible(page);
});

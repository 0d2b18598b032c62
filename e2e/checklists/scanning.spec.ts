import { addArea, addChecklist } from '../../server/testing/test-checklists';
import { chicago } from '../../server/testing/test-time';
import {
  passTimeTo,
  stampFixesByPageClock,
  takePhoto,
  test,
} from '../stories/night-steps';
import { button, expect, screenshot, shown } from '../support';
import { printedLabel, putCameraAway, showToCamera } from '../support/camera';
import { onSite, visitOf, withCamera } from './night';

test.use(withCamera);
test.afterEach(putCameraAway);

async function openChecklist({ server, company, openAs }) {
  const { id } = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 22:00'),
  );
  const page = await openAs(company.staff, { ...onSite, width: 390 });
  await stampFixesByPageClock(page);
  await passTimeTo('02-08 18:00', server, page);
  await page.reload();
  await button(page, 'Clock In').click();
  await button(page, 'Open checklist').click();
  return { page, shiftId: id };
}

test("the site's own label for a room with nothing due is not called wrong", async ({
  server,
  company,
  openAs,
}) => {
  await addChecklist(company);
  const { id } = await addArea(company, 'Boiler room');
  await showToCamera(await printedLabel(company.admin, id));
  const { page } = await openChecklist({ server, company, openAs });

  await button(page, 'Scan a label').click();
  await expect(
    shown(page, 'Nothing to do in Boiler room on this shift.'),
  ).toBeVisible();
  await screenshot(page, 'nothing-due');
  await page.getByRole('checkbox', { name: 'Mop the floor' }).click();
  await expect(shown(page, 'Wrong area code')).toBeVisible();
});

test('a scan that runs out before the photo is taken is asked for again, and the photo is kept', async ({
  server,
  company,
  openAs,
}) => {
  const { restroom } = await addChecklist(company, areas => [
    {
      id: 'grout',
      text: 'Scrub the grout',
      areaId: areas.restroom.id,
      qrRequired: true,
      photoRequired: true,
    },
  ]);
  await showToCamera(await printedLabel(company.admin, restroom.id));
  const { page, shiftId } = await openChecklist({ server, company, openAs });

  await page.getByRole('checkbox', { name: 'Scrub the grout' }).click();
  await expect(button(page, 'Take photo')).toBeVisible();
  await passTimeTo('02-08 18:45', server, page);
  await takePhoto(page, 'Take photo');
  await expect
    .poll(async () => (await visitOf(company, shiftId))?.ticks)
    .toMatchObject([
      {
        itemId: 'grout',
        photoUrl: expect.any(String),
        scannedAt: expect.stringContaining('T00:45'),
      },
    ]);
});

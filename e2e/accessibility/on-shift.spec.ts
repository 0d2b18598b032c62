import { addChecklist } from '../../server/testing/test-checklists';
import { plainJpeg } from '../../server/testing/test-photo';
import { addShiftNow, onSite, withCamera } from '../checklists/night';
import { button, expect, metresFromSite, shown, test } from '../support';
import { putCameraAway, showToCamera } from '../support/camera';
import { watchLoading } from '../support/settle';
import { inspect } from './flaws';
import { inspectDialog } from './inspect-dialog';

test.use(withCamera);
test.afterEach(putCameraAway);

for (const width of [390, 1280]) {
  test(`a cleaner at ${width}: from a refused punch to clocking out`, async ({
    company,
    openAs,
  }) => {
    test.slow();
    await addChecklist(company, () => [
      { id: 'bins', text: 'Empty the bins', photoRequired: true },
    ]);
    await addShiftNow(company);
    await showToCamera(await plainJpeg());
    const page = await openAs(company.staff, { width });
    page.settle = watchLoading(page);
    const item = name => page.getByRole('checkbox', { name });
    const lookAt = async (name, landmark) => {
      await landmark.waitFor();
      await page.settle();
      await inspect(page, `on-shift ${name}`);
    };
    const lookBehind = async (name, opener, words) => {
      await opener.click();
      await page.getByRole('dialog').filter({ hasText: words }).waitFor();
      await inspectDialog(page, `on-shift ${name}`);
    };

    await lookBehind('location refused', button(page, 'Clock In'));
    await page.moveTo(metresFromSite(900));
    await lookBehind('outside the fence', button(page, 'Clock In'));
    await page.moveTo(onSite.position);
    await inspectDialog(page, 'on-shift arrival');

    await button(page, 'Clock In').click();
    await lookAt('today', button(page, 'Clock Out'));
    await button(page, 'Open checklist').click();
    await button(page, 'Scan a label').click();
    await expect(button(page, 'Try again')).toBeInViewport({ ratio: 1 });
    await inspectDialog(page, 'on-shift camera refused');
    await page.context().grantPermissions(onSite.permissions);
    await lookBehind('scanner', item('Mop the floor'), 'Point the camera');
    await lookBehind('photo needed', item('Empty the bins'));
    await lookBehind('item menu', button(page, 'More for Scrub the sinks'));
    await button(page, 'More for Scrub the sinks').click();
    await lookBehind('skip', button(page, /^Couldn.t do this/));

    await page.cutNetwork();
    await item('Lock the doors').click();
    await lookAt('checklist offline', shown(page, /1 item is waiting/));
    await shown(page, /1 item is waiting/).click();
    await lookAt(
      'outbox',
      page.getByRole('heading', { name: 'Waiting to send' }),
    );
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await lookBehind('items still open', button(page, 'Clock Out'));
  });
}

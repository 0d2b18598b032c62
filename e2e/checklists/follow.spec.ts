import { checklistsRoutes as routes } from '../../core/contract/checklists.contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/rules/durations';
import { addChecklist } from '../../server/testing/test-checklists';
import { plainJpeg } from '../../server/testing/test-photo';
import { punchAt } from '../../server/testing/test-time';
import { expect, expectAccessible, screenshot, test } from '../support';

for (const width of [390, 1280]) {
  test(`a manager follows a visit live, reads who did what, and sees the site's history, at ${width}`, async ({
    server,
    company,
    openAs,
  }) => {
    const { staff, site } = company;
    const { lobby, restroom } = await addChecklist(company);
    const now = Date.now();
    let shiftId;
    const begin = async at => {
      shiftId = (await company.addShift(at, at + 2 * HOUR_MS)).id;
      await punchAt(server, staff, 'in', site, at);
    };
    const tick = (itemId, more = {}) => {
      server.clock.advance(1_000);
      return staff.call(routes.createChecklistRun, {
        body: { shiftId, itemId, ...more },
      });
    };

    for (const daysAgo of [3, 2]) {
      const start = now - daysAgo * DAY_MS;
      await begin(start);
      await tick('mop', { scannedCode: lobby.qrCode });
      await tick('lock');
      if (daysAgo === 3) {
        await tick('glass', { scannedCode: lobby.qrCode });
      }
      await punchAt(server, staff, 'out', site, start + 2 * HOUR_MS);
    }
    await begin(now - 30 * MINUTE_MS);

    const page = await openAs(company.manager, { width });
    const button = name => page.getByRole('button', { name });
    const shown = text => page.getByText(text).filter({ visible: true });
    await expect(button(/^Acme Tower.*In progress/)).toContainText(
      '0 of 4 done',
    );
    await button(/^See all.*0 of 1 visit finished/).scrollIntoViewIfNeeded();
    await screenshot(page, 'tonight');
    await page.getByRole('tab', { name: 'More' }).click();
    await button(/^Visits/).click();
    await expect(shown('0 of 4 done')).toBeVisible();

    await tick('mop', { scannedCode: lobby.qrCode });
    server.clock.advance(10_000);
    await staff.call(routes.createAreaScan, {
      body: { shiftId, scannedCode: restroom.qrCode },
    });
    const labelPhotoUrl = (await staff.uploadPhoto(await plainJpeg())).url;
    await page.getByRole('tab', { name: 'All visits' }).click();
    await button(/^Dates/).click();
    await page.getByRole('dialog').waitFor();
    // A toast lasts seconds, so each look for one begins before its cause.
    await Promise.all([
      page
        .getByRole('dialog')
        .getByText(/^Label damaged/)
        .waitFor(),
      tick('sinks', { outcome: 'label_damaged', labelPhotoUrl }),
    ]);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.getByRole('tab', { name: 'Tonight' }).click();
    await expect(shown('2 of 4 done')).toBeVisible();
    await expect(shown('1 scan too fast')).toBeVisible();
    await screenshot(page, 'board');
    await expectAccessible(page);

    await expect(page.getByRole('table').getByRole('columnheader')).toHaveCount(
      width > 900 ? 5 : 0,
    );

    await page.getByRole('tab', { name: 'All visits' }).click();
    await expect(shown('3 visits')).toBeVisible();
    await Promise.all([
      button(/^Skipped at/).click(),
      tick('glass', { outcome: 'skipped', reason: 'Cuarto cerrado con llave' }),
    ]);
    await expect(page).toHaveURL(/visits\/.+/);
    await expect(shown('Skipped: Room locked')).toBeVisible();
    await expect(shown(/^Only 1\d s after Lobby$/)).toBeVisible();
    await expect(shown(/^Sam Cleaner · .* · Scanned$/)).toHaveCount(1);
    await expect(page.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
    await screenshot(page, 'visit');
    await expectAccessible(page);

    const { id } = await tick('lock');
    await staff.call(routes.undoChecklistRun, { params: { id }, body: {} });
    await punchAt(server, staff, 'out', site, now);
    await expect(shown(/perhaps for a break/)).toBeVisible();
    await page.getByRole('tab', { name: 'Timeline' }).click();
    await expect(page.getByRole('listitem')).toContainText([
      'Clocked in',
      'Scanned Lobby',
      'Mop the floor',
      'Scanned Restroom',
      'Label damaged or missing',
      'Room locked',
      'Lock the doors',
      'Undid “Lock the doors”',
      'Clocked out',
    ]);
    await screenshot(page, 'timeline');

    await button('Cleaning history').click();
    await expect(shown('62% of items done')).toBeVisible();
    await expect(shown(/\d of 2 missed/)).toHaveText([
      '2 of 2 missed',
      '1 of 2 missed',
    ]);
    await expect(shown('2 of 4 done')).toBeVisible();
    await screenshot(page, 'history');
    await expectAccessible(page);
    await page
      .getByRole('img', { name: /^Share of items done/ })
      .click({ position: { x: 10, y: 80 } });
    await expect(shown('3 of 4 done')).toBeVisible();
    await button(/Unfinished/).click();
    await expect(shown('Not done')).toHaveCount(1);
  });
}

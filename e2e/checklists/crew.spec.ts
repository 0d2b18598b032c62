import { peopleRoutes } from '../../core/contract/people.contract';
import { sitesRoutes } from '../../core/contract/sites.contract';
import { HOUR_MS } from '../../core/rules/durations';
import { addChecklist } from '../../server/testing/test-checklists';
import { expect, metresFromSite, screenshot, test } from '../support';
import { addShiftNow } from './night';

test("a crew sees each other's ticks live, each in their language, and a missing camera is explained", async ({
  company,
  openAs,
}) => {
  await addChecklist(company);
  await company.admin.call(sitesRoutes.editSite, {
    params: { id: company.site.id },
    body: { sop: 'Sign the guard’s log.' },
  });
  const mate = await company.addPerson('staff');
  await mate.call(peopleRoutes.editMe, { body: { language: 'es' } });
  await addShiftNow(company);
  await company.addShift(Date.now(), Date.now() + HOUR_MS, { userId: mate.id });
  const position = metresFromSite(40);
  const sam = await openAs(company.staff, { position, width: 390 });
  await sam.getByRole('button', { name: 'Clock In', exact: true }).click();
  await sam.getByRole('button', { name: 'Open checklist' }).click();
  const luis = await openAs(mate, { position, width: 1280, language: 'es' });
  await luis
    .getByRole('button', { name: 'Marcar entrada', exact: true })
    .click();
  await luis.getByRole('button', { name: 'Abrir la lista' }).click();
  await expect(
    luis.getByRole('checkbox', { name: 'Trapear el piso' }),
  ).toBeVisible();

  const lock = { name: 'Lock the doors' };
  await sam.getByRole('checkbox', lock).click();
  await expect(luis.getByRole('checkbox', lock)).toContainText('Sam Cleaner');
  await screenshot(luis, 'crew');

  await sam.getByRole('button', { name: 'Site instructions' }).click();
  await expect(sam.getByRole('dialog')).toContainText('Sign the guard’s log.');
  await sam.getByRole('button', { name: 'Close' }).last().click();
  await sam.getByRole('checkbox', { name: 'Mop the floor' }).click();
  await expect(
    sam.getByRole('dialog').getByRole('button', { name: /try again|retry/i }),
  ).toBeVisible();
  await screenshot(sam, 'no-camera');
});

import {
  allShifts,
  local,
} from '../../server/features/schedule/testing/schedule-scene';
import { comingMonday, pick, typeHours } from '../schedule/steps';
import { button, expect, input, screenshot, test } from '../support';

test('5. Shift overlap', async ({ company, openAs }) => {
  const monday = comingMonday();
  await company.addShift(local(`${monday} 18:00`), local(`${monday} 22:00`));
  const page = await openAs(company.manager, { path: 'schedule' });

  await button(page, 'Add shift').click();
  await pick(page, 'Employee', 'Sam Cleaner');
  await pick(page, 'Site', 'Acme Tower');
  await typeHours(page, monday, '21:00', '23:00');
  await button(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText(
    'This overlaps another shift for Sam Cleaner on Mon',
  );
  await expect(input(page, 'Start')).toHaveValue('21:00');
  expect(await allShifts(company.manager)).toHaveLength(1);
  await screenshot(page, 'shift-overlap');

  await input(page, 'Start').fill('22:00');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/schedule/);
  expect(await allShifts(company.manager)).toHaveLength(2);
});

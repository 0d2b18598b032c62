import { button, expect, metresFromSite, test } from '../support';
import { addShiftNow, punchesOf } from './clock-steps';

test('a punch goes through while the system wrongly says that there is no network', async ({
  company,
  openAs,
}) => {
  await addShiftNow(company);
  const page = await openAs(company.staff, { position: metresFromSite(40) });
  await expect(button(page, 'Clock In')).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'onLine', { get: () => false });
    window.dispatchEvent(new Event('offline'));
    navigator.connection?.dispatchEvent(new Event('change'));
  });

  await button(page, 'Clock In').click();

  await expect.poll(() => punchesOf(company)).toMatchObject([{ type: 'in' }]);
  await expect(page.getByText(/offline|no connection/i)).toHaveCount(0);
});

import { serviceLogsRoutes as routes } from '../../core/contract/service-logs.contract';
import { button, expect, expectAccessible, shown, test } from '../support';

test('a client is shown only the service logs of their own sites', async ({
  company,
  openAs,
}) => {
  const annex = await company.addSite({ name: 'Acme Annex' });
  const bank = await company.addSite({
    name: 'First Bank',
    customerId: (await company.addCustomer()).id,
  });
  const log = ({ id: siteId }, type) =>
    company.admin.call(routes.createServiceLog, { body: { siteId, type } });
  await log(company.site, 'Floor care');
  await log(annex, 'Window cleaning');
  const theirs = await log(bank, 'Vault dusting');

  const page = await openAs(company.client, { width: 390 });
  await expect(button(page, 'Write to us')).toBeVisible();
  await expect(shown(page, 'Floor care')).toBeVisible();
  await expect(shown(page, 'Window cleaning')).toBeVisible();
  await expect(page.getByText(/Vault dusting|First Bank/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Site').click();
  await expect(page.getByRole('radio', { name: /Acme/ })).toHaveCount(2);
  await expect(page.getByRole('radio', { name: /First Bank/ })).toHaveCount(0);
  await page.getByRole('radio', { name: /Acme Annex/ }).click();
  await expect(shown(page, 'Window cleaning')).toBeVisible();
  await expect(page.getByText('Floor care')).toHaveCount(0);

  const direct = await company.client.attempt(routes.getServiceLog, {
    params: { id: theirs.id },
  });
  expect(direct.status).toBe(404);
});

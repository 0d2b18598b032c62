import { issueSetupLink } from '../../server/features/company';
import { beginWork } from '../../server/services/work';
import { codeFor, expect, screenshot, signInOn, test } from '../support';
import { flawsOf } from './flaws';

test('the screens outside the tabs, at both widths', async ({
  server,
  newDevice,
}) => {
  const page = await newDevice();
  const inspect = async (name, landmark) => {
    await landmark.waitFor();
    for (const width of [390, 1280]) {
      await page.setViewportSize({ width, height: 800 });
      await screenshot(page, `outside-${name}`);
      expect.soft(await flawsOf(page), `${name} at ${width}`).toEqual([]);
    }
  };

  await page.goto(await issueSetupLink(beginWork(server.platform)));
  await inspect('setup', page.getByLabel('Company name'));

  const company = await server.newCompany();
  const email = page.getByRole('textbox', { name: 'Email' });
  await page.goto('/');
  await inspect('email', email);
  await email.fill(company.admin.email);
  await email.press('Enter');
  await inspect('code', page.getByRole('textbox', { name: /code/i }));

  await page.goto((await codeFor(server, company.admin)).link);
  await inspect('link', page.getByRole('button', { name: 'Sign in here' }));

  await company.setSubscription('canceled');
  await signInOn(page, server, company.admin);
  await inspect('gate', page.getByText('Subscription required'));
});

test('each kind of flaw is found', async ({ page }) => {
  await page.setContent(`
    <html lang="en"><title>Flaws</title>
    <button style="width: 48px; height: 48px"></button>
    <button style="width: 90px; height: 47px">Low</button>
    <p style="width: 200vw">Wide</p>
    <p>status_needs_review</p>
    <p>0190c3a2-7b1e-7c55-9d2f-3a4b5c6d7e8f</p>`);

  expect(await flawsOf(page)).toEqual([
    expect.stringMatching(/^no name/),
    'target of 90 by 47: Low',
    "past the page's edge: Wide",
    'raw text: status_needs_review',
    expect.stringMatching(/^raw text: 0190c3a2/),
    expect.stringMatching(/^button-name/),
  ]);
});

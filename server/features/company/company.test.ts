import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { ApiUser } from '../../client/api-user';
import { beginWork } from '../../services/work';
import { startTestServer } from '../../testing/test-server';
import { issueSetupLink } from '.';

let server;
beforeAll(async () => {
  server = await startTestServer({
    environment: { BILLING_URL: 'https://billing.example.com/' },
  });
});
afterAll(() => server.close());

test('the first-run link makes one company, and survives a mistake in the form', async () => {
  const setupToken = (await issueSetupLink(beginWork(server.platform))).split(
    '#token=',
  )[1];
  const form = {
    setupToken,
    name: 'Shine',
    timezone: 'america/chicago',
    adminName: 'Ana',
    adminEmail: 'Ana@Example.com',
  };
  const submit = changes =>
    server.anonymous.attempt(companyRoutes.setUpCompany, {
      body: { ...form, ...changes },
    });

  expect((await submit({ setupToken: 'guess' })).status).toBe(401);
  expect((await submit({ timezone: 'Chicago' })).body).toMatchObject({
    code: 'not_a_timezone',
    details: { field: 'timezone' },
  });
  const answers = await Promise.all([submit({}), submit({})]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 401]);

  const admin = new ApiUser(
    server.url,
    answers.find(({ status }) => status === 201).body.token,
  );
  expect(await admin.call(peopleRoutes.getMe)).toMatchObject({
    email: 'ana@example.com',
    role: 'manager',
    isAdmin: true,
  });
  expect(await admin.call(companyRoutes.getCompany)).toMatchObject({
    subscriptionStatus: 'active',
    timezone: 'America/Chicago',
    weekStartsOn: 1,
    dayStartsAt: '00:00',
    overtimeRule: 'weekly40',
  });
  expect(await issueSetupLink(beginWork(server.platform))).toBeUndefined();
});

test('an admin changes settings but not the subscription, and alone sees where to manage it', async () => {
  const { admin, manager } = await server.newCompany();
  const edit = body => admin.attempt(companyRoutes.editCompany, { body });
  expect(
    (await edit({ dayStartsAt: '12:00', staffClientThreads: false })).body,
  ).toMatchObject({
    dayStartsAt: '12:00',
    staffClientThreads: false,
    weekStartsOn: 1,
  });
  expect((await edit({})).body).toMatchObject({
    dayStartsAt: '12:00',
    billingUrl: 'https://billing.example.com/',
  });
  expect((await edit({ subscriptionStatus: 'none' })).body.code).toBe(
    'unknown_field',
  );
  expect((await manager.call(companyRoutes.getCompany)).billingUrl).toBeNull();
});

import { authRoutes } from '../../../core/contract/auth.contract';
import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { startTestServer } from '../../testing/test-server';
import { startTestSmtp } from '../../testing/test-smtp';

let smtp, server, admin;
beforeAll(async () => {
  smtp = await startTestSmtp();
  server = await startTestServer({ environment: smtp.environment });
  ({ admin } = await server.newEmptyCompany());
});
afterAll(async () => {
  await server.close();
  await smtp.close();
});

const invite = (email, more = {}) =>
  admin.call(peopleRoutes.inviteUser, {
    body: { name: 'Zoë', role: 'staff', email, ...more },
  });

test('the code in a real mail signs its reader in, in their language', async () => {
  await invite('zoe@example.com', { language: 'es' });
  await server.anonymous.call(authRoutes.requestCode, {
    body: { email: ' Zoe@Example.com ' },
  });
  const { text, from } = await smtp.next('zoe@example.com', /es tu código/);
  expect(from.value).toEqual([
    { name: 'Brightway', address: 'office@example.com' },
  ]);
  expect(text).toContain(`${server.url}/app/sign-in#token=`);
  const body = { email: 'zoe@example.com', code: /\d{6}/.exec(text)[0] };
  expect(
    (await server.anonymous.attempt(authRoutes.verifySignIn, { body })).status,
  ).toBe(200);
});

test('an invitation outlives a mail outage and a restart, and a stale code is not sent', async () => {
  smtp.isDown = true;
  await invite('luis@example.com');
  await server.anonymous.call(authRoutes.requestCode, {
    body: { email: 'luis@example.com' },
  });
  await server.mailTo('luis@example.com');
  await server.restart();

  smtp.isDown = false;
  server.clock.advance(HOUR_MS);
  await server.mailTo('luis@example.com');
  const subjects = smtp.received
    .filter(({ to }) => to.text === 'luis@example.com')
    .map(({ subject }) => subject);
  expect(subjects).toEqual(['Brightway Cleaning has invited you']);
});

test('a name cannot add a header or markup', async () => {
  await admin.call(companyRoutes.editCompany, {
    body: { name: 'Shine\r\nBcc: other@example.com' },
  });
  await invite('ana@example.com', { name: '<b>Ana</b>' });
  const mail = await smtp.next('ana@example.com', /invited/);
  expect(mail.headers.has('bcc')).toBe(false);
  expect(mail.html).toBe(false);
  expect(mail.text).toContain('Hello <b>Ana</b>,');
});

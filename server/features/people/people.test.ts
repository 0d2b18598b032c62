import { peopleRoutes as routes } from '../../../core/contract/people.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { DAY_MS } from '../../../core/rules/durations';
import { startTestServer } from '../../testing/test-server';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set('2027-02-08T12:00:00Z');
  co = await server.newCompany();
});
afterAll(() => server.close());

const invite = details =>
  co.admin.attempt(routes.inviteUser, {
    body: {
      name: 'Ana',
      role: 'staff',
      email: `${crypto.randomUUID()}@example.com`,
      ...details,
    },
  });
const edit = ({ id }, body, admin = co.admin) =>
  admin.attempt(routes.editUser, { params: { id }, body });
const namesFor = async (person, query = {}) =>
  (await person.call(routes.listUsers, { query })).items.map(
    ({ name }) => name,
  );

test.each([
  ['(312) 555-0142', '+13125550142'],
  ['312.555.0142', '+13125550142'],
  ['1 312 555 0142', '+13125550142'],
  ['+52 55 1234 5678', '+525512345678'],
  ['', null],
])('the phone "%s" is stored as %s', async (phone, stored) => {
  expect((await invite({ phone })).body.phone).toBe(stored);
});

test.each([
  [{ phone: '555-0142' }, 'not_a_phone', 'phone'],
  [{ email: 'ana@example' }, 'not_an_email', 'email'],
  [{ email: 'a@example.com, b@example.com' }, 'not_an_email', 'email'],
  [{ name: '   ' }, 'required', 'name'],
  [{ role: 'client' }, 'client_needs_customer', 'customerId'],
  [{ isAdmin: true }, 'admin_must_be_manager', 'isAdmin'],
])(
  'an invitation with %j is refused beside its field',
  async (details, code, field) => {
    expect(await invite(details)).toMatchObject({
      status: 422,
      body: { code, details: { field } },
    });
  },
);

test('an address belongs to one account on the server, whatever its case', async () => {
  const elsewhere = await server.newEmptyCompany();
  expect(
    (await invite({ email: ` ${elsewhere.admin.email.toUpperCase()}` })).body
      .code,
  ).toBe('email_taken');
});

test("correcting someone's address signs out whoever used the old one, but not an admin who changes their own", async () => {
  const statusOf = async person => (await person.attempt(routes.getMe)).status;
  const freshEmail = () => ({ email: `${crypto.randomUUID()}@example.com` });
  await edit(co.staff, { name: 'Sam', email: co.staff.email.toUpperCase() });
  expect(await statusOf(co.staff)).toBe(200);
  await edit(co.staff, freshEmail());
  await edit(co.admin, freshEmail());
  expect(await statusOf(co.staff)).toBe(401);
  expect(await statusOf(co.admin)).toBe(200);
});

test('the last admin stays, even when two step down at once', async () => {
  for (const change of [
    { isAdmin: false },
    { active: false },
    { role: 'staff' },
  ]) {
    expect((await edit(co.admin, change)).body.code).toBe('last_admin');
  }
  await edit(co.manager, { isAdmin: true });
  const answers = await Promise.all(
    [co.admin, co.manager].map(admin => edit(admin, { isAdmin: false }, admin)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('a cleaner sees colleagues, and the contacts of their sites for 30 days', async () => {
  await edit(co.manager, { payrollId: 'P-7' });
  await co.admin.call(routes.editCustomer, {
    params: { id: co.customer.id },
    body: { billingEmail: 'ap@example.com' },
  });
  const colleagues = ['Alex Admin', 'Morgan Manager', 'Sam Cleaner'];
  const customers = async () =>
    (await co.staff.call(routes.listCustomers, { query: {} })).items;
  expect([await namesFor(co.staff), await customers()]).toEqual([
    colleagues,
    [],
  ]);
  expect(
    (await co.staff.attempt(routes.getUser, { params: { id: co.client.id } }))
      .status,
  ).toBe(404);

  await co.addShift('2027-02-08T12:00:00Z', '2027-02-08T16:00:00Z');
  expect(await namesFor(co.staff)).toContain('Casey Client');
  expect(await customers()).toEqual([
    {
      id: co.customer.id,
      companyId: co.id,
      name: 'Acme Offices',
      contactUserIds: [co.client.id],
      archived: false,
    },
  ]);
  expect(
    await co.staff.call(routes.getUser, { params: { id: co.manager.id } }),
  ).not.toHaveProperty('payrollId');

  server.clock.advance(31 * DAY_MS);
  expect(await namesFor(co.staff)).toEqual(colleagues);
});

test('search ignores case, accents and the order of words', async () => {
  await invite({ name: 'Zoë Muñoz' });
  expect(await namesFor(co.admin, { search: 'MUNOZ zoe' })).toEqual([
    'Zoë Muñoz',
  ]);
  expect(await namesFor(co.admin, { search: 'zoe delgado' })).toEqual([]);
});

test('pages give everyone once, in order, with a fixed number of queries', async () => {
  for (const name of ['Ana', 'ana', 'Ána', 'Ana', 'Zed']) {
    await invite({ name });
  }
  const paged = [];
  let cursor;
  do {
    const page = await co.admin.call(routes.listUsers, {
      query: { limit: '2', cursor },
    });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(paged).toEqual(
    (await co.admin.call(routes.listUsers, { query: {} })).items,
  );
  expect(paged).toHaveLength(9);
  expect(await server.queriesOf(() => namesFor(co.admin))).toHaveLength(1);
});

test("archiving a customer archives its sites and ends its contacts' access", async () => {
  await co.manager.call(routes.editCustomer, {
    params: { id: co.customer.id },
    body: { archived: true },
  });
  expect((await co.client.attempt(routes.getMe)).status).toBe(401);
  expect(
    await co.manager.call(sitesRoutes.getSite, { params: { id: co.site.id } }),
  ).toMatchObject({ archived: true });
  expect((await edit(co.client, { active: true })).body.code).toBe(
    'customer_archived',
  );
});

test('a person changes their own language and alerts, and nothing more', async () => {
  const editMe = body => co.client.attempt(routes.editMe, { body });
  await editMe({ notifications: { messageEmails: false } });
  expect(
    (await editMe({ language: 'es', notifications: { messages: false } })).body,
  ).toMatchObject({
    language: 'es',
    notifications: {
      messages: false,
      messageEmails: false,
      shiftReminders: true,
    },
  });
  expect((await editMe({ role: 'manager' })).body.code).toBe('unknown_field');
});

test('two active people cannot share a payroll id', async () => {
  const taken = { status: 422, body: { code: 'payroll_id_taken' } };
  await edit(co.staff, { payrollId: 'E-7' });
  expect(await invite({ payrollId: ' e-7 ' })).toMatchObject(taken);
  expect(await edit(co.manager, { payrollId: 'E-7' })).toMatchObject({
    body: { message: 'Sam Cleaner already has that payroll id.' },
  });
  await edit(co.staff, { active: false });
  expect((await edit(co.manager, { payrollId: 'E-7' })).status).toBe(200);
  expect(await edit(co.staff, { active: true })).toMatchObject(taken);
});

import { randomUUID } from 'node:crypto';
import { companyRoutes } from '../../../core/contract/company.contract';
import { messagesRoutes as routes } from '../../../core/contract/messages.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { DAY_MS } from '../../../core/rules/durations';
import { say, startThread, threadsOf } from '../../client/chat';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';

let server, co;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set('2027-02-08T18:00:00-06:00');
  co = await server.newCompany();
  await co.addShift('2027-02-07T18:00-06:00', '2027-02-07T22:00-06:00');
});
afterAll(() => server.close());

const start = (person, body) => person.attempt(routes.startThread, { body });
const view = (person, { id }) =>
  person.attempt(routes.getThread, { params: { id } });
const change = ({ id }, body) =>
  co.admin.call(peopleRoutes.editUser, { params: { id }, body });
const recipientsOf = async person =>
  (await person.call(routes.listRecipients)).items.map(({ name }) => name);

test('two people have one direct thread, even when both start it at once', async () => {
  const replies = await Promise.all([
    start(co.staff, { memberIds: [co.manager.id] }),
    start(co.manager, { memberIds: [co.staff.id] }),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(replies[0].body.id).toBe(replies[1].body.id);
  expect((await view(co.admin, replies[0].body)).status).toBe(404);
});

test('a message to an address starts its thread once, and a refused one starts none', async () => {
  const send = (person, to, text, id = randomUUID()) =>
    person.attempt(routes.sendToAddress, { body: { id, to, text } });
  const toManager = { userId: co.manager.id };
  expect((await send(co.staff, toManager, '')).body.code).toBe('empty_message');
  expect(await threadsOf(co.staff)).toEqual([]);

  const first = await send(co.staff, toManager, 'Locked out');
  const resent = await send(co.staff, toManager, 'Locked out', first.body.id);
  const answer = await send(co.manager, { userId: co.staff.id }, 'Coming');
  expect([first.status, resent.status]).toEqual([201, 200]);
  expect(answer.body).toMatchObject({ threadId: first.body.threadId, seq: 2 });

  server.clock.advance(1_000);
  await send(co.staff, { siteId: co.site.id }, 'In now');
  server.clock.advance(1_000);
  await send(co.client, { company: true }, 'Thank you');
  const addressesOf = async person =>
    (await threadsOf(person)).map(({ address }) => address);
  expect(await addressesOf(co.client)).toEqual([{ company: true }]);
  expect(await addressesOf(co.manager)).toEqual([
    null,
    { siteId: co.site.id },
    { userId: co.staff.id },
  ]);

  const outsider = await co.addPerson('staff');
  for (const [person, to, code] of [
    [outsider, { userId: co.client.id }, 'not_found'],
    [outsider, { siteId: co.site.id }, 'not_found'],
    [outsider, { company: true }, 'forbidden'],
    [co.client, { siteId: co.site.id }, 'forbidden'],
    [co.staff, {}, 'nobody_chosen'],
    [co.staff, { ...toManager, siteId: co.site.id }, 'one_audience_only'],
  ]) {
    expect((await send(person, to, 'Hi')).body.code).toBe(code);
  }
});

test('people are offered, and can write to, only those whom the rules allow', async () => {
  const outsider = await co.addPerson('staff');
  const customerId = (await co.addCustomer()).id;
  const rival = await co.addPerson('client', { customerId });
  expect(await recipientsOf(co.client)).toEqual([
    'Alex Admin',
    'Morgan Manager',
    'Sam Cleaner',
  ]);
  expect(await recipientsOf(outsider)).toEqual([
    'Alex Admin',
    'Morgan Manager',
    'Sam Cleaner',
  ]);
  expect((await start(outsider, { memberIds: [co.client.id] })).status).toBe(
    404,
  );
  expect((await start(rival, { memberIds: [co.client.id] })).status).toBe(404);
  const mixed = await start(co.admin, { memberIds: [rival.id, co.client.id] });
  expect(mixed.body.code).toBe('two_customers');
});

test('with the setting off, staff and clients talk only once a manager joins', async () => {
  const thread = await startThread(co.staff, co.client);
  await co.admin.call(companyRoutes.editCompany, {
    body: { staffClientThreads: false },
  });
  expect(await recipientsOf(co.staff)).not.toContain('Casey Client');
  await expect(say(co.staff, thread, 'Hi')).rejects.toThrow(/manager/);
  await co.manager.call(routes.joinThread, { params: { id: thread.id } });
  expect(await say(co.staff, thread, 'Hi')).toMatchObject({ seq: 1, rev: 1 });
});

test('every manager, a new one too, sees a client waiting until someone answers', async () => {
  const thread = await startThread(co.client, co.staff);
  const { sentAt } = await say(co.client, thread, 'The bins were missed');
  server.clock.advance(60_000);
  await say(co.client, thread, 'Hello?');
  const hired = await co.addPerson('manager');
  expect(await threadsOf(hired, { filter: 'waiting' })).toMatchObject([
    {
      id: thread.id,
      isMember: false,
      waitingSince: sentAt,
      customerName: 'Acme Offices',
    },
  ]);
  expect(await co.manager.call(routes.countThreads)).toEqual({
    unread: 2,
    waiting: 1,
  });
  await say(hired, thread, 'Sorry about that');
  expect((await view(hired, thread)).body).toMatchObject({
    isMember: true,
    waitingSince: null,
  });
});

test('a client reaches every manager by writing to the company', async () => {
  const { body } = await start(co.client, { toCompany: true });
  expect(body.memberIds).toEqual([co.admin.id, co.client.id, co.manager.id]);
  await change(co.manager, { role: 'staff' });
  expect((await view(co.manager, body)).status).toBe(404);
});

test("a crew's members follow the schedule and the passing of time", async () => {
  const { body: crew } = await start(co.staff, { siteId: co.site.id });
  const newcomer = await co.addPerson('staff');
  expect((await start(newcomer, { siteId: co.site.id })).status).toBe(404);
  await co.addShift('2027-02-20T18:00-06:00', '2027-02-20T22:00-06:00', {
    userId: newcomer.id,
  });
  expect((await view(newcomer, crew)).body.name).toBe('Acme Tower');
  server.clock.advance(31 * DAY_MS);
  await server.runDueWork();
  expect((await view(co.staff, crew)).status).toBe(404);
  expect((await view(newcomer, crew)).status).toBe(200);
});

test('someone removed hears nothing more on an open socket', async () => {
  const group = await startThread(co.admin, co.staff, co.manager);
  const socket = await openSocket(co.staff);
  await co.admin.call(routes.removeThreadMember, {
    params: { id: group.id, userId: co.staff.id },
  });
  await say(co.admin, group, 'About Sam');
  await socket.settle();
  expect(socket.frames).toEqual([
    { type: 'thread.removed', threadId: group.id },
  ]);
  await expect(say(co.staff, group, 'Hello?')).rejects.toThrow(/not found/);
});

test("a client is not let into a group's history", async () => {
  const group = await startThread(co.admin, co.staff, co.manager);
  await say(co.staff, group, 'Between us');
  const { body } = await co.admin.attempt(routes.addThreadMembers, {
    params: { id: group.id },
    body: { memberIds: [co.client.id] },
  });
  expect(body.code).toBe('client_would_see_history');
  await change(co.staff, { role: 'client', customerId: co.customer.id });
  expect((await view(co.staff, group)).status).toBe(404);
});

test('a contact who moves to another customer keeps only threads that they could start', async () => {
  const withManager = await startThread(co.client, co.manager);
  await startThread(co.client, co.staff);
  await startThread(co.client, co.staff, co.manager);
  await change(co.client, { customerId: (await co.addCustomer()).id });
  expect(await threadsOf(co.client)).toMatchObject([
    { id: withManager.id, customerName: 'Other Customer' },
  ]);
});

test('a client who is hired no longer waits for a reply, and other managers lose the thread', async () => {
  const thread = await startThread(co.client, co.manager);
  await say(co.client, thread, 'Are you hiring?');
  await change(co.client, { role: 'staff' });
  expect((await co.manager.call(routes.countThreads)).waiting).toBe(0);
  expect((await view(co.admin, thread)).status).toBe(404);
});

test('a direct thread closes while the other person is deactivated', async () => {
  const thread = await startThread(co.manager, co.staff);
  await change(co.staff, { active: false });
  expect((await view(co.manager, thread)).body).toMatchObject({
    closure: 'nobody_else_here',
    formerNames: ['Sam Cleaner'],
  });
  await change(co.staff, { active: true });
  expect((await view(co.manager, thread)).body.closure).toBeNull();
});

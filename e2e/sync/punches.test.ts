import { peopleRoutes } from '../../core/contract/people.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { MINUTE_MS, toIso } from '../../core/rules/durations';
import { until } from '../support/simulated-phone';
import { messagesIn, startThread } from '../../server/client/chat';
import { openChat } from '../messages/chat-phone';
import { setUpRig } from './rig';

const rig = setUpRig();
const PUNCHES = { only: 'POST /punches' };

const minutesAgo = minutes => ({
  deviceTime: toIso(Date.now() - minutes * MINUTE_MS),
});
const punch = (type, details) =>
  rig.phone.punch(type, rig.company.site, details);
const attempts = () =>
  rig.wire.requests.filter(line => line === PUNCHES.only).length;

async function stored() {
  const { items } = await rig.company.admin.call(timeclockRoutes.listPunches, {
    query: {},
  });
  return items.reverse();
}

async function queueInAndOut() {
  const times = [minutesAgo(8), minutesAgo(2)];
  await punch('in', times[0]);
  await punch('out', times[1]);
  return times;
}

test('a live punch outside the fence is refused on the spot, and nothing is saved', async () => {
  const { id, outcome } = await punch('in', { lat: 41.888094 });
  expect(await outcome).toMatchObject({
    status: 'refused',
    error: { code: 'outside_fence', details: { distanceM: 900 } },
  });
  await rig.phone.outbox.discard(id);
  expect([await stored(), rig.phone.outbox.items.get()]).toEqual([[], []]);
});

test('the same punch made offline is held for a manager', async () => {
  await rig.goOffline();
  await punch('in', { lat: 41.888094 });
  rig.wire.heal();
  await rig.phone.drained();
  expect(await stored()).toMatchObject([{ queued: true, held: true }]);
});

test('killed with an "in" in flight, then an "out": each once, in order', async () => {
  rig.wire.fail('slow', PUNCHES);
  await punch('in', minutesAgo(5));
  await until(rig.wire.heldCount);
  rig.phone.kill();
  rig.wire.heal();
  rig.wire.fail('unreachable');
  rig.phone = await rig.phone.relaunch();
  await punch('out');
  rig.wire.heal();
  await Promise.all([rig.phone.reconnect(), rig.phone.reconnect()]);
  await rig.phone.drained();
  expect(await stored()).toMatchObject([
    { type: 'in', held: false },
    { type: 'out', held: false },
  ]);
});

test('a punch whose reply is lost is stored once', async () => {
  rig.wire.fail('replyLost', { ...PUNCHES, times: 2 });
  const times = await queueInAndOut();
  await rig.phone.drained();
  expect(await stored()).toMatchObject(times);
  expect([attempts(), rig.phone.outbox.items.get()]).toEqual([4, []]);
});

test("a punch outlasts a 503, a portal's page, a 500 and a 429", async () => {
  for (const failure of [503, 'portal', 500, 429] as const) {
    rig.wire.fail(failure, { ...PUNCHES, times: 1 });
  }
  const { id, outcome } = await punch('in');
  expect(await outcome).toEqual({ status: 'waiting' });
  await rig.phone.drained();
  expect([attempts(), await stored()]).toMatchObject([
    5,
    [{ id, queued: true }],
  ]);
});

test.each([403, 422] as const)(
  'after a %d the next item in the lane is sent',
  async status => {
    rig.wire.fail(status, { ...PUNCHES, times: 1 });
    const refused = await punch('in', minutesAgo(1));
    const next = await punch('in');
    await rig.phone.drained();
    expect(rig.phone.outbox.items.get()).toMatchObject([
      { id: refused.id, refusal: { status } },
    ]);
    expect(await stored()).toMatchObject([{ id: next.id }]);
  },
);

test('a punch that cannot get through holds up no message, nor does a refused message the next', async () => {
  const { manager, staff } = rig.company;
  const thread = await startThread(manager, staff);
  const chat = openChat(rig.phone, thread.id);
  await rig.goOffline();
  const { id } = await punch('in');
  const first = await chat.sendMessage(thread.id, { text: 'First' });
  await chat.sendMessage(thread.id, { text: 'Second' });

  rig.wire.heal();
  // With the socket held back, messages go by HTTP, where the refusal is staged.
  rig.wire.fail('slow', { only: 'POST /auth/socket-token' });
  rig.wire.fail(503, { ...PUNCHES, times: 1 });
  rig.wire.fail('portal', PUNCHES);
  rig.wire.fail(403, { only: `POST /threads/${thread.id}/messages`, times: 1 });
  const attemptsBefore = attempts();
  await until(async () => {
    await rig.phone.network.check();
    return (
      attempts() >= attemptsBefore + 2 &&
      rig.phone.outbox.items.get().length === 2
    );
  });

  expect(rig.phone.outbox.items.get()).toMatchObject([
    { id, refusal: null },
    { id: first, refusal: { status: 403 } },
  ]);
  expect(await messagesIn(manager, thread)).toMatchObject([{ text: 'Second' }]);
  expect(await stored()).toEqual([]);
});

test("the next person on the phone neither sees nor sends the first one's punch", async () => {
  await rig.goOffline();
  await punch('in');
  await rig.phone.session.signOut();
  rig.wire.heal();
  await rig.signInAs(await rig.company.addPerson('staff'));
  await until(rig.phone.realtime.isOpen);
  expect([rig.phone.outbox.items.get(), attempts()]).toEqual([[], 0]);

  await rig.signInAs(rig.company.staff);
  await rig.phone.drained();
  expect(await stored()).toMatchObject([{ userId: rig.company.staff.id }]);
});

test('after a 401, two punches wait at sign-in, and sync later with their own times', async () => {
  await rig.goOffline();
  const times = await queueInAndOut();
  rig.wire.heal();
  rig.wire.fail(401);
  await until(() => rig.phone.disk.secret === null);
  expect(rig.phone.session.getState().endedByServer).toBe(true);
  rig.phone = await rig.phone.relaunch();
  expect([
    rig.phone.session.getState().status,
    rig.phone.waitingCount(),
  ]).toEqual(['signedOut', 2]);

  rig.wire.heal();
  await rig.signInAs(rig.company.staff);
  await rig.phone.drained();
  expect(await stored()).toMatchObject(times);
});

test('after a 402, two punches wait at the gate, and sync later with their own times', async () => {
  await rig.goOffline();
  const times = await queueInAndOut();
  await rig.company.setSubscription('past_due');
  rig.wire.heal();
  await until(
    () =>
      rig.phone.session.getState().company.subscriptionStatus === 'past_due',
  );
  expect([
    rig.phone.session.getState().status,
    rig.phone.waitingCount(),
  ]).toEqual(['gated', 2]);

  await rig.company.setSubscription('active');
  await until(async () => {
    await rig.phone.session.refresh();
    return rig.phone.waitingCount() === 0;
  });
  expect(await stored()).toMatchObject(times);
});

test("a deactivated cleaner's queued punches arrive, across a restart, and then the token goes", async () => {
  await rig.goOffline();
  await queueInAndOut();
  await rig.company.admin.call(peopleRoutes.editUser, {
    params: { id: rig.company.staff.id },
    body: { active: false },
  });
  rig.wire.heal();
  rig.wire.fail(500, PUNCHES);
  await rig.untilStatus('signedOut');
  rig.phone = await rig.phone.relaunch();
  rig.wire.heal();
  await until(() => rig.phone.disk.secret === null);
  expect(await stored()).toMatchObject([
    { type: 'in', held: true },
    { type: 'out', held: true },
  ]);
});

test('with no word from the system, the phone finds the server again by itself', async () => {
  await rig.goOffline();
  await punch('in');
  rig.wire.heal();
  await rig.phone.drained();
  expect([rig.phone.network.isOffline(), (await stored()).length]).toEqual([
    false,
    1,
  ]);
});

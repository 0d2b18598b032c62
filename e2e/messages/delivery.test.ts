import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { messagesRoutes as routes } from '../../core/contract/messages.contract';
import {
  messagesIn,
  say,
  startThread,
  threadsOf,
} from '../../server/client/chat';
import { standInFor } from '../../src/services/messages/stand-ins';
import { launchPhone, until } from '../support/simulated-phone';
import { setUpRig } from '../sync/rig';
import { openChat } from './chat-phone';

const rig = setUpRig();
const textsOn = chat => chat.screens().messages?.map(({ text }) => text) ?? [];
const asSent = value => JSON.parse(JSON.stringify(value));

async function expectFresh(chat, person, thread) {
  const fresh = {
    threads: await threadsOf(person),
    counts: await person.call(routes.countThreads),
    messages: await messagesIn(person, thread),
  };
  await until(() => isDeepStrictEqual(asSent(chat.screens()), fresh)).catch(
    () => {},
  );
  expect(chat.screens()).toEqual(fresh);
}

test('a message that comes ahead of the catch-up leaves no gap, and a missed thread is listed', async () => {
  const { manager, admin, staff } = rig.company;
  const thread = await startThread(manager, staff);
  await say(manager, thread, '1');
  const chat = openChat(rig.phone, thread.id);
  await expectFresh(chat, staff, thread);
  await rig.goOffline();
  await say(manager, thread, '2');
  await say(manager, thread, '3');
  await startThread(admin, staff);
  rig.wire.heal();
  rig.wire.fail('slow', { only: 'GET /threads' });
  await until(() => rig.phone.realtime.isOpen() && rig.wire.heldCount() > 0);
  await say(manager, thread, '4');
  await until(() => textsOn(chat).includes('4'));
  rig.wire.heal();
  await expectFresh(chat, staff, thread);
  expect(textsOn(chat)).toEqual(['1', '2', '3', '4']);
  expect(chat.screens().threads).toHaveLength(2);
});

test('replies written offline survive a restart and a lost reply, and keep their order', async () => {
  const { manager, staff } = rig.company;
  const thread = await startThread(manager, staff);
  await say(manager, thread, 'Question');
  let chat = openChat(rig.phone, thread.id);
  await expectFresh(chat, staff, thread);
  await rig.goOffline();
  chat.markRead(thread.id, 1);
  await chat.sendMessage(thread.id, { text: 'First' });
  await chat.sendMessage(thread.id, { text: 'Second' });
  await rig.phone.cache.flush();
  rig.phone = await rig.phone.relaunch();
  chat = openChat(rig.phone, thread.id);
  expect(textsOn(chat)).toEqual(['Question']);
  expect(chat.screens().counts.unread).toBe(0);

  rig.wire.heal();
  rig.wire.fail('replyLost', {
    only: `POST /threads/${thread.id}/messages`,
    times: 1,
  });
  await rig.phone.drained();
  await until(async () => (await threadsOf(staff))[0].readSeq === 1);
  await expectFresh(chat, staff, thread);
  expect(textsOn(chat)).toEqual(['Question', 'First', 'Second']);
});

test('a first message written offline joins the thread that the other person started meanwhile, once and in order', async () => {
  const { manager, admin, staff } = rig.company;
  const { id: otherId } = await startThread(admin, staff);
  let chat = openChat(rig.phone, otherId);
  const { me } = rig.phone.session.getState();
  const standIn = standInFor({ ...manager, role: 'manager' }, me);
  await rig.goOffline();
  await chat.sendMessage(standIn.id, { text: 'First' });
  await chat.sendMessage(standIn.id, { text: 'Second' });
  const thread = await startThread(manager, staff);
  await say(manager, thread, 'Question');
  rig.phone = await rig.phone.relaunch();
  chat = openChat(rig.phone, thread.id);

  rig.wire.heal();
  rig.wire.fail('replyLost', { only: 'POST /messages' });
  await until(() => chat.threads.heldFor(standIn.id)?.id === thread.id);
  await chat.sendMessage(thread.id, { text: 'Third' });
  rig.wire.heal();
  await rig.phone.drained();
  await expectFresh(chat, staff, thread);
  expect(textsOn(chat)).toEqual(['Question', 'First', 'Second', 'Third']);
});

test('older history and a window around a search hit join up with the rest', async () => {
  const { manager, staff } = rig.company;
  const thread = await startThread(manager, staff);
  for (let count = 1; count <= 60; count += 1) {
    await say(manager, thread, String(count));
  }
  const chat = openChat(rig.phone, thread.id);
  await expectFresh(chat, staff, thread);
  await chat.conversations.extend({ threadId: thread.id }, 'older');
  expect(textsOn(chat)).toHaveLength(60);

  const hit = { threadId: thread.id, aroundSeq: 3 };
  await rig.phone.cache.queryClient.fetchQuery(chat.conversations.options(hit));
  expect(chat.conversations.held(hit).messages).toHaveLength(50);
  await chat.conversations.extend(hit, 'newer');
  expect(chat.conversations.held(hit).messages).toEqual(
    chat.screens().messages,
  );
});

const step = fc.record({
  who: fc.nat(2),
  act: fc.constantFrom(
    ...[
      'send',
      'send',
      'send',
      'reply',
      'edit',
      'delete',
      'read',
      'start',
      'settle',
    ],
    ...['cut', 'loseReply', 'offline', 'heal', 'restart', 'relaunch'],
  ),
});

test('whatever fails, every device ends with what a fresh fetch returns', async () => {
  const { wire, server } = rig;
  const play = async steps => {
    const { manager, staff, admin } = await server.newCompany();
    const owners = [manager, staff, staff];
    const thread = await startThread(manager, staff);
    const chats = [];
    for (const { id } of owners) {
      const phone = await launchPhone(wire.url);
      await phone.session.signInWithToken((await server.signIn(id)).token);
      await until(phone.realtime.isOpen);
      chats.push(openChat(phone, thread.id));
    }
    const sentIds = owners.map(() => []);
    try {
      for (const [at, { who, act }] of steps.entries()) {
        const chat = chats[who];
        const last = chat.screens().messages?.at(-1);
        const send = async more =>
          sentIds[who].push(
            await chat.sendMessage(thread.id, { text: `#${at}`, ...more }),
          );
        const unlessItFails = change => change.catch(() => {});
        await {
          send: () => send(),
          reply: () => send({ replyTo: last }),
          edit: () =>
            last &&
            unlessItFails(
              chat.editMessage(sentIds[who][0] ?? last.id, {
                text: `edit ${at}`,
              }),
            ),
          delete: () =>
            last &&
            unlessItFails(chat.deleteMessage(sentIds[who].at(-1) ?? last.id)),
          read: () => last && chat.markRead(thread.id, last.seq),
          start: async () =>
            say(admin, await startThread(admin, owners[who]), 'Aside'),
          settle: async () => {
            wire.heal();
            await chat.phone.drained();
          },
          cut: () => wire.cutSockets(),
          loseReply: () => wire.fail('replyLost', { times: 2 }),
          offline: () => wire.fail('unreachable'),
          heal: () => wire.heal(),
          restart: () => server.restart(),
          relaunch: async () => {
            chats[who] = openChat(await chat.phone.relaunch(), thread.id);
          },
        }[act]();
      }
      wire.heal();
      for (const { phone, catchUp } of chats) {
        await phone.drained();
        await until(phone.realtime.isOpen);
        await catchUp();
      }
      const stored = (await messagesIn(manager, thread)).map(({ id }) => id);
      expect(stored).toHaveLength(sentIds.flat().length);
      for (const [who, chat] of chats.entries()) {
        expect(stored.filter(id => sentIds[who].includes(id))).toEqual(
          sentIds[who],
        );
        await expectFresh(chat, owners[who], thread);
        expect(chat.phone.faults).toEqual([]);
      }
    } finally {
      chats.forEach(({ phone }) => phone.kill());
      wire.heal();
    }
  };
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 40 }), play),
    {
      seed: 3,
      numRuns: 8,
      endOnFailure: true,
    },
  );
}, 120_000);

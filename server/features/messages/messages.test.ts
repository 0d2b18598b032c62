import { randomUUID } from 'node:crypto';
import { messagesRoutes as routes } from '../../../core/contract/messages.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { DAY_MS, MINUTE_MS } from '../../../core/rules/durations';
import { messagesIn, say, startThread, threadsOf } from '../../client/chat';
import { enterCompany } from '../../services/company-scope';
import { beginWork, inTransaction } from '../../services/work';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';
import { postWorkUpdate } from '.';

let server, co, thread, params;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.clock.set('2027-02-08T18:00:00-06:00');
  co = await server.newCompany();
  thread = await startThread(co.manager, co.staff);
  params = { id: thread.id };
});
afterAll(() => server.close());

const mailsTo = async ({ email }) =>
  (await server.mailTo(email)).filter(({ subject }) =>
    /Message from/.test(subject),
  );
const wait = async minutes => {
  server.clock.advance(minutes * MINUTE_MS);
  await server.runDueWork();
};
const read = seq => co.staff.call(routes.markRead, { params, body: { seq } });
const search = async (person, query) =>
  person.call(routes.searchMessages, { query });
const textsFound = async (person, words) =>
  (await search(person, { search: words })).items.map(hit => hit.message.text);

test('a message resent a week and a restart later is one bubble, one unread and one alert', async () => {
  const frame = {
    type: 'message.send',
    id: randomUUID(),
    threadId: thread.id,
    text: 'Hi',
  };
  await say(co.manager, thread, 'Hi', { id: frame.id });
  await server.restart();
  server.clock.advance(7 * DAY_MS);
  const [sender, reader] = [
    await openSocket(co.manager),
    await openSocket(co.staff),
  ];
  sender.send(frame);
  expect((await sender.next('message.new')).message.seq).toBe(1);
  await reader.settle();
  expect(reader.frames).toEqual([]);
  expect(await threadsOf(co.staff)).toMatchObject([{ unreadCount: 1 }]);
});

test('messages sent at once are numbered without gaps, and page both ways', async () => {
  await Promise.all([1, 2, 3, 4, 5].map(n => say(co.manager, thread, `${n}`)));
  const page = async query => {
    const { items, nextCursor } = await co.staff.call(routes.listMessages, {
      params,
      query,
    });
    return [items.map(({ seq }) => seq), nextCursor];
  };
  expect(await page({ limit: '2' })).toEqual([[4, 5], '4']);
  expect(await page({ before: '3' })).toEqual([[1, 2], null]);
  expect(await page({ after: '0', limit: '3' })).toEqual([[1, 2, 3], '3']);
  expect(await page({ after: '0', cursor: '3' })).toEqual([[4, 5], null]);
});

test("a read position only moves forward, and unread counts other people's messages", async () => {
  await say(co.manager, thread, 'One');
  await say(co.staff, thread, 'Two');
  await say(co.manager, thread, 'Three');
  expect(await read(1)).toMatchObject({ readSeq: 1, unreadCount: 1 });
  expect(await read(0)).toMatchObject({ readSeq: 1, unreadCount: 1 });
  expect(await read(99)).toMatchObject({ readSeq: 3, unreadCount: 0 });
});

test('deleting a message takes its words and photo from quotes, search and readers', async () => {
  const photo = await co.manager.uploadPhoto(await plainJpeg());
  const secret = await say(co.manager, thread, 'Alarm code 4471', {
    photoUrl: photo.url,
  });
  await say(co.staff, thread, 'Thanks', { replyToId: secret.id });
  const look = () =>
    co.staff.attempt(photosRoutes.getPhoto, { params: { id: photo.id } });
  expect((await look()).status).toBe(200);
  await co.manager.call(routes.deleteMessage, { params: { id: secret.id } });
  const changed = await messagesIn(co.staff, thread, { changedAfter: '2' });
  expect(changed).toMatchObject([
    { rev: 3, text: '' },
    { rev: 4, replyTo: { isDeleted: true } },
  ]);
  expect(JSON.stringify(changed)).not.toContain('Alarm');
  expect(await textsFound(co.staff, '4471')).toEqual([]);
  expect((await look()).status).toBe(404);
});

test('only its author can edit a message, for 15 minutes', async () => {
  const { id } = await say(co.staff, thread, 'Teh mop');
  const edit = async (person, text) =>
    (
      await person.attempt(routes.editMessage, {
        params: { id },
        body: { text },
      })
    ).body;
  expect((await edit(co.manager, 'No')).code).toBe('not_your_message');
  server.clock.advance(15 * MINUTE_MS);
  expect(await edit(co.staff, 'The mop')).toMatchObject({ seq: 1, rev: 2 });
  server.clock.advance(1);
  expect((await edit(co.staff, 'A mop')).code).toBe('message_too_old');
});

test("search ignores case and accents, keeps to one's threads and pages newest first", async () => {
  const threads = [thread, await startThread(co.staff, co.admin)];
  const texts = [
    'Baño 1',
    'BANOS 2',
    'baño limpio',
    'Banana',
    'el bano',
    'banó 5',
  ];
  for (const [at, text] of texts.entries()) {
    server.clock.advance(1);
    await say(co.staff, threads[at % 2], text);
  }
  const pageThrough = async (person, cursor) => {
    const page = await search(person, { search: 'BÁÑO', limit: '1', cursor });
    const rest =
      page.nextCursor && (await pageThrough(person, page.nextCursor));
    return [...page.items.map(hit => hit.message.text), ...(rest ?? [])];
  };
  expect(await pageThrough(co.staff)).toEqual(
    texts.filter(text => text !== 'Banana').reverse(),
  );
  expect(await pageThrough(co.admin)).toEqual(['banó 5', 'BANOS 2']);
  expect(await textsFound(co.manager, 'limp bano')).toEqual(['baño limpio']);
  expect(await textsFound(co.client, 'bano')).toEqual([]);
  expect(await textsFound(co.staff, '%')).toEqual([]);
});

test('a quick phrase alerts its reader in their own language', async () => {
  await co.manager.call(peopleRoutes.editMe, { body: { language: 'es' } });
  const socket = await openSocket(co.manager);
  await say(co.staff, thread, '', { phrase: 'on_my_way' });
  expect((await socket.next('alert')).alert).toMatchObject({
    title: 'Sam Cleaner',
    body: 'Voy en camino',
    path: `messages/${thread.id}`,
  });
});

test('what is unread after 10 minutes is mailed, once until it is read', async () => {
  await say(co.manager, thread, 'One');
  await wait(9);
  expect(await mailsTo(co.staff)).toHaveLength(0);
  await wait(1);
  await say(co.manager, thread, 'Two');
  await wait(30);
  expect(await mailsTo(co.staff)).toHaveLength(1);
  await read(2);
  await say(co.manager, thread, 'Three');
  await wait(10);
  expect(await mailsTo(co.staff)).toHaveLength(2);
});

test('mute silences all but urgent messages, and the toggles silence those too', async () => {
  await co.staff.call(routes.editThread, { params, body: { muted: true } });
  const socket = await openSocket(co.staff);
  await say(co.manager, thread, 'Quiet');
  await wait(10);
  await say(co.manager, thread, 'Flood', { urgent: true });
  const notifications = { messages: false, messageEmails: false };
  await co.staff.call(peopleRoutes.editMe, { body: { notifications } });
  await say(co.manager, thread, 'Fire', { urgent: true });
  await socket.settle();
  expect(socket.frames.filter(({ type }) => type === 'alert')).toMatchObject([
    { alert: { body: 'Flood' } },
  ]);
  expect(await mailsTo(co.staff)).toMatchObject([
    { subject: 'Urgent: Message from Morgan Manager' },
  ]);
});

test("a site's notice waits until it is acknowledged, and again once it is reworded", async () => {
  await co.addShift('2027-02-07T18:00-06:00', '2027-02-07T22:00-06:00');
  const crew = await co.manager.call(routes.startThread, {
    body: { siteId: co.site.id },
  });
  const notice = { asksAcknowledgement: true, spanishText: 'Usa la puerta B' };
  await expect(say(co.staff, crew, 'Mine', { notice })).rejects.toThrow(/role/);
  const { id, sentAt } = await say(co.manager, crew, 'Use door B', { notice });
  const pending = async () =>
    (await co.staff.call(routes.listPendingNotices)).items;
  expect(await pending()).toMatchObject([
    { siteId: co.site.id, message: { id } },
  ]);
  const acknowledge = body =>
    co.staff.call(routes.acknowledgeNotice, { params: { id }, body });
  await acknowledge();
  expect(await pending()).toEqual([]);
  server.clock.advance(1_000);
  const { editedAt } = await co.manager.call(routes.editMessage, {
    params: { id },
    body: { text: 'Use door C' },
  });
  expect(await pending()).toHaveLength(1);

  // A phone with no signal still showed door B.
  await acknowledge({ wordedAt: sentAt });
  expect(await pending()).toHaveLength(1);
  await acknowledge({ wordedAt: editedAt });
  expect(await pending()).toEqual([]);
});

test("a work update answers a client's message with a photo that they can see", async () => {
  const theirs = await startThread(co.client, co.manager);
  const { id: replyToId } = await say(co.client, theirs, 'Stain in the lobby');
  const photo = await co.staff.uploadPhoto(await plainJpeg());
  await inTransaction(
    await enterCompany(beginWork(server.platform), co.id),
    scope =>
      postWorkUpdate(scope, {
        replyToId,
        sender: { id: co.staff.id, name: co.staff.name, role: 'staff' },
        update: {
          status: 'done',
          at: '2027-02-09T01:00:00.000Z',
          place: 'Lobby',
        },
        photoUrl: photo.url,
      }),
  );
  const [{ lastMessage }] = await threadsOf(co.client);
  expect(lastMessage.text).toMatch(/^Done Mon, Feb 8, 2027, 7:00\sPM: Lobby$/);
  expect(lastMessage.replyTo.id).toBe(replyToId);
  const seen = await co.client.attempt(photosRoutes.getPhoto, {
    params: { id: photo.id },
  });
  expect(seen.status).toBe(200);
});

test('a bad frame gets an error, and the socket goes on working', async () => {
  const socket = await openSocket(co.staff);
  const send = fields =>
    socket.send({
      type: 'message.send',
      id: randomUUID(),
      threadId: thread.id,
      ...fields,
    });
  socket.raw.send('{oops');
  expect((await socket.next('error')).code).toBe('unreadable_request');
  for (const [fields, code] of [
    [{ text: '  ' }, 'empty_message'],
    [{ text: 'x'.repeat(4_001) }, 'too_long'],
    [{ text: 'Hi', threadId: randomUUID() }, 'not_found'],
  ]) {
    send(fields);
    expect((await socket.next('message.rejected')).code).toBe(code);
  }
  send({ text: 'Fine' });
  expect((await socket.next('message.new')).message.seq).toBe(1);
});

test('a reader who has stalled is cut off, and no one else is', async () => {
  const [stalled, other] = [
    await openSocket(co.staff),
    await openSocket(co.manager),
  ];
  const message = await say(co.manager, thread, '€'.repeat(4_000));
  stalled.raw.pause();
  // Far more than the operating system will buffer for one socket.
  const copies = 3_000;
  for (let copy = 0; copy < copies; copy += 1) {
    server.platform.events.publish({
      kind: 'frame',
      channels: [`${co.id}/${co.staff.id}`],
      frame: { type: 'message.new', message },
    });
  }
  await other.settle();
  stalled.raw.resume();
  expect(await stalled.closed).toBe(1006);
  expect(stalled.frames.length).toBeLessThan(copies);
});

import { checklistsRoutes } from '../../../core/contract/checklists.contract';
import { messagesRoutes } from '../../../core/contract/messages.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { say, startThread } from '../../client/chat';
import { addChecklist } from '../../testing/test-checklists';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import {
  chicago,
  chicagoIso,
  punchAt,
  punchBody,
} from '../../testing/test-time';

let server, company, admin, staff, client, lobby, restroom, shift;

const at = time => server.clock.set(chicago(time));
const punch = (type, time) =>
  punchAt(server, staff, type, company.site, chicago(time));
const addShift = day =>
  company.addShift(chicago(`${day} 18:00`), chicago(`${day} 21:00`));
const tick = (itemId, more = {}) =>
  staff.call(checklistsRoutes.createChecklistRun, {
    body: { shiftId: shift.id, itemId, ...more },
  });
const undo = ({ id }, more = {}) =>
  staff.call(checklistsRoutes.undoChecklistRun, { params: { id }, body: more });
const logsOf = async (person, query = {}) =>
  (await person.call(routes.listServiceLogs, { query })).items;
const newPhoto = async () => staff.uploadPhoto(await plainJpeg());
const clientSees = async ({ id }) =>
  (await client.attempt(photosRoutes.getPhoto, { params: { id }, query: {} }))
    .status === 200;

async function heldMail(time) {
  at(time);
  await server.runDueWork();
  return (await server.mailTo(admin.email)).filter(({ subject }) =>
    subject.includes('waits for you'),
  );
}

/** All but `lock`. Gives the photo of the sinks. */
async function workRooms() {
  const photo = await newPhoto();
  await punch('in', '02-08 18:00');
  at('02-08 18:10');
  await tick('mop', { scannedCode: lobby.qrCode });
  at('02-08 18:25');
  await tick('glass', { scannedCode: lobby.qrCode });
  at('02-08 19:00');
  await tick('sinks', { scannedCode: restroom.qrCode, photoUrl: photo.url });
  return photo;
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  at('02-08 12:00');
  company = await server.newCompany();
  ({ admin, staff, client } = company);
  ({ lobby, restroom } = await addChecklist(company));
  shift = await addShift('02-08');
});

describe("a visit's log", () => {
  test('publishes itself when complete, with areas, times and photos', async () => {
    const photo = await workRooms();
    await tick('lock');
    expect(await clientSees(photo)).toBe(false);
    await punch('out', '02-08 21:00');

    const [log, ...others] = await logsOf(client);
    expect(others).toEqual([]);
    expect(log).toMatchObject({
      type: 'Nightly',
      crew: ['Sam Cleaner'],
      photoUrls: [photo.url],
      performedAt: chicagoIso('02-08 18:00'),
      visit: { endedAt: chicagoIso('02-08 21:00'), done: 4, total: 4 },
    });
    expect(log.visit.areas[0]).toMatchObject({
      name: 'Lobby',
      startedAt: chicagoIso('02-08 18:10'),
      finishedAt: chicagoIso('02-08 18:25'),
    });
    const { visit } = await client.call(routes.getServiceLog, {
      params: { id: log.id },
    });
    expect([log.visit.areas[0].tasks, visit.areas[0].tasks]).toEqual([
      undefined,
      [
        { text: 'Mop the floor', textEs: 'Trapear el piso' },
        { text: 'Clean the glass', textEs: null },
      ],
    ]);
    expect(await clientSees(photo)).toBe(true);
    expect(await client.call(routes.getServiceSummary)).toEqual({
      visits: 1,
      itemsDone: 4,
      itemsDue: 4,
      photos: 1,
    });
    expect(await heldMail('02-08 22:00')).toEqual([]);
  });

  test("waits for a manager's word after a skip, whose reason stays internal", async () => {
    const photo = await workRooms();
    await tick('lock', { outcome: 'skipped', reason: 'I lost the key' });
    await punch('out', '02-08 21:00');
    expect(await logsOf(client)).toEqual([]);
    expect(await logsOf(client, { status: 'held' })).toEqual([]);
    expect(await clientSees(photo)).toBe(false);
    expect(await heldMail('02-08 21:16')).toHaveLength(1);
    expect(await heldMail('02-08 22:00')).toHaveLength(1);

    const [{ id, visit }] = await logsOf(admin, { status: 'held' });
    expect(visit.unfinished[0].reason).toBe('I lost the key');
    const release = { params: { id }, body: { text: 'The guard locked up.' } };
    await admin.call(routes.releaseServiceLog, release);
    expect(
      (await admin.attempt(routes.releaseServiceLog, release)).status,
    ).toBe(409);
    expect(await logsOf(client)).toMatchObject([
      {
        annotations: [{ text: 'The guard locked up.' }],
        visit: { unfinished: [{ text: 'Lock the doors', reason: null }] },
      },
    ]);
    expect(await clientSees(photo)).toBe(true);
  });

  test('is completed by a tick that arrives late, before any mail goes out', async () => {
    await workRooms();
    await punch('out', '02-08 21:00');
    expect(await heldMail('02-08 21:06')).toEqual([]);
    await tick('lock', { queued: true, doneAt: chicagoIso('02-08 20:55') });
    expect(await logsOf(client)).toMatchObject([{ visit: { done: 4 } }]);
    expect(await heldMail('02-08 22:00')).toEqual([]);
  });

  test('takes its end from a clock-out that arrives after the visit was given up', async () => {
    await punch('in', '02-08 18:00');
    await heldMail('02-09 01:00');
    at('02-09 07:00');
    const ends = async () => [
      (await logsOf(admin))[0].visit.endedAt,
      (await admin.call(checklistsRoutes.listVisits, { query: {} })).items[0]
        .endedAt,
    ];
    await tick('lock', { queued: true, doneAt: chicagoIso('02-08 20:00') });
    expect(await ends()).toEqual(Array(2).fill(chicagoIso('02-08 20:00')));
    await staff.call(timeclockRoutes.createPunch, {
      body: {
        ...punchBody('out', company.site, chicago('02-08 21:00')),
        queued: true,
        sentAt: chicagoIso('02-09 07:00'),
      },
    });
    expect(await ends()).toEqual(Array(2).fill(chicagoIso('02-08 21:00')));
  });

  test('stays one log across a break, and is held again if work is undone', async () => {
    await workRooms();
    const photo = await newPhoto();
    const run = await tick('lock', { photoUrl: photo.url });
    await punch('out', '02-08 19:30');
    await punch('in', '02-08 20:00');
    await undo(run);
    await tick('lock', { outcome: 'skipped', reason: 'Movers are in' });
    await punch('out', '02-08 20:30');
    const [log, ...others] = await logsOf(admin);
    expect(others).toEqual([]);
    expect(log.status).toBe('held');
    await admin.call(routes.releaseServiceLog, {
      params: { id: log.id },
      body: { text: 'Left open for the movers.' },
    });
    expect(await clientSees(photo)).toBe(false);

    await punch('in', '02-08 20:40');
    await punch('out', '02-08 21:30');
    expect(await logsOf(client)).toMatchObject([
      { visit: { endedAt: chicagoIso('02-08 21:30') } },
    ]);
  });

  test('cannot have its id taken by a logged service', async () => {
    await punch('in', '02-08 18:00');
    const { visitId: id } = await staff.call(checklistsRoutes.getChecklist, {
      params: { id: shift.id },
    });
    const body = { id, siteId: company.site.id, type: 'All done' };
    expect(
      (await staff.attempt(routes.createServiceLog, { body })).status,
    ).toBe(409);
  });
});

describe("a client's complaint", () => {
  let thread, message;
  const schedule = (more = {}) =>
    admin.attempt(routes.createComplaint, {
      body: {
        messageId: message.id,
        siteId: company.site.id,
        areaId: lobby.id,
        text: 'Lift the coffee stain',
        ...more,
      },
    });
  const updates = async () =>
    (
      await client.call(messagesRoutes.listMessages, {
        params: { id: thread.id },
        query: {},
      })
    ).items.flatMap(({ workUpdate, photoUrl }) =>
      workUpdate ? { ...workUpdate, photoUrl } : [],
    );
  const cancel = id =>
    admin.attempt(routes.cancelComplaint, { params: { id } });

  beforeEach(async () => {
    thread = await startThread(client, company.manager);
    message = await say(client, thread, 'There is a stain in the lobby');
  });

  test('carries over until it is done, and is answered with the time and photo', async () => {
    const tomorrow = await addShift('02-09');
    const { id } = (await schedule()).body;
    await punch('in', '02-08 18:00');
    await punch('out', '02-08 22:00');
    shift = tomorrow;
    await punch('in', '02-09 18:00');
    await expect(tick(id)).rejects.toThrow(/needs a photo/);
    const photo = await newPhoto();
    at('02-09 18:40');
    await tick(id, { photoUrl: photo.url });

    const place = 'Lobby, Acme Tower';
    expect(await updates()).toEqual(
      [
        ['scheduled', '02-08 18:00', null],
        ['carried_over', '02-09 18:00', null],
        ['done', '02-09 18:40', photo.url],
      ].map(([status, time, photoUrl]) => ({
        status,
        place,
        photoUrl,
        at: chicagoIso(time),
      })),
    );
    expect(await clientSees(photo)).toBe(true);
    expect((await cancel(id)).body.code).toBe('complaint_already_done');
  });

  test('is not left as done in the thread when the tick is undone', async () => {
    const { id } = (await schedule()).body;
    await punch('in', '02-08 18:00');
    const photo = await newPhoto();
    await undo(await tick(id, { photoUrl: photo.url }));
    expect((await updates()).map(({ status }) => status)).toEqual([
      'scheduled',
      'scheduled',
    ]);
    expect(await clientSees(photo)).toBe(false);
  });

  test('leaves the checklist when cancelled, and the thread is told once', async () => {
    const { id } = (await schedule()).body;
    await punch('in', '02-08 18:00');
    await cancel(id);
    await cancel(id);
    const { items } = await staff.call(checklistsRoutes.getChecklist, {
      params: { id: shift.id },
    });
    expect(items.map(item => item.id)).not.toContain(id);
    expect((await updates()).map(({ status }) => status)).toEqual([
      'scheduled',
      'cancelled',
    ]);
  });

  test('holds no log back once cancelled, whether it was skipped before or after', async () => {
    const ids = [(await schedule()).body.id, (await schedule()).body.id];
    const skip = { outcome: 'skipped', reason: 'No time', queued: true };
    await workRooms();
    await tick('lock');
    await tick(ids[0], skip);
    for (const id of ids) {
      await cancel(id);
    }
    await tick(ids[1], skip);
    await punch('out', '02-08 21:00');
    expect(await logsOf(client)).toMatchObject([
      { visit: { done: 4, total: 4 } },
    ]);
  });

  test("reaches the cleaner in Spanish and with the client's photo, which other cleaners cannot see", async () => {
    const { id, url: photoUrl } = await client.uploadPhoto(await plainJpeg());
    message = await client.call(messagesRoutes.sendMessage, {
      params: { id: thread.id },
      body: { text: 'Here', photoUrl },
    });
    const statusFor = async person =>
      (
        await person.attempt(photosRoutes.getPhoto, {
          params: { id },
          query: {},
        })
      ).status;
    const requests = async () =>
      (
        await staff.call(checklistsRoutes.getChecklist, {
          params: { id: shift.id },
        })
      ).items.filter(({ oneOff }) => oneOff);
    await schedule();
    expect(await statusFor(staff)).toBe(404);
    at('02-08 12:01');
    await schedule({ textEs: 'Quitar la mancha', withPhoto: true });

    const expected = [
      { textEs: null, requestPhotoUrl: null },
      { textEs: 'Quitar la mancha', requestPhotoUrl: photoUrl },
    ];
    expect(await requests()).toMatchObject(expected);
    await punch('in', '02-08 18:00');
    expect(await requests()).toMatchObject(expected);
    expect(await statusFor(staff)).toBe(200);
    expect(await statusFor(await company.addPerson('staff'))).toBe(404);
  });

  test("needs a client's message and one of that customer's sites", async () => {
    const { id: siteId } = await company.addSite({
      customerId: (await company.addCustomer()).id,
    });
    expect((await schedule({ siteId, areaId: null })).body.code).toBe(
      'site_of_other_customer',
    );
    const reply = await say(company.manager, thread, 'Sorry!');
    expect((await schedule({ messageId: reply.id })).body.code).toBe(
      'not_a_client_message',
    );
    expect(await updates()).toEqual([]);
  });
});

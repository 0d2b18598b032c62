import { checklistsRoutes } from '../../../core/contract/checklists.contract';
import { messagesRoutes } from '../../../core/contract/messages.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { serviceLogsRoutes as routes } from '../../../core/contract/service-logs.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { say, startThread } from '../../client/chat';
import { addChecklist } from '../../testing/test-checklists';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import { chicago, chicagoIso, punchAt } from '../../testing/test-time';

let server, company, admin, staff, client, site;

const addShift = day =>
  company.addShift(chicago(`${day} 18:00`), chicago(`${day} 21:00`));
const editSite = body =>
  admin.call(sitesRoutes.editSite, { params: { id: site.id }, body });

async function runDueWorkAt(time) {
  server.clock.set(chicago(time));
  await server.runDueWork();
}

async function complain() {
  const thread = await startThread(client, company.manager);
  const message = await say(client, thread, 'There is a stain in the lobby');
  const { id } = await company.manager.call(routes.createComplaint, {
    body: { messageId: message.id, siteId: site.id, text: 'Lift the stain' },
  });
  const updates = async () =>
    (
      await client.call(messagesRoutes.listMessages, {
        params: { id: thread.id },
        query: {},
      })
    ).items.flatMap(({ workUpdate }) =>
      workUpdate ? [[workUpdate.status, workUpdate.at]] : [],
    );
  return { id, thread, updates };
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-08 12:00'));
  company = await server.newCompany();
  ({ admin, staff, client, site } = company);
  await addChecklist(company);
});

test("a site's next customer gets none of the records or photos from before", async () => {
  const photo = await admin.uploadPhoto(await plainJpeg());
  const logService = photoUrls =>
    admin.call(routes.createServiceLog, {
      body: { siteId: site.id, type: 'Floor care', photoUrls },
    });
  const { id } = await logService([photo.url]);
  const { id: customerId } = await company.addCustomer();
  const newcomer = await company.addPerson('client', { customerId });
  const seenBy = async person => ({
    logs: (await person.call(routes.listServiceLogs, { query: {} })).items.map(
      log => log.id,
    ),
    photos: (await person.call(routes.getServiceSummary)).photos,
    log: (await person.attempt(routes.getServiceLog, { params: { id } }))
      .status,
    photo: (
      await person.attempt(photosRoutes.getPhoto, {
        params: { id: photo.id },
        query: {},
      })
    ).status,
  });
  const nothing = { logs: [], photos: 0, log: 404, photo: 404 };

  await editSite({ customerId });
  const later = await logService([]);
  expect(await seenBy(newcomer)).toEqual({ ...nothing, logs: [later.id] });
  expect(await seenBy(client)).toEqual(nothing);

  await editSite({ customerId: company.customer.id });
  expect(await seenBy(client)).toEqual({
    logs: [id],
    photos: 1,
    log: 200,
    photo: 200,
  });
});

test("a manager's one-tap word reaches a client in their own language", async () => {
  const { id } = await admin.call(routes.createServiceLog, {
    body: { siteId: site.id, type: 'Floor care' },
  });
  await admin.call(routes.annotateServiceLog, {
    params: { id },
    body: {
      text: 'Terminaremos esto en nuestra próxima visita.',
      visibleToClient: true,
    },
  });
  expect(
    await client.call(routes.getServiceLog, { params: { id } }),
  ).toMatchObject({
    annotations: [{ text: 'We will finish this on our next visit.' }],
  });
});

test.each(['moved', 'archived'])(
  'an open request is cancelled when its site is %s',
  async change => {
    await addShift('02-08');
    const { updates } = await complain();
    await editSite(
      change === 'moved'
        ? { customerId: (await company.addCustomer()).id }
        : { archived: true },
    );
    expect((await updates()).at(-1)).toEqual(['cancelled', null]);
  },
);

test("a request done offline sends no photo to the site's former customer", async () => {
  const { id: shiftId } = await addShift('02-08');
  const { id: itemId, updates } = await complain();
  await editSite({ customerId: (await company.addCustomer()).id });
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  const { id, url: photoUrl } = await staff.uploadPhoto(await plainJpeg());
  await staff.call(checklistsRoutes.createChecklistRun, {
    body: { shiftId, itemId, photoUrl, queued: true },
  });
  expect((await updates()).at(-1)).toEqual(['cancelled', null]);
  expect(
    await client.attempt(photosRoutes.getPhoto, { params: { id }, query: {} }),
  ).toMatchObject({ status: 404 });
});

test('the time promised for a request follows the schedule, and a night when nobody came', async () => {
  const { updates } = await complain();
  await addShift('02-09');
  await runDueWorkAt('02-08 12:05');
  await addShift('02-08');
  await runDueWorkAt('02-08 12:10');
  await runDueWorkAt('02-08 21:30');
  expect(await updates()).toHaveLength(3);
  await runDueWorkAt('02-09 06:00');
  await runDueWorkAt('02-09 06:05');

  expect(await updates()).toEqual([
    ['scheduled', null],
    ['scheduled', chicagoIso('02-09 18:00')],
    ['scheduled', chicagoIso('02-08 18:00')],
    ['carried_over', chicagoIso('02-09 18:00')],
  ]);
  const mails = await server.mailTo(admin.email);
  expect(mails.filter(({ body }) => /carries over/.test(body))).toHaveLength(1);
});

test('work that is done is emailed, and does not answer what the client has asked since', async () => {
  const { id: shiftId } = await addShift('02-08');
  const { id: itemId, thread } = await complain();
  const waitingSince = async () =>
    (await admin.call(messagesRoutes.getThread, { params: { id: thread.id } }))
      .waitingSince;
  expect(await waitingSince()).toBeNull();
  await say(client, thread, 'And the kitchen tap leaks');
  await runDueWorkAt('02-08 12:15');
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  const { url: photoUrl } = await staff.uploadPhoto(await plainJpeg());
  await staff.call(checklistsRoutes.createChecklistRun, {
    body: { shiftId, itemId, photoUrl },
  });
  expect(await waitingSince()).toBe(chicagoIso('02-08 12:00'));
  await runDueWorkAt('02-08 18:15');
  expect((await server.mailTo(client.email)).slice(-2)).toMatchObject([
    { body: expect.not.stringContaining('Done') },
    { body: expect.stringContaining('Done') },
  ]);
});

test('a contact who has moved to another customer gets no photo of the work that they asked for', async () => {
  const { id: shiftId } = await addShift('02-08');
  const { id: itemId, updates } = await complain();
  await admin.call(peopleRoutes.editUser, {
    params: { id: client.id },
    body: { customerId: (await company.addCustomer()).id },
  });
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  const { id, url: photoUrl } = await staff.uploadPhoto(await plainJpeg());
  await staff.call(checklistsRoutes.createChecklistRun, {
    body: { shiftId, itemId, photoUrl },
  });
  expect(await updates()).toEqual([['scheduled', chicagoIso('02-08 18:00')]]);
  const photo = await client.attempt(photosRoutes.getPhoto, { params: { id } });
  expect(photo.status).toBe(404);
});

test("a cleaner's tick and clock-out land after the client and the manager of a request have left", async () => {
  const { id: shiftId } = await addShift('02-08');
  const [done] = [await complain(), await complain()];
  for (const { id } of [client, company.manager]) {
    await admin.call(peopleRoutes.editUser, {
      params: { id },
      body: { active: false },
    });
  }
  await punchAt(server, staff, 'in', site, chicago('02-08 18:00'));
  const { url: photoUrl } = await staff.uploadPhoto(await plainJpeg());
  await staff.call(checklistsRoutes.createChecklistRun, {
    body: { shiftId, itemId: done.id, photoUrl },
  });
  await punchAt(server, staff, 'out', site, chicago('02-08 21:00'));
  expect(await admin.call(routes.listServiceLogs, { query: {} })).toMatchObject(
    {
      items: [{ status: 'held', visit: { done: 1, total: 6 } }],
    },
  );
});

test("a night when nobody came counts against a site's history once it is over", async () => {
  await addShift('02-08');
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 20:00'), {
    userId: company.manager.id,
  });
  await addShift('02-09');
  server.clock.set(chicago('02-09 20:00'));
  const { days } = await admin.call(checklistsRoutes.getSiteHistory, {
    params: { id: site.id },
    query: {},
  });
  expect(days).toEqual([
    { workday: '2027-02-08', total: 4, done: 0, skipped: 0, missed: 1 },
  ]);
});

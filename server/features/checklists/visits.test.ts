import { randomUUID } from 'node:crypto';
import { areasRoutes } from '../../../core/contract/areas.contract';
import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import { timeReviewRoutes } from '../../../core/contract/time-review.contract';
import { enterCompany } from '../../services/company-scope';
import { when } from '../../services/happenings';
import { beginWork, inTransaction } from '../../services/work';
import { addChecklist } from '../../testing/test-checklists';
import { plainJpeg } from '../../testing/test-photo';
import { startTestServer } from '../../testing/test-server';
import { chicago, chicagoIso, punchAt } from '../../testing/test-time';
import { addOneOff } from '.';

let server, company, staff, lobby, restroom, template, shift, heard;

const at = time => server.clock.set(chicago(time));
const punch = (type, time, person = staff) =>
  punchAt(server, person, type, company.site, chicago(time));
const listOf = ({ id } = shift) =>
  company.admin.call(routes.getChecklist, { params: { id } });
const visitOf = async () =>
  company.admin.call(routes.getVisit, {
    params: { id: (await listOf()).visitId },
  });
const tick = (itemId, more = {}, person = staff) =>
  person.attempt(routes.createChecklistRun, {
    body: { shiftId: shift.id, itemId, ...more },
  });
const codeOf = async answer => (await answer).body.code ?? 'landed';
const lastHeard = name =>
  heard.findLast(
    each =>
      each.name === name &&
      (each.siteId ?? company.site.id) === company.site.id,
  );

beforeAll(async () => {
  server = await startTestServer();
  const reactions = (
    ['visitEnded', 'oneOffDone', 'oneOffCarriedOver'] as const
  ).map(name =>
    when(name, async (_, happening) => void heard.push({ name, ...happening })),
  );
  server.platform.features = [
    ...server.platform.features,
    { endpoints: [], reactions },
  ];
});
afterAll(() => server.close());
beforeEach(async () => {
  heard = [];
  at('02-08 12:00');
  company = await server.newCompany();
  staff = company.staff;
  ({ lobby, restroom, template } = await addChecklist(company, () => [
    { id: 'fridge', text: 'Wipe the fridge', weekdays: [5] },
  ]));
  shift = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 22:00'),
  );
});

test("a QR item takes only its own area's code, scanned in the last 30 minutes", async () => {
  await punch('in', '02-08 18:00');
  expect(await tick('mop', { scannedCode: restroom.qrCode })).toMatchObject({
    status: 422,
    body: { message: 'Wrong area code' },
  });
  expect(
    await codeOf(tick('mop', { scannedCode: 'https://example.com' })),
  ).toBe('wrong_area_code');
  expect(await codeOf(tick('mop'))).toBe('scan_required');
  const scan = {
    scannedCode: lobby.qrCode,
    scannedAt: chicagoIso('02-08 18:00'),
  };
  at('02-08 18:30');
  expect(await codeOf(tick('mop', scan))).toBe('landed');
  at('02-08 18:31');
  expect(await codeOf(tick('glass', scan))).toBe('scan_too_old');
  expect((await visitOf()).progress).toEqual({ total: 4, done: 1, skipped: 0 });
});

test('a replaced code counts only for a scan made before the change', async () => {
  await punch('in', '02-08 18:00');
  at('02-08 19:00');
  await company.admin.call(areasRoutes.replaceAreaCode, {
    params: { id: lobby.id },
  });
  const scannedCode = lobby.qrCode;
  expect(await codeOf(tick('mop', { scannedCode }))).toBe('wrong_area_code');
  expect(
    await codeOf(
      tick('mop', { scannedCode, doneAt: chicagoIso('02-08 18:40') }),
    ),
  ).toBe('landed');
});

test('ticks need a clock-in on that shift, and one made before the clock-out lands after it', async () => {
  at('02-08 18:00');
  expect(await codeOf(tick('lock'))).toBe('tick_off_the_clock');
  await punch('in', '02-08 18:00');
  expect(await codeOf(tick('lock', {}, await company.addPerson('staff')))).toBe(
    'not_on_visit',
  );
  expect(await codeOf(tick('fridge'))).toBe('not_on_checklist');
  await punch('out', '02-08 22:00');
  expect(lastHeard('visitEnded')).toMatchObject({
    complete: false,
    progress: { done: 0 },
  });
  at('02-09 07:00');
  expect(await codeOf(tick('lock'))).toBe('tick_off_the_clock');
  const late = {
    id: randomUUID(),
    doneAt: chicagoIso('02-08 21:00'),
    queued: true,
  };
  expect([
    (await tick('lock', late)).status,
    (await tick('lock', late)).status,
  ]).toEqual([201, 200]);
  expect(lastHeard('visitEnded')).toMatchObject({
    endedAt: chicago('02-08 22:00'),
    progress: { done: 1 },
  });
});

test('a crew shares one list: two ticks count once, and the visit ends with the last to leave', async () => {
  const mate = await company.addPerson('staff');
  const theirs = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 23:00'),
    { userId: mate.id },
  );
  await Promise.all([
    punch('in', '02-08 18:00'),
    punch('in', '02-08 18:00', mate),
  ]);
  at('02-08 19:00');
  await tick('lock', { shiftId: theirs.id }, mate);
  const { body: earlier } = await tick('lock', {
    doneAt: chicagoIso('02-08 18:30'),
  });
  expect((await listOf(theirs)).items.at(-1).tick.userId).toBe(staff.id);
  const undo = person =>
    person.attempt(routes.undoChecklistRun, {
      params: { id: earlier.id },
      body: {},
    });
  expect((await undo(mate)).status).toBe(404);
  expect((await undo(staff)).body.standing.userId).toBe(mate.id);
  await punch('out', '02-08 22:00');
  expect(
    (await company.admin.call(routes.getVisitBoard, { query: {} })).items,
  ).toMatchObject([
    { state: 'in_progress', progress: { done: 1 }, crew: [{}, {}] },
  ]);
  await punch('out', '02-08 23:00', mate);
  expect(await visitOf()).toMatchObject({
    state: 'ended',
    endedAt: chicagoIso('02-08 23:00'),
  });
});

test('the list is frozen at clock-in, takes a tick from the version before, and outlives its area and template', async () => {
  const { versionId } = await listOf();
  const edit = items =>
    company.admin.call(routes.editTemplate, {
      params: { id: template.id },
      body: { items },
    });
  await edit(template.items.slice(0, 1));
  await punch('in', '02-08 18:00');
  await edit([{ id: 'new', text: 'Added later' }]);
  expect(await codeOf(tick('new'))).toBe('not_on_checklist');
  expect(await codeOf(tick('lock', { versionId, queued: true }))).toBe(
    'landed',
  );
  await company.admin.call(areasRoutes.removeArea, {
    params: { id: lobby.id },
  });
  await company.admin.call(routes.removeTemplate, {
    params: { id: template.id },
  });
  expect(await visitOf()).toMatchObject({
    templateName: 'Nightly',
    areas: [{ name: 'Lobby' }],
    items: [{ id: 'mop' }, { id: 'lock' }],
  });
});

test('skips, damaged labels and hurried scans show as what they are, and in the history', async () => {
  await punch('in', '02-08 18:00');
  await tick('sinks', { scannedCode: restroom.qrCode });
  server.clock.advance(10_000);
  await staff.call(routes.createAreaScan, {
    body: { shiftId: shift.id, scannedCode: lobby.qrCode },
  });
  expect(await codeOf(tick('mop', { outcome: 'label_damaged' }))).toBe(
    'label_photo_required',
  );
  await tick('mop', {
    outcome: 'label_damaged',
    labelPhotoUrl: (await staff.uploadPhoto(await plainJpeg())).url,
  });
  expect(await codeOf(tick('glass', { outcome: 'skipped' }))).toBe(
    'skip_reason_required',
  );
  await tick('glass', { outcome: 'skipped', reason: 'Locked' });
  await punch('out', '02-08 22:00');
  expect(await visitOf()).toMatchObject({
    progress: { done: 2, skipped: 1 },
    damagedLabels: 1,
    fastScans: 1,
    scans: [{ tooFast: null }, { tooFast: { seconds: 10 } }],
  });
  expect(
    await company.admin.call(routes.getSiteHistory, {
      params: { id: company.site.id },
      query: {},
    }),
  ).toMatchObject({
    days: [{ workday: '2027-02-08', total: 4, done: 2 }],
    mostMissed: [
      { text: 'Clean the glass', missed: 1 },
      { text: 'Lock the doors' },
    ],
    areas: [
      { name: 'Lobby', lastDoneAt: null },
      { lastDoneAt: chicagoIso('02-08 18:00') },
    ],
  });
});

test('after a forgotten clock-out the visit ends by itself, and the last tick is the proposed end', async () => {
  await punch('in', '02-08 18:00');
  at('02-08 21:40');
  await tick('lock');
  at('02-09 11:00');
  await server.runDueWork();
  expect(await visitOf()).toMatchObject({ endedAt: chicagoIso('02-08 21:40') });
  const { items } = await company.admin.call(
    Object.values(timeReviewRoutes).find(
      ({ path }) => path === '/time-review/queue',
    ),
    { query: {} },
  );
  expect(items[0].proposedEnd).toEqual({
    end: chicagoIso('02-08 21:40'),
    basis: 'tick',
  });
});

test('a one-off item carries over until it is done with its photo', async () => {
  const tomorrow = await company.addShift(
    chicago('02-09 18:00'),
    chicago('02-09 22:00'),
  );
  const id = randomUUID();
  const scope = await enterCompany(beginWork(server.platform), company.id);
  await inTransaction(scope, writing =>
    addOneOff(writing, {
      id,
      siteId: company.site.id,
      areaId: lobby.id,
      text: 'Coffee stain',
      photoRequired: true,
    }),
  );
  expect(
    (await staff.call(routes.listMyChecklists)).items.map(
      ({ items }) => items[0].id,
    ),
  ).toEqual([id, 'mop']);
  await punch('in', '02-08 18:00');
  await punch('out', '02-08 22:00');
  expect(lastHeard('oneOffCarriedOver')).toMatchObject({
    itemId: id,
    nextShiftAt: chicago('02-09 18:00'),
  });
  await punch('in', '02-09 18:00');
  expect(await codeOf(tick(id, { shiftId: tomorrow.id }))).toBe(
    'item_photo_required',
  );
  const photoUrl = (await staff.uploadPhoto(await plainJpeg())).url;
  await tick(id, { shiftId: tomorrow.id, photoUrl });
  expect(lastHeard('oneOffDone')).toMatchObject({ itemId: id, photoUrl });
});

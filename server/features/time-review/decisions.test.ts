import { scheduleRoutes } from '../../../core/contract/schedule.contract';
import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { startTestServer } from '../../testing/test-server';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
  punchBody,
  workAt,
} from '../../testing/test-time';

const HOUR = 3600;
const reason = 'Checked with the guard';
let server, company, manager, staff, site, id;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-08 12:00'));
  company = await server.newCompany();
  ({ manager, staff, site } = company);
  await company.addShift(chicago('02-08 18:00'), chicago('02-08 22:00'));
  id = await workAt(server, staff, site, '02-08 18:00', '02-08 22:00');
  server.clock.set(chicago('02-10 09:00'));
});

const act = (route, body, entryId = id, person = manager) =>
  person.attempt(route, { params: { id: entryId }, body });
const correct = (body, entryId?) =>
  act(routes.correctTimeEntry, { reason, ...body }, entryId);
const read = async (entryId = id) =>
  (await act(routes.getTimeEntry, undefined, entryId)).body;
const add = (start, end, details?) =>
  manager.attempt(routes.addTimeEntry, {
    body: {
      userId: staff.id,
      siteId: site.id,
      start: iso(start),
      end: iso(end),
      reason,
      ...details,
    },
  });
const queued = (type, time, details?) =>
  staff.call(timeclockRoutes.createPunch, {
    body: punchBody(type, site, chicago(time), { queued: true, ...details }),
  });
const claim = body =>
  staff.call(timeclockRoutes.createTimeClaim, {
    body: { reason: 'Please check', ...body },
  });
const totals = () =>
  manager.call(routes.getEntryTotals, {
    query: { from: '2027-02-01', to: '2027-02-14' },
  });

test('an added entry may touch other time but not overlap it', async () => {
  expect(await add('02-08 21:00', '02-08 23:00')).toMatchObject({
    status: 422,
    body: {
      code: 'entry_overlap',
      details: { date: '2027-02-08', time: '18:00' },
    },
  });
  expect((await totals()).seconds).toBe(4 * HOUR);
  expect(await add('02-08 22:00', '02-08 23:00')).toMatchObject({
    status: 201,
    body: { status: 'ready', flags: [] },
  });
});

test('late punches over a manual entry are shown beside it, and only one is ever paid', async () => {
  const manual = (await add('02-09 18:00', '02-09 21:00')).body;
  const { entryId } = await queued('in', '02-09 17:55');
  await queued('out', '02-09 22:00');
  expect(await read(entryId)).toMatchObject({
    seconds: 0,
    overlapping: [{ id: manual.id, seconds: 3 * HOUR }],
    fix: { kind: 'void' },
  });
  expect((await act(routes.approveTimeEntry, {}, entryId)).body.code).toBe(
    'entry_overlap',
  );
  await act(
    routes.approveTimeEntry,
    { replaceOverlapping: true, reason },
    entryId,
  );
  expect(await totals()).toMatchObject({
    seconds: 8 * HOUR + 300,
    byStatus: { void: 1, approved: 1, ready: 1 },
  });
});

test('held time counts once it has both ends and is approved', async () => {
  const { entryId } = await queued('in', '02-09 18:00', { lat: 41.888094 });
  expect((await act(routes.approveTimeEntry, {}, entryId)).body.code).toBe(
    'entry_incomplete',
  );
  await queued('out', '02-09 20:00');
  expect((await act(routes.approveTimeEntry, {}, entryId)).body).toMatchObject({
    status: 'approved',
    seconds: 2 * HOUR,
    insideFence: false,
  });
});

test('a late punch leaves an approved entry as it was', async () => {
  const { body: approved } = await act(routes.approveTimeEntry, {});
  expect((await queued('out', '02-08 20:00')).held).toBe(true);
  expect(await read()).toMatchObject({
    version: approved.version,
    seconds: 4 * HOUR,
    status: 'approved',
  });
});

test("only an admin decides their own time, and staff see nobody else's", async () => {
  for (const [person, status] of [
    [manager, 403],
    [company.admin, 200],
  ]) {
    const own = await workAt(
      server,
      person,
      site,
      '02-10 09:00',
      '02-10 10:00',
    );
    expect((await act(routes.approveTimeEntry, {}, own, person)).status).toBe(
      status,
    );
    expect((await act(routes.getTimeEntry, undefined, own, staff)).status).toBe(
      404,
    );
  }
});

describe('a claim is answered by the decision on its entry', () => {
  const answer = async () =>
    (await staff.call(timeclockRoutes.listTimeClaims, { query: {} })).items[0];

  test.each([
    [
      'accepted',
      () => correct({ start: iso('02-08 17:30'), approve: true }),
      4.5,
    ],
    [
      'adjusted',
      () => correct({ start: iso('02-08 17:45'), approve: true }),
      4.25,
    ],
    ['declined', () => act(routes.approveTimeEntry, { reason }), 4],
  ])('a dispute is %s', async (status, decide, hours) => {
    await act(routes.approveTimeEntry, {});
    await claim({ kind: 'dispute', entryId: id, start: iso('02-08 17:30') });
    expect(await read()).toMatchObject({
      status: 'needs_review',
      fix: { kind: 'correct', start: iso('02-08 17:30'), basis: 'claim' },
    });
    expect((await decide()).body).toMatchObject({
      status: 'approved',
      seconds: hours * HOUR,
    });
    expect(await answer()).toMatchObject({
      status,
      answer: reason,
      answeredByName: 'Morgan Manager',
    });
  });

  test('voiding claimed time declines it', async () => {
    const { entryId } = await claim({
      kind: 'not_punched',
      siteId: site.id,
      start: iso('02-09 18:00'),
      end: iso('02-09 22:00'),
    });
    expect(
      (await act(routes.voidTimeEntry, { reason }, entryId)).body,
    ).toMatchObject({ status: 'void', seconds: 0 });
    expect(await answer()).toMatchObject({
      status: 'declined',
      answer: reason,
    });
  });
});

test('approving a filter takes only entries without flags, and a selection reports what it left', async () => {
  const unscheduled = await workAt(
    server,
    staff,
    site,
    '02-10 09:00',
    '02-10 10:00',
  );
  const { entryId: running } = await punchAt(
    server,
    staff,
    'in',
    site,
    chicago('02-10 11:00'),
  );
  const approve = body => manager.call(routes.approveTimeEntries, { body });
  expect(
    await approve({ filter: { from: '2027-02-08', to: '2027-02-14' } }),
  ).toEqual({ approved: 1, skipped: [] });
  expect((await read(unscheduled)).status).toBe('needs_review');
  expect(
    await approve({ entries: [{ id: unscheduled }, { id: running }] }),
  ).toMatchObject({
    approved: 1,
    skipped: [{ id: running, code: 'entry_incomplete' }],
  });
});

test('a gap of up to an hour between two sites is offered as travel, once', async () => {
  const other = await company.addSite();
  await workAt(server, staff, site, '02-11 08:00', '02-11 10:00');
  const paid = await workAt(server, staff, other, '02-11 11:00', '02-11 12:00');
  const declined = await workAt(
    server,
    staff,
    site,
    '02-11 12:20',
    '02-11 13:00',
  );
  await workAt(server, staff, site, '02-11 13:30', '02-11 14:00');
  await workAt(server, staff, other, '02-11 15:01', '02-11 23:50');
  await workAt(server, staff, site, '02-12 00:10', '02-12 01:00');
  const offers = async () =>
    (
      await manager.call(routes.listTravelOffers, {
        query: { from: '2027-02-08', to: '2027-02-14' },
      })
    ).items;
  expect(await offers()).toMatchObject([
    { entryId: paid, seconds: HOUR, fromSiteName: 'Acme Tower' },
    { entryId: declined },
  ]);
  expect(
    (await act(routes.decideTravel, { pay: true }, paid)).body,
  ).toMatchObject({ travel: true, status: 'approved', seconds: HOUR });
  await act(routes.decideTravel, { pay: false }, declined);
  expect(await offers()).toEqual([]);
  expect((await act(routes.decideTravel, { pay: true }, paid)).body.code).toBe(
    'no_travel_offer',
  );
});

test.each(['departure', 'arrival'])(
  'voiding the %s voids the paid trip, and leaves the other stop',
  async voided => {
    const other = await company.addSite();
    const stops = {
      departure: await workAt(
        server,
        staff,
        site,
        '02-11 08:00',
        '02-11 10:00',
      ),
      arrival: await workAt(server, staff, other, '02-11 10:30', '02-11 12:00'),
    };
    const trip = await act(routes.decideTravel, { pay: true }, stops.arrival);
    await act(routes.voidTimeEntry, { reason: 'Not worked' }, stops[voided]);
    const secondsOf = async entryId =>
      (await act(routes.getTimeEntry, undefined, entryId)).body.seconds;
    expect(await secondsOf(trip.body.id)).toBe(0);
    expect(
      (await secondsOf(stops.departure)) + (await secondsOf(stops.arrival)),
    ).toBe((voided === 'arrival' ? 2 : 1.5) * HOUR);
  },
);

test('a shift entered afterwards takes up the unscheduled entry', async () => {
  const entryId = await workAt(
    server,
    staff,
    site,
    '02-10 09:00',
    '02-10 10:00',
  );
  const shift = await company.addShift(
    chicago('02-10 09:00'),
    chicago('02-10 10:00'),
  );
  expect(await read(entryId)).toMatchObject({
    shiftId: shift.id,
    flags: [],
    status: 'ready',
  });
  expect(
    (await manager.call(scheduleRoutes.getShift, { params: { id: shift.id } }))
      .status,
  ).toBe('done');
});

import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { startTestServer } from '../../testing/test-server';
import { openSocket } from '../../testing/test-socket';
import {
  chicago,
  chicagoIso as iso,
  punchAt,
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

describe('a correction', () => {
  test('moves one end, keeps the original and goes back for approval', async () => {
    await act(routes.approveTimeEntry, {});
    const socket = await openSocket(staff);
    const { body } = await correct({ end: iso('02-08 23:00') });
    expect(body).toMatchObject({
      id,
      start: iso('02-08 18:00'),
      seconds: 5 * HOUR,
      status: 'ready',
      edited: true,
    });
    expect(body.punches).toMatchObject([
      { type: 'in', source: 'device', replaced: false },
      {
        type: 'out',
        source: 'device',
        replaced: true,
        deviceTime: iso('02-08 22:00'),
      },
      {
        type: 'out',
        source: 'manual',
        editReason: reason,
        authorId: manager.id,
      },
    ]);
    expect(body.history.map(({ action }) => action)).toEqual([
      'clocked_in',
      'clocked_out',
      'approved',
      'corrected',
    ]);
    expect((await socket.next('alert')).alert).toMatchObject({
      body: `Morgan Manager: ${reason}`,
      path: 'hours',
    });
    expect(
      (await staff.call(routes.listTimeChanges, { query: {} })).items,
    ).toMatchObject([
      {
        reason,
        before: { end: iso('02-08 22:00') },
        after: { end: iso('02-08 23:00') },
      },
    ]);
  });

  test('can change the site and take off a break', async () => {
    const other = await company.addSite();
    const breaks = [{ start: iso('02-08 20:00'), end: iso('02-08 20:30') }];
    expect((await correct({ siteId: other.id, breaks })).body).toMatchObject({
      siteId: other.id,
      shiftId: null,
      breaks,
      seconds: 3.5 * HOUR,
    });
    expect((await correct({ end: iso('02-08 20:15') })).body.code).toBe(
      'break_misplaced',
    );
  });

  test("of a running entry's start lets the cleaner clock out of it", async () => {
    const { entryId } = await punchAt(
      server,
      staff,
      'in',
      site,
      chicago('02-10 09:00'),
    );
    await correct({ start: iso('02-10 08:00') }, entryId);
    expect(
      await punchAt(server, staff, 'out', site, chicago('02-10 11:00')),
    ).toMatchObject({ entryId });
    expect((await read(entryId)).seconds).toBe(3 * HOUR);
  });

  test.each([
    [{ end: iso('02-08 17:00') }, 'end_before_start'],
    [{ end: iso('02-09 18:01') }, 'entry_too_long'],
    [{ start: iso('02-10 08:00'), end: iso('02-10 10:00') }, 'time_in_future'],
    [{ end: iso('02-08 23:00'), reason: ' ' }, 'required'],
    [{ end: iso('02-08 22:00') }, 'entry_unchanged'],
  ])('of %j is refused as %s', async (body, code) => {
    expect(await correct(body)).toMatchObject({ status: 422, body: { code } });
    expect(await read()).toMatchObject({ seconds: 4 * HOUR, edited: false });
  });

  test('by two managers at once tells the second, and overwrites nothing', async () => {
    const { version } = await read();
    const answers = await Promise.all(
      ['22:30', '23:00'].map(time =>
        correct({ end: iso(`02-08 ${time}`), version }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await read()).end).toBe(
      answers.find(({ status }) => status === 200).body.end,
    );
  });
});

import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { startTestServer } from '../../testing/test-server';
import { chicago, punchAt, punchBody } from '../../testing/test-time';

let server, staff, site;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.set(chicago('02-01 12:00'));
  ({ staff, site } = await server.newCompany());
});

const punch = (type, time) => punchAt(server, staff, type, site, chicago(time));
const clock = () => staff.call(timeclockRoutes.getClockState);

test('a forgotten entry stays on the clock through later shifts, until it is reported', async () => {
  const monday = await punch('in', '02-01 18:00');
  const forgottenEntry = { id: monday.entryId };
  const tuesday = await punch('in', '02-02 18:00');
  expect(await clock()).toMatchObject({
    forgottenEntry,
    openEntry: { id: tuesday.entryId },
  });
  await punch('out', '02-02 22:00');
  expect(await clock()).toMatchObject({ forgottenEntry, openEntry: null });
  await staff.call(timeclockRoutes.createTimeClaim, {
    body: { kind: 'forgot_out', entryId: monday.entryId, reason: 'I forgot.' },
  });
  expect((await clock()).forgottenEntry).toBeNull();
});

test('a second "in" during a shift is not a forgotten entry the next day', async () => {
  await punch('in', '02-01 18:00');
  await punch('out', '02-01 22:00');
  await staff.call(timeclockRoutes.createPunch, {
    body: punchBody('in', site, chicago('02-01 17:59'), { queued: true }),
  });
  await punch('in', '02-02 18:00');
  expect((await clock()).forgottenEntry).toBeNull();
});

import { checklistsRoutes as routes } from '../../../core/contract/checklists.contract';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { addChecklist } from '../../testing/test-checklists';
import { startTestServer } from '../../testing/test-server';
import { chicago, chicagoIso, punchAt } from '../../testing/test-time';

let server, company, shift;

const punch = (type, time) =>
  punchAt(server, company.staff, type, company.site, chicago(time));
const skip = (itemId, time) =>
  company.staff.call(routes.createChecklistRun, {
    body: {
      shiftId: shift.id,
      itemId,
      outcome: 'skipped',
      reason: 'Locked',
      doneAt: chicagoIso(time),
      queued: true,
    },
  });

async function visit() {
  const { items } = await company.admin.call(routes.listVisits, { query: {} });
  return items[0];
}

async function visitAt(time) {
  server.clock.set(chicago(time));
  await server.runDueWork();
  return visit();
}

async function clockOutWithoutSignal(made, sent) {
  const { id: siteId, lat, lng } = company.site;
  server.clock.set(chicago(sent));
  await company.staff.call(timeclockRoutes.createPunch, {
    body: {
      type: 'out',
      siteId,
      lat,
      lng,
      accuracyM: 5,
      deviceTime: chicagoIso(made),
      sentAt: chicagoIso(sent),
      queued: true,
    },
  });
}

beforeEach(async () => {
  server = await startTestServer();
  server.clock.set(chicago('02-08 12:00'));
  company = await server.newCompany();
  await addChecklist(company);
  shift = await company.addShift(
    chicago('02-08 18:00'),
    chicago('02-08 22:00'),
  );
  await punch('in', '02-08 18:00');
});
afterEach(() => server.close());

test('a break ends nothing, and leaving early ends the visit when the shift is over', async () => {
  await punch('out', '02-08 19:00');
  expect(await visitAt('02-08 19:29')).toMatchObject({ state: 'in_progress' });
  await punch('in', '02-08 19:30');
  await punch('out', '02-08 21:00');
  expect(await visitAt('02-08 21:55')).toMatchObject({ state: 'in_progress' });
  expect(await visitAt('02-08 22:00')).toMatchObject({
    state: 'ended',
    endedAt: chicagoIso('02-08 21:00'),
  });
});

test('a clock-out sent late waits for the ticks behind it, and the last of them ends the visit', async () => {
  await clockOutWithoutSignal('02-08 22:00', '02-08 23:00');
  expect(await visitAt('02-08 23:01')).toMatchObject({ state: 'in_progress' });
  for (const itemId of ['mop', 'glass', 'sinks', 'lock']) {
    await skip(itemId, '02-08 21:00');
  }
  expect(await visit()).toMatchObject({
    state: 'ended',
    endedAt: chicagoIso('02-08 22:00'),
  });
});

test('it waits 10 minutes for them', async () => {
  await clockOutWithoutSignal('02-08 22:00', '02-08 23:00');
  expect(await visitAt('02-08 23:10')).toMatchObject({ state: 'ended' });
});

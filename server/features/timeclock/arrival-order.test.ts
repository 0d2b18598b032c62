import fc from 'fast-check';
import { timeclockRoutes as routes } from '../../../core/contract/timeclock.contract';
import { HOUR_MS } from '../../../core/rules/durations';
import { newEntry } from '../../../core/rules/entries/entry';
import { settleEntries } from '../../../core/rules/entries/settle';
import { startTestServer } from '../../testing/test-server';
import { chicago, punchBody } from '../../testing/test-time';

// The server re-pairs only the entries near a new punch. These show that it
// ends where the rules would, given the whole history at once.

const FIRST_HOUR = chicago('02-01 00:00');
const replayable = { seed: 20270106, numRuns: 8 };
let server, company, sites;

beforeAll(async () => {
  server = await startTestServer();
  server.clock.set(FIRST_HOUR);
  company = await server.newCompany();
  sites = [company.site, await company.addSite()];
});
afterAll(() => server.close());

/** About a fortnight of punches that mostly alternate. */
const history = fc
  .array(
    fc.record({
      hoursLater: fc.integer({ min: 1, max: 20 }),
      repeats: fc.constantFrom(false, false, false, true),
      site: fc.constantFrom(0, 0, 0, 0, 1),
      outside: fc.constantFrom(false, false, false, false, true),
      queued: fc.boolean(),
    }),
    { minLength: 24, maxLength: 30 },
  )
  .map(steps => {
    let [at, isIn] = [FIRST_HOUR, false];
    return steps.map(step => {
      at += step.hoursLater * HOUR_MS;
      isIn = step.repeats ? isIn : !isIn;
      return { ...step, at, type: isIn ? 'in' : 'out' };
    });
  });

async function expectEntriesToFollowTheRules(person) {
  const query = { limit: '200' };
  const punches = (await person.call(routes.listPunches, { query })).items;
  const expected = settleEntries(
    punches.map(({ id, type, siteId, countedTime, queued, insideFence }) =>
      newEntry(siteId, [
        {
          id,
          type,
          at: Date.parse(countedTime),
          origin: queued ? 'queued' : 'live',
          deviceId: null,
          position: null,
          flags: insideFence ? [] : ['outside_fence'],
        },
      ]),
    ),
    { now: server.clock.now(), graceMs: 0, locks: [] },
  );
  const { items } = await person.call(routes.listTimeEntries, { query });
  expect(
    items
      .reverse()
      .map(({ id, end, seconds, running }) => [
        id,
        end && Date.parse(end),
        seconds > 0,
        running,
      ]),
  ).toEqual(
    expected.map(({ id, out, standing, running }) => [
      id,
      out?.at ?? null,
      standing === 'counted',
      running,
    ]),
  );
}

function send(person, { type, site, at, outside }, queued) {
  const details = { queued, lat: outside ? 41.9 : 41.88 };
  return person.attempt(routes.createPunch, {
    body: punchBody(type, sites[site], at, details),
  });
}

test('queued punches, in any order', () =>
  fc.assert(
    fc.asyncProperty(
      history.chain(all => fc.shuffledSubarray(all, { minLength: all.length })),
      async punches => {
        server.clock.set(chicago('03-01 00:00'));
        const person = await company.addPerson('staff');
        for (const punch of punches) {
          expect((await send(person, punch, true)).status).toBe(201);
        }
        await expectEntriesToFollowTheRules(person);
      },
    ),
    replayable,
  ));

test('live and queued punches, as they are made', () =>
  fc.assert(
    fc.asyncProperty(history, async punches => {
      const person = await company.addPerson('staff');
      for (const punch of punches) {
        server.clock.set(punch.at);
        expect((await send(person, punch, punch.queued)).status).toBeLessThan(
          500,
        );
      }
      await expectEntriesToFollowTheRules(person);
    }),
    replayable,
  ));

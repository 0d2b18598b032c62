import fc from 'fast-check';
import { timeReviewRoutes as routes } from '../../../core/contract/time-review.contract';
import { HOUR_MS, toIso } from '../../../core/rules/durations';
import { chicago } from '../../testing/test-time';
import {
  admin,
  days,
  hoursIn,
  lock,
  newCompanyOnFirstOfMarch,
  reason,
  reopen,
  server,
  setRules,
  site,
  staff,
  startServer,
} from './testing/payroll-office';

beforeAll(startServer);
afterAll(() => server.close());

// They cut across weeks, so that late time in one changes the overtime of the next.
const periods = [
  days('02-01', '02-03'),
  days('02-04', '02-09'),
  days('02-10', '02-14'),
];

const step = fc.record({
  kind: fc.constantFrom(
    'add',
    'add',
    'add',
    'move',
    'move',
    'void',
    'lock',
    'lock',
    'reopen',
  ),
  which: fc.nat(30),
  hour: fc.nat(10 * 24),
  hours: fc.integer({ min: 1, max: 15 }),
});

function change({ kind, which, hour, hours }, entries) {
  const entry = entries[which % entries.length];
  const body = { reason, approve: true, asAdjustment: true };
  if (kind === 'add' || !entry) {
    const start = chicago('02-01 00:00') + hour * HOUR_MS;
    const ends = { start: toIso(start), end: toIso(start + hours * HOUR_MS) };
    return admin.attempt(routes.addTimeEntry, {
      body: { ...body, ...ends, userId: staff.id, siteId: site.id },
    });
  }
  const params = { id: entry.id };
  if (kind === 'void') {
    return admin.attempt(routes.voidTimeEntry, { params, body: { reason } });
  }
  const side = hour % 2 ? 'start' : 'end';
  const moved = toIso(Date.parse(entry[side]) + (hours - 8) * HOUR_MS);
  return admin.attempt(routes.correctTimeEntry, {
    params,
    body: { ...body, [side]: moved },
  });
}

test.each(['weekly40', 'california'] as const)(
  'under %s, any run of changes, locks and reopenings pays what the time is worth and moves no locked total',
  async overtimeRule => {
    const everything = days('01-25', '02-28');
    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 30, maxLength: 30 }),
        async steps => {
          await newCompanyOnFirstOfMarch();
          await setRules({ overtimeRule });
          const entries = [];
          const locked = new Map();
          for (const each of steps) {
            const period = periods[each.which % periods.length];
            if (each.kind === 'lock') {
              const { status, body } = await lock(period);
              if (status === 201) {
                locked.set(period, {
                  id: body.id,
                  hours: await hoursIn(period),
                });
              }
            } else if (each.kind === 'reopen') {
              if (
                locked.has(period) &&
                (await reopen(locked.get(period).id)).status === 200
              ) {
                locked.delete(period);
              }
            } else {
              const { status, body } = await change(each, entries);
              expect([200, 201, 422]).toContain(status);
              if (status === 201) {
                entries.push(body);
              }
            }
          }

          const paid = await hoursIn(everything);
          for (const period of periods
            .filter(each => locked.has(each))
            .reverse()) {
            expect(await hoursIn(period)).toEqual(locked.get(period).hours);
            expect((await reopen(locked.get(period).id)).status).toBe(200);
          }
          expect(paid).toEqual(await hoursIn(everything));
        },
      ),
      { seed: 4, numRuns: 5 },
    );
  },
);

import fc from 'fast-check';
import { addDays } from '../dates';
import { secondsIn } from '../entries/entry';
import { splitOvertime, sumHours, totalSeconds } from './overtime';
import { payDays, spanOfDays, workedDays } from './pay-calendar';

const MONDAY = '2027-02-01';
const replayable = { seed: 20270106, numRuns: 200 };
const chicago = { timezone: 'America/Chicago', dayStartsAt: '00:00' };

const fromMonday = seconds =>
  seconds.map((each, n) => ({ date: addDays(MONDAY, n), seconds: each }));

test.each([
  ['none', [12, 12, 12, 12, 12], [60, 0, 0]],
  ['weekly40', [10, 10, 10, 0, 0, 0, 0, 10, 10, 10, 10, 10], [70, 10, 0]],
  ['california', [10, 8, 13, 8, 8], [40, 6, 1]],
  ['california', [8, 8, 8, 8, 8, 10], [40, 10, 0]],
  ['california', [4, 4, 4, 4, 4, 4, 10], [24, 8, 2]],
  ['california', [4, 4, 4, 0, 4, 4, 10], [28, 2, 0]],
])('%s splits %j into %j', (overtimeRule, hours, expected) => {
  const days = splitOvertime(fromMonday(hours.map(each => each * 3600)), {
    overtimeRule,
    weekStartsOn: 1,
  });
  expect(Object.values(sumHours(days)).map(each => each / 3600)).toEqual(
    expected,
  );
});

test('overtime falls on the last hours of the week', () => {
  const days = splitOvertime(fromMonday(Array(5).fill(11 * 3600)), {
    overtimeRule: 'weekly40',
    weekStartsOn: 1,
  });
  expect(days.map(day => day.overtimeSeconds / 3600)).toEqual([0, 0, 0, 4, 11]);
});

test('regular, overtime and double time add up to the time worked', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(25 * 3600), { maxLength: 21, size: 'max' }),
      fc.constantFrom('none', 'weekly40', 'california'),
      fc.integer({ min: 1, max: 7 }),
      (seconds, overtimeRule, weekStartsOn) => {
        const days = splitOvertime(fromMonday(seconds), {
          overtimeRule,
          weekStartsOn,
        });
        expect(days.map(totalSeconds)).toEqual(seconds);
        expect(days.filter(day => day.regularSeconds < 0)).toEqual([]);
      },
    ),
    replayable,
  );
});

test('after any change of settings, each second is in one day and a lock keeps its bounds', () => {
  const locked = { from: '2027-03-08', to: '2027-03-14' };
  const bounds = spanOfDays(payDays(locked, chicago, []));
  const lock = { id: 'lock', ...locked, ...bounds, ...chicago };
  fc.assert(
    fc.property(
      fc.constantFrom(
        'America/Chicago',
        'Pacific/Kiritimati',
        'Pacific/Pago_Pago',
      ),
      fc.constantFrom('00:00', '02:30', '12:00', '23:59'),
      fc.integer({ min: bounds.start - 2e8, max: bounds.end + 2e8 }),
      fc.nat(1.7e8),
      (timezone, dayStartsAt, start, length) => {
        const days = payDays(
          { from: '2027-03-01', to: '2027-03-24' },
          { timezone, dayStartsAt },
          [lock],
        );
        expect(spanOfDays(days.filter(day => day.lock))).toEqual(bounds);
        const stint = { start, end: start + length, breaks: [] };
        expect(
          workedDays([stint], days).reduce((sum, day) => sum + day.seconds, 0),
        ).toBe(secondsIn(stint));
      },
    ),
    replayable,
  );
});

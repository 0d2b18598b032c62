import fc from 'fast-check';
import { addDays } from './dates';
import { HOUR_MS } from './durations';
import { datesOn, spanOn, wallHoursOf } from './shift-repeat';
import { instantAt, wallTimeOf } from './workdays';

const CLOCK_CHANGES = {
  'America/Chicago': ['2027-03-14', '2027-11-07'],
  'America/Santiago': ['2027-04-04', '2027-09-05'],
  'Australia/Lord_Howe': ['2027-04-04', '2027-10-03'],
};

const nearAClockChange = fc
  .record({
    zone: fc.constantFrom(...Object.entries(CLOCK_CHANGES)),
    change: fc.nat(1),
    daysOff: fc.integer({ min: -3, max: 3 }),
    quarter: fc.nat(95),
    quarters: fc.integer({ min: 1, max: 64 }),
  })
  .map(({ zone: [timezone, changes], change, daysOff, quarter, quarters }) => ({
    date: addDays(changes[change]!, daysOff),
    isOrdinary: Math.abs(daysOff) > 2,
    hours: {
      timezone,
      startTime: new Date(quarter * 900_000).toISOString().slice(11, 16),
      wallMinutes: quarters * 15,
    },
  }));

test('an occurrence is always a valid shift, and on ordinary days has exactly its hours', () => {
  fc.assert(
    fc.property(nearAClockChange, ({ date, hours, isOrdinary }) => {
      const span = spanOn(date, hours);
      expect(span.start).toBe(instantAt(date, hours.startTime, hours.timezone));
      expect(span.end).toBeGreaterThan(span.start);
      expect(span.end - span.start).toBeLessThanOrEqual(16 * HOUR_MS);
      if (isOrdinary) {
        expect(wallHoursOf(span, hours.timezone)).toEqual(hours);
      }
    }),
    { seed: 314, numRuns: 1000 },
  );
});

test.each([
  ['2027-03-13', 7],
  ['2027-11-06', 9],
])(
  'a night from 22:00 on %s still ends at 06:00, after %i hours',
  (date, length) => {
    const hours = {
      timezone: 'America/Chicago',
      startTime: '22:00',
      wallMinutes: 480,
    };
    const span = spanOn(date, hours);
    expect(wallTimeOf(span.end, hours.timezone).time).toBe('06:00');
    expect(span.end - span.start).toBe(length * HOUR_MS);
    expect(wallHoursOf(span, hours.timezone)).toEqual(hours);
  },
);

test('both ends of a range of dates count', () => {
  expect(datesOn([1, 7], '2027-02-08', '2027-02-14')).toEqual([
    '2027-02-08',
    '2027-02-14',
  ]);
});

import fc from 'fast-check';
import { HOUR_MS } from './durations';
import { morningAfter } from './service-logs';
import { wallTimeOf } from './workdays';

test('the morning after is the next 7 o’clock, across clock changes', () => {
  fc.assert(
    fc.property(
      fc.integer({
        min: Date.parse('2027-03-12'),
        max: Date.parse('2027-03-16'),
      }),
      fc.constantFrom('America/Chicago', 'Asia/Kolkata', 'Pacific/Auckland'),
      (endedAt, zone) => {
        const morning = morningAfter(endedAt, zone);
        expect(wallTimeOf(morning, zone).time).toBe('07:00');
        expect(morning).toBeGreaterThan(endedAt);
        expect(morning - endedAt).toBeLessThanOrEqual(24 * HOUR_MS);
      },
    ),
    { seed: 5, numRuns: 200 },
  );
});

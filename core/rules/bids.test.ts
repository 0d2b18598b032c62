import fc from 'fast-check';
import { leadingBid, monthlyPriceOf } from './bids';

test('1,000 sq ft five times a week at 0.05 is 1,082.50 a month', () => {
  expect(monthlyPriceOf([{ sqft: 1000, freqPerWeek: 5 }], '0.05')).toBe(
    '1082.50',
  );
});

test('half a cent rounds up, once, after the areas are summed', () => {
  const closet = { sqft: 10, freqPerWeek: 1 };
  // 2.165 alone, and 4.33 for two where rounding each would give 4.34.
  expect(monthlyPriceOf([closet], '0.05')).toBe('2.17');
  expect(monthlyPriceOf([closet, closet], '0.05')).toBe('4.33');
});

test('the price equals the same sum in whole numbers', () => {
  const area = fc.record({
    sqft: fc.integer({ min: 1, max: 5_000_000 }),
    hundredths: fc.integer({ min: 1, max: 2_100 }),
  });
  fc.assert(
    fc.property(
      fc.array(area, { minLength: 1, maxLength: 20 }),
      fc.integer({ min: 1, max: 50_000 }),
      (areas, tenThousandths) => {
        const exact =
          areas.reduce((sum, a) => sum + BigInt(a.sqft * a.hundredths), 0n) *
          433n *
          BigInt(tenThousandths);
        const price = monthlyPriceOf(
          areas.map(a => ({ sqft: a.sqft, freqPerWeek: a.hundredths / 100 })),
          (tenThousandths / 10_000).toFixed(4),
        );
        expect(BigInt(price.replace('.', ''))).toBe(
          (exact + 500_000n) / 1_000_000n,
        );
      },
    ),
    { seed: 433 },
  );
});

test('a won bid stands for its prospect, and a lost one only when no other is left', () => {
  const of = (...statuses) =>
    leadingBid(statuses.map(status => ({ status })))?.status;
  expect(of('draft', 'won', 'sent')).toBe('won');
  expect(of('lost', 'draft')).toBe('draft');
  expect(of('lost')).toBe('lost');
  expect(of()).toBeUndefined();
});

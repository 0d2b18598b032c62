import fc from 'fast-check';
import { runOutcomes } from '../../contract/checklists.contract';
import { standingTick } from './progress';
import { areaCodeFrom, areaOfCode, hashOfCode } from './scans';

const seeded = { seed: 5, numRuns: 200 };

test('the tick that stands does not depend on the order of arrival', () => {
  const tick = fc.record({
    id: fc.uuid(),
    outcome: fc.constantFrom(...runOutcomes),
    doneAt: fc.nat(3).map(ms => new Date(ms).toISOString()),
  });
  const twoOrders = fc
    .uniqueArray(tick, { selector: ({ id }) => id })
    .chain(ticks =>
      fc.tuple(
        fc.constant(ticks),
        fc.shuffledSubarray(ticks, { minLength: ticks.length }),
      ),
    );
  fc.assert(
    fc.property(
      twoOrders,
      ([one, other]) => standingTick(one) === standingTick(other),
    ),
    seeded,
  );
});

test('a hash matches its own code and no other text, not even itself', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ minLength: 16, maxLength: 16 }),
      fc.string({ unit: 'binary' }),
      (bytes, other) => {
        const code = areaCodeFrom(bytes);
        const area = { codeHash: hashOfCode(code) ?? '' };
        expect(
          [`${code}\n`, other, area.codeHash].map(text =>
            areaOfCode(text, [area]),
          ),
        ).toEqual([area, undefined, undefined]);
      },
    ),
    seeded,
  );
});

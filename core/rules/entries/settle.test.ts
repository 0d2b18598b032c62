import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS, overlaps } from '../durations';
import { countedSeconds, extentOf, marksOf, newEntry } from './entry';
import { orderBrokenBy } from './punch-order';
import { timeOfPunch } from './punch-time';
import { settleEntries } from './settle';

const replayable = { seed: 20270106, numRuns: 400 };
const setting = { now: 200 * HOUR_MS, graceMs: 10 * MINUTE_MS, locks: [] };
const originOf = {
  L: 'live',
  Q: 'queued',
  H: 'queued',
  C: 'claim',
  M: 'manager',
};
const flagsOf = { H: ['outside_fence'], C: ['claim'] };

/** `Q>18` is a queued "in" at hour 18 and `L<22b` a live "out" at site b. H is held, C claimed, M manual. */
function punch(text, id = text) {
  const [, kind, arrow, hour, siteId] = /^(\w)([<>])([\d.]+)(\w?)$/.exec(text);
  return newEntry(siteId || 'a', [
    {
      id,
      type: arrow === '>' ? 'in' : 'out',
      at: hour * HOUR_MS,
      origin: originOf[kind],
      deviceId: null,
      position: null,
      flags: flagsOf[kind] ?? [],
    },
  ]);
}

function arrive(punches, rules = setting, entries = []) {
  return punches.reduce(
    (known, next) => settleEntries([...known, next], rules),
    entries,
  );
}

const night = (text, rules?, entries?) =>
  arrive(
    text.split(' ').map(each => punch(each)),
    rules,
    entries,
  );

const at = hour => ({ ...setting, now: hour * HOUR_MS });

function describeEntries(entries) {
  const hour = mark => (mark ? mark.at / HOUR_MS : '');
  return entries
    .map(entry => `${hour(entry.in)}-${hour(entry.out)} ${entry.standing}`)
    .join(', ');
}

test.each([
  ['L>18 L<22', '18-22 counted'],
  ['Q>18 Q<20 Q>20 Q<22', '18-20 counted, 20-22 counted'],
  ['L>18 Q<20 Q>21 L<22', '18-20 counted, 21-22 counted'],
  ['L>18 Q>19 Q<20 L<22', '18-22 counted, 19-20 held'],
  ['Q>18 Q>19 Q<20 Q<22', '18-22 counted, 19-20 held'],
  ['L>18 Q>21 L<22 Q<23', '18-22 counted, 21-23 held'],
  ['Q>17 L>18 Q<19 L<22', '17-19 held, 18-22 counted'],
  ['Q>17 L>18 L<22 Q<23', '17-23 held, 18-22 counted'],
  ['Q>18 Q>19 Q<22', '18-22 counted, 19- held'],
  ['Q>18 Q<20 Q<22', '18-20 counted, -22 held'],
  ['L>18 Q<20 L<22', '18-22 counted, -20 held'],
  ['H>18 Q<22', '18-22 held'],
  ['Q>18 H<20 Q<22', '18-22 counted, -20 held'],
  ['Q>18 H<22 Q>30 Q<33', '18-22 held, 30-33 counted'],
  ['Q>18 Q>42 Q<46', '18- held, 42-46 counted'],
  ['Q>18 Q>32 Q<36', '18- held, 32-36 counted'],
  ['L>18 L<34', '18-34 counted'],
  ['L>18 L<42', '18-42 held'],
  ['L>18 Q<90', '18- held, -90 held'],
  ['Q>18 Q<22b', '18- held, -22 held'],
  ['Q>18 Q>20b Q<22b Q>23 Q<25', '18- held, 20-22 counted, 23-25 counted'],
  ['L>18 C<22 L>23 L<25', '18-22 held, 23-25 counted'],
])('%s gives %s', (punches, entries) => {
  expect(describeEntries(night(punches))).toBe(entries);
});

test('an "in" is open for 16 hours, and then flagged with no end invented', () => {
  const [open] = night('L>18', at(33.99));
  expect(open).toMatchObject({ status: 'open', running: true });
  expect(settleEntries([open], at(34))).toMatchObject([
    {
      status: 'needs_review',
      running: false,
      out: null,
      flags: ['over_16h', 'missing_out', 'unscheduled'],
    },
  ]);
});

test('a break raises neither an early out nor a late in', () => {
  const shift = { id: 's', start: 18 * HOUR_MS, end: 22 * HOUR_MS };
  const flags = text =>
    arrive(text.split(' ').map(each => ({ ...punch(each), shift }))).map(
      entry => entry.flags,
    );
  expect(flags('L>18.1 L<20 L>20.5 L<21.9')).toEqual([[], []]);
  expect(flags('L>18.5 L<20 L>20.5 L<21')).toEqual([
    ['late_in'],
    ['early_out'],
  ]);
});

test.each([
  ['L>18', 'L<22', undefined],
  ['L>18', 'L>19', 'already_clocked_in'],
  ['C>18', 'L>19', 'already_clocked_in'],
  ['L>18', 'L>42', undefined],
  ['L>18', 'L<42', undefined],
  ['L>18', 'L<22b', 'clocked_in_elsewhere'],
  ['L>18', 'L<17.9', 'punch_out_of_order'],
  ['L>18 L<22', 'L>22', undefined],
  ['L>18 L<22', 'L>21.9', 'punch_out_of_order'],
  ['L>18 Q<22', 'L<23', 'not_clocked_in'],
  ['L>18 Q>19 L<22', 'L<23', 'not_clocked_in'],
  ['H>18', 'L>19', undefined],
  ['H>18', 'L<19', undefined],
  ['L>18 H<20', 'L>21', undefined],
  ['L>18 H<20', 'L<21', undefined],
])('after %s, the live punch %s is refused as %s', (earlier, live, code) => {
  const added = punch(live, 'live');
  const [mark] = marksOf(added);
  const rules = { ...setting, now: mark.at };
  const before = night(earlier, rules);
  const after = arrive([added], rules, before);
  expect(orderBrokenBy(mark, { before, after, locks: [] })).toBe(code);
});

test.each([
  [-600, null, false, -600, []],
  [-601, null, false, 0, ['clock_wrong']],
  [601, null, false, 0, ['clock_wrong']],
  [-601, 0, true, -601, ['late_sync']],
  [-7200, null, true, -7200, ['late_sync']],
  [0, 3600, true, -3600, ['clock_wrong']],
  [7200, 0, true, 7200, ['future', 'clock_wrong']],
])(
  'made at %d s and sent at %s s (queued: %s) counts at %d s with %j',
  (made, sent, queued, counted, flags) => {
    expect(
      timeOfPunch({
        deviceTime: made * 1000,
        sentAt: sent === null ? null : sent * 1000,
        serverTime: 0,
        queued,
      }),
    ).toEqual({ at: counted * 1000, flags });
  },
);

describe('whatever the punches', () => {
  const punchesOf = (kinds, prefix) =>
    fc
      .array(
        fc.tuple(
          fc.constantFrom(...kinds),
          fc.constantFrom('>', '<'),
          fc.nat(60),
          fc.constantFrom('a', 'a', 'b'),
        ),
        { maxLength: 14 },
      )
      .map(all => all.map((parts, n) => punch(parts.join(''), prefix + n)));
  const anyPunches = punchesOf('LQQQHC', 'p');
  const counted = entries => entries.filter(entry => countedSeconds(entry) > 0);

  test('any order of arrival gives the same entries', () => {
    const twoOrders = anyPunches.chain(all =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: all.length }),
      ),
    );
    fc.assert(
      fc.property(twoOrders, fc.nat(80), ([one, other], hour) => {
        expect(arrive(other, at(hour))).toEqual(arrive(one, at(hour)));
      }),
      replayable,
    );
  });

  test('each is in one entry, which runs forward, and no minute counts twice', () => {
    fc.assert(
      fc.property(anyPunches, fc.nat(80), (punches, hour) => {
        const entries = arrive(punches, at(hour));
        const ids = all =>
          all
            .flatMap(marksOf)
            .map(mark => mark.id)
            .sort();
        expect(ids(entries)).toEqual(ids(punches));
        expect(entries.filter(entry => entry.running).length).toBeLessThan(2);
        for (const entry of entries.filter(each => each.in && each.out)) {
          expect(entry.out.at).toBeGreaterThan(entry.in.at);
        }
        for (const entry of counted(entries)) {
          expect(
            counted(entries).filter(other =>
              overlaps(extentOf(entry), extentOf(other)),
            ),
          ).toEqual([entry]);
        }
      }),
      replayable,
    );
  });

  test('late ones never alter an approved entry', () => {
    fc.assert(
      fc.property(anyPunches, punchesOf('LQHC', 'late'), (early, late) => {
        const approved = settleEntries(
          counted(arrive(early)).map(each => ({
            ...each,
            decision: 'approved',
          })),
          setting,
        );
        expect(
          arrive(late, setting, approved).filter(entry => entry.decision),
        ).toEqual(approved);
      }),
      replayable,
    );
  });

  test('held ones spoil no entry that counts', () => {
    const clean = 'Q>2 Q<8 L>8b L<12b Q>20 L<30 L>44 Q<50';
    fc.assert(
      fc.property(punchesOf('H', 'held'), held => {
        expect(
          describeEntries(counted(arrive(held, setting, night(clean)))),
        ).toBe(describeEntries(night(clean)));
      }),
      replayable,
    );
  });
});

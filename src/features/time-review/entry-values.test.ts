import fc from 'fast-check';
import { MINUTE_MS, toIso } from '../../../core/rules/durations';
import {
  breaksOf,
  changesIn,
  dateAfter,
  dateBefore,
  paidSecondsOf,
  typedEntryOf,
} from './entry-values';

const zone = 'America/Chicago';
const typed = (start, end, breaks) => ({ siteId: null, start, end, breaks });

test('a break keeps its instants through the form, on either side of midnight', () => {
  const february = Date.parse('2027-02-01T00:00:00Z');
  const minutes = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(
      minutes(40_000),
      minutes(600),
      minutes(120),
      (from, wait, rest) => {
        const at = (later: number) =>
          toIso(february + (from + later) * MINUTE_MS);
        const breaks = [{ start: at(wait), end: at(wait + rest) }];
        const values = typedEntryOf(
          { start: at(0), end: at(720), breaks } as never,
          zone,
        );
        expect(breaksOf(values, zone)).toEqual(breaks);
        expect(paidSecondsOf(values, zone)).toBe((720 - rest) * 60);
      },
    ),
    { seed: 4 },
  );
});

test('a break from the minute of the clock-in starts with it, not a day later', () => {
  const start = '2027-02-02T00:00:40.000Z';
  expect(
    breaksOf(typed(start, '', [{ start: '18:00', end: '18:30' }]), zone),
  ).toEqual([{ start, end: '2027-02-02T00:30:00.000Z' }]);
});

test('paid time is elapsed time on the night that the clocks go forward', () => {
  const night = typed('2027-03-14T04:00:00.000Z', '2027-03-14T11:00:00.000Z', [
    { start: '01:45', end: '03:15' },
  ]);
  expect(paidSecondsOf(night, zone)).toBe(6.5 * 3600);
});

test.each([
  ['00:45', '01:15'],
  ['01:15', '01:45'],
  ['01:45', '01:15'],
  ['01:30', '02:00'],
])(
  'on the night that the clocks go back, a break from %s to %s takes half an hour',
  (start, end) => {
    const night = typed(
      '2027-11-07T03:00:00.000Z',
      '2027-11-07T12:00:00.000Z',
      [{ start, end }],
    );
    expect(paidSecondsOf(night, zone)).toBe(8.5 * 3600);
  },
);

test('a time typed without its date falls within a day of the other end', () => {
  const evening = '2027-02-02T00:00:00.000Z';
  expect([
    dateAfter(evening, '22:00', zone),
    dateAfter(evening, '02:00', zone),
    dateBefore(evening, '14:00', zone),
    dateBefore(evening, '22:00', zone),
  ]).toEqual(['2027-02-01', '2027-02-02', '2027-02-01', '2027-01-31']);
});

test('half a break is refused, not dropped', () => {
  const values = typed('2027-02-02T00:00:00.000Z', '', [
    { start: '20:00', end: '' },
  ]);
  expect(() => breaksOf(values, zone)).toThrow(
    expect.objectContaining({ code: 'required' }),
  );
});

test('only what was changed is sent', () => {
  const opened = typed('2027-02-02T00:00:40.000Z', '', []);
  const end = '2027-02-02T04:00:00.000Z';
  expect(changesIn({ ...opened, end, breaks: [] }, opened)).toEqual({ end });
});

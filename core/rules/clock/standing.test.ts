import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../durations';
import { applyMove, moveOfClaim } from './moves';
import { snapshotOf } from './snapshot';
import { standingOf } from './standing';
import { at, iso, moveAt, shiftOf, snapshotWith } from './testing/examples';

const nights = snapshotWith({
  shifts: [
    shiftOf('monday', '08 22:00', '09 06:00'),
    shiftOf('tuesday', '09 14:00', '09 18:00'),
  ],
});
const facts = { id: 'claim', siteName: 'tower' };

test("at 01:00 Today shows Monday's shift, clocked in or not", () => {
  const working = standingOf(
    nights,
    [moveAt('in', '08 22:05')],
    at('09 01:00'),
  );
  expect(working.open).toMatchObject({ shiftId: 'monday' });
  expect(working.shift).toMatchObject({ id: 'monday', status: 'in_progress' });
  expect(standingOf(nights, [], at('09 01:00')).shift).toMatchObject({
    id: 'monday',
    status: 'missed',
  });
});

test('a shift stays on show past its end until the clock-out, then the next one does', () => {
  const moves = [moveAt('in', '08 22:05'), moveAt('out', '09 06:10')];
  expect(standingOf(nights, moves.slice(0, 1), at('09 06:09')).shift.id).toBe(
    'monday',
  );
  expect(standingOf(nights, moves, at('09 06:10'))).toMatchObject({
    open: null,
    shift: { id: 'tuesday' },
    last: { start: iso('08 22:05'), end: iso('09 06:10') },
  });
});

test('clocking back in after a break reopens the shift', () => {
  const moves = [moveAt('in', '08 22:00'), moveAt('out', '09 01:00')];
  expect(standingOf(nights, moves, at('09 01:10')).shift).toMatchObject({
    id: 'monday',
    status: 'done',
  });
  expect(
    standingOf(nights, [...moves, moveAt('in', '09 01:30')], at('09 01:30'))
      .shift,
  ).toMatchObject({ id: 'monday', status: 'in_progress' });
});

test('an "in" left open for over 16 hours is forgotten, and the next day can start', () => {
  const monday = [moveAt('in', '08 18:00')];
  const blank = snapshotWith({});
  expect(standingOf(blank, monday, at('09 10:00')).forgotten).toBeNull();
  expect(standingOf(blank, monday, at('09 10:01'))).toMatchObject({
    open: null,
    forgotten: { id: 'in 08 18:00', end: null },
  });
  expect(
    standingOf(blank, [...monday, moveAt('in', '09 18:00')], at('09 18:00')),
  ).toMatchObject({
    open: { id: 'in 09 18:00' },
    forgotten: { id: 'in 08 18:00' },
  });
});

test('a clock-out is in doubt two hours after the shift, or ten after an unscheduled start', () => {
  const overstays = (start, now) =>
    standingOf(nights, [moveAt('in', start)], at(now)).overstays;
  expect([
    overstays('08 22:00', '09 08:00'),
    overstays('08 22:00', '09 08:01'),
  ]).toEqual([false, true]);
  expect([
    overstays('08 09:00', '08 19:00'),
    overstays('08 09:00', '08 19:01'),
  ]).toEqual([false, true]);
});

test('"I forgot to clock out" closes its entry, and invents no end', () => {
  const claim = moveOfClaim(
    { kind: 'forgot_out', entryId: 'in 08 22:00' },
    facts,
  );
  for (const now of ['09 07:00', '09 20:00']) {
    expect(
      standingOf(nights, [moveAt('in', '08 22:00'), claim], at(now)),
    ).toMatchObject({ open: null, forgotten: null, last: null });
  }
});

test('a claimed "in" opens the shift at once, held; claims about the past move nothing', () => {
  const times = { siteId: 'tower', start: iso('08 22:00') };
  const claim = moveOfClaim({ kind: 'no_location', ...times }, facts);
  expect(standingOf(nights, [claim], at('08 22:00')).open).toMatchObject({
    id: 'claim',
    shiftId: 'monday',
    held: true,
  });
  expect(moveOfClaim({ kind: 'not_punched', ...times }, facts)).toBeNull();
  expect(moveOfClaim({ kind: 'dispute', ...times }, facts)).toBeNull();
});

test("a phone whose clock is wrong shows the server's time, and one that slept does not shift", () => {
  const state = { ...nights, serverTime: iso('08 22:00') };
  const askedAt = at('08 19:00');
  const slow = snapshotOf(state, { askedAt, answeredAt: askedAt });
  expect(
    standingOf(slow, [moveAt('in', '08 19:05')], at('08 19:05')).open,
  ).toMatchObject({
    start: iso('08 22:05'),
    shiftId: 'monday',
  });
  const slept = { askedAt: at('08 22:00'), answeredAt: at('08 23:00') };
  expect(snapshotOf(state, slept).correctionMs).toBe(0);
});

test('the standing is the same however much has been sent, also when a reply was lost', () => {
  const gaps = fc.array(fc.integer({ min: MINUTE_MS, max: 15 * HOUR_MS }), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(gaps, fc.nat(), fc.boolean(), (waits, cut, isReplyLost) => {
      let now = at('08 20:00');
      const moves = waits.map((wait, n) => ({
        ...moveAt(n % 2 ? 'out' : 'in', '08 20:00'),
        id: String(n),
        at: (now += wait),
      }));
      const sent = 1 + (cut % moves.length);
      const server = moves.slice(0, sent).reduce(applyMove, nights);
      const waiting = moves.slice(isReplyLost ? sent - 1 : sent);
      const standing = standingOf(server, waiting, now);
      expect(standing).toEqual(standingOf(nights, moves, now));
      expect(standing.open !== null).toBe(moves.length % 2 === 1);
    }),
    { seed: 2027, numRuns: 300 },
  );
});

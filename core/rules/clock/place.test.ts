import { placeOfPunch } from './place';
import { standingOf } from './standing';
import {
  at,
  moveAt,
  north,
  shiftOf,
  siteAt,
  snapshotWith,
} from './testing/examples';

const fences = [
  siteAt('tower', 0),
  siteAt('annex', 200),
  siteAt('clinic', 5_000),
];
const evening = snapshotWith({
  shifts: [shiftOf('evening', '08 18:00', '08 22:00')],
});

function placeAt(time, reading, moves = []) {
  const place = placeOfPunch(
    standingOf(evening, moves, at(time)),
    fences,
    reading,
  );
  return [place.site.id, place.inside, place.alternatives.map(({ id }) => id)];
}

test.each([
  [169, 20, true],
  [171, 20, false],
  [199, 100, true],
  [201, 100, false],
  [40, 101, false],
])('%i m away with accuracy %i is inside: %s', (metres, accuracyM, inside) => {
  expect(placeAt('08 18:00', north(-metres, accuracyM))).toEqual([
    'tower',
    inside,
    [],
  ]);
});

test('a due shift wins over a nearer site whose fence overlaps its own', () => {
  expect(placeAt('08 18:00', north(140))).toEqual(['tower', true, []]);
});

test('at another site during a shift, that site is offered and not assumed', () => {
  expect(placeAt('08 18:00', north(5_000))).toEqual([
    'tower',
    false,
    ['clinic'],
  ]);
});

test('with no shift due, the sites that hold the position are the choice, nearest first', () => {
  expect(placeAt('08 09:00', north(5_000))).toEqual(['clinic', true, []]);
  expect(placeAt('08 09:00', north(140))).toEqual(['annex', true, ['tower']]);
});

test('outside every fence, the distance is to the next shift, or else to the nearest site', () => {
  expect(placeAt('08 09:00', north(4_000))).toEqual(['tower', false, []]);
  expect(placeAt('08 23:00', north(4_000))).toEqual(['clinic', false, []]);
});

test('an "out" belongs only at the site of its "in"', () => {
  expect(
    placeAt('08 19:00', north(0), [moveAt('in', '08 18:00', 'clinic')]),
  ).toEqual(['clinic', false, []]);
});

test('a phone that knows no site has no place', () => {
  const standing = standingOf(snapshotWith({ sites: [] }), [], 0);
  expect(placeOfPunch(standing, [], north(0))).toBeNull();
});

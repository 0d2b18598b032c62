import { checkFence, distanceBetween, qualityOfFix } from './geofence';

const fence = { lat: 41.88, lng: -87.63, radiusM: 150 };

test.each([
  [41.88036, 10, 'inside', 40],
  [41.88152, 20, 'inside', 169],
  [41.881538, 20, 'outside', 171],
  [41.88179, 100, 'inside', 199],
  [41.881808, 100, 'outside', 201],
  [41.888094, 10, 'outside', 900],
  [41.88, 101, 'weak', 0],
])('latitude %d at accuracy %d is %s', (lat, accuracyM, verdict, distanceM) => {
  expect(checkFence(fence, { lat, lng: fence.lng, accuracyM })).toEqual({
    verdict,
    distanceM,
  });
});

test('distance holds across the date line and between opposite points', () => {
  expect(
    distanceBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }),
  ).toBeCloseTo(111.19, 1);
  expect(
    distanceBetween({ lat: 41.88, lng: -87.63 }, { lat: -41.88, lng: 92.37 }),
  ).toBeCloseTo(Math.PI * 6_371_000, -1);
});

test.each([
  [100, 29_999, 'usable'],
  [10, 30_000, 'stale'],
  [10, 3 * 3_600_000, 'stale'],
  [101, 0, 'weak'],
  [2_000, 0, 'approximate'],
])('accuracy %d, %d ms old, is %s', (accuracyM, age, quality) => {
  expect(qualityOfFix({ accuracyM, takenAt: 0 }, age)).toBe(quality);
});

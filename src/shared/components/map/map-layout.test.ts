import fc from 'fast-check';
import { checkFence } from '../../../../core/rules/geofence';
import { projectionOf } from './map-layout';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const size = { width: 358, height: 200 };

test('a position is drawn in view, at its true distance from the pin', () => {
  const site = fc.record({
    id: fc.constant('site'),
    lat: between(-70, 70),
    lng: fc.oneof(between(-180, 180), fc.constant(180)),
    radiusM: fc.integer({ min: 50, max: 500 }),
  });
  const step = between(-0.02, 0.02);
  fc.assert(
    fc.property(site, step, step, (fence, north, east) => {
      const me = {
        id: 'me',
        lat: fence.lat + north,
        lng: ((fence.lng + east + 540) % 360) - 180,
        accuracyM: 0,
      };
      const { pointOf, pointsPerMetre } = projectionOf([fence], [me], size);
      const [pin, dot] = [pointOf(fence), pointOf(me)];
      const drawnM = Math.hypot(pin.x - dot.x, pin.y - dot.y) / pointsPerMetre;
      expect(Math.abs(drawnM - checkFence(fence, me).distanceM)).toBeLessThan(
        2,
      );
      for (const { x, y } of [pin, dot]) {
        expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(
          0,
        );
      }
    }),
    { seed: 1 },
  );
});

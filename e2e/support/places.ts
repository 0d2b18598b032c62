import type { Position } from './browser-device';

const METRES_PER_DEGREE = (6_371_000 * Math.PI) / 180;

/** Due north of the test company's site. */
export function metresFromSite(metres: number, accuracyM?: number): Position {
  return { lat: 41.88 + metres / METRES_PER_DEGREE, lng: -87.63, accuracyM };
}

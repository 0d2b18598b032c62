import { SECOND_MS } from './durations';

const EARTH_RADIUS_M = 6_371_000;
const LARGEST_ALLOWANCE_M = 50;
/** Phones that share only an approximate location report a kilometre or more. */
const APPROXIMATE_FROM_M = 1_000;

export const WEAKEST_ACCURACY_M = 100;
const OLDEST_FIX_MS = 30 * SECOND_MS;

export interface Position {
  lat: number;
  lng: number;
}

export interface Fence extends Position {
  radiusM: number;
}

export interface Reading extends Position {
  accuracyM: number;
}

export interface FenceCheck {
  /** `weak`: the reading is too vague to decide, wherever it points. */
  verdict: 'inside' | 'outside' | 'weak';
  /** From the site's pin, in whole metres. */
  distanceM: number;
}

export type FixQuality = 'usable' | 'stale' | 'weak' | 'approximate';

function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance in metres. */
export function distanceBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) *
      Math.cos(radians(b.lat)) *
      Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function checkFence(fence: Fence, reading: Reading): FenceCheck {
  const distance = distanceBetween(fence, reading);
  const distanceM = Math.round(distance);
  if (reading.accuracyM > WEAKEST_ACCURACY_M) {
    return { verdict: 'weak', distanceM };
  }
  const reach =
    fence.radiusM + Math.min(reading.accuracyM, LARGEST_ALLOWANCE_M);
  return { verdict: distance <= reach ? 'inside' : 'outside', distanceM };
}

/** Whether a phone may punch with a fix, and if not, what to tell its holder. */
export function qualityOfFix(
  { accuracyM, takenAt }: { accuracyM: number; takenAt: number },
  now: number,
): FixQuality {
  if (now - takenAt >= OLDEST_FIX_MS) {
    return 'stale';
  }
  if (accuracyM >= APPROXIMATE_FROM_M) {
    return 'approximate';
  }
  return accuracyM > WEAKEST_ACCURACY_M ? 'weak' : 'usable';
}

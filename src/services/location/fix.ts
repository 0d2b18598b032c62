import { qualityOfFix, type FixQuality } from '../../../core/rules/geofence';

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number;
  /** When the device measured it, in milliseconds. */
  takenAt: number;
  mocked: boolean;
}

export type LocationPermission = 'unknown' | 'unasked' | 'granted' | 'denied';

export type LocationProblem =
  'denied' | 'unavailable' | Exclude<FixQuality, 'usable'>;

/** What phones and browsers both report. Only phones set `mocked`. */
export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
  mocked?: boolean;
}

export type WatchFailure = 'unasked' | 'denied' | 'unavailable';

export interface LocationSource {
  /** Shows the system's prompt if there is one to show. False is a certain refusal. */
  ask(): Promise<boolean>;
  /** Never prompts unless `ask` came first. Returns the way to stop. */
  watch(
    onReading: (reading: Reading) => void,
    onFailure: (failure: WatchFailure) => void,
  ): () => void;
}

const PERMISSION_DENIED = 1;

export function fixOf({ coords, timestamp, mocked = false }: Reading): Fix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    takenAt: timestamp,
    mocked,
  };
}

export function failureOf({ code }: { code: number }): WatchFailure {
  return code === PERMISSION_DENIED ? 'denied' : 'unavailable';
}

/** Why a punch cannot be made with this fix, or null if it can. */
export function problemWith(fix: Fix, now: number): LocationProblem | null {
  const quality = qualityOfFix(fix, now);
  return quality === 'usable' ? null : quality;
}

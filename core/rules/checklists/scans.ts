import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import { MINUTE_MS, SECOND_MS } from '../durations';

const SCAN_COVER_MS = 30 * MINUTE_MS;

/** No area is cleaned, and the next one reached, in less. */
const SHORTEST_STAY_MS = 45 * SECOND_MS;

const AREA_CODE = /^JSM-[0-9A-F]{32}$/;

/** Capitals, digits and a hyphen fit QR's compact mode, which makes a coarser label. */
export function areaCodeFrom(sixteenRandomBytes: Uint8Array): string {
  return `JSM-${bytesToHex(sixteenRandomBytes).toUpperCase()}`;
}

/** Null for any text that is not one of our codes. */
export function hashOfCode(scanned: string): string | null {
  const code = scanned.trim();
  const bytes = Uint8Array.from(code, letter => letter.charCodeAt(0));
  return AREA_CODE.test(code) ? bytesToHex(sha256(bytes)) : null;
}

export function areaOfCode<Area extends { codeHash: string }>(
  scanned: string,
  areas: readonly Area[],
): Area | undefined {
  const hash = hashOfCode(scanned);
  return areas.find(({ codeHash }) => codeHash === hash);
}

export function scanCovers(scannedAt: number, doneAt: number): boolean {
  return scannedAt <= doneAt && doneAt - scannedAt <= SCAN_COVER_MS;
}

export interface ScanMoment {
  userId: string;
  areaId: string;
  scannedAt: number;
}

/** Each scan in order, with the one before it by the same person if it followed that too fast. */
export function paceScans<Scan extends ScanMoment>(
  scans: readonly Scan[],
): { scan: Scan; tooSoonAfter: Scan | null }[] {
  const arrivals = new Map<string, Scan>();
  return [...scans]
    .sort((a, b) => a.scannedAt - b.scannedAt)
    .map(scan => {
      const arrival = arrivals.get(scan.userId);
      // Scanning a room again on the way out does not restart the stay in it.
      if (arrival?.areaId === scan.areaId) {
        return { scan, tooSoonAfter: null };
      }
      arrivals.set(scan.userId, scan);
      const isTooSoon =
        arrival && scan.scannedAt - arrival.scannedAt < SHORTEST_STAY_MS;
      return { scan, tooSoonAfter: isTooSoon ? arrival : null };
    });
}

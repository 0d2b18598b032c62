import { HOUR_MS, type Span } from './durations';

export const EARLIEST_ARRIVAL_MS = HOUR_MS;

export interface SiteSpan extends Span {
  siteId: string;
}

/**
 * The shift that an "in" joins, among one person's shifts: at that site, from an
 * hour before its start until its end. The nearest start wins, then the later one.
 */
export function shiftJoinedBy<Candidate extends SiteSpan>(
  { siteId, at }: { siteId: string; at: number },
  shifts: readonly Candidate[],
): Candidate | undefined {
  return shifts
    .filter(
      shift =>
        shift.siteId === siteId &&
        at >= shift.start - EARLIEST_ARRIVAL_MS &&
        at < shift.end,
    )
    .sort(
      (a, b) =>
        Math.abs(a.start - at) - Math.abs(b.start - at) || b.start - a.start,
    )[0];
}

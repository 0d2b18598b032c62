import { MINUTE_MS } from '../durations';
import type { TimeFlag } from '../time-flags';

export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** What to add to a phone's times: nothing unless its clock was over 10 minutes off at upload. */
export function clockCorrection(sentAt: number, serverTime: number): number {
  const error = serverTime - sentAt;
  return Math.abs(error) > CLOCK_TOLERANCE_MS ? error : 0;
}

export function liesInFuture(at: number, now: number): boolean {
  return at - now > CLOCK_TOLERANCE_MS;
}

interface PunchTimes {
  deviceTime: number;
  sentAt: number | null;
  serverTime: number;
  queued: boolean;
}

/** The time at which a punch counts, and what is doubtful about it. */
export function timeOfPunch({
  deviceTime,
  sentAt,
  serverTime,
  queued,
}: PunchTimes): { at: number; flags: TimeFlag[] } {
  const correction = clockCorrection(
    sentAt ?? (queued ? serverTime : deviceTime),
    serverTime,
  );
  const at = deviceTime + correction;
  if (liesInFuture(at, serverTime)) {
    return { at, flags: ['future', 'clock_wrong'] };
  }
  if (correction !== 0) {
    return { at, flags: ['clock_wrong'] };
  }
  return {
    at,
    flags: serverTime - at > CLOCK_TOLERANCE_MS ? ['late_sync'] : [],
  };
}

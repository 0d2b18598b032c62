export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Instants in milliseconds. The start is included and the end is not. */
export interface Span {
  start: number;
  end: number;
}

/** Spans that only touch do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

export function toIso(instant: number): string;
export function toIso(instant: number | null): string | null;
export function toIso(instant: number | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

/** 8:05:30, from seconds. */
export function clockDuration(seconds: number): string {
  const length = Math.abs(seconds);
  const twoDigits = (part: number): string =>
    String(Math.floor(part) % 60).padStart(2, '0');
  return `${seconds < 0 ? '-' : ''}${Math.floor(length / 3_600)}:${twoDigits(length / 60)}:${twoDigits(length)}`;
}

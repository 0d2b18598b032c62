import { SECOND_MS } from '../../../../core/rules/durations';

export type Timer = ReturnType<typeof setTimeout>;

export interface Timing {
  /** How long the server may stay silent before a request is given up. */
  timeoutMs: number;
  /** The wait after a first failure. Each further failure doubles it. */
  firstRetryMs: number;
}

export const standardTiming: Timing = {
  timeoutMs: 15 * SECOND_MS,
  firstRetryMs: SECOND_MS,
};

/** Spread over its upper half, so that a crew's phones don't all return at once. */
export function backoffMs(
  { firstRetryMs }: Timing,
  failures: number,
  longestFactor: number,
): number {
  const full = firstRetryMs * Math.min(2 ** (failures - 1), longestFactor);
  return full * (0.5 + Math.random() / 2);
}

/** Worst first, which is the order of the review queue. */
export const timeFlags = [
  'over_16h',
  'missing_in',
  'missing_out',
  'claim',
  'outside_fence',
  'future',
  'deactivated',
  'overlap',
  'locked_period',
  'clock_wrong',
  'late_sync',
  'mocked',
  'impossible_travel',
  'shared_device',
  'unscheduled',
  'late_in',
  'early_out',
] as const;

export type TimeFlag = (typeof timeFlags)[number];

export function worstFirst(flags: readonly TimeFlag[]): TimeFlag[] {
  return timeFlags.filter(flag => flags.includes(flag));
}

import { timeFlags, type TimeFlag } from '../../../core/rules/time-flags';

// These are stored, so a flag keeps its bit for good.
const bitOf: Record<TimeFlag, number> = {
  over_16h: 0x1,
  missing_in: 0x2,
  missing_out: 0x4,
  claim: 0x8,
  outside_fence: 0x10,
  future: 0x20,
  deactivated: 0x40,
  overlap: 0x80,
  locked_period: 0x100,
  clock_wrong: 0x200,
  late_sync: 0x400,
  mocked: 0x800,
  impossible_travel: 0x1000,
  shared_device: 0x2000,
  unscheduled: 0x4000,
  late_in: 0x8000,
  early_out: 0x10000,
};

/* eslint-disable no-bitwise */

export function packFlags(flags: readonly TimeFlag[]): number {
  return flags.reduce((bits, flag) => bits | bitOf[flag], 0);
}

export function unpackFlags(bits: number): TimeFlag[] {
  return bits ? timeFlags.filter(flag => bits & bitOf[flag]) : [];
}

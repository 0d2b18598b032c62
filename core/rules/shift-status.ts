import type { ShiftStatus } from '../contract/schedule.contract';
import { HOUR_MS, MINUTE_MS } from './durations';

export const LONGEST_SHIFT_MS = 16 * HOUR_MS;
export const MISSED_AFTER_MS = 30 * MINUTE_MS;
export const REMINDER_LEAD_MS = 30 * MINUTE_MS;

/** What a shift's time entries show, void ones aside. */
export type Attendance = 'none' | 'clocked_in' | 'clocked_out';

export function shiftStatusOf(
  start: number,
  attendance: Attendance,
  now: number,
): ShiftStatus {
  if (attendance === 'none') {
    return now > start + MISSED_AFTER_MS ? 'missed' : 'scheduled';
  }
  return attendance === 'clocked_in' ? 'in_progress' : 'done';
}

import type {
  EntryStatus,
  TimeEntry,
} from '../../../core/contract/timeclock.contract';
import type { Tone } from '../../theme';

export const statusTones: Record<EntryStatus, Tone> = {
  open: 'blue',
  needs_review: 'amber',
  ready: 'green',
  approved: 'green',
  void: 'grey',
};

export function hasCountedTime({ end, held, status }: TimeEntry): boolean {
  return end !== null && !held && status !== 'void';
}

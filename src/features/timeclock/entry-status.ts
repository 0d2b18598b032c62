import type {
  ClaimStatus,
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

export const claimTones: Record<ClaimStatus, Tone> = {
  pending: 'amber',
  accepted: 'green',
  adjusted: 'blue',
  declined: 'red',
};

export function hasCountedTime({ end, held, status }: TimeEntry): boolean {
  return end !== null && !held && status !== 'void';
}

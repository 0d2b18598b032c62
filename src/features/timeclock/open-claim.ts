import type {
  ClaimKind,
  TimeEntry,
} from '../../../core/contract/timeclock.contract';
import { openScreen } from '../../services/navigation';

type ClaimedEntry = Pick<
  TimeEntry,
  'id' | 'shiftId' | 'siteName' | 'start' | 'end'
>;

/** The entry travels in the parameters, so that the form needs no network. */
export function openClaim(kind: ClaimKind, entry?: ClaimedEntry | null): void {
  openScreen('TimeClaim', {
    kind,
    ...(entry && { entryId: entry.id, site: entry.siteName }),
    ...(entry?.shiftId && { shiftId: entry.shiftId }),
    ...(entry?.start && { start: entry.start }),
    ...(entry?.end && { end: entry.end }),
  });
}

import { timeFlags } from '../rules/time-flags';
import type { ErrorReply } from './refusal';
import type {
  ClaimKind,
  EntryStatus,
  Interval,
  Punch,
  TimeClaim,
  TimeEntry,
} from './timeclock.contract';

/** The parts of an entry that a manager can change. */
export interface EntryValues {
  start: string | null;
  end: string | null;
  siteId: string;
  siteName: string;
  breaks: Interval[];
}

export type TimeAction =
  | 'clocked_in'
  | 'clocked_out'
  | 'claimed'
  | 'added'
  | 'corrected'
  | 'approved'
  | 'voided'
  | 'travel_declined';

export interface TimeEvent {
  id: string;
  entryId: string;
  action: TimeAction;
  at: string;
  actorId: string;
  actorName: string;
  reason: string | null;
  claimKind: ClaimKind | null;
  /** The entry around a manager's action. `before` is null when it was added. */
  before: EntryValues | null;
  after: EntryValues | null;
}

/** The time of the person's last recorded activity at the site, or else the shift's end. */
export interface ProposedEnd {
  end: string;
  basis: 'tick' | 'scan' | 'service_log' | 'scheduled_end';
}

/** One tap's worth of action. Each kind names the route to call with the entry's `version`. */
export type LikelyFix =
  | { kind: 'approve' }
  | { kind: 'void' }
  /** A correction with `approve: true`. */
  | {
      kind: 'correct';
      start?: string;
      end?: string;
      basis: ProposedEnd['basis'] | 'scheduled_start' | 'claim';
    };

/** The punch before a trip that nobody could have made. */
export interface PreviousStop {
  siteName: string;
  at: string;
  distanceM: number;
}

/** What a manager needs to decide about an entry. */
export interface EntryCase {
  /** Oldest first, with those that corrections replaced. */
  punches: Punch[];
  claims: TimeClaim[];
  /** The person's other entries that cover some of the same time. */
  overlapping: TimeEntry[];
  /** Others who punched with the same phone within the hour. Empty for staff. */
  sharedPhoneWith: string[];
  previousStop: PreviousStop | null;
  proposedEnd: ProposedEnd | null;
  /** Null when only a person can tell, or while the entry is running. */
  fix: LikelyFix | null;
}

export interface TimeEntryDetail extends TimeEntry, EntryCase {
  /** Oldest first. */
  history: TimeEvent[];
  /** Some of it lies in a locked pay period. */
  locked: boolean;
}

/** A shift, as the review screens list it. */
export interface ExpectedShift extends Interval {
  id: string;
  userId: string;
  userName: string;
  siteId: string;
  siteName: string;
}

export const reviewKinds = [...timeFlags, 'missed_shift'] as const;
export type ReviewKind = (typeof reviewKinds)[number];

export interface EntryReviewItem extends EntryCase {
  id: string;
  /** The entry's worst flag that awaits a decision. */
  kind: Exclude<ReviewKind, 'missed_shift'>;
  entry: TimeEntry;
}

export interface MissedShiftItem {
  id: string;
  kind: 'missed_shift';
  shift: ExpectedShift;
}

export type ReviewItem = EntryReviewItem | MissedShiftItem;

export interface ReviewCounts {
  total: number;
  byKind: Partial<Record<ReviewKind, number>>;
}

export interface EntryTotals {
  count: number;
  seconds: number;
  byStatus: Record<EntryStatus, number>;
  /** Of those that are ready, how many the caller may approve. */
  approvable: number;
}

export interface BulkApproval {
  approved: number;
  /** Entries left as they were, each with its refusal. */
  skipped: ({ id: string } & ErrorReply)[];
}

export interface TravelOffer extends Interval {
  /** The entry that the person travelled to. */
  entryId: string;
  userId: string;
  userName: string;
  fromSiteName: string;
  toSiteName: string;
  seconds: number;
}

/** Each list holds at most 50; the counts are complete. */
export interface ManagerToday {
  onSiteCount: number;
  lateCount: number;
  missingCount: number;
  reviewCount: number;
  onSite: TimeEntry[];
  /** Past the grace period and not yet missed. */
  late: ExpectedShift[];
  /** Missed, not yet over, and neither covered nor dismissed. */
  missing: ExpectedShift[];
}

import { array, number } from 'yup';
import { timeFlags } from '../rules/time-flags';
import {
  calendarDate,
  choice,
  flag,
  instant,
  newId,
  paging,
  reference,
  shape,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';
import {
  entryFilter,
  reasonText,
  timeFilter,
  type ClaimKind,
  type EntryStatus,
  type Interval,
  type Punch,
  type TimeClaim,
  type TimeEntry,
} from './timeclock.contract';
import { timesheetsRoutes } from './timesheets.contract';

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

/** What a manager needs to decide about an entry. */
export interface EntryCase {
  /** Oldest first, with those that corrections replaced. */
  punches: Punch[];
  claims: TimeClaim[];
  /** The person's other entries that cover some of the same time. */
  overlapping: TimeEntry[];
  /** Others who punched with the same phone within the hour. Empty for staff. */
  sharedPhoneWith: string[];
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
}

export interface BulkApproval {
  approved: number;
  /** Entries left as they were, each with its refusal. */
  skipped: { id: string; code: string; message: string }[];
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

const version = number().integer().min(1);

const breaks = array(
  shape({ start: instant().required(), end: instant().required() }).required(),
).max(20);

const boundedRange = {
  from: calendarDate().required(),
  to: calendarDate().required(),
};

const reviewFilter = { userId: reference(), siteId: reference() };

export const timeReviewRoutes = {
  ...timesheetsRoutes,
  getManagerToday: route({
    method: 'GET',
    path: '/time-review/today',
    summary: 'Who is on site, late or missing, and how much awaits review.',
    access: 'manager',
    reply: replies<ManagerToday>(),
  }),
  listReviewQueue: route({
    method: 'GET',
    path: '/time-review/queue',
    summary: 'What needs a decision, worst first and then oldest first.',
    access: 'manager',
    query: shape({ ...paging, ...reviewFilter, kind: choice(reviewKinds) }),
    reply: replies<Page<ReviewItem>>(),
  }),
  getReviewCounts: route({
    method: 'GET',
    path: '/time-review/counts',
    summary: 'The size of the queue, by kind.',
    access: 'manager',
    query: shape(reviewFilter),
    reply: replies<ReviewCounts>(),
  }),
  dismissMissedShift: route({
    method: 'POST',
    path: '/time-review/missed-shifts/:id/dismiss',
    summary: 'Take a missed shift out of the queue. It stays missed.',
    access: 'manager',
    body: shape({ reason: reasonText }),
    reply: replies<ExpectedShift>(),
  }),
  getEntryTotals: route({
    method: 'GET',
    path: '/time-entries/totals',
    summary: 'Totals of the entries that the same filter lists.',
    access: 'employee',
    query: shape({ ...entryFilter, ...boundedRange }),
    reply: replies<EntryTotals>(),
  }),
  getTimeEntry: route({
    method: 'GET',
    path: '/time-entries/:id',
    summary: 'One entry, with its punches, claims and history.',
    access: 'employee',
    reply: replies<TimeEntryDetail>(),
  }),
  addTimeEntry: route({
    method: 'POST',
    path: '/time-entries',
    summary:
      'Add a missing entry. Inside a locked period it needs `asAdjustment`, and is paid in the next open one once approved.',
    access: 'manager',
    body: shape({
      id: newId(),
      userId: reference().required(),
      siteId: reference().required(),
      start: instant().required(),
      end: instant().required(),
      breaks,
      reason: reasonText.required(),
      asAdjustment: flag(),
      approve: flag(),
    }),
    reply: replies<TimeEntryDetail>(),
    status: 201,
  }),
  correctTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/corrections',
    summary:
      'Change an end, the site or the unpaid breaks (the whole list). The entry goes back for approval unless `approve` is set.',
    access: 'manager',
    body: shape({
      start: instant(),
      end: instant(),
      siteId: reference(),
      breaks,
      reason: reasonText.required(),
      approve: flag(),
      version,
    }),
    reply: replies<TimeEntryDetail>(),
  }),
  approveTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/approve',
    summary:
      'Make an entry count as it stands, and answer its claims with `reason`. `replaceOverlapping` voids the counted entries in its way.',
    access: 'manager',
    body: shape({
      version,
      replaceOverlapping: flag(),
      reason: reasonText.when('replaceOverlapping', ([replaces], reason) =>
        replaces ? reason.required() : reason,
      ),
    }),
    reply: replies<TimeEntryDetail>(),
  }),
  voidTimeEntry: route({
    method: 'POST',
    path: '/time-entries/:id/void',
    summary: 'Make an entry count nothing. It stays on record.',
    access: 'manager',
    body: shape({ reason: reasonText.required(), version }),
    reply: replies<TimeEntryDetail>(),
  }),
  approveTimeEntries: route({
    method: 'POST',
    path: '/time-entries/approvals',
    summary:
      'Approve the given `entries`, or every entry without flags that `filter` lists.',
    access: 'manager',
    body: shape({
      entries: array(shape({ id: reference().required(), version }).required())
        .min(1)
        .max(limits.listItems)
        .when('filter', ([filter], entries) =>
          filter ? entries : entries.required(),
        ),
      filter: shape({ ...timeFilter, ...boundedRange }).optional(),
    }),
    reply: replies<BulkApproval>(),
  }),
  listTimeChanges: route({
    method: 'GET',
    path: '/time-changes',
    summary:
      "What managers added to, corrected in or voided from one person's time, newest first. The caller's unless `userId` is given.",
    access: 'employee',
    query: shape({ ...paging, userId: reference() }),
    reply: replies<Page<TimeEvent>>(),
  }),
  listTravelOffers: route({
    method: 'GET',
    path: '/travel-offers',
    summary:
      'Undecided gaps of up to an hour between two sites on one workday.',
    access: 'manager',
    query: shape({ ...paging, ...boundedRange, userId: reference() }),
    reply: replies<Page<TravelOffer>>(),
  }),
  decideTravel: route({
    method: 'POST',
    path: '/time-entries/:id/travel',
    summary:
      'Pay the travel that led to this entry, or decline to. The reply is the new travel entry, or this one.',
    access: 'manager',
    body: shape({ pay: flag().required(), reason: reasonText }),
    reply: replies<TimeEntryDetail>(),
  }),
};

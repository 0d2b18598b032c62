import { array } from 'yup';
import type { OvertimeRule } from './company.contract';
import {
  calendarDate,
  flag,
  newId,
  paging,
  reference,
  shape,
  text,
} from './fields';
import type { ErrorReply } from './refusal';
import { replies, repliesWithFile, route, type Page } from './route';
import {
  entryFilter,
  reasonText,
  type EntryStatus,
} from './timeclock.contract';

export interface Hours {
  regularSeconds: number;
  overtimeSeconds: number;
  doubleSeconds: number;
}

/** Why seconds are paid above the regular rate. */
export type PremiumCause =
  | 'over_40_in_week'
  | 'over_8_in_day'
  | 'over_12_in_day'
  | 'seventh_day'
  | 'over_8_on_seventh_day';

export interface WorkdayHours extends Hours {
  date: string;
  premiums: Partial<Record<PremiumCause, number>>;
}

export interface TimesheetDay extends WorkdayHours {
  locked: boolean;
  /** The entries with time on this day, counted or not. */
  entryIds: string[];
}

/** Time, or a change of rate, that turned up for a locked period. It may be negative. */
export interface Adjustment extends Hours {
  id: string;
  /** The workday on which it is paid. */
  date: string;
  entryId: string;
  /** The locked period that it belongs to. */
  periodFrom: string;
  periodTo: string;
}

/** The totals are the sum of `days` and `adjustments`. */
export interface Timesheet extends Hours {
  userId: string;
  userName: string;
  payrollId: string | null;
  totalSeconds: number;
  /** Only days that have entries. */
  days: TimesheetDay[];
  adjustments: Adjustment[];
  /** Entries on open days that are neither approved nor void. */
  unapprovedCount: number;
}

/** The part of an entry that falls on one workday. */
export interface TimesheetLine {
  entryId: string;
  date: string;
  siteName: string;
  start: string | null;
  end: string | null;
  breakSeconds: number;
  /** What counts. */
  seconds: number;
  status: EntryStatus;
  travel: boolean;
  /** The rest of the entry is on another workday. */
  split: boolean;
}

export interface TimesheetDetail extends Timesheet {
  /** In order of time, without void entries. */
  lines: TimesheetLine[];
  /** Worked in the first week before the range begins. It counts towards that week's overtime. */
  earlierInWeekSeconds: number;
}

/** The sum of everyone's timesheets. */
export interface TimesheetTotals extends Hours {
  employeeCount: number;
  /** The part of the hours that is adjustments. */
  adjustmentSeconds: number;
  withoutPayrollIdCount: number;
}

export interface SiteHours {
  siteId: string;
  siteName: string;
  workedSeconds: number;
  scheduledSeconds: number;
}

export interface OvertimeWarning {
  userId: string;
  userName: string;
  /** This week, with the entry that is running. */
  workedSeconds: number;
  remainingSeconds: number;
  /** Overtime and double time that the remaining shifts would add. */
  addedOvertimeSeconds: number;
  /** The workday on which that begins. */
  crossesOn: string;
}

export interface PayPeriod extends Hours {
  id: string;
  from: string;
  to: string;
  start: string;
  end: string;
  status: 'locked' | 'reopened';
  overtimeRule: OvertimeRule;
  employeeCount: number;
  lockedAt: string;
  lockedByName: string;
  reopenedAt: string | null;
  reopenedByName: string | null;
  reopenReason: string | null;
}

/** What stands between a range of workdays and a lock. */
export interface LockReadiness {
  ended: boolean;
  /** Locked periods that hold any of its days, earliest first. */
  locks: { id: string; from: string; to: string }[];
  /** The days between the lock before it and itself, which no payroll holds yet. */
  skipped: { from: string; to: string } | null;
  /** Entries with time in it that are neither approved nor void. Each blocks the lock. */
  unsettled: Record<Exclude<EntryStatus, 'approved' | 'void'>, number>;
  /** Of those that are ready, the caller's own, which they must leave to another manager. */
  ownReady: number;
  /** The workday that the first of them is listed under, which may be before the range. */
  unsettledFrom: string;
  /** Those without flags that began before the range, so that a filter by its dates misses them. */
  readyFromBefore: { id: string; version: number }[];
  /** Undecided travel. It does not block the lock, but is no longer offered afterwards. */
  travel: { count: number; seconds: number };
  /** Undecided entries that turned up for an earlier locked period. */
  lateCount: number;
  /** Shifts in it with no punch and no decision. They do not block the lock, but may have been worked. */
  missedCount: number;
}

export interface TravelDecisions {
  decided: number;
  /** Offers left as they were, each with its refusal. */
  skipped: ({ id: string } & ErrorReply)[];
}

/** Few enough to be decided well within a request's time. */
export const MOST_TRIPS_AT_ONCE = 50;

const range = {
  from: calendarDate().required(),
  to: calendarDate().required(),
};

const sheetFilter = { ...range, userId: reference() };

export const timesheetsRoutes = {
  listTimesheets: route({
    method: 'GET',
    path: '/timesheets',
    summary:
      'Hours of each person who has time in the range, by name. Staff get their own.',
    access: 'employee',
    query: shape({ ...paging, ...sheetFilter, search: text() }),
    reply: replies<Page<Timesheet>>(),
  }),
  getTimesheet: route({
    method: 'GET',
    path: '/timesheets/people/:id',
    summary: "One person's timesheet, with the entries behind each day.",
    access: 'employee',
    query: shape(range),
    reply: replies<TimesheetDetail>(),
  }),
  getTimesheetTotals: route({
    method: 'GET',
    path: '/timesheets/totals',
    summary: "The sum of everyone's hours in the range.",
    access: 'manager',
    query: shape(range),
    reply: replies<TimesheetTotals>(),
  }),
  listSiteHours: route({
    method: 'GET',
    path: '/timesheets/sites',
    summary: 'Hours worked against hours scheduled, for each site by name.',
    access: 'manager',
    query: shape({ ...paging, ...range }),
    reply: replies<Page<SiteHours>>(),
  }),
  listOvertimeWarnings: route({
    method: 'GET',
    path: '/timesheets/overtime-warnings',
    summary: 'People whose remaining shifts this week would be overtime.',
    access: 'manager',
    query: shape(paging),
    reply: replies<Page<OvertimeWarning>>(),
  }),
  exportTimesheetsCsv: route({
    method: 'GET',
    path: '/timesheets.csv',
    summary: 'One row for each employee.',
    access: 'manager',
    query: shape(sheetFilter),
    reply: repliesWithFile('text/csv'),
  }),
  exportTimesheetsPdf: route({
    method: 'GET',
    path: '/timesheets.pdf',
    summary: 'A printable timesheet for each employee. Staff get their own.',
    access: 'employee',
    query: shape(sheetFilter),
    reply: repliesWithFile('application/pdf'),
  }),
  exportTimeEntriesCsv: route({
    method: 'GET',
    path: '/time-entries.csv',
    summary: 'One row for each entry and workday, and one for each adjustment.',
    access: 'manager',
    query: shape({ ...entryFilter, ...range }),
    reply: repliesWithFile('text/csv'),
  }),
  listPayPeriods: route({
    method: 'GET',
    path: '/pay-periods',
    summary: 'Locked and reopened periods, latest first.',
    access: 'manager',
    query: shape(paging),
    reply: replies<Page<PayPeriod>>(),
  }),
  getLockReadiness: route({
    method: 'GET',
    path: '/pay-periods/readiness',
    summary: 'What is left to decide before the range can be locked.',
    access: 'manager',
    query: shape(range),
    reply: replies<LockReadiness>(),
  }),
  decideTravelOffers: route({
    method: 'POST',
    path: '/travel-offers/decisions',
    summary: 'Pay the travel that led to these entries, or decline to.',
    access: 'manager',
    body: shape({
      pay: flag().required(),
      entryIds: array(reference().required())
        .min(1)
        .max(MOST_TRIPS_AT_ONCE)
        .required(),
    }),
    reply: replies<TravelDecisions>(),
  }),
  lockPayPeriod: route({
    method: 'POST',
    path: '/pay-periods',
    summary:
      'Lock workdays that have ended. Every entry in them must be approved or void.',
    access: 'manager',
    body: shape({ id: newId(), ...range }),
    reply: replies<PayPeriod>(),
    status: 201,
  }),
  reopenPayPeriod: route({
    method: 'POST',
    path: '/pay-periods/:id/reopen',
    summary: 'Unlock a period. Its adjustments move back into it.',
    access: 'admin',
    body: shape({ reason: reasonText.required() }),
    reply: replies<PayPeriod>(),
  }),
};

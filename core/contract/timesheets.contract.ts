import type { OvertimeRule } from './company.contract';
import { calendarDate, newId, paging, reference, shape } from './fields';
import { replies, repliesWithFile, route, type Page } from './route';
import { entryFilter, reasonText } from './timeclock.contract';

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
    query: shape({ ...paging, ...sheetFilter }),
    reply: replies<Page<Timesheet>>(),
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

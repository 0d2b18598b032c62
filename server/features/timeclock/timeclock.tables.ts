import type {
  ClaimKind,
  ClaimStatus,
  PunchType,
} from '../../../core/contract/timeclock.contract';
import type { Hours } from '../../../core/contract/timesheets.contract';
import type { Entry, Origin } from '../../../core/rules/entries/entry';
import type { OvertimeRules } from '../../../core/rules/hours/overtime';
import type { WorkdayRules } from '../../../core/rules/workdays';
import type { Bit } from '../../services/database/tables';

/** Never deleted, and never changed but for `entryId`. */
export interface PunchRow {
  id: string;
  companyId: string;
  userId: string;
  siteId: string;
  /** The entry that holds it, or held it until a correction. */
  entryId: string;
  type: PunchType;
  origin: Origin;
  /** The time that counts. */
  at: number;
  deviceTime: number;
  serverTime: number;
  flags: number;
  deviceId: string | null;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  fenceLat: number | null;
  fenceLng: number | null;
  fenceRadiusM: number | null;
  managerId: string | null;
  reason: string | null;
}

/** An `Entry`, with what lists and totals need worked out. */
export interface EntryRow extends Pick<
  Entry,
  'id' | 'siteId' | 'travel' | 'decision' | 'status' | 'standing'
> {
  companyId: string;
  userId: string;
  shiftId: string | null;
  shiftStartAt: number | null;
  shiftEndAt: number | null;
  inPunchId: string | null;
  outPunchId: string | null;
  startAt: number | null;
  endAt: number | null;
  /** Its start, or its end when it has no start. */
  listedAt: number;
  /** JSON, or null for none. */
  breaks: string | null;
  pinned: Bit;
  edited: Bit;
  abandoned: Bit;
  questioned: Bit;
  sharedPhone: Bit;
  /** JSON. */
  lateFor: string | null;
  running: Bit;
  flags: number;
  /** Its place in the review queue, 0 being worst. Null when it is not there. */
  severity: number | null;
  insideFence: Bit | null;
  seconds: number;
  version: number;
}

export interface ClaimRow {
  id: string;
  companyId: string;
  userId: string;
  siteId: string;
  /** Ties it to an entry, and follows that punch if it is paired anew. */
  punchId: string;
  kind: ClaimKind;
  reason: string;
  startAt: number | null;
  endAt: number | null;
  createdAt: number;
  status: ClaimStatus;
  answer: string | null;
  answeredBy: string | null;
  answeredAt: number | null;
}

export interface PayPeriodRow extends Hours, WorkdayRules, OvertimeRules {
  id: string;
  companyId: string;
  fromDate: string;
  toDate: string;
  startAt: number;
  endAt: number;
  employeeCount: number;
  lockedAt: number;
  lockedBy: string;
  reopenedAt: number | null;
  reopenedBy: string | null;
  reopenReason: string | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    punches: PunchRow;
    timeEntries: EntryRow;
    timeClaims: ClaimRow;
    payPeriods: PayPeriodRow;
  }
}

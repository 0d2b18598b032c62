import type { TimeAction } from '../../../core/contract/time-review.contract';
import type { Hours } from '../../../core/contract/timesheets.contract';

/** Something that a manager did to an entry. Never changed or deleted. */
export interface TimeEventRow {
  id: string;
  companyId: string;
  userId: string;
  entryId: string;
  action: TimeAction;
  at: number;
  /** Orders an entry's events of one instant. */
  step: number;
  actorId: string;
  reason: string | null;
  /** `EntryValues` as JSON. */
  before: string | null;
  after: string | null;
}

export interface AdjustmentRow extends Hours {
  id: string;
  companyId: string;
  userId: string;
  /** The locked period that the time belongs to. */
  periodId: string;
  /** The entry whose approval caused it. */
  entryId: string;
  /** The workday on which it is paid. */
  date: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    timeEvents: TimeEventRow;
    /** One person's hours in a period as it was locked: `WorkdayHours[]` as JSON. */
    lockedSheets: { periodId: string; userId: string; days: string };
    payAdjustments: AdjustmentRow;
    dismissedShifts: {
      shiftId: string;
      actorId: string;
      at: number;
      reason: string | null;
    };
  }
}

declare module '../schedule/schedule.tables' {
  interface ShiftRow {
    /** Set once it is known to be worked, covered or dismissed, so that the search for missed shifts skips it. */
    clearedAt?: number | null;
  }
}

import type { WallHours } from '../../../core/rules/shift-repeat';
import type { Bit } from '../../services/database/tables';

export interface ShiftRow {
  id: string;
  companyId: string;
  siteId: string;
  userId: string;
  startAt: number;
  endAt: number;
  templateId: string | null;
  /** Shared by the occurrences of one weekly repeat. */
  seriesId: string | null;
  /** An occurrence's place in its repeat, which it keeps if it alone is moved. */
  repeatDate?: string | null;
}

/** How a repeat continues past the occurrences that are already rows of `shifts`. */
export interface SeriesRow extends WallHours {
  id: string;
  companyId: string;
  siteId: string;
  userId: string;
  templateId: string | null;
  /** One digit a day: `135` is Monday, Wednesday and Friday. */
  weekdays: string;
  /** No date up to this one is planned again, so a deleted occurrence stays gone. */
  plannedThrough: string;
  ongoing: Bit;
}

/** An alert that is done with. Moving or reassigning the shift makes it due again. */
export interface ShiftAlertRow {
  shiftId: string;
  kind: 'reminder' | 'missed';
  userId: string;
  startAt: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    shifts: ShiftRow;
    shiftSeries: SeriesRow;
    shiftCovers: { shiftId: string; coverShiftId: string };
    shiftAlerts: ShiftAlertRow;
    phoneReminders: { sessionId: string; shiftId: string; startAt: number };
  }
}

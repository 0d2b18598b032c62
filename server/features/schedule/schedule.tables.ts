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
}

declare module '../../services/database/tables' {
  interface Tables {
    shifts: ShiftRow;
  }
}

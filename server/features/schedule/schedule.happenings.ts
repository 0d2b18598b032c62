import type { Span } from '../../../core/rules/durations';

export interface ShiftsChanged {
  siteIds: string[];
  userIds: string[];
  /** Covers every shift that changed, as it was and as it is. */
  span: Span;
  removedIds: string[];
}

declare module '../../services/happenings' {
  interface Happenings {
    /** Before a shift is saved. A reaction refuses a template that the site cannot use. */
    shiftPlanned: { siteId: string; templateId: string | null };
    shiftsChanged: ShiftsChanged;
    /** Someone was sent in place of the person who did not come. */
    shiftCovered: { shiftId: string; coverShiftId: string };
  }
}

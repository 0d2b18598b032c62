import type { RunOutcome } from '../../../core/contract/checklists.contract';
import type { Task } from '../../../core/contract/templates.contract';
import type { Progress } from '../../../core/rules/checklists/progress';
import type { Searchable } from '../../services/database/search';
import type { Bit } from '../../services/database/tables';

export interface TemplateRow extends Searchable {
  id: string;
  companyId: string;
  siteId: string;
  name: string;
  isDefault: Bit;
  removed: Bit;
  /** Rises with every change. */
  version: number;
  /** Holds the current items. */
  versionId: string;
  itemCount: number;
  /** JSON: how many items are due on each weekday, Monday first. */
  dueCounts: string;
}

/** One list of items that a template has had. Its items never change. */
export interface VersionRow {
  id: string;
  companyId: string;
  templateId: string;
  number: number;
  createdAt: number;
  replacedAt: number | null;
  /** JSON. */
  items: string;
}

export interface VisitRow extends Progress {
  id: string;
  companyId: string;
  siteId: string;
  templateId: string | null;
  templateName: string | null;
  versionId: string | null;
  /** Its first shift named no template. */
  byDefault: Bit;
  workday: string;
  /** The span of its shifts, as scheduled. */
  startAt: number;
  endAt: number;
  startedAt: number;
  endedAt: number | null;
  lastActivityAt: number | null;
  damagedLabels: number;
  fastScans: number;
}

/** An item as frozen for one visit, with the run that stands for it. */
export interface VisitItemRow extends Pick<
  Task,
  'text' | 'textEs' | 'instructions' | 'areaId'
> {
  visitId: string;
  itemId: string;
  position: number;
  qrRequired: Bit;
  photoRequired: Bit;
  oneOff: Bit;
  runId: string | null;
  outcome: RunOutcome | null;
  /** Null while open or skipped. */
  doneAt: number | null;
}

/** Never deleted, and never changed but for `undoneAt`. */
export interface RunRow {
  id: string;
  companyId: string;
  visitId: string;
  siteId: string;
  shiftId: string;
  itemId: string;
  userId: string;
  outcome: RunOutcome;
  doneAt: number;
  receivedAt: number;
  undoneAt: number | null;
  scannedCode: string | null;
  scannedAt: number | null;
  reason: string | null;
  photoUrl: string | null;
  labelPhotoUrl: string | null;
}

export interface ScanRow {
  id: string;
  companyId: string;
  visitId: string;
  siteId: string;
  areaId: string;
  userId: string;
  scannedAt: number;
  /** As the phone gave it, so the ticks that one scan covers record it once. */
  deviceTime: number;
}

export interface OneOffRow {
  id: string;
  companyId: string;
  siteId: string;
  areaId: string | null;
  text: string;
  textEs: string | null;
  instructions: string | null;
  requestPhotoUrl: string | null;
  photoRequired: Bit;
  createdAt: number;
  /** `waiting` for the next clock-in at its site, or `assigned` to `visitId`. */
  state: 'waiting' | 'assigned' | 'done' | 'cancelled';
  visitId: string | null;
}

declare module '../../services/database/tables' {
  interface Tables {
    templates: TemplateRow;
    templateVersions: VersionRow;
    visits: VisitRow;
    visitShifts: { shiftId: string; visitId: string; userId: string };
    visitItems: VisitItemRow;
    checklistRuns: RunRow;
    visitScans: ScanRow;
    oneOffItems: OneOffRow;
  }
}

import {
  choice,
  filledText,
  flag,
  instant,
  newId,
  photoUrl,
  reference,
  shape,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';
import { templatesRoutes, type Task } from './templates.contract';
import { visitsRoutes } from './visits.contract';

/** `label_damaged`: the work was done, but its label could not be scanned. */
export const runOutcomes = ['done', 'label_damaged', 'skipped'] as const;
export type RunOutcome = (typeof runOutcomes)[number];

/** One person's word on one item. */
export interface Tick {
  id: string;
  itemId: string;
  userId: string;
  userName: string;
  outcome: RunOutcome;
  doneAt: string;
  /** When the area's label was scanned for it. Null if it never was. */
  scannedAt: string | null;
  reason: string | null;
  photoUrl: string | null;
  labelPhotoUrl: string | null;
}

export interface ChecklistRun extends Tick {
  shiftId: string;
  /** Only its author, who scanned it, gets this reply. */
  scannedCode: string | null;
  undoneAt: string | null;
  /** The tick that now stands for the item, which may be a crewmate's. */
  standing: Tick | null;
}

export interface ChecklistItem extends Task {
  /** Added for one visit, outside the template. */
  oneOff: boolean;
  /** What the client who asked for a one-off item photographed. */
  requestPhotoUrl?: string | null;
  /** Null while the item is open or skipped. */
  doneAt: string | null;
  tick: Tick | null;
}

export interface ChecklistArea {
  id: string;
  name: string;
  /** Enough to check a scan offline, and no use for printing a label. */
  codeHash: string;
}

export interface Checklist {
  shiftId: string;
  siteId: string;
  siteName: string;
  /** Null until someone clocks in. Until then the list may still change. */
  visitId: string | null;
  templateName: string | null;
  /** Send it with each tick, which is then judged by the items that the phone showed. */
  versionId: string | null;
  /** All of the site's, so that a label with nothing due is told from a wrong one. */
  areas: ChecklistArea[];
  items: ChecklistItem[];
}

export interface AreaScan {
  id: string;
  areaId: string;
  scannedAt: string;
}

const scannedCode = filledText(limits.noteLength);

/** As with a punch: `sentAt` shows how far off the phone's clock is. */
const attempt = { queued: flag(), sentAt: instant() };

const workRoutes = {
  getChecklist: route({
    method: 'GET',
    path: '/shifts/:id/checklist',
    summary:
      "A shift's checklist, with its crew's ticks. Staff get only their own shifts'.",
    access: 'employee',
    reply: replies<Checklist>(),
  }),
  listMyChecklists: route({
    method: 'GET',
    path: '/me/checklists',
    summary:
      "The checklists of the caller's current shift and of those in the next 8 days, to keep for offline use.",
    access: 'employee',
    reply: replies<Page<Checklist>>(),
  }),
  createChecklistRun: route({
    method: 'POST',
    path: '/checklist-runs',
    summary:
      "Tick or skip an item while clocked in. A QR item needs its area's code, scanned in the 30 minutes before `doneAt`; `label_damaged` needs `labelPhotoUrl` instead, and `skipped` a `reason`.",
    access: 'employee',
    body: shape({
      ...attempt,
      id: newId(),
      shiftId: reference().required(),
      itemId: reference().required(),
      versionId: reference().nullable(),
      outcome: choice(runOutcomes),
      doneAt: instant(),
      scannedCode: scannedCode.nullable(),
      scannedAt: instant(),
      reason: filledText(limits.noteLength),
      photoUrl: photoUrl(),
      labelPhotoUrl: photoUrl(),
    }),
    reply: replies<ChecklistRun>(),
    status: 201,
  }),
  undoChecklistRun: route({
    method: 'POST',
    path: '/checklist-runs/:id/undo',
    summary: "Take back one's own tick. It stays in the visit's history.",
    access: 'employee',
    body: shape({ ...attempt, undoneAt: instant() }),
    reply: replies<ChecklistRun>(),
  }),
  createAreaScan: route({
    method: 'POST',
    path: '/area-scans',
    summary: 'Record that a label was scanned, before any item is ticked.',
    access: 'employee',
    body: shape({
      ...attempt,
      id: newId(),
      shiftId: reference().required(),
      scannedCode: scannedCode.required(),
      scannedAt: instant(),
    }),
    reply: replies<AreaScan>(),
    status: 201,
  }),
};

export const checklistsRoutes = {
  ...templatesRoutes,
  ...workRoutes,
  ...visitsRoutes,
};

import type { Progress } from '../rules/checklists/progress';
import type { ChecklistItem, Tick } from './checklists.contract';
import { calendarDate, paging, reference, shape } from './fields';
import { replies, route, type Page } from './route';

export type VisitState = 'scheduled' | 'missed' | 'in_progress' | 'ended';

export interface CrewMember {
  shiftId: string;
  userId: string;
  name: string;
  /** Null until they clock in. */
  arrivedAt: string | null;
  leftAt: string | null;
}

/** Overlapping shifts at one site that share a checklist. */
export interface VisitListing {
  /** The visit's, or while there is none its first shift's. */
  id: string;
  /** Null until someone clocks in, and for a crew with no checklist until a shift is over. */
  visitId: string | null;
  state: VisitState;
  siteId: string;
  siteName: string;
  templateName: string | null;
  workday: string;
  scheduledStart: string;
  scheduledEnd: string;
  startedAt: string | null;
  endedAt: string | null;
  lastActivityAt: string | null;
  crew: CrewMember[];
  progress: Progress;
  damagedLabels: number;
  fastScans: number;
}

export interface VisitScan {
  areaId: string;
  userId: string;
  userName: string;
  scannedAt: string;
  /** Set when it came implausibly soon after the same person's scan of another area. */
  tooFast: { afterAreaId: string; seconds: number } | null;
}

export interface Visit extends VisitListing {
  areas: { id: string; name: string }[];
  items: ChecklistItem[];
  /** Every tick in order, with those that were undone or doubled a crewmate's. */
  ticks: (Tick & { undoneAt: string | null; receivedAt: string })[];
  scans: VisitScan[];
}

export interface MissedItem {
  itemId: string;
  text: string;
  textEs: string | null;
  areaName: string | null;
  /** In how many visits it was due, and in how many of those it was not done. */
  due: number;
  missed: number;
}

export interface SiteHistory {
  from: string;
  to: string;
  /** Workdays with a visit that is over, earliest first. `missed` counts those that nobody came to. */
  days: ({ workday: string; missed: number } & Progress)[];
  mostMissed: MissedItem[];
  /** When all of an area's items were last finished in one visit, however long ago. */
  areas: { id: string; name: string; lastDoneAt: string | null }[];
}

const workdays = { from: calendarDate(), to: calendarDate() };

export const visitsRoutes = {
  getVisitBoard: route({
    method: 'GET',
    path: '/visit-board',
    summary:
      "A workday's visits, begun or not. Without `date`: today's, and those that ended in the last 12 hours.",
    access: 'manager',
    query: shape({ date: calendarDate() }),
    reply: replies<Page<VisitListing>>(),
  }),
  listVisits: route({
    method: 'GET',
    path: '/visits',
    summary: 'Visits that have begun, newest first.',
    access: 'manager',
    query: shape({ ...paging, ...workdays, siteId: reference() }),
    reply: replies<Page<VisitListing>>(),
  }),
  getVisit: route({
    method: 'GET',
    path: '/visits/:id',
    summary: 'Who did what and when, with scans, photos and skips.',
    access: 'manager',
    reply: replies<Visit>(),
  }),
  getSiteHistory: route({
    method: 'GET',
    path: '/sites/:id/checklist-history',
    summary:
      'Completion by day, the most-missed items and when each area was last done. The last 30 days unless given.',
    access: 'manager',
    query: shape(workdays),
    reply: replies<SiteHistory>(),
  }),
};

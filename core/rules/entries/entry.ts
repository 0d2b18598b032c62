import type { EntryStatus, PunchType } from '../../contract/timeclock.contract';
import { HOUR_MS, SECOND_MS, type Span } from '../durations';
import type { Position } from '../geofence';
import type { TimeFlag } from '../time-flags';

/** Longer entries count nothing until they are approved. */
export const LONGEST_ORDINARY_MS = 16 * HOUR_MS;
export const LONGEST_TYPED_MS = 24 * HOUR_MS;
/** No entry is longer, which bounds how far a search for one must look. */
export const LONGEST_ENTRY_MS = 48 * HOUR_MS;

/** Where a punch came from, least trusted first. */
export const origins = ['claim', 'queued', 'live', 'manager'] as const;
export type Origin = (typeof origins)[number];

/** A punch, as far as pairing cares. */
export interface Mark {
  id: string;
  type: PunchType;
  at: number;
  origin: Origin;
  deviceId: string | null;
  position: Position | null;
  flags: TimeFlag[];
}

export interface JoinedShift extends Span {
  id: string;
}

/** What people did: punches, claims and managers' decisions. */
export interface EntryFacts {
  id: string;
  siteId: string;
  in: Mark | null;
  out: Mark | null;
  breaks: Span[];
  shift: JoinedShift | null;
  /** A person tied its ends together, so later punches do not re-pair them. */
  pinned: boolean;
  edited: boolean;
  travel: 'paid_here' | 'declined' | null;
  /** The cleaner reported forgetting to clock out, and gave no time. */
  abandoned: boolean;
  /** A claim that adds no time awaits an answer. */
  questioned: boolean;
  sharedPhone: boolean;
  decision: 'approved' | 'void' | null;
  /** Locked periods that it turned up too late for. Null until its first approval. */
  lateFor: string[] | null;
}

/** What follows from the facts. */
export interface Judgement {
  flags: TimeFlag[];
  status: EntryStatus;
  standing: 'counted' | 'running' | 'held' | 'void';
  /** The person is clocked in on it, whether or not it is held. */
  running: boolean;
}

export type Entry = EntryFacts & Judgement;

export function newEntry(
  siteId: string,
  ends: [Mark] | [Mark, Mark],
  facts: Partial<EntryFacts> = {},
): Entry {
  return {
    id: ends[0].id,
    siteId,
    in: ends.find(mark => mark.type === 'in') ?? null,
    out: ends.find(mark => mark.type === 'out') ?? null,
    breaks: [],
    shift: null,
    pinned: ends.length === 2,
    edited: false,
    travel: null,
    abandoned: false,
    questioned: false,
    sharedPhone: false,
    decision: null,
    lateFor: null,
    flags: [],
    status: 'needs_review',
    standing: 'held',
    running: false,
    ...facts,
  };
}

export function marksOf(entry: EntryFacts): Mark[] {
  return [entry.in, entry.out].filter(mark => mark !== null);
}

export function trustIn(mark: Mark): number {
  return origins.indexOf(mark.origin);
}

/** From its first known end to its last: an instant, when it has only one. */
export function extentOf(entry: EntryFacts): Span {
  const start = (entry.in ?? entry.out)?.at ?? 0;
  return { start, end: entry.out?.at ?? start };
}

export function byStart(a: EntryFacts, b: EntryFacts): number {
  return extentOf(a).start - extentOf(b).start || (a.id < b.id ? -1 : 1);
}

/** Both ends drop their milliseconds, so the parts of a span always add up to it. */
export function secondsIn({ start, end }: Span): number {
  return Math.floor(end / SECOND_MS) - Math.floor(start / SECOND_MS);
}

export function clip(span: Span, bounds: Span): Span {
  const start = Math.max(span.start, bounds.start);
  return { start, end: Math.max(start, Math.min(span.end, bounds.end)) };
}

/** The seconds worked inside `bounds`, less unpaid breaks. */
export function workedSeconds(
  worked: Span,
  breaks: readonly Span[],
  bounds: Span = worked,
): number {
  return breaks.reduce(
    (seconds, pause) => seconds - secondsIn(clip(pause, bounds)),
    secondsIn(clip(worked, bounds)),
  );
}

export function countedSeconds(entry: Entry): number {
  return entry.standing === 'counted'
    ? workedSeconds(extentOf(entry), entry.breaks)
    : 0;
}

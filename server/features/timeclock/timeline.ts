import { MINUTE_MS, type Span } from '../../../core/rules/durations';
import {
  LONGEST_ENTRY_MS,
  marksOf,
  type Entry,
} from '../../../core/rules/entries/entry';
import { settleEntries } from '../../../core/rules/entries/settle';
import type { Lock } from '../../../core/rules/hours/pay-calendar';
import { managers, markChanged } from '../../services/events/audience';
import { announce } from '../../services/happenings';
import type { CompanyScope } from '../../services/work';
import { toEntry, toEntryRow, type MarkedEntryRow } from './entry-rows';
import type { EntryRow, PunchRow } from './timeclock.tables';
import {
  deleteEntries,
  insertPunches,
  movePunch,
  selectEntriesAround,
  selectLocks,
  upsertEntries,
} from './timeline.queries';

export interface ClockEvent {
  entryId: string;
  userId: string;
  siteId: string;
  shiftId: string | null;
  /** Null for a clock-out whose time is not known yet. */
  at: number | null;
}

declare module '../../services/happenings' {
  interface Happenings {
    /** Entries that gained a start or joined a shift: by a punch, held or not, a claim or a manager. */
    clockedIn: { entries: ClockEvent[] };
    /** Entries that gained an end, or that were reported as forgotten. */
    clockedOut: { entries: ClockEvent[] };
  }
}

/** A stretch of one person's entries, read while holding their lock. */
export interface Timeline {
  userId: string;
  entries: Entry[];
  /** Entries at the edges, which are read only so that nothing is counted over them. */
  fixedIds: ReadonlySet<string>;
  stored: ReadonlyMap<string, EntryRow>;
  locks: Lock[];
}

export interface Revision {
  timeline: Timeline;
  /** All of the timeline's entries, as `settle` returned them. */
  entries: Entry[];
  newPunches?: PunchRow[];
}

export function widen({ start, end }: Span, margin: number): Span {
  return { start: start - margin, end: end + margin };
}

export function instantSpan(at: number): Span {
  return { start: at, end: at };
}

export function timelineOf(
  userId: string,
  rows: MarkedEntryRow[],
  locks: Lock[],
  isFixed: (row: EntryRow) => boolean,
): Timeline {
  return {
    userId,
    entries: rows.map(toEntry),
    fixedIds: new Set(rows.filter(isFixed).map(({ id }) => id)),
    stored: new Map(rows.map(row => [row.id, row])),
    locks,
  };
}

/** All that a change inside `span` can affect, however long the person's history is. */
export async function readTimeline(
  scope: CompanyScope,
  userId: string,
  span: Span,
): Promise<Timeline> {
  const affected = widen(span, LONGEST_ENTRY_MS);
  const relevant = widen(affected, LONGEST_ENTRY_MS);
  return timelineOf(
    userId,
    await selectEntriesAround(scope, userId, relevant),
    await selectLocks(scope, relevant),
    ({ listedAt }) => listedAt < affected.start || listedAt > affected.end,
  );
}

/** The timeline as of now, with `changed` entries added or put in their places. */
export function settle(
  { now, company }: CompanyScope,
  timeline: Timeline,
  changed: readonly Entry[] = [],
): Entry[] {
  const changedIds = new Set(changed.map(({ id }) => id));
  return settleEntries(
    [...timeline.entries.filter(({ id }) => !changedIds.has(id)), ...changed],
    {
      now,
      graceMs: company.graceMinutes * MINUTE_MS,
      locks: timeline.locks,
      isFixed: ({ id }) => timeline.fixedIds.has(id),
    },
  );
}

function differs(row: EntryRow, stored: EntryRow): boolean {
  return (Object.keys(row) as (keyof EntryRow)[]).some(
    column => row[column] !== stored[column],
  );
}

interface Change {
  row: EntryRow;
  before: EntryRow | undefined;
}

function changesIn(
  { companyId }: CompanyScope,
  { timeline, entries }: Revision,
): Change[] {
  const { userId, stored, fixedIds } = timeline;
  return entries
    .filter(({ id }) => !fixedIds.has(id))
    .flatMap(entry => {
      const before = stored.get(entry.id);
      const row = toEntryRow(entry, {
        companyId,
        userId,
        version: before?.version ?? 0,
      });
      return before && !differs(row, before)
        ? []
        : [{ before, row: { ...row, version: row.version + 1 } }];
    });
}

function entryIdsByPunch(entries: readonly Entry[]): Map<string, string> {
  const entryIds = new Map<string, string>();
  for (const entry of entries) {
    marksOf(entry).forEach(mark => entryIds.set(mark.id, entry.id));
  }
  return entryIds;
}

async function announceClocking(
  scope: CompanyScope,
  changes: Change[],
): Promise<void> {
  const eventOf = (
    { id, userId, siteId, shiftId }: EntryRow,
    at: number | null,
  ): ClockEvent => ({ entryId: id, userId, siteId, shiftId, at });
  const hasEnded = (row: EntryRow | undefined): boolean =>
    Boolean(row?.endAt || row?.abandoned);
  const started = changes.filter(
    ({ row }) => row.startAt !== null && row.status !== 'void',
  );
  const isNewToShift = ({ row, before }: Change): boolean =>
    !before?.startAt || before.shiftId !== row.shiftId;
  const ins = started
    .filter(isNewToShift)
    .map(({ row }) => eventOf(row, row.startAt));
  const outs = started
    .filter(
      change =>
        hasEnded(change.row) &&
        (isNewToShift(change) || !hasEnded(change.before)),
    )
    .map(({ row }) => eventOf(row, row.endAt));
  if (ins.length > 0) {
    await announce(scope, 'clockedIn', { entries: ins });
  }
  if (outs.length > 0) {
    await announce(scope, 'clockedOut', { entries: outs });
  }
}

/** Stores what differs from the timelines as they were read. The only writer of punches and of their pairing. */
export async function saveRevisions(
  scope: CompanyScope,
  revisions: readonly Revision[],
): Promise<void> {
  const punches: PunchRow[] = [];
  const mergedIds: string[] = [];
  for (const { timeline, entries, newPunches = [] } of revisions) {
    const holders = entryIdsByPunch(entries);
    punches.push(
      ...newPunches.map(punch => ({
        ...punch,
        entryId: holders.get(punch.id) ?? punch.entryId,
      })),
    );
    for (const [punchId, formerId] of entryIdsByPunch(timeline.entries)) {
      const entryId = holders.get(punchId) ?? formerId;
      if (entryId !== formerId) {
        await movePunch(scope, punchId, entryId);
      }
    }
    // An "out" that arrived alone has no entry of its own once its "in" comes.
    const keptIds = new Set(entries.map(({ id }) => id));
    mergedIds.push(
      ...[...timeline.stored.keys()].filter(id => !keptIds.has(id)),
    );
  }
  const changes = revisions.flatMap(revision => changesIn(scope, revision));
  await insertPunches(scope, punches);
  await deleteEntries(scope, mergedIds);
  await upsertEntries(
    scope,
    changes.map(({ row }) => row),
  );
  await announceClocking(scope, changes);
  if (changes.length > 0) {
    markChanged(
      scope,
      {
        ...managers,
        userIds: revisions.map(({ timeline }) => timeline.userId),
      },
      'time',
      'shifts',
    );
  }
}

/** Settles and stores one change, and returns the timeline's entries after it. */
export async function revise(
  scope: CompanyScope,
  timeline: Timeline,
  changed: readonly Entry[] = [],
  newPunches: PunchRow[] = [],
): Promise<Entry[]> {
  const entries = settle(scope, timeline, changed);
  await saveRevisions(scope, [{ timeline, entries, newPunches }]);
  return entries;
}

import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  TimeEntryDetail,
  timeReviewRoutes,
} from '../../../core/contract/time-review.contract';
import type {
  Interval,
  PunchType,
} from '../../../core/contract/timeclock.contract';
import { MINUTE_MS, type Span } from '../../../core/rules/durations';
import {
  requireFittingBreaks,
  requireLocksUntouched,
  timeAddedInLocks,
} from '../../../core/rules/entries/decisions';
import {
  newEntry,
  type Entry,
  type EntryFacts,
} from '../../../core/rules/entries/entry';
import {
  checkTypedEnds,
  NO_ENDS,
  parseEnds,
  type Ends,
} from '../../../core/rules/entries/typed-ends';
import { found, type Caller } from '../../services/work';
import { selectSite } from '../sites';
import {
  instantSpan,
  joinedShift,
  newPunchRow,
  selectJoinableShifts,
  toMark,
  type PunchRow,
} from '../timeclock';
import { decideOnEntry } from './decisions.service';
import { getTimeEntry } from './entry-detail.service';
import { ReviewDesk } from './review-desk';

type Routes = typeof timeReviewRoutes;

/** A manager's own clock may run a little ahead. */
const TYPING_LEEWAY_MS = MINUTE_MS;

function parseBreaks(breaks: readonly Interval[]): Span[] {
  return breaks
    .map(({ start, end }) => ({
      start: Date.parse(start),
      end: Date.parse(end),
    }))
    .sort((a, b) => a.start - b.start);
}

async function shiftFor(
  caller: Caller,
  userId: string,
  start: { siteId: string; at: number },
): Promise<Entry['shift']> {
  return joinedShift(
    start,
    await selectJoinableShifts(caller, [userId], instantSpan(start.at)),
  );
}

interface TypedEntry extends Span {
  id: string;
  siteId: string;
  reason: string;
  asAdjustment?: boolean;
}

/** Puts a whole entry, typed by a manager, on the desk. */
export async function enterByHand(
  caller: Caller,
  desk: ReviewDesk,
  typed: TypedEntry,
  facts: Partial<EntryFacts>,
): Promise<void> {
  const { id, siteId, reason } = typed;
  const shared = {
    userId: desk.person.id,
    siteId,
    origin: 'manager',
    managerId: caller.userId,
    reason,
  } as const;
  const start = newPunchRow(caller, {
    ...shared,
    id,
    type: 'in',
    at: typed.start,
  });
  const end = newPunchRow(caller, { ...shared, type: 'out', at: typed.end });
  const entry = newEntry(siteId, [toMark(start), toMark(end)], {
    ...facts,
    edited: true,
  });
  requireFittingBreaks(entry);
  if (!typed.asAdjustment) {
    requireLocksUntouched(undefined, entry, desk.timeline.locks);
  }
  await desk.requireClearWay(entry);
  desk.record('added', entry, reason, [start, end]);
}

export async function addTimeEntry(
  caller: Caller,
  id: string,
  request: BodyOf<Routes['addTimeEntry']>,
): Promise<TimeEntryDetail> {
  const { userId, siteId } = request;
  const span = {
    start: Date.parse(request.start),
    end: Date.parse(request.end),
  };
  found(await selectSite(caller, siteId), 'siteId');
  const desk = await ReviewDesk.open(caller, userId, span);
  // Someone who has left may still be owed time, so only a client is turned away.
  if (desk.person.role === 'client') {
    throw new Refusal('not_an_employee', { field: 'userId' });
  }
  checkTypedEnds(span, NO_ENDS, caller.now + TYPING_LEEWAY_MS);
  await enterByHand(
    caller,
    desk,
    { ...request, ...span, id },
    {
      breaks: parseBreaks(request.breaks ?? []),
      shift: await shiftFor(caller, userId, { siteId, at: span.start }),
    },
  );
  if (request.approve) {
    await desk.approve(id);
  }
  await desk.save();
  return getTimeEntry(caller, id);
}

type Correction = BodyOf<Routes['correctTimeEntry']>;

/** A lock's own entries never change, so the time that new ends add to one becomes entries beside it. Gives the ends left to move. */
async function addBesideLocked(
  caller: Caller,
  desk: ReviewDesk,
  entry: Entry,
  moved: Ends,
  { reason, approve }: Correction,
): Promise<Ends> {
  const { siteId, shift, travel } = entry;
  const added = timeAddedInLocks(entry, moved, desk.timeline.locks);
  for (const span of [added.start, added.end]) {
    if (span) {
      const id = randomUUID();
      await enterByHand(
        caller,
        desk,
        { ...span, id, siteId, reason, asAdjustment: true },
        travel === 'paid_here' ? { travel } : { shift },
      );
      if (approve) {
        await desk.approve(id);
      }
    }
  }
  return {
    start: added.start ? null : moved.start,
    end: added.end ? null : moved.end,
  };
}

async function correct(
  caller: Caller,
  desk: ReviewDesk,
  entry: Entry,
  correction: Correction,
): Promise<void> {
  const { reason, asAdjustment, siteId = entry.siteId } = correction;
  const userId = desk.person.id;
  if (entry.decision === 'void') {
    throw new Refusal('entry_void');
  }
  found(await selectSite(caller, siteId), 'siteId');
  const kept = { start: entry.in?.at ?? null, end: entry.out?.at ?? null };
  const typed = parseEnds(correction);
  const wanted = {
    start: typed.start === kept.start ? null : typed.start,
    end: typed.end === kept.end ? null : typed.end,
  };
  checkTypedEnds(wanted, kept, caller.now + TYPING_LEEWAY_MS);
  // No lock has counted an entry that was never approved, so it may grow into one whole.
  const mayEnterLocks = asAdjustment && entry.lateFor === null;
  const moved =
    asAdjustment && !mayEnterLocks
      ? await addBesideLocked(caller, desk, entry, wanted, correction)
      : wanted;

  const punchAt = (type: PunchType, at: number | null): PunchRow | undefined =>
    at === null
      ? undefined
      : newPunchRow(caller, {
          userId,
          siteId,
          type,
          at,
          origin: 'manager',
          managerId: caller.userId,
          reason,
        });
  const [start, end] = [punchAt('in', moved.start), punchAt('out', moved.end)];
  const breaks = correction.breaks
    ? parseBreaks(correction.breaks)
    : entry.breaks;
  const isSameSite = siteId === entry.siteId;
  if (
    !start &&
    !end &&
    isSameSite &&
    JSON.stringify(breaks) === JSON.stringify(entry.breaks)
  ) {
    if (wanted.start === null && wanted.end === null) {
      throw new Refusal('entry_unchanged');
    }
    return;
  }

  const ends = {
    in: start ? toMark(start) : entry.in,
    out: end ? toMark(end) : entry.out,
  };
  const mayRejoin =
    ends.in && (start || !isSameSite) && entry.travel !== 'paid_here';
  const rejoined =
    mayRejoin && ends.in
      ? await shiftFor(caller, userId, { siteId, at: ends.in.at })
      : null;
  const corrected: Entry = {
    ...entry,
    ...ends,
    siteId,
    breaks,
    shift: rejoined ?? (isSameSite ? entry.shift : null),
    // While it has no "out", the cleaner's own can still close it.
    pinned: ends.out !== null,
    abandoned: entry.abandoned && ends.out === null,
    edited: true,
    decision: null,
  };
  requireFittingBreaks(corrected);
  if (!mayEnterLocks) {
    requireLocksUntouched(entry, corrected, desk.timeline.locks);
  }
  await desk.requireClearWay(corrected);
  desk.record(
    'corrected',
    corrected,
    reason,
    [start, end].filter(punch => punch !== undefined),
  );
}

export function correctTimeEntry(
  caller: Caller,
  id: string,
  correction: Correction,
): Promise<TimeEntryDetail> {
  return decideOnEntry(
    caller,
    { id, version: correction.version, ends: parseEnds(correction) },
    async (desk, entry) => {
      await correct(caller, desk, entry, correction);
      if (correction.approve) {
        await desk.approve(entry.id);
      }
    },
  );
}

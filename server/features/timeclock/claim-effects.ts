import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  PunchType,
  timeclockRoutes,
} from '../../../core/contract/timeclock.contract';
import { newEntry, type Entry } from '../../../core/rules/entries/entry';
import {
  CLOCK_TOLERANCE_MS,
  timeOfPunch,
} from '../../../core/rules/entries/punch-time';
import {
  checkTypedEnds,
  NO_ENDS,
  parseEnds,
  type Ends,
} from '../../../core/rules/entries/typed-ends';
import { found, type Caller } from '../../services/work';
import { selectSite } from '../sites';
import { selectUnendedEntry } from './claims.queries';
import { joinedShift } from './decide-punch';
import { selectVisibleEntry } from './entries.queries';
import { toMark } from './entry-rows';
import { packFlags } from './flag-bits';
import { newPunchRow } from './punch-rows';
import type { PunchRow } from './timeclock.tables';
import { instantSpan, readTimeline, settle, type Timeline } from './timeline';
import { selectJoinableShifts } from './timeline.queries';

export type ClaimRequest = BodyOf<typeof timeclockRoutes.createTimeClaim> & {
  id: string;
};

/** What a claim does to the person's time. */
interface Effect {
  timeline: Timeline;
  entry: Entry;
  punches: PunchRow[];
  ends: Ends;
}

function needed<Value>(value: Value | null | undefined, field: string): Value {
  if (value === null || value === undefined) {
    throw new Refusal('required', { field });
  }
  return value;
}

function claimedPunch(
  caller: Caller,
  { reason }: ClaimRequest,
  punch: Pick<PunchRow, 'siteId' | 'type' | 'at'> & Partial<PunchRow>,
): PunchRow {
  return newPunchRow(caller, {
    userId: caller.userId,
    origin: 'claim',
    reason,
    flags: packFlags(['claim']),
    ...punch,
  });
}

async function addPunches(
  caller: Caller,
  first: PunchRow,
  second?: PunchRow,
): Promise<Effect> {
  found(await selectSite(caller, first.siteId), 'siteId');
  const last = second ?? first;
  const span = { start: first.at, end: last.at };
  const isIn = first.type === 'in';
  const shift = isIn
    ? joinedShift(
        first,
        await selectJoinableShifts(caller, [caller.userId], span),
      )
    : null;
  return {
    timeline: await readTimeline(caller, caller.userId, span),
    entry: newEntry(
      first.siteId,
      second ? [toMark(first), toMark(second)] : [toMark(first)],
      { shift },
    ),
    punches: second ? [first, second] : [first],
    ends: {
      start: isIn ? first.at : null,
      end: last.type === 'out' ? last.at : null,
    },
  };
}

function claimWholeEntry(caller: Caller, claim: ClaimRequest): Promise<Effect> {
  const ends = parseEnds(claim);
  const siteId = needed(claim.siteId, 'siteId');
  const [start, end] = [needed(ends.start, 'start'), needed(ends.end, 'end')];
  checkTypedEnds(ends, NO_ENDS, caller.now + CLOCK_TOLERANCE_MS);
  return addPunches(
    caller,
    claimedPunch(caller, claim, {
      id: claim.id,
      siteId,
      type: 'in',
      at: start,
    }),
    claimedPunch(caller, claim, { siteId, type: 'out', at: end }),
  );
}

/** A punch without a position. With no time it is made now, and is whichever comes next. */
async function claimOnePunch(
  caller: Caller,
  claim: ClaimRequest,
): Promise<Effect> {
  const { start, end } = parseEnds(claim);
  const { now } = caller;
  const deviceTime = start ?? end ?? now;
  const sentAt =
    claim.sentAt && (start ?? end) ? Date.parse(claim.sentAt) : now;
  const { at, flags } = timeOfPunch({
    deviceTime,
    sentAt,
    serverTime: now,
    queued: true,
  });
  if (flags.includes('future') && !claim.queued) {
    throw new Refusal('time_in_future', { field: start ? 'start' : 'end' });
  }
  const running = settle(
    caller,
    await readTimeline(caller, caller.userId, instantSpan(at)),
  ).find(entry => entry.running);
  const type: PunchType = start || (!end && !running) ? 'in' : 'out';
  const siteId = needed(
    claim.siteId ?? (type === 'out' ? running?.siteId : null),
    'siteId',
  );
  return addPunches(
    caller,
    claimedPunch(caller, claim, {
      id: claim.id,
      siteId,
      type,
      at,
      deviceTime,
      flags: packFlags(['claim', ...flags]),
    }),
  );
}

async function findClaimedEntry(
  caller: Caller,
  { kind, entryId }: ClaimRequest,
  { end }: Ends,
): Promise<{ id: string; listedAt: number }> {
  if (kind === 'dispute' || entryId) {
    const entry = await selectVisibleEntry(caller, needed(entryId, 'entryId'));
    return found(
      entry?.userId === caller.userId ? entry : undefined,
      'entryId',
    );
  }
  const entry = await selectUnendedEntry(
    caller,
    end ?? caller.now + CLOCK_TOLERANCE_MS,
  );
  if (!entry) {
    throw new Refusal('not_clocked_in');
  }
  return entry;
}

async function claimOnEntry(
  caller: Caller,
  claim: ClaimRequest,
): Promise<Effect> {
  const typed = parseEnds(claim);
  const ends = claim.kind === 'forgot_out' ? { ...typed, start: null } : typed;
  const { id, listedAt } = await findClaimedEntry(caller, claim, ends);
  const timeline = await readTimeline(
    caller,
    caller.userId,
    instantSpan(listedAt),
  );
  const entry = found(timeline.entries.find(each => each.id === id));
  if (entry.decision === 'void') {
    throw new Refusal('entry_void');
  }
  checkTypedEnds(
    ends,
    { start: entry.in?.at ?? null, end: entry.out?.at ?? null },
    caller.now + CLOCK_TOLERANCE_MS,
  );

  const isForgotten = claim.kind === 'forgot_out' && entry.out === null;
  if (isForgotten && ends.end !== null) {
    const out = claimedPunch(caller, claim, {
      id: claim.id,
      siteId: entry.siteId,
      type: 'out',
      at: ends.end,
    });
    return {
      timeline,
      ends,
      punches: [out],
      entry: { ...entry, out: toMark(out), pinned: true },
    };
  }
  const facts = {
    questioned: true,
    abandoned: entry.abandoned || isForgotten,
    pinned: entry.pinned || entry.in === null,
  };
  return { timeline, ends, punches: [], entry: { ...entry, ...facts } };
}

export function effectOf(caller: Caller, claim: ClaimRequest): Promise<Effect> {
  if (claim.kind === 'forgot_out' || claim.kind === 'dispute') {
    return claimOnEntry(caller, claim);
  }
  const isWhole = claim.kind === 'not_punched' || (claim.start && claim.end);
  return isWhole
    ? claimWholeEntry(caller, claim)
    : claimOnePunch(caller, claim);
}

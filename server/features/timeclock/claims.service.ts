import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  PunchType,
  TimeClaim,
  timeclockRoutes,
} from '../../../core/contract/timeclock.contract';
import { toIso } from '../../../core/rules/durations';
import {
  marksOf,
  newEntry,
  type Entry,
} from '../../../core/rules/entries/entry';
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
import { mapPage } from '../../services/database/paging';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { lockUser } from '../people';
import { selectSite } from '../sites';
import {
  insertClaim,
  selectClaimPage,
  selectOwnClaim,
  selectUnendedEntry,
  type ListedClaim,
} from './claims.queries';
import { joinedShift } from './decide-punch';
import { selectVisibleEntry } from './entries.queries';
import { toMark } from './entry-rows';
import { packFlags } from './flag-bits';
import { newPunchRow } from './punch-rows';
import type { PunchRow } from './timeclock.tables';
import {
  instantSpan,
  readTimeline,
  revise,
  settle,
  type Timeline,
} from './timeline';
import { selectJoinableShifts } from './timeline.queries';

type ClaimRequest = BodyOf<typeof timeclockRoutes.createTimeClaim> & {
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

function effectOf(caller: Caller, claim: ClaimRequest): Promise<Effect> {
  if (claim.kind === 'forgot_out' || claim.kind === 'dispute') {
    return claimOnEntry(caller, claim);
  }
  const isWhole = claim.kind === 'not_punched' || (claim.start && claim.end);
  return isWhole
    ? claimWholeEntry(caller, claim)
    : claimOnePunch(caller, claim);
}

export function toClaim(row: ListedClaim): TimeClaim {
  return {
    id: row.id,
    kind: row.kind,
    reason: row.reason,
    userId: row.userId,
    siteId: row.siteId,
    siteName: row.siteName,
    entryId: row.entryId,
    start: toIso(row.startAt),
    end: toIso(row.endAt),
    createdAt: toIso(row.createdAt),
    status: row.status,
    answer: row.answer,
    answeredByName: row.answeredByName,
    answeredAt: toIso(row.answeredAt),
  };
}

export async function getOwnClaim(
  caller: Caller,
  id: string,
): Promise<TimeClaim> {
  return toClaim(found(await selectOwnClaim(caller, id)));
}

export async function fileClaim(
  caller: Caller,
  claim: ClaimRequest,
): Promise<TimeClaim> {
  const { companyId, userId } = caller;
  await lockUser(caller, userId);
  const { timeline, entry, punches, ends } = await effectOf(caller, claim);
  await revise(caller, timeline, [entry], punches);
  await insertClaim(caller, {
    id: claim.id,
    companyId,
    userId,
    siteId: entry.siteId,
    punchId: found(punches[0] ?? marksOf(entry)[0]).id,
    kind: claim.kind,
    reason: claim.reason,
    startAt: ends.start,
    endAt: ends.end,
    createdAt: caller.now,
    status: 'pending',
    answer: null,
    answeredBy: null,
    answeredAt: null,
  });
  markChanged(caller, { ...managers, userIds: [userId] }, 'time');
  return getOwnClaim(caller, claim.id);
}

export async function listClaims(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listTimeClaims>,
): Promise<Page<TimeClaim>> {
  return mapPage(await selectClaimPage(caller, filter), toClaim);
}

import type { BodyOf } from '../../contract/route';
import type { Shift } from '../../contract/schedule.contract';
import type { timeclockRoutes } from '../../contract/timeclock.contract';
import { toIso } from '../durations';
import { LONGEST_ORDINARY_MS } from '../entries/entry';
import { shiftJoinedBy } from '../shift-match';
import type { ClockSnapshot, Stint } from './snapshot';

export type PunchBody = BodyOf<typeof timeclockRoutes.createPunch>;
export type ClaimBody = BodyOf<typeof timeclockRoutes.createTimeClaim>;

interface MoveIn {
  type: 'in';
  id: string;
  siteId: string;
  siteName: string;
  /** By the phone's clock. */
  at: number;
  /** Counting nothing until a manager decides, as all claimed time does. */
  held: boolean;
}

interface MoveOut extends Pick<MoveIn, 'siteId' | 'at' | 'held'> {
  type: 'out';
}

interface MoveForgotOut {
  type: 'forgot_out';
  entryId: string;
  end: string | null;
}

/** What a punch or a claim does to whether its author is clocked in. */
export type ClockMove = MoveIn | MoveOut | MoveForgotOut;

interface MoveFacts {
  id: string;
  siteName: string;
  held?: boolean;
}

export function moveOfPunch(
  { type, siteId, deviceTime }: PunchBody,
  { id, siteName, held = false }: MoveFacts,
): ClockMove {
  const at = Date.parse(deviceTime);
  return { type, id, siteId, siteName, at, held };
}

/** Null for a claim about the past, which leaves the clock as it is. */
export function moveOfClaim(
  { kind, siteId, entryId, start, end }: ClaimBody,
  { id, siteName }: MoveFacts,
): ClockMove | null {
  if (kind === 'forgot_out' && entryId) {
    return { type: 'forgot_out', entryId, end: end ?? null };
  }
  const time = start ?? end;
  if (kind !== 'no_location' || !siteId || !time) {
    return null;
  }
  const [type, at] = [start ? 'in' : 'out', Date.parse(time)] as const;
  return { type, id, siteId, siteName, at, held: true };
}

export function isOverdue({ start }: Stint, now: number): boolean {
  return now - Date.parse(start) > LONGEST_ORDINARY_MS;
}

export function shiftJoinedAt(
  shifts: readonly Shift[],
  arrival: { siteId: string; at: number },
): Shift | undefined {
  const spans = shifts.map(shift => ({
    shift,
    siteId: shift.siteId,
    start: Date.parse(shift.start),
    end: Date.parse(shift.end),
  }));
  return shiftJoinedBy(arrival, spans)?.shift;
}

function withStatus(
  shifts: Shift[],
  id: string | null,
  status: Shift['status'],
): Shift[] {
  return shifts.map(shift => (shift.id === id ? { ...shift, status } : shift));
}

function clockIn(snapshot: ClockSnapshot, move: MoveIn): ClockSnapshot {
  const { open, forgotten, last, shifts, correctionMs } = snapshot;
  const { id, siteId, siteName, held } = move;
  const at = move.at + correctionMs;
  const isKnown = [open, forgotten, last].some(stint => stint?.id === id);
  if (isKnown || (open && !open.held && !isOverdue(open, at))) {
    return snapshot;
  }
  const shiftId = shiftJoinedAt(shifts, { siteId, at })?.id ?? null;
  return {
    ...snapshot,
    shifts: withStatus(shifts, shiftId, 'in_progress'),
    forgotten: open && isOverdue(open, at) ? open : forgotten,
    open: {
      ...{ id, siteId, siteName, shiftId, held },
      start: toIso(at),
      end: null,
    },
  };
}

function close(
  snapshot: ClockSnapshot,
  stint: Stint,
  end: string | null,
  held: boolean,
): ClockSnapshot {
  const unless = (other: Stint | null): Stint | null =>
    other?.id === stint.id ? null : other;
  const ended: Stint = { ...stint, end, held: stint.held || held };
  const isLatest = !snapshot.last || snapshot.last.start <= stint.start;
  return {
    ...snapshot,
    shifts: withStatus(snapshot.shifts, stint.shiftId, 'done'),
    open: unless(snapshot.open),
    forgotten: unless(snapshot.forgotten),
    last: end && isLatest ? ended : snapshot.last,
  };
}

/**
 * The state after a move. A move that the snapshot already shows changes nothing,
 * because a write whose reply was lost is both on the server and in the outbox.
 */
export function applyMove(
  snapshot: ClockSnapshot,
  move: ClockMove,
): ClockSnapshot {
  if (move.type === 'in') {
    return clockIn(snapshot, move);
  }
  const { open, forgotten, correctionMs } = snapshot;
  if (move.type === 'forgot_out') {
    const stint = [open, forgotten].find(each => each?.id === move.entryId);
    return stint ? close(snapshot, stint, move.end, true) : snapshot;
  }
  const at = move.at + correctionMs;
  return open?.siteId === move.siteId && Date.parse(open.start) <= at
    ? close(snapshot, open, toIso(at), move.held)
    : snapshot;
}

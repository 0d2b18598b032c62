import type { Shift } from '../../contract/schedule.contract';
import { HOUR_MS } from '../durations';
import { LONGEST_ORDINARY_MS } from '../entries/entry';
import { shiftStatusOf } from '../shift-status';
import { applyMove, isOverdue, shiftJoinedAt, type ClockMove } from './moves';
import type { ClockSnapshot } from './snapshot';

const OVERSTAY_MS = 2 * HOUR_MS;
const LONGEST_UNSCHEDULED_MS = 10 * HOUR_MS;

/** Where a person stands with the clock, as their phone shows it. */
export interface ClockStanding extends Omit<ClockSnapshot, 'correctionMs'> {
  /** The phone's time, or the server's when the phone's clock is wrong. */
  now: number;
  /** The open entry's shift, or else the current or next one. */
  shift: Shift | null;
  /** The shifts that an "in" would join now, those not yet worked first. */
  due: Shift[];
  /** Not yet begun, and not `shift`. */
  later: Shift[];
  /** Clocked in for so long that the clock-out may have been forgotten. */
  overstays: boolean;
}

function asOf(shift: Shift, now: number): Shift {
  return shift.status === 'scheduled'
    ? { ...shift, status: shiftStatusOf(Date.parse(shift.start), 'none', now) }
    : shift;
}

/** The server's state, then the moves that still wait in the outbox, then the time that has passed. */
export function standingOf(
  snapshot: ClockSnapshot,
  moves: readonly ClockMove[],
  phoneTime: number,
): ClockStanding {
  const state = moves.reduce(applyMove, snapshot);
  const now = phoneTime + state.correctionMs;
  const overdue = state.open && isOverdue(state.open, now) ? state.open : null;
  const open = overdue ? null : state.open;
  const shifts = state.shifts.map(shift => asOf(shift, now));
  const due = shifts
    .filter(
      shift =>
        shiftJoinedAt(shifts, { siteId: shift.siteId, at: now }) === shift,
    )
    .sort((a, b) => Number(a.status === 'done') - Number(b.status === 'done'));
  const ahead = shifts.filter(({ start }) => Date.parse(start) > now);
  const shift = open
    ? shifts.find(({ id }) => id === open.shiftId)
    : (due[0] ?? ahead[0]);
  const endedAt = Date.parse(state.last?.end ?? '');
  const overstayFrom = shift
    ? Date.parse(shift.end) + OVERSTAY_MS
    : Date.parse(open?.start ?? '') + LONGEST_UNSCHEDULED_MS;
  return {
    now,
    open,
    shifts,
    due,
    sites: state.sites,
    shift: shift ?? null,
    later: ahead.filter(other => other !== shift),
    overstays: open !== null && now > overstayFrom,
    forgotten: overdue ?? state.forgotten,
    last: now - endedAt <= LONGEST_ORDINARY_MS ? state.last : null,
  };
}

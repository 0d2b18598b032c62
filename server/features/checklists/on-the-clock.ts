import { Refusal } from '../../../core/contract/refusal';
import { LONGEST_ENTRY_MS } from '../../../core/rules/entries/entry';
import {
  CLOCK_TOLERANCE_MS,
  clockCorrection,
  liesInFuture,
} from '../../../core/rules/entries/punch-time';
import { found, type Caller } from '../../services/work';
import { lockSite } from '../areas';
import { earliest } from './attendance';
import type { VisitRow } from './checklists.tables';
import {
  selectShifts,
  selectStints,
  type CrewShift,
  type Stint,
} from './crews.queries';
import { planShifts } from './plans';
import { endIfOver, joinVisit } from './visit-life.service';
import { selectVisit } from './visits.queries';

export interface Attempt {
  queued?: boolean;
  sentAt?: string;
}

/** A phone's time by the server's clock, corrected as a punch's is. Now, if none was given. */
export function timeOf(
  { now }: Caller,
  deviceTime: string | undefined,
  { sentAt }: Attempt,
): number {
  if (!deviceTime) {
    return now;
  }
  const at =
    Date.parse(deviceTime) +
    (sentAt ? clockCorrection(Date.parse(sentAt), now) : 0);
  return liesInFuture(at, now) ? now : at;
}

function wasOnTheClock(
  shift: CrewShift,
  stints: readonly Stint[],
  at: number,
  { queued }: Attempt,
): boolean {
  return stints.some(({ startAt, endAt }) => {
    if (startAt === null) {
      return false;
    }
    const end = endAt ?? startAt + LONGEST_ENTRY_MS;
    // A manager may have shortened the entry while the tick waited on the phone.
    return queued
      ? at >= Math.min(startAt, shift.startAt) - CLOCK_TOLERANCE_MS &&
          at <= Math.max(end, shift.endAt) + CLOCK_TOLERANCE_MS
      : at >= startAt - CLOCK_TOLERANCE_MS && at <= end;
  });
}

/** Locks the visit that the caller was working on at that instant. */
export async function enterVisit(
  caller: Caller,
  shiftId: string,
  at: number,
  attempt: Attempt,
): Promise<VisitRow> {
  const [named] = await selectShifts(caller, [shiftId]);
  if (named?.userId !== caller.userId) {
    throw new Refusal('not_on_visit');
  }
  const stints = await selectStints(caller, [named]);
  if (!wasOnTheClock(named, stints, at, attempt)) {
    throw new Refusal('tick_off_the_clock');
  }
  await lockSite(caller, named.siteId);
  if (named.visitId) {
    return found(await selectVisit(caller, named.visitId));
  }
  // The shift had no checklist when its clock-in arrived.
  const [plan] = await planShifts(
    caller,
    await selectShifts(caller, [shiftId]),
  );
  const arrivedAt = earliest(stints.map(({ startAt }) => startAt)) ?? at;
  const joined = await joinVisit(caller, found(plan), arrivedAt);
  await endIfOver(caller, joined);
  return found(await selectVisit(caller, joined.id));
}

import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf } from '../../../core/contract/route';
import type {
  Punch,
  timeclockRoutes,
} from '../../../core/contract/timeclock.contract';
import { newEntry, type JoinedShift } from '../../../core/rules/entries/entry';
import {
  entryHolding,
  orderBrokenBy,
} from '../../../core/rules/entries/punch-order';
import { timeOfPunch } from '../../../core/rules/entries/punch-time';
import { checkFence } from '../../../core/rules/geofence';
import { shiftJoinedBy } from '../../../core/rules/shift-match';
import { found, type Caller } from '../../services/work';
import type { SiteFacts } from '../sites';
import { toMark } from './entry-rows';
import { packFlags, unpackFlags } from './flag-bits';
import { newPunchRow, toPunchIn } from './punch-rows';
import type { PunchRow } from './timeclock.tables';
import { settle, type Revision, type Timeline } from './timeline';
import type { OwnShift } from './timeline.queries';

export type PunchRequest = BodyOf<typeof timeclockRoutes.createPunch>;

export type FencedSite = Pick<
  SiteFacts,
  'id' | 'name' | 'lat' | 'lng' | 'radiusM' | 'archived'
>;

export interface Surroundings {
  timeline: Timeline;
  shifts: readonly OwnShift[];
  sharedPhone: boolean;
}

export interface PunchDecision extends Revision {
  punch: Punch;
}

function refuseLive(
  request: PunchRequest,
  site: FencedSite,
  row: PunchRow,
): void {
  const { verdict, distanceM } = checkFence(site, request);
  if (site.archived && request.type === 'in') {
    throw new Refusal('site_archived', { field: 'siteId' });
  }
  if (verdict === 'weak') {
    throw new Refusal('weak_fix', { accuracyM: Math.ceil(request.accuracyM) });
  }
  if (verdict === 'outside') {
    throw new Refusal('outside_fence', {
      distanceM,
      radiusM: site.radiusM,
      siteName: site.name,
    });
  }
  if (unpackFlags(row.flags).includes('future')) {
    throw new Refusal('time_in_future', { field: 'deviceTime' });
  }
}

/** Checks all that a punch can be judged on by itself: its place and its time. */
export function admitPunch(
  caller: Caller,
  id: string,
  request: PunchRequest,
  site: FencedSite,
): PunchRow {
  const { queued = false, sentAt } = request;
  const deviceTime = Date.parse(request.deviceTime);
  const { at, flags } = timeOfPunch({
    deviceTime,
    sentAt: sentAt ? Date.parse(sentAt) : null,
    serverTime: caller.now,
    queued,
  });
  if (caller.deactivatedAt !== null) {
    if (!queued || at > caller.deactivatedAt) {
      throw new Refusal('signed_out');
    }
    flags.push('deactivated');
  }
  if (checkFence(site, request).verdict !== 'inside') {
    flags.push('outside_fence');
  }
  if (request.mocked) {
    flags.push('mocked');
  }
  const row = newPunchRow(caller, {
    id,
    userId: caller.userId,
    siteId: site.id,
    type: request.type,
    origin: queued ? 'queued' : 'live',
    at,
    deviceTime,
    flags: packFlags(flags),
    deviceId: request.deviceId ?? null,
    lat: request.lat,
    lng: request.lng,
    accuracyM: request.accuracyM,
    fenceLat: site.lat,
    fenceLng: site.lng,
    fenceRadiusM: site.radiusM,
  });
  if (!queued) {
    refuseLive(request, site, row);
  }
  return row;
}

export function joinedShift(
  start: { siteId: string; at: number },
  shifts: readonly OwnShift[],
): JoinedShift | null {
  const shift = shiftJoinedBy(start, shifts);
  return shift ? { id: shift.id, start: shift.start, end: shift.end } : null;
}

/** Places an admitted punch among the person's others. It reads and writes nothing. */
export function decidePunch(
  caller: Caller,
  row: PunchRow,
  { timeline, shifts, sharedPhone }: Surroundings,
): PunchDecision {
  const mark = toMark(row);
  const shift = row.type === 'in' ? joinedShift(row, shifts) : null;
  let entries = settle(caller, timeline, [
    newEntry(row.siteId, [mark], { shift }),
  ]);
  if (row.origin === 'live') {
    const broken = orderBrokenBy(mark, {
      before: settle(caller, timeline),
      after: entries,
      locks: timeline.locks,
    });
    if (broken) {
      throw new Refusal(broken);
    }
  }
  if (sharedPhone) {
    entries = settle(caller, { ...timeline, entries }, [
      { ...found(entryHolding(row.id, entries)), sharedPhone },
    ]);
  }
  const entry = found(entryHolding(row.id, entries));
  const holder = {
    shiftId: entry.shift?.id ?? null,
    standing: entry.standing,
    inPunchId: entry.in?.id ?? null,
    outPunchId: entry.out?.id ?? null,
    entryFlags: packFlags(entry.flags),
  };
  const punch = toPunchIn(holder, { ...row, entryId: entry.id });
  return { timeline, entries, newPunches: [row], punch };
}

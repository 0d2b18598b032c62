import { randomUUID } from 'node:crypto';
import type { Punch } from '../../../core/contract/timeclock.contract';
import { toIso } from '../../../core/rules/durations';
import { distanceBetween } from '../../../core/rules/geofence';
import { worstFirst, type TimeFlag } from '../../../core/rules/time-flags';
import type { CompanyScope } from '../../services/work';
import { unpackFlags } from './flag-bits';
import type { EntryRow, PunchRow } from './timeclock.tables';

/** What a punch shows of itself. */
export type ShownPunch = Omit<PunchRow, 'companyId' | 'deviceId'>;

/** What a punch shows of the entry that holds it. */
export interface Holder extends Pick<
  EntryRow,
  'shiftId' | 'standing' | 'inPunchId' | 'outPunchId'
> {
  entryFlags: number;
}

const flagsFromEntry: Record<PunchRow['type'], TimeFlag[]> = {
  in: [
    'overlap',
    'locked_period',
    'unscheduled',
    'impossible_travel',
    'shared_device',
  ],
  out: ['overlap', 'locked_period', 'missing_in', 'over_16h', 'shared_device'],
};

/** A punch with no position, as a manager or a claim makes it, unless `details` add one. */
export function newPunchRow(
  { companyId, now }: CompanyScope,
  details: Pick<PunchRow, 'userId' | 'siteId' | 'type' | 'origin' | 'at'> &
    Partial<PunchRow>,
): PunchRow {
  const id = details.id ?? randomUUID();
  return {
    companyId,
    entryId: id,
    deviceTime: details.at,
    serverTime: now,
    flags: 0,
    deviceId: null,
    lat: null,
    lng: null,
    accuracyM: null,
    fenceLat: null,
    fenceLng: null,
    fenceRadiusM: null,
    managerId: null,
    reason: null,
    ...details,
    id,
  };
}

export function toPunch(row: ShownPunch & Holder): Punch {
  return toPunchIn(row, row);
}

export function toPunchIn(holder: Holder, row: ShownPunch): Punch {
  const { id, type, lat, lng, fenceLat, fenceLng, fenceRadiusM } = row;
  const position = lat === null || lng === null ? null : { lat, lng };
  const fence =
    fenceLat === null || fenceLng === null || fenceRadiusM === null
      ? null
      : { lat: fenceLat, lng: fenceLng, radiusM: fenceRadiusM };
  const replaced = id !== holder.inPunchId && id !== holder.outPunchId;
  const ownFlags = unpackFlags(row.flags);
  const entryFlags = replaced
    ? []
    : unpackFlags(holder.entryFlags).filter(flag =>
        flagsFromEntry[type].includes(flag),
      );
  const deviceTime = toIso(row.deviceTime);
  return {
    id,
    entryId: row.entryId,
    shiftId: holder.shiftId,
    userId: row.userId,
    siteId: row.siteId,
    type,
    deviceTime,
    serverTime: toIso(row.serverTime),
    countedTime: row.at === row.deviceTime ? deviceTime : toIso(row.at),
    lat,
    lng,
    accuracyM: row.accuracyM,
    distanceM:
      position && fence && Math.round(distanceBetween(fence, position)),
    fence,
    insideFence: position !== null && !ownFlags.includes('outside_fence'),
    source: position ? 'device' : 'manual',
    editReason: row.reason,
    authorId: row.managerId ?? row.userId,
    queued: row.origin === 'queued',
    flags: worstFirst([...ownFlags, ...entryFlags]),
    held: holder.standing === 'held' && !replaced,
    replaced,
  };
}

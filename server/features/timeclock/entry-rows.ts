import type { Span } from '../../../core/rules/durations';
import {
  countedSeconds,
  extentOf,
  marksOf,
  type Entry,
  type Mark,
} from '../../../core/rules/entries/entry';
import { timeFlags } from '../../../core/rules/time-flags';
import { toBit, type Bit } from '../../services/database/tables';
import { packFlags, unpackFlags } from './flag-bits';
import type { EntryRow, PunchRow } from './timeclock.tables';

type MarkColumn = 'origin' | 'deviceId' | 'lat' | 'lng' | 'flags';
type MarkColumns<End extends string> = {
  [Column in MarkColumn as `${End}_${Column}`]: PunchRow[Column] | null;
};

/** An entry with what pairing needs of its two punches. */
export type MarkedEntryRow = EntryRow & MarkColumns<'in'> & MarkColumns<'out'>;

export function toMark(
  punch: Pick<PunchRow, 'id' | 'type' | 'at' | MarkColumn>,
): Mark {
  const { id, type, at, origin, deviceId, lat, lng } = punch;
  const position = lat === null || lng === null ? null : { lat, lng };
  return {
    id,
    type,
    at,
    origin,
    deviceId,
    position,
    flags: unpackFlags(punch.flags),
  };
}

function markAt(type: 'in' | 'out', row: MarkedEntryRow): Mark | null {
  const [id, at] =
    type === 'in' ? [row.inPunchId, row.startAt] : [row.outPunchId, row.endAt];
  const origin = row[`${type}_origin`];
  if (id === null || at === null || origin === null) {
    return null;
  }
  return toMark({
    id,
    type,
    at,
    origin,
    deviceId: row[`${type}_deviceId`],
    lat: row[`${type}_lat`],
    lng: row[`${type}_lng`],
    flags: row[`${type}_flags`] ?? 0,
  });
}

export function breaksOf({ breaks }: Pick<EntryRow, 'breaks'>): Span[] {
  return breaks ? JSON.parse(breaks) : [];
}

export function lateForOf({
  lateFor,
}: Pick<EntryRow, 'lateFor'>): string[] | null {
  return lateFor === null ? null : JSON.parse(lateFor);
}

export function toEntry(row: MarkedEntryRow): Entry {
  const { shiftId, shiftStartAt, shiftEndAt } = row;
  return {
    id: row.id,
    siteId: row.siteId,
    in: markAt('in', row),
    out: markAt('out', row),
    breaks: breaksOf(row),
    shift:
      shiftId && shiftStartAt && shiftEndAt
        ? { id: shiftId, start: shiftStartAt, end: shiftEndAt }
        : null,
    pinned: row.pinned === 1,
    edited: row.edited === 1,
    travel: row.travel,
    abandoned: row.abandoned === 1,
    questioned: row.questioned === 1,
    sharedPhone: row.sharedPhone === 1,
    decision: row.decision,
    lateFor: lateForOf(row),
    flags: unpackFlags(row.flags),
    status: row.status,
    standing: row.standing,
    running: row.running === 1,
  };
}

function severityOf({ status, decision, flags }: Entry): number | null {
  // An approved entry's flags are decided, so only a claim brings it back.
  const worst = decision === 'approved' ? 'claim' : flags[0];
  return status === 'needs_review' && worst ? timeFlags.indexOf(worst) : null;
}

function passedFence(entry: Entry): Bit | null {
  const located = marksOf(entry).filter(mark => mark.position);
  return located.length
    ? toBit(!located.some(mark => mark.flags.includes('outside_fence')))
    : null;
}

export function toEntryRow(
  entry: Entry,
  {
    companyId,
    userId,
    version,
  }: Pick<EntryRow, 'companyId' | 'userId' | 'version'>,
): EntryRow {
  return {
    id: entry.id,
    companyId,
    userId,
    siteId: entry.siteId,
    shiftId: entry.shift?.id ?? null,
    shiftStartAt: entry.shift?.start ?? null,
    shiftEndAt: entry.shift?.end ?? null,
    inPunchId: entry.in?.id ?? null,
    outPunchId: entry.out?.id ?? null,
    startAt: entry.in?.at ?? null,
    endAt: entry.out?.at ?? null,
    listedAt: extentOf(entry).start,
    breaks: entry.breaks.length ? JSON.stringify(entry.breaks) : null,
    pinned: toBit(entry.pinned),
    edited: toBit(entry.edited),
    abandoned: toBit(entry.abandoned),
    questioned: toBit(entry.questioned),
    sharedPhone: toBit(entry.sharedPhone),
    travel: entry.travel,
    decision: entry.decision,
    lateFor: entry.lateFor && JSON.stringify(entry.lateFor),
    status: entry.status,
    standing: entry.standing,
    running: toBit(entry.running),
    flags: packFlags(entry.flags),
    severity: severityOf(entry),
    insideFence: passedFence(entry),
    seconds: countedSeconds(entry),
    version,
  };
}

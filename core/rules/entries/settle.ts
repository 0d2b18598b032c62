import type { Span } from '../durations';
import { overlaps } from '../durations';
import { worstFirst, type TimeFlag } from '../time-flags';
import { advisoriesOf } from './advisories';
import {
  LONGEST_ORDINARY_MS,
  byStart,
  extentOf,
  marksOf,
  origins,
  trustIn,
  type Entry,
  type EntryFacts,
  type Judgement,
  type Mark,
} from './entry';
import { pairPunches } from './pairing';
import { liesInFuture } from './punch-time';

export interface LockedSpan extends Span {
  id: string;
}

export interface Setting {
  now: number;
  graceMs: number;
  locks: readonly LockedSpan[];
  /** Entries at the edge of what was loaded: they are respected, and not judged again. */
  isFixed?: (entry: Entry) => boolean;
}

const heldPunchFlags: TimeFlag[] = ['outside_fence', 'future', 'deactivated'];

function locksOver<Lock extends Span>(
  entry: EntryFacts,
  locks: readonly Lock[],
): Lock[] {
  const { start, end } = extentOf(entry);
  // An "in" belongs to the moment after it, and an "out" to the moment before.
  const extent = {
    start: entry.in ? start : start - 1,
    end: entry.out ? end : end + 1,
  };
  return locks.filter(lock => overlaps(lock, extent));
}

/** Locks that cover some of an entry without having counted it. */
export function locksMissed<Lock extends LockedSpan>(
  entry: EntryFacts,
  locks: readonly Lock[],
): Lock[] {
  return locksOver(entry, locks).filter(
    lock => entry.lateFor?.includes(lock.id) ?? true,
  );
}

export function isHeldPunch(mark: Mark, locks: readonly Span[]): boolean {
  return (
    mark.flags.some(flag => heldPunchFlags.includes(flag)) ||
    locks.some(lock => overlaps(lock, { start: mark.at, end: mark.at }))
  );
}

/** Reasons not to count an entry, whatever other entries there are. */
function holdsOn(entry: Entry, { locks }: Setting): TimeFlag[] {
  const { start, end } = extentOf(entry);
  const holds = marksOf(entry)
    .flatMap(mark => mark.flags)
    .filter(flag => flag === 'claim' || heldPunchFlags.includes(flag));
  if (end - start > LONGEST_ORDINARY_MS) {
    holds.push('over_16h');
  }
  if (locksMissed(entry, locks).length > 0) {
    holds.push('locked_period');
  }
  return holds;
}

/** Of two entries that cover the same minute, the one with the higher rank counts. */
function rankOf(entry: Entry): number {
  return entry.edited
    ? origins.length
    : Math.max(...marksOf(entry).map(trustIn));
}

function clashes(entry: Entry, counted: readonly Entry[]): boolean {
  const extent = extentOf(entry);
  return counted.some(
    other => other !== entry && overlaps(extent, extentOf(other)),
  );
}

function chooseCounted(timeline: Entry[], setting: Setting): Entry[] {
  const isKept = (entry: Entry): boolean =>
    entry.decision !== null || Boolean(setting.isFixed?.(entry));
  const counted = timeline.filter(
    entry =>
      entry.decision === 'approved' ||
      (isKept(entry) && entry.standing === 'counted'),
  );
  const contenders = timeline
    .filter(entry => !isKept(entry) && entry.in && entry.out)
    .filter(entry => holdsOn(entry, setting).length === 0)
    .sort((a, b) => rankOf(b) - rankOf(a) || byStart(a, b));
  for (const entry of contenders) {
    if (!clashes(entry, counted)) {
      counted.push(entry);
    }
  }
  return counted;
}

/** Whether nothing ended an entry that has no "out", in its first 16 hours. */
function wasLeftOpen(entry: Entry, counted: readonly Entry[]): boolean {
  const { start } = extentOf(entry);
  const ordinaryLength = { start, end: start + LONGEST_ORDINARY_MS };
  return (
    entry.out === null &&
    !entry.abandoned &&
    !counted.some(other => overlaps(extentOf(other), ordinaryLength))
  );
}

function isOverdue(entry: Entry, now: number): boolean {
  return now - extentOf(entry).start >= LONGEST_ORDINARY_MS;
}

/** A person is clocked in on at most one entry. */
function chooseRunning(
  timeline: Entry[],
  counted: Entry[],
  { now, locks }: Setting,
): Entry | undefined {
  const standingOf = (entry: Entry): number =>
    entry.in && !isHeldPunch(entry.in, locks) ? rankOf(entry) : -1;
  return timeline
    .filter(
      entry =>
        wasLeftOpen(entry, counted) &&
        !isOverdue(entry, now) &&
        !liesInFuture(extentOf(entry).start, now),
    )
    .sort((a, b) => standingOf(b) - standingOf(a) || byStart(a, b))[0];
}

interface Picture {
  timeline: Entry[];
  counted: Entry[];
  running: Entry | undefined;
}

function faultsOf(
  entry: Entry,
  { counted, running }: Picture,
  now: number,
): TimeFlag[] {
  const faults: TimeFlag[] = [];
  const isSecondIn =
    !entry.out && !entry.abandoned && running && byStart(running, entry) < 0;
  if (clashes(entry, counted) || (isSecondIn && entry !== running)) {
    faults.push('overlap');
  }
  if (!entry.in) {
    faults.push('missing_in');
  }
  if (!entry.out && entry !== running) {
    faults.push('missing_out');
  }
  if (wasLeftOpen(entry, counted) && isOverdue(entry, now)) {
    faults.push('over_16h');
  }
  return faults;
}

function judge(entry: Entry, picture: Picture, setting: Setting): Judgement {
  if (entry.decision === 'void') {
    const { flags } = entry;
    return { flags, status: 'void', standing: 'void', running: false };
  }
  if (entry.decision === 'approved') {
    return {
      flags: worstFirst(entry.flags.concat(entry.questioned ? ['claim'] : [])),
      status: entry.questioned ? 'needs_review' : 'approved',
      standing: 'counted',
      running: false,
    };
  }
  const holds = [
    ...holdsOn(entry, setting),
    ...faultsOf(entry, picture, setting.now),
  ];
  const flags = worstFirst([
    ...holds,
    ...marksOf(entry).flatMap(mark => mark.flags),
    ...advisoriesOf(entry, picture.timeline, setting.graceMs),
  ]);
  const running = entry === picture.running;
  if (holds.length > 0) {
    return { flags, status: 'needs_review', standing: 'held', running };
  }
  if (running) {
    return { flags, status: 'open', standing: 'running', running };
  }
  const status = flags.length > 0 ? 'needs_review' : 'ready';
  return { flags, status, standing: 'counted', running };
}

/**
 * Pairs and judges a stretch of one person's time. A new punch is passed as an entry
 * with one end. No two entries in the result count the same minute.
 */
export function settleEntries(
  entries: readonly Entry[],
  setting: Setting,
): Entry[] {
  const { isFixed = () => false, locks } = setting;
  const paired = pairPunches(entries, {
    isFixed,
    isHeld: mark => isHeldPunch(mark, locks),
  }).sort(byStart);
  const timeline = paired.filter(entry => entry.decision !== 'void');
  const counted = chooseCounted(timeline, setting);
  const running = chooseRunning(timeline, counted, setting);
  return paired.map(entry =>
    isFixed(entry)
      ? { ...entry, running: entry === running }
      : { ...entry, ...judge(entry, { timeline, counted, running }, setting) },
  );
}

import {
  LONGEST_ENTRY_MS,
  LONGEST_ORDINARY_MS,
  marksOf,
  newEntry,
  trustIn,
  type Entry,
  type Mark,
} from './entry';

/** A punch in a person's order of punches, with the entry that holds it so far. */
interface Slot {
  mark: Mark;
  entry: Entry;
  place: number;
}

function inOrder(entries: readonly Entry[]): Slot[] {
  return entries
    .flatMap(entry => marksOf(entry).map(mark => ({ mark, entry })))
    .sort(
      ({ mark: a }, { mark: b }) =>
        a.at - b.at ||
        Number(a.type === 'in') - Number(b.type === 'in') ||
        (a.id < b.id ? -1 : 1),
    )
    .map(({ mark, entry }, place) => ({ mark, entry, place }));
}

/**
 * Cuts the punches in `pool` into runs of "in"s followed by "out"s. On an ordinary
 * night a run is one of each. Any "out" ends the "in"s, in the pool or not.
 */
function runsOf(slots: readonly Slot[], pool: ReadonlySet<Slot>): Slot[][] {
  const runs: Slot[][] = [];
  let ended = true;
  for (const slot of slots) {
    const { type, origin } = slot.mark;
    if (pool.has(slot)) {
      // A live "in" was accepted, so nothing before it was still open.
      if (type === 'in' && (ended || origin === 'live')) {
        runs.push([]);
      }
      runs.at(-1)?.push(slot);
      ended = slot.entry.abandoned;
    }
    ended ||= type === 'out';
  }
  return runs;
}

function fits(start: Slot, end: Slot): boolean {
  const length = end.mark.at - start.mark.at;
  const nothingBetween = end.place === start.place + 1;
  return (
    start.entry.siteId === end.entry.siteId &&
    length <= (nothingBetween ? LONGEST_ENTRY_MS : LONGEST_ORDINARY_MS)
  );
}

function mostTrusted(slots: Slot[]): Slot[] {
  const best = slots.reduce((top, { mark }) => Math.max(top, trustIn(mark)), 0);
  return slots.filter(({ mark }) => trustIn(mark) === best);
}

/** The likeliest end for `start`: the most trusted, from the same phone, nested like brackets. */
function endFor(start: Slot, ins: Slot[], outs: Slot[]): Slot | undefined {
  const onSamePhone = ({ mark }: Slot): boolean =>
    mark.deviceId === start.mark.deviceId;
  const trusted = mostTrusted(outs.filter(end => fits(start, end)));
  const ends = trusted.some(onSamePhone)
    ? trusted.filter(onSamePhone)
    : trusted;
  const depth = ins.filter(
    rival => rival.entry.siteId === start.entry.siteId && onSamePhone(rival),
  ).length;
  return ends[Math.min(depth, ends.length) - 1];
}

function pairsOf(run: Slot[]): [Slot, Slot][] {
  const ins = run
    .filter(({ mark }) => mark.type === 'in')
    .sort((a, b) => trustIn(b.mark) - trustIn(a.mark) || a.place - b.place);
  let outs = run.filter(({ mark }) => mark.type === 'out');
  const pairs: [Slot, Slot][] = [];
  for (const [rank, start] of ins.entries()) {
    const end = outs.length && endFor(start, ins.slice(rank), outs);
    if (end) {
      pairs.push([start, end]);
      outs = outs.filter(other => other !== end);
    }
  }
  return pairs;
}

export interface PairingRules {
  /** Entries that are only there to be paired around. */
  isFixed: (entry: Entry) => boolean;
  isHeld: (mark: Mark) => boolean;
}

/**
 * Pairs one person's punches afresh. The result depends on the punches alone, not
 * on how they were paired before. An entry keeps its id and its facts as long as it
 * keeps its "in".
 */
export function pairPunches(
  entries: readonly Entry[],
  { isFixed, isHeld }: PairingRules,
): Entry[] {
  const isFree = (entry: Entry): boolean =>
    !entry.pinned && entry.decision === null && !isFixed(entry);
  const slots = inOrder(entries.filter(entry => entry.decision !== 'void'));
  const unpaired = new Set(slots.filter(({ entry }) => isFree(entry)));
  const paired = entries.filter(entry => !isFree(entry));

  const pairAmong = (pool: ReadonlySet<Slot>): void => {
    for (const [start, end] of runsOf(slots, pool).flatMap(pairsOf)) {
      unpaired.delete(start);
      unpaired.delete(end);
      paired.push({ ...start.entry, out: end.mark });
    }
  };
  // Sound punches go first, so that a held one never takes their partner.
  pairAmong(new Set([...unpaired].filter(({ mark }) => !isHeld(mark))));
  pairAmong(new Set(unpaired));

  for (const { mark, entry } of unpaired) {
    paired.push(
      mark.type === 'in' || entry.in === null
        ? { ...entry, out: entry.in ? null : mark }
        : newEntry(entry.siteId, [mark]),
    );
  }
  return paired;
}

import type {
  EntryCase,
  ProposedEnd,
} from '../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../core/contract/timeclock.contract';
import { overlaps, toIso, type Span } from '../../../core/rules/durations';
import { LONGEST_ORDINARY_MS } from '../../../core/rules/entries/entry';
import { likelyFix } from '../../../core/rules/entries/likely-fix';
import { announce } from '../../services/happenings';
import type { Caller } from '../../services/work';
import {
  selectClaimsOn,
  selectPunchesOf,
  SHARED_PHONE_WITHIN_MS,
  toClaim,
  toPunch,
  toTimeEntry,
  unpackFlags,
  type ListedEntry,
  type PunchRow,
} from '../timeclock';
import { findPreviousStops } from './previous-stops';
import {
  selectEntriesIn,
  selectPhoneUses,
  selectShiftsBefore,
  type Stretch,
} from './review.queries';
import type { ActivitySearch } from './time-review.happenings';

export interface Case<Row> extends EntryCase {
  row: Row;
  entry: TimeEntry;
}

export function extentOfRow({
  listedAt,
  endAt,
}: Pick<ListedEntry, 'listedAt' | 'endAt'>): Span {
  return { start: listedAt, end: endAt ?? listedAt };
}

function lacksTrueEnd(row: ListedEntry): boolean {
  const isOverlong =
    row.standing === 'held' && unpackFlags(row.flags).includes('over_16h');
  return (
    row.startAt !== null &&
    row.status !== 'void' &&
    (row.endAt === null || isOverlong)
  );
}

/** The time that an entry covers, or could cover if it lacks an end. */
function reachOf({ userId, startAt, endAt, listedAt }: ListedEntry): Stretch {
  return {
    userId,
    start: startAt ?? listedAt - LONGEST_ORDINARY_MS,
    end: endAt ?? listedAt + LONGEST_ORDINARY_MS,
  };
}

function othersOf(
  row: ListedEntry,
  neighbours: readonly ListedEntry[],
): ListedEntry[] {
  return neighbours.filter(
    other => other.userId === row.userId && other.id !== row.id,
  );
}

/** An end can be no later than now, or than the start of the person's next counted time. */
async function proposeEnds(
  caller: Caller,
  rows: readonly ListedEntry[],
  neighbours: readonly ListedEntry[],
): Promise<Map<string, ProposedEnd>> {
  const proposals = new Map<string, ProposedEnd>();
  const searches = rows.map((row): ActivitySearch => {
    const { id, userId, siteId, listedAt: start, shiftEndAt } = row;
    const next = othersOf(row, neighbours).find(
      other => other.standing !== 'held' && other.listedAt > start,
    );
    const end = Math.min(
      caller.now,
      start + LONGEST_ORDINARY_MS,
      next?.listedAt ?? Infinity,
    );
    if (shiftEndAt !== null && shiftEndAt > start && shiftEndAt <= end) {
      proposals.set(id, { end: toIso(shiftEndAt), basis: 'scheduled_end' });
    }
    let latest = start;
    const report: ActivitySearch['report'] = (at, basis) => {
      if (at > latest && at <= end) {
        latest = at;
        proposals.set(id, { end: toIso(at), basis });
      }
    };
    return { userId, siteId, start, end, report };
  });
  if (searches.length > 0) {
    await announce(caller, 'lastActivitySought', { searches });
  }
  return proposals;
}

async function proposeStarts(
  caller: Caller,
  rows: readonly ListedEntry[],
  neighbours: readonly ListedEntry[],
): Promise<Map<string, string>> {
  const shifts = await selectShiftsBefore(caller, rows);
  const proposals = new Map<string, string>();
  for (const row of rows) {
    const { start: earliest, end } = reachOf(row);
    const start = shifts.findLast(
      ({ userId, siteId, startAt }) =>
        userId === row.userId &&
        siteId === row.siteId &&
        startAt >= earliest &&
        startAt < end,
    )?.startAt;
    if (
      start &&
      !othersOf(row, neighbours).some(
        other =>
          other.standing === 'counted' &&
          overlaps(extentOfRow(other), { start, end }),
      )
    ) {
      proposals.set(row.id, toIso(start));
    }
  }
  return proposals;
}

async function namesOnSamePhone(
  caller: Caller,
  punches: readonly PunchRow[],
): Promise<(entryId: string) => string[]> {
  const uses = await selectPhoneUses(caller, punches);
  const isShared = (punch: PunchRow, use: (typeof uses)[number]): boolean =>
    use.deviceId === punch.deviceId &&
    use.userId !== punch.userId &&
    Math.abs(use.at - punch.at) <= SHARED_PHONE_WITHIN_MS;
  return entryId => {
    const own = punches.filter(punch => punch.entryId === entryId);
    return [
      ...new Set(
        uses
          .filter(use => own.some(punch => isShared(punch, use)))
          .map(({ name }) => name),
      ),
    ];
  };
}

/** Gathers what a decision on each entry needs, with the same few queries however many there are. */
export async function buildCases<Row extends ListedEntry>(
  caller: Caller,
  rows: readonly Row[],
): Promise<Case<Row>[]> {
  if (rows.length === 0) {
    return [];
  }
  const ids = rows.map(({ id }) => id);
  const punches = await selectPunchesOf(caller, ids);
  const claims = await selectClaimsOn(caller, ids);
  // In a list, only a held entry is shown beside those that it overlaps.
  const compared = rows.filter(
    ({ standing }) => rows.length === 1 || standing === 'held',
  );
  const neighbours = await selectEntriesIn(caller, compared.map(reachOf));
  const ends = await proposeEnds(caller, rows.filter(lacksTrueEnd), neighbours);
  const starts = await proposeStarts(
    caller,
    rows.filter(({ startAt }) => startAt === null),
    neighbours,
  );
  const sharedIds = rows
    .filter(
      row =>
        caller.role === 'manager' &&
        unpackFlags(row.flags).includes('shared_device'),
    )
    .map(({ id }) => id);
  const sharersOf = await namesOnSamePhone(
    caller,
    punches.filter(
      ({ entryId, deviceId }) => deviceId && sharedIds.includes(entryId),
    ),
  );

  const stops = await findPreviousStops(caller, rows);

  return rows.map(row => {
    const entry = toTimeEntry(caller, row);
    const ownClaims = claims
      .filter(({ entryId }) => entryId === row.id)
      .map(toClaim);
    const proposedEnd = ends.get(row.id) ?? null;
    return {
      row,
      entry,
      punches: punches.filter(({ entryId }) => entryId === row.id).map(toPunch),
      claims: ownClaims,
      overlapping: (compared.includes(row) ? othersOf(row, neighbours) : [])
        .filter(other => overlaps(extentOfRow(other), extentOfRow(row)))
        .map(other => toTimeEntry(caller, other)),
      sharedPhoneWith: sharersOf(row.id),
      previousStop: stops.get(row.id) ?? null,
      proposedEnd,
      fix: likelyFix(
        entry,
        {
          claims: ownClaims,
          proposedEnd,
          scheduledStart: starts.get(row.id) ?? null,
        },
        caller.now,
      ),
    };
  });
}

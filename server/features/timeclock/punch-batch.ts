import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/refusal';
import { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import type { Punch } from '../../../core/contract/timeclock.contract';
import { LONGEST_ENTRY_MS } from '../../../core/rules/entries/entry';
import { CLOCK_TOLERANCE_MS } from '../../../core/rules/entries/punch-time';
import type { Lock } from '../../../core/rules/hours/pay-calendar';
import type { Input } from '../../services/endpoint';
import { claimFreshIds } from '../../services/receipts';
import { found, type Caller, type CompanyScope } from '../../services/work';
import {
  admitPunch,
  decidePunch,
  type FencedSite,
  type PunchDecision,
} from './decide-punch';
import type { MarkedEntryRow } from './entry-rows';
import { selectPhoneUsers } from './phones.queries';
import { lockPeople, selectFencedSites } from './punches.queries';
import {
  instantSpan,
  saveRevisions,
  timelineOf,
  widen,
  type Timeline,
} from './timeline';
import {
  selectJoinableShifts,
  selectLastEntries,
  selectLocks,
  TAIL_LENGTH,
  type OwnShift,
} from './timeline.queries';

const route = timeclockRoutes.createPunch;

export interface Arrival {
  caller: Caller;
  input: Input<typeof route>;
}

interface BatchFacts {
  sites: FencedSite[];
  shifts: OwnShift[];
  lastEntries: MarkedEntryRow[];
  locks: Lock[];
  phoneUses: { deviceId: string | null; userId: string }[];
}

async function readFacts(
  scope: CompanyScope,
  arrivals: readonly Arrival[],
): Promise<BatchFacts> {
  const userIds = arrivals.map(({ caller }) => caller.userId);
  const requests = arrivals.map(({ input }) => input.body);
  const deviceIds = requests.flatMap(({ deviceId }) => deviceId ?? []);
  const present = widen(instantSpan(scope.now), CLOCK_TOLERANCE_MS);
  await lockPeople(scope, { userIds, now: scope.now });
  const [sites, shifts, lastEntries, locks, phoneUses] = await Promise.all([
    selectFencedSites(
      scope,
      requests.map(({ siteId }) => siteId),
    ),
    selectJoinableShifts(scope, userIds, present),
    selectLastEntries(scope, { userIds }),
    selectLocks(scope, widen(present, 2 * LONGEST_ENTRY_MS)),
    selectPhoneUsers(scope, deviceIds, present),
  ]);
  return {
    sites,
    shifts,
    lastEntries,
    locks,
    phoneUses: [
      ...phoneUses,
      ...arrivals.map(({ caller, input }) => ({
        deviceId: input.body.deviceId ?? null,
        userId: caller.userId,
      })),
    ],
  };
}

/**
 * A person's last few entries stand for their whole timeline when the oldest of them
 * counts and is over: nothing before it can then pair with a punch made after it.
 */
function timelineFromTail(
  userId: string,
  at: number,
  { lastEntries, locks }: BatchFacts,
): Timeline | undefined {
  const tail = lastEntries
    .filter(row => row.userId === userId)
    .sort((a, b) => a.listedAt - b.listedAt);
  const oldest = tail.length < TAIL_LENGTH ? undefined : tail[0];
  if (oldest && (oldest.standing !== 'counted' || (oldest.endAt ?? at) > at)) {
    return undefined;
  }
  return timelineOf(
    userId,
    tail,
    locks,
    row => row === oldest || Math.abs(row.listedAt - at) > LONGEST_ENTRY_MS,
  );
}

function decideIfOrdinary(
  scope: CompanyScope,
  { caller, input: { body } }: Arrival,
  facts: BatchFacts,
): PunchDecision | undefined {
  const { userId } = caller;
  try {
    const row = admitPunch(
      caller,
      body.id ?? randomUUID(),
      body,
      found(facts.sites.find(({ id }) => id === body.siteId)),
    );
    const shifts = facts.shifts.filter(shift => shift.userId === userId);
    const timeline = timelineFromTail(userId, row.at, facts);
    const isOrdinary =
      Math.abs(row.at - scope.now) <= CLOCK_TOLERANCE_MS &&
      (!body.shiftId || shifts.some(({ id }) => id === body.shiftId)) &&
      !facts.phoneUses.some(
        use => use.deviceId === body.deviceId && use.userId !== userId,
      );
    return timeline && isOrdinary
      ? decidePunch(caller, row, { timeline, shifts, sharedPhone: false })
      : undefined;
  } catch (error) {
    if (error instanceof Refusal) {
      return undefined;
    }
    throw error;
  }
}

/**
 * Records live punches of different people with a fixed number of statements. Any that
 * is refused or needs a longer look is left out, for `recordPunch` to deal with.
 */
export async function recordOrdinaryPunches(
  scope: CompanyScope,
  arrivals: readonly Arrival[],
): Promise<(Punch | undefined)[]> {
  const facts = await readFacts(scope, arrivals);
  const decisions = arrivals.map(arrival =>
    decideIfOrdinary(scope, arrival, facts),
  );
  await claimFreshIds(
    scope,
    route,
    arrivals.flatMap(({ caller, input }, at) =>
      decisions[at] && input.body.id
        ? [{ id: input.body.id, userId: caller.userId, request: input }]
        : [],
    ),
  );
  await saveRevisions(
    scope,
    decisions.filter(decision => decision !== undefined),
  );
  return decisions.map(decision => decision?.punch);
}

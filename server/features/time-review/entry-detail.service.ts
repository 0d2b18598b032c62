import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  EntryCase,
  EntryTotals,
  TimeEntryDetail,
  TimeEvent,
  timeReviewRoutes,
} from '../../../core/contract/time-review.contract';
import type { TimeEntry } from '../../../core/contract/timeclock.contract';
import { overlaps, toIso } from '../../../core/rules/durations';
import { requireBoundedRange } from '../../../core/rules/workdays';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import {
  flagOverdueEntries,
  selectLocks,
  selectVisibleEntry,
  whoseTime,
} from '../timeclock';
import { buildCases, extentOfRow } from './entry-cases';
import {
  selectChangePage,
  selectEventsOf,
  type ListedEvent,
} from './history.queries';
import { mayDecideFor } from './review-desk';
import { selectReadyTargets, sumByStatus } from './review.queries';

type Routes = typeof timeReviewRoutes;

function toTimeEvent(row: ListedEvent): TimeEvent {
  return {
    id: row.id,
    entryId: row.entryId,
    action: row.action,
    at: toIso(row.at),
    actorId: row.actorId,
    actorName: row.actorName,
    reason: row.reason,
    claimKind: null,
    before: row.before && JSON.parse(row.before),
    after: row.after && JSON.parse(row.after),
  };
}

/** What the cleaner did is already on record as punches and claims. */
function cleanersEvents(
  entry: TimeEntry,
  { punches, claims }: EntryCase,
): TimeEvent[] {
  const shared = {
    entryId: entry.id,
    actorId: entry.userId,
    actorName: entry.userName,
    reason: null,
    claimKind: null,
    before: null,
    after: null,
  };
  return [
    ...punches
      .filter(({ source }) => source === 'device')
      .map((punch): TimeEvent => ({
        ...shared,
        id: punch.id,
        action: `clocked_${punch.type}`,
        at: punch.countedTime,
      })),
    ...claims.map((claim): TimeEvent => ({
      ...shared,
      id: claim.id,
      action: 'claimed',
      at: claim.createdAt,
      reason: claim.reason,
      claimKind: claim.kind,
    })),
  ];
}

export async function getTimeEntry(
  caller: Caller,
  id: string,
): Promise<TimeEntryDetail> {
  const [theCase] = await buildCases(caller, [
    found(await selectVisibleEntry(caller, id)),
  ]);
  const { row, entry, ...details } = found(theCase);
  const decisions = await selectEventsOf(caller, [row.id]);
  const extent = extentOfRow(row);
  return {
    ...entry,
    ...details,
    history: [
      ...cleanersEvents(entry, details),
      ...decisions.map(toTimeEvent),
    ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at)),
    locked: (await selectLocks(caller, extent)).some(lock =>
      overlaps(lock, extent),
    ),
  };
}

export async function viewTimeEntry(
  caller: Caller,
  id: string,
): Promise<TimeEntryDetail> {
  await flagOverdueEntries(caller);
  return getTimeEntry(caller, id);
}

async function countApprovable(
  caller: Caller,
  filter: QueryOf<Routes['getEntryTotals']>,
  { byStatus: { ready } }: EntryTotals,
): Promise<number> {
  const userId = whoseTime(caller, filter.userId);
  if (userId) {
    return mayDecideFor(caller, userId) ? ready : 0;
  }
  if (ready === 0 || mayDecideFor(caller, caller.userId)) {
    return ready;
  }
  const own = await selectReadyTargets(caller, {
    ...filter,
    userId: caller.userId,
  });
  return ready - own.length;
}

export async function getEntryTotals(
  caller: Caller,
  filter: QueryOf<Routes['getEntryTotals']>,
): Promise<EntryTotals> {
  requireBoundedRange(filter.from, filter.to);
  await flagOverdueEntries(caller);
  const totals: EntryTotals = {
    count: 0,
    seconds: 0,
    byStatus: { open: 0, needs_review: 0, ready: 0, approved: 0, void: 0 },
    approvable: 0,
  };
  for (const { status, count, seconds } of await sumByStatus(caller, filter)) {
    totals.count += count;
    totals.seconds += seconds;
    totals.byStatus[status] = count;
  }
  totals.approvable = await countApprovable(caller, filter, totals);
  return totals;
}

export async function listTimeChanges(
  caller: Caller,
  filter: QueryOf<Routes['listTimeChanges']>,
): Promise<Page<TimeEvent>> {
  const userId = whoseTime(caller, filter.userId) ?? caller.userId;
  return mapPage(await selectChangePage(caller, userId, filter), toTimeEvent);
}

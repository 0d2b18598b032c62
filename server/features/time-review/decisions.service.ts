import type { BodyOf } from '../../../core/contract/route';
import type {
  TimeEntryDetail,
  timeReviewRoutes,
} from '../../../core/contract/time-review.contract';
import { type Entry } from '../../../core/rules/entries/entry';
import { NO_ENDS, type Ends } from '../../../core/rules/entries/typed-ends';
import { found, type Caller } from '../../services/work';
import { selectVisibleEntry } from '../timeclock';
import { getTimeEntry } from './entry-detail.service';
import { ReviewDesk } from './review-desk';

type Routes = typeof timeReviewRoutes;

/** Opens the desk around an entry and any new ends for it, decides, and stores the result. */
export async function decideOnEntry(
  caller: Caller,
  {
    id,
    version,
    ends = NO_ENDS,
  }: { id: string; version?: number; ends?: Ends },
  decide: (desk: ReviewDesk, entry: Entry) => Promise<void> | void,
): Promise<TimeEntryDetail> {
  const row = found(await selectVisibleEntry(caller, id));
  const instants = [row.listedAt, row.endAt, ends.start, ends.end].filter(
    at => at !== null,
  );
  const desk = await ReviewDesk.open(caller, row.userId, {
    start: Math.min(...instants),
    end: Math.max(...instants),
  });
  await decide(desk, desk.entry(row.id, version));
  await desk.save();
  return getTimeEntry(caller, row.id);
}

export function approveTimeEntry(
  caller: Caller,
  id: string,
  { version, reason, replaceOverlapping }: BodyOf<Routes['approveTimeEntry']>,
): Promise<TimeEntryDetail> {
  return decideOnEntry(caller, { id, version }, (desk, entry) => {
    for (const other of replaceOverlapping ? desk.inTheWayOf(entry) : []) {
      desk.void(other.id, reason);
    }
    return desk.approve(entry.id, reason);
  });
}

export function voidTimeEntry(
  caller: Caller,
  id: string,
  { version, reason }: BodyOf<Routes['voidTimeEntry']>,
): Promise<TimeEntryDetail> {
  return decideOnEntry(caller, { id, version }, (desk, entry) => {
    // Where other time takes its place, the person did still make the trip.
    const trips = desk.inTheWayOf(entry).length ? [] : desk.travelBeside(entry);
    [entry, ...trips].forEach(voided => desk.void(voided.id, reason));
  });
}

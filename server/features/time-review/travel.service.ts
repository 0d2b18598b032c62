import { randomUUID } from 'node:crypto';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import type {
  TimeEntryDetail,
  timeReviewRoutes,
  TravelOffer,
} from '../../../core/contract/time-review.contract';
import type { TravelDecisions } from '../../../core/contract/timesheets.contract';
import { overlaps, type Span } from '../../../core/rules/durations';
import { secondsIn } from '../../../core/rules/entries/entry';
import { standardReasons } from '../../../core/rules/standard-reasons';
import {
  requireBoundedRange,
  spanOfWorkdays,
  workdayOf,
} from '../../../core/rules/workdays';
import { readPage } from '../../services/database/paging';
import { createPacer } from '../../services/pacing';
import { inTransaction, type Caller } from '../../services/work';
import {
  companyEntries,
  filteredEntries,
  selectLocks,
  toInterval,
} from '../timeclock';
import { enterByHand } from './corrections.service';
import { decideOnEntry } from './decisions.service';
import { getTimeEntry } from './entry-detail.service';
import type { DateRange } from './sheets.queries';
import { gapsBefore, type Gap } from './travel.queries';

type Routes = typeof timeReviewRoutes;

function spanOf({ leftAt, listedAt }: Gap): Span {
  return { start: leftAt, end: listedAt };
}

function isInOneWorkday({ company }: Caller, gap: Gap): boolean {
  return (
    workdayOf(gap.leftAt - 1, company) === workdayOf(gap.listedAt, company)
  );
}

function toOffer(gap: Gap): TravelOffer {
  const { id, userId, userName, fromSiteName, toSiteName } = gap;
  return {
    entryId: id,
    userId,
    userName,
    fromSiteName,
    toSiteName,
    ...toInterval(spanOf(gap)),
    seconds: secondsIn(spanOf(gap)),
  };
}

export async function listTravelOffers(
  caller: Caller,
  filter: QueryOf<Routes['listTravelOffers']>,
): Promise<Page<TravelOffer>> {
  requireBoundedRange(filter.from, filter.to);
  const locks = await selectLocks(
    caller,
    spanOfWorkdays(filter, caller.company),
  );
  let arrivals = filteredEntries(caller, filter);
  for (const { start, end } of locks) {
    arrivals = arrivals.where(eb =>
      eb('timeEntries.listedAt', '<=', start).or(
        'timeEntries.listedAt',
        '>',
        end,
      ),
    );
  }
  const { items, nextCursor } = await readPage(gapsBefore(arrivals), filter, {
    by: { 'timeEntries.listedAt': 'integer', 'timeEntries.id': 'text' },
  });
  const isOffered = (gap: Gap): boolean =>
    isInOneWorkday(caller, gap) &&
    !locks.some(lock => overlaps(lock, spanOf(gap)));
  return { items: items.filter(isOffered).map(toOffer), nextCursor };
}

export async function decideTravel(
  caller: Caller,
  id: string,
  { pay, reason }: BodyOf<Routes['decideTravel']>,
): Promise<TimeEntryDetail> {
  const travelId = randomUUID();
  const arrival = await decideOnEntry(caller, { id }, async (desk, entry) => {
    const gap = await gapsBefore(
      companyEntries(caller).where('timeEntries.id', '=', entry.id),
    ).executeTakeFirst();
    if (!gap || !isInOneWorkday(caller, gap)) {
      throw new Refusal('no_travel_offer');
    }
    if (!pay) {
      return desk.record(
        'travel_declined',
        { ...entry, travel: 'declined', pinned: true },
        reason,
      );
    }
    const why =
      reason ??
      `${standardReasons.travel[caller.language]}: ${gap.fromSiteName}`;
    await enterByHand(
      caller,
      desk,
      { ...spanOf(gap), id: travelId, siteId: entry.siteId, reason: why },
      { travel: 'paid_here' },
    );
    return desk.approve(travelId);
  });
  return pay ? getTimeEntry(caller, travelId) : arrival;
}

export async function* allTravelOffers(
  caller: Caller,
  { from, to }: DateRange,
): AsyncGenerator<TravelOffer> {
  const limit = String(limits.largestPage);
  let cursor: string | undefined;
  do {
    const page = await listTravelOffers(caller, { from, to, limit, cursor });
    yield* page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Each offer has a transaction of its own, so that one refusal leaves the rest decided. */
export async function decideTravelOffers(
  caller: Caller,
  { pay, entryIds }: BodyOf<Routes['decideTravelOffers']>,
): Promise<TravelDecisions> {
  const outcome: TravelDecisions = { decided: 0, skipped: [] };
  const rest = createPacer();
  for (const id of new Set(entryIds)) {
    try {
      await inTransaction(caller, writing =>
        decideTravel(writing, id, { pay }),
      );
      outcome.decided += 1;
    } catch (error) {
      if (!(error instanceof Refusal) || error.code === 'not_found') {
        throw error;
      }
      outcome.skipped.push({ id, ...error.toReply() });
    }
    await rest();
  }
  return outcome;
}

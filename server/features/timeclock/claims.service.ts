import type { Page, QueryOf } from '../../../core/contract/route';
import type {
  TimeClaim,
  timeclockRoutes,
} from '../../../core/contract/timeclock.contract';
import { toIso } from '../../../core/rules/durations';
import { marksOf } from '../../../core/rules/entries/entry';
import { mapPage } from '../../services/database/paging';
import { managers, markChanged } from '../../services/events/audience';
import { found, type Caller } from '../../services/work';
import { lockUser } from '../people';
import { effectOf, type ClaimRequest } from './claim-effects';
import {
  insertClaim,
  selectClaimPage,
  selectOwnClaim,
  type ListedClaim,
} from './claims.queries';
import { revise } from './timeline';

export function toClaim(row: ListedClaim): TimeClaim {
  return {
    id: row.id,
    kind: row.kind,
    reason: row.reason,
    userId: row.userId,
    siteId: row.siteId,
    siteName: row.siteName,
    entryId: row.entryId,
    start: toIso(row.startAt),
    end: toIso(row.endAt),
    createdAt: toIso(row.createdAt),
    status: row.status,
    answer: row.answer,
    answeredByName: row.answeredByName,
    answeredAt: toIso(row.answeredAt),
  };
}

export async function getOwnClaim(
  caller: Caller,
  id: string,
): Promise<TimeClaim> {
  return toClaim(found(await selectOwnClaim(caller, id)));
}

export async function fileClaim(
  caller: Caller,
  claim: ClaimRequest,
): Promise<TimeClaim> {
  const { companyId, userId } = caller;
  await lockUser(caller, userId);
  const { timeline, entry, punches, ends } = await effectOf(caller, claim);
  await revise(caller, timeline, [entry], punches);
  await insertClaim(caller, {
    id: claim.id,
    companyId,
    userId,
    siteId: entry.siteId,
    punchId: found(punches[0] ?? marksOf(entry)[0]).id,
    kind: claim.kind,
    reason: claim.reason,
    startAt: ends.start,
    endAt: ends.end,
    createdAt: caller.now,
    status: 'pending',
    answer: null,
    answeredBy: null,
    answeredAt: null,
  });
  markChanged(caller, { ...managers, userIds: [userId] }, 'time');
  return getOwnClaim(caller, claim.id);
}

export async function listClaims(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listTimeClaims>,
): Promise<Page<TimeClaim>> {
  return mapPage(await selectClaimPage(caller, filter), toClaim);
}

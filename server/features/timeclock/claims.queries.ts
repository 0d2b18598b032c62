import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import { companyEntries } from './entries.queries';
import type { ClaimRow } from './timeclock.tables';
import { whoseTime } from './whose-time';

export interface ListedClaim extends ClaimRow {
  entryId: string;
  siteName: string;
  answeredByName: string | null;
}

function claims({
  db,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'timeClaims' | 'punches' | 'sites',
  ListedClaim
> {
  return db
    .selectFrom('timeClaims')
    .innerJoin('punches', 'punches.id', 'timeClaims.punchId')
    .innerJoin('sites', 'sites.id', 'timeClaims.siteId')
    .selectAll('timeClaims')
    .select(['punches.entryId', 'sites.name as siteName'])
    .select(eb =>
      eb
        .selectFrom('users')
        .select('users.name')
        .whereRef('users.id', '=', 'timeClaims.answeredBy')
        .as('answeredByName'),
    );
}

export function selectOwnClaim(
  caller: Caller,
  id: string,
): Promise<ListedClaim | undefined> {
  return claims(caller)
    .where('timeClaims.id', '=', id)
    .where('timeClaims.userId', '=', caller.userId)
    .executeTakeFirst();
}

export function selectClaimsOn(
  scope: CompanyScope,
  entryIds: readonly string[],
): Promise<ListedClaim[]> {
  return claims(scope)
    .where('punches.entryId', 'in', entryIds)
    .orderBy('timeClaims.createdAt')
    .execute();
}

export function selectClaimPage(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listTimeClaims>,
): Promise<Page<ListedClaim>> {
  const wanted = {
    'timeClaims.companyId': caller.companyId,
    'timeClaims.userId': whoseTime(caller, filter.userId),
    'timeClaims.status': filter.status,
  };
  return readPage(
    claims(caller).where(eb => eb.and(wanted)),
    filter,
    {
      by: { 'timeClaims.createdAt': 'integer', 'timeClaims.id': 'text' },
      direction: 'desc',
    },
  );
}

/** The caller's latest entry that has no end, among those begun before an instant. */
export function selectUnendedEntry(
  caller: Caller,
  before: number,
): Promise<{ id: string; listedAt: number } | undefined> {
  return companyEntries(caller, { userId: caller.userId })
    .select(['id', 'listedAt'])
    .where('listedAt', '<', before)
    .where('endAt', 'is', null)
    .where('decision', 'is', null)
    .orderBy('listedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function insertClaim(
  { db }: CompanyScope,
  row: ClaimRow,
): Promise<void> {
  await db.insertInto('timeClaims').values(row).execute();
}

export async function answerClaim(
  { db, now, userId }: Caller,
  id: string,
  answer: Pick<ClaimRow, 'status' | 'answer'>,
): Promise<void> {
  await db
    .updateTable('timeClaims')
    .set({ ...answer, answeredBy: userId, answeredAt: now })
    .where('id', '=', id)
    .execute();
}

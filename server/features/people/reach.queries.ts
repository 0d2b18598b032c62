import type { SelectQueryBuilder } from 'kysely';
import { DAY_MS } from '../../../core/rules/durations';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';

// "Their sites" decides most of what a cleaner sees, and who may write to them.

const SITE_STAYS_THEIRS_MS = 30 * DAY_MS;

type Subquery<Row> = SelectQueryBuilder<Tables, 'shifts' | 'sites', Row>;

function recentAndComingShifts({
  db,
  companyId,
  now,
}: CompanyScope): Subquery<object> {
  return db
    .selectFrom('shifts')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .where('sites.companyId', '=', companyId)
    .where('sites.archived', '=', 0)
    .where('shifts.startAt', '>=', now - SITE_STAYS_THEIRS_MS);
}

/** The sites where a person has a shift from 30 days ago onward. */
export function siteIdsWorkedBy(
  scope: CompanyScope,
  userId: string,
): Subquery<{ siteId: string }> {
  return recentAndComingShifts(scope)
    .where('shifts.userId', '=', userId)
    .select('shifts.siteId')
    .distinct();
}

export function customerIdsServedBy(
  scope: CompanyScope,
  userId: string,
): Subquery<{ customerId: string }> {
  return recentAndComingShifts(scope)
    .where('shifts.userId', '=', userId)
    .select('sites.customerId')
    .distinct();
}

/** The people for whom a site, or any site of a customer, is one of their sites. */
export function userIdsWorkingAt(
  scope: CompanyScope,
  place: { siteId: string } | { customerId: string },
): Subquery<{ userId: string }> {
  const shifts = recentAndComingShifts(scope)
    .select('shifts.userId')
    .distinct();
  return 'siteId' in place
    ? shifts.where('sites.id', '=', place.siteId)
    : shifts.where('sites.customerId', '=', place.customerId);
}

export async function worksAt(
  scope: CompanyScope,
  userId: string,
  siteId: string,
): Promise<boolean> {
  const shifts = await recentAndComingShifts(scope)
    .where('shifts.userId', '=', userId)
    .where('shifts.siteId', '=', siteId)
    .select('shifts.siteId')
    .limit(1)
    .execute();
  return shifts.length > 0;
}

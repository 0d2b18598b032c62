import { sql, type SelectQueryBuilder } from 'kysely';
import { HOUR_MS } from '../../../core/rules/durations';
import type { Tables } from '../../services/database/tables';
import type { EntryQuery } from '../timeclock';

const LONGEST_TRAVEL_MS = HOUR_MS;

export interface Gap {
  id: string;
  userId: string;
  userName: string;
  fromSiteName: string;
  toSiteName: string;
  leftAt: number;
  /** The arrival. */
  listedAt: number;
}

/** The undecided short gaps that lead from counted time at another site to each of `arrivals`. */
export function gapsBefore(
  arrivals: EntryQuery,
): SelectQueryBuilder<Tables, never, Gap> {
  const previousId = sql<string>`(
    select id from "timeEntries" p
    where p."companyId" = "timeEntries"."companyId" and p."userId" = "timeEntries"."userId"
      and p."listedAt" < "timeEntries"."listedAt" and p.status != 'void'
    order by p."listedAt" desc limit 1)`;
  const gaps = arrivals
    .innerJoin('timeEntries as departure', join =>
      join.on('departure.id', '=', previousId),
    )
    .where('timeEntries.standing', '=', 'counted')
    .where('timeEntries.travel', 'is', null)
    .where('departure.standing', '=', 'counted')
    .whereRef('departure.siteId', '!=', 'timeEntries.siteId')
    .where(
      sql<number>`"timeEntries"."listedAt" - departure."endAt"`,
      '>=',
      1_000,
    )
    .where(
      sql<number>`"timeEntries"."listedAt" - departure."endAt"`,
      '<=',
      LONGEST_TRAVEL_MS,
    )
    .select([
      'timeEntries.id',
      'timeEntries.userId',
      'timeEntries.listedAt',
      sql<number>`departure."endAt"`.as('leftAt'),
      sql<string>`(select name from users where id = departure."userId")`.as(
        'userName',
      ),
      sql<string>`(select name from sites where id = departure."siteId")`.as(
        'fromSiteName',
      ),
      sql<string>`(select name from sites where id = "timeEntries"."siteId")`.as(
        'toSiteName',
      ),
    ]);
  return gaps as SelectQueryBuilder<Tables, never, Gap>;
}

import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { Span } from '../../../core/rules/durations';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import { userIdsWorkingAt, type UserRow } from '../people';

export type RosterRow = Pick<
  UserRow,
  'id' | 'name' | 'sortName' | 'phone' | 'role'
>;
type People = SelectQueryBuilder<Tables, 'users', RosterRow>;
type Search = Paging & { search?: string };

/** A page of people by name. The first page also has a few who belong above them. */
export interface Roster extends Page<RosterRow> {
  pinned: RosterRow[];
}

const COLUMNS = [
  'users.id',
  'users.name',
  'users.sortName',
  'users.phone',
  'users.role',
] as const;

function people({ db, companyId }: CompanyScope, search?: string): People {
  return db
    .selectFrom('users')
    .select(COLUMNS)
    .where('users.companyId', '=', companyId)
    .where(matchesSearch('users.searchText', search));
}

function employees(scope: CompanyScope, search?: string): People {
  return people(scope, search)
    .where('users.active', '=', 1)
    .where('users.role', '!=', 'client');
}

async function readRoster(
  pinned: People[],
  rest: People,
  paging: Paging,
): Promise<Roster> {
  const above: RosterRow[] = [];
  for (const query of paging.cursor ? [] : pinned) {
    above.push(...(await query.orderBy('users.sortName').execute()));
  }
  const page = await readPage(rest, paging, {
    by: { 'users.sortName': 'text', 'users.id': 'text' },
  });
  return { ...page, pinned: above };
}

/** Pins those who have left but still have shifts that week. */
export function selectWeekRoster(
  scope: CompanyScope,
  { start, end }: Span,
  filter: Search & { siteId?: string },
): Promise<Roster> {
  const { search, siteId } = filter;
  const inWeek = sql`"startAt" >= ${start} and "startAt" < ${end}`;
  const worksThatWeek: RawBuilder<boolean> = siteId
    ? sql`"users"."id" in (select "userId" from "shifts" where "siteId" = ${siteId} and ${inWeek})`
    : sql`exists (select 1 from "shifts" where "userId" = "users"."id" and ${inWeek})`;
  const scheduled = people(scope, search).where(worksThatWeek);
  const current = employees(scope, search);
  return readRoster(
    [
      scheduled.where('users.active', '=', 0),
      scheduled
        .where('users.role', '=', 'client')
        .where('users.active', '=', 1),
    ],
    siteId ? current.where(worksThatWeek) : current,
    filter,
  );
}

/** Pins those who know the site. */
export function selectFreeRoster(
  scope: CompanyScope,
  { siteId, userId }: { siteId: string; userId: string },
  { start, end }: Span,
  filter: Search,
): Promise<Roster> {
  const isFree = sql<boolean>`not exists (
    select 1 from "shifts" where "userId" = "users"."id"
    and "startAt" > ${start - LONGEST_SHIFT_MS} and "startAt" < ${end} and "endAt" > ${start})`;
  const free = employees(scope, filter.search)
    .where('users.id', '!=', userId)
    .where(isFree);
  const crew = userIdsWorkingAt(scope, { siteId });
  return readRoster(
    [free.where('users.id', 'in', crew)],
    free.where('users.id', 'not in', crew),
    filter,
  );
}

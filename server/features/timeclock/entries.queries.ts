import {
  sql,
  type Expression,
  type ExpressionBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { EntryStatus } from '../../../core/contract/timeclock.contract';
import type { Span } from '../../../core/rules/durations';
import {
  LONGEST_ENTRY_MS,
  LONGEST_ORDINARY_MS,
} from '../../../core/rules/entries/entry';
import { spanOfWorkdays } from '../../../core/rules/workdays';
import { readPage } from '../../services/database/paging';
import { prepared } from '../../services/database/prepared';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { EntryRow } from './timeclock.tables';
import { timeWithin, type TimeScope } from './time-scope';
import { whoseTime } from './whose-time';

const LISTED = [
  'id',
  'userId',
  'siteId',
  'shiftId',
  'shiftStartAt',
  'shiftEndAt',
  'startAt',
  'endAt',
  'listedAt',
  'breaks',
  'edited',
  'travel',
  'status',
  'standing',
  'running',
  'flags',
  'insideFence',
  'seconds',
  'version',
] as const;

export interface ListedEntry extends Pick<EntryRow, (typeof LISTED)[number]> {
  userName: string;
  siteName: string;
}

export interface EntryFilter {
  userId?: string;
  siteId?: string;
  from?: string;
  to?: string;
  status?: EntryStatus;
}

export type EntryQuery<Row = object> = SelectQueryBuilder<
  Tables,
  'timeEntries',
  Row
>;

const namesAndColumns = sql.raw(
  [
    ...LISTED.map(column => `"timeEntries"."${column}"`),
    '(select name from users where id = "timeEntries"."userId") as "userName"',
    '(select name from sites where id = "timeEntries"."siteId")',
  ].join(', '),
);

export function companyEntries(
  { db, companyId }: CompanyScope,
  only: TimeScope = {},
): EntryQuery {
  return db
    .selectFrom('timeEntries')
    .where(timeWithin('timeEntries', companyId, only));
}

/** The company's entries of these statuses. Its index is on this very expression, so no other can be preferred. */
function entriesWithStatus(
  { db, companyId }: CompanyScope,
  ...statuses: EntryStatus[]
): EntryQuery {
  return db.selectFrom('timeEntries').where(
    sql`("companyId" || status)`,
    'in',
    statuses.map(status => companyId + status),
  );
}

/** Selects what `toTimeEntry` needs. The columns are written out once, as this is on every list's path. */
export function listed(entries: EntryQuery): EntryQuery<ListedEntry> {
  return entries.select(
    namesAndColumns.as('siteName'),
  ) as EntryQuery<ListedEntry>;
}

export function filteredEntries(
  caller: Caller,
  filter: EntryFilter,
): EntryQuery {
  const { start, end } = spanOfWorkdays(filter, caller.company);
  const { siteId, status } = filter;
  const userId = whoseTime(caller, filter.userId);
  let entries = companyEntries(caller, { userId, siteId });
  if (status) {
    entries =
      userId || siteId
        ? entries.where('status', '=', status)
        : entriesWithStatus(caller, status);
  }
  return entries
    .where('timeEntries.listedAt', '>=', start)
    .where('timeEntries.listedAt', '<', end);
}

/** Entries with any part inside `span`, wherever they start. */
export function touching({
  start,
  end,
}: Span): (
  eb: ExpressionBuilder<Tables, 'timeEntries'>,
) => Expression<SqlBool> {
  return eb =>
    eb.and([
      eb('listedAt', '>=', start - LONGEST_ENTRY_MS),
      eb('listedAt', '<', end),
      eb.or([eb('listedAt', '>=', start), eb('timeEntries.endAt', '>', start)]),
    ]);
}

/** Entries that are neither approved nor void. */
export function unsettledEntries(
  scope: CompanyScope,
): EntryQuery<Pick<EntryRow, 'userId' | 'listedAt'>> {
  return entriesWithStatus(scope, 'open', 'needs_review', 'ready').select([
    'userId',
    'listedAt',
  ]);
}

export function runningEntries(scope: CompanyScope): EntryQuery {
  // Written out, so that both engines see that their partial index applies.
  return companyEntries(scope).where('running', '=', sql.lit(1));
}

export function selectEntryPage(
  caller: Caller,
  filter: EntryFilter & Paging,
): Promise<Page<ListedEntry>> {
  return readPage(listed(filteredEntries(caller, filter)), filter, {
    by: { listedAt: 'integer', id: 'text' },
    direction: 'desc',
  });
}

export function selectLatestEntries(
  caller: Caller,
  count: number,
): Promise<(ListedEntry & Pick<EntryRow, 'abandoned'>)[]> {
  return listed(companyEntries(caller, { userId: caller.userId }))
    .select('abandoned')
    .where(eb => eb('decision', 'is', null).or('decision', '=', 'approved'))
    .where('listedAt', '<', caller.now + LONGEST_ORDINARY_MS)
    .orderBy('listedAt', 'desc')
    .limit(count)
    .execute();
}

/** By its own id or that of any of its punches, which is all that an offline phone knows. */
export function selectVisibleEntry(
  caller: Caller,
  id: string,
): Promise<(ListedEntry & EntryRow) | undefined> {
  const holder = caller.db
    .selectFrom('punches')
    .select('entryId')
    .where('punches.id', '=', id);
  return listed(companyEntries(caller))
    .selectAll('timeEntries')
    .where('id', '=', holder)
    .where(eb => eb.and({ userId: whoseTime(caller, undefined) }))
    .executeTakeFirst();
}

const runningSince = prepared(
  (db, { companyId, since }: { companyId: string; since: number }) =>
    db
      .selectFrom('timeEntries')
      .select(['userId', 'listedAt'])
      .where('companyId', '=', companyId)
      .where('running', '=', sql.lit(1))
      .where('listedAt', '<=', since),
);

export function selectOverdueEntries(
  scope: CompanyScope,
): Promise<Pick<EntryRow, 'userId' | 'listedAt'>[]> {
  return runningSince(scope, {
    companyId: scope.companyId,
    since: scope.now - LONGEST_ORDINARY_MS,
  });
}

/** Whether a person was clocked in at a site at an instant. A held or claimed "in" will do. */
export async function isClockedInAt(
  scope: CompanyScope,
  { userId, siteId, at }: { userId: string; siteId: string; at: number },
): Promise<boolean> {
  const entries = await companyEntries(scope, { userId })
    .select(['siteId', 'startAt', 'endAt', 'status', 'running'])
    .where('listedAt', '>', at - LONGEST_ORDINARY_MS)
    .where('listedAt', '<=', at)
    .execute();
  return entries.some(
    entry =>
      entry.siteId === siteId &&
      entry.startAt !== null &&
      entry.status !== 'void' &&
      // One that never got its "out" still covers what was done before now and sent late.
      (entry.endAt === null
        ? entry.running === 1 || at < scope.now
        : at <= entry.endAt),
  );
}

import { sql } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { EntryStatus } from '../../../core/contract/timeclock.contract';
import type { Span } from '../../../core/rules/durations';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { readPage } from '../../services/database/paging';
import type { Caller, CompanyScope } from '../../services/work';
import {
  companyEntries,
  filteredEntries,
  listed,
  punchedIn,
  runningEntries,
  SHARED_PHONE_WITHIN_MS,
  touching,
  type EntryFilter,
  type EntryQuery,
  type ListedEntry,
  type PunchRow,
} from '../timeclock';

export interface ReviewFilter {
  userId?: string;
  siteId?: string;
}

export interface ApprovalTarget {
  id: string;
  userId: string;
  listedAt: number;
  version: number | undefined;
}

/** Some of one person's time. */
export interface Stretch extends Span {
  userId: string;
}

const TARGET = ['id', 'userId', 'listedAt', 'version'] as const;

function entriesToReview(
  scope: CompanyScope,
  { userId, siteId }: ReviewFilter,
): EntryQuery {
  return companyEntries(scope)
    .where('severity', 'is not', null)
    .where(eb => eb.and({ userId, siteId }));
}

export function selectReviewPage(
  scope: CompanyScope,
  filter: ReviewFilter & Paging,
  severity: number | undefined,
): Promise<Page<ListedEntry & { severity: number | null }>> {
  const entries = entriesToReview(scope, filter).where(eb =>
    eb.and({ severity }),
  );
  return readPage(listed(entries).select('severity'), filter, {
    by: { severity: 'integer', listedAt: 'integer', id: 'text' },
  });
}

export function countBySeverity(
  scope: CompanyScope,
  filter: ReviewFilter,
): Promise<{ severity: number | null; count: number }[]> {
  return entriesToReview(scope, filter)
    .select(['severity', sql<number>`count(*)`.as('count')])
    .groupBy('severity')
    .execute();
}

export function sumByStatus(
  caller: Caller,
  filter: EntryFilter,
): Promise<{ status: EntryStatus; count: number; seconds: number }[]> {
  return filteredEntries(caller, filter)
    .select([
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`sum(seconds)`.as('seconds'),
    ])
    .groupBy('status')
    .execute();
}

export async function countOnSite(scope: CompanyScope): Promise<number> {
  const { count } = await runningEntries(scope)
    .select(sql<number>`count(*)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export function selectOnSitePage(
  scope: CompanyScope,
  paging: Paging,
): Promise<Page<ListedEntry>> {
  return readPage(listed(runningEntries(scope)), paging, {
    by: { listedAt: 'integer', id: 'text' },
    direction: 'desc',
  });
}

export async function selectApprovalTargets(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<ApprovalTarget[]> {
  const rows = await db
    .selectFrom('timeEntries')
    .select([...TARGET, 'companyId'])
    .where('id', 'in', ids)
    .execute();
  return rows.filter(row => row.companyId === companyId);
}

export async function selectPeopleWithReadyEntries(
  caller: Caller,
  filter: EntryFilter,
): Promise<string[]> {
  const rows = await filteredEntries(caller, { ...filter, status: 'ready' })
    .select('userId')
    .execute();
  return [...new Set(rows.map(({ userId }) => userId))];
}

export function selectReadyTargets(
  caller: Caller,
  filter: EntryFilter,
): Promise<ApprovalTarget[]> {
  return filteredEntries(caller, { ...filter, status: 'ready' })
    .select(TARGET)
    .execute();
}

/** The entries, void ones aside, that lie in any of these stretches. */
export async function selectEntriesIn(
  { db }: CompanyScope,
  stretches: readonly Stretch[],
): Promise<ListedEntry[]> {
  const entries = db
    .selectFrom('timeEntries')
    .where('status', '!=', 'void')
    .where(eb =>
      eb.or(
        stretches.map(stretch =>
          eb.and([eb('userId', '=', stretch.userId), touching(stretch)(eb)]),
        ),
      ),
    );
  return stretches.length ? listed(entries).orderBy('listedAt').execute() : [];
}

/** Shifts that began in the 16 hours before any of these clock-outs. */
export async function selectShiftsBefore(
  { db }: CompanyScope,
  outs: readonly ListedEntry[],
): Promise<{ userId: string; siteId: string; startAt: number }[]> {
  const shifts = db
    .selectFrom('shifts')
    .select(['userId', 'siteId', 'startAt'])
    .where(eb =>
      eb.or(
        outs.map(({ userId, listedAt }) =>
          eb('userId', '=', userId)
            .and('startAt', '>=', listedAt - LONGEST_SHIFT_MS)
            .and('startAt', '<', listedAt),
        ),
      ),
    )
    .orderBy('startAt');
  return outs.length ? shifts.execute() : [];
}

/** Punches made with the same phone as any of these, within the hour. */
export async function selectPhoneUses(
  { db, companyId }: CompanyScope,
  punches: readonly PunchRow[],
): Promise<
  (Pick<PunchRow, 'deviceId' | 'userId' | 'at'> & { name: string })[]
> {
  const uses = db
    .selectFrom('punches')
    .innerJoin('users', 'users.id', 'punches.userId')
    .select(['deviceId', 'userId', 'at', 'users.name'])
    .where(punchedIn(companyId))
    .where(eb =>
      eb.or(
        punches.map(({ deviceId, at }) =>
          eb('deviceId', '=', deviceId)
            .and('at', '>=', at - SHARED_PHONE_WITHIN_MS)
            .and('at', '<=', at + SHARED_PHONE_WITHIN_MS),
        ),
      ),
    );
  return punches.length ? uses.execute() : [];
}

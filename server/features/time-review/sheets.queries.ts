import type { SelectQueryBuilder } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { WorkdayHours } from '../../../core/contract/timesheets.contract';
import type { Span } from '../../../core/rules/durations';
import { LONGEST_SHIFT_MS } from '../../../core/rules/shift-status';
import { readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import { touching, type EntryQuery, type EntryRow } from '../timeclock';
import type { AdjustmentRow } from './time-review.tables';

const SHEET = [
  'id',
  'userId',
  'siteId',
  'listedAt',
  'startAt',
  'endAt',
  'breaks',
  'status',
  'standing',
  'flags',
  'lateFor',
  'edited',
  'travel',
  'insideFence',
] as const;

export type SheetEntry = Pick<EntryRow, (typeof SHEET)[number]>;

export interface Employee {
  id: string;
  name: string;
  sortName: string;
  payrollId: string | null;
}

export interface DateRange {
  from: string;
  to: string;
}

export interface ListedAdjustment extends AdjustmentRow {
  siteId: string;
  periodFrom: string;
  periodTo: string;
}

export interface PlannedShift extends Span {
  userId: string;
  siteId: string;
}

const BY_NAME = { by: { sortName: 'text', id: 'text' } } as const;

function people({
  db,
}: CompanyScope): SelectQueryBuilder<Tables, 'users', Employee> {
  return db.selectFrom('users').select(['id', 'name', 'sortName', 'payrollId']);
}

/** For people and sites already known to be the company's. */
function entriesInside({ db }: CompanyScope, span: Span): EntryQuery {
  return db.selectFrom('timeEntries').where(touching(span));
}

/** By name: that one person, or everyone with an entry or an adjustment in the range. */
export function selectEmployeePage(
  scope: CompanyScope,
  range: DateRange & Span,
  filter: Paging & { userId?: string; search?: string },
): Promise<Page<Employee>> {
  const employees = people(scope)
    .where('companyId', '=', scope.companyId)
    .where(matchesSearch('users.searchText', filter.search));
  if (filter.userId) {
    return readPage(employees.where('id', '=', filter.userId), filter, BY_NAME);
  }
  const withTime = employees.where(eb =>
    eb
      .exists(
        entriesInside(scope, range)
          .select('listedAt')
          .where('userId', '=', eb.ref('users.id')),
      )
      .or(
        eb.exists(
          eb
            .selectFrom('payAdjustments')
            .select('date')
            .whereRef('userId', '=', 'users.id')
            .where('date', '>=', range.from)
            .where('date', '<=', range.to),
        ),
      ),
  );
  return readPage(withTime, filter, BY_NAME);
}

export function selectActiveEmployees(
  scope: CompanyScope,
): Promise<Employee[]> {
  return people(scope)
    .where('companyId', '=', scope.companyId)
    .where('active', '=', 1)
    .where('role', '!=', 'client')
    .orderBy('sortName')
    .orderBy('id')
    .execute();
}

/** In order of start for each person. */
export function selectSheetEntries(
  scope: CompanyScope,
  userIds: readonly string[],
  span: Span,
): Promise<SheetEntry[]> {
  return entriesInside(scope, span)
    .select(SHEET)
    .where('userId', 'in', userIds)
    .orderBy('userId')
    .orderBy('listedAt')
    .execute();
}

export async function selectLockedDays(
  { db }: CompanyScope,
  periodIds: readonly string[],
  userIds: readonly string[],
): Promise<{ userId: string; days: WorkdayHours[] }[]> {
  if (periodIds.length === 0) {
    return [];
  }
  const sheets = await db
    .selectFrom('lockedSheets')
    .select(['userId', 'days'])
    .where('periodId', 'in', periodIds)
    .where('userId', 'in', userIds)
    .execute();
  return sheets.map(({ userId, days }) => ({ userId, days: JSON.parse(days) }));
}

export function selectAdjustmentsPaid(
  { db }: CompanyScope,
  userIds: readonly string[],
  { from, to }: DateRange,
): Promise<ListedAdjustment[]> {
  return db
    .selectFrom('payAdjustments')
    .innerJoin('payPeriods', 'payPeriods.id', 'payAdjustments.periodId')
    .innerJoin('timeEntries', 'timeEntries.id', 'payAdjustments.entryId')
    .selectAll('payAdjustments')
    .select([
      'timeEntries.siteId',
      'fromDate as periodFrom',
      'toDate as periodTo',
    ])
    .where('payAdjustments.userId', 'in', userIds)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .orderBy('payAdjustments.id')
    .execute();
}

function shiftsInside(
  { db }: CompanyScope,
  { start, end }: Span,
): SelectQueryBuilder<Tables, 'shifts', PlannedShift> {
  return db
    .selectFrom('shifts')
    .select(['userId', 'siteId', 'startAt as start', 'endAt as end'])
    .where('startAt', '>', start - LONGEST_SHIFT_MS)
    .where('startAt', '<', end)
    .where('endAt', '>', start);
}

export function selectShiftsOf(
  scope: CompanyScope,
  userIds: readonly string[],
  span: Span,
): Promise<PlannedShift[]> {
  return shiftsInside(scope, span).where('userId', 'in', userIds).execute();
}

/** Without covers, which stand in for hours that are already scheduled. */
export function selectShiftsAt(
  scope: CompanyScope,
  siteIds: readonly string[],
  span: Span,
): Promise<PlannedShift[]> {
  return shiftsInside(scope, span)
    .where('siteId', 'in', siteIds)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('shiftCovers')
            .select('coverShiftId')
            .whereRef('coverShiftId', '=', 'shifts.id'),
        ),
      ),
    )
    .execute();
}

/** By name, the sites that have an entry or a shift inside `span`. */
export function selectBusySitePage(
  scope: CompanyScope,
  span: Span,
  paging: Paging,
): Promise<Page<{ id: string; name: string }>> {
  const sites = scope.db
    .selectFrom('sites')
    .select(['id', 'name', 'sortName'])
    .where('companyId', '=', scope.companyId)
    .where(eb =>
      eb
        .exists(
          shiftsInside(scope, span).where('siteId', '=', eb.ref('sites.id')),
        )
        .or(
          eb.exists(
            entriesInside(scope, span)
              .select('listedAt')
              .where('siteId', '=', eb.ref('sites.id')),
          ),
        ),
    );
  return readPage(sites, paging, BY_NAME);
}

export function selectSiteEntries(
  scope: CompanyScope,
  siteIds: readonly string[],
  span: Span,
): Promise<
  Pick<SheetEntry, 'siteId' | 'listedAt' | 'endAt' | 'breaks' | 'standing'>[]
> {
  return entriesInside(scope, span)
    .select(['siteId', 'listedAt', 'endAt', 'breaks', 'standing'])
    .where('siteId', 'in', siteIds)
    .execute();
}

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Paging } from '../../../core/contract/fields';
import type { Page } from '../../../core/contract/route';
import type { Span } from '../../../core/rules/durations';
import {
  LONGEST_SHIFT_MS,
  type Attendance,
} from '../../../core/rules/shift-status';
import { readPage } from '../../services/database/paging';
import { prepared } from '../../services/database/prepared';
import type { Bit, Db, Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { ShiftRow } from './schedule.tables';

export interface ListedShift extends ShiftRow {
  siteName: string;
  userName: string;
  attendance: Attendance;
}

export interface DetailedShift extends ListedShift {
  siteAddress: string;
  templateName: string | null;
  weekdays: string | null;
  coverShiftId: string | null;
  coverName: string | null;
}

/** `onRecord` marks a shift that was worked or covered, which nothing may rewrite. */
export interface StoredShift extends ShiftRow {
  onRecord: Bit;
}

export interface ShiftFilter {
  starting: Span;
  endingAfter?: number;
  userId?: string;
  siteId?: string;
}

const attendance = sql<Attendance>`(
  select case max("running") when 1 then 'clocked_in' when 0 then 'clocked_out' else 'none' end
  from "timeEntries" where "shiftId" = "shifts"."id" and "status" <> 'void')`;

export const onRecord = sql<Bit>`case when ${attendance} <> 'none'
  or exists (select 1 from "shiftCovers" where "shiftId" = "shifts"."id")
  then 1 else 0 end`;

/** Names come by subquery, so that the planner always starts from an index of `shifts`. */
export function listedShifts(
  db: Db,
): SelectQueryBuilder<Tables, 'shifts', ListedShift> {
  return db
    .selectFrom('shifts')
    .selectAll('shifts')
    .select([
      sql<string>`(select "name" from "sites" where "id" = "shifts"."siteId")`.as(
        'siteName',
      ),
      sql<string>`(select "name" from "users" where "id" = "shifts"."userId")`.as(
        'userName',
      ),
      attendance.as('attendance'),
    ]);
}

/** The company check, written so that SQLite prefers the narrower index of a person or a site. */
export function ofCompany(companyId: string): ReturnType<typeof sql<boolean>> {
  return sql<boolean>`"shifts"."companyId" || '' = ${companyId}`;
}

export function selectDetailedShift(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<DetailedShift | undefined> {
  return listedShifts(db)
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .leftJoin('shiftSeries', 'shiftSeries.id', 'shifts.seriesId')
    .leftJoin('templates as template', 'template.id', 'shifts.templateId')
    .leftJoin('shiftCovers', 'shiftCovers.shiftId', 'shifts.id')
    .leftJoin('shifts as cover', 'cover.id', 'shiftCovers.coverShiftId')
    .leftJoin('users as coverer', 'coverer.id', 'cover.userId')
    .select([
      'sites.address as siteAddress',
      'template.name as templateName',
      'shiftSeries.weekdays',
      'shiftCovers.coverShiftId',
      'coverer.name as coverName',
    ])
    .where('shifts.id', '=', id)
    .where('shifts.companyId', '=', companyId)
    .executeTakeFirst();
}

export function selectShiftPage(
  { db, companyId }: CompanyScope,
  { starting, endingAfter, userId, siteId }: ShiftFilter,
  paging: Paging,
): Promise<Page<ListedShift>> {
  let shifts = listedShifts(db)
    .where('startAt', '>=', starting.start)
    .where('startAt', '<', starting.end);
  shifts =
    userId || siteId
      ? shifts.where(ofCompany(companyId))
      : shifts.where('companyId', '=', companyId);
  if (userId) {
    shifts = shifts.where('userId', '=', userId);
  }
  if (siteId) {
    shifts = shifts.where('siteId', '=', siteId);
  }
  if (endingAfter) {
    shifts = shifts.where('endAt', '>', endingAfter);
  }
  return readPage(shifts, paging, {
    by: { 'shifts.startAt': 'integer', 'shifts.id': 'text' },
  });
}

export function selectShiftsStarting(
  { db, companyId }: CompanyScope,
  userIds: readonly string[],
  { start, end }: Span,
): Promise<ListedShift[]> {
  return listedShifts(db)
    .where('userId', 'in', userIds.length ? userIds : [''])
    .where('startAt', '>=', start)
    .where('startAt', '<', end)
    .where(ofCompany(companyId))
    .orderBy('startAt')
    .execute();
}

const shiftsDuring = prepared(
  (db, args: Span & { companyId: string; userId: string; earliest: number }) =>
    listedShifts(db)
      .where('userId', '=', args.userId)
      .where('startAt', '>', args.earliest)
      .where('startAt', '<', args.end)
      .where('endAt', '>', args.start)
      .where(ofCompany(args.companyId))
      .orderBy('startAt'),
);

export function selectShiftsDuring(
  scope: CompanyScope,
  userId: string,
  { start, end }: Span,
): Promise<ListedShift[]> {
  const { companyId } = scope;
  const earliest = start - LONGEST_SHIFT_MS;
  return shiftsDuring(scope, { companyId, userId, earliest, start, end });
}

function storedShifts({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<Tables, 'shifts', StoredShift> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .select(onRecord.as('onRecord'))
    .where(ofCompany(companyId))
    .orderBy('startAt');
}

/** The occurrences of a repeat from one date on. */
export function selectOccurrences(
  scope: CompanyScope,
  seriesId: string,
  from: string,
): Promise<StoredShift[]> {
  return storedShifts(scope)
    .where('seriesId', '=', seriesId)
    .where('repeatDate', '>=', from)
    .execute();
}

export function selectUnworkedShifts(
  scope: CompanyScope,
  owner: 'userId' | 'siteId',
  id: string,
  from: number,
): Promise<ShiftRow[]> {
  return storedShifts(scope)
    .where(owner, '=', id)
    .where('startAt', '>=', from)
    .where(onRecord, '=', 0)
    .execute();
}

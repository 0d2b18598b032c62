import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { scheduleRoutes } from '../../../core/contract/schedule.contract';
import { HOUR_MS, type Span } from '../../../core/rules/durations';
import { spanOfWorkdays } from '../../../core/rules/workdays';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { ShiftRow } from './schedule.tables';

export const LONGEST_SHIFT_MS = 16 * HOUR_MS;

export interface ListedShift extends ShiftRow {
  siteName: string;
  userName: string;
}

function visibleShifts(
  caller: Caller,
): SelectQueryBuilder<Tables, 'shifts' | 'sites' | 'users', ListedShift> {
  const shifts = caller.db
    .selectFrom('shifts')
    .innerJoin('sites', 'sites.id', 'shifts.siteId')
    .innerJoin('users', 'users.id', 'shifts.userId')
    .where('shifts.companyId', '=', caller.companyId)
    .selectAll('shifts')
    .select(['sites.name as siteName', 'users.name as userName']);
  return caller.role === 'manager'
    ? shifts
    : shifts.where('shifts.userId', '=', caller.userId);
}

export function selectVisibleShift(
  caller: Caller,
  id: string,
): Promise<ListedShift | undefined> {
  return visibleShifts(caller).where('shifts.id', '=', id).executeTakeFirst();
}

export function selectShiftPage(
  caller: Caller,
  filter: QueryOf<typeof scheduleRoutes.listShifts>,
): Promise<Page<ListedShift>> {
  const { start, end } = spanOfWorkdays(filter, caller.company);
  let shifts = visibleShifts(caller)
    .where('shifts.startAt', '>=', start)
    .where('shifts.startAt', '<', end);
  if (filter.userId) {
    shifts = shifts.where('shifts.userId', '=', filter.userId);
  }
  if (filter.siteId) {
    shifts = shifts.where('shifts.siteId', '=', filter.siteId);
  }
  return readPage(shifts, filter, {
    by: { 'shifts.startAt': 'integer', 'shifts.id': 'text' },
  });
}

export function selectShiftsDuring(
  { db }: CompanyScope,
  userId: string,
  { start, end }: Span,
): Promise<ShiftRow[]> {
  return db
    .selectFrom('shifts')
    .selectAll()
    .where('userId', '=', userId)
    .where('startAt', '>', start - LONGEST_SHIFT_MS)
    .where('startAt', '<', end)
    .where('endAt', '>', start)
    .orderBy('startAt')
    .execute();
}

export async function insertShift(
  { db }: CompanyScope,
  row: ShiftRow,
): Promise<void> {
  await db.insertInto('shifts').values(row).execute();
}

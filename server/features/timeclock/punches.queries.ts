import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import { spanOfWorkdays } from '../../../core/rules/workdays';
import { readPage } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { FencedSite } from './decide-punch';
import type { Holder } from './punch-rows';
import type { PunchRow } from './timeclock.tables';
import { timeWithin } from './time-scope';
import { whoseTime } from './whose-time';

type HeldPunch = PunchRow & Holder;

function punches({
  db,
}: CompanyScope): SelectQueryBuilder<
  Tables,
  'punches' | 'timeEntries',
  HeldPunch
> {
  return db
    .selectFrom('punches')
    .innerJoin('timeEntries', 'timeEntries.id', 'punches.entryId')
    .selectAll('punches')
    .select([
      'shiftId',
      'standing',
      'inPunchId',
      'outPunchId',
      'timeEntries.flags as entryFlags',
    ]);
}

export function selectOwnPunch(
  caller: Caller,
  id: string,
): Promise<HeldPunch | undefined> {
  return punches(caller)
    .where('punches.id', '=', id)
    .where('punches.userId', '=', caller.userId)
    .executeTakeFirst();
}

export function selectPunchesOf(
  scope: CompanyScope,
  entryIds: readonly string[],
): Promise<HeldPunch[]> {
  return punches(scope)
    .where('punches.entryId', 'in', entryIds)
    .orderBy('punches.serverTime')
    .orderBy('punches.at')
    .execute();
}

export function selectPunchPage(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listPunches>,
): Promise<Page<HeldPunch>> {
  const { start, end } = spanOfWorkdays(filter, caller.company);
  const userId = whoseTime(caller, filter.userId);
  const listed = punches(caller)
    .where(
      timeWithin('punches', caller.companyId, {
        userId,
        siteId: filter.siteId,
      }),
    )
    .where('punches.at', '>=', start)
    .where('punches.at', '<', end);
  return readPage(listed, filter, {
    by: { 'punches.at': 'integer', 'punches.id': 'text' },
    direction: 'desc',
  });
}

export async function selectFencedSites(
  { db, companyId }: CompanyScope,
  ids: readonly string[],
): Promise<FencedSite[]> {
  const sites = await db
    .selectFrom('sites')
    .select(['id', 'companyId', 'name', 'lat', 'lng', 'radiusM', 'archived'])
    .where('id', 'in', ids)
    .execute();
  return sites.filter(site => site.companyId === companyId);
}

export async function isOwnShift(
  { db, userId }: Caller,
  id: string,
): Promise<boolean> {
  const shifts = await db
    .selectFrom('shifts')
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .execute();
  return shifts.length > 0;
}

/** Takes the locks of several people with one statement. */
export async function lockPeople(
  { db, now }: CompanyScope,
  userIds: readonly string[],
): Promise<void> {
  await db
    .updateTable('users')
    .set({ lockedAt: now })
    .where('id', 'in', userIds)
    .execute();
}

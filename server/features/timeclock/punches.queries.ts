import type { SelectQueryBuilder } from 'kysely';
import type { Page, QueryOf } from '../../../core/contract/route';
import type { timeclockRoutes } from '../../../core/contract/timeclock.contract';
import type { Span } from '../../../core/rules/durations';
import { spanOfWorkdays } from '../../../core/rules/workdays';
import { preparedPage } from '../../services/database/paging';
import { prepared, preparedWrite } from '../../services/database/prepared';
import type { Db, Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import type { FencedSite } from './decide-punch';
import type { Holder, ShownPunch } from './punch-rows';
import type { PunchRow } from './timeclock.tables';
import { timeWithin, type TimeScope } from './time-scope';
import { whoseTime } from './whose-time';

type HeldPunch = ShownPunch & Holder;

function punches(
  db: Db,
): SelectQueryBuilder<Tables, 'punches' | 'timeEntries', HeldPunch> {
  return db
    .selectFrom('punches')
    .innerJoin('timeEntries', 'timeEntries.id', 'punches.entryId')
    .select(['punches.id', 'punches.userId', 'punches.siteId', 'punches.flags'])
    .select(['entryId', 'type', 'origin', 'at', 'deviceTime', 'serverTime'])
    .select(['lat', 'lng', 'accuracyM', 'fenceLat', 'fenceLng', 'fenceRadiusM'])
    .select(['managerId', 'reason'])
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
  return punches(caller.db)
    .where('punches.id', '=', id)
    .where('punches.userId', '=', caller.userId)
    .executeTakeFirst();
}

export function selectPunchesOf(
  scope: CompanyScope,
  entryIds: readonly string[],
): Promise<(PunchRow & Holder)[]> {
  return punches(scope.db)
    .select(['punches.companyId', 'deviceId'])
    .where('punches.entryId', 'in', entryIds)
    .orderBy('punches.serverTime')
    .orderBy('punches.at')
    .execute();
}

const punchPage = preparedPage(
  (db, args: TimeScope & Span & { companyId: string }) =>
    punches(db)
      .where(timeWithin('punches', args.companyId, args))
      .where('punches.at', '>=', args.start)
      .where('punches.at', '<', args.end),
  { by: { 'punches.at': 'integer', 'punches.id': 'text' }, direction: 'desc' },
);

export function selectPunchPage(
  caller: Caller,
  filter: QueryOf<typeof timeclockRoutes.listPunches>,
): Promise<Page<HeldPunch>> {
  const { start, end } = spanOfWorkdays(filter, caller.company);
  const userId = whoseTime(caller, filter.userId);
  const { companyId } = caller;
  const { siteId } = filter;
  return punchPage(caller, { companyId, userId, siteId, start, end }, filter);
}

const sitesById = prepared((db, { ids }: { ids: readonly string[] }) =>
  db
    .selectFrom('sites')
    .select(['id', 'companyId', 'name', 'lat', 'lng', 'radiusM', 'archived'])
    .where('id', 'in', ids),
);

export async function selectFencedSites(
  scope: CompanyScope,
  ids: readonly string[],
): Promise<FencedSite[]> {
  const sites = await sitesById(scope, { ids });
  return sites.filter(site => site.companyId === scope.companyId);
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
export const lockPeople = preparedWrite(
  (db, { userIds, now }: { userIds: readonly string[]; now: number }) =>
    db.updateTable('users').set({ lockedAt: now }).where('id', 'in', userIds),
);

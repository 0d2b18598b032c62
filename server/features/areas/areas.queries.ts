import { sql, type SelectQueryBuilder } from 'kysely';
import type { areasRoutes } from '../../../core/contract/areas.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import { preparedWrite } from '../../services/database/prepared';
import type { Tables } from '../../services/database/tables';
import type { Caller, CompanyScope } from '../../services/work';
import { siteIdsWorkedBy } from '../people';
import type { AreaRow } from './areas.tables';

type AreaQuery = SelectQueryBuilder<Tables, 'areas', AreaRow>;

/** The company is checked but not searched by, or SQLite would walk all its areas to find one site's. */
function companyAreas({ db, companyId }: CompanyScope): AreaQuery {
  return db
    .selectFrom('areas')
    .selectAll()
    .where(sql`"companyId" || ''`, '=', companyId);
}

function visibleAreas(caller: Caller): AreaQuery {
  const areas = companyAreas(caller);
  const { db, userId, customerId } = caller;
  switch (caller.role) {
    case 'manager':
      return areas;
    case 'client':
      return areas.where(
        'siteId',
        'in',
        db
          .selectFrom('sites')
          .select('id')
          .where('customerId', '=', customerId),
      );
    case 'staff':
      // Someone sent in with no shift still names an area when logging a service.
      return areas.where(eb =>
        eb.or([
          eb('siteId', 'in', siteIdsWorkedBy(caller, userId)),
          eb(
            'siteId',
            'in',
            db
              .selectFrom('timeEntries')
              .select('siteId')
              .where('companyId', '=', caller.companyId)
              .where('running', '=', eb.lit(1))
              .where('userId', '=', userId),
          ),
        ]),
      );
  }
}

export function selectVisibleArea(
  caller: Caller,
  id: string,
): Promise<AreaRow | undefined> {
  return visibleAreas(caller).where('id', '=', id).executeTakeFirst();
}

export function selectAreaPage(
  caller: Caller,
  filter: QueryOf<typeof areasRoutes.listAreas>,
): Promise<Page<AreaRow>> {
  const { siteId } = filter;
  const areas = visibleAreas(caller).where('removed', '=', 0);
  const searched = siteId
    ? areas.where('siteId', '=', siteId)
    : areas.where('companyId', '=', caller.companyId);
  return readPage(searched, filter, {
    by: { 'areas.sortName': 'text', 'areas.id': 'text' },
  });
}

/** Removed ones too. */
export async function selectAreas(
  scope: CompanyScope,
  ids: readonly (string | null)[],
): Promise<AreaRow[]> {
  const wanted = [...new Set(ids)].filter(id => id !== null);
  const rows = wanted.length
    ? await scope.db
        .selectFrom('areas')
        .selectAll()
        .where('id', 'in', wanted)
        .execute()
    : [];
  return rows.filter(({ companyId }) => companyId === scope.companyId);
}

export function selectAreasOfSite(
  scope: CompanyScope,
  siteId: string,
): Promise<AreaRow[]> {
  return companyAreas(scope)
    .where('siteId', '=', siteId)
    .where('removed', '=', 0)
    .orderBy('sortName')
    .orderBy('id')
    .execute();
}

/** Removed ones too, of sites that are known to be the company's. */
export async function selectAreasAt(
  { db }: CompanyScope,
  siteIds: readonly string[],
): Promise<AreaRow[]> {
  return siteIds.length
    ? db
        .selectFrom('areas')
        .selectAll()
        .where('siteId', 'in', siteIds)
        .orderBy('sortName')
        .execute()
    : [];
}

/** The area that had this code at that instant. */
export async function selectAreaByCode(
  scope: CompanyScope,
  codeHash: string,
  at: number,
): Promise<AreaRow | undefined> {
  const current = await companyAreas(scope)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  const retired = scope.db
    .selectFrom('retiredCodes')
    .select('areaId')
    .where('codeHash', '=', codeHash)
    .where('retiredAt', '>', at);
  return (
    current ?? companyAreas(scope).where('id', '=', retired).executeTakeFirst()
  );
}

export async function insertArea(
  { db }: CompanyScope,
  row: AreaRow,
): Promise<void> {
  await db.insertInto('areas').values(row).execute();
}

export async function updateArea(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<AreaRow>,
): Promise<void> {
  await db
    .updateTable('areas')
    .set(changes)
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

export async function retireCode(
  { db, now }: CompanyScope,
  { id, codeHash }: AreaRow,
): Promise<void> {
  await db
    .insertInto('retiredCodes')
    .values({ codeHash, areaId: id, retiredAt: now })
    .execute();
}

const touchSite = preparedWrite((db, site: { id: string; companyId: string }) =>
  db
    .updateTable('sites')
    .set(eb => ({ archived: eb.ref('archived') }))
    .where('id', '=', site.id)
    .where('companyId', '=', site.companyId),
);

/** Makes changes to one site's areas, templates and visits wait their turn. */
export function lockSite(scope: CompanyScope, siteId: string): Promise<void> {
  return touchSite(scope, { id: siteId, companyId: scope.companyId });
}

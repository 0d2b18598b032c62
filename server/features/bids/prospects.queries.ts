import type { bidsRoutes } from '../../../core/contract/bids.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import { matchesSearch } from '../../services/database/search';
import { toBit } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { ProspectRow } from './bids.tables';

export function selectProspectPage(
  { db, companyId }: CompanyScope,
  filter: QueryOf<typeof bidsRoutes.listProspects>,
): Promise<Page<ProspectRow>> {
  const prospects = db
    .selectFrom('prospects')
    .selectAll()
    .where(eb =>
      eb.and({
        companyId,
        archived: toBit(filter.archived === 'true'),
        bidStatus: filter.bidStatus,
      }),
    )
    .where(matchesSearch('searchText', filter.search));
  return readPage(prospects, filter, { by: { sortName: 'text', id: 'text' } });
}

export function selectProspect(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<ProspectRow | undefined> {
  return db
    .selectFrom('prospects')
    .selectAll()
    .where(eb => eb.and({ id, companyId }))
    .executeTakeFirst();
}

export async function insertProspect(
  { db }: CompanyScope,
  row: ProspectRow,
): Promise<void> {
  await db.insertInto('prospects').values(row).execute();
}

/** With no changes it only locks the row, so that writers of its bids take turns. */
export function updateProspect(
  { db, companyId }: CompanyScope,
  id: string,
  changes: Partial<ProspectRow> = {},
): Promise<ProspectRow | undefined> {
  return db
    .updateTable('prospects')
    .set({ ...changes, companyId })
    .where(eb => eb.and({ id, companyId }))
    .returningAll()
    .executeTakeFirst();
}

import type { bidsRoutes } from '../../../core/contract/bids.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage } from '../../services/database/paging';
import type { CompanyScope } from '../../services/work';
import { NEWEST_FIRST } from './bids.queries';
import type { WalkthroughRow } from './bids.tables';

export function selectWalkthroughPage(
  { db, companyId }: CompanyScope,
  { prospectId, ...paging }: QueryOf<typeof bidsRoutes.listWalkthroughs>,
): Promise<Page<WalkthroughRow>> {
  const walkthroughs = db
    .selectFrom('walkthroughs')
    .selectAll()
    .where(eb => eb.and({ companyId, prospectId }));
  return readPage(walkthroughs, paging, NEWEST_FIRST);
}

export function selectWalkthrough(
  { db, companyId }: CompanyScope,
  id: string,
): Promise<WalkthroughRow | undefined> {
  return db
    .selectFrom('walkthroughs')
    .selectAll()
    .where(eb => eb.and({ id, companyId }))
    .executeTakeFirst();
}

export async function storeWalkthrough(
  { db }: CompanyScope,
  row: WalkthroughRow,
): Promise<void> {
  await db
    .insertInto('walkthroughs')
    .values(row)
    .onConflict(stored => stored.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteWalkthroughRow(
  { db }: CompanyScope,
  { id }: WalkthroughRow,
): Promise<void> {
  await db.deleteFrom('bids').where('walkthroughId', '=', id).execute();
  await db.deleteFrom('walkthroughs').where('id', '=', id).execute();
}

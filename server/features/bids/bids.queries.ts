import type { SelectQueryBuilder } from 'kysely';
import type { bidsRoutes } from '../../../core/contract/bids.contract';
import type { Page, QueryOf } from '../../../core/contract/route';
import { readPage, type PageOrder } from '../../services/database/paging';
import type { Tables } from '../../services/database/tables';
import type { CompanyScope } from '../../services/work';
import type { BidRow } from './bids.tables';

export const NEWEST_FIRST: PageOrder = {
  by: { createdAt: 'integer', id: 'text' },
  direction: 'desc',
};

type BidMatch = Partial<Pick<BidRow, 'id' | 'prospectId' | 'walkthroughId'>>;

function bidsMatching(
  { db, companyId }: CompanyScope,
  match: BidMatch,
): SelectQueryBuilder<Tables, 'bids', BidRow> {
  return db
    .selectFrom('bids')
    .selectAll()
    .where(eb => eb.and({ ...match, companyId }));
}

export function selectBidPage(
  scope: CompanyScope,
  { limit, cursor, ...match }: QueryOf<typeof bidsRoutes.listBids>,
): Promise<Page<BidRow>> {
  return readPage(bidsMatching(scope, match), { limit, cursor }, NEWEST_FIRST);
}

export function selectBids(
  scope: CompanyScope,
  match: BidMatch,
): Promise<BidRow[]> {
  return bidsMatching(scope, match).orderBy('createdAt', 'desc').execute();
}

export async function storeBid(
  { db }: CompanyScope,
  row: BidRow,
): Promise<void> {
  await db
    .insertInto('bids')
    .values(row)
    .onConflict(stored => stored.column('id').doUpdateSet(row))
    .execute();
}

export async function deleteBidRow(
  { db }: CompanyScope,
  { id }: BidRow,
): Promise<void> {
  await db.deleteFrom('bids').where('id', '=', id).execute();
}

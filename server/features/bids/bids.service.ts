import Big from 'big.js';
import type { Bid, bidsRoutes } from '../../../core/contract/bids.contract';
import { Refusal } from '../../../core/contract/refusal';
import type { BodyOf, Page, QueryOf } from '../../../core/contract/route';
import { monthlyPriceOf } from '../../../core/rules/bids';
import { mapPage } from '../../services/database/paging';
import { found, type Caller } from '../../services/work';
import {
  deleteBidRow,
  selectBidPage,
  selectBids,
  storeBid,
} from './bids.queries';
import type { BidRow } from './bids.tables';
import { withinProspect } from './prospects.service';
import { selectWalkthrough } from './walkthroughs.queries';

function toBid({ companyId: _, areas, createdAt, ...row }: BidRow): Bid {
  return {
    ...row,
    areas: JSON.parse(areas),
    createdAt: new Date(createdAt).toISOString(),
  };
}

async function requireBid(caller: Caller, id: string): Promise<BidRow> {
  return found((await selectBids(caller, { id }))[0]);
}

export async function storePriced(
  caller: Caller,
  bid: Omit<BidRow, 'monthlyPrice'>,
): Promise<Bid> {
  const monthlyPrice = monthlyPriceOf(JSON.parse(bid.areas), bid.ratePerSqft);
  await storeBid(caller, { ...bid, monthlyPrice });
  return toBid({ ...bid, monthlyPrice });
}

/** Reads the bid again once its prospect is locked. */
async function changeBid(
  caller: Caller,
  id: string,
  change: (bid: BidRow) => Promise<Bid>,
): Promise<Bid> {
  const { prospectId } = await requireBid(caller, id);
  return withinProspect(caller, prospectId, async () =>
    change(await requireBid(caller, id)),
  );
}

export async function listBids(
  caller: Caller,
  filter: QueryOf<typeof bidsRoutes.listBids>,
): Promise<Page<Bid>> {
  return mapPage(await selectBidPage(caller, filter), toBid);
}

export async function getBid(caller: Caller, id: string): Promise<Bid> {
  return toBid(await requireBid(caller, id));
}

export async function createBid(
  caller: Caller,
  id: string,
  { walkthroughId, ratePerSqft }: BodyOf<typeof bidsRoutes.createBid>,
): Promise<Bid> {
  const { prospectId } = found(
    await selectWalkthrough(caller, walkthroughId),
    'walkthroughId',
  );
  return withinProspect(caller, prospectId, async () =>
    storePriced(caller, {
      id,
      companyId: caller.companyId,
      prospectId,
      walkthroughId,
      areas: found(await selectWalkthrough(caller, walkthroughId)).areas,
      ratePerSqft,
      status: 'draft',
      createdAt: caller.now,
    }),
  );
}

export function editBid(
  caller: Caller,
  id: string,
  changes: BodyOf<typeof bidsRoutes.editBid>,
): Promise<Bid> {
  return changeBid(caller, id, bid => {
    const { ratePerSqft = bid.ratePerSqft, status = bid.status } = changes;
    const thaws = status === 'draft' || !Big(ratePerSqft).eq(bid.ratePerSqft);
    if (bid.status !== 'draft' && thaws) {
      throw new Refusal('bid_frozen');
    }
    return storePriced(caller, { ...bid, ratePerSqft, status });
  });
}

export function deleteBid(caller: Caller, id: string): Promise<Bid> {
  return changeBid(caller, id, async bid => {
    if (bid.status !== 'draft') {
      throw new Refusal('bid_frozen');
    }
    await deleteBidRow(caller, bid);
    return toBid(bid);
  });
}

import Big from 'big.js';
import type { BidStatus, WalkedArea } from '../contract/bids.contract';

export const WEEKS_PER_MONTH = '4.33';

export type MeasuredArea = Pick<WalkedArea, 'sqft' | 'freqPerWeek'>;

function exactSqftPerMonth(areas: readonly MeasuredArea[]): Big {
  return areas
    .reduce(
      (sum, { sqft, freqPerWeek }) => sum.plus(Big(sqft).times(freqPerWeek)),
      Big(0),
    )
    .times(WEEKS_PER_MONTH);
}

/** The square feet that a month's visits cover. */
export function sqftPerMonth(areas: readonly MeasuredArea[]): number {
  return exactSqftPerMonth(areas).toNumber();
}

/** Exact throughout, and rounded to cents only here. */
export function monthlyPriceOf(
  areas: readonly MeasuredArea[],
  ratePerSqft: string | number,
): string {
  return exactSqftPerMonth(areas)
    .times(ratePerSqft)
    .toFixed(2, Big.roundHalfUp);
}

const BEST_NEWS_FIRST: BidStatus[] = ['won', 'sent', 'draft', 'lost'];

/** The bid that stands for a prospect: the one furthest along, and of those the first given. */
export function leadingBid<Bid extends { status: BidStatus }>(
  bids: readonly Bid[],
): Bid | undefined {
  return BEST_NEWS_FIRST.flatMap(status =>
    bids.filter(bid => bid.status === status),
  )[0];
}

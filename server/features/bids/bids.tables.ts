import type { BidStatus } from '../../../core/contract/bids.contract';
import type { Searchable } from '../../services/database/search';
import type { Bit } from '../../services/database/tables';

export interface ProspectRow extends Searchable {
  id: string;
  companyId: string;
  name: string;
  address: string;
  archived: Bit;
  /** Copied from its leading bid, so that the list filters by an index. */
  bidStatus: BidStatus | null;
  monthlyPrice: string | null;
}

export interface WalkthroughRow {
  id: string;
  companyId: string;
  prospectId: string;
  /** JSON. */
  areas: string;
  /** JSON. */
  photoUrls: string;
  notes: string;
  createdAt: number;
}

export interface BidRow {
  id: string;
  companyId: string;
  prospectId: string;
  walkthroughId: string;
  /** JSON. */
  areas: string;
  ratePerSqft: string;
  monthlyPrice: string;
  status: BidStatus;
  createdAt: number;
}

declare module '../../services/database/tables' {
  interface Tables {
    prospects: ProspectRow;
    walkthroughs: WalkthroughRow;
    bids: BidRow;
  }
}

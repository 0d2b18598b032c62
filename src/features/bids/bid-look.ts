import type { BidStatus } from '../../../core/contract/bids.contract';
import type { Tone } from '../../theme';

export const bidTones: Record<BidStatus | 'none', Tone> = {
  none: 'grey',
  draft: 'amber',
  sent: 'blue',
  won: 'green',
  lost: 'grey',
};

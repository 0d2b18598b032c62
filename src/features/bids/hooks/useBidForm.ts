import { useState } from 'react';
import { bidsRoutes, type Bid } from '../../../../core/contract/bids.contract';
import { newRecordId } from '../../../services/api';
import { bidsApi } from '../../../services/api/endpoints/bids.api';
import { returnToScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { createOrEdit } from '../create-or-edit';

export type BidValues = Pick<Bid, 'walkthroughId' | 'ratePerSqft'>;

/** Prices a walkthrough, or with `bidId` changes that draft's rate. */
export function useBidForm(
  values: BidValues,
  bidId?: string,
): RouteForm<BidValues> {
  const [id] = useState(bidId ?? newRecordId);
  return useRouteForm({
    schema: bidsRoutes.createBid.body,
    values,
    onSubmit: body => {
      const edit = (): Promise<Bid> =>
        bidsApi.editBid({
          params: { id },
          body: { ratePerSqft: body.ratePerSqft },
        });
      return bidId
        ? edit()
        : createOrEdit(
            () => bidsApi.createBid({ body: { ...body, id } }),
            edit,
          );
    },
    onSaved: ({ prospectId }) => returnToScreen('Prospect', { prospectId }),
  });
}

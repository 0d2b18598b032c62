import {
  bidsRoutes,
  type Bid,
  type BidStatus,
  type Prospect,
} from '../../../../core/contract/bids.contract';
import { useCommonTexts } from '../../../i18n';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { bidsApi } from '../../../services/api/endpoints/bids.api';
import { goBack } from '../../../services/navigation';
import { confirm } from '../../../shared/components/dialog';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import { useAction, useFormat } from '../../../shared/hooks';

export function useProspectForm({
  id,
  name,
  address,
}: Prospect): RouteForm<{ name: string; address: string }> {
  return useRouteForm({
    schema: bidsRoutes.editProspect.body,
    values: { name, address },
    onSubmit: body => bidsApi.editProspect({ params: { id }, body }),
    onSaved: goBack,
  });
}

export function useProspectArchive({ id, archived }: Prospect): () => void {
  const [toggle] = useAction(() =>
    bidsApi.editProspect({ params: { id }, body: { archived: !archived } }),
  );
  return toggle;
}

export function useDeletion(
  kind: 'deleteBid' | 'deleteWalkthrough',
  id: string,
): () => void {
  const t = useBidTexts();
  const common = useCommonTexts();
  return () =>
    confirm({
      icon: 'delete-outline',
      title: t(kind),
      message: t(`${kind}Message`),
      confirmLabel: common('delete'),
      action: () => bidsApi[kind]({ params: { id } }),
    });
}

/** Asks first when the change freezes the price. */
export function useBidStatus(bid: Bid): (status: BidStatus) => void {
  const t = useBidTexts();
  const f = useFormat();
  const [mark] = useAction(async (status: BidStatus) => {
    const action = (): Promise<Bid> =>
      bidsApi.editBid({ params: { id: bid.id }, body: { status } });
    await (bid.status === 'draft'
      ? confirm({
          icon: 'send-outline',
          tone: 'green',
          title: t('sendTitle'),
          message: t('sendMessage', { price: f.money(bid.monthlyPrice) }),
          confirmLabel: t('mark_sent'),
          action,
        })
      : action());
  });
  return mark;
}

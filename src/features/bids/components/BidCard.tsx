import type { ReactElement } from 'react';
import type { Bid, BidStatus } from '../../../../core/contract/bids.contract';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { openScreen } from '../../../services/navigation';
import { RecordCard } from '../../../shared/components/list';
import { Button, IconButton } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { bidTones } from '../bid-look';
import { useBidStatus, useDeletion } from '../hooks/useProspectActions';
import { AreaLines } from './AreaLines';

export function BidCard({ bid }: { bid: Bid }): ReactElement {
  const t = useBidTexts();
  const f = useFormat();
  const mark = useBidStatus(bid);
  const deleteDraft = useDeletion('deleteBid', bid.id);
  const reopen = (
    <Button
      grow
      variant="plain"
      label={t('reopen')}
      onPress={() => mark('sent')}
    />
  );
  const actions: Record<BidStatus, ReactElement> = {
    draft: (
      <>
        <Button
          grow
          variant="green"
          label={t('mark_sent')}
          onPress={() => mark('sent')}
        />
        <Button
          grow
          variant="secondary"
          label={t('changeRate')}
          onPress={() => openScreen('EditBid', { bidId: bid.id })}
        />
        <IconButton
          icon="delete-outline"
          label={t('deleteBid')}
          onPress={deleteDraft}
        />
      </>
    ),
    sent: (
      <>
        <Button
          grow
          variant="green"
          label={t('mark_won')}
          onPress={() => mark('won')}
        />
        <Button
          grow
          variant="secondary"
          label={t('mark_lost')}
          onPress={() => mark('lost')}
        />
      </>
    ),
    won: reopen,
    lost: reopen,
  };
  return (
    <RecordCard
      icon="file-sign"
      tone={bidTones[bid.status]}
      title={t('aMonth', { price: f.money(bid.monthlyPrice) })}
      details={[
        t('rateOf', { rate: f.money(bid.ratePerSqft) }),
        f.date(bid.createdAt),
      ]}
      status={{ label: t(`status_${bid.status}`), tone: bidTones[bid.status] }}
      expanded={<AreaLines areas={bid.areas} />}
      actions={actions[bid.status]}
    />
  );
}

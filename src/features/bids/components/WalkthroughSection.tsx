import type { ReactElement } from 'react';
import type { Bid, Walkthrough } from '../../../../core/contract/bids.contract';
import { useBidTitles } from '../../../i18n/texts/bid-titles.texts';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import { openScreen } from '../../../services/navigation';
import { Column, Row, Section } from '../../../shared/components/layout';
import { PhotoStrip } from '../../../shared/components/photos';
import {
  AppText,
  Button,
  Card,
  IconButton,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useDeletion } from '../hooks/useProspectActions';
import { AreaLines } from './AreaLines';
import { BidCard } from './BidCard';

interface WalkthroughSectionProps {
  walkthrough: Walkthrough;
  bids: Bid[];
}

export function WalkthroughSection({
  walkthrough,
  bids,
}: WalkthroughSectionProps): ReactElement {
  const t = useBidTexts();
  const titles = useBidTitles();
  const f = useFormat();
  const { id: walkthroughId, areas, notes, photoUrls } = walkthrough;
  const deleteWalkthrough = useDeletion('deleteWalkthrough', walkthroughId);
  return (
    <Section
      title={t('walkthroughOn', { date: f.date(walkthrough.createdAt) })}
    >
      {bids.map(bid => (
        <BidCard key={bid.id} bid={bid} />
      ))}
      <Card>
        <Column gap="md">
          <AreaLines areas={areas} />
          {!!notes && <AppText selectable>{notes}</AppText>}
          <PhotoStrip sources={photoUrls} />
          <Row>
            <Button
              grow
              variant={bids.length ? 'secondary' : 'primary'}
              icon="calculator-variant-outline"
              label={titles('quickBid')}
              onPress={() => openScreen('QuickBid', { walkthroughId })}
            />
            <IconButton
              icon="pencil-outline"
              label={titles('editWalkthrough')}
              onPress={() => openScreen('EditWalkthrough', { walkthroughId })}
            />
            {bids.every(({ status }) => status === 'draft') && (
              <IconButton
                icon="delete-outline"
                label={t('deleteWalkthrough')}
                onPress={deleteWalkthrough}
              />
            )}
          </Row>
        </Column>
      </Card>
    </Section>
  );
}

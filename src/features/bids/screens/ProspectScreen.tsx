import type { ReactElement } from 'react';
import type { Prospect } from '../../../../core/contract/bids.contract';
import { useBidTitles } from '../../../i18n/texts/bid-titles.texts';
import { useBidTexts } from '../../../i18n/texts/bids.texts';
import {
  openScreen,
  useScreenParams,
  useScreenTitle,
} from '../../../services/navigation';
import { Page } from '../../../shared/components/layout';
import { Loaded, RecordCard, rowsOf } from '../../../shared/components/list';
import { Button, Callout } from '../../../shared/components/ui';
import { WalkthroughSection } from '../components/WalkthroughSection';
import { useProspect, useProspectHistory } from '../hooks/useBids';
import { useProspectArchive } from '../hooks/useProspectActions';

function ProspectPage({ prospect }: { prospect: Prospect }): ReactElement {
  const t = useBidTexts();
  const titles = useBidTitles();
  const { id: prospectId, archived } = prospect;
  const history = useProspectHistory(prospectId);
  const toggleArchived = useProspectArchive(prospect);
  return (
    <Page>
      {archived && (
        <Callout
          tone="amber"
          icon="archive-outline"
          message={t('archivedNote')}
        />
      )}
      <RecordCard
        icon="domain"
        title={prospect.name}
        details={[prospect.address]}
        actions={
          <>
            <Button
              grow
              variant="secondary"
              label={titles('editProspect')}
              onPress={() => openScreen('EditProspect', { prospectId })}
            />
            <Button
              grow
              variant="secondary"
              label={titles('newWalkthrough')}
              onPress={() => openScreen('NewWalkthrough', { prospectId })}
            />
          </>
        }
      />
      <Loaded inline query={history.bids}>
        {bids => (
          <Loaded inline query={history.walkthroughs}>
            {walkthroughs =>
              rowsOf(walkthroughs).map(walkthrough => (
                <WalkthroughSection
                  key={walkthrough.id}
                  walkthrough={walkthrough}
                  bids={rowsOf(bids).filter(
                    bid => bid.walkthroughId === walkthrough.id,
                  )}
                />
              ))
            }
          </Loaded>
        )}
      </Loaded>
      <Button
        variant={archived ? 'secondary' : 'danger'}
        icon="archive-outline"
        label={t(archived ? 'restore' : 'archive')}
        onPress={toggleArchived}
      />
    </Page>
  );
}

export function ProspectScreen(): ReactElement {
  const query = useProspect(useScreenParams<'Prospect'>().prospectId);
  useScreenTitle(query.data?.name);
  return (
    <Loaded query={query}>
      {prospect => <ProspectPage prospect={prospect} />}
    </Loaded>
  );
}

import type { ReactElement } from 'react';
import { useTimeReviewTexts } from '../../../i18n/texts/time-review.texts';
import { openScreen } from '../../../services/navigation';
import { Section } from '../../../shared/components/layout';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { AppText, Button, Card } from '../../../shared/components/ui';
import { EntryCard } from './EntryCard';
import { useTimeEntries } from '../hooks/useTimeEntries';

export function LatestEntries(): ReactElement {
  const t = useTimeReviewTexts();
  const query = useTimeEntries({ limit: '5' });
  const entries = rowsOf(query.data);
  return (
    <Section
      title={t('latest')}
      action={
        <Button
          variant="plain"
          label={t('seeAll')}
          onPress={() => openScreen('TimePunches')}
        />
      }
    >
      <Loaded inline query={query}>
        {() =>
          entries.length > 0 ? (
            entries.map(entry => <EntryCard key={entry.id} entry={entry} />)
          ) : (
            <Card>
              <AppText ink="secondary">{t('emptyHint')}</AppText>
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}

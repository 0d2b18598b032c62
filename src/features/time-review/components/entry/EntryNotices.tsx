import type { ReactElement } from 'react';
import type { TimeEntryDetail } from '../../../../../core/contract/time-review.contract';
import { useEntryTexts } from '../../../../i18n/texts/time-entry.texts';
import { useTimeReviewTexts } from '../../../../i18n/texts/time-review.texts';
import { openPath, openScreen } from '../../../../services/navigation';
import { Section } from '../../../../shared/components/layout';
import { RecordCard } from '../../../../shared/components/list';
import { Button, Callout, Card } from '../../../../shared/components/ui';
import { useEntryLook } from '../../hooks/useEntryLook';
import { useEntryWords } from '../../hooks/useEntryWords';
import { EntryCase } from '../queue/EntryCase';

interface EntryNoticesProps {
  entry: TimeEntryDetail;
}

/** What a manager should know before changing or approving an entry. */
export function EntryNotices({ entry }: EntryNoticesProps): ReactElement {
  const t = useEntryTexts();
  const list = useTimeReviewTexts();
  const words = useEntryWords();
  const { card } = useEntryLook();
  const isUndecided = entry.status === 'needs_review';
  return (
    <>
      {isUndecided && (
        <Section title={list('status_needs_review')}>
          <Card>
            <EntryCase entry={entry} />
          </Card>
        </Section>
      )}
      {!isUndecided && entry.flags.length > 0 && (
        <Callout
          tone="grey"
          icon="flag-outline"
          title={t('flagsKept')}
          message={words.flags(entry)}
        />
      )}
      {!isUndecided && entry.locked && (
        <Callout icon="lock-outline" message={t('locked')}>
          <Button
            variant="secondary"
            label={t('payPeriods')}
            onPress={() => openPath('pay-periods')}
          />
        </Callout>
      )}
      {!entry.held && entry.overlapping.length > 0 && (
        <Section title={t('overlapping')}>
          {entry.overlapping.map(other => (
            <RecordCard
              key={other.id}
              {...card(other)}
              onPress={() => openScreen('TimeEntry', { entryId: other.id })}
            />
          ))}
        </Section>
      )}
    </>
  );
}

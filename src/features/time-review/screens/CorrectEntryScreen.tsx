import type { ReactElement } from 'react';
import type { TimeEntryDetail } from '../../../../core/contract/time-review.contract';
import { useEntryTexts } from '../../../i18n/texts/time-entry.texts';
import { useScreenParams } from '../../../services/navigation';
import { Loaded } from '../../../shared/components/list';
import { Button, Callout, joinDetails } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { EntryFormPage } from '../components/form/EntryFormPage';
import { useCorrectionForm } from '../hooks/useEntryForms';
import { useEntryWords } from '../hooks/useEntryWords';
import { useExplanation } from '../hooks/useExplanation';
import { useTimeEntry } from '../hooks/useReviewQueries';

interface EntryProps {
  entry: TimeEntryDetail;
}

function ChangedMeanwhile({
  entry,
  onCarryOn,
}: EntryProps & { onCarryOn: () => void }): ReactElement {
  const t = useEntryTexts();
  const words = useEntryWords();
  const last = entry.history.at(-1);
  const what = last && joinDetails(t(`event_${last.action}`), last.actorName);
  const now = t('changedNow', {
    times: words.times(entry, true),
    site: entry.siteName,
  });
  return (
    <Callout
      tone="amber"
      title={t('changedTitle')}
      message={what ? `${what}. ${now}` : now}
    >
      {entry.status !== 'void' && (
        <Button variant="secondary" label={t('carryOn')} onPress={onCarryOn} />
      )}
    </Callout>
  );
}

function Correction({ entry }: EntryProps): ReactElement {
  const t = useEntryTexts();
  const format = useFormat();
  const { sourceOf } = useExplanation();
  const { form, base, catchUp } = useCorrectionForm(entry);
  const { proposedEnd } = entry;
  return (
    <EntryFormPage
      form={form}
      original={base}
      proposal={
        proposedEnd &&
        proposedEnd.end !== form.watch('end') && (
          <Callout message={sourceOf(proposedEnd, entry)}>
            <Button
              variant="secondary"
              label={t('useTime', { time: format.time(proposedEnd.end) })}
              onPress={() =>
                form.setValue('end', proposedEnd.end, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          </Callout>
        )
      }
      warning={
        entry.version > base.version && (
          <ChangedMeanwhile entry={entry} onCarryOn={catchUp} />
        )
      }
    />
  );
}

export function CorrectEntryScreen(): ReactElement {
  const { entryId } = useScreenParams<'CorrectTimeEntry'>();
  return (
    <Loaded query={useTimeEntry(entryId)}>
      {entry => <Correction entry={entry} />}
    </Loaded>
  );
}

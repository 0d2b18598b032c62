import type { ReactElement } from 'react';
import type {
  EntryValues,
  TimeEvent,
} from '../../../../../core/contract/time-review.contract';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { Column } from '../../../../shared/components/layout';
import { Fact, joinDetails } from '../../../../shared/components/ui';
import { useSpanWords } from '../../hooks/useSpanWords';
import { Remark } from './Remark';

export function useChangeTitle(): (change: TimeEvent) => string {
  const t = useHoursTexts();
  return ({ action, actorName: name }) =>
    action === 'added' || action === 'corrected' || action === 'voided'
      ? t(`change_${action}`, { name })
      : t('change_reviewed', { name });
}

interface ChangeFactsProps {
  change: TimeEvent;
}

/** An entry before and after a manager's change, and why it was made. */
export function ChangeFacts({
  change: { action, before, after, reason },
}: ChangeFactsProps): ReactElement {
  const t = useHoursTexts();
  const spanWords = useSpanWords();
  const hasMoved = !!before && !!after && before.siteId !== after.siteId;
  const describe = (values: EntryValues | null): string | undefined =>
    values
      ? joinDetails(
          hasMoved && values.siteName,
          spanWords(values, true),
          values.breaks.length > 0 &&
            t('breaks', {
              count: values.breaks.length,
              times: values.breaks.map(each => spanWords(each)).join(', '),
            }),
        )
      : undefined;
  return (
    <Column gap="xs">
      <Fact label={t('before')} value={describe(before)} />
      {action !== 'voided' && (
        <Fact label={t('after')} value={describe(after)} />
      )}
      <Remark label={t('reason')} text={reason} />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { describeRefusal } from '../../../../i18n';
import { clockTitle } from '../../../../i18n/texts/clock-titles.texts';
import { useClockTexts } from '../../../../i18n/texts/clock.texts';
import { useHoursTexts } from '../../../../i18n/texts/hours.texts';
import { openScreen } from '../../../../services/navigation';
import { RecordCard } from '../../../../shared/components/list';
import { useFormat } from '../../../../shared/hooks';
import type { ClockItem } from '../../hooks/useClock';
import { useSpanWords } from '../../hooks/useSpanWords';

interface UnsentCardsProps {
  items: readonly ClockItem[];
}

/** Punches and claims that the server has not taken. */
export function UnsentCards({ items }: UnsentCardsProps): ReactElement[] {
  const t = useHoursTexts();
  const clock = useClockTexts();
  const format = useFormat();
  const spanWords = useSpanWords();
  return items.map(({ id, body, display, refusal }) => {
    const tone = refusal ? 'red' : 'amber';
    return (
      <RecordCard
        key={id}
        icon="cloud-upload-outline"
        tone={tone}
        title={
          'kind' in body
            ? clock(`claim_${body.kind}`)
            : clockTitle(`queued_${body.type}`)
        }
        details={[
          display.title,
          'kind' in body
            ? spanWords(body, true)
            : format.dayTime(body.deviceTime),
          refusal && describeRefusal(refusal),
        ]}
        status={{ tone, label: t(refusal ? 'refused' : 'waiting') }}
        onPress={() => openScreen('Outbox')}
      />
    );
  });
}

import type { ReactElement } from 'react';
import { describeRefusal } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { openScreen } from '../../../services/navigation';
import { RecordCard } from '../../../shared/components/list';
import { useFormat } from '../../../shared/hooks';
import { useUnsentLogs } from '../hooks/useLogs';

/** The logs that are still on this phone: waiting, or refused and why. */
export function UnsentLogs(): ReactElement {
  const t = useLogTexts();
  const format = useFormat();
  return (
    <>
      {useUnsentLogs().map(({ id, display, createdAt, refusal }) => (
        <RecordCard
          key={id}
          icon={refusal ? 'alert-circle-outline' : 'cloud-upload-outline'}
          tone={refusal ? 'red' : 'amber'}
          title={display.title}
          details={[
            format.dayTime(createdAt),
            refusal && describeRefusal(refusal),
          ]}
          status={
            refusal
              ? { label: t('refused'), tone: 'red' }
              : { label: t('unsent'), tone: 'amber' }
          }
          onPress={() => openScreen('Outbox')}
        />
      ))}
    </>
  );
}

import type { ReactNode } from 'react';
import { useOutboxTexts } from '../../../i18n/texts/outbox.texts';
import { useWaitingCount } from '../../../services/outbox';
import { Callout } from '../../../shared/components/ui';

interface WaitingNoticeProps {
  /** What it takes for the items to be sent. */
  message: string;
}

/** Tells someone who cannot reach the app that their unsent work is safe. */
export function WaitingNotice({ message }: WaitingNoticeProps): ReactNode {
  const t = useOutboxTexts();
  const count = useWaitingCount();
  return (
    count > 0 && (
      <Callout
        tone="amber"
        icon="cloud-upload-outline"
        title={t('waiting', { count })}
        message={message}
      />
    )
  );
}

import type { ReactElement } from 'react';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { itemsOf } from '../../../services/api';
import { openScreen } from '../../../services/navigation';
import { Section } from '../../../shared/components/layout';
import { Button } from '../../../shared/components/ui';
import { useLogs } from '../hooks/useLogs';
import { LogCard } from './LogCard';

/** The newest visits that clients cannot see until a manager adds a word. */
export function HeldLogsCard(): ReactElement | null {
  const t = useLogTexts();
  const { data, hasNextPage } = useLogs({ status: 'held', limit: '3' });
  const logs = itemsOf(data);
  return logs.length === 0 ? null : (
    <Section
      title={t('heldSection')}
      action={
        hasNextPage && (
          <Button
            variant="plain"
            label={t('seeAll')}
            onPress={() => openScreen('ServiceLogs', { show: 'held' })}
          />
        )
      }
    >
      {logs.map(log => (
        <LogCard key={log.id} brief log={log} />
      ))}
    </Section>
  );
}

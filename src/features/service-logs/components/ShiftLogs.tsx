import type { ReactElement } from 'react';
import { useLogTitles } from '../../../i18n/texts/service-log-titles.texts';
import { itemsOf } from '../../../services/api';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Column } from '../../../shared/components/layout';
import { Button } from '../../../shared/components/ui';
import { useLogs, useUnsentLogs } from '../hooks/useLogs';
import { LogCard } from './LogCard';
import { UnsentLogs } from './UnsentLogs';

export interface ShiftLogsProps {
  siteId: string;
  /** The clock-in. */
  since: string;
}

/** Log service, over the latest that this person has logged since they clocked in. */
export function ShiftLogs({ siteId, since }: ShiftLogsProps): ReactElement {
  const titles = useLogTitles();
  const unsent = useUnsentLogs();
  const { data } = useLogs({ userId: useMe().id, limit: '3' });
  const logged = itemsOf(data).filter(
    log =>
      !log.visit &&
      Date.parse(log.performedAt) >= Date.parse(since) &&
      !unsent.some(({ id }) => id === log.id),
  );
  return (
    <Column gap="sm">
      <Button
        large
        variant="secondary"
        icon="camera-plus-outline"
        label={titles('logService')}
        onPress={() => openScreen('LogService', { siteId })}
      />
      <UnsentLogs />
      {logged.map(log => (
        <LogCard key={log.id} brief log={log} />
      ))}
    </Column>
  );
}

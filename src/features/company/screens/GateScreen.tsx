import type { ReactElement } from 'react';
import { describeRefusal } from '../../../i18n';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { useMe } from '../../../services/session';
import { Column, MonogramCard } from '../../../shared/components/layout';
import { Button, Callout, Card } from '../../../shared/components/ui';
import { useSignOut } from '../../auth';
import { WaitingNotice } from '../../outbox';
import { SubscriptionState } from '../components/SubscriptionState';
import { useSubscriptionRetry } from '../hooks/useSubscriptionRetry';

export function GateScreen(): ReactElement {
  const t = useCompanyTexts();
  const { isAdmin } = useMe();
  const signOut = useSignOut();
  const retry = useSubscriptionRetry();
  return (
    <MonogramCard
      icon="lock-outline"
      title={t('gateTitle')}
      subtitle={t(isAdmin ? 'gateAdmin' : 'gateOthers')}
    >
      <Card>
        <SubscriptionState />
      </Card>
      <WaitingNotice message={t('gateWaiting')} />
      {(retry.isSuccess || retry.isError) && (
        <Callout
          tone="red"
          message={
            retry.isError ? describeRefusal(retry.error) : t('stillInactive')
          }
        />
      )}
      <Column gap="sm">
        <Button
          icon="refresh"
          label={t('retry')}
          busy={retry.isPending}
          onPress={retry.mutate}
        />
        <Button variant="quiet" {...signOut} />
      </Column>
    </MonogramCard>
  );
}

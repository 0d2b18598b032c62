import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeRefusal, useCommonTexts } from '../../../i18n';
import { useCompanyTexts } from '../../../i18n/texts/company.texts';
import { useMe } from '../../../services/session';
import { subscriptionService } from '../../../services/subscription';
import { Column, MonogramCard } from '../../../shared/components/layout';
import { Button, Callout, Card } from '../../../shared/components/ui';
import { useSignOut } from '../../auth';
import { WaitingNotice } from '../../outbox';
import { SubscriptionState } from '../components/SubscriptionState';

export function GateScreen(): ReactElement {
  const t = useCompanyTexts();
  const common = useCommonTexts();
  const { isAdmin } = useMe();
  const signOut = useSignOut();
  // A retry that finds the subscription active takes this screen away.
  const retry = useMutation({
    mutationFn: () => subscriptionService.refresh(),
  });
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
          label={common('retry')}
          busy={retry.isPending}
          onPress={retry.mutate}
        />
        <Button variant="quiet" {...signOut} />
      </Column>
    </MonogramCard>
  );
}

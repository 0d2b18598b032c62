import type { ReactElement } from 'react';
import { useOutboxTexts } from '../../../i18n/texts/outbox.texts';
import { useOutboxItems } from '../../../services/outbox';
import { useIsStorageAtRisk } from '../../../services/storage';
import { Page, Section } from '../../../shared/components/layout';
import { BlankState, Button } from '../../../shared/components/ui';
import { InstallHint } from '../components/InstallHint';
import { OutboxCard } from '../components/OutboxCard';
import { useSendNow } from '../hooks/useSendNow';

export function OutboxScreen(): ReactElement {
  const t = useOutboxTexts();
  const items = useOutboxItems();
  const isAtRisk = useIsStorageAtRisk();
  const refused = items.filter(item => item.refusal);
  const waiting = items.filter(item => !item.refusal);

  const sendNow = useSendNow();

  return (
    <Page width="form">
      {items.length === 0 && (
        <BlankState
          icon="cloud-check-outline"
          tone="green"
          title={t('emptyTitle')}
          hint={t('emptyHint')}
        />
      )}
      {refused.length > 0 && (
        <Section title={t('refusedSection')}>
          {refused.map(item => (
            <OutboxCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section
          title={t('waitingSection')}
          hint={t('waitingHint')}
          action={
            <Button
              variant="plain"
              icon="send-outline"
              label={t('sendNow')}
              busy={sendNow.isPending}
              onPress={sendNow.mutate}
            />
          }
        >
          {isAtRisk && <InstallHint urgent />}
          {waiting.map(item => (
            <OutboxCard key={item.id} item={item} />
          ))}
        </Section>
      )}
    </Page>
  );
}

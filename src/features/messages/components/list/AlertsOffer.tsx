import type { ReactNode } from 'react';
import { useThreadTexts } from '../../../../i18n/texts/threads.texts';
import { usePushPermission } from '../../../../services/push';
import { useDraft } from '../../../../services/storage';
import { Row } from '../../../../shared/components/layout';
import { Button, Callout } from '../../../../shared/components/ui';

/** Asks where the reason is plain, since few people would find it in Settings. */
export function AlertsOffer(): ReactNode {
  const t = useThreadTexts();
  const { permission, request } = usePushPermission();
  const declined = useDraft('message alerts declined', false);
  return (
    permission === 'unasked' &&
    !declined.draft && (
      <Callout icon="bell-outline" message={t('alertsOff')}>
        <Row wrap>
          <Button variant="secondary" label={t('alertsOn')} onPress={request} />
          <Button
            variant="quiet"
            label={t('notNow')}
            onPress={() => declined.setDraft(true)}
          />
        </Row>
      </Callout>
    )
  );
}

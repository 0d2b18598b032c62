import { useState, type ReactNode } from 'react';
import { useOutboxTexts } from '../../../i18n/texts/outbox.texts';
import { installer } from '../../../services/install';
import { Button, Callout } from '../../../shared/components/ui';

interface InstallHintProps {
  /** Unsent work is in storage that the browser may clear. */
  urgent?: boolean;
}

export function InstallHint({ urgent }: InstallHintProps): ReactNode {
  const t = useOutboxTexts();
  const [canPrompt, setCanPrompt] = useState(installer.canPrompt);
  if (installer.isInstalled()) {
    return null;
  }
  const why = t(urgent ? 'installUrgent' : 'installWhy');
  return (
    <Callout
      tone={urgent ? 'amber' : 'blue'}
      icon="cellphone-arrow-down"
      title={t('installTitle')}
      message={canPrompt ? why : `${why} ${t('installSteps')}`}
    >
      {canPrompt && (
        <Button
          variant="secondary"
          label={t('install')}
          onPress={() => installer.prompt().finally(() => setCanPrompt(false))}
        />
      )}
    </Callout>
  );
}

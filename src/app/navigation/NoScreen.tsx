import type { ReactElement } from 'react';
import { useShellTexts } from '../../i18n/texts/shell.texts';
import { openPath } from '../../services/navigation';
import { Page } from '../../shared/components/layout';
import { BlankState } from '../../shared/components/ui';

interface NoScreenProps {
  reason: 'unknown' | 'forbidden';
}

export function NoScreen({ reason }: NoScreenProps): ReactElement {
  const t = useShellTexts();
  return (
    <Page>
      <BlankState
        icon={
          reason === 'unknown' ? 'map-marker-question-outline' : 'lock-outline'
        }
        title={t(`${reason}Title`)}
        hint={t(`${reason}Hint`)}
        action={{ label: t('goToToday'), onPress: () => openPath('today') }}
      />
    </Page>
  );
}

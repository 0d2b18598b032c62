import type { ReactElement } from 'react';
import { useGettingStartedTexts } from '../../../i18n/texts/getting-started.texts';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Section } from '../../../shared/components/layout';
import { MenuRow, RowGroup } from '../../../shared/components/ui';
import { useSetUpProgress } from '../hooks/useSetUpProgress';

const FINISHED = { icon: 'check', tone: 'green' } as const;

/** Leads a manager through a site, employees and a shift. It is gone once there is a shift. */
export function GettingStartedCard(): ReactElement | null {
  const t = useGettingStartedTexts();
  const { isAdmin } = useMe();
  const progress = useSetUpProgress();
  if (!progress) {
    return null;
  }
  const { siteId, hasEmployees } = progress;
  return (
    <Section
      title={t('title')}
      hint={t('progress', { done: Number(!!siteId) + Number(hasEmployees) })}
    >
      <RowGroup>
        <MenuRow
          label={t('site')}
          detail={t('siteHint')}
          icon="numeric-1"
          tone="red"
          {...(siteId ? FINISHED : null)}
          onPress={() => openScreen('NewSite')}
        />
        <MenuRow
          label={t('employees')}
          detail={t(isAdmin ? 'employeesHint' : 'employeesByAdmin')}
          icon="numeric-2"
          tone={siteId ? 'red' : 'grey'}
          {...(hasEmployees ? FINISHED : null)}
          onPress={isAdmin ? () => openScreen('InvitePerson') : undefined}
        />
        <MenuRow
          label={t('shift')}
          detail={t('shiftHint')}
          icon="numeric-3"
          tone={siteId && hasEmployees ? 'red' : 'grey'}
          onPress={
            siteId ? () => openScreen('NewShift', { siteId }) : undefined
          }
        />
      </RowGroup>
    </Section>
  );
}

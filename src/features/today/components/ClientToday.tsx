import type { ReactElement } from 'react';
import { useShellTexts } from '../../../i18n/texts/shell.texts';
import { useTodayTexts } from '../../../i18n/texts/today.texts';
import { useCompany } from '../../../services/session';
import { Hero, Page } from '../../../shared/components/layout';
import { BlankState } from '../../../shared/components/ui';

export function ClientToday(): ReactElement {
  const t = useTodayTexts();
  const shell = useShellTexts();
  const { name } = useCompany();
  return (
    <Page hero={<Hero title={shell('tab_Today')} subtitle={name} />}>
      <BlankState
        icon="office-building-outline"
        title={t('clientTitle')}
        hint={t('clientHint', { company: name })}
      />
    </Page>
  );
}

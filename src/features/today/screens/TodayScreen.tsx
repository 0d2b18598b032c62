import type { ReactElement } from 'react';
import { useShellTexts } from '../../../i18n/texts/shell.texts';
import { useCompany, useMe } from '../../../services/session';
import { Hero, Page } from '../../../shared/components/layout';
import { CleanerToday } from '../components/CleanerToday';

/** Composed from the cards that other features export. */
export function TodayScreen(): ReactElement {
  const t = useShellTexts();
  const company = useCompany();
  if (useMe().role === 'staff') {
    return <CleanerToday />;
  }
  return (
    <Page hero={<Hero title={t('tab_Today')} subtitle={company.name} />}>
      {null}
    </Page>
  );
}

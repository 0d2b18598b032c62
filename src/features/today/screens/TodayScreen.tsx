import type { ReactElement } from 'react';
import { useShellTexts } from '../../../i18n/texts/shell.texts';
import { useCompany } from '../../../services/session';
import { Hero, Page } from '../../../shared/components/layout';

/** Composed from the cards that other features export. */
export function TodayScreen(): ReactElement {
  const t = useShellTexts();
  const company = useCompany();
  return (
    <Page hero={<Hero title={t('tab_Today')} subtitle={company.name} />}>
      {null}
    </Page>
  );
}

import type { ReactElement } from 'react';
import { useShellTexts } from '../../../i18n/texts/shell.texts';
import { useCompany } from '../../../services/session';
import { Hero, Page } from '../../../shared/components/layout';
import { ChecklistCard, mayClockOut } from '../../checklists';
import { GettingStartedCard } from '../../schedule';
import { LatestEntries } from '../../time-review';
import { OwnClock, useClock } from '../../timeclock';

export function ManagerToday(): ReactElement {
  const t = useShellTexts();
  const company = useCompany();
  const standing = useClock();
  return (
    <Page hero={<Hero title={t('tab_Today')} subtitle={company.name} />}>
      <GettingStartedCard />
      {standing && (
        <OwnClock
          standing={standing}
          beforeClockOut={() => mayClockOut(standing.open?.shiftId)}
        >
          {!!standing.open?.shiftId && (
            <ChecklistCard shiftId={standing.open.shiftId} />
          )}
        </OwnClock>
      )}
      <LatestEntries />
    </Page>
  );
}

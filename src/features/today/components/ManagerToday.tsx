import type { ReactElement } from 'react';
import { useShellTexts } from '../../../i18n/texts/shell.texts';
import { useCompany } from '../../../services/session';
import { Hero, Page, TwoColumns } from '../../../shared/components/layout';
import { NotLoaded } from '../../../shared/components/list';
import { joinDetails } from '../../../shared/components/ui';
import { useFormat, useIsWide, useNow } from '../../../shared/hooks';
import { mayClockOut } from '../../checklists';
import { GettingStartedCard } from '../../schedule';
import { HeldLogsCard } from '../../service-logs';
import {
  AwaitingReview,
  LateOrMissing,
  OnSiteNow,
  useHeroCounts,
  useManagerToday,
} from '../../time-review';
import { OwnClock, useClock } from '../../timeclock';
import { TonightCard } from '../../visits';
import { DeskShortcuts } from './DeskShortcuts';
import { ShiftWork } from './ShiftWork';

export function ManagerToday(): ReactElement {
  const t = useShellTexts();
  const subtitle = joinDetails(useCompany().name, useFormat().day(useNow()));
  const isWide = useIsWide();
  const standing = useClock();
  const query = useManagerToday();
  const today = query.data;
  return (
    <Page
      width="wide"
      hero={
        <Hero
          width="wide"
          title={t('tab_Today')}
          subtitle={subtitle}
          counts={useHeroCounts(today)}
        />
      }
      onRefresh={query.refetch}
    >
      {isWide && <DeskShortcuts />}
      <GettingStartedCard />
      {standing && (
        <OwnClock
          standing={standing}
          beforeClockOut={() => mayClockOut(standing.open?.shiftId)}
        >
          {standing.open && <ShiftWork open={standing.open} />}
        </OwnClock>
      )}
      {today ? (
        <TwoColumns
          first={
            <>
              <LateOrMissing today={today} />
              <AwaitingReview />
              <HeldLogsCard />
            </>
          }
          second={
            <>
              <OnSiteNow today={today} />
              <TonightCard />
            </>
          }
        />
      ) : (
        <NotLoaded query={query} rows={2} />
      )}
    </Page>
  );
}

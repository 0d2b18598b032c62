import { useState, type ReactElement } from 'react';
import type { PayPeriod } from '../../../../core/contract/timesheets.contract';
import { totalSeconds } from '../../../../core/rules/hours/overtime';
import { usePayPeriodTexts } from '../../../i18n/texts/pay-periods.texts';
import { useSetScreenParams } from '../../../services/navigation';
import { Section } from '../../../shared/components/layout';
import {
  Loaded,
  RecordCard,
  RecordList,
} from '../../../shared/components/list';
import { AppText } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { PeriodStepper } from '../components/PeriodStepper';
import { ShownPeriod } from '../components/ShownPeriod';
import { WithRange, type RangeProps } from '../components/WithRange';
import { usePayPeriods, useReadiness } from '../hooks/useTimesheets';
import { periodLooks } from '../period-state';

interface PeriodCardProps {
  period: PayPeriod;
  onPress: () => void;
}

function PeriodCard({ period, onPress }: PeriodCardProps): ReactElement {
  const t = usePayPeriodTexts();
  const format = useFormat();
  const { from, to, status, reopenedAt } = period;
  return (
    <RecordCard
      {...periodLooks[status]}
      title={format.dayRange(from, to)}
      value={format.duration(totalSeconds(period))}
      details={[
        t('employees', { count: period.employeeCount }),
        t('lockedBy', {
          name: period.lockedByName,
          when: format.dayTime(period.lockedAt),
        }),
      ]}
      status={{ label: t(`state_${status}`), tone: periodLooks[status].tone }}
      onPress={onPress}
    >
      {!!reopenedAt && (
        <AppText variant="detail" ink="secondary">
          {t('reopenedBy', {
            name: period.reopenedByName,
            when: format.dayTime(reopenedAt),
            reason: period.reopenReason,
          })}
        </AppText>
      )}
    </RecordCard>
  );
}

function PayPeriods({ range }: RangeProps): ReactElement {
  const t = usePayPeriodTexts();
  const query = useReadiness(range);
  const setRange = useSetScreenParams<'PayPeriods'>();
  // A new key starts the list at its top, where the chosen period shows.
  const [choices, setChoices] = useState(0);

  function show({ from, to }: PayPeriod): void {
    setRange({ from, to });
    setChoices(choices + 1);
  }

  return (
    <RecordList
      query={usePayPeriods()}
      key={choices}
      top={<PeriodStepper range={range} />}
      header={
        <>
          <Loaded inline query={query}>
            {readiness => <ShownPeriod {...{ range, readiness }} />}
          </Loaded>
          <Section title={t('history')} />
        </>
      }
      renderItem={period => (
        <PeriodCard period={period} onPress={() => show(period)} />
      )}
      empty={{
        icon: 'calendar-lock-outline',
        title: t('noPeriods'),
        hint: t('noPeriodsHint'),
      }}
    />
  );
}

export function PayPeriodsScreen(): ReactElement {
  return <WithRange>{range => <PayPeriods range={range} />}</WithRange>;
}

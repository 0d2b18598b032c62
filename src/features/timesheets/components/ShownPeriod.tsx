import type { ReactElement } from 'react';
import { usePayPeriodTexts } from '../../../i18n/texts/pay-periods.texts';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Column, Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  Button,
  Callout,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { usePeriodActions } from '../hooks/usePeriodActions';
import { useTotals } from '../hooks/useTimesheets';
import { periodLooks, stateOf } from '../period-state';
import { ExportFiles } from './Exports';
import { LockSteps, type ReadinessProps } from './LockSteps';
import { RangeTotals } from './RangeTotals';

function LockedPeriod({ range, readiness }: ReadinessProps): ReactElement {
  const t = usePayPeriodTexts();
  const sheetTexts = useTimesheetTexts();
  const { reopen } = usePeriodActions(range, readiness);
  return (
    <Section title={sheetTexts('export')}>
      <ExportFiles range={range} />
      {useMe().isAdmin ? (
        <Row>
          <Button
            variant="plain"
            icon="lock-open-variant-outline"
            label={t('reopen')}
            onPress={reopen}
          />
        </Row>
      ) : (
        <AppText variant="detail" ink="secondary">
          {t('adminReopens')}
        </AppText>
      )}
    </Section>
  );
}

function OpenPeriod({ range, readiness }: ReadinessProps): ReactElement {
  const t = usePayPeriodTexts();
  const format = useFormat();
  const { lock } = usePeriodActions(range, readiness);
  const [inTheWay] = readiness.locks;
  return inTheWay ? (
    <Callout
      tone="amber"
      title={t('overlaps', {
        period: format.dayRange(inTheWay.from, inTheWay.to),
      })}
      message={t('overlapsHint')}
    />
  ) : (
    <Section title={t('beforeLocking')}>
      <LockSteps {...{ range, readiness }} />
      <Button
        icon="lock-outline"
        label={t('lock')}
        disabled={stateOf(range, readiness) !== 'ready'}
        onPress={lock}
      />
    </Section>
  );
}

/** The chosen dates: their hours, and then the way to a lock or, once locked, their files. */
export function ShownPeriod(props: ReadinessProps): ReactElement {
  const { range, readiness } = props;
  const t = usePayPeriodTexts();
  const totals = useTotals(range).data;
  const state = stateOf(range, readiness);
  return (
    <Column gap="lg">
      <Column gap="sm">
        <Row wrap spread>
          <Row>
            <StatusTag label={t(`state_${state}`)} {...periodLooks[state]} />
            <AppText variant="label" ink="secondary">
              {totals && t('employees', { count: totals.employeeCount })}
            </AppText>
          </Row>
          <Button
            variant="plain"
            label={t('seeTimesheets')}
            onPress={() => openScreen('Timesheets', range)}
          />
        </Row>
        {totals && <RangeTotals totals={totals} />}
      </Column>
      {state === 'locked' ? (
        <LockedPeriod {...props} />
      ) : (
        <OpenPeriod {...props} />
      )}
    </Column>
  );
}

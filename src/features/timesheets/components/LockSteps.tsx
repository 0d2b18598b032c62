import type { ReactElement } from 'react';
import type { LockReadiness } from '../../../../core/contract/timesheets.contract';
import { usePayPeriodTexts } from '../../../i18n/texts/pay-periods.texts';
import { openScreen, useSetScreenParams } from '../../../services/navigation';
import { Button, MenuRow, RowGroup } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { usePeriodActions } from '../hooks/usePeriodActions';
import { useTotals } from '../hooks/useTimesheets';
import type { RangeProps } from './WithRange';

export interface ReadinessProps extends RangeProps {
  readiness: LockReadiness;
}

function Done({ label }: { label: string }): ReactElement {
  return <MenuRow icon="check" tone="green" label={label} />;
}

/** What is left, in the order in which to do it. Amber steps block the lock, and blue ones are advice. */
export function LockSteps({ range, readiness }: ReadinessProps): ReactElement {
  const t = usePayPeriodTexts();
  const format = useFormat();
  const {
    ended,
    unsettled,
    unsettledFrom,
    travel,
    lateCount,
    ownReady,
    missedCount,
    skipped,
  } = readiness;
  const approvable = unsettled.ready - ownReady;
  const { approveReady } = usePeriodActions(range, readiness);
  const setRange = useSetScreenParams<'PayPeriods'>();
  const withoutId = useTotals(range).data?.withoutPayrollIdCount ?? 0;
  return (
    <RowGroup>
      {skipped && (
        <MenuRow
          icon="calendar-alert-outline"
          tone="blue"
          label={t('skipped', {
            period: format.dayRange(skipped.from, skipped.to),
          })}
          detail={t('skippedHint')}
          onPress={() => setRange(skipped)}
        />
      )}
      {!ended && (
        <MenuRow
          icon="timer-sand"
          tone="amber"
          label={t('notEnded', { day: format.day(range.to) })}
        />
      )}
      {unsettled.needs_review > 0 ? (
        <MenuRow
          icon="flag-outline"
          tone="amber"
          label={t('review', { count: unsettled.needs_review })}
          detail={t('reviewHint')}
          onPress={() => openScreen('ReviewQueue')}
        />
      ) : (
        missedCount === 0 && <Done label={t('reviewed')} />
      )}
      {missedCount > 0 && (
        <MenuRow
          icon="calendar-remove-outline"
          tone="blue"
          label={t('missed', { count: missedCount })}
          detail={t('missedHint')}
          onPress={() => openScreen('ReviewQueue', { kind: 'missed_shift' })}
        />
      )}
      {unsettled.open > 0 && (
        <MenuRow
          icon="clock-outline"
          tone="amber"
          label={t('open', { count: unsettled.open })}
          detail={t('openHint')}
          onPress={() =>
            openScreen('TimePunches', {
              status: 'open',
              from: unsettledFrom,
              to: range.to,
            })
          }
        />
      )}
      {approvable > 0 && (
        <MenuRow
          icon="check-all"
          tone="amber"
          label={t('ready', { count: approvable })}
          detail={t('readyHint')}
          trailing={
            <Button
              variant="green"
              label={t('approveAll')}
              onPress={approveReady}
            />
          }
        />
      )}
      {ownReady > 0 && (
        <MenuRow
          icon="account-lock-outline"
          tone="amber"
          label={t('ownReady', { count: ownReady })}
          detail={t('ownReadyHint')}
        />
      )}
      {unsettled.ready === 0 && <Done label={t('allApproved')} />}
      {travel.count > 0 ? (
        <MenuRow
          icon="car-outline"
          tone="blue"
          label={t('travel', { count: travel.count })}
          detail={t('travelHint', {
            hours: format.durationInWords(travel.seconds),
          })}
          onPress={() => openScreen('Timesheets', { ...range, view: 'travel' })}
        />
      ) : (
        <Done label={t('noTravel')} />
      )}
      {lateCount > 0 && (
        <MenuRow
          icon="clock-plus-outline"
          tone="blue"
          label={t('late', { count: lateCount })}
          detail={t('lateHint')}
          onPress={() => openScreen('ReviewQueue')}
        />
      )}
      {withoutId > 0 && (
        <MenuRow
          icon="card-account-details-outline"
          tone="blue"
          label={t('noPayrollId', { count: withoutId })}
          detail={t('noPayrollIdHint')}
          onPress={() => openScreen('Timesheets', range)}
        />
      )}
    </RowGroup>
  );
}

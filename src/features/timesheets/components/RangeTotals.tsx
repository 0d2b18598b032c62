import type { ReactElement } from 'react';
import type { TimesheetTotals } from '../../../../core/contract/timesheets.contract';
import { clockDuration } from '../../../../core/rules/durations';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { AppText } from '../../../shared/components/ui';
import { HoursFigures } from './HoursFigures';

interface RangeTotalsProps {
  totals: TimesheetTotals;
}

export function RangeTotals({ totals }: RangeTotalsProps): ReactElement {
  const t = useTimesheetTexts();
  return (
    <>
      <HoursFigures hours={totals} />
      {totals.adjustmentSeconds !== 0 && (
        <AppText variant="detail" ink="blue">
          {t('includesAdjustments', {
            hours: clockDuration(totals.adjustmentSeconds),
          })}
        </AppText>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { rangeBeside } from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { useSetScreenParams } from '../../../services/navigation';
import { Column, Row } from '../../../shared/components/layout';
import { rowsOf } from '../../../shared/components/list';
import { DateRangeFilter } from '../../../shared/components/pickers';
import { IconButton } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { usePayPeriods } from '../hooks/useTimesheets';
import type { RangeProps } from './WithRange';

export function PeriodStepper({ range }: RangeProps): ReactElement {
  const t = useTimesheetTexts();
  const setRange = useSetScreenParams<'PayPeriods'>();
  const last = rowsOf(usePayPeriods().data).find(
    ({ status }) => status === 'locked',
  );
  return (
    <Row>
      <IconButton
        variant="secondary"
        icon="chevron-left"
        label={t('previousPeriod')}
        onPress={() => setRange(rangeBeside(range, -1))}
      />
      <Column grow={!useIsWide()} align="center">
        <DateRangeFilter
          showsDates
          value={range}
          onChange={setRange}
          extraPresets={
            last && [{ label: t('lastLocked'), from: last.from, to: last.to }]
          }
        />
      </Column>
      <IconButton
        variant="secondary"
        icon="chevron-right"
        label={t('nextPeriod')}
        onPress={() => setRange(rangeBeside(range, 1))}
      />
    </Row>
  );
}

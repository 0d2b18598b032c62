import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import {
  returnToScreen,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { Column, Row } from '../../../shared/components/layout';
import { rowsOf } from '../../../shared/components/list';
import { Button, SegmentedTabs } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { EmployeeSheets } from '../components/EmployeeSheets';
import { ExportButton } from '../components/Exports';
import { OvertimeList } from '../components/OvertimeList';
import { PeriodStepper } from '../components/PeriodStepper';
import { SiteHoursList } from '../components/SiteHoursList';
import { TravelOffers } from '../components/TravelOffers';
import { WithRange, type RangeProps } from '../components/WithRange';
import { useOvertimeWarnings, useReadiness } from '../hooks/useTimesheets';
import { stateOf } from '../period-state';

const views = {
  employees: EmployeeSheets,
  sites: SiteHoursList,
  travel: TravelOffers,
  overtime: OvertimeList,
};
const viewNames = Object.keys(views) as (keyof typeof views)[];

function Timesheets({ range }: RangeProps): ReactElement {
  const t = useTimesheetTexts();
  const isWide = useIsWide();
  const params = useScreenParams<'Timesheets'>();
  const setParams = useSetScreenParams<'Timesheets'>();
  const view = viewNames.find(name => name === params.view) ?? 'employees';
  const readiness = useReadiness(range).data;
  const counts: Partial<Record<typeof view, number>> = {
    travel: readiness?.travel.count,
    overtime: rowsOf(useOvertimeWarnings().data).length,
  };
  const isLocked = readiness && stateOf(range, readiness) === 'locked';
  const Bar = isWide ? Row : Column;
  const Shown = views[view];
  return (
    <Shown
      range={range}
      top={
        <Bar gap="sm">
          <Column grow={isWide}>
            <SegmentedTabs
              tabs={viewNames.map(value => ({
                value,
                label: t(`view_${value}`),
                count: counts[value],
              }))}
              value={view}
              onChange={value => setParams({ view: value })}
            />
          </Column>
          {view !== 'overtime' && <PeriodStepper range={range} />}
        </Bar>
      }
      footer={
        <Row style={isWide && styles.deskFooter}>
          <ExportButton range={range} />
          <Button
            variant={isLocked ? 'secondary' : 'primary'}
            icon="lock-outline"
            grow
            label={t(isLocked ? 'locked' : 'closePeriod')}
            onPress={() => returnToScreen('PayPeriods', range)}
          />
        </Row>
      }
    />
  );
}

export function TimesheetsScreen(): ReactElement {
  return <WithRange>{range => <Timesheets range={range} />}</WithRange>;
}

const styles = StyleSheet.create({
  deskFooter: { width: 400 },
});

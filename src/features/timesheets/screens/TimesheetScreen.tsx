import type { ReactElement } from 'react';
import type {
  Adjustment,
  TimesheetDetail,
} from '../../../../core/contract/timesheets.contract';
import { clockDuration } from '../../../../core/rules/durations';
import { totalSeconds } from '../../../../core/rules/hours/overtime';
import { weeksOf } from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import {
  openScreen,
  useScreenParams,
  useScreenTitle,
} from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Page, Row, Section } from '../../../shared/components/layout';
import { Loaded, RecordCard } from '../../../shared/components/list';
import {
  AppText,
  BlankState,
  Button,
  joinDetails,
} from '../../../shared/components/ui';
import { useCalendar, useFormat } from '../../../shared/hooks';
import { ExportButton } from '../components/Exports';
import { HoursFigures } from '../components/HoursFigures';
import { PeriodStepper } from '../components/PeriodStepper';
import { SheetWeek } from '../components/SheetWeek';
import { WithRange, type RangeProps } from '../components/WithRange';
import { useSheet } from '../hooks/useTimesheets';
import { rates } from '../rates';

function AdjustmentCard({
  adjustment,
}: {
  adjustment: Adjustment;
}): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  return (
    <RecordCard
      icon="clock-plus-outline"
      tone="blue"
      title={t('adjustmentFor', {
        period: format.dayRange(adjustment.periodFrom, adjustment.periodTo),
      })}
      value={clockDuration(totalSeconds(adjustment))}
      details={rates.map(
        ({ name, field }) =>
          adjustment[field] !== 0 &&
          `${t(name)} ${clockDuration(adjustment[field])}`,
      )}
      onPress={() => openScreen('TimeEntry', { entryId: adjustment.entryId })}
    />
  );
}

interface SheetBodyProps extends RangeProps {
  sheet: TimesheetDetail;
}

function SheetBody({ sheet, range }: SheetBodyProps): ReactElement {
  const t = useTimesheetTexts();
  const { weekStartsOn } = useCalendar();
  const { isAdmin } = useMe();
  const { userId, payrollId, days, adjustments, unapprovedCount } = sheet;
  return (
    <>
      <HoursFigures hours={sheet} />
      <Row wrap spread>
        <AppText variant="detail" ink="secondary">
          {joinDetails(
            payrollId ? t('payrollId', { id: payrollId }) : t('noPayrollId'),
            unapprovedCount > 0 &&
              t('unapprovedCount', { count: unapprovedCount }),
          )}
        </AppText>
        {!payrollId && isAdmin && (
          <Button
            variant="plain"
            label={t('addPayrollId')}
            onPress={() => openScreen('EditPerson', { userId })}
          />
        )}
      </Row>
      {adjustments.length > 0 && (
        <Section title={t('adjustments')} hint={t('adjustmentsHint')}>
          {adjustments.map(each => (
            <AdjustmentCard key={each.id} adjustment={each} />
          ))}
        </Section>
      )}
      {weeksOf(range, weekStartsOn).map((firstDay, at) => (
        <SheetWeek
          key={firstDay}
          {...{ sheet, firstDay }}
          earlierSeconds={at === 0 ? sheet.earlierInWeekSeconds : 0}
        />
      ))}
      {days.length + adjustments.length === 0 && (
        <BlankState
          icon="table-clock"
          title={t('noTime')}
          hint={t('noTimeHint')}
        />
      )}
    </>
  );
}

function Timesheet({ range }: RangeProps): ReactElement {
  const { userId } = useScreenParams<'Timesheet'>();
  const query = useSheet(userId, range);
  useScreenTitle(query.data?.userName);
  return (
    <Page
      onRefresh={query.refetch}
      footer={
        <Row>
          <ExportButton
            range={range}
            person={{ userId, userName: query.data?.userName }}
          />
        </Row>
      }
    >
      <PeriodStepper range={range} />
      <Loaded inline query={query}>
        {sheet => <SheetBody {...{ sheet, range }} />}
      </Loaded>
    </Page>
  );
}

export function TimesheetScreen(): ReactElement {
  return <WithRange>{range => <Timesheet range={range} />}</WithRange>;
}

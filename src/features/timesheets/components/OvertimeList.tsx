import type { ReactElement } from 'react';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { RecordList } from '../../../shared/components/list';
import { AppText, Avatar } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useOvertimeWarnings } from '../hooks/useTimesheets';
import type { ViewProps } from './WithRange';

export function OvertimeList({ top }: ViewProps): ReactElement {
  const t = useTimesheetTexts();
  const { duration, day } = useFormat();
  return (
    <RecordList
      top={top}
      query={useOvertimeWarnings()}
      keyOf={({ userId }) => userId}
      header={
        <AppText variant="detail" ink="secondary">
          {t('overtimeHint')}
        </AppText>
      }
      onOpen={() => openScreen('Schedule')}
      card={each => ({
        leading: <Avatar name={each.userName} />,
        title: each.userName,
        details: [
          t('workedAndLeft', {
            worked: duration(each.workedSeconds),
            left: duration(each.remainingSeconds),
          }),
        ],
        status: {
          tone: 'amber',
          label: t('overtimeFrom', {
            hours: duration(each.addedOvertimeSeconds),
            day: day(each.crossesOn),
          }),
        },
      })}
      columns={[
        { title: t('employee'), flex: 2, cell: each => each.userName },
        {
          title: t('workedSoFar'),
          align: 'right',
          cell: each => duration(each.workedSeconds),
        },
        {
          title: t('stillScheduled'),
          align: 'right',
          cell: each => duration(each.remainingSeconds),
        },
        {
          title: t('wouldAdd'),
          align: 'right',
          cell: each => duration(each.addedOvertimeSeconds),
        },
        {
          title: t('startsOn'),
          align: 'right',
          cell: each => day(each.crossesOn),
        },
      ]}
      empty={{
        icon: 'check-circle-outline',
        tone: 'green',
        title: t('noOvertime'),
        hint: t('noOvertimeHint'),
      }}
    />
  );
}

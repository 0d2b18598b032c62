import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Timesheet } from '../../../../core/contract/timesheets.contract';
import { addDays, daysOfWeek } from '../../../../core/rules/dates';
import {
  weeksOf,
  type PayRange,
} from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { RecordCard } from '../../../shared/components/list';
import { Avatar } from '../../../shared/components/ui';
import { useCalendar, useFormat } from '../../../shared/hooks';
import { useSheetTags } from '../hooks/useSheetTags';
import { rates } from '../rates';
import { DayCell } from './DayCell';

/** Past a month the days would bury the totals. They are a tap away. */
const MOST_WEEKS = 6;

interface SheetCardProps extends PayRange {
  sheet: Timesheet;
}

/** One person's days, a week to a line, so that nothing scrolls sideways. */
export const SheetCard = memo(function PersonCard({
  sheet,
  from,
  to,
}: SheetCardProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  const { weekStartsOn } = useCalendar();
  const fitsOneLine = to < addDays(from, 7);
  const weeks = fitsOneLine ? [from] : weeksOf({ from, to }, weekStartsOn);
  return (
    <RecordCard
      leading={<Avatar name={sheet.userName} />}
      title={sheet.userName}
      value={format.duration(sheet.totalSeconds)}
      details={[
        ...rates.map(
          ({ name, field }) =>
            sheet[field] !== 0 && `${t(name)} ${format.duration(sheet[field])}`,
        ),
        !sheet.payrollId && t('noPayrollId'),
      ]}
      tags={useSheetTags(sheet)}
      onPress={() =>
        openScreen('Timesheet', { userId: sheet.userId, from, to })
      }
    >
      {weeks.length <= MOST_WEEKS && (
        <View style={styles.weeks}>
          {weeks.map(week => (
            <View key={week} style={styles.week}>
              {daysOfWeek(week).map(date =>
                date < from || date > to ? (
                  <View key={date} style={styles.outside} />
                ) : (
                  <DayCell
                    key={date}
                    caption={`${format.weekday(date)}\n${Number(date.slice(8))}`}
                    day={sheet.days.find(day => day.date === date)}
                  />
                ),
              )}
            </View>
          ))}
        </View>
      )}
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  weeks: { gap: 2 },
  week: { flexDirection: 'row', gap: 2 },
  outside: { flex: 1 },
});

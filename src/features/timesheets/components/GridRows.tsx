import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Timesheet } from '../../../../core/contract/timesheets.contract';
import { daysBetween, weekdayOf } from '../../../../core/rules/dates';
import {
  datesOf,
  type PayRange,
} from '../../../../core/rules/hours/pay-ranges';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { AppText, StatusTag, Tappable } from '../../../shared/components/ui';
import { useCalendar, useFormat, useIsWide } from '../../../shared/hooks';
import { colors, contentWidths, corners, space } from '../../../theme';
import { useSheetTags } from '../hooks/useSheetTags';
import { rates } from '../rates';
import { DayCell } from './DayCell';

const NAME_WIDTH = 156;
const SUM_WIDTH = 62;
const LEAST_DAY_WIDTH = 42;
const MARGINS = 2 * (space.gutter + space.md);

/** Whether all of a range's days fit on one line, beside the name and the sums. */
export function useFitsGrid({ from, to }: PayRange): boolean {
  const width = Math.min(useWindowDimensions().width, contentWidths.wide);
  const room = width - MARGINS - NAME_WIDTH - (rates.length + 1) * SUM_WIDTH;
  return useIsWide() && room >= (daysBetween(from, to) + 1) * LEAST_DAY_WIDTH;
}

interface DaysProps extends PayRange {
  children: (date: string) => ReactElement;
}

function Days({ from, to, children }: DaysProps): ReactElement {
  const { weekStartsOn } = useCalendar();
  return (
    <View style={styles.days}>
      {datesOf({ from, to }).map(date => (
        <View
          key={date}
          style={[
            styles.day,
            date > from && weekdayOf(date) === weekStartsOn && styles.newWeek,
          ]}
        >
          {children(date)}
        </View>
      ))}
    </View>
  );
}

export function GridHead(range: PayRange): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  return (
    <View style={[styles.row, styles.head]}>
      <AppText variant="label" style={styles.name}>
        {t('employee')}
      </AppText>
      <Days {...range}>
        {date => (
          <>
            <AppText variant="caption" ink="secondary" align="center">
              {format.weekday(date)}
            </AppText>
            <AppText variant="label" align="center">
              {Number(date.slice(8))}
            </AppText>
          </>
        )}
      </Days>
      {[...rates.map(({ name }) => name), 'total' as const].map(name => (
        <AppText key={name} variant="caption" align="right" style={styles.sum}>
          {t(name)}
        </AppText>
      ))}
    </View>
  );
}

interface GridRowProps extends PayRange {
  sheet: Timesheet;
}

export const GridRow = memo(function PersonRow({
  sheet,
  from,
  to,
}: GridRowProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  const tags = useSheetTags(sheet);
  return (
    <Tappable
      onPress={() =>
        openScreen('Timesheet', { userId: sheet.userId, from, to })
      }
      style={[styles.row, styles.body]}
    >
      <View style={styles.name}>
        <AppText variant="strong" numberOfLines={2}>
          {sheet.userName}
        </AppText>
        <AppText variant="caption" ink="muted" numberOfLines={1}>
          {sheet.payrollId ?? t('noPayrollId')}
        </AppText>
        {tags.map(tag => (
          <StatusTag key={tag.label} {...tag} />
        ))}
      </View>
      <Days {...{ from, to }}>
        {date => <DayCell day={sheet.days.find(day => day.date === date)} />}
      </Days>
      {rates.map(({ name, field, ink }) => (
        <AppText
          key={name}
          variant="detail"
          ink={sheet[field] === 0 ? 'muted' : ink}
          align="right"
          tabular
          style={styles.sum}
        >
          {sheet[field] === 0 ? '–' : format.duration(sheet[field])}
        </AppText>
      ))}
      <AppText variant="strong" align="right" tabular style={styles.sum}>
        {format.duration(sheet.totalSeconds)}
      </AppText>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  head: {
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    backgroundColor: colors.tableHead,
  },
  body: { borderTopWidth: 0, backgroundColor: colors.card, outlineOffset: -2 },
  name: { width: NAME_WIDTH, paddingRight: space.sm },
  days: { flex: 1, flexDirection: 'row', gap: 2 },
  day: { flex: 1, height: 36 },
  newWeek: { marginLeft: space.sm },
  sum: { width: SUM_WIDTH },
});

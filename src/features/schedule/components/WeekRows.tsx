import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { EmployeeWeek } from '../../../../core/contract/schedule.contract';
import { daysOfWeek } from '../../../../core/rules/dates';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen } from '../../../services/navigation';
import { centred } from '../../../shared/components/layout';
import {
  AppText,
  Icon,
  StatusTag,
  Tappable,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { useWorkday } from '../../../shared/hooks/useWorkday';
import { colors, corners, space } from '../../../theme';
import { secondsOf } from '../shift-look';
import { ShiftChip } from './ShiftChip';

interface DayHeadsProps {
  from: string;
  isWide: boolean;
}

export function DayHeads({ from, isWide }: DayHeadsProps): ReactElement {
  const titles = useScheduleTitles();
  const format = useFormat();
  const today = useWorkday();
  return (
    <View style={[styles.heads, isWide && styles.wideHeads]}>
      {isWide && (
        <AppText variant="label" style={styles.nameColumn}>
          {titles('employee')}
        </AppText>
      )}
      <View style={[styles.days, styles.grow, isWide && styles.wideDays]}>
        {daysOfWeek(from).map(day => {
          const ink = day === today ? 'onSolid' : 'text';
          return (
            <View
              key={day}
              style={[
                styles.head,
                isWide && styles.wideHead,
                day === today && styles.today,
              ]}
            >
              <AppText
                variant={isWide ? 'label' : 'caption'}
                ink={ink}
                maxFontSizeMultiplier={1.2}
              >
                {format.weekday(day)}
              </AppText>
              <AppText variant="strong" ink={ink} maxFontSizeMultiplier={1.2}>
                {Number(day.slice(8))}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

interface EmployeeWeekRowProps extends DayHeadsProps {
  employee: EmployeeWeek;
  /** The site that a new shift starts with. */
  siteId?: string;
}

/** On a phone the name stands above the days, so that all seven fit without scrolling sideways. */
export const EmployeeWeekRow = memo(function WeekRow({
  employee,
  from,
  isWide,
  siteId,
}: EmployeeWeekRowProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const { userId, name, active, shifts } = employee;
  const seconds = shifts.reduce((sum, shift) => sum + secondsOf(shift), 0);
  const row = (
    <View style={[styles.row, isWide && styles.wideRow]}>
      <View style={isWide ? styles.nameColumn : styles.nameLine}>
        <AppText variant="strong" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        {!active && <StatusTag label={t('left')} tone="amber" />}
        {seconds > 0 && (
          <AppText variant="detail" ink="secondary" tabular>
            {format.durationInWords(seconds)}
          </AppText>
        )}
      </View>
      <View style={[styles.days, isWide && [styles.grow, styles.wideDays]]}>
        {daysOfWeek(from).map(date => {
          const thatDay = shifts.filter(({ workday }) => workday === date);
          const [only] = thatDay;
          // Most days are one box without a wrapper, since rows are built while they scroll.
          if (only && thatDay.length === 1) {
            return (
              <ShiftChip
                key={date}
                shift={only}
                isWide={isWide}
                style={styles.loneChip}
              />
            );
          }
          if (!only && active) {
            return (
              <Tappable
                key={date}
                aria-label={t('addShiftOn', { name, day: format.day(date) })}
                onPress={() =>
                  openScreen('NewShift', {
                    userId,
                    date,
                    ...(siteId && { siteId }),
                  })
                }
                style={styles.free}
              >
                {isLit => (
                  <Icon
                    name="plus"
                    size={16}
                    color={isLit ? colors.brand : colors.inputBorder}
                  />
                )}
              </Tappable>
            );
          }
          return (
            <View key={date} style={styles.day}>
              {thatDay.map(shift => (
                <ShiftChip key={shift.id} shift={shift} isWide={isWide} />
              ))}
            </View>
          );
        })}
      </View>
    </View>
  );
  return isWide ? <View style={styles.column}>{row}</View> : row;
});

// The basis exceeds a chip's padding, so that every kind of day is equally wide.
const seventh = { flexGrow: 1, flexBasis: 20 };

const styles = StyleSheet.create({
  column: centred('wide'),
  heads: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.tableHead,
  },
  wideHeads: {
    marginTop: space.md,
    paddingHorizontal: space.md,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  head: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 2,
    borderRadius: corners.input,
  },
  wideHead: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: 6,
  },
  today: { backgroundColor: colors.brand },
  row: {
    gap: 6,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  wideRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  nameColumn: { width: 168, paddingRight: space.sm },
  nameLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  name: { flexShrink: 1 },
  days: { flexDirection: 'row', gap: 3 },
  wideDays: { gap: 6 },
  grow: { flex: 1 },
  day: { ...seventh, gap: 3 },
  loneChip: { ...seventh, alignSelf: 'flex-start' },
  free: {
    ...seventh,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    borderRadius: corners.input,
    backgroundColor: colors.inset,
  },
});

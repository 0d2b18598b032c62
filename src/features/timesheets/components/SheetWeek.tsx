import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  PremiumCause,
  TimesheetDay,
  TimesheetDetail,
  TimesheetLine,
} from '../../../../core/contract/timesheets.contract';
import { addDays } from '../../../../core/rules/dates';
import { clockDuration } from '../../../../core/rules/durations';
import {
  doubleCauses,
  sumHours,
  totalSeconds,
} from '../../../../core/rules/hours/overtime';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { openScreen } from '../../../services/navigation';
import { Column, Row, Section } from '../../../shared/components/layout';
import {
  AppText,
  Card,
  Icon,
  joinDetails,
  MenuRow,
  StatusTag,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, space } from '../../../theme';
import { useSpanWords } from '../../timeclock';

function LineRow({ line }: { line: TimesheetLine }): ReactElement {
  const t = useTimesheetTexts();
  const spanWords = useSpanWords();
  const isApproved = line.status === 'approved';
  return (
    <MenuRow
      label={
        line.travel ? t('travelTo', { site: line.siteName }) : line.siteName
      }
      detail={joinDetails(
        spanWords(line),
        line.breakSeconds > 0 &&
          t('lessBreak', { hours: clockDuration(line.breakSeconds) }),
        line.split && t('split'),
      )}
      trailing={
        <>
          <Column gap="xs" align="flex-end">
            <AppText tabular>{clockDuration(line.seconds)}</AppText>
            {!isApproved && (
              <StatusTag
                tone={line.seconds === 0 ? 'blue' : 'grey'}
                label={t(line.seconds === 0 ? 'notCounted' : 'unapproved')}
              />
            )}
          </Column>
          <Icon name="chevron-right" ink="muted" />
        </>
      }
      onPress={() => openScreen('TimeEntry', { entryId: line.entryId })}
    />
  );
}

interface DayCardProps {
  day: TimesheetDay;
  lines: TimesheetLine[];
  /** With this day. */
  weekSeconds: number;
}

function DayCard({ day, lines, weekSeconds }: DayCardProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  const premiums = Object.entries(day.premiums) as [PremiumCause, number][];
  return (
    <Card flush>
      <View accessible style={styles.head}>
        <Row>
          <AppText variant="strong">{format.day(day.date)}</AppText>
          {day.locked && (
            <Icon
              name="lock-outline"
              size={16}
              ink="muted"
              label={t('locked')}
            />
          )}
          <Column grow>
            <AppText variant="caption" ink="muted" align="right">
              {t('weekSoFar', { hours: format.duration(weekSeconds) })}
            </AppText>
          </Column>
          <AppText variant="strong" tabular>
            {clockDuration(totalSeconds(day))}
          </AppText>
        </Row>
        {premiums.map(([cause, seconds]) => (
          <StatusTag
            key={cause}
            tone={doubleCauses.includes(cause) ? 'red' : 'amber'}
            label={t(`cause_${cause}`, { hours: clockDuration(seconds) })}
          />
        ))}
      </View>
      {lines.map(line => (
        <LineRow key={line.entryId} line={line} />
      ))}
    </Card>
  );
}

interface SheetWeekProps {
  sheet: TimesheetDetail;
  firstDay: string;
  /** Worked that week before the sheet's first day. */
  earlierSeconds: number;
}

/** Overtime is counted week by week, so each day shows the week's running sum. */
export function SheetWeek({
  sheet,
  firstDay,
  earlierSeconds,
}: SheetWeekProps): ReactElement | null {
  const t = useTimesheetTexts();
  const format = useFormat();
  const lastDay = addDays(firstDay, 6);
  const days = sheet.days.filter(
    ({ date }) => firstDay <= date && date <= lastDay,
  );
  if (days.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('week', { days: format.dayRange(firstDay, lastDay) })}
      hint={
        earlierSeconds > 0
          ? t('earlierInWeek', { hours: clockDuration(earlierSeconds) })
          : undefined
      }
      action={
        <AppText variant="strong" tabular>
          {clockDuration(totalSeconds(sumHours(days)))}
        </AppText>
      }
    >
      {days.map((day, at) => (
        <DayCard
          key={day.date}
          day={day}
          lines={sheet.lines.filter(({ date }) => date === day.date)}
          weekSeconds={
            earlierSeconds + totalSeconds(sumHours(days.slice(0, at + 1)))
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  head: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.inset,
  },
});

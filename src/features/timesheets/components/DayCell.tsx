import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TimesheetDay } from '../../../../core/contract/timesheets.contract';
import { totalSeconds } from '../../../../core/rules/hours/overtime';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { Row } from '../../../shared/components/layout';
import { AppText, StatusTag } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, space, tones } from '../../../theme';

interface DayCellProps {
  day: TimesheetDay | undefined;
  /** Shown over the hours, where no heading names the day. */
  caption?: string;
}

/** A day's hours, tinted by the highest rate in it. */
export function DayCell({ day, caption }: DayCellProps): ReactElement {
  const format = useFormat();
  const seconds = day ? totalSeconds(day) : 0;
  const tone = day && toneOf(day);
  return (
    <View style={[styles.cell, tone && { backgroundColor: tones[tone].fill }]}>
      {!!caption && (
        <AppText
          variant="caption"
          ink={tone ?? 'muted'}
          maxFontSizeMultiplier={1.2}
          numberOfLines={2}
          align="center"
        >
          {caption}
        </AppText>
      )}
      <AppText
        variant={day ? 'label' : 'detail'}
        ink={tone ?? (day ? 'text' : 'muted')}
        maxFontSizeMultiplier={1.2}
        tabular
      >
        {!day ? '–' : seconds === 0 ? '?' : format.duration(seconds)}
      </AppText>
    </View>
  );
}

function toneOf(day: TimesheetDay): 'red' | 'amber' | 'blue' | undefined {
  if (day.doubleSeconds > 0) {
    return 'red';
  }
  if (day.overtimeSeconds > 0) {
    return 'amber';
  }
  return totalSeconds(day) === 0 ? 'blue' : undefined;
}

export function DayLegend(): ReactElement {
  const t = useTimesheetTexts();
  return (
    <Row wrap gap="xs">
      <StatusTag tone="amber" label={t('overtime')} />
      <StatusTag tone="red" label={t('double')} />
      <StatusTag tone="blue" icon="help" label={t('notCounted')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: 6,
    backgroundColor: colors.inset,
  },
});

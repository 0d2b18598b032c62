import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Hours } from '../../../../core/contract/timesheets.contract';
import { clockDuration } from '../../../../core/rules/durations';
import { totalSeconds } from '../../../../core/rules/hours/overtime';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { AppText } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { colors, corners, space } from '../../../theme';
import { rates } from '../rates';

interface HoursFiguresProps {
  hours: Hours;
}

/** Hours at each rate and in all, to the second, as the exports have them. */
export function HoursFigures({ hours }: HoursFiguresProps): ReactElement {
  const t = useTimesheetTexts();
  const isWide = useIsWide();
  const figures = [
    ...rates.map(({ name, field, ink }) => ({
      name,
      seconds: hours[field],
      ink: hours[field] === 0 ? ('muted' as const) : ink,
    })),
    { name: 'total', seconds: totalSeconds(hours), ink: 'text' } as const,
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ name, seconds, ink }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={`${t(name)} ${clockDuration(seconds)}`}
          style={[styles.figure, name === 'total' && styles.total]}
        >
          <AppText variant="caption" ink="secondary">
            {t(name)}
          </AppText>
          <AppText variant={isWide ? 'title' : 'heading'} ink={ink} tabular>
            {clockDuration(seconds)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    flexBasis: 130,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  total: { borderColor: colors.tableHead, backgroundColor: colors.tableHead },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { addDays, firstDayOfWeek } from '../../../../core/rules/dates';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { corners, space } from '../../../theme';
import { useCalendar, useFormat } from '../../hooks/useCalendar';
import { useWorkday } from '../../hooks/useWorkday';
import { Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Tappable } from '../ui/Tappable';

interface WeekStepperProps {
  /** The week's first day. */
  value: string;
  onChange: (firstDay: string) => void;
}

export function WeekStepper({
  value,
  onChange,
}: WeekStepperProps): ReactElement {
  const t = useKitTexts();
  const format = useFormat();
  const thisWeek = firstDayOfWeek(useWorkday(), useCalendar().weekStartsOn);
  const isThisWeek = value === thisWeek;
  return (
    <Row>
      <IconButton
        variant="secondary"
        icon="chevron-left"
        label={t('previousWeek')}
        onPress={() => onChange(addDays(value, -7))}
      />
      <Tappable
        disabled={isThisWeek}
        onPress={() => onChange(thisWeek)}
        style={styles.week}
      >
        <AppText variant="strong" align="center" aria-live="polite">
          {format.dayRange(value, addDays(value, 6))}
        </AppText>
        <AppText
          variant="caption"
          ink={isThisWeek ? 'muted' : 'brand'}
          align="center"
        >
          {t(isThisWeek ? 'thisWeek' : 'backToThisWeek')}
        </AppText>
      </Tappable>
      <IconButton
        variant="secondary"
        icon="chevron-right"
        label={t('nextWeek')}
        onPress={() => onChange(addDays(value, 7))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  week: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: corners.card,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../../../core/contract/schedule.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { openScreen } from '../../../services/navigation';
import { AppText, Icon, Tappable } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { corners, space, tones } from '../../../theme';
import {
  isOvernight,
  overnightLook,
  shortTime,
  statusLooks,
} from '../shift-look';

interface ShiftChipProps {
  shift: Shift;
  isWide: boolean;
}

export function ShiftChip({ shift, isWide }: ShiftChipProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const { tone, icon } = statusLooks[shift.status];
  const { fill, border } = tones[tone];
  const overnight = isOvernight(shift, format);
  const [start, end] = [format.time(shift.start), format.time(shift.end)];
  const spoken = [
    shift.userName,
    format.day(shift.start),
    `${start} – ${end}`,
    shift.siteName,
    t(`status_${shift.status}`),
  ];
  return (
    <Tappable
      aria-label={[...spoken, ...(overnight ? [t('overnight')] : [])].join(
        ', ',
      )}
      pressedColor={border}
      // A shift that was worked or missed has a story to show first.
      onPress={() =>
        openScreen(shift.status === 'scheduled' ? 'EditShift' : 'Shift', {
          shiftId: shift.id,
        })
      }
      style={[
        styles.chip,
        isWide ? styles.wide : styles.narrow,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <AppText
        variant={isWide ? 'label' : 'caption'}
        ink={tone}
        align={isWide ? 'left' : 'center'}
        maxFontSizeMultiplier={1.2}
        style={styles.hours}
      >
        {[shortTime(start), shortTime(end)].join(isWide ? ' – ' : '\n')}
      </AppText>
      <View style={styles.marks}>
        <Icon name={icon} size={13} ink={tone} />
        {overnight && <Icon name={overnightLook.icon} size={13} ink={tone} />}
        {isWide && (
          <AppText
            variant="caption"
            ink={tone}
            numberOfLines={1}
            style={styles.site}
          >
            {shift.siteName}
          </AppText>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    gap: 2,
    minWidth: 0,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: corners.input,
  },
  narrow: { alignItems: 'center' },
  wide: { paddingHorizontal: space.sm },
  hours: { fontWeight: '700' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  site: { flex: 1, fontWeight: '400' },
});

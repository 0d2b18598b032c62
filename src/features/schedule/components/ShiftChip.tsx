import { memo, type ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { Shift } from '../../../../core/contract/schedule.contract';
import { useScheduleTexts } from '../../../i18n/texts/schedule.texts';
import { openScreen } from '../../../services/navigation';
import { AppText, Icon, Tappable } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { styleTable } from '../../../shared/utils/style-table';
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
  style?: ViewStyle;
}

export const ShiftChip = memo(function ShiftChipView({
  shift,
  isWide,
  style,
}: ShiftChipProps): ReactElement {
  const t = useScheduleTexts();
  const format = useFormat();
  const { tone, icon } = statusLooks[shift.status];
  const overnight = isOvernight(shift, format);
  const [start, end] = [format.time(shift.start), format.time(shift.end)];
  const spoken = [
    shift.userName,
    format.day(shift.start),
    `${start} – ${end}`,
    shift.siteName,
    t(`status_${shift.status}`),
  ];
  const marks = (
    <>
      <Icon name={icon} size={13} ink={tone} />
      {overnight && (
        <>
          {' '}
          <Icon name={overnightLook.icon} size={13} ink={tone} />
        </>
      )}
    </>
  );
  return (
    <Tappable
      aria-label={[...spoken, ...(overnight ? [t('overnight')] : [])].join(
        ', ',
      )}
      pressedColor={tones[tone].border}
      // A shift that was worked or missed has a story to show first.
      onPress={() =>
        openScreen(shift.status === 'scheduled' ? 'EditShift' : 'Shift', {
          shiftId: shift.id,
        })
      }
      style={[
        styles.chip,
        isWide ? styles.wide : styles.narrow,
        fills[tone],
        style,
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
        {!isWide && (
          <>
            {'\n'}
            {marks}
          </>
        )}
      </AppText>
      {isWide && (
        <AppText
          variant="caption"
          ink={tone}
          numberOfLines={1}
          style={styles.site}
        >
          {marks} {shift.siteName}
        </AppText>
      )}
    </Tappable>
  );
});

const fills = styleTable(tones, ({ fill, border }) => ({
  backgroundColor: fill,
  borderColor: border,
}));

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
  site: { fontWeight: '400' },
});

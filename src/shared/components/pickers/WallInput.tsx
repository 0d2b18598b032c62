import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { wallTimeOf } from '../../../../core/rules/workdays';
import { localeOf, useCommonTexts, useLanguage } from '../../../i18n';
import { colors } from '../../../theme';
import { useCalendar, useFormat } from '../../hooks/useCalendar';
import { Dialog } from '../dialog/Dialog';
import { Button } from '../ui/Button';
import { PickerButton } from './PickerButton';
import type { WallInputProps } from './wall-input';

// The system's picker works in UTC, where every wall time exists exactly once,
// so the phone's own time zone never shifts what is chosen.
const timeZoneName = 'UTC';

export function WallInput({
  mode,
  label,
  value,
  onChange,
  isRefused,
}: WallInputProps): ReactElement {
  const t = useCommonTexts();
  const format = useFormat();
  const language = useLanguage();
  const { timezone } = useCalendar();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';

  function choose(chosen: Date): void {
    setDraft(undefined);
    onChange(wallTimeOf(chosen.getTime(), timeZoneName)[mode]);
  }

  function open(): void {
    const wall = wallTimeOf(Date.now(), timezone);
    wall[mode] = value || wall[mode];
    const start = new Date(`${wall.date}T${wall.time}:00Z`);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        timeZoneName,
        value: start,
        onValueChange: (_, chosen) => choose(chosen),
      });
    } else {
      setDraft(start);
    }
  }

  return (
    <>
      <PickerButton
        label={label}
        text={value && (isDate ? format.day(value) : format.wallTime(value))}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        isRefused={isRefused}
        onPress={open}
      />
      {draft && (
        <Dialog
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={draft}
            timeZoneName={timeZoneName}
            locale={localeOf(language)}
            accentColor={colors.brand}
            themeVariant="light"
            onValueChange={(_, chosen) => setDraft(chosen)}
            style={styles.picker}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

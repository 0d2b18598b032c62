import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKitTexts } from '../../../i18n/texts/kit.texts';
import { space } from '../../../theme';
import { inputStyles } from '../form/Labelled';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';

interface PickerButtonProps {
  label: string;
  /** What is chosen; empty for nothing. */
  text: string;
  placeholder?: string;
  icon: IconName;
  isRefused?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  isRefused,
  disabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const t = useKitTexts();
  return (
    <Tappable
      aria-label={text ? `${label}: ${text}` : label}
      disabled={disabled}
      onPress={onPress}
      style={[
        inputStyles.box,
        isRefused && inputStyles.refused,
        disabled && styles.disabled,
      ]}
    >
      <AppText
        ink={text ? 'text' : 'muted'}
        numberOfLines={3}
        style={styles.text}
      >
        {text || placeholder || t('choose')}
      </AppText>
      <Icon name={icon} ink="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: space.sm },
  disabled: { opacity: 0.45 },
});

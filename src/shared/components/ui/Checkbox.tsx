import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

export interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Words({ label, hint }: CheckboxProps): ReactElement {
  return (
    <View style={styles.words}>
      <AppText style={styles.label}>{label}</AppText>
      {!!hint && (
        <AppText variant="detail" ink="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

interface TickProps {
  checked: boolean;
}

/** The box alone, for a row that is itself the checkbox. */
export function Tick({ checked }: TickProps): ReactElement {
  return (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      size={26}
      color={checked ? colors.green : colors.inputBorder}
    />
  );
}

export function Checkbox(
  props: CheckboxProps & { hideLabel?: boolean },
): ReactElement {
  const { label, value, onChange, disabled, hideLabel } = props;
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, disabled && styles.disabled]}
    >
      <Tick checked={value} />
      {!hideLabel && <Words {...props} />}
    </Tappable>
  );
}

/** A switch whose whole row can be pressed. */
export function SwitchRow(
  props: CheckboxProps & { inset?: boolean },
): ReactElement {
  const { label, value, onChange, disabled, inset } = props;
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, inset && styles.inset, disabled && styles.disabled]}
    >
      <Words {...props} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.input,
    outlineOffset: -2,
  },
  inset: { paddingHorizontal: space.lg, paddingVertical: space.md },
  disabled: { opacity: 0.45 },
  words: { flex: 1 },
  label: { fontWeight: '600' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: corners.round,
    backgroundColor: colors.inputBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: corners.round,
    backgroundColor: colors.onSolid,
  },
});

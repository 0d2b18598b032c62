import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../../theme';
import { inputStyles } from '../form/Labelled';
import type { WallInputProps } from './wall-input';

export function WallInput({
  mode,
  label,
  value,
  onChange,
  isRefused,
}: WallInputProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View
      style={[
        inputStyles.box,
        isRefused && inputStyles.refused,
        isFocused && inputStyles.focused,
      ]}
    >
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isRefused}
        // Without a limit the browser takes years of six digits.
        max={mode === 'date' ? '2999-12-31' : undefined}
        value={value}
        onChange={event => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={bareInput}
      />
    </View>
  );
}

const bareInput: CSSProperties = {
  width: '100%',
  minWidth: 0,
  height: 48,
  marginBlock: -1,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

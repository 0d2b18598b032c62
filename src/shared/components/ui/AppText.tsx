import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textVariants, tones, type TextVariant } from '../../../theme';
import { styleTable } from '../../utils/style-table';

const inks = {
  text: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  brand: colors.brand,
  onSolid: colors.onSolid,
  green: tones.green.ink,
  amber: tones.amber.ink,
  blue: tones.blue.ink,
  red: tones.red.ink,
  grey: tones.grey.ink,
};

export type Ink = keyof typeof inks;

export function colorOfInk(ink: Ink): string {
  return inks[ink];
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Digits of equal width, for columns and timers. */
  tabular?: boolean;
}

export const AppText = memo(function AppTextView({
  variant = 'body',
  ink = 'text',
  align,
  level,
  tabular,
  style,
  ...rest
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        variants[variant],
        inkStyles[ink],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
});

const variants = StyleSheet.create(textVariants);
const inkStyles = styleTable(inks, color => ({ color }));

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});

import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, textVariants, tones, type TextVariant } from '../../../theme';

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

export function AppText({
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
        { color: inks[ink], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(textVariants);

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});

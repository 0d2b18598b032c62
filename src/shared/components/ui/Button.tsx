import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, corners, space } from '../../../theme';
import { styleTable } from '../../utils/style-table';
import { AppText, colorOfInk, type Ink } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Look {
  fill: string;
  pressed: string;
  border?: string;
  ink: Ink;
}

const looks = {
  primary: { fill: colors.brand, pressed: colors.brandPressed, ink: 'onSolid' },
  green: { fill: colors.green, pressed: colors.greenPressed, ink: 'onSolid' },
  secondary: {
    fill: colors.card,
    pressed: colors.pressed,
    border: colors.divider,
    ink: 'text',
  },
  danger: {
    fill: colors.brandTint,
    pressed: colors.brandBorder,
    border: colors.brandBorder,
    ink: 'red',
  },
  plain: { fill: colors.clear, pressed: colors.brandTint, ink: 'brand' },
  quiet: { fill: colors.clear, pressed: colors.pressed, ink: 'secondary' },
  onHero: {
    fill: colors.heroTile,
    pressed: colors.heroTilePressed,
    ink: 'onSolid',
  },
} satisfies Record<string, Look>;

export type ButtonVariant = keyof typeof looks;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows the icon alone; the label is then for screen readers. */
  iconOnly?: boolean;
  large?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
  /** A fuller name, where several buttons on a screen share one label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconOnly,
  large,
  busy,
  disabled,
  grow,
  spokenLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { pressed, ink }: Look = looks[variant];
  const iconSize = large ? 28 : iconOnly ? 24 : 20;
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button stays enabled, so that it keeps the keyboard's focus.
      onPress={busy ? undefined : onPress}
      pressedColor={pressed}
      testID={testID}
      style={[
        styles.button,
        fills[variant],
        !iconOnly && styles.labelled,
        large && styles.large,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colorOfInk(ink)} />
      ) : (
        icon && <Icon name={icon} size={iconSize} ink={ink} />
      )}
      {!iconOnly && (
        <AppText
          variant={large ? 'title' : 'strong'}
          ink={ink}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Tappable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'iconOnly'> {
  icon: IconName;
}

export function IconButton(props: IconButtonProps): ReactElement {
  return <Button variant="quiet" iconOnly {...props} />;
}

const fills = styleTable(looks, ({ fill, border = colors.clear }: Look) => ({
  backgroundColor: fill,
  borderColor: border,
}));

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    borderRadius: corners.card,
    borderWidth: 1,
  },
  labelled: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  large: { minHeight: 68, gap: space.md, borderRadius: corners.feature },
  grow: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

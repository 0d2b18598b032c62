import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, sizes } from '../../../theme';
import { choiceKeys } from './choice-keys';

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  /** The background while pressed or hovered. */
  pressedColor?: string;
  /** As a function, it is told whether the target is pressed or hovered. */
  children?: ReactNode | ((isLit: boolean) => ReactNode);
}

/** The base of all that can be pressed: a 48-point target that shows hover and press. */
export function Tappable({
  role = 'button',
  style,
  pressedColor = colors.pressed,
  onPress,
  disabled,
  children,
  ...rest
}: TappableProps): ReactElement {
  const [isHovered, setHovered] = useState(false);

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(!disabled && choiceKeys(role, onPress))}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isHovered) &&
          !disabled && { backgroundColor: pressedColor },
        pressed && styles.pressed,
      ]}
    >
      {({ pressed }) =>
        typeof children === 'function'
          ? children(pressed || isHovered)
          : children
      }
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch },
  pressed: { opacity: 0.85 },
});

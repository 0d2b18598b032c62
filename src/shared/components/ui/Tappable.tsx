import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, sizes } from '../../../theme';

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

const WORKED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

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

  // In a browser, Pressable answers the space bar for buttons only.
  const keyboard = WORKED_BY_SPACE.includes(role) && {
    onKeyDown: (event: { key?: string; preventDefault: () => void }): void => {
      if (event.key === ' ' && !disabled) {
        event.preventDefault();
        onPress?.();
      }
    },
  };

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...keyboard}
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

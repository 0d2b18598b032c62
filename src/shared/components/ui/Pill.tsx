import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, space } from '../../../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface PillProps extends Omit<Choice<never>, 'value'> {
  active: boolean;
  onPress: () => void;
  /** A button opens something, and shows a chevron, unless its icon says that it adds. */
  role?: 'radio' | 'checkbox' | 'button';
  spokenLabel?: string;
}

/** Drawn 38 high inside its 48-point target. */
export function Pill({
  label,
  icon,
  count,
  active,
  onPress,
  role = 'radio',
  spokenLabel,
}: PillProps): ReactElement {
  const ink = active ? 'onSolid' : 'secondary';
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : active}
      onPress={onPress}
      pressedColor={colors.clear}
      style={styles.target}
    >
      {isLit => (
        <View
          style={[
            styles.pill,
            isLit && styles.lit,
            active && styles.active,
            active && isLit && styles.activeLit,
          ]}
        >
          {icon && <Icon name={icon} size={16} ink={ink} />}
          <AppText variant="label" ink={ink} style={styles.label}>
            {label}
          </AppText>
          <Badge count={count} inverted={active} />
          {role === 'button' && icon !== 'plus' && (
            <Icon name="chevron-down" size={16} ink={ink} />
          )}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    borderRadius: corners.sheet,
    outlineOffset: -2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: corners.dialog,
    backgroundColor: colors.card,
  },
  lit: { backgroundColor: colors.pressed },
  active: { borderColor: colors.brand, backgroundColor: colors.brand },
  activeLit: { backgroundColor: colors.brandPressed },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners } from '../../../theme';
import { AppText } from './AppText';

interface BadgeProps {
  /** Nothing is drawn for zero. */
  count?: number;
  /** White, for a red background. */
  inverted?: boolean;
}

export function Badge({ count, inverted }: BadgeProps): ReactElement | null {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, inverted && styles.inverted]}>
      <AppText variant="caption" ink={inverted ? 'brand' : 'onSolid'} tabular>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.brand,
  },
  inverted: { backgroundColor: colors.onSolid },
});

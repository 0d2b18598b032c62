import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, corners, space } from '../../../theme';

interface CardProps {
  children: ReactNode;
  /** No padding, for rows that reach the card's edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ flush, style, ...rest }: CardProps): ReactElement {
  return (
    <View
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: corners.feature,
  },
  padded: { padding: space.lg, gap: space.md },
  flush: { overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type ContentWidth } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { centred } from './Stack';

interface ActionBarProps {
  width?: ContentWidth;
  children: ReactNode;
}

/** The white bar under a screen's content that holds its main action. */
export function ActionBar({
  width = 'reading',
  children,
}: ActionBarProps): ReactElement {
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <View style={[centred(width), styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  actions: { gap: space.sm, paddingVertical: space.md },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type ContentWidth } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWide } from '../../hooks/useIsWide';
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
  const keepsToRight = useIsWide() && width === 'wide';
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() }]}>
      <View style={centred(width)}>
        <View style={[styles.actions, keepsToRight && styles.right]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  right: { alignSelf: 'flex-end', minWidth: 320, maxWidth: '100%' },
  actions: { gap: space.sm, paddingVertical: space.md },
});

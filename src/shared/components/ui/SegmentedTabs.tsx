import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, corners, space } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { AppText } from './AppText';
import { Badge } from './Badge';
import type { Choice } from './Pill';
import { Tappable } from './Tappable';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shares a phone's width, and scrolls when long labels or large text need more. */
export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  const isWide = useIsWide();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.track, isWide && styles.atDesk]}
      contentContainerStyle={styles.tabs}
    >
      {tabs.map(tab => {
        const isActive = tab.value === value;
        return (
          <Tappable
            key={tab.value}
            role="tab"
            aria-selected={isActive}
            onPress={() => onChange(tab.value)}
            pressedColor={isActive ? colors.brandPressed : colors.pressed}
            style={[
              styles.tab,
              isWide && styles.tabAtDesk,
              isActive && styles.active,
            ]}
          >
            <AppText variant="label" ink={isActive ? 'onSolid' : 'secondary'}>
              {tab.label}
            </AppText>
            <Badge count={tab.count} inverted={isActive} />
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  atDesk: { alignSelf: 'flex-start', maxWidth: '100%' },
  tabAtDesk: { minWidth: 140, paddingHorizontal: space.lg },
  tabs: { flexGrow: 1, padding: 2 },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: corners.input,
    outlineOffset: -2,
  },
  active: { backgroundColor: colors.brand },
});

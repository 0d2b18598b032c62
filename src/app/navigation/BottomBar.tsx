import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShellTexts } from '../../i18n/texts/shell.texts';
import { colors } from '../../theme';
import { TabLink } from './TabLink';
import { useTabs } from './useTabs';

export function BottomBar(): ReactElement {
  const t = useShellTexts();
  const { tabs, active } = useTabs();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('tabs')}
      style={[
        styles.bar,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {tabs.map(tab => (
          <TabLink
            key={tab}
            tab={tab}
            isActive={tab === active}
            place="bottom"
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
  tabs: { flexDirection: 'row' },
});

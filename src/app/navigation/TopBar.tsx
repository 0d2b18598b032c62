import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShellTexts } from '../../i18n/texts/shell.texts';
import { useCompany } from '../../services/session';
import { centred, Monogram, Row } from '../../shared/components/layout';
import { AppText } from '../../shared/components/ui';
import { colors, space } from '../../theme';
import { TabLink } from './TabLink';
import { useTabs } from './useTabs';

export function TopBar(): ReactElement {
  const t = useShellTexts();
  const company = useCompany();
  const { tabs, active } = useTabs();
  return (
    <View role="navigation" aria-label={t('tabs')} style={styles.bar}>
      <Row gap="md" style={centred('wide')}>
        <Monogram size={40} />
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {company.name}
        </AppText>
        <Row role="tablist" gap="xs">
          {tabs.map(tab => (
            <TabLink
              key={tab}
              tab={tab}
              isActive={tab === active}
              place="top"
            />
          ))}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  name: { flex: 1 },
});

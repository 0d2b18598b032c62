import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShellTexts } from '../../i18n/texts/shell.texts';
import {
  installedFeatures,
  openPath,
  type TabName,
} from '../../services/navigation';
import {
  AppText,
  Badge,
  Icon,
  Tappable,
  type IconName,
} from '../../shared/components/ui';
import { colors, corners, space } from '../../theme';

const icons: Record<TabName, [atRest: IconName, active: IconName]> = {
  Today: ['home-outline', 'home'],
  Schedule: ['calendar-month-outline', 'calendar-month'],
  Messages: ['message-text-outline', 'message-text'],
  Inventory: ['archive-outline', 'archive'],
  More: ['dots-horizontal-circle-outline', 'dots-horizontal-circle'],
};

/** The features never change while the app runs, so neither does the order of their hooks. */
function useBadgeCount(tab: TabName): number {
  return installedFeatures().reduce(
    (total, { tabBadges }) => total + (tabBadges?.[tab]?.() ?? 0),
    0,
  );
}

interface TabLinkProps {
  tab: TabName;
  isActive: boolean;
  place: 'top' | 'bottom';
}

export function TabLink({ tab, isActive, place }: TabLinkProps): ReactElement {
  const t = useShellTexts();
  const count = useBadgeCount(tab);
  const label = t(`tab_${tab}`);
  const isTop = place === 'top';
  const isSolid = isTop && isActive;
  const ink = isSolid ? 'onSolid' : isActive ? 'brand' : 'secondary';
  return (
    <Tappable
      role="tab"
      aria-selected={isActive}
      aria-label={count ? t('tabWithBadge', { tab: label, count }) : label}
      onPress={() => openPath(tab.toLowerCase())}
      pressedColor={isSolid ? colors.brandPressed : colors.pressed}
      style={[styles[place], isSolid && styles.solid]}
    >
      <Icon
        name={icons[tab][isActive ? 1 : 0]}
        size={isTop ? 20 : 24}
        ink={ink}
      />
      <AppText
        variant={isTop ? 'strong' : 'caption'}
        ink={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
      {count > 0 && (
        <View style={!isTop && styles.badgeOnIcon}>
          <Badge count={count} inverted={isSolid} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: corners.input,
  },
  solid: { backgroundColor: colors.brand },
  bottom: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
  },
  badgeOnIcon: { position: 'absolute', top: 2, left: '54%' },
});

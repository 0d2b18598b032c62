import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, space, type ContentWidth } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { centred } from './Stack';

export interface HeroCount {
  label: string;
  value: string | number;
  onPress?: () => void;
}

function CountChip({ label, value, onPress }: HeroCount): ReactElement {
  const content = (
    <>
      <AppText variant="display" ink="onSolid" tabular style={styles.value}>
        {value}
      </AppText>
      <AppText variant="caption" ink="onSolid" align="center">
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Tappable
      onPress={onPress}
      pressedColor={colors.heroTilePressed}
      style={styles.chip}
    >
      {content}
    </Tappable>
  ) : (
    <View accessible style={styles.chip}>
      {content}
    </View>
  );
}

interface HeroProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  counts?: readonly HeroCount[];
  /** At the end of the title's line. */
  action?: ReactNode;
  /** That of the page below it. */
  width?: ContentWidth;
}

/** The red top of a screen that has no header. It runs under the status bar. */
export function Hero({
  title,
  subtitle,
  icon = 'broom',
  counts,
  action,
  width = 'reading',
}: HeroProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: top }]}>
      <View style={[centred(width), styles.content]}>
        <View style={styles.head}>
          <View style={styles.logo}>
            <Icon name={icon} size={26} ink="onSolid" />
          </View>
          <View style={styles.words}>
            <AppText variant="title" ink="onSolid" level={1}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText variant="detail" style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
          </View>
          {action}
        </View>
        {!!counts?.length && (
          <View style={styles.counts}>
            {counts.map(count => (
              <CountChip key={count.label} {...count} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.hero },
  content: { gap: space.lg, paddingVertical: space.xl },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  logo: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.feature,
    backgroundColor: colors.heroTile,
  },
  words: { flex: 1 },
  subtitle: { color: colors.onHeroMuted },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    flexBasis: 72,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    backgroundColor: colors.heroTile,
  },
  value: { fontWeight: '800' },
});

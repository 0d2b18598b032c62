import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, shadows, space } from '../../../theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { FormScrollView } from './FormScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';

interface MonogramProps {
  icon?: IconName;
  size?: number;
}

/** The product's mark. */
export function Monogram({
  icon = 'broom',
  size = 72,
}: MonogramProps): ReactElement {
  return (
    <View style={[styles.monogram, { width: size, height: size }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} ink="onSolid" />
    </View>
  );
}

interface MonogramCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  children?: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** A whole screen with one centred card, for the steps before the app opens. */
export function MonogramCard({
  title,
  subtitle,
  icon,
  children,
  footer,
}: MonogramCardProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <FormScrollView
        contentContainerStyle={[
          styles.screen,
          { paddingTop: top + space.lg, paddingBottom: bottom + space.lg },
        ]}
      >
        <View style={styles.card}>
          <View style={styles.head}>
            <Monogram icon={icon} />
            <AppText variant="display" level={1} align="center">
              {title}
            </AppText>
            {!!subtitle && (
              <AppText ink="secondary" align="center">
                {subtitle}
              </AppText>
            )}
          </View>
          {children}
        </View>
        {footer}
      </FormScrollView>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  monogram: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
    backgroundColor: colors.brand,
  },
  screen: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
  },
  card: {
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.xxl,
    borderRadius: corners.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  head: { alignItems: 'center', gap: space.sm, paddingBottom: space.xs },
});

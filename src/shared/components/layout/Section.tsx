import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../theme';
import { AppText } from '../ui/AppText';

interface SectionProps {
  title: string;
  hint?: string;
  /** A button or tag at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
}

/** A red bar and an uppercase title over a group of cards or fields. */
export function Section({
  title,
  hint,
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <View style={styles.bar} />
        <AppText variant="overline" level={2} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {!!hint && (
        <AppText variant="detail" ink="secondary">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.xxl,
  },
  bar: { width: 3, height: 16, borderRadius: 2, backgroundColor: colors.brand },
  title: { flex: 1 },
});

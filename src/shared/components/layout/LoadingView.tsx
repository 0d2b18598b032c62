import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { colors } from '../../../theme';

export function LoadingView(): ReactElement {
  const common = useCommonTexts();
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      aria-label={common('loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});

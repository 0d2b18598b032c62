import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

interface ShimmerProps {
  children: ReactElement;
}

export function Shimmer({ children }: ShimmerProps): ReactElement {
  return <View style={styles.pulse}>{children}</View>;
}

const styles = StyleSheet.create({
  // react-native-web turns these into a CSS animation.
  pulse: {
    animationKeyframes: [{ from: { opacity: 1 }, to: { opacity: 0.45 } }],
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});

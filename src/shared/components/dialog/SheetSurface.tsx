import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SheetSurfaceProps } from './sheet-surface';

const FAR_ENOUGH = 96;
const FAST_ENOUGH = 900;

export function SheetSurface({
  grip,
  onDismiss,
  style,
  children,
}: SheetSurfaceProps): ReactElement {
  const dragged = useSharedValue(0);
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: dragged.value }],
  }));
  const drag = usePanGesture({
    testID: 'sheet-drag',
    enabled: !!onDismiss,
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragged.value = Math.max(0, translationY);
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isThrown = translationY > FAR_ENOUGH || velocityY > FAST_ENOUGH;
      if (onDismiss && isThrown && !canceled) {
        scheduleOnRN(onDismiss);
      }
      dragged.value = withTiming(0);
    },
  });

  // On Android a modal is a window of its own, and needs its own gesture root.
  return (
    <Animated.View entering={SlideInDown.duration(220)} style={styles.entrance}>
      <Animated.View style={[style, following]}>
        <GestureHandlerRootView style={styles.grip}>
          <GestureDetector gesture={drag}>
            <View collapsable={false}>{grip}</View>
          </GestureDetector>
        </GestureHandlerRootView>
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  entrance: { flexShrink: 1, width: '100%', alignItems: 'center' },
  grip: { flexGrow: 0 },
});

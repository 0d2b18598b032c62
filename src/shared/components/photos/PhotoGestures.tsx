import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  SWIPE_DISTANCE,
  type PhotoGesturesProps,
} from './photo-gestures.types';

const MOST_ZOOM = 5;

/** Pinch to zoom, drag to look around, and swipe to step when not zoomed. */
export function PhotoGestures({
  onStep,
  children,
}: PhotoGesturesProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const settle = (): void => {
    'worklet';
    const spare = (zoom.value - 1) / 2;
    x.value = withTiming(clamp(x.value, -spare * width, spare * width));
    y.value = withTiming(clamp(y.value, -spare * height, spare * height));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      zoom.value = clamp(zoom.value * scaleChange, 1, MOST_ZOOM);
    },
    onDeactivate: settle,
  });

  const pan = usePanGesture({
    testID: 'photo-drag',
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      x.value += changeX;
      y.value += zoom.value > 1 ? changeY : 0;
    },
    // A second finger cancels the drag, and then begins a pinch.
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && zoom.value === 1 && Math.abs(x.value) > SWIPE_DISTANCE) {
        scheduleOnRN(onStep, -Math.sign(x.value));
      }
      settle();
    },
  });

  const gestures = useSimultaneousGestures(pinch, pan);
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.value },
      { translateY: y.value },
      { scale: zoom.value },
    ],
  }));

  // On Android a modal is a window of its own, and needs its own root.
  return (
    <GestureHandlerRootView style={styles.area}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.area}>
          <Animated.View style={[styles.area, moved]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
});

import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import {
  SWIPE_DISTANCE,
  type PhotoGesturesProps,
} from './photo-gestures.types';

const steps: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Arrow keys and swipes step. Zooming is left to the browser. */
export function PhotoGestures({
  onStep,
  children,
}: PhotoGesturesProps): ReactElement {
  const swipeStart = useRef<number>(undefined);

  useEffect(() => {
    const onKeyDown = ({ key }: KeyboardEvent): void => {
      if (steps[key]) {
        onStep(steps[key]);
      }
    };
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [onStep]);

  const onTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    const { touches } = nativeEvent;
    const isSwipe = touches.length === 1 && visualViewport?.scale === 1;
    swipeStart.current = isSwipe ? touches[0]?.pageX : undefined;
  };

  const onTouchEnd = ({ nativeEvent }: GestureResponderEvent): void => {
    const end = nativeEvent.changedTouches[0]?.pageX ?? 0;
    const travel = end - (swipeStart.current ?? end);
    if (Math.abs(travel) > SWIPE_DISTANCE) {
      onStep(-Math.sign(travel));
    }
  };

  return (
    <View
      style={styles.area}
      onTouchStart={onTouchStart}
      onTouchEnd={onTouchEnd}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});

import { Platform, Vibration } from 'react-native';

export type Feel = 'tap' | 'success' | 'error';

/** Milliseconds on, off, on… */
const pulses: Record<Feel, number[]> = {
  tap: [15],
  success: [60],
  error: [120, 80, 120],
};

export function vibrate(feel: Feel): void {
  if (Platform.OS === 'ios') {
    // iOS has one long buzz, which is too much for a tap.
    if (feel !== 'tap') {
      Vibration.vibrate();
    }
  } else {
    // Android's pattern starts with a pause, and a browser's with a pulse.
    Vibration.vibrate(
      Platform.OS === 'android' ? [0, ...pulses[feel]] : pulses[feel],
    );
  }
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, corners, tones, type Tone } from '../../../theme';

interface ProgressBarProps {
  done: number;
  total: number;
  /** What is progressing, for screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({
  done,
  total,
  label,
  tone = 'green',
}: ProgressBarProps): ReactElement {
  const percent = total > 0 ? Math.min(100, (done / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: tones[tone].dot },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 8,
    overflow: 'hidden',
    borderRadius: corners.round,
    backgroundColor: colors.divider,
  },
  bar: { height: '100%', borderRadius: corners.round },
});

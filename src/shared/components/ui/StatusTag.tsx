import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusTagProps {
  label: string;
  tone: Tone;
  /** Takes the place of the dot. */
  icon?: IconName;
}

export function StatusTag({ label, tone, icon }: StatusTagProps): ReactElement {
  return (
    <View style={styles.line}>
      <View style={[styles.tag, { backgroundColor: tones[tone].fill }]}>
        {icon ? (
          <Icon name={icon} size={13} ink={tone} />
        ) : (
          <View style={[styles.dot, { backgroundColor: tones[tone].dot }]} />
        )}
        <AppText variant="caption" ink={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag as wide as its words, in a row or in a column.
  line: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corners.feature,
  },
  dot: { width: 6, height: 6, borderRadius: corners.round },
  label: { flexShrink: 1, fontWeight: '700' },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '../../../theme';
import { joinDetails } from '../../utils/join-details';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface TimelineStep {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  who?: string | null;
  when: string;
  /** A reason or a remark, as text or as parts. */
  note?: ReactNode;
}

interface TimelineProps {
  steps: readonly TimelineStep[];
}

export function Timeline({ steps }: TimelineProps): ReactElement {
  return (
    <View role="list">
      {steps.map(({ id, icon, tone, title, who, when, note }, at) => {
        const continues = at < steps.length - 1;
        return (
          <View key={id} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <IconTile icon={icon} tone={tone} size={32} round />
              {continues && <View style={styles.line} />}
            </View>
            <View style={[styles.words, continues && styles.spaced]}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="detail" ink="muted">
                {joinDetails(who, when)}
              </AppText>
              {typeof note === 'string' ? (
                <AppText ink="secondary">{note}</AppText>
              ) : (
                note
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { flex: 1, gap: 2 },
  spaced: { paddingBottom: space.lg },
});

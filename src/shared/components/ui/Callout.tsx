import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export const toneIcons: Record<Tone, IconName> = {
  green: 'check-circle-outline',
  amber: 'alert-outline',
  blue: 'information-outline',
  red: 'alert-circle-outline',
  grey: 'information-outline',
};

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons or further content, under the words. */
  children?: ReactNode;
}

/** A tinted notice. Screen readers announce a red one as it appears. */
export function Callout({
  tone = 'blue',
  icon = toneIcons[tone],
  title,
  message,
  children,
}: CalloutProps): ReactElement {
  const { fill, border } = tones[tone];
  return (
    <View
      style={[styles.callout, { backgroundColor: fill, borderColor: border }]}
    >
      <View
        accessible
        role={tone === 'red' ? 'alert' : undefined}
        aria-live={tone === 'red' ? 'assertive' : undefined}
        style={styles.notice}
      >
        <Icon name={icon} ink={tone} />
        <View style={styles.words}>
          {!!title && (
            <AppText variant="strong" ink={tone}>
              {title}
            </AppText>
          )}
          {!!message && <AppText ink={tone}>{message}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corners.card,
  },
  notice: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1, gap: 2 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, tones, type Tone } from '../../../theme';
import { AppText } from './AppText';

const TINTS = ['blue', 'green', 'amber', 'red'] as const;

function initialsOf(name: string): string {
  const [first = '', ...others] = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  return [first, others.pop() ?? '']
    .map(([letter = '']) => letter.toUpperCase())
    .join('');
}

/** One name always gets one tint. */
function tintOf(name: string): Tone {
  const sum = [...name].reduce((total, each) => total + each.charCodeAt(0), 0);
  return TINTS[sum % TINTS.length] ?? 'grey';
}

interface AvatarProps {
  name: string;
  size?: number;
  tone?: Tone;
}

export function Avatar({
  name,
  size = sizes.tile,
  tone = tintOf(name),
}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: tones[tone].fill },
      ]}
    >
      <AppText
        variant="strong"
        ink={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
});

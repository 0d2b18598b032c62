import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, sizes, tones, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({
  icon,
  tone = 'red',
  size = sizes.tile,
  round,
}: IconTileProps): ReactElement {
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} ink={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.card,
  },
  round: { borderRadius: corners.round },
});

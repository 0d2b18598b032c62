import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTexts } from '../../../i18n';
import { colors, corners, sizes, space } from '../../../theme';
import { Card } from '../ui/Card';
import { Shimmer } from './Shimmer';

interface SkeletonProps {
  rows?: number;
}

export function Skeleton({ rows = 5 }: SkeletonProps): ReactElement {
  const t = useCommonTexts();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.rows}
    >
      {Array.from({ length: rows }, (_, at) => (
        <Card key={at}>
          <Shimmer>
            <View style={styles.row}>
              <View style={styles.tile} />
              <View style={styles.lines}>
                <View style={styles.title} />
                <View style={styles.detail} />
              </View>
            </View>
          </Shimmer>
        </Card>
      ))}
    </View>
  );
}

const bone = { borderRadius: corners.input, backgroundColor: colors.skeleton };

const styles = StyleSheet.create({
  rows: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { ...bone, width: sizes.tile, height: sizes.tile },
  lines: { flex: 1, gap: space.sm },
  title: { ...bone, width: '55%', height: 14 },
  detail: { ...bone, width: '80%', height: 10 },
});

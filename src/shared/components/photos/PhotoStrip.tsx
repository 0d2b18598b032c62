import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { colors, corners, space } from '../../../theme';
import { Icon, Tappable } from '../ui';
import { keyOfPhoto, PhotoImage, type PhotoSource } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

interface PhotoStripProps {
  sources: readonly PhotoSource[];
  tileSize?: number;
  /** Gives each thumbnail a remove button. */
  onRemove?: (index: number) => void;
}

export function PhotoStrip({
  sources,
  tileSize = 72,
  onRemove,
}: PhotoStripProps): ReactElement | null {
  const t = useDeviceTexts();
  const [opened, setOpened] = useState<number>();
  if (sources.length === 0) {
    return null;
  }
  return (
    <View style={styles.strip}>
      {sources.map((source, index) => {
        const place = { number: index + 1, total: sources.length };
        return (
          <View key={keyOfPhoto(source)}>
            <Tappable
              aria-label={t('openPhoto', place)}
              onPress={() => setOpened(index)}
              style={styles.tile}
            >
              <PhotoImage
                source={source}
                label={t('photoOf', place)}
                style={[styles.tile, { width: tileSize, height: tileSize }]}
              />
            </Tappable>
            {onRemove && (
              <Tappable
                aria-label={t('removePhoto', place)}
                pressedColor={colors.clear}
                onPress={() => onRemove(index)}
                style={styles.remove}
              >
                <View style={styles.cross}>
                  <Icon name="close" size={18} ink="onSolid" />
                </View>
              </Tappable>
            )}
          </View>
        );
      })}
      {opened !== undefined && (
        <PhotoViewer
          sources={sources}
          startAt={opened}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { borderRadius: corners.input },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  cross: {
    padding: space.xs,
    borderRadius: corners.round,
    backgroundColor: colors.text,
  },
});

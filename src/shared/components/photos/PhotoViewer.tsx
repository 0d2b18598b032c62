import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTexts } from '../../../i18n';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { colors, space } from '../../../theme';
import { AppText, IconButton } from '../ui';
import { PhotoGestures } from './PhotoGestures';
import { keyOfPhoto, PhotoImage, type PhotoSource } from './PhotoImage';

interface PhotoViewerProps {
  sources: readonly PhotoSource[];
  startAt?: number;
  onClose: () => void;
}

export function PhotoViewer({
  sources,
  startAt = 0,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const t = useDeviceTexts();
  const common = useCommonTexts();
  const insets = useSafeAreaInsets();
  const [wanted, setWanted] = useState(startAt);
  const total = sources.length;
  const index = Math.min(wanted, total - 1);
  const source = sources[index];
  if (!source) {
    return null;
  }
  const label = t('photoOf', { number: index + 1, total });
  const step = (by: number): void => setWanted((index + by + total) % total);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.viewer,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.bar}>
          <AppText variant="strong" ink="onSolid" aria-live="polite">
            {label}
          </AppText>
          <IconButton
            variant="onHero"
            icon="close"
            label={common('close')}
            onPress={onClose}
          />
        </View>
        <PhotoGestures key={keyOfPhoto(source)} onStep={step}>
          <PhotoImage
            source={source}
            size="full"
            label={label}
            style={styles.photo}
          />
        </PhotoGestures>
        {total > 1 && (
          <View style={styles.bar}>
            <IconButton
              variant="onHero"
              icon="chevron-left"
              label={t('previousPhoto')}
              onPress={() => step(-1)}
            />
            <IconButton
              variant="onHero"
              icon="chevron-right"
              label={t('nextPhoto')}
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  photo: { flex: 1 },
});

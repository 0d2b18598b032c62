import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { colors, corners, sizes, space } from '../../../theme';
import { useFormat } from '../../hooks';
import { AppText, Icon, Tappable } from '../ui';
import {
  createPlacer,
  projectionOf,
  type Box,
  type FenceMapProps,
  type Point,
} from './map-layout';
import { MapShapes } from './MapShapes';
import { useMapWords } from './useMapWords';

const CAPTION_HEIGHT = 20;

/** The places beside a mark where its caption could go, best first. */
function spotsBeside({ x, y }: Point, text: string): Box[] {
  const width = Math.min(170, text.length * 6.4 + 18);
  const size = { width, height: CAPTION_HEIGHT };
  return [
    { x: x + 12, y: y - CAPTION_HEIGHT / 2 },
    { x: x - 12 - width, y: y - CAPTION_HEIGHT / 2 },
    { x: x - width / 2, y: y + 11 },
    { x: x - width / 2, y: y - 30 - CAPTION_HEIGHT },
  ].map(corner => ({ ...corner, ...size }));
}

/** Sites and positions to scale, north up, with no map tiles and no network. */
export function DrawnMap({
  fences,
  positions = [],
  height = 200,
  onPressFence,
}: FenceMapProps): ReactElement | null {
  const t = useDeviceTexts();
  const format = useFormat();
  const { description, captionOf } = useMapWords(fences, positions);
  const [width, setWidth] = useState(320);
  if (fences.length + positions.length === 0) {
    return null;
  }

  const size = { width, height };
  const projection = projectionOf(fences, positions, size);
  const pins = fences.map(fence => ({
    ...fence,
    ...projection.pointOf(fence),
  }));
  const dots = positions.map(dot => ({ ...dot, ...projection.pointOf(dot) }));

  const placeCaption = createPlacer(size, [
    { x: 0, y: height - 34, width: 84, height: 34 },
    { x: width - 32, y: 0, width: 32, height: 42 },
    ...pins.map(({ x, y }) => ({
      x: x - 10,
      y: y - 27,
      width: 20,
      height: 27,
    })),
    ...dots.map(({ x, y }) => ({ x: x - 8, y: y - 8, width: 16, height: 16 })),
  ]);
  const captions = [
    ...dots.map(dot => ({ at: dot, text: captionOf(dot), open: undefined })),
    ...pins.map(pin => ({
      at: pin,
      text: pin.name,
      open: onPressFence && (() => onPressFence(pin.id)),
    })),
  ].flatMap(({ at, text, open }) => {
    const box = text ? placeCaption(spotsBeside(at, text)) : undefined;
    return box ? [{ text, box, open }] : [];
  });

  // A pin that lies under another gets no target of its own.
  const placeTarget = createPlacer(size, []);
  const targets = pins.filter(({ x, y }) =>
    placeTarget([{ x: x - 12, y: y - 24, width: 24, height: 24 }]),
  );

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(layout.width || width)
      }
    >
      <View accessible role="img" aria-label={description} style={{ height }}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <MapShapes {...{ fences, positions, projection, size }} />
          {captions.map(({ text, box, open }, index) => (
            // A name opens its site as the pin does. Keyboards and screen readers use the pin.
            <Pressable
              tabIndex={-1}
              disabled={!open}
              onPress={open}
              key={index}
              style={[
                styles.caption,
                { left: box.x, top: box.y, width: box.width },
              ]}
            >
              <AppText
                variant="caption"
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {text}
              </AppText>
            </Pressable>
          ))}
          <View style={styles.scale}>
            <AppText variant="caption" ink="secondary">
              {format.distance(projection.stepM)}
            </AppText>
            <View
              style={[
                styles.bar,
                { width: projection.stepM * projection.pointsPerMetre },
              ]}
            />
          </View>
          <View style={styles.north}>
            <Icon name="navigation" size={14} ink="muted" />
            <AppText variant="caption" ink="secondary">
              {t('north')}
            </AppText>
          </View>
        </View>
      </View>
      {onPressFence &&
        targets.map(({ id, name, x, y }) => (
          <Tappable
            key={id}
            aria-label={name}
            pressedColor={colors.heroTilePressed}
            onPress={() => onPressFence(id)}
            style={[styles.target, { left: x, top: y }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.card,
    backgroundColor: colors.inset,
  },
  caption: {
    position: 'absolute',
    height: CAPTION_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: corners.round,
    backgroundColor: colors.card,
  },
  scale: { position: 'absolute', left: space.sm, bottom: space.sm },
  bar: {
    height: 5,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.textSecondary,
  },
  north: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    alignItems: 'center',
  },
  target: {
    position: 'absolute',
    marginLeft: -sizes.touch / 2,
    marginTop: -sizes.touch / 2 - 14,
    borderRadius: corners.round,
  },
});

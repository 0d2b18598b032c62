import { Fragment, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, type LatLng } from 'react-native-maps';
import type { Position } from '../../../../core/rules/geofence';
import { buildSettings } from '../../../config';
import { colors, corners, tones } from '../../../theme';
import { DrawnMap } from './DrawnMap';
import { regionOf, type FenceMapProps } from './map-layout';
import { useMapWords } from './useMapWords';

/** Appended to a six-digit colour. */
const TRANSLUCENT = '22';

function coordinateOf({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function PlatformMap({
  fences,
  positions = [],
  height = 200,
  onPressFence,
}: FenceMapProps): ReactElement | null {
  const { description, captionOf } = useMapWords(fences, positions);
  if (fences.length + positions.length === 0) {
    return null;
  }
  const region = regionOf(fences, positions);
  // One site is a picture, which must not catch the page's scrolling.
  const isMovable = fences.length > 1;

  return (
    <View
      accessible={!onPressFence}
      role="img"
      aria-label={description}
      style={[styles.frame, { height }]}
    >
      <MapView
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        // Applied only when it changes, so a map that was dragged stays put.
        region={region}
        scrollEnabled={isMovable}
        zoomEnabled={isMovable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        userInterfaceStyle="light"
      >
        {fences.map(fence => (
          <Fragment key={fence.id}>
            <Circle
              center={coordinateOf(fence)}
              radius={fence.radiusM}
              strokeColor={colors.brand}
              strokeWidth={1.5}
              fillColor={colors.brand + TRANSLUCENT}
            />
            <Marker
              coordinate={coordinateOf(fence)}
              title={fence.name}
              pinColor={colors.brand}
              onPress={() => onPressFence?.(fence.id)}
            />
          </Fragment>
        ))}
        {positions.map(position => {
          const color = tones[position.tone ?? 'blue'].dot;
          return (
            <Fragment key={position.id}>
              {!!position.accuracyM && (
                <Circle
                  center={coordinateOf(position)}
                  radius={position.accuracyM}
                  strokeColor={colors.clear}
                  fillColor={color + TRANSLUCENT}
                />
              )}
              <Marker
                coordinate={coordinateOf(position)}
                title={captionOf(position)}
                pinColor={color}
              />
            </Fragment>
          );
        })}
      </MapView>
    </View>
  );
}

// Google's map crashes the app when the build has no key.
export const FenceMap =
  Platform.OS === 'ios' || buildSettings.mapsKey ? PlatformMap : DrawnMap;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: corners.card },
});

import { useState, type ReactElement } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageURISource,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDeviceTexts } from '../../../i18n/texts/device.texts';
import { usePhotoSource, type LocalPhoto } from '../../../services/storage';
import { colors, space } from '../../../theme';
import { AppText, Icon } from '../ui';

/** A photo's url on the server (uploaded or still queued), or one just picked. */
export type PhotoSource = string | LocalPhoto;

export function keyOfPhoto(source: PhotoSource): string {
  return typeof source === 'string' ? source : source.uri;
}

interface PhotoImageProps {
  source: PhotoSource;
  label: string;
  /** A thumbnail fills its frame; a full photo fits inside it. */
  size?: 'thumbnail' | 'full';
  style?: StyleProp<ViewStyle>;
}

interface FrameProps extends Omit<PhotoImageProps, 'source'> {
  source?: ImageURISource;
  failed?: boolean;
}

function Frame({
  source,
  failed,
  label,
  size,
  style,
}: FrameProps): ReactElement {
  const t = useDeviceTexts();
  const [brokenUri, setBrokenUri] = useState<string>();
  const isBroken = failed || (!!source && source.uri === brokenUri);
  const isFull = size === 'full';
  return (
    <View
      accessible
      role="img"
      aria-label={isBroken ? `${label}. ${t('photoFailed')}` : label}
      style={[styles.frame, (!isFull || isBroken) && styles.ground, style]}
    >
      {(isBroken || !source) && (
        <Icon
          name={isBroken ? 'image-off-outline' : 'image-outline'}
          ink="muted"
        />
      )}
      {isBroken && isFull && (
        <AppText ink="secondary">{t('photoFailed')}</AppText>
      )}
      {!isBroken && source && (
        <Image
          aria-hidden
          // Android sends a source's headers, and so the token, only from an array.
          source={source.headers ? [source] : source}
          resizeMode={isFull ? 'contain' : 'cover'}
          onError={() => setBrokenUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

function StoredPhoto({
  source: url,
  ...rest
}: PhotoImageProps & { source: string }): ReactElement {
  return <Frame {...rest} {...usePhotoSource(url, rest.size)} />;
}

export function PhotoImage({
  source,
  size = 'thumbnail',
  ...rest
}: PhotoImageProps): ReactElement {
  return typeof source === 'string' ? (
    <StoredPhoto {...rest} size={size} source={source} />
  ) : (
    <Frame {...rest} size={size} source={{ uri: source.uri }} />
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    overflow: 'hidden',
  },
  ground: { backgroundColor: colors.skeleton },
});

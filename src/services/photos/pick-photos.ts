import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { LocalPhoto } from '../storage';
import {
  JPEG_QUALITY,
  LONGEST_SIDE,
  shrinkEach,
  type PhotoChoice,
  type PhotoOrigin,
} from './photo-choice';

const problems = {
  permission: 'denied',
  camera_unavailable: 'noCamera',
  others: 'unreadable',
} as const;

async function shrink(original: string): Promise<LocalPhoto> {
  const { uri, width, height } = await ImageResizer.createResizedImage(
    original,
    LONGEST_SIDE,
    LONGEST_SIDE,
    'JPEG',
    JPEG_QUALITY * 100,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
  return { uri, width, height };
}

export async function pickPhotos(
  origin: PhotoOrigin,
  limit = 1,
): Promise<PhotoChoice> {
  // The picker never asks: Android's fails without the permission, and iOS's shows black.
  if (origin === 'camera' && !(await VisionCamera.requestCameraPermission())) {
    return { photos: [], problem: 'denied' };
  }
  const { assets = [], errorCode } = await (origin === 'camera'
    ? launchCamera({ mediaType: 'photo', saveToPhotos: false })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit: limit }));
  if (errorCode) {
    return { photos: [], problem: problems[errorCode] };
  }
  // Before Android 13 the picker may ignore the limit.
  const uris = assets.flatMap(({ uri }) => uri ?? []).slice(0, limit);
  return shrinkEach(uris, shrink);
}

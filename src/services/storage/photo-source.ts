import { photosRoutes } from '../../../core/contract/photos.contract';
import { fileRequest } from '../api/calls';
import { device } from '../data-layer/device';
import type { NativeFilePart } from './device-parts';
import type { OpenPhoto, PhotoSize } from './use-photo-source';

export async function openPhoto(
  id: string,
  size: PhotoSize,
): Promise<OpenPhoto> {
  const kept = (await device.photoFiles.read(id)) as NativeFilePart | null;
  if (kept) {
    return { source: { uri: kept.uri } };
  }
  const { url, headers } = fileRequest(photosRoutes.getPhoto, {
    params: { id },
    query: { size },
  });
  return { source: { uri: url, headers } };
}

import { photosRoutes } from '../../../core/contract/photos.contract';
import { fetchFile } from '../api/calls';
import { device } from '../data-layer/device';
import type { OpenPhoto, PhotoSize } from './use-photo-source';

// An <img> cannot send the token, so the photo is fetched and shown from memory.
export async function openPhoto(
  id: string,
  size: PhotoSize,
): Promise<OpenPhoto> {
  const blob =
    ((await device.photoFiles.read(id)) as Blob | null) ??
    (await fetchFile(photosRoutes.getPhoto, {
      params: { id },
      query: { size },
    }));
  const uri = URL.createObjectURL(blob);
  return { source: { uri }, release: () => URL.revokeObjectURL(uri) };
}

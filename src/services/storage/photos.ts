import type { Photo } from '../../../core/contract/photos.contract';
import { dataLayer } from '../data-layer/data-layer';
import type { KeptPhoto } from './photo-store';

export const keepPhoto = dataLayer.photos.keep;
export const dropPhoto = dataLayer.photos.drop;

/** For forms that need a connection. Safe to repeat, and keeps the device's copy. */
export async function uploadPhoto(
  photo: KeptPhoto,
  onProgress?: (fraction: number) => void,
): Promise<Photo> {
  const request = await dataLayer.photos.uploadRequestOf(photo);
  return request
    ? (dataLayer.client.send({ ...request, onProgress }) as Promise<Photo>)
    : photo;
}

import {
  photosRoutes,
  urlOfPhoto,
} from '../../../core/contract/photos.contract';
import { requestOf } from '../api/client';
import { newRecordId } from '../api/record-id';
import type { ApiRequest } from '../api/transport';
import type { PhotoFiles } from './device-parts';

/** A JPEG fresh from the camera or picker, at a file URI or a `blob:` URL. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** A photo that survives a restart. `url` is where the server will hold it. */
export interface KeptPhoto {
  id: string;
  url: string;
  width: number;
  height: number;
}

export interface PhotoStore {
  keep(photo: LocalPhoto): Promise<KeptPhoto>;
  drop(photo: KeptPhoto): Promise<void>;
  /** Null when the photo is no longer on this device. */
  uploadRequestOf(photo: KeptPhoto): Promise<ApiRequest | null>;
  dropAllExcept(isNeeded: (id: string) => boolean): Promise<void>;
}

export function createPhotoStore(files: PhotoFiles): PhotoStore {
  return {
    async keep({ uri, width, height }) {
      const id = newRecordId();
      await files.keep(id, uri);
      return { id, url: urlOfPhoto(id), width, height };
    },
    drop: ({ id }) => files.remove(id),
    async uploadRequestOf({ id }) {
      const file = await files.read(id);
      if (!file) {
        return null;
      }
      // The server reads the fields that come before the file.
      const body = new FormData();
      body.append('id', id);
      body.append('file', file as Blob);
      return requestOf(photosRoutes.uploadPhoto, { body });
    },
    async dropAllExcept(isNeeded) {
      const unneeded = (await files.listIds()).filter(id => !isNeeded(id));
      await Promise.all(unneeded.map(id => files.remove(id)));
    },
  };
}

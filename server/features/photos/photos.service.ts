import {
  idOfPhoto,
  urlOfPhoto,
  type Photo,
} from '../../../core/contract/photos.contract';
import {
  readPhotoFile,
  storePhotoFiles,
  type PhotoSize,
} from '../../services/photo-files';
import { found, type Caller, type CompanyScope } from '../../services/work';
import { developPhoto } from './develop-photo';
import {
  deleteHolder,
  insertHolder,
  insertPhoto,
  selectHolders,
  selectPhoto,
} from './photos.queries';
import type { PhotoHolder, PhotoRow } from './photos.tables';

type StoredFiles = Pick<PhotoRow, 'fileKey' | 'width' | 'height'>;

async function maySee(caller: Caller, photo: PhotoRow): Promise<boolean> {
  if (photo.uploaderId === caller.userId) {
    return true;
  }
  for (const { kind, holderId } of await selectHolders(caller, photo.id)) {
    for (const { photoHolders } of caller.platform.features) {
      if (await photoHolders?.[kind]?.(caller, holderId)) {
        return true;
      }
    }
  }
  return false;
}

async function requireVisiblePhoto(
  caller: Caller,
  id: string,
): Promise<PhotoRow> {
  const photo = await selectPhoto(caller, id);
  return found(photo && (await maySee(caller, photo)) ? photo : undefined);
}

export async function describePhoto(
  caller: Caller,
  id: string,
): Promise<Photo> {
  const { width, height } = await requireVisiblePhoto(caller, id);
  return { id, url: urlOfPhoto(id), width, height };
}

export async function readPhoto(
  caller: Caller,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const { fileKey } = await requireVisiblePhoto(caller, id);
  return readPhotoFile(caller.platform.settings, fileKey, size);
}

/** Slow, so it runs before the transaction. The files are on disk before any row names them. */
export async function storeUpload(
  caller: Caller,
  bytes: Buffer,
): Promise<StoredFiles> {
  const { width, height, ...images } = await developPhoto(bytes);
  return {
    fileKey: await storePhotoFiles(caller.platform.settings, images),
    width,
    height,
  };
}

export async function recordPhoto(
  caller: Caller,
  id: string,
  files: StoredFiles,
): Promise<Photo> {
  await insertPhoto(caller, {
    ...files,
    id,
    companyId: caller.companyId,
    uploaderId: caller.userId,
    uploadedAt: caller.now,
  });
  return describePhoto(caller, id);
}

/** Lets a record's readers see photos that came from other records, with no author to ask. */
export async function sharePhotos(
  scope: CompanyScope,
  urls: readonly string[],
  holder: PhotoHolder,
): Promise<void> {
  for (const url of urls) {
    await insertHolder(scope, idOfPhoto(url), holder);
  }
}

/** Puts photos on a record. Its author must be allowed to see each. */
export async function attachPhotos(
  caller: Caller,
  urls: readonly string[],
  holder: PhotoHolder,
): Promise<void> {
  for (const url of urls) {
    await requireVisiblePhoto(caller, idOfPhoto(url));
  }
  await sharePhotos(caller, urls, holder);
}

export async function detachPhotos(
  scope: CompanyScope,
  urls: readonly string[],
  holder: PhotoHolder,
): Promise<void> {
  for (const url of urls) {
    await deleteHolder(scope, idOfPhoto(url), holder);
  }
}

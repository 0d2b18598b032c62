import { openDB, type IDBPDatabase } from 'idb';
import type { PhotoFiles } from './device-parts';
import { storageName } from './storage-name';

const BLOBS = 'blobs';

type PhotoDatabase = IDBPDatabase<{ [BLOBS]: { key: string; value: Blob } }>;

let opened: Promise<PhotoDatabase> | undefined;

function database(): Promise<PhotoDatabase> {
  opened ??= openDB(storageName('photos'), 1, {
    upgrade: (created: PhotoDatabase) => void created.createObjectStore(BLOBS),
  });
  return opened;
}

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    const blob = await (await fetch(sourceUri)).blob();
    await (await database()).put(BLOBS, blob, id);
  },
  read: async id => (await (await database()).get(BLOBS, id)) ?? null,
  remove: async id => (await database()).delete(BLOBS, id),
  listIds: async () => (await database()).getAllKeys(BLOBS),
};

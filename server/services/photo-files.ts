import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

export const photoSizes = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof photoSizes)[number];

export function photoFolderOf({ dataDir }: Settings): string {
  return path.join(dataDir, 'photos');
}

function pathOf(settings: Settings, key: string, size: PhotoSize): string {
  return path.join(
    photoFolderOf(settings),
    key.slice(0, 2),
    `${key}-${size}.jpg`,
  );
}

export async function writePhotoFile(
  settings: Settings,
  key: string,
  size: PhotoSize,
  content: Buffer,
): Promise<void> {
  const file = pathOf(settings, key, size);
  const folder = path.dirname(file);
  const partial = `${file}.${randomUUID()}.partial`;
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(partial, content, { flush: true });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  // The new name must survive a power cut too. Windows cannot sync a folder.
  if (process.platform !== 'win32') {
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
  }
}

/** Files are named by their content, so no upload can replace another's. */
export async function storePhotoFiles(
  settings: Settings,
  images: Record<PhotoSize, Buffer>,
): Promise<string> {
  const key = createHash('sha256').update(images.full).digest('hex');
  for (const size of photoSizes) {
    await writePhotoFile(settings, key, size, images[size]);
  }
  return key;
}

export function readPhotoFile(
  settings: Settings,
  key: string,
  size: PhotoSize,
): Promise<Buffer> {
  return readFile(pathOf(settings, key, size));
}

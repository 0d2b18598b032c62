import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from './device-parts';

// iOS moves the documents folder at each update, so only ids are ever stored.
const FOLDER = `${DocumentDirectoryPath}/photos`;
const EXTENSION = '.jpg';

function pathOf(id: string): string {
  return `${FOLDER}/${id}${EXTENSION}`;
}

export const photoFiles: PhotoFiles = {
  async keep(id, sourceUri) {
    await mkdir(FOLDER);
    // A form may still be showing the original, which is the system's to clear.
    await copyFile(decodeURI(sourceUri), pathOf(id));
  },
  async read(id) {
    const path = pathOf(id);
    return (await exists(path))
      ? { uri: `file://${path}`, name: id + EXTENSION, type: 'image/jpeg' }
      : null;
  },
  async remove(id) {
    if (await exists(pathOf(id))) {
      await unlink(pathOf(id));
    }
  },
  async listIds() {
    const names = (await exists(FOLDER)) ? await readdir(FOLDER) : [];
    return names.map(name => name.replace(EXTENSION, ''));
  },
};

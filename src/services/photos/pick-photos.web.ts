import type { LocalPhoto } from '../storage';
import {
  JPEG_QUALITY,
  LONGEST_SIDE,
  shrinkEach,
  type PhotoChoice,
  type PhotoOrigin,
} from './photo-choice';

function chooseFiles(origin: PhotoOrigin, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = multiple;
  input.hidden = true;
  if (origin === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  // Safari loses the answer of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

async function shrink(file: File): Promise<LocalPhoto> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(
    1,
    LONGEST_SIDE / Math.max(picture.width, picture.height),
  );
  const width = Math.max(1, Math.round(picture.width * scale));
  const height = Math.max(1, Math.round(picture.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  // JPEG would turn transparent parts black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return { uri: URL.createObjectURL(jpeg), width, height };
}

export async function pickPhotos(
  origin: PhotoOrigin,
  limit = 1,
): Promise<PhotoChoice> {
  const files = await chooseFiles(origin, limit > 1);
  return shrinkEach(files.slice(0, limit), shrink);
}

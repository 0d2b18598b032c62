import type Sharp from 'sharp';
import { limits } from '../../../core/contract/limits';
import { Refusal } from '../../../core/contract/refusal';
import type { PhotoSize } from '../../services/photo-files';

const LONGEST_SIDE: Record<PhotoSize, number> = { full: 2_048, thumbnail: 480 };
const HEIC_BRAND = /^ftyp(hei[cmsx]|hev[cx]|m[is]f1)$/;

export interface DevelopedPhoto extends Record<PhotoSize, Buffer> {
  width: number;
  height: number;
}

let loading: Promise<typeof Sharp> | undefined;

// Loaded on first use: a server that gets no photos is 30 MB smaller.
async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map(
      format => `VipsForeignLoad${format}Buffer`,
    ),
  });
  return sharp;
}

function refusalFor(bytes: Buffer, error: unknown): Refusal {
  if (HEIC_BRAND.test(bytes.toString('latin1', 4, 12))) {
    return new Refusal('photo_is_heic');
  }
  return new Refusal(
    /pixel limit/.test(String(error))
      ? 'photo_too_many_pixels'
      : 'photo_unreadable',
  );
}

/** Upright JPEGs with no metadata, from whatever the bytes really are. */
export async function developPhoto(bytes: Buffer): Promise<DevelopedPhoto> {
  const sharp = await (loading ??= loadSharp());
  const shrink = (source: Buffer, size: PhotoSize): ReturnType<typeof sharp> =>
    sharp(source, {
      limitInputPixels: limits.photoPixels,
      autoOrient: true,
      failOn: 'error',
    })
      .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg({ quality: 80 });
  try {
    const { data: full, info } = await shrink(bytes, 'full').toBuffer({
      resolveWithObject: true,
    });
    const thumbnail = await shrink(full, 'thumbnail').toBuffer();
    return { full, thumbnail, width: info.width, height: info.height };
  } catch (error) {
    throw refusalFor(bytes, error);
  }
}

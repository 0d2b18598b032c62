import type { RefusalWordings } from './wording';

export const photosRefusals = {
  photo_too_heavy: {
    status: 413,
    en: 'A photo can be at most 15 MB.',
    es: 'Una foto puede pesar 15 MB como máximo.',
  },
  photo_too_many_pixels: {
    status: 422,
    en: 'A photo can have at most 64 megapixels.',
    es: 'Una foto puede tener 64 megapíxeles como máximo.',
  },
  photo_is_heic: {
    status: 422,
    en: 'This is a HEIC photo, which cannot be read here. Save it as JPEG and try again.',
    es: 'Es una foto HEIC, que aquí no se puede leer. Guárdala como JPEG e inténtalo de nuevo.',
  },
  photo_unreadable: {
    status: 422,
    en: 'This file is not a JPEG, PNG, WebP or GIF picture, or it is damaged.',
    es: 'El archivo no es una imagen JPEG, PNG, WebP o GIF, o está dañado.',
  },
} satisfies RefusalWordings;

import type { LocalPhoto } from '../storage';

export type PhotoOrigin = 'camera' | 'library';

export interface PhotoChoice {
  /** Empty when the person cancelled. */
  photos: LocalPhoto[];
  problem?: 'denied' | 'noCamera' | 'unreadable';
}

export const LONGEST_SIDE = 1600;
export const JPEG_QUALITY = 0.8;

/** One at a time, since a cheap phone cannot hold several decoded photos. */
export async function shrinkEach<Original>(
  originals: Original[],
  shrink: (original: Original) => Promise<LocalPhoto>,
): Promise<PhotoChoice> {
  const choice: PhotoChoice = { photos: [] };
  for (const original of originals) {
    try {
      choice.photos.push(await shrink(original));
    } catch {
      choice.problem = 'unreadable';
    }
  }
  return choice;
}

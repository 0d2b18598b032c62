export type { PhotoChoice, PhotoOrigin } from './photo-choice';
export { pickPhotos } from './pick-photos';

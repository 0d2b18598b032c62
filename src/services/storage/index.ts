export { openStore } from './open-store';
export type { KeptPhoto, LocalPhoto } from './photo-store';
export { dropPhoto, keepPhoto, uploadPhoto } from './photos';
export { drafts, useDraft } from './use-draft';
export { useIsStorageAtRisk } from './use-is-storage-at-risk';
export { usePhotoSource } from './use-photo-source';
export type { PhotoSize, PhotoSource } from './use-photo-source';

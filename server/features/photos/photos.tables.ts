export interface PhotoRow {
  id: string;
  companyId: string;
  uploaderId: string;
  fileKey: string;
  width: number;
  height: number;
  uploadedAt: number;
}

/** A record that holds a photo, and so lets its readers see it. */
export interface PhotoHolder {
  kind: string;
  holderId: string;
}

declare module '../../services/database/tables' {
  interface Tables {
    photos: PhotoRow;
    photoHolders: PhotoHolder & { photoId: string };
  }
}

import { choice, newId, shape } from './fields';
import { replies, repliesWithFile, route } from './route';

export interface Photo {
  id: string;
  /** A path on this server, read with the bearer token. */
  url: string;
  width: number;
  height: number;
}

/** Known before the upload, so a queued record can name its photos. */
export function urlOfPhoto(id: string): string {
  return `/photos/${id}`;
}

export function idOfPhoto(url: string): string {
  return url.slice(urlOfPhoto('').length);
}

export const photosRoutes = {
  uploadPhoto: route({
    method: 'POST',
    path: '/photos',
    summary:
      'Upload a picture. It is turned upright, stripped of metadata and stored as JPEG.',
    access: 'signedIn',
    upload: true,
    body: shape({ id: newId() }),
    reply: replies<Photo>(),
    status: 201,
  }),
  getPhoto: route({
    method: 'GET',
    path: '/photos/:id',
    summary:
      'A photo, for its uploader and those who may see a record that holds it.',
    access: 'signedIn',
    query: shape({ size: choice(['full', 'thumbnail']) }),
    reply: repliesWithFile('image/jpeg'),
  }),
};

import { photosRoutes as routes } from '../../../core/contract/photos.contract';
import { Refusal } from '../../../core/contract/refusal';
import { createOnce, serve, serveUnwrapped } from '../../services/endpoint';
import {
  describePhoto,
  readPhoto,
  recordPhoto,
  storeUpload,
} from './photos.service';

export const photosEndpoints = [
  serveUnwrapped(routes.uploadPhoto, async (caller, input) => {
    if (!input.file) {
      throw new Refusal('required', { field: 'file' });
    }
    const files = await storeUpload(caller, input.file);
    return createOnce(caller, routes.uploadPhoto, input, {
      create: (writing, { id }) => recordPhoto(writing, id, files),
      read: describePhoto,
    });
  }),
  serve(routes.getPhoto, async (caller, { params, query }) => ({
    content: await readPhoto(caller, params.id, query.size ?? 'full'),
  })),
];

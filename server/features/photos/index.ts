import type { ServerFeature } from '../../services/feature';
import { photosEndpoints } from './photos.routes';

export {
  attachPhotos,
  detachPhotos,
  readPhoto,
  sharePhotos,
} from './photos.service';

export const photosFeature: ServerFeature = { endpoints: photosEndpoints };

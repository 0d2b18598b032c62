import type { ServerFeature } from '../../services/feature';
import { inventoryEndpoints } from './inventory.routes';

export const inventoryFeature: ServerFeature = {
  endpoints: inventoryEndpoints,
};

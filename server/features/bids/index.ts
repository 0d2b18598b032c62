import type { ServerFeature } from '../../services/feature';
import { bidsEndpoints } from './bids.routes';

export const bidsFeature: ServerFeature = {
  endpoints: bidsEndpoints,
  photoHolders: { walkthrough: async ({ role }) => role === 'manager' },
};

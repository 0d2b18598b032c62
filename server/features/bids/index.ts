import type { ServerFeature } from '../../services/feature';

export const bidsFeature: ServerFeature = { endpoints: [] };

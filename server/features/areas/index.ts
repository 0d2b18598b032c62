import type { ServerFeature } from '../../services/feature';

export const areasFeature: ServerFeature = { endpoints: [] };

import type { ServerFeature } from '../../services/feature';

export const timeclockFeature: ServerFeature = { endpoints: [] };

import type { ServerFeature } from '../../services/feature';

export const inventoryFeature: ServerFeature = { endpoints: [] };

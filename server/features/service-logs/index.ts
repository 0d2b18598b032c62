import type { ServerFeature } from '../../services/feature';

export const serviceLogsFeature: ServerFeature = { endpoints: [] };

import type { ServerFeature } from '../../services/feature';

export const messagesFeature: ServerFeature = { endpoints: [] };

import type { ServerFeature } from '../../services/feature';

export const checklistsFeature: ServerFeature = { endpoints: [] };

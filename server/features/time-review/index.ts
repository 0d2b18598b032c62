import type { ServerFeature } from '../../services/feature';

export const timeReviewFeature: ServerFeature = { endpoints: [] };

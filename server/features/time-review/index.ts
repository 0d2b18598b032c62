import type { ServerFeature } from '../../services/feature';

export type { ActivitySearch } from './time-review.happenings';

export const timeReviewFeature: ServerFeature = { endpoints: [] };

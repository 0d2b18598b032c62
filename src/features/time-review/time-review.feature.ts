import type { FeatureDescription } from '../../services/navigation';

export const timeReviewFeature: FeatureDescription = {
  screens: [],
};

import type { FeatureDescription } from '../../services/navigation';

export const outboxFeature: FeatureDescription = {
  screens: [],
};

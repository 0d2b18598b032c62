import type { FeatureDescription } from '../../services/navigation';

export const areasFeature: FeatureDescription = {
  screens: [],
};

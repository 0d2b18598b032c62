import type { FeatureDescription } from '../../services/navigation';

export const todayFeature: FeatureDescription = {
  screens: [],
};

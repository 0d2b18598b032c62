import type { FeatureDescription } from '../../services/navigation';

export const sitesFeature: FeatureDescription = {
  screens: [],
};

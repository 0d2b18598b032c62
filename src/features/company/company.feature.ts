import type { FeatureDescription } from '../../services/navigation';

export const companyFeature: FeatureDescription = {
  screens: [],
};

import type { FeatureDescription } from '../../services/navigation';

export const peopleFeature: FeatureDescription = {
  screens: [],
};

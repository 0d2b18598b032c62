import type { FeatureDescription } from '../../services/navigation';

export const scheduleFeature: FeatureDescription = {
  screens: [],
};

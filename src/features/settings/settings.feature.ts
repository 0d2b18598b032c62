import type { FeatureDescription } from '../../services/navigation';

export const settingsFeature: FeatureDescription = {
  screens: [],
};

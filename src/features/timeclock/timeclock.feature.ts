import type { FeatureDescription } from '../../services/navigation';

export const timeclockFeature: FeatureDescription = {
  screens: [],
};

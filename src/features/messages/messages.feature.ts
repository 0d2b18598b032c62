import type { FeatureDescription } from '../../services/navigation';

export const messagesFeature: FeatureDescription = {
  screens: [],
};

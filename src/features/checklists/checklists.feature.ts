import type { FeatureDescription } from '../../services/navigation';

export const checklistsFeature: FeatureDescription = {
  screens: [],
};

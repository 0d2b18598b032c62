import type { FeatureDescription } from '../../services/navigation';

export const visitsFeature: FeatureDescription = { screens: [] };

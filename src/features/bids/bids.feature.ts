import type { FeatureDescription } from '../../services/navigation';

export const bidsFeature: FeatureDescription = { screens: [] };

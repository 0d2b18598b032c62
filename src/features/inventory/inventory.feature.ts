import type { FeatureDescription } from '../../services/navigation';

export const inventoryFeature: FeatureDescription = { screens: [] };

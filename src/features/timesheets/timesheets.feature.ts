import type { FeatureDescription } from '../../services/navigation';

export const timesheetsFeature: FeatureDescription = { screens: [] };

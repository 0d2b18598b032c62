import type { FeatureDescription } from '../../services/navigation';

export const serviceLogsFeature: FeatureDescription = { screens: [] };

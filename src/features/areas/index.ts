export { areasFeature } from './areas.feature';
export { SiteAreas } from './components/SiteAreas';
export { useAreas } from './hooks/useAreas';

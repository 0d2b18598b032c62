export { areasFeature } from './areas.feature';

export { visitsFeature } from './visits.feature';

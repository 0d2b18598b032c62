export { todayFeature } from './today.feature';

export { scheduleFeature } from './schedule.feature';

export { timeclockFeature } from './timeclock.feature';

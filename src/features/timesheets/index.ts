export { timesheetsFeature } from './timesheets.feature';

export { serviceLogsFeature } from './service-logs.feature';

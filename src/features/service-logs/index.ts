export { HeldLogsCard } from './components/HeldLogsCard';
export { serviceLogsFeature } from './service-logs.feature';
export { ClientRecords, LogServiceCard } from './today-parts';

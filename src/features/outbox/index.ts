export { outboxFeature } from './outbox.feature';

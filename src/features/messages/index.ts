export { messagesFeature } from './messages.feature';

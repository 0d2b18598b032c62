export { SiteNotices } from './components/SiteNotices';
export { messagesFeature } from './messages.feature';
export { openCompanyThread, openThreadWith } from './open-thread';

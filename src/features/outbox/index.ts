export { outboxFeature } from './outbox.feature';
export { SyncBanner } from './components/SyncBanner';
export { WaitingNotice } from './components/WaitingNotice';
export { useSyncNotice } from './hooks/useSyncNotice';
export { InstallHint } from './components/InstallHint';

export type { Enqueued } from './create-outbox';
export { isWaiting } from './outbox-item';
export type { OutboxItem, Outcome } from './outbox-item';
export {
  defineQueuedWrite,
  outbox,
  useOutboxCount,
  useOutboxItems,
  useUploadProgress,
  useWaitingCount,
} from './use-outbox';

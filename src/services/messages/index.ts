export {
  acknowledgeNotice,
  deleteMessage,
  editMessage,
  listedThreads,
  markRead,
  noteTyping,
  sendMessage,
  startMessaging,
} from './messaging';
export type { NewMessage } from './sending';
export type { ShownMessage } from './shown-messages';
export {
  useConversation,
  useLastUnsent,
  usePendingNotices,
  useTyping,
  type Conversation,
} from './use-conversation';
export {
  useThread,
  useThreadCounts,
  useThreads,
  useUnreadTotal,
} from './use-threads';

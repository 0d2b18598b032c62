export {
  acknowledgeNotice,
  deleteMessage,
  editMessage,
  heldStandIns,
  keepStandIn,
  markRead,
  noteTyping,
  sendMessage,
  startMessaging,
} from './messaging';
export type { NewMessage } from './sending';
export type { ShownMessage } from './shown-messages';
export {
  isStandIn,
  lastingIdOf,
  standInFor,
  type Correspondent,
} from './stand-ins';
export {
  useConversation,
  useHasUnsent,
  useLastUnsent,
  usePendingNotices,
  useTyping,
  type Conversation,
} from './use-conversation';
export {
  useAddressBook,
  useCrewsAtHand,
  useThread,
  useThreadCounts,
  useThreads,
  useUnreadTotal,
} from './use-threads';

import type { Message } from '../../../core/contract/messages.contract';
import type { Thread } from '../../../core/contract/threads.contract';
import { answersClient } from '../../../core/rules/messages';

/** The thread as it now stands, or null when only the server can say. */
export type ThreadNews = (thread: Thread) => Thread | null;

export function newsOfMessage(message: Message, viewerId: string): ThreadNews {
  return thread => {
    const { seq = 0, rev = 0 } = thread.lastMessage ?? {};
    if (message.seq <= seq) {
      const isRevision = message.seq === seq && message.rev > rev;
      return isRevision ? { ...thread, lastMessage: message } : thread;
    }
    if (message.seq > seq + 1) {
      return null;
    }
    const isUnread =
      message.senderId !== viewerId && message.seq > thread.readSeq;
    return {
      ...thread,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      unreadCount: thread.unreadCount + Number(isUnread),
      waitingSince:
        message.senderRole === 'client'
          ? (thread.waitingSince ?? message.sentAt)
          : answersClient(message)
            ? null
            : thread.waitingSince,
    };
  };
}

export function newsOfReading(
  readerId: string,
  readSeq: number,
  viewerId: string,
): ThreadNews {
  return thread => {
    const members = thread.members.map(member =>
      member.id === readerId && member.readSeq < readSeq
        ? { ...member, readSeq }
        : member,
    );
    if (readerId !== viewerId || readSeq <= thread.readSeq) {
      return { ...thread, members };
    }
    return readSeq >= (thread.lastMessage?.seq ?? 0)
      ? { ...thread, members, readSeq, unreadCount: 0 }
      : null;
  };
}

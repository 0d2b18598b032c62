import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Thread } from '../../../../core/contract/threads.contract';
import { markRead, type Conversation } from '../../../services/messages';
import { useMe } from '../../../services/session';
import { useIsInFront } from '../../../shared/hooks';

/**
 * Marks as read what was there when the reader came, and what arrives while
 * they are at the end. Returns the message that the "new messages" line is above.
 */
export function useReading(
  { id: threadId, readSeq }: Thread,
  { messages, isCaughtUp }: Conversation,
  isAtEnd: boolean,
): string | undefined {
  const me = useMe();
  const isFocused = useIsFocused();
  const isWatching = useIsInFront() && isFocused;
  const stored = messages.filter(({ seq }) => seq > readSeq);
  const firstUnread = stored.find(({ senderId }) => senderId !== me.id);
  const lastSeq = stored.at(-1)?.seq ?? 0;

  const [lineId, setLineId] = useState(firstUnread?.id);
  const [isArriving, setArriving] = useState(true);

  useEffect(() => {
    if (!isWatching) {
      setArriving(true);
      return;
    }
    if (isArriving && firstUnread) {
      setLineId(firstUnread.id);
    }
    if (isArriving || isAtEnd) {
      markRead(threadId, lastSeq);
    }
    if (firstUnread || isCaughtUp) {
      setArriving(false);
    }
  }, [
    isWatching,
    isArriving,
    isAtEnd,
    isCaughtUp,
    firstUnread,
    threadId,
    lastSeq,
  ]);

  return lineId ?? (isArriving && isWatching ? firstUnread?.id : undefined);
}

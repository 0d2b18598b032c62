import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { limits } from '../../../../../core/contract/limits';
import type { Thread } from '../../../../../core/contract/threads.contract';
import type { ShownMessage } from '../../../../services/messages';
import { showInPane } from '../../../../services/navigation';
import { network } from '../../../../services/network';
import { KeyboardSafeView } from '../../../../shared/components/layout';
import { changeDraft } from '../../hooks/useMessageDraft';
import { Composer } from '../composer/Composer';
import { WithThread } from '../WithThread';
import { History, type Place } from './History';
import { ThreadHeading } from './ThreadHeading';

/** More unread than the newest page holds: the thread opens at the first of them. */
function openingPlace({ unreadCount, readSeq }: Thread, at?: string): Place {
  const soughtSeq = /^[1-9]\d{0,8}$/.test(at ?? '') ? Number(at) : undefined;
  const isFarBehind = unreadCount > limits.pageSize && !network.isOffline();
  return {
    turn: 0,
    soughtSeq,
    aroundSeq: soughtSeq ?? (isFarBehind ? readSeq + 1 : undefined),
  };
}

interface OpenThreadProps {
  thread: Thread;
  at?: string;
}

function OpenThread({ thread, at }: OpenThreadProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [place, setPlace] = useState(() => openingPlace(thread, at));
  const goTo = (next: Omit<Place, 'turn'>): void =>
    setPlace(({ turn }) => ({ ...next, turn: turn + 1 }));
  const isAtEnd = useRef(true);

  function reply(replyTo: ShownMessage): void {
    changeDraft(thread.id, { replyTo });
    input.current?.focus();
  }

  return (
    <>
      <ThreadHeading thread={thread} />
      <KeyboardSafeView>
        <History
          {...{ thread, place, goTo }}
          onAtEndChange={value => (isAtEnd.current = value)}
          onReply={thread.closure ? undefined : reply}
        />
        <Composer
          thread={thread}
          input={input}
          onSend={() => (isAtEnd.current && !place.aroundSeq) || goTo({})}
        />
      </KeyboardSafeView>
    </>
  );
}

export function ConversationPane({
  threadId,
  at,
}: AppScreens['Thread']): ReactElement {
  const isFocused = useIsFocused();
  // No banner announces a message in the thread that is open.
  useEffect(
    () => (isFocused ? showInPane(`messages/${threadId}`) : undefined),
    [isFocused, threadId],
  );
  return (
    <View style={styles.pane}>
      <WithThread key={`${threadId} ${at}`} threadId={threadId}>
        {thread => <OpenThread thread={thread} at={at} />}
      </WithThread>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { limits } from '../../../../../core/contract/limits';
import type { Thread } from '../../../../../core/contract/threads.contract';
import { lastingIdOf, type ShownMessage } from '../../../../services/messages';
import {
  showInPane,
  useSetScreenParams,
} from '../../../../services/navigation';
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
  /** The id in the screen's address, which may be a stand-in's. */
  askedId: string;
  at?: string;
}

function OpenThread({ thread, askedId, at }: OpenThreadProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [place, setPlace] = useState(() => openingPlace(thread, at));
  const goTo = (next: Omit<Place, 'turn'>): void =>
    setPlace(({ turn }) => ({ ...next, turn: turn + 1 }));
  const isAtEnd = useRef(true);
  const isFocused = useIsFocused();
  // No banner announces a message in the thread that is open.
  useEffect(
    () => (isFocused ? showInPane(`messages/${thread.id}`) : undefined),
    [isFocused, thread.id],
  );
  const setParams = useSetScreenParams<'Thread'>();
  useEffect(() => {
    if (askedId !== thread.id) {
      setParams({ threadId: thread.id });
    }
  }, [askedId, thread.id, setParams]);

  function reply(replyTo: ShownMessage): void {
    changeDraft(lastingIdOf(thread), { replyTo });
    input.current?.focus();
  }

  return (
    <>
      <ThreadHeading thread={thread} />
      <KeyboardSafeView>
        <History
          key={thread.id}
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
  return (
    <View style={styles.pane}>
      <WithThread threadId={threadId}>
        {thread => (
          // The keyboard stays open while a stand-in gives way to its thread.
          <OpenThread
            key={`${lastingIdOf(thread)} ${at}`}
            {...{ thread, at }}
            askedId={threadId}
          />
        )}
      </WithThread>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});

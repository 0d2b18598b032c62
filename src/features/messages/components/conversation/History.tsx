import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Thread } from '../../../../../core/contract/threads.contract';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import {
  isStandIn,
  useConversation,
  type ShownMessage,
} from '../../../../services/messages';
import { useIsOffline } from '../../../../services/network';
import { Scrollback } from '../../../../shared/components/chat';
import { NotLoaded } from '../../../../shared/components/list';
import { BlankState } from '../../../../shared/components/ui';
import { useNow } from '../../../../shared/hooks';
import { space } from '../../../../theme';
import { useMessageMenu } from '../../hooks/useMessageMenu';
import { useReading } from '../../hooks/useReading';
import { useRowFacts } from '../../hooks/useRowFacts';
import { EditDialog } from './EditDialog';
import { LatestButton, MoreMessages, TypingLine } from './HistoryMarks';
import { MessageRow, type RowActions } from './MessageRow';
import { ReceiptsDialog } from './ReceiptsDialog';

/** Where the history is opened. Each new `turn` opens it afresh. */
export interface Place {
  turn: number;
  /** The stretch to load, where that is not the newest. */
  aroundSeq?: number;
  /** A search hit or a quoted message, which is scrolled to and outlined. */
  soughtSeq?: number;
}

interface HistoryProps {
  thread: Thread;
  place: Place;
  goTo: (place: Omit<Place, 'turn'>) => void;
  onAtEndChange: (isAtEnd: boolean) => void;
  onReply?: (message: ShownMessage) => void;
}

export function History({
  thread,
  place,
  goTo,
  onAtEndChange,
  onReply,
}: HistoryProps): ReactElement {
  const t = useConversationTexts();
  const conversation = useConversation(thread, place.aroundSeq);
  const { messages, hasOlder, hasNewer, loadFailure } = conversation;
  const [isAtFoot, setAtFoot] = useState(true);
  const isAtEnd = isAtFoot && !hasNewer;
  const lineId = useReading(thread, conversation, isAtEnd);
  const factsOf = useRowFacts(thread, messages, useNow());

  const [editing, setEditing] = useState<ShownMessage>();
  const [inspectedId, setInspectedId] = useState<string>();
  const inspected =
    inspectedId && messages.find(({ id }) => id === inspectedId);
  const onInfo = ({ id }: ShownMessage): void => setInspectedId(id);
  const current: RowActions = {
    onInfo,
    onMenu: useMessageMenu({ onReply, onInfo, onEdit: setEditing }),
    onSeek: soughtSeq => {
      const isHeld = messages.some(({ seq }) => seq === soughtSeq);
      goTo({ soughtSeq, aroundSeq: isHeld ? place.aroundSeq : soughtSeq });
    },
  };
  // Rows get one lasting object, so that a new message draws only itself.
  const latest = useRef(current);
  latest.current = current;
  const actions = useMemo<RowActions>(
    () => ({
      onInfo: message => latest.current.onInfo(message),
      onMenu: message => latest.current.onMenu(message),
      onSeek: seq => latest.current.onSeek(seq),
    }),
    [],
  );

  const sought =
    place.soughtSeq && messages.find(({ seq }) => seq === place.soughtSeq);
  const startAtId = sought ? sought.id : place.turn === 0 ? lineId : undefined;
  const isOffline = useIsOffline();
  const isUnloaded = isStandIn(thread)
    ? !thread.closure
    : conversation.isLoading || !!conversation.error;

  return (
    <View style={styles.history}>
      {messages.length === 0 || (place.aroundSeq && conversation.isLoading) ? (
        <View style={styles.blank}>
          {isUnloaded && !isOffline ? (
            <NotLoaded rows={3} query={{ ...conversation, data: undefined }} />
          ) : isOffline ? (
            <BlankState
              icon="cloud-off-outline"
              title={t('offlineTitle')}
              hint={t('offlineHint')}
            />
          ) : (
            <BlankState
              icon="message-text-outline"
              title={t('emptyTitle')}
              hint={thread.closure ? undefined : t('emptyHint')}
            />
          )}
        </View>
      ) : (
        <Scrollback
          key={`${place.turn} ${startAtId}`}
          {...{ startAtId, hasNewer }}
          label={t('history')}
          items={messages}
          header={
            hasOlder ? (
              <MoreMessages
                failure={loadFailure}
                onLoad={conversation.loadOlder}
              />
            ) : null
          }
          onNearStart={() =>
            hasOlder && !loadFailure && conversation.loadOlder()
          }
          onNearEnd={() => hasNewer && !loadFailure && conversation.loadNewer()}
          onAtEndChange={value => {
            setAtFoot(value);
            onAtEndChange(value);
          }}
          renderItem={(message, at) => (
            <MessageRow
              {...factsOf(message, at)}
              {...{ message, actions }}
              isFirstUnread={message.id === lineId}
              isSought={message === sought}
            />
          )}
        />
      )}
      {hasNewer && loadFailure && (
        <MoreMessages failure={loadFailure} onLoad={conversation.loadNewer} />
      )}
      <TypingLine threadId={thread.id} />
      {(!isAtEnd || (isUnloaded && !!place.aroundSeq)) && (
        <LatestButton
          unreadCount={thread.unreadCount}
          onPress={() => goTo({})}
        />
      )}
      {editing && (
        <EditDialog message={editing} onClose={() => setEditing(undefined)} />
      )}
      {inspected && (
        <ReceiptsDialog
          thread={thread}
          message={inspected}
          onClose={() => setInspectedId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  history: { flex: 1 },
  blank: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    padding: space.gutter,
  },
});

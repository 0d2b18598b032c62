import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import {
  openScreen,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { BlankState } from '../../../shared/components/ui';
import { useIsWide } from '../../../shared/hooks';
import { colors, contentWidths } from '../../../theme';
import { ConversationPane } from '../components/conversation/ConversationPane';
import { ThreadList } from '../components/list/ThreadList';

const LIST_WIDTH = 400;

interface InboxProps {
  /** What shows where there is no room for both. */
  narrow: 'list' | 'thread';
}

/** One tree for every width, so that turning a tablet keeps the filter and the place. */
function Inbox({ narrow }: InboxProps): ReactElement {
  const t = useThreadTexts();
  const isWide = useIsWide();
  const { threadId, at } = useScreenParams<'Messages'>();
  const openBeside = useSetScreenParams<'Messages'>();
  return (
    <View style={[styles.panes, isWide && styles.framed]}>
      {(isWide || narrow === 'list') && (
        <View style={isWide ? styles.column : styles.whole}>
          <ThreadList
            openThreadId={isWide ? threadId : undefined}
            onOpen={isWide ? openBeside : place => openScreen('Thread', place)}
          />
        </View>
      )}
      {(isWide || narrow === 'thread') &&
        (threadId ? (
          <ConversationPane threadId={threadId} at={at} />
        ) : (
          <View style={styles.whole}>
            <BlankState
              icon="forum-outline"
              title={t('pickOne')}
              hint={t('pickOneHint')}
            />
          </View>
        ))}
    </View>
  );
}

export function MessagesScreen(): ReactElement {
  return <Inbox narrow="list" />;
}

export function ThreadScreen(): ReactElement {
  return <Inbox narrow="thread" />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  framed: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths.wide,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  column: {
    width: LIST_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  whole: { flex: 1, justifyContent: 'center' },
});

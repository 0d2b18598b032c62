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
import { colors, contentWidths, space } from '../../../theme';
import { ConversationPane } from '../components/conversation/ConversationPane';
import { ThreadList } from '../components/list/ThreadList';

const LIST_WIDTH = 380;

function SideBySide(): ReactElement {
  const t = useThreadTexts();
  const { threadId, at } = useScreenParams<'Messages'>();
  const open = useSetScreenParams<'Messages'>();
  return (
    <View style={styles.panes}>
      <View style={styles.list}>
        <ThreadList openThreadId={threadId} onOpen={open} />
      </View>
      {threadId ? (
        <ConversationPane threadId={threadId} at={at} />
      ) : (
        <View style={styles.blank}>
          <BlankState
            icon="forum-outline"
            title={t('pickOne')}
            hint={t('pickOneHint')}
          />
        </View>
      )}
    </View>
  );
}

export function MessagesScreen(): ReactElement {
  return useIsWide() ? (
    <SideBySide />
  ) : (
    <ThreadList onOpen={place => openScreen('Thread', place)} />
  );
}

export function ThreadScreen(): ReactElement {
  const place = useScreenParams<'Thread'>();
  return useIsWide() ? <SideBySide /> : <ConversationPane {...place} />;
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths.wide - space.gutter,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: colors.divider },
  blank: { flex: 1, justifyContent: 'center' },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Thread } from '../../../../../core/contract/threads.contract';
import { useThreadTexts } from '../../../../i18n/texts/threads.texts';
import { isStandIn } from '../../../../services/messages';
import {
  openScreen,
  TitleBarActions,
  useScreenTitle,
} from '../../../../services/navigation';
import { Column, Row } from '../../../../shared/components/layout';
import { AppText, IconButton } from '../../../../shared/components/ui';
import { useIsWide } from '../../../../shared/hooks';
import { colors, space } from '../../../../theme';
import { useThreadTitles } from '../../hooks/useReader';
import { ThreadAvatar } from '../ThreadAvatar';

interface ThreadHeadingProps {
  thread: Thread;
}

/** In the title bar on a phone, and over the thread's own pane at a desk. */
export function ThreadHeading({ thread }: ThreadHeadingProps): ReactElement {
  const t = useThreadTexts();
  const isWide = useIsWide();
  const title = useThreadTitles()(thread);
  useScreenTitle(isWide ? undefined : title);
  const details = !isStandIn(thread) && (
    <IconButton
      icon="information-outline"
      label={t('details')}
      onPress={() => openScreen('ThreadDetails', { threadId: thread.id })}
    />
  );
  if (!isWide) {
    return <TitleBarActions>{details}</TitleBarActions>;
  }
  return (
    <Row gap="md" style={styles.heading}>
      <ThreadAvatar thread={thread} />
      <Column grow style={styles.words}>
        <AppText variant="heading" level={2} numberOfLines={1}>
          {title}
        </AppText>
        {thread.kind !== 'direct' && !isStandIn(thread) && (
          <AppText variant="detail" ink="secondary" numberOfLines={1}>
            {thread.members.map(({ name }) => name).join(', ')}
          </AppText>
        )}
      </Column>
      {details}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  words: { gap: 0 },
});

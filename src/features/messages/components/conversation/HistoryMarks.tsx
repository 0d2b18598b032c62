import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeRefusal } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { useTyping } from '../../../../services/messages';
import { Row } from '../../../../shared/components/layout';
import {
  AppText,
  Badge,
  Button,
  IconButton,
} from '../../../../shared/components/ui';
import { colors, corners, shadows, space } from '../../../../theme';

export function DayLine({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.day}>
      <AppText variant="caption" ink="secondary">
        {label}
      </AppText>
    </View>
  );
}

export function UnreadLine(): ReactElement {
  const t = useConversationTexts();
  return (
    <Row style={styles.unread}>
      <View style={styles.rule} />
      <AppText variant="label" ink="brand">
        {t('newMessages')}
      </AppText>
      <View style={styles.rule} />
    </Row>
  );
}

interface MoreMessagesProps {
  failure: Error | null;
  onLoad: () => void;
}

/** Scrolling loads more by itself, but after a failure only a press asks again. */
export function MoreMessages({
  failure,
  onLoad,
}: MoreMessagesProps): ReactElement {
  const t = useConversationTexts();
  return (
    <View style={styles.more}>
      {failure ? (
        <>
          <AppText variant="detail" ink="secondary" align="center">
            {describeRefusal(failure)}
          </AppText>
          <Button variant="plain" label={t('loadMore')} onPress={onLoad} />
        </>
      ) : (
        <ActivityIndicator
          aria-label={t('loadingOlder')}
          color={colors.brand}
        />
      )}
    </View>
  );
}

/** Keeps its height while nobody types, so that the messages above stay still. */
export function TypingLine({ threadId }: { threadId: string }): ReactNode {
  const t = useConversationTexts();
  const names = useTyping(threadId);
  return (
    <AppText
      variant="detail"
      ink="green"
      numberOfLines={1}
      aria-live="polite"
      style={styles.typing}
    >
      {names.length > 0 &&
        t('typing', { count: names.length, names: names.join(', ') })}
    </AppText>
  );
}

interface LatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function LatestButton({
  unreadCount,
  onPress,
}: LatestButtonProps): ReactElement {
  const t = useConversationTexts();
  return (
    <View style={styles.latest}>
      <Badge count={unreadCount} />
      <IconButton
        variant="secondary"
        icon="chevron-double-down"
        label={t('toLatest')}
        onPress={onPress}
        style={styles.round}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginTop: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.round,
    backgroundColor: colors.skeleton,
  },
  unread: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.brandBorder },
  more: { alignItems: 'center', padding: space.lg },
  typing: { minHeight: space.xl, paddingHorizontal: space.gutter },
  latest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    alignItems: 'center',
    gap: 2,
  },
  round: { borderRadius: corners.round, boxShadow: shadows.floating },
});

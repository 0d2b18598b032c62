import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '../../../../../core/contract/messages.contract';
import type { Thread } from '../../../../../core/contract/threads.contract';
import { excerptOf, previewOf } from '../../../../../core/rules/messages';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import { useThreadTexts } from '../../../../i18n/texts/threads.texts';
import {
  lastingIdOf,
  useLastUnsent,
  useTyping,
} from '../../../../services/messages';
import { useMe } from '../../../../services/session';
import { Column, Row } from '../../../../shared/components/layout';
import {
  AppText,
  Badge,
  Icon,
  StatusTag,
  Tappable,
} from '../../../../shared/components/ui';
import { useFormat } from '../../../../shared/hooks';
import { colors, corners, space } from '../../../../theme';
import { useMessageDraft } from '../../hooks/useMessageDraft';
import { useReader, useThreadTitles } from '../../hooks/useReader';
import { useThreadTags } from '../../hooks/useThreadTags';
import { ThreadAvatar } from '../ThreadAvatar';

interface SaidProps {
  thread: Thread;
  message: Message;
  lines?: number;
}

function Said({ thread, message, lines = 1 }: SaidProps): ReactElement {
  const t = useThreadTexts();
  const me = useMe();
  const preview = previewOf(message, useReader());
  const isNamedByTitle = useThreadTitles()(thread) === message.senderName;
  const speaker =
    message.senderId === me.id
      ? t('you')
      : !isNamedByTitle && message.senderName;
  return (
    <AppText
      variant="detail"
      ink="secondary"
      numberOfLines={lines}
      style={styles.fill}
    >
      {speaker ? `${speaker}: ${preview}` : preview}
    </AppText>
  );
}

/** Typing, then a message that has not left, then a draft, then the last message. */
function LatestLine({ thread }: { thread: Thread }): ReactElement {
  const t = useThreadTexts();
  const words = useConversationTexts();
  const typists = useTyping(thread.id);
  const unsent = useLastUnsent(thread);
  const draft = useMessageDraft(lastingIdOf(thread)).text.trim();
  const line = {
    variant: 'detail',
    numberOfLines: 1,
    style: styles.fill,
  } as const;
  const message = unsent ?? thread.lastMessage;

  if (typists.length > 0) {
    return (
      <AppText {...line} ink="green">
        {words('typing', { count: typists.length, names: typists.join(', ') })}
      </AppText>
    );
  }
  if (draft && !unsent) {
    return (
      <AppText {...line} ink="brand">
        {`${t('draft')}: ${excerptOf(draft)}`}
      </AppText>
    );
  }
  if (!message) {
    return (
      <AppText {...line} ink="secondary">
        {t('noMessages')}
      </AppText>
    );
  }
  return (
    <>
      {unsent?.delivery === 'waiting' && (
        <Icon name="clock-outline" size={16} label={words('waiting')} />
      )}
      {unsent?.delivery === 'failed' && (
        <StatusTag
          tone="red"
          icon="alert-circle-outline"
          label={words('failed')}
        />
      )}
      {message.urgent && thread.unreadCount > 0 && (
        <StatusTag tone="amber" icon="alert-outline" label={words('urgent')} />
      )}
      <Said thread={thread} message={message} />
    </>
  );
}

interface ThreadCardProps {
  thread: Thread;
  /** A search hit, shown in place of the latest news. */
  hit?: Message;
  isOpen: boolean;
  now: number;
  onPress: () => void;
}

export function ThreadCard({
  thread,
  hit,
  isOpen,
  now,
  onPress,
}: ThreadCardProps): ReactElement {
  const t = useThreadTexts();
  const format = useFormat();
  const titleFor = useThreadTitles();
  const { client, waiting } = useThreadTags(thread, now);
  const at = hit?.sentAt ?? thread.lastMessageAt;
  const isToday = format.dateOf(at) === format.dateOf(now);
  const count = hit ? 0 : thread.unreadCount;
  return (
    <Tappable
      aria-current={isOpen || undefined}
      onPress={onPress}
      style={[styles.card, isOpen && styles.open]}
    >
      <ThreadAvatar thread={thread} />
      <Column grow gap="xs">
        <Row>
          <AppText variant="strong" numberOfLines={1} style={styles.fill}>
            {titleFor(thread)}
          </AppText>
          <AppText variant="caption" ink={count > 0 ? 'brand' : 'secondary'}>
            {isToday ? format.time(at) : format.relativeDay(at, now)}
          </AppText>
        </Row>
        <Row gap="xs">
          {hit ? (
            <Said thread={thread} message={hit} lines={3} />
          ) : (
            <LatestLine thread={thread} />
          )}
          {thread.muted && (
            <Icon name="bell-off-outline" size={16} label={t('muted')} />
          )}
          {count > 0 && (
            <Row role="img" aria-label={t('unread', { count })}>
              <Badge count={count} />
            </Row>
          )}
        </Row>
        {client && (
          <Row wrap gap="xs">
            <StatusTag {...client} />
            {waiting && !hit && <StatusTag {...waiting} />}
          </Row>
        )}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: corners.card,
    backgroundColor: colors.card,
  },
  open: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  fill: { flex: 1 },
});

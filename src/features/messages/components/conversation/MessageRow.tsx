import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { wordingOf } from '../../../../../core/rules/messages';
import { useCommonTexts } from '../../../../i18n';
import { useConversationTexts } from '../../../../i18n/texts/conversation.texts';
import type { ShownMessage } from '../../../../services/messages';
import { LinkedText } from '../../../../shared/components/chat';
import {
  AppText,
  Icon,
  joinDetails,
  Tappable,
} from '../../../../shared/components/ui';
import { useIsWide } from '../../../../shared/hooks';
import { colors, corners, sizes, space, tones } from '../../../../theme';
import { useReader } from '../../hooks/useReader';
import type { RowFacts } from '../../hooks/useRowFacts';
import { DayLine, UnreadLine } from './HistoryMarks';
import {
  MessagePhoto,
  MessageTags,
  NoticeFoot,
  PHOTO_WIDTH,
} from './MessageParts';
import { QuoteBox } from './QuoteBox';
import { FailureFoot, Receipt } from './Receipt';

export interface RowActions {
  onMenu: (message: ShownMessage) => void;
  onInfo: (message: ShownMessage) => void;
  onSeek: (seq: number) => void;
}

interface MessageRowProps extends RowFacts {
  message: ShownMessage;
  actions: RowActions;
  isFirstUnread: boolean;
  isSought: boolean;
}

function Content({
  message,
  actions,
  ...facts
}: MessageRowProps): ReactElement {
  const t = useConversationTexts();
  const words = wordingOf(message, useReader());
  const { replyTo, notice } = message;
  if (message.deletedAt) {
    return (
      <AppText ink="secondary" style={styles.deleted}>
        {t('deleted')}
      </AppText>
    );
  }
  return (
    <>
      {(message.urgent || notice || message.workUpdate) && (
        <MessageTags message={message} />
      )}
      {replyTo && (
        <QuoteBox quote={replyTo} onPress={() => actions.onSeek(replyTo.seq)} />
      )}
      {!!message.photoUrl && (
        <MessagePhoto message={message} url={message.photoUrl} />
      )}
      {words !== '' && <LinkedText text={words} />}
      {notice && (
        <NoticeFoot
          {...facts}
          message={message}
          onInfo={() => actions.onInfo(message)}
        />
      )}
    </>
  );
}

function Row(props: MessageRowProps): ReactElement {
  const { message, actions, isMine, dayLabel, showsSender, isSought } = props;
  const t = useConversationTexts();
  const common = useCommonTexts();
  const hasMenu =
    !message.deletedAt && (message.seq > 0 || message.text !== '');
  const openMenu = (): void => actions.onMenu(message);
  const isClient = message.senderRole === 'client';
  // At a desk, holding the button down selects text.
  const isHoldable = !useIsWide() && hasMenu;
  const Bubble = isHoldable ? Pressable : View;
  return (
    <View>
      {!!dayLabel && <DayLine label={dayLabel} />}
      {props.isFirstUnread && <UnreadLine />}
      <View
        aria-current={isSought || undefined}
        style={[
          styles.line,
          isMine && styles.lineMine,
          isSought && styles.sought,
        ]}
      >
        <Bubble
          {...(isHoldable && {
            accessible: false,
            tabIndex: -1,
            onLongPress: openMenu,
          })}
          style={[
            styles.bubble,
            isMine ? styles.mine : styles.theirs,
            message.urgent && styles.urgent,
            !!message.photoUrl && styles.withPhoto,
          ]}
        >
          {showsSender && (
            <AppText variant="label" ink={isClient ? 'blue' : 'brand'}>
              {joinDetails(
                message.senderName,
                isClient && common('role_client'),
              )}
            </AppText>
          )}
          <Content {...props} />
          <Receipt {...props} />
          {message.failure && <FailureFoot message={message} />}
        </Bubble>
        {hasMenu && (
          <Tappable
            aria-label={t('options')}
            onPress={openMenu}
            style={styles.options}
          >
            <Icon name="dots-vertical" size={18} color={colors.inputBorder} />
          </Tappable>
        )}
      </View>
    </View>
  );
}

export const MessageRow = memo(Row);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 3,
  },
  lineMine: { flexDirection: 'row-reverse' },
  sought: { backgroundColor: tones.amber.border },
  bubble: {
    flexShrink: 1,
    gap: space.xs,
    maxWidth: 520,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: corners.feature,
  },
  theirs: {
    borderBottomLeftRadius: space.xs,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  mine: {
    borderBottomRightRadius: space.xs,
    borderColor: colors.brandBorder,
    backgroundColor: colors.brandTint,
  },
  urgent: { borderWidth: 2, borderColor: tones.amber.dot },
  withPhoto: { maxWidth: PHOTO_WIDTH + 2 * space.md },
  deleted: { fontStyle: 'italic' },
  options: {
    width: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.round,
  },
});
